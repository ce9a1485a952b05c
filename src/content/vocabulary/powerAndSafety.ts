import type { Topic } from './topic';

/** Electrical supplies, batteries, bulbs and lamps, safety gear, locks and keys. */
export const POWER_AND_SAFETY: Topic = [
  {
    category: 'household',
    kinds: 'electrical supplies',
    entries: `
    extension cord, extension lead, extension cable, extension reel, cable reel, drop cord; for: reach socket
    power strip, power board, power bar, multi-plug, multi-socket, plug board, outlet strip, extension lead?,
      surge protector?, extension block, four-way
    surge protector, surge suppressor; kinds: power strip
    plug adapter, plug adaptor, double adapter, double adaptor, outlet adapter, adapter?, adaptor?
    wall socket, power outlet, electrical outlet, power point, plug socket, outlet, socket, wall outlet,
      electric outlet, receptacle?
    mains plug, electrical plug, power plug, plug?
    smart plug, smart outlet, wifi plug; brands: Kasa, Tapo
    timer switch, plug timer, outlet timer, light timer
    light switch, wall switch, switch?
    dimmer, dimmer switch; kinds: light switch
    fuses, fuse wire; for: blown fuse
    fuse box, breaker box, consumer unit, breaker panel, switchboard
    circuit breaker, RCD, GFCI, safety switch, trip switch
    electrical wire, wiring, flex?, wire?; brands: Romex
    wire connectors, wire nuts, terminal blocks; brands: Wago
    battery charger, AA charger
    heat shrink, heat shrink tubing
    junction box
    voltage converter, step-down transformer, transformer?
    power inverter, inverter
    battery tester
    generator, genny, genset; kinds: emergency supplies; for: power cut, power outage, blackout
    doorbell, door chime, door buzzer, buzzer, bell?, front door bell
    thermostat, heating control; brands: Ecobee, Tado, Nest?, Hive?`,
  },
  {
    category: 'household',
    entries: `
    AA batteries, double A batteries, AA, LR6, penlight batteries; kinds: batteries
    AAA batteries, triple A batteries, AAA, LR03; kinds: batteries
    C batteries, C cells; kinds: batteries
    D batteries, D cells; kinds: batteries
    9V batteries, 9 volt batteries, nine volt batteries, PP3, 9V, 9 volt; kinds: batteries
    coin cell batteries, button cells, coin cells, button batteries, coin batteries, watch batteries;
      brands: CR2032, CR2025, CR2016, LR44; kinds: batteries
    rechargeable batteries, rechargeables, NiMH batteries; kinds: batteries
    camera batteries; kinds: batteries
    LED bulbs, LED light bulbs, LED globes, energy-saving bulbs, LEDs?; kinds: light bulbs
    halogen bulbs, halogens; kinds: light bulbs
    spotlight bulbs, GU10, MR16; kinds: light bulbs
    smart bulbs, smart lights; brands: LIFX; kinds: light bulbs
    fluorescent tubes, tube lights, fluorescent lights, fluoro tubes; kinds: light bulbs
    matches, matchbox, matchsticks, matchbook, safety matches, strike on box matches, strike anywhere matches;
      brands: Swan Vestas, Redheads; kinds: emergency supplies; for: light candles, light fire, light a candle,
      start a fire
    lighter, cigarette lighter, gas lighter, candle lighter, igniter, ignitor; brands: Zippo, Bic?, Clipper?;
      kinds: emergency supplies; for: light candles, light fire, light a candle, start a fire, light the stove
    umbrella, brolly, gamp, bumbershoot, parasol?; brands: Fulton, Knirps, Totes?, Blunt?;
      kinds: fashion accessories; for: rain, wet weather, raining, stay dry`,
  },
  {
    category: 'household',
    kinds: 'lighting',
    entries: `
    flashlight, torch, pocket torch, electric torch, penlight, flash lamp; brands: Maglite, Ledlenser, Olight,
      Streamlight, Dolphin torch, Fenix; kinds: camping gear, emergency supplies; for: power cut, power outage,
      blackout, dark, see in the dark, power is out, lights out, power failure, no power
    headlamp, head torch, headlight?; brands: Petzl, Black Diamond; kinds: flashlight
    lantern, hurricane lamp, storm lantern, camping light, lamp?, camp light, camping lantern; brands: Tilley lamp;
      kinds: camping gear; for: power cut, power outage, blackout
    oil lamp, kerosene lamp, paraffin lamp; kinds: lamp
    work light, inspection lamp, trouble light, shop light
    night light, night lamp
    lamp
    table lamp, bedside lamp, bedside light; kinds: lamp
    floor lamp, standard lamp, standing lamp, uplighter, torchiere; kinds: lamp
    desk lamp, reading lamp, desk light, task lamp, reading light; brands: Anglepoise; kinds: lamp
    lampshade, light shade, shade?, lamp cover
    ceiling light, light fixture, light fitting, pendant light; kinds: fixtures
    chandelier; kinds: ceiling light
    wall light, sconce, wall lamp; kinds: fixtures
    spotlight, downlight, recessed light, pot light
    floodlight, security light, motion sensor light
    LED strip, strip lights, light strip; brands: Govee
    lava lamp; kinds: lamp
    salt lamp; kinds: lamp
    SAD lamp, light therapy lamp, daylight lamp; kinds: lamp
    grow light, grow lamp; kinds: gardening
    solar lights, garden lights, path lights`,
  },
  {
    category: 'household',
    kinds: 'safety equipment',
    entries: `
    alarm, detector, sensor
    smoke detector, smoke alarm, fire alarm; brands: Kidde, First Alert, FireAngel; kinds: alarm; for: fire
    carbon monoxide detector, carbon monoxide alarm, CO detector, CO alarm; kinds: alarm; for: gas leak
    fire extinguisher, extinguisher; kinds: emergency supplies; for: put out fire, fire
    fire blanket; kinds: emergency supplies; for: put out fire
    emergency blanket, space blanket, foil blanket, survival blanket; kinds: emergency supplies, first aid
    go bag, bug-out bag, grab bag, survival kit, earthquake kit; kinds: emergency supplies; for: evacuation
    safety glasses, safety goggles, eye protection, protective goggles, safety specs, goggles?
    work gloves, safety gloves, rigger gloves, protective gloves, gardening gloves?; brands: Mechanix
    dust masks, respirator, N95 masks, N95, KN95, FFP2, P2 masks, mask?, face masks?; for: fumes, smoke
    gas mask, respirator?
    ear defenders, hearing protection, ear protectors, ear protection, earmuffs?; brands: Peltor; for: noise
    face shield, face visor
    welding helmet, welding mask
    coveralls, boiler suit, overalls?
    escape ladder, fire escape ladder; kinds: emergency supplies
    sandbags; kinds: emergency supplies; for: flood
    personal alarm, panic alarm, attack alarm; kinds: alarm
    pepper spray, mace?
    leak detector, water alarm; kinds: alarm
    hard hat, safety helmet
    hi-vis vest, safety vest, high-visibility vest, reflective vest, hi-vis, hi-viz, hi-vis jacket
    home security, security`,
  },
  {
    category: 'household',
    kinds: 'home security',
    entries: `
    burglar alarm, security alarm, house alarm, intruder alarm, security system; brands: SimpliSafe, ADT; kinds: alarm
    video doorbell, doorbell camera; brands: Ring doorbell; kinds: doorbell
    security camera, CCTV, surveillance camera; brands: Arlo, Blink?, Wyze, Eufy; kinds: camera
    locks; brands: Yale, Schlage, Kwikset, Chubb
    padlock; brands: Master Lock, Abus; kinds: locks
    combination lock, combo lock; kinds: locks
    door lock, deadbolt, deadlock, mortise lock, mortice lock, door bolt; kinds: locks
    door chain, security chain; kinds: locks
    safe, strongbox, fireproof safe, fireproof box, safe box, vault; brands: SentrySafe, Sentry?; for: valuables
    key safe, lockbox, key box
    spare keys, extra keys, duplicate keys, backup keys; kinds: keys; for: locked out, lost keys`,
  },
  {
    entries: `
    keys; for: unlock, get in, locked out
    vape, e-cigarette, e-cig; brands: Juul
    cigarettes, cigs, ciggies, smokes?; brands: Marlboro
    earplugs, ear stoppers; brands: Loop?, Mack's; for: snoring, noise, loud, sleep
    house keys, door keys, front door key, latchkey; kinds: keys
    car keys, key fob, car fob, ignition key, fob; kinds: keys, car supplies
    key ring, keychain; kinds: keys
    garage door opener, garage remote, garage clicker, gate remote; kinds: keys`,
  },
];
