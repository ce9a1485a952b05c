import type { Topic } from './topic';

/** Cleaning products and tools, bins, paper goods and pest control. */
export const CLEANING: Topic = [
  {
    category: 'household',
    kinds: 'cleaning supplies',
    entries: `
    all-purpose cleaner, multi-purpose cleaner, surface cleaner, surface spray, cleaning spray, spray cleaner,
      kitchen cleaner, kitchen spray; brands: Mr Clean, Mr Muscle, Fabuloso, Formula 409, Spray n Wipe, Flash?,
      Method?, Mrs Meyer's, Stardrops, Fantastik, Koh?
    cleaner, cleaning solution, cleaning fluid, cleaning agent, cleansing agent, cleanser?
    cream cleaner, scouring cream, scouring powder, powder cleanser, cream cleanser?, kitchen cleanser; brands: Cif,
      Ajax, Bar Keepers Friend, Pink Stuff, Gumption, Jif?
    bleach, chlorine bleach, whitener?; brands: Clorox, Domestos, White King, Javex; kinds: disinfectant, laundry;
      for: whiten, mold, mould
    disinfectant, germicide; brands: Lysol, Dettol, Zoflora, Pine O Cleen, Jeyes Fluid, Milton?, Canesten rinse;
      for: germs, disinfect
    disinfectant spray, antibacterial spray, antibac spray; brands: Glen 20; kinds: disinfectant
    disinfectant wipes, antibacterial wipes, disinfecting wipes, cleaning wipes, surface wipes, antibac wipes;
      brands: Clorox wipes, Lysol wipes, Dettol wipes; kinds: disinfectant, wipes
    glass cleaner, window cleaner, window spray; brands: Windex, Windolene; for: clean windows, clean mirrors, streaks
    cooktop cleaner, hob cleaner, stove cleaner; brands: Hob Brite, Cerama Bryte
    stainless steel cleaner; brands: Weiman
    leather cleaner, leather conditioner, saddle soap
    washing machine cleaner, washer cleaner; brands: Affresh
    dishwasher cleaner
    screen cleaner, screen wipes
    compressed air, air duster, canned air
    cleaning vinegar
    toilet blocks, rim blocks, cistern blocks; brands: Bloo; kinds: toilet cleaner
    whisk broom, hand brush, hand broom; kinds: broom
    stick vacuum, cordless vacuum, stick vac, cordless hoover; brands: Tineco; kinds: vacuum
    compost bags, caddy liners, food waste bags, compostable bags; kinds: trash bags
    oven cleaner; brands: Easy-Off, Oven Pride; for: clean the oven
    floor cleaner; brands: Pine-Sol, Bona
    toilet cleaner, toilet bowl cleaner, loo cleaner, toilet bowl cleanser, toilet gel; brands: Harpic, Toilet Duck,
      Duck?
    bathroom cleaner, bathroom spray, shower cleaner, shower spray; brands: Scrubbing Bubbles, Cillit Bang
    drain cleaner, drain unblocker, unblocker, drain opener, clog remover; brands: Drano, Liquid-Plumr;
      for: blocked sink, clog, blocked drain, blocked shower, clogged drain, unblock, unclog
    carpet cleaner, carpet shampoo, upholstery cleaner; brands: Rug Doctor, Bissell, Resolve?, Little Green, Folex;
      for: stain, spill
    descaler, limescale remover, descaling solution; brands: Viakal, CLR, Lime-A-Way, Oust, Calgon; for: hard water,
      limescale, descale kettle
    mold remover, mould remover, mildew remover, mold spray, mould spray; brands: Exit Mould, Tilex; for: mold, mould,
      mildew
    degreaser, grease remover; brands: Simple Green, Elbow Grease
    adhesive remover, sticky stuff remover; brands: Goo Gone, Goof Off
    furniture polish, wood polish, furniture wax, beeswax polish, polish?, wood cleaner, dusting spray,
      furniture spray; brands: Mr Sheen, Pledge?, Old English, Murphy's Oil Soap
    metal polish, silver polish, brass polish, polish?; brands: Brasso, Silvo; for: tarnish
    floor polish, floor wax
    dish soap, washing-up liquid, dishwashing liquid, dish detergent, dish liquid, dishwashing soap, washing-up soap;
      brands: Fairy Liquid, Morning Fresh, Fairy?, Dawn?, Palmolive?, Ecover?; for: wash dishes, washing up,
      dirty dishes
    dishwasher tablets, dishwasher pods, dishwasher detergent, dishwasher tabs, dishwashing tablets,
      dishwasher powder, dishwashing detergent?, dishwasher liquid, dishwasher gel, dishwasher pacs, action pacs;
      brands: Finish Quantum, Finish tablets, Finish?, Cascade?; for: wash dishes
    dishwasher salt
    rinse aid, rinse agent; brands: Jet-Dry
    soda crystals, washing soda, sodium carbonate; kinds: laundry
    borax; kinds: laundry
    ammonia
    caustic soda, lye
    sponges, dish sponges, kitchen sponges, washing-up sponges; brands: Scrub Daddy, Spontex; for: wash dishes
    scouring pads, scourers, scrubbers, scrub pads; brands: Scotch-Brite, Brillo, Brillo pads, S.O.S, Chore Boy;
      kinds: sponges; for: scrub
    steel wool, wire wool; for: scrub
    magic eraser, melamine sponge; for: scuffs
    scrub brush, scrubbing brush, cleaning brush, brush?
    dish brush, washing-up brush, dish wand; brands: Dishmatic
    cleaning cloths, rags, cleaning rags, cloths?; brands: J-cloth, Chux, Norwex, Enjo; for: wipe, spill
    microfiber cloths, microfibre cloths; brands: E-cloth; kinds: cleaning cloths
    dishcloths, dishrags, tea towels?; kinds: cleaning cloths
    floor cloth; kinds: cleaning cloths
    chamois, shammy, chamois leather; kinds: cleaning cloths, car supplies
    duster, dust cloth, dust rag, rag?; for: dusting
    feather duster, cobweb brush; kinds: duster
    broom, sweeping brush, besom, yard brush, broomstick; for: sweep
    dustpan, dustpan and brush, brush and pan; for: sweep, crumbs
    carpet sweeper, sweeper; brands: Ewbank
    mop, floor mop, swab?; brands: Swiffer, Vileda, O-Cedar, Bona?; for: clean floor, spill, wash the floor
    mop heads, mop pads, mop refills, mopping cloths, mopping pads, sweeping cloths, floor wipes; brands: WetJet
    steam mop; brands: Shark?; kinds: mop, steam cleaner
    steam cleaner, steamer?
    bucket, pail
    washing-up bowl, dishpan, dish tub, basin?
    squeegee, window wiper; for: clean windows
    spray bottle, mister, spritzer, squirt bottle, atomizer?, sprayer?, atomiser?
    rubber gloves, cleaning gloves, dish gloves, washing-up gloves, dishwashing gloves, marigolds, gloves?,
      household gloves, kitchen gloves
    disposable gloves, latex gloves, nitrile gloves, vinyl gloves, surgical gloves, medical gloves, gloves?;
      kinds: first aid
    vacuum cleaner, vacuum, hoover, vac, sweeper?, lux; brands: Dyson, Vax, Sebo, Numatic, Dirt Devil, Oreck, Gtech,
      Shark Navigator, Miele?, Shark?, Henry?, Electrolux?, Hetty, Henry Hoover, Kirby?, Bissell?, Eureka?,
      Shark Rotator; kinds: appliances; for: clean carpet, vacuuming, hoovering, hoover up, clean the floor, crumbs
    robot vacuum, robovac, robotic vacuum, robot hoover; brands: Roomba, Roborock, iRobot, Deebot; kinds: vacuum
    handheld vacuum, hand vac, dustbuster, handheld hoover; kinds: vacuum
    shop vac, wet and dry vacuum; kinds: vacuum
    vacuum bags, hoover bags, vacuum cleaner bags
    pressure washer, power washer, jet washer, jet wash, pressure cleaner, water blaster; brands: Kärcher, Gerni,
      Nilfisk, Sun Joe; kinds: power tools; for: clean patio, driveway
    trash bags, garbage bags, bin bags, bin liners, rubbish bags, refuse sacks, trash can liners, black sacks,
      dustbin bags, refuse bags, kitchen bags, trash liners, bin sacks, garbo bags, black bags, tidy bags,
      kitchen drawstring bags, drawstring trash bags, lawn and leaf bags, can liners, waste bags, compactor bags;
      brands: Hefty?, Glad?, ForceFlex
    air freshener, room spray, freshener, deodorizer, deodoriser, odor eliminator, odour eliminator,
      fabric refresher, fabric freshener, scented oil, air spray, air effects, carpet freshener, odor remover,
      odour remover, room mist, aromatherapy mist, linen spray; brands: Febreze, Air Wick, Glade, Ambi Pur,
      Poo-Pourri; for: smell, odor, odour, stink, bad smell
    moisture absorber, damp trap, desiccant, silica gel; brands: DampRid; for: damp, condensation`,
  },
  {
    category: 'household',
    entries: `
    trash can, garbage can, rubbish bin, dustbin, trash bin, garbage bin, waste bin, litter bin, ashcan, bin?,
      trash barrel, ash bin, garbage pail, waste basket?, trash?, rubbish?; brands: Simplehuman, Brabantia;
      kinds: cleaning supplies
    dumpster, skip
    wastebasket, wastepaper basket, wastepaper bin, bin?; kinds: trash can
    kitchen bin, pedal bin, step can, swing bin; kinds: trash can
    wheelie bin, trash cart, wheely bin; kinds: trash can
    recycling bin, recycle bin, recycling box; kinds: trash can
    paper goods, paper products
    paper towels, kitchen roll, kitchen paper, kitchen towel roll, kitchen towels?; brands: Brawny, Regina Blitz,
      Bounty?, Plenty?, Viva?, Handee; kinds: paper goods, cleaning supplies; for: spill
    toilet paper, toilet roll, loo roll, toilet tissue, bathroom tissue, bath tissue, bog roll, loo paper,
      lavatory paper, dunny roll, TP, dunny paper, bog paper; brands: Andrex, Charmin, Cottonelle, Quilton, Cushelle,
      Sorbent, Angel Soft, Quilted Northern, Who Gives A Crap, Scott?, Kleenex?; kinds: paper goods, bathroom supplies
    tissues, facial tissues, kleenex, paper hankies, paper handkerchiefs, hankies?, paper tissues; brands: Puffs?;
      kinds: paper goods; for: runny nose, sneeze, blow nose
    wet wipes, wipes, moist towelettes, hand wipes, flushable wipes, towelettes; brands: Wet Ones; kinds: paper goods
    pest control, pests, vermin, bug stuff, insect control`,
  },
  {
    category: 'household',
    kinds: 'pest control',
    entries: `
    insecticide, bug killer, insect killer, pesticide, insect spray, bug spray?, roach killer, cockroach killer,
      spider killer; brands: Mortein, Raid?, Baygon, Ortho, Nippon?; for: insects, cockroaches, roaches, spiders,
      ants, flies, wasps, kill bugs
    fly spray, fly killer; kinds: insecticide; for: flies
    wasp spray, wasp killer, hornet spray; kinds: insecticide; for: wasps
    ant traps, ant bait, ant killer, ant powder; brands: Terro, Ant-Rid; kinds: insecticide; for: ants
    roach traps, cockroach baits, roach motel, cockroach traps; kinds: insecticide
    traps, pest traps, glue traps
    mousetrap, rat trap, rodent trap; brands: Victor?, Tomcat; kinds: traps; for: mice, rodents, catch a mouse
    rat poison, mouse poison, rodenticide, rat bait, mouse bait; brands: Ratsak, d-CON, Rentokil; for: rodents
    fly swatter, fly swat, swatter
    flypaper, fly strips, fly trap
    mothballs, moth repellent, camphor balls, moth traps; for: moths, moth holes
    cedar blocks, cedar balls; for: moths
    slug pellets, snail bait, slug bait, snail pellets; kinds: gardening; for: slugs, snails`,
  },
];
