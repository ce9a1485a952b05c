import type { Topic } from './topic';

/** Bedding and towels, bathroom fittings, curtains and rugs, decor and candles. */
export const FURNISHINGS: Topic = [
  {
    category: 'household',
    kinds: 'bedding',
    entries: `
    bed sheets, sheets, sheet set; brands: Sheridan, Brooklinen
    fitted sheet, bottom sheet; kinds: bed sheets
    flat sheet, top sheet; kinds: bed sheets
    pillows, bed pillows
    bolster, body pillow; kinds: pillows
    pillowcases, pillow slips, pillow covers, pillow shams, shams
    pillow protector
    duvet, comforter, quilt, doona, eiderdown, continental quilt, duvet insert, tog?, blanket?; brands: Silentnight,
      Slumberdown
    duvet cover, quilt cover, doona cover, comforter cover, duvet set
    bedspread, coverlet, counterpane, bedcover, bed covering
    blanket, covers?; brands: Pendleton; for: keep warm, cold, chilly
    throw blanket, throw, afghan, lap blanket, knee rug; kinds: blanket
    weighted blanket, gravity blanket; kinds: blanket
    mattress protector, mattress cover, waterproof sheet
    mattress topper, mattress pad, underblanket
    air mattress, air bed, blow-up bed, inflatable mattress, blow-up mattress, inflatable bed, lilo?; brands: AeroBed,
      Intex?; kinds: camping gear, mattress; for: guests, sleepover, spare bed, guest bed
    bed skirt, valance, dust ruffle`,
  },
  {
    category: 'household',
    kinds: 'linens',
    entries: `
    towels; kinds: bathroom supplies
    bath towels, bath sheets; kinds: towels
    hand towels, guest towels; kinds: towels
    washcloths, face cloths, flannels, face towels, face washers, washrags, face flannels; kinds: towels
    table linen, napery
    tablecloth, table cover, oilcloth; kinds: table linen
    table runner, runner?; kinds: table linen
    doilies, doyleys; kinds: table linen
    slipcover, sofa cover, couch cover, loose cover, chair cover`,
  },
  {
    category: 'household',
    kinds: 'bathroom supplies',
    entries: `
    bath mat, shower mat, bath rug, bathroom rug, bathroom mat
    toilet brush, loo brush, toilet bowl brush, lavatory brush, toilet wand; kinds: cleaning supplies
    toilet seat, loo seat, lavatory seat
    toilet roll holder, toilet paper holder, loo roll holder
    hand soap, hand wash, liquid soap; brands: Carex, Softsoap, Dial?, Baylis & Harding; kinds: toiletries
    soap dish, soap holder
    soap dispenser, soap pump
    toothbrush holder, tooth mug
    shower curtain, shower liner
    shower caddy, shower organizer, shower organiser, bath caddy, bath rack
    shower head, shower rose, shower nozzle
    shower hose
    bath plug, sink plug, drain stopper, tub stopper, plug?, stopper?
    towel rail, towel rack, towel bar, towel holder
    shower curtain rod, shower rod, shower rail
    shower seat, shower chair, shower stool
    hair catcher, drain strainer, drain cover
    grab bar, grab rail
    bathroom scale, weighing scales?, body scale, weight scale, scales?, weighing machine?; brands: Withings, Renpho;
      for: weigh myself, weight, weigh`,
  },
  {
    category: 'household',
    kinds: 'home decor',
    entries: `
    candles, wax candles, tapers?, candlesticks?; for: power cut, power outage, blackout, power failure, no power
    scented candles, jar candles; brands: Yankee Candle, WoodWick, Diptyque, Glasshouse?, Ecoya; kinds: candles
    tea lights, votives, tea light candles, votive candles; kinds: candles
    taper candles, dinner candles, tapers; kinds: candles
    pillar candles, church candles; kinds: candles
    flameless candles, LED candles, battery candles; kinds: candles
    candle holder, candlesticks, tea light holder
    candelabra, candelabrum; kinds: candle holder
    candle snuffer, snuffer
    home fragrance, room fragrance; for: smell
    incense, incense sticks, joss sticks; kinds: home fragrance
    diffuser, reed diffuser, oil diffuser, aroma diffuser; kinds: home fragrance
    wax melts, wax tarts; brands: Scentsy; kinds: home fragrance
    oil burner, wax warmer, wax burner; kinds: home fragrance
    potpourri; kinds: home fragrance
    vase, flower vase, bud vase, urn?; for: flowers, bouquet
    pottery, earthenware?, clayware
    picture frame, photo frame, frames
    wall art, wall decor, wall decorations, art prints, framed prints, pictures?, paintings?, artwork?, prints?
    posters, placards; kinds: wall art
    tapestry, wall hanging; kinds: wall art
    wall stickers, wall decals; kinds: wall art
    clock, timepiece?, timekeeper
    wall clock; kinds: clock
    alarm clock, bedside clock, clock radio; kinds: clock; for: wake up
    mantel clock, carriage clock; kinds: clock
    grandfather clock, longcase clock; kinds: clock
    barometer, weather station, weatherglass
    mirror, looking glass
    full-length mirror, floor mirror, cheval glass; kinds: mirror
    figurines, statuettes, knick-knacks, trinkets, tchotchkes, bric-a-brac, ornaments?, nicknacks, statues?;
      brands: Lladró, Hummel, Royal Doulton?, Willow Tree, Precious Moments
    sculpture, statue
    incense holder, incense burner, censer; kinds: home fragrance
    hourglass, sandglass, sand timer, egg timer?
    terrarium
    centerpiece, centrepiece
    plant stand
    flag, banner?, pennant
    flagpole, flagstaff
    bookends
    ashtray
    hookah, shisha, narghile
    fridge magnets, refrigerator magnets
    dreamcatcher
    wind chimes, chimes?
    artificial flowers, fake flowers, silk flowers, faux flowers, plastic flowers
    artificial plants, fake plants, faux plants
    dried flowers, pampas grass
    cushions, throw pillows, scatter cushions, decorative pillows, couch pillows, accent pillows, pillows?
    cushion covers, throw pillow covers
    curtains, drapes, drapery, window treatments
    net curtains, sheers, sheer curtains, voiles, lace curtains; kinds: curtains
    curtain rod, curtain pole, curtain rail, curtain track, drapery rod
    pelmet, valance board, window valance, valance?, cornice?
    curtain rings, curtain hooks
    tiebacks, holdbacks, curtain ties
    blinds, window shades, window blinds, roller blinds, roller shades, Venetian blinds, shades?
    rug, carpet, area rug, floor rug, carpeting, mat?; brands: Ruggable
    sheepskin rug, hearthrug; kinds: rug
    hall runner, carpet runner, runner?; kinds: rug
    rug pad, rug gripper, underlay
    doormat, welcome mat, floor mat, entrance mat, mat?`,
  },
];
