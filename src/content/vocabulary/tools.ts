import type { Topic } from './topic';

/** Hand, measuring and power tools, and the workshop. */
export const TOOLS: Topic = [
  {
    category: 'household',
    kinds: 'tools',
    entries: `
    hand tools; brands: Craftsman, Irwin, Draper, Bahco, Sidchrome, Kobalt, Stanley?
    power tools; brands: DeWalt, Makita, Ryobi, Milwaukee, Black & Decker, Festool, Einhell, Ozito, Ridgid, Metabo,
      Worx, Hilti, Bosch?
    measuring tools, measuring instruments
    toolbox, tool kit, tool chest, tool set, tool bag, tool case, tool cabinet, carpenter's kit; for: repair, fix
    tool belt, tool pouch
    workbench, work table; brands: Workmate
    anvil
    sawhorse, trestle, sawbuck
    ladder, extension ladder; brands: Werner; for: reach, climb, gutters, get on the roof
    scaffolding, scaffold tower
    stepladder, folding ladder, steps?; brands: Little Giant, Bailey?; kinds: ladder; for: high shelf,
      change a light bulb
    step stool, kick stool, hop-up; for: reach, high shelf
    saw; for: cut wood
    saw blades, jigsaw blades
    drill bits, masonry bits, twist drills, bits?
    hole saw, hole cutter; kinds: drill bits
    winch, hoist, block and tackle
    screwdriver bits, driver bits
    sandpaper, glasspaper, emery paper, abrasive paper, sanding sheets, emery cloth; for: sanding, smooth wood,
      sand down
    sanding block, sanding sponge
    blowtorch, blowlamp, propane torch, gas torch
    hand truck, sack truck, sack barrow, hand trolley, dolly?, trolley?, handcart, pushcart; for: move furniture
    grabber, reacher, litter picker`,
  },
  {
    category: 'household',
    kinds: 'hand tools',
    entries: `
    hammer; brands: Estwing; for: hang picture, knock in nails
    claw hammer; kinds: hammer
    sledgehammer, maul, lump hammer, club hammer; kinds: hammer
    mallet, rubber mallet; kinds: hammer
    screwdriver, screwdriver set, driver?; brands: Wera, Wiha; for: loose screw, tighten, unscrew, screws, assemble
    Phillips screwdriver, crosshead screwdriver, Phillips head, Pozidriv, Pozi, Phillips?; kinds: screwdriver
    flathead screwdriver, slotted screwdriver, flat blade screwdriver, flathead; kinds: screwdriver
    wrench, spanner, spanner set; for: tighten, loosen bolt
    adjustable wrench, adjustable spanner, crescent wrench, monkey wrench, shifter, shifting spanner; kinds: wrench
    pipe wrench, Stillson; kinds: wrench, plumbing
    torque wrench; kinds: wrench
    socket set, socket wrench, ratchet, socket spanner, sockets?, ratchet set; brands: Kincrome, Snap-on, Halfords?;
      kinds: wrench
    Allen keys, hex keys, Allen wrenches, hex wrenches, Alan keys, Allen wrench set; for: flat pack,
      assemble furniture, IKEA furniture
    pliers, plyers, pincers; brands: Knipex, Channellock; for: grip
    needle-nose pliers, long-nose pliers; kinds: pliers
    locking pliers, vise grips, mole grips, vice grips; kinds: pliers
    wire cutters, side cutters, diagonal pliers, nippers
    wire stripper; kinds: electrical supplies
    crimping tool, crimping pliers; kinds: electrical supplies
    bolt cutters, bolt croppers
    tin snips, snips, metal shears
    handsaw, panel saw, wood saw, tenon saw; kinds: saw
    hacksaw; kinds: saw; for: cut metal
    coping saw, fretsaw; kinds: saw
    chisel, wood chisel, gouge
    wood plane, hand plane, block plane, plane?
    metal file, rasp, needle files, file?
    crowbar, pry bar, wrecking bar, jemmy, prise bar, pinch bar, jimmy bar
    clamps, C-clamps, G-clamps, bar clamps
    vise, vice, bench vise, bench vice
    utility knife, Stanley knife, box cutter, carpet knife, retractable knife, box knife; kinds: knives;
      for: open boxes
    pocket knife, penknife, Swiss army knife, jackknife, folding knife, clasp knife, switchblade, flick knife;
      brands: Opinel, Victorinox?, Buck?, Spyderco, Benchmade; kinds: camping gear, knives
    multi-tool; brands: Leatherman, Gerber?, SOG; kinds: camping gear
    staple gun, tacker; for: upholstery
    rivet gun, riveter
    caulking gun, caulk gun, sealant gun, mastic gun, silicone gun
    wire brush; for: rust
    awl, bradawl, gimlet
    center punch, centre punch, nail punch
    axe, ax, hatchet, tomahawk, chopper?; for: chop wood
    Torx keys, star keys, Torx driver
    ball-peen hammer, ball-pein hammer; kinds: hammer
    precision screwdrivers, jeweler's screwdrivers, jeweller's screwdrivers; brands: iFixit; kinds: screwdriver
    box wrench, ring spanner; kinds: wrench
    basin wrench, tap spanner; kinds: wrench, plumbing
    miter box, mitre box
    plastering trowel, plasterer's float; kinds: decorating
    machete, billhook; kinds: garden tools
    oil can, oiler
    tile cutter
    glass cutter
    pipe cutter, tube cutter; kinds: plumbing
    grease gun`,
  },
  {
    category: 'household',
    kinds: 'measuring tools',
    entries: `
    tape measure, measuring tape, tapeline, tape rule, tape?; brands: FatMax; for: measure, length, measuring
    spirit level, bubble level, carpenter's level, level; brands: Stabila; for: hang straight, straight shelf
    laser level; kinds: spirit level
    laser measure, distance meter
    stud finder, stud detector, wall scanner; brands: Zircon; for: find studs
    calipers, callipers, vernier, micrometer
    try square, carpenter's square, combination square, speed square
    plumb bob, plumb line
    chalk line
    yardstick, meter stick, metre stick, folding rule, measuring stick, measuring rod, ruler?
    multimeter, voltmeter, multitester; brands: Fluke; kinds: electrical supplies
    voltage tester, circuit tester, mains tester, socket tester; kinds: electrical supplies
    moisture meter, damp meter`,
  },
  {
    category: 'household',
    kinds: 'power tools',
    entries: `
    drill, power drill, electric drill, cordless drill, drill driver; brands: DeWalt?, Makita?, Ryobi?, Milwaukee?,
      Bosch?, Black & Decker?, Ozito?; for: make hole, put up shelf, drill holes
    hand drill, brace and bit, auger?
    hammer drill, combi drill, SDS drill, rotary hammer; kinds: drill
    impact driver, impact wrench, rattle gun
    electric screwdriver, cordless screwdriver, screw gun; kinds: screwdriver
    circular saw, buzz saw, skill saw, Skilsaw; brands: Skil; kinds: saw
    power jigsaw, jigsaw?, cordless jigsaw, electric jigsaw, saber saw, sabre saw; kinds: saw
    miter saw, mitre saw, chop saw, drop saw; kinds: saw
    reciprocating saw, Sawzall; kinds: saw
    table saw, bench saw; kinds: saw
    chainsaw; brands: Stihl, Husqvarna, McCulloch; kinds: saw, garden tools
    sander, orbital sander, belt sander, palm sander; for: sanding
    angle grinder, disc grinder, grinder?
    rotary tool, Dremel
    wood router, plunge router, router?
    planer, electric plane, thicknesser
    drill press, pillar drill, bench drill; kinds: drill
    band saw; kinds: saw
    bench grinder, grindstone
    oscillating tool, oscillating multi-tool
    paint sprayer, spray gun; kinds: decorating
    wallpaper steamer, wallpaper stripper; kinds: decorating
    lathe
    nail gun, nailer, brad nailer; brands: Paslode
    heat gun, hot air gun; for: strip paint
    soldering iron, soldering gun, soldering station
    welder, welding machine
    air compressor, compressor; for: inflate
    jackhammer, pneumatic drill, demolition hammer`,
  },
];
