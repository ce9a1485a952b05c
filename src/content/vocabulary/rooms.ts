import type { Topic } from './topic';

/** What the rooms and areas of a home are called. */
export const ROOMS: Topic = [
  {
    role: 'room',
    entries: `
    living room, lounge, sitting room, front room, lounge room, family room, parlor, parlour, drawing room, TV room,
      living area, sala, den?
    snug
    dining room, dining area, dinette, breakfast room, breakfast nook, nook?
    kitchen, kitchenette, galley
    pantry, larder, food cupboard
    bedroom, bedchamber
    master bedroom, main bedroom, primary bedroom, master suite, our bedroom, parents' room; kinds: bedroom
    guest room, spare room, guest bedroom, spare bedroom, guest suite; kinds: bedroom
    kids' room, children's room, kids' bedroom, children's bedroom; kinds: bedroom
    nursery, baby's room; kinds: bedroom
    playroom, toy room
    game room, rec room, recreation room, rumpus room, rumpus, bonus room, man cave
    media room, home theater, home theatre, home cinema
    study, office, home office, workroom, den?
    library, reading room
    craft room, sewing room, hobby room, studio
    home gym, gym, exercise room, workout room
    bathroom, washroom, shower room, wet room, restroom?
    en suite, en suite bathroom, master bathroom, master bath, primary bathroom, primary bath; kinds: bathroom
    guest bathroom, guest bath; kinds: bathroom
    toilet room, loo, WC, toilet, lavatory, restroom, powder room, half bath, water closet, dunny, lav, privy,
      cloakroom?
    dressing room, walk-in closet, walk-in wardrobe, walk-in robe
    hall, entrance, entryway, hallway, entry, foyer, entrance hall, lobby, vestibule, front hall, entranceway,
      anteroom, porch?
    corridor, passage, passageway, hallway?, hall?
    mudroom, boot room, cloakroom
    landing, upstairs hall
    mezzanine
    atrium
    breezeway
    stairs, staircase, stairway, stairwell, steps?
    under the stairs, understairs, understairs cupboard, cupboard under the stairs, cupboard under stairs
    under the sink, under sink, sink cupboard, sink cabinet
    upstairs, upper floor, top floor
    downstairs, ground floor, lower floor
    utility room, laundry room, laundry area, utility, scullery, wash house, laundry?
    boiler room, furnace room, mechanical room, plant room
    storage, storeroom, stockroom, box room, storage room, junk room, lumber room, bodega
    storage unit, self storage, lock-up, storage locker, storage cage
    storm shelter, bomb shelter, household shelter
    attic, loft, roof space, garret, eaves
    basement, cellar, undercroft
    crawl space, under the house, subfloor
    wine cellar; kinds: cellar
    garage
    carport
    driveway, drive?
    workshop, shop?
    shed, garden shed, tool shed, outbuilding, outhouse
    barn
    hayloft
    woolshed
    lean-to
    woodshed
    boathouse, boat shed
    garden, yard
    backyard, back garden; kinds: garden
    front yard, front garden; kinds: garden
    allotment, vegetable garden, veggie patch, vegetable patch; kinds: garden
    veranda, porch, verandah, stoop, stoep, lanai
    balcony, loggia
    patio, terrace, courtyard
    roof terrace
    deck, decking, sundeck
    conservatory, sunroom, solarium, orangery, garden room, sun porch
    greenhouse, glasshouse, hothouse
    summerhouse, pavilion
    pool house
    bunkhouse, bunkie, sleepout
    annex, annexe, granny flat, in-law suite, guest house, extension?
    camper, caravan, RV, motorhome, campervan, travel trailer, recreational vehicle
    apartment, flat?, condo, condominium`,
  },
];
