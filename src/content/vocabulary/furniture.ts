import type { Topic } from './topic';

/** Furniture, the fixtures of a house, and large appliances. */
export const FURNITURE: Topic = [
  {
    kinds: 'furniture',
    entries: `
    sofa, couch, settee, chesterfield, davenport, lounge suite, lounge?, divan?, three-seater
    loveseat, two-seater; kinds: sofa
    sectional, corner sofa, modular sofa; kinds: sofa
    sofa bed, sleeper sofa, pull-out couch, futon, hide-a-bed, bed settee; kinds: sofa, bed; for: guests
    chaise longue, chaise lounge, chaise, daybed; kinds: sofa
    chair, seat, seating
    armchair, easy chair, lounge chair, wing chair, accent chair; brands: Poäng; kinds: chair
    recliner, reclining chair, lounger?; brands: La-Z-Boy; kinds: armchair
    rocking chair, rocker, nursing chair; kinds: chair
    dining chairs, kitchen chairs; kinds: chair
    office chair, desk chair, swivel chair, computer chair, task chair; brands: Herman Miller, Aeron; kinds: chair
    folding chairs, fold-up chairs, foldable chairs, collapsible chairs; kinds: chair; for: guests
    stool, bar stool, counter stool, footstool?
    footstool, ottoman, pouf, pouffe, hassock, footrest, tuffet
    bean bag, bean bag chair
    bench, pew, settle?
    table
    whatnot, étagère
    dining table, kitchen table, dinner table; kinds: table
    coffee table, cocktail table; kinds: table
    side table, end table, occasional table, lamp table, accent table; kinds: table
    console table, hall table, entry table; kinds: table
    folding table, trestle table, card table, fold-up table; kinds: table
    nightstand, bedside table, night table, bedside cabinet, bedside drawers, bedside locker, bedside; kinds: table
    dressing table, vanity table, vanity, makeup table; kinds: table
    desk, writing desk, computer desk, writing table, escritoire, workstation, bureau?
    standing desk, sit-stand desk; kinds: desk
    bed, bed frame, bedstead, divan
    single bed, twin bed; kinds: bed
    double bed, full bed; kinds: bed
    bunk beds, bunks; kinds: bed
    folding bed, rollaway bed, Z-bed, guest bed, trundle bed; kinds: bed
    headboard, bedhead
    mattress; brands: Tempur, Sealy, Serta, Casper?
    box spring, bed base
    wardrobe, armoire, closet, clothes cupboard, cupboard?, robe?, built-in wardrobe, almirah, clothes press;
      brands: Pax?
    coat closet, coat cupboard, hall closet, hall cupboard; kinds: cabinet
    broom closet, broom cupboard, utility closet, utility cupboard, cleaning cupboard; kinds: cabinet
    linen closet, airing cupboard, linen cupboard, linen press, hot press; kinds: cabinet
    chest of drawers, dresser, drawers?, bureau, tallboy, highboy, chiffonier, commode?; brands: Malm
    bookcase, bookshelf, bookstand, book rack; brands: Billy?
    shelving unit, shelf unit, racking, shelves?, shelving?; brands: Kallax
    cabinet, cupboard, closet?, press?
    sideboard, buffet, credenza, dresser?
    china cabinet, display cabinet, hutch?, Welsh dresser, curio cabinet, display case, showcase, vitrine;
      kinds: cabinet
    filing cabinet, file cabinet, file drawers; kinds: cabinet
    medicine cabinet, bathroom cabinet, medicine chest, medicine cupboard; kinds: cabinet
    drinks cabinet, liquor cabinet, cocktail cabinet; kinds: cabinet
    TV stand, TV unit, entertainment center, entertainment centre, entertainment unit, media console, TV cabinet
    blanket box, hope chest, blanket chest, storage chest, footlocker, glory box, trunk?, chest?
    coat rack, coat stand, hat stand, hall tree, hat rack, clothes tree
    umbrella stand
    bar cart, drinks trolley, tea trolley, serving cart, tea cart
    room divider, folding screen, privacy screen, partition`,
  },
  {
    entries: `
    fixtures, fittings, fixtures and fittings
    large appliances, white goods, major appliances; brands: Whirlpool, Hotpoint, Beko, Indesit, Kenmore, Zanussi,
      Westinghouse, Fisher & Paykel; kinds: appliances`,
  },
  {
    kinds: 'fixtures',
    entries: `
    sink, washbasin, basin, hand basin, washbowl
    bathtub, bath, tub?
    toilet bowl, commode, toilet?, loo?, lavatory?
    hot tub, jacuzzi, spa?; brands: Lay-Z-Spa; kinds: outdoor living
    countertop, worktop, benchtop, kitchen counter, work surface
    fireplace, hearth
    mantelpiece, mantel, mantelshelf, chimneypiece, mantle, mantlepiece
    fireguard, fire screen, fireplace screen
    fireplace tools, fire irons, fire poker, companion set, poker?
    bellows
    coal scuttle, coal bucket, coal hod
    wood stove, wood burner, log burner, wood-burning stove
    mailbox, letterbox, postbox, mail slot
    banister, bannister, handrail, railing, balustrade
    gutters, guttering, eavestroughs
    air vent, vent, ventilator, air brick
    downspout, drainpipe, downpipe
    window screen, fly screen, insect screen
    shutters`,
  },
  {
    kinds: 'large appliances',
    entries: `
    refrigerator, fridge, icebox, fridge freezer; brands: Frigidaire, Kelvinator
    mini fridge, bar fridge, beer fridge, drinks fridge; kinds: refrigerator
    camping fridge, car fridge, portable fridge, camp fridge; brands: Engel, Waeco, Dometic; kinds: refrigerator,
      camping gear
    freezer, deep freeze, chest freezer, deep freezer, icebox?
    stove, cooker?, range?, kitchen range, range cooker, gas cooker, electric cooker, cookstove, oven?, hotplate?;
      brands: Aga, Rangemaster
    oven, wall oven
    broiler, grill?
    cooktop, hob, stovetop, stove?, burner?
    range hood, cooker hood, extractor hood, extractor fan, exhaust fan
    dishwasher, dishwashing machine
    garbage disposal, garbage disposal unit, waste disposal unit, garburator; brands: InSinkErator
    trash compactor, compactor
    water cooler, water dispenser
    boiler, furnace; for: central heating`,
  },
  {
    category: 'household',
    kinds: 'appliances',
    entries: `
    air purifier, air cleaner; brands: Levoit, Blueair, Coway; for: pollen, smoke, dust
    humidifier, vaporizer, vaporiser; brands: Vicks?; for: dry air
    dehumidifier; brands: Meaco, Ebac; for: damp, condensation, mold, mould, humid, musty
    air filter, furnace filter, HVAC filter, AC filter, HEPA filter; brands: Filtrete`,
  },
];
