import type { Topic } from './topic';

/** Winter clothing, snow and heating; summer, the beach and swimming. */
export const SEASONS: Topic = [
  {
    category: 'seasonal',
    season: 'winter',
    kinds: 'winter gear',
    entries: `
    winter clothes, winter clothing, winter wear, warm clothes, woollies?, winter accessories, winter woollies,
      cold weather clothes; kinds: clothes; for: keep warm
    snow gear, snow equipment; for: snow
    ski gear, skiing, ski equipment, skiwear; kinds: snow gear, sports equipment
    heater, space heater, portable heater, electric heater, room heater, electric fire, radiator?, warmer?;
      brands: Dimplex, Goldair, De'Longhi?; kinds: appliances; for: keep warm, heating, cold room
    fan heater, blow heater; kinds: heater
    oil-filled radiator, radiator, oil heater, column heater, oil-filled rad, oil-filled heater, rad; kinds: heater
    patio heater, outdoor heater; kinds: heater
    electric blanket, heated blanket, heated throw; brands: Dreamland, Sunbeam?; kinds: bedding; for: keep warm
    flannel sheets, flannelette sheets, brushed cotton sheets; kinds: bedding
    winter duvet, winter comforter, winter doona, winter quilt; kinds: duvet
    draft stopper, draught excluder, door snake, draft excluder, draught stopper
    hand warmers, pocket warmers; brands: HotHands; for: cold hands
    firewood, logs; for: fireplace
    kindling, tinder; for: light a fire`,
  },
  {
    category: 'seasonal',
    season: 'winter',
    kinds: 'winter clothes',
    entries: `
    winter coat, winter jacket, heavy coat, warm coat; kinds: coat
    puffer jacket, down jacket, puffer, puffer coat, down coat, padded jacket, padded coat, puffa, quilted jacket;
      brands: Moncler, Kathmandu?, Macpac?, Nuptse; kinds: winter coat
    parka, anorak?, windbreaker?; brands: Canada Goose; kinds: winter coat
    overcoat, wool coat, greatcoat, topcoat?; kinds: winter coat
    duffle coat, duffel coat; kinds: winter coat
    peacoat, reefer jacket, pea jacket; kinds: winter coat
    fur coat, mink coat; kinds: winter coat
    puffer vest, down vest, body warmer; kinds: gilet
    fleece, fleece jacket, polar fleece; brands: Patagonia?; kinds: jacket
    wool sweater, wool jumper, woolly jumper; kinds: sweaters
    scarf, wool scarf, muffler, winter scarf; kinds: fashion accessories
    neck warmer, snood, neck gaiter, gaiter, cowl; kinds: scarf
    gloves, winter gloves; for: cold hands, keep hands warm
    mittens, mitts; kinds: gloves
    winter hat, warm hat; kinds: hat
    beanie, woolly hat, wool hat, bobble hat, knit hat, knitted hat, knit cap, woolen hat, woollen hat, toque, tuque,
      stocking cap, ski hat, beany; kinds: winter hat
    fur hat, trapper hat, ushanka; kinds: winter hat
    earmuffs, ear warmers
    balaclava, ski mask
    leg warmers
    thermals, thermal underwear, long johns, base layers, long underwear, thermal leggings, thermal top, thermal vest,
      thermal shirt; brands: Heattech, Icebreaker, Smartwool?; kinds: underwear
    wool socks, thermal socks, bed socks; brands: Darn Tough, Smartwool; kinds: socks
    snow boots, winter boots, moon boots; brands: Sorel; kinds: boots, snow gear
    Ugg boots, Uggs, sheepskin boots, uggies; kinds: boots
    snowsuit, ski suit; kinds: snow gear`,
  },
  {
    category: 'seasonal',
    season: 'winter',
    kinds: 'ski gear',
    entries: `
    skis; brands: Rossignol, Atomic?, K2, Völkl
    ski wax
    ski boots
    ski poles, ski sticks
    ski goggles, snow goggles, goggles?; brands: Oakley?
    ski jacket, snow jacket; kinds: winter coat
    ski pants, snow pants, salopettes, ski trousers; kinds: winter clothes`,
  },
  {
    category: 'seasonal',
    season: 'winter',
    kinds: 'snow gear',
    entries: `
    snowboard; brands: Burton?, Lib Tech; kinds: sports equipment
    snowshoes; brands: Tubbs
    ice skates, figure skates, hockey skates, skates?; brands: Bauer, CCM; kinds: sports equipment
    sled, sledge, toboggan, sleigh, bobsled, bobsleigh
    ice grips, crampons, ice cleats; brands: Yaktrax
    snow shovel, snow pusher; kinds: shovel; for: clear snow, driveway
    snow blower, snow thrower
    ice melt, rock salt, road salt, grit, de-icing salt; for: icy path, icy driveway, icy steps
    snow chains, tire chains, tyre chains; kinds: car supplies
    snow tires, winter tyres, winter tires, snow tyres; kinds: car supplies
    ice scraper, windshield scraper, windscreen scraper; kinds: car supplies; for: frost, frozen windscreen,
      icy windshield
    de-icer, defroster; kinds: car supplies; for: frost`,
  },
  {
    category: 'seasonal',
    season: 'winter',
    kinds: 'winter gear, car supplies',
    entries: `
    antifreeze`,
  },
  {
    category: 'seasonal',
    season: 'summer',
    kinds: 'summer gear',
    entries: `
    summer clothes, summer clothing, summer wear; kinds: clothes
    sundress, summer dress; kinds: dresses, summer clothes
    sandals, jellies?; brands: Birkenstocks, Teva, Birks, Chacos; kinds: shoes
    flip-flops, jandals, pluggers, thongs?, slides?, sliders; brands: Havaianas; kinds: sandals, beach gear
    espadrilles; kinds: shoes
    sun hat, straw hat, Panama hat, floppy hat, boater; kinds: hat; for: sun protection
    sun visor, visor; kinds: hat
    sunglasses, sunnies, dark glasses, shades?, aviators; brands: Ray-Ban, Oakley, Maui Jim, Wayfarers, Persol;
      kinds: eyewear; for: sun, glare, bright
    fan, electric fan, cooling fan, ventilator?, blower?; brands: Vornado, Lasko, Honeywell?, Dyson?, Dreo;
      kinds: appliances; for: keep cool, heatwave, cool down, hot night
    desk fan, table fan; kinds: fan
    tower fan; kinds: fan
    hand fan, folding fan, paper fan; for: keep cool
    pedestal fan, standing fan, floor fan; kinds: fan
    air conditioner, portable air conditioner, AC unit, aircon, air conditioning, AC?, window unit, window AC,
      cooler?; brands: Midea; kinds: appliances; for: keep cool, heatwave
    air cooler, evaporative cooler, swamp cooler; for: keep cool
    summer duvet, summer quilt, summer doona; kinds: duvet
    parasol, sun umbrella, sunshade, umbrella?; for: shade
    patio umbrella, garden umbrella; kinds: parasol
    deck chair, beach chair, lawn chair; kinds: chair, beach gear
    sun lounger, sunbed, sun lounge, banana lounge; kinds: furniture
    hammock; brands: ENO?
    sprinkler, lawn sprinkler; kinds: gardening; for: water the lawn
    picnic blanket, picnic rug, picnic mat; for: picnic
    picnic basket, picnic hamper; for: picnic
    cooler, cool box, esky, ice chest, chilly bin, cooler box, icebox?; brands: Igloo?, Yeti?, RTIC, Coleman?,
      Willow?; kinds: camping gear; for: picnic, keep drinks cold, keep food cold
    freezer blocks, ice bricks, cool packs, ice packs?; kinds: camping gear
    cooler bag, cool bag, insulated bag; kinds: cooler
    insect repellent, bug spray, mosquito repellent, mosquito spray, bug repellent, mozzie spray, DEET, repellent,
      midge spray, insect spray?, bug dope; brands: Aerogard, Jungle Formula, Autan, OFF!?, Deep Woods, Bushman, Rid?,
      Cutter?, Smidge, Repel?, Thermacell; for: mosquitoes, midges, bites, mozzies, bugs
    mosquito net, mozzie net, bug net
    mosquito coils, mozzie coils
    citronella candles; kinds: candles; for: mosquitoes
    bug zapper, insect zapper; for: mosquitoes, flies
    swimming gear, swimming, swim gear, swimming kit, pool gear; for: swim
    paddling pool, kiddie pool, wading pool, inflatable pool, pool; brands: Intex?, Bestway
    pool chemicals, pool chlorine, chlorine
    water guns, water pistol, squirt gun; brands: Super Soaker; kinds: outdoor toys
    water balloons, water bombs; kinds: outdoor toys
    water slide, slip and slide; kinds: outdoor toys`,
  },
  {
    category: 'seasonal',
    season: 'summer',
    kinds: 'swimming gear, beach gear',
    entries: `
    swimsuit, swimming costume, bathing suit, swimwear, bathers, togs, swimmers, cossie, cozzie, bathing costume,
      swimmies, one-piece, swim costume, bathing togs, swimming suit, maillot; brands: Speedo, Seafolly
    bikini, two-piece swimsuit, two-piece; kinds: swimsuit
    tankini; kinds: swimsuit
    swim trunks, swimming trunks, swim shorts, swimming shorts, board shorts, boardies, bathing trunks, trunks?,
      budgie smugglers; brands: Billabong, Quiksilver; kinds: swimsuit
    rash guard, rash vest, rashie, swim shirt; kinds: swimsuit
    swimming goggles, swim goggles, goggles?; brands: Zoggs
    swim cap, swimming cap, swimming hat, bathing cap
    water shoes, aqua shoes, reef shoes
    water wings, armbands, floaties
    pool toys; kinds: toys
    pool float, lilo, pool inflatable; kinds: pool toys
    swim ring, rubber ring; kinds: pool toys
    pool noodles, swim noodles; kinds: pool toys
    kickboard, swim float
    snorkeling gear, snorkelling gear, snorkel gear
    snorkel; kinds: snorkel gear
    snorkel mask, diving mask; kinds: snorkel gear
    swim fins, flippers, fins; kinds: snorkel gear
    beach towel, pool towel; kinds: towels`,
  },
  {
    category: 'seasonal',
    season: 'summer',
    kinds: 'beach gear, summer gear',
    entries: `
    beachwear, beach cover-up; kinds: summer clothes
    sarong, pareo; kinds: beachwear
    beach umbrella; kinds: parasol
    beach bag; kinds: bags
    beach tent, sun shelter, cabana; brands: CoolCabana?; for: shade
    windbreak
    beach toys, sand toys; kinds: outdoor toys
    beach ball; kinds: beach toys
    bucket and spade, pail and shovel; kinds: beach toys; for: sandcastle
    bodyboard, boogie board; brands: Morey`,
  },
];
