import type { Topic } from './topic';

/** Sport, fitness, cycling, camping and the outdoors. */
export const SPORTS: Topic = [
  {
    kinds: 'sports equipment',
    entries: `
    balls
    football, footy, footie, Aussie rules ball; brands: Sherrin, Steeden, Mitre?; kinds: balls
    soccer ball, football?; kinds: balls
    rugby ball; brands: Gilbert?; kinds: balls
    basketball; brands: Spalding; kinds: balls
    basketball hoop, basketball net, basketball ring
    netball; brands: Gilbert?; kinds: balls
    volleyball; kinds: balls
    baseball; kinds: balls
    softball; kinds: balls
    cricket ball; kinds: balls
    bowling ball; kinds: balls
    ball pump; for: inflate
    air pump, foot pump, hand pump, electric pump, pump?; for: inflate, blow up
    bats
    baseball bat, softball bat; brands: Louisville Slugger, Easton; kinds: bats
    baseball glove, baseball mitt, catcher's mitt; brands: Rawlings
    cricket bat; brands: Kookaburra, Gray-Nicolls, Gunn & Moore; kinds: bats; for: cricket
    cricket stumps, wickets, stumps
    batting gloves
    goalkeeper gloves, goalie gloves
    racket, racquet; brands: Babolat, Yonex, Wilson?
    tennis racket, tennis racquet; brands: Wilson?, Head?; kinds: racket; for: tennis
    tennis balls; kinds: balls
    badminton racket, badminton racquet; kinds: racket; for: badminton
    squash racket, squash racquet; kinds: racket
    shuttlecocks, birdies, shuttles; for: badminton
    table tennis set, table tennis, ping-pong
    table tennis bat, ping-pong paddle, ping-pong bat, table tennis paddle; kinds: table tennis
    pickleball paddle; brands: Selkirk
    hockey stick; brands: Sher-Wood
    hockey puck, puck
    lacrosse stick
    golf gear, golf, golf equipment; brands: Callaway, TaylorMade, Titleist
    golf clubs, clubs?, golf set, golf bag?; brands: Callaway?, TaylorMade?, Ping?; kinds: golf gear
    putter; kinds: golf clubs
    golf iron; kinds: golf clubs
    golf balls; brands: Pro V1; kinds: golf gear, balls
    golf tees; kinds: golf gear
    golf glove; kinds: golf gear
    golf trolley, golf push cart, golf buggy; kinds: golf gear
    helmet, crash helmet?; for: protect head
    shin guards, shin pads; for: soccer, football
    mouthguard, gumshield
    elbow pads, skate pads
    whistle
    stopwatch, timer?
    boxing gloves, sparring gloves
    cricket pads, batting pads
    sweatband, wristband
    punching bag, punch bag, heavy bag, punchball, punching ball
    martial arts uniform, karate suit, judo suit, gi
    skateboard, longboard; brands: Penny board
    scooter, kick scooter; brands: Razor?, Micro?; kinds: outdoor toys
    electric scooter, e-scooter; brands: Segway; kinds: scooter
    hoverboard
    roller skates, roller boots, skates
    inline skates, rollerblades; kinds: roller skates
    archery set, bow and arrows
    shotgun; kinds: firearm
    rifle; kinds: firearm
    pistol, handgun, revolver; kinds: firearm
    gun, firearm
    horse riding gear, horse tack, saddlery
    jodhpurs, riding breeches; kinds: horse riding gear
    water sports gear, water sports
    surfboard, mini mal, longboard?, shortboard, foamie; kinds: water sports, beach gear
    paddleboard, SUP, stand-up paddleboard; kinds: water sports
    kayak, canoe?; brands: Hobie; kinds: water sports
    jet ski, water scooter
    canoe; kinds: water sports
    dinghy, inflatable boat, raft, rowboat, dory, skiff, rowing boat; kinds: water sports
    oars, paddles; kinds: water sports
    wetsuit, springsuit, steamer?; brands: Rip Curl, O'Neill; kinds: water sports; for: surfing, diving
    life jacket, life vest, buoyancy aid, PFD, life preserver, flotation device, lifebelt; kinds: water sports,
      safety equipment
    life ring, life buoy, lifesaver?
    scuba gear, diving gear, aqualung; kinds: water sports
    fishing gear, fishing tackle, fishing, angling, tackle; brands: Daiwa, Abu Garcia, Rapala, Shimano?, Penn?
    fishing rod, fishing pole, rod?, rod and reel, fly rod; brands: Ugly Stik; kinds: fishing gear
    fishing reel, reel?; kinds: fishing gear
    fishing line; kinds: fishing gear
    fish hooks, fishing hooks; kinds: fishing gear
    fishing lures, lures, bait; kinds: fishing gear
    fishing floats, bobbers; kinds: fishing gear
    tackle box; kinds: fishing gear
    waders; kinds: fishing gear
    fitness equipment, exercise equipment, gym equipment, workout gear, fitness, home gym equipment, weights?;
      for: exercise, workout
    cycling gear, cycling, bike gear, bike accessories
    hiking gear, hiking, bushwalking, trekking, backpacking, outdoor gear?, outdoors?, walking gear, tramping`,
  },
  {
    kinds: 'fitness equipment',
    entries: `
    yoga mat, exercise mat, gym mat, Pilates mat, fitness mat; brands: Manduka, Gaiam, Liforme
    yoga blocks, yoga bricks
    weights, free weights; for: lifting, strength
    dumbbells, hand weights, weights?; brands: Bowflex; kinds: weights
    kettlebell; kinds: weights
    barbell; kinds: weights
    weight plates; kinds: weights
    medicine ball, slam ball; kinds: weights
    weight bench, workout bench
    resistance bands, exercise bands, stretch bands; brands: TheraBand, TRX; for: physio
    jump rope, skipping rope
    foam roller, muscle roller; for: sore muscles
    massage gun, massager; brands: Theragun; for: sore muscles
    exercise ball, gym ball, Swiss ball, yoga ball, stability ball
    pull-up bar, chin-up bar
    ab roller, ab wheel
    treadmill, running machine, walking pad; brands: NordicTrack
    exercise bike, stationary bike, spin bike; brands: Peloton, Schwinn?, Wattbike
    rowing machine, rower, erg, ergometer; brands: Concept2
    elliptical, cross trainer, elliptical trainer
    heart rate monitor, chest strap`,
  },
  {
    kinds: 'cycling gear',
    entries: `
    bicycle, bike, pushbike, cycle, pushie, road bike, two-wheeler; brands: Schwinn, Raleigh, Brompton, Cannondale,
      Trek?, Specialized?, Giant?, Boardman, Malvern Star
    unicycle, monocycle
    tandem, tandem bicycle, tandem bike; kinds: bicycle
    mountain bike, MTB; kinds: bicycle
    BMX; kinds: bicycle
    electric bike, e-bike; kinds: bicycle
    balance bike; brands: Strider; kinds: bicycle, outdoor toys
    bike helmet, cycle helmet, bicycle helmet, cycling helmet; kinds: helmet
    bike pump, bicycle pump, track pump, pump?, tire pump?, tyre pump?; for: flat tire, flat tyre, inflate,
      pump up tires, pump up tyres
    bike lock, bicycle lock, cycle lock, D-lock, U-lock; brands: Kryptonite; kinds: locks; for: lock up bike
    bike lights, bicycle lights, cycle lights
    puncture repair kit, patch kit, puncture kit, tire repair kit; for: flat tire, flat tyre, puncture
    inner tubes, bike tubes; for: puncture
    tire levers, tyre levers
    panniers, saddlebags, bike bags
    bike seat, bike saddle, saddle
    bike rack, bike carrier, cycle carrier; brands: Thule?
    training wheels, stabilisers, stabilizers
    mudguards, bike fenders
    chain lube, chain oil
    cycling gloves, bike gloves`,
  },
  {
    kinds: 'camping gear',
    entries: `
    tent, bivvy, bivouac; brands: Vango, Coleman?, Outwell, Oztent, Big Agnes, Quechua, Eurohike, MSR?, OZtrail?,
      Kathmandu?, Hubba Hubba
    tent pegs, tent stakes, pegs?
    tent poles
    guy ropes, guy lines
    groundsheet, ground cloth, tent footprint
    sleeping bag, bedroll, swag, mummy bag; brands: Snugpak
    sleeping pad, sleeping mat, camping mat, roll mat, camp mat, self-inflating mat, air mat; brands: Therm-a-Rest,
      Exped, Sea to Summit?
    camp bed, camping cot, camp stretcher, cot?, stretcher
    camping chair, camp chair; brands: Helinox; kinds: chair
    camping stove, camp stove, portable stove, camping cooker; brands: Jetboil, Trangia, Primus, Campingaz, Coleman?,
      Gasmate, PocketRocket
    gas canister, camping gas, butane canister, fuel canister
    mess kit, mess tins, billy can, camping cookware
    hydration pack, water bladder; brands: CamelBak; kinds: hiking gear
    water purification tablets, water purifying tablets; brands: Aquatabs
    dry bag, dry sack
    trekking poles, hiking poles, walking poles; brands: Leki; kinds: hiking gear
    compass; brands: Silva, Suunto; kinds: hiking gear; for: navigate`,
  },
  {
    kinds: 'sports equipment',
    entries: `
    climbing gear, rock climbing; brands: La Sportiva
    climbing shoes, rock shoes; kinds: climbing gear, shoes
    climbing rope; kinds: climbing gear
    climbing harness, harness?; kinds: climbing gear
    carabiner, karabiner; kinds: climbing gear, camping gear`,
  },
  {
    entries: `
    optical instruments, optics
    binoculars, field glasses, binos, opera glasses, binocs; brands: Bushnell, Vortex?, 8x42, 10x42, 10x50, 7x50;
      kinds: optics, hiking gear; for: birdwatching
    telescope, spyglass, spotting scope; brands: Celestron; kinds: optics; for: stargazing
    microscope; kinds: optics`,
  },
];
