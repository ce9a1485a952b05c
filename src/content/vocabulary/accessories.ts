import type { Topic } from './topic';

/** Hats, eyewear, jewellery, bags, luggage and travel. */
export const ACCESSORIES: Topic = [
  {
    kinds: 'fashion accessories',
    entries: `
    hat, headwear, headgear
    baseball cap, cap, ball cap, snapback, trucker hat, baseball hat; brands: New Era; kinds: hat
    flat cap, newsboy cap; kinds: hat
    fedora, trilby; kinds: hat
    bowler hat, derby hat, bowler, derby?; kinds: hat
    cowboy hat, Stetson, ten-gallon hat; brands: Akubra; kinds: hat
    beret, tam, tam-o'-shanter; kinds: hat
    top hat, topper?, opera hat; kinds: hat
    bucket hat; kinds: hat
    turban; kinds: hat
    yarmulke, kippah, skullcap; kinds: hat
    bonnet; kinds: hat
    fascinator; kinds: hat
    belt
    sash, waistband
    belt buckle, buckle
    suspenders, braces?
    ties, neckties; kinds: formal wear
    bolo tie, bolo, bootlace tie; kinds: ties
    bow tie, dickie bow; kinds: ties
    cravat, ascot; kinds: ties
    cummerbund; kinds: formal wear
    handkerchief, hanky, hankie, pocket square
    silk scarf, neck scarf
    headscarf, hijab, head wrap
    bandana, bandanna, kerchief, neckerchief, scarf?
    shawl, pashmina, stole, wrap?
    prayer shawl, tallit, tallis
    wallet, billfold, purse?, notecase, pocketbook?; brands: Bellroy; kinds: valuables; for: money
    coin purse, change purse; kinds: wallet
    card holder, card wallet, money clip; kinds: wallet
    watch, wristwatch, timepiece; brands: Rolex, Seiko, Timex, Swatch, G-Shock, Casio?, Omega?, Fossil?, Citizen?,
      Tissot, Tag Heuer; kinds: jewelry; for: tell the time
    watch strap, watch band, wristband?
    eyewear
    eyeglasses, spectacles, specs, prescription glasses, glasses?; brands: Specsavers, Warby Parker, OPSM;
      kinds: eyewear; for: eyesight
    reading glasses, readers?, cheaters, reading specs; kinds: eyeglasses; for: small print
    bifocals, varifocals, multifocals; kinds: eyeglasses
    monocle; kinds: eyewear
    glasses case, spectacle case, eyeglass case; kinds: eyewear`,
  },
  {
    kinds: 'jewelry',
    entries: `
    necklace, neck chain, necklet, chain?
    choker, neckband, collar?; kinds: necklace
    gold chain; kinds: necklace, valuables
    pocket watch, fob watch; kinds: watch
    signet ring, class ring; kinds: rings
    rosary, rosary beads, prayer beads
    amulet, talisman, lucky charm
    gemstones, gems, precious stones, jewels?; kinds: valuables
    pendant; kinds: necklace
    locket; kinds: necklace
    pearls, pearl necklace; kinds: necklace
    bracelet, bangle, wristlet, wristband?, armlet; brands: Pandora
    anklet, ankle bracelet
    earrings, ear studs, studs?, hoops?
    rings
    wedding ring, wedding band; kinds: rings, valuables
    engagement ring, diamond ring; kinds: rings, valuables
    brooch, broach, pin?, breastpin
    cufflinks
    tie clip, tie pin, tie bar, tie tack
    tiara, diadem, crown?
    jewelry box, jewellery box, jewel case?, trinket box, jewel box`,
  },
  {
    kinds: 'bags',
    entries: `
    handbag, purse, pocketbook, shoulder bag; brands: Louis Vuitton, Michael Kors, Kate Spade, Longchamp, Radley,
      Coach?, Mulberry?, Gucci?, Prada, Oroton, Dooney & Bourke, Tory Burch
    clutch bag, clutch, evening bag; kinds: handbag
    crossbody bag, sling bag; kinds: handbag
    backpack, rucksack, knapsack, daypack, haversack, packsack, hiking pack, pack?; brands: JanSport, Osprey,
      Herschel, Eastpak, Fjallraven, Deuter, Macpac?, Berghaus?, Kånken, Gregory?
    school bag, book bag, satchel?; kinds: backpack
    messenger bag, satchel
    briefcase, attaché case, portfolio?, dispatch case
    laptop bag, laptop case, laptop sleeve, computer bag
    tote bag, canvas bag, tote?, carryall?, shopper
    shopping bags, grocery bags, reusable bags, bags for life, enviro bags, eco bags
    plastic bags, carrier bags; kinds: shopping bags
    paper bags
    shopping cart, shopping trolley, granny cart, trolley?, cart?
    fanny pack, bum bag, belt bag, waist bag, hip pack, waist pack
    gym bag, sports bag, kit bag, duffel bag?
    drawstring bag, PE bag
    luggage, baggage; kinds: travel gear
    suitcase, trolley case, valise, case?, traveling bag, travelling bag, luggage?, wheelie case, roller bag,
      spinner?, portmanteau; brands: Samsonite, American Tourister, Rimowa, Delsey, Tumi, Trunki, Antler?, Away?,
      Travelpro, Tripp?, Eminent?; kinds: luggage; for: packing, trip
    carry-on, cabin bag, hand luggage, carry-on bag, cabin case; kinds: suitcase
    duffel bag, duffle bag, holdall, duffel, carryall, weekender, overnight bag, travel bag, duffle, kit bag?;
      kinds: luggage`,
  },
  {
    kinds: 'travel gear',
    entries: `
    travel adapter, travel adaptor, travel plug, universal adapter, plug converter, plug adapter?, plug adaptor?;
      kinds: adapter; for: abroad, foreign socket, overseas, Europe
    travel pillow, neck pillow; for: flight
    sleep mask, sleeping mask, blindfold, eyeshade, eye mask?; for: flight, block light, sleep
    packing cubes
    luggage tags, bag tags, luggage labels
    luggage scale, baggage scale; for: weigh suitcase, weigh luggage
    luggage lock, TSA lock, suitcase lock; kinds: padlock
    luggage strap
    passport holder, travel wallet, passport cover
    money belt, neck pouch
    maps, road map, street directory, road atlas, charts?; brands: Ordnance Survey, Rand McNally, Melway, A-Z,
      OS map, UBD; for: directions
    guidebook, travel guide; brands: Lonely Planet; kinds: books
    phrasebook; kinds: books`,
  },
];
