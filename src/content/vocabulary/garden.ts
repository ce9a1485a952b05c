import type { Topic } from './topic';

/** Garden tools and supplies, plants, outdoor living and the barbecue. */
export const GARDEN: Topic = [
  {
    category: 'household',
    kinds: 'garden tools',
    entries: `
    shovel, spade; brands: Spear & Jackson, Cyclone?; for: dig
    trowel, hand trowel, hand shovel, hand spade; for: dig, planting
    rake, leaf rake, lawn rake; for: leaves, rake leaves
    hoe, Dutch hoe; for: weeds, weeding
    garden fork, pitchfork, digging fork, hand fork, hayfork; for: dig
    pickaxe, pickax, mattock, pick?; for: dig
    scythe, sickle
    seed spreader, lawn spreader, fertilizer spreader
    post hole digger, earth auger
    weeder, weed puller; for: weeding
    dibber, dibble, bulb planter
    pruning shears, secateurs, pruners, garden clippers, garden scissors, clippers?, snips?, hand pruners,
      garden shears?; brands: Felco, Fiskars?; for: prune, roses
    loppers, branch cutters, tree pruner; for: prune
    garden shears, hedge shears, hedge clippers, grass shears, shears?
    pruning saw, bow saw; kinds: saw; for: branches
    hedge trimmer, hedge cutter, hedger; kinds: power tools; for: trim hedge, cut hedge
    lawn mower, mower, grass cutter; brands: Flymo, Victa, Toro, Mountfield, Qualcast, Honda?, Hayter, Masport,
      John Deere, Cub Cadet, Rotak; for: cut grass, mow
    riding mower, ride-on mower, lawn tractor; kinds: lawn mower
    string trimmer, strimmer, weed trimmer, weed whacker, weed wacker, weed eater, whipper snipper, line trimmer,
      grass trimmer, brush cutter; brands: Stihl?; kinds: power tools
    lawn edger, edger, edging iron
    leaf blower, blower, garden vac; brands: Ego?; kinds: power tools; for: leaves
    tiller, rotavator, rototiller, cultivator
    scarifier, dethatcher, lawn aerator
    wheelbarrow, barrow, garden cart, lawn cart
    garden hose, hose, hosepipe, water hose, garden pipe; brands: Hozelock, Gardena, Flexzilla, Hoselink, Pope?,
      Nylex; for: water plants, watering
    hose reel
    hose nozzle, hose gun, hose sprayer, spray nozzle
    watering can, watering pot; for: water plants, watering
    garden sprayer, pump sprayer, weed sprayer`,
  },
  {
    category: 'household',
    kinds: 'gardening supplies',
    entries: `
    garden tools, gardening tools, yard tools, garden equipment; kinds: tools
    gardening gloves, garden gloves
    kneeling pad, garden kneeler, kneeler
    plant pot, flowerpot, planter, terracotta pots, garden pots, jardiniere, pot?
    window box, flower box, planter box; kinds: plant pot
    hanging basket; kinds: plant pot
    seed trays, propagator, seedling trays
    potting soil, potting mix, potting compost, compost, soil, topsoil, dirt, earth; brands: John Innes, Levington,
      Westland
    fertilizer, fertiliser, plant food, plant feed, lawn feed, manure; brands: Miracle-Gro, Baby Bio, Osmocote,
      Seasol, Tomorite, Scotts?, Growmore, Dynamic Lifter, Thrive?, Charlie Carp, Yates?; for: feed plants,
      feed the lawn
    mulch, bark chips, wood chips
    gravel, pebbles, shingle
    weed killer, herbicide, weed spray, glyphosate; brands: Roundup, Weedol; kinds: pest control; for: weeds,
      kill weeds
    garden stakes, plant stakes, bamboo canes, garden canes, plant supports
    plant ties, garden wire
    trellis, lattice
    chicken wire, wire mesh, wire netting
    landscape fabric, weed membrane, weed mat
    compost bin, composter, compost caddy
    rain barrel, water butt, rainwater tank
    polytunnel, hoop house, greenhouse?`,
  },
  {
    kinds: 'gardening supplies',
    entries: `
    plants, houseplants, potted plants, pot plants, indoor plants
    succulents, cactus; kinds: plants
    seed packets, garden seeds, flower seeds, vegetable seeds, seeds?
    grass seed, lawn seed; kinds: gardening
    flower bulbs, spring bulbs, plant bulbs, bulbs?
    tulip bulbs; kinds: flower bulbs
    daffodil bulbs; kinds: flower bulbs`,
  },
  {
    entries: `
    outdoor living, patio?, backyard?, garden?
    patio furniture, garden furniture, outdoor furniture, lawn furniture, patio set, outdoor setting;
      kinds: outdoor living, furniture
    garden chair, patio chair, outdoor chair; kinds: patio furniture, chair
    picnic table, picnic bench; kinds: patio furniture, table
    porch swing, swing seat, garden swing; kinds: patio furniture
    gazebo, pop-up canopy, marquee, party tent, canopy, pop-up tent?; brands: E-Z Up, CoolCabana;
      kinds: outdoor living; for: shade
    awning, shade sail, shade cloth; kinds: outdoor living
    fire pit, brazier, chiminea, fire bowl; brands: Solo Stove; kinds: outdoor living
    bird feeder, bird table; kinds: outdoor living
    birdhouse, nest box, bird box; kinds: outdoor living
    birdbath; kinds: outdoor living
    garden gnome, gnome, garden ornament, lawn ornament; kinds: outdoor living
    weather vane, wind vane, weathercock, vane
    scarecrow, bird scarer
    sundial
    barbecue, BBQ, grill, barbeque, barbie?, gas grill, charcoal grill, barbecue grill, BBQ grill, braai;
      brands: Weber, Char-Broil, Big Green Egg, Blackstone, Char-Griller, BeefEater?, Ziggy?, Weber kettle, Weber Q;
      kinds: outdoor living; for: cookout, grilling
    smoker, meat smoker, pellet grill; brands: Traeger; kinds: barbecue
    barbecue cover, BBQ cover, grill cover; kinds: outdoor living
    grill brush, barbecue brush, BBQ brush; kinds: outdoor living
    charcoal, briquettes, lumpwood, coal?; brands: Kingsford, Heat Beads; kinds: outdoor living; for: barbecue, BBQ
    propane tank, gas bottle, gas cylinder, propane, LPG, patio gas; brands: Calor, Swap'n'Go, Blue Rhino;
      kinds: outdoor living; for: barbecue, BBQ gas
    firelighters, fire starters; kinds: outdoor living; for: barbecue, light fire
    lighter fluid, lighter fuel; kinds: outdoor living
    kerosene, paraffin, lamp oil, kero; kinds: outdoor living`,
  },
];
