import type { Topic } from './topic';

/** What is kept for a car: breakdown gear, fluids, parts and accessories. */
export const CAR: Topic = [
  {
    kinds: 'car supplies',
    entries: `
    jumper cables, jump leads, booster cables, jumper leads, jump cables; for: dead battery, flat battery, jump start,
      breakdown, car won't start, dead car
    jump starter, booster pack, jump pack; brands: NOCO; for: dead battery, flat battery, breakdown
    car battery, accumulator
    trickle charger, car battery charger, battery maintainer; brands: CTEK, Battery Tender
    tires, tyres; brands: Michelin, Goodyear, Pirelli, Bridgestone
    spare tire, spare tyre, spare wheel; kinds: tires; for: flat tire, flat tyre, puncture
    car jack, jack?, trolley jack, floor jack, scissor jack; for: flat tire, flat tyre, change wheel
    jack stands, axle stands
    lug wrench, wheel brace, tire iron, tyre iron, wheel wrench; for: flat tire, flat tyre, change wheel
    lug nuts, wheel nuts
    locking wheel nut key, wheel lock key
    tire inflator, tyre inflator, tire pump, tyre pump, air pump?; brands: ARB?; for: flat tire, flat tyre
    tire pressure gauge, tyre pressure gauge, tire gauge, tyre gauge
    hubcaps, wheel trims, wheel covers
    motor oil, engine oil, car oil, oil?, 5W-30, 10W-40, 0W-20, 5W-40, 10W-30; brands: Castrol, Mobil 1, Valvoline,
      Pennzoil, Penrite
    oil filter
    coolant, radiator fluid, antifreeze?; brands: Prestone
    brake fluid
    transmission fluid, gearbox oil, gear oil
    windshield washer fluid, screenwash, washer fluid, wiper fluid, windscreen wash; brands: Rain-X
    wiper blades, windshield wipers, windscreen wipers, wipers
    windshield, windscreen
    gas can, jerry can, petrol can, fuel can, gasoline can
    gasoline, petrol, gas?, fuel?, unleaded
    spark plugs, sparking plugs
    brake pads
    fan belt, drive belt, serpentine belt
    headlight bulbs, headlights, car bulbs
    tail lights, rear lights, tail lamps
    turn signals, indicators, blinkers
    warning triangle, hazard triangle, emergency triangle; kinds: emergency supplies; for: breakdown
    road flares, flares?; kinds: emergency supplies; for: breakdown
    tow rope, tow strap, towline, snatch strap; for: breakdown
    recovery tracks, recovery boards; brands: Maxtrax
    trailer hitch, tow bar, tow hitch, tow ball
    roof rack, roof bars, crossbars; brands: Thule, Yakima, Rhino-Rack
    roof box, cargo box, rooftop carrier, roof pod
    car mats, car floor mats; brands: WeatherTech
    trunk liner, boot liner, cargo liner
    trunk organizer, boot organiser, boot tidy
    car cover
    seat covers, car seat covers
    windshield shade, windscreen shade, car sunshade, windshield cover, windscreen cover
    exhaust pipe, tailpipe
    car muffler, silencer, muffler?
    mud flaps, splash guards, mudguards?
    OBD scanner, OBD reader, OBD2, code reader
    breakdown kit, roadside kit, car emergency kit; kinds: emergency supplies
    seat belt, safety belt
    side mirror, wing mirror, door mirror
    license plate, number plate, licence plate, registration plate, rego plate
    L-plates, learner plates
    parking permit, parking pass
    disabled parking permit, blue badge, handicap placard
    toll tag, toll pass, toll transponder, e-tag; brands: E-ZPass
    steering wheel lock, steering lock; brands: Stoplock, Disklok; kinds: locks
    car shampoo, car wash, car soap; kinds: cleaning supplies
    car wax, car polish; brands: Turtle Wax, Autoglym, Meguiar's, Armor All, T-Cut
    motorcycle helmet, motorbike helmet, crash helmet
    motorcycle, motorbike, moped`,
  },
];
