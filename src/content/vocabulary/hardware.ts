import type { Topic } from './topic';

/** Fixings, glues and tapes, building materials, painting and plumbing. */
export const HARDWARE: Topic = [
  {
    category: 'household',
    kinds: 'hardware',
    entries: `
    screws, wood screws; brands: Spax
    nails, nail box
    panel pins, brads, finishing nails, wall tacks; kinds: nails
    bolts, nuts and bolts
    hex nuts, lock nuts, nuts?
    wing nuts, butterfly nuts
    washers
    rivets, pop rivets
    dowels, dowel pins, dowelling
    wall plugs, wall anchors, Rawlplugs, drywall anchors, screw anchors, plasterboard fixings, anchors?, plugs?;
      brands: Ramset, Fischer?
    hooks, wall hooks
    coat hooks, coat pegs; kinds: hooks
    cup hooks, screw hooks, screw eyes; kinds: hooks
    picture hooks, picture hangers, picture hanging kit; kinds: hooks; for: hang picture, put up a picture,
      hang a frame, hang a mirror
    picture wire; for: hang picture
    Command strips, picture hanging strips, adhesive strips, mounting strips; for: hang picture, put up a picture,
      hang a frame, no nails
    Command hooks, adhesive hooks, sticky hooks; kinds: hooks; for: hang picture
    hinges
    brackets, shelf brackets, angle brackets, corner braces
    doorknobs, door handles
    handles, grips?, handgrips
    knobs, drawer pulls, cabinet handles, drawer handles, cupboard handles, handles?
    doorstop, door stopper, door wedge
    door knocker, knocker
    latch, hasp, door catch, bolt?, catch?
    casters, castors, caster wheels
    felt pads, furniture pads, floor protectors, furniture sliders; for: scratches
    cotter pins, split pins?
    pulley
    magnets
    drawer runners, drawer slides
    house numbers, door numbers
    S-hooks; kinds: hooks
    over-door hooks, door hooks; kinds: hooks
    pegboard
    grommets, eyelets
    cable ties, zip ties, tie wraps, zap straps
    bungee cords, bungees, occy straps, octopus straps, shock cords
    ratchet straps, tie-downs, tie-down straps, cargo straps, straps?
    rope, paracord, cord?; for: tie
    string, twine, cord?; for: tie
    steel chain, chain?
    weather stripping, weatherstrip, draught strip, door seal, weather seal; for: draft, draught`,
  },
  {
    category: 'household',
    kinds: 'DIY',
    entries: `
    duct tape, gaffer tape, duck tape, gaffa tape, cloth tape; brands: Gorilla tape, Gorilla?; kinds: tape;
      for: repair, patch, fix, tape up
    electrical tape, insulation tape, insulating tape, electrician's tape; kinds: electrical supplies, tape
    masking tape, painter's tape, decorator's tape, blue tape; brands: FrogTape, ScotchBlue; kinds: decorating, tape
    plumber's tape, Teflon tape, PTFE tape, thread seal tape; kinds: plumbing, tape; for: leak
    super glue, crazy glue, instant glue, cyanoacrylate; brands: Loctite, Krazy Glue, Gorilla glue, Tarzan's Grip,
      Supa Glue; kinds: glue; for: repair, fix, broken, fix a mug, mend
    wood glue, carpenter's glue, wood adhesive; brands: Titebond, Aquadhere; kinds: glue; for: wobbly chair
    epoxy, epoxy glue; brands: Araldite, J-B Weld; kinds: glue
    construction adhesive, grab adhesive; brands: No More Nails, Liquid Nails, Gripfill; kinds: glue
    contact cement, contact adhesive; brands: Evo-Stik; kinds: glue
    sealant, caulk, silicone sealant, caulking, mastic, sealer?, silicone?; brands: Sikaflex, Selleys, UniBond,
      No More Gaps, DAP?; for: gaps, leak
    spackle, wall filler, Polyfilla, spackling paste, joint compound, filler?; brands: Spakfilla; for: holes, cracks,
      patch hole, hole in the wall, fill cracks
    wood filler, wood putty
    putty, glazing compound
    lubricant, lubricating oil, penetrating oil, machine oil, oil?; brands: WD-40, 3-in-One oil, RP7, 3-in-One, GT85,
      Inox; for: squeak, squeaky door, stuck, rust, squeaky hinge, squeaky, creaky, rusty, stiff lock, stuck bolt
    grease, lithium grease; kinds: lubricant
    expanding foam, spray foam; brands: Great Stuff; for: gaps
    rust remover, rust converter; brands: Evapo-Rust
    tile adhesive, thinset; kinds: glue
    solder, soldering wire
    building materials, building supplies`,
  },
  {
    category: 'household',
    kinds: 'building materials',
    entries: `
    tiles, spare tiles
    grout, grouting
    lumber, timber, planks, scrap wood, offcuts, wood?
    plywood, ply?
    particleboard, chipboard, MDF, fiberboard, fibreboard
    drywall, plasterboard, sheetrock, gyprock, wallboard, gypsum board
    baseboard, skirting board, skirting, mopboard
    crown molding, crown moulding, coving, cornice
    flooring, floorboards, laminate
    linoleum, lino, vinyl flooring; kinds: flooring
    cement, concrete, mortar mix, mortar?; brands: Quikrete, Postcrete
    insulation, lagging, batts; brands: Rockwool`,
  },
  {
    category: 'household',
    kinds: 'decorating supplies',
    entries: `
    house paint, paint?, paint can, paint tin, leftover paint, touch-up paint; brands: Dulux, Farrow & Ball, Behr,
      Sherwin-Williams, Benjamin Moore, Valspar, Taubmans, Crown?, Wattyl, Little Greene, Glidden
    wall paint, emulsion, emulsion paint, latex paint, ceiling paint, interior paint, matt emulsion;
      kinds: house paint
    gloss paint, enamel paint, trim paint; brands: Hammerite; kinds: house paint
    spray paint, aerosol paint, rattle can; brands: Rust-Oleum, Krylon
    paint primer, wall primer, undercoat, primer?; brands: Kilz, Zinsser
    varnish, lacquer, polyurethane, shellac?; brands: Ronseal, Varathane
    wood stain, deck stain, fence paint, wood dye; brands: Minwax, Cuprinol, Cabot's, Thompson's WaterSeal, Sadolin
    wood oil, Danish oil, teak oil, linseed oil, decking oil; brands: Osmo
    paint thinner, white spirit, mineral spirits, turpentine, turps, thinners, paint solvent; for: clean brushes
    methylated spirits, denatured alcohol, meths, metho
    paint stripper, paint remover; brands: Nitromors, Citristrip
    paint roller, roller sleeves, roller?; for: paint a wall
    decorating brushes, paintbrushes?, cutting-in brush; brands: Purdy, Wooster
    paint tray, roller tray, paint kettle
    paint stirrers, stir sticks
    putty knife, filling knife, paint scraper, spackle knife, scraper?; kinds: hand tools
    drop cloth, dust sheets, drop sheets
    sugar soap
    wallpaper, wall covering, lining paper
    wallpaper paste, wallpaper adhesive
    contact paper, sticky-back plastic, shelf liner, drawer liner; brands: Fablon
    tarp, tarpaulin, groundsheet?; kinds: camping gear; for: waterproof cover`,
  },
  {
    category: 'household',
    kinds: 'plumbing supplies',
    entries: `
    plunger, toilet plunger, sink plunger, plumber's helper; for: blocked toilet, blocked sink, clog, unblock, unclog,
      clogged toilet, blocked drain, blocked loo
    drain snake, plumber's snake, drain auger, drain rods; for: blocked drain, clog, unblock, clogged drain,
      hair in drain
    faucet, tap, spigot, mixer tap, water faucet; brands: Moen, Grohe; kinds: fixtures
    O-rings, gaskets, tap washers, faucet washers, rubber seals; for: drip, leak
    hose clamps, jubilee clips, hose clips
    pipes, tubing, pipe fittings, piping?
    stopcock, shutoff valve, stop tap, stop valve; for: turn off water
    radiator key, bleed key; for: bleed radiator
    sump pump, water pump; for: flood
    water heater, hot water tank, immersion heater, hot water system, geyser; kinds: large appliances
    cistern, water tank, toilet tank
    water softener`,
  },
];
