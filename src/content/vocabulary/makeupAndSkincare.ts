import type { Topic } from './topic';

/** Make-up, skin care, nails and fragrance. */
export const MAKEUP_AND_SKINCARE: Topic = [
  {
    category: 'cosmetics',
    kinds: 'makeup',
    entries: `
    makeup products, color cosmetics, colour cosmetics; brands: Maybelline, Rimmel, Revlon, Max Factor, CoverGirl,
      NYX, NARS, Fenty, Charlotte Tilbury, Urban Decay, Bobbi Brown, Glossier, Too Faced, Rare Beauty, Sephora,
      bareMinerals, MAC?, Benefit?, e.l.f.?
    face makeup, base makeup
    eye makeup, eye, eyebrow, brow
    lip makeup, lip products, lip
    makeup tools, beauty tools, makeup accessories
    face paint, greasepaint; brands: Snazaroo
    body glitter, face glitter`,
  },
  {
    category: 'cosmetics',
    kinds: 'face makeup',
    entries: `
    foundation, liquid foundation; brands: Double Wear, Fit Me, True Match
    concealer, cover stick, color corrector, colour corrector; brands: Touche Éclat; for: dark circles, blemish
    face primer, makeup primer, primer
    tinted moisturizer, tinted moisturiser, skin tint
    BB cream; kinds: tinted moisturizer
    CC cream; kinds: tinted moisturizer
    face powder, setting powder, loose powder, translucent powder, finishing powder, powder?
    pressed powder, compact, compact powder, powder compact; kinds: face powder
    setting spray, fixing spray
    blush, blusher, rouge, cheek tint
    bronzer, bronzing powder
    contour palette, contour, contour stick
    highlighter palette, illuminator, face highlighter, highlighter stick, liquid highlighter, highlighter powder,
      highlighter?`,
  },
  {
    category: 'cosmetics',
    kinds: 'eye makeup',
    entries: `
    eyeshadow, eyeshadow palette, eye palette, palette?; brands: Naked palette
    eyeliner, liquid liner, eyeliner pen, gel liner
    eye pencil, eyeliner pencil, kohl, kohl pencil, kajal; kinds: eyeliner
    eyebrow pencil, brow pencil, brow pen
    brow gel, eyebrow gel, brow pomade
    mascara; brands: Great Lash, Lash Sensational; for: lashes
    false eyelashes, false lashes, fake eyelashes, fake lashes, falsies, lashes, eyelashes; brands: Ardell, Eylure
    lash glue, eyelash glue, lash adhesive`,
  },
  {
    category: 'cosmetics',
    kinds: 'lip makeup',
    entries: `
    lipstick, lippy, lippie, lip color, lip colour, lip crayon, lip rouge; brands: Ruby Woo, Pillow Talk
    lip gloss, lip plumper
    lip liner, lip pencil, lip liner pencil
    lip tint, lip stain
    lip oil`,
  },
  {
    category: 'cosmetics',
    kinds: 'makeup tools',
    entries: `
    makeup bag, cosmetic bag, makeup case, makeup pouch, vanity case, beauty case
    makeup brushes, cosmetic brushes; brands: Real Techniques, Morphe
    powder brush, blush brush, blusher brush, kabuki brush; kinds: makeup brushes
    makeup sponge, beauty blender, blending sponge, beauty sponge
    powder puff
    makeup mirror, vanity mirror, magnifying mirror, shaving mirror; kinds: mirror
    compact mirror, pocket mirror, hand mirror; kinds: mirror
    eyelash curler, lash curler
    makeup brush cleaner
    blotting paper, blotting sheets; for: oily skin
    tweezers, forceps; brands: Tweezerman; for: pluck, eyebrows, splinter`,
  },
  {
    category: 'cosmetics',
    kinds: 'skincare',
    entries: `
    skincare products, face care; brands: Nivea, CeraVe, Cetaphil, Neutrogena, Olay, Clinique, La Roche-Posay,
      Kiehl's, Elemis, Clarins, Estée Lauder, Lancôme, L'Oréal, Garnier, No7, Dermalogica, Drunk Elephant,
      Paula's Choice, Avène, Sukin, The Ordinary
    moisturizer, moisturiser, moisturizing cream, moisturising cream, skin cream, emollient, cream?; brands: Aveeno,
      Eucerin, E45, Sorbolene, Diprobase, Nivea?, CeraVe?, Olay?, QV, Dermaveen, Doublebase, Cetraben, Gold Bond,
      Curel, Vanicream, Ego QV, Simple?; for: dry skin, eczema
    face cream, facial moisturizer, facial moisturiser; kinds: moisturizer
    day cream; kinds: face cream
    night cream; kinds: face cream
    anti-aging cream, anti-ageing cream, wrinkle cream; kinds: face cream; for: wrinkles
    cold cream; brands: Pond's?; kinds: face cream
    eye cream, eye gel; for: dark circles, puffy eyes
    hand cream, hand lotion; brands: O'Keeffe's, L'Occitane, Norwegian Formula, Aesop?; kinds: moisturizer;
      for: dry hands
    foot cream, heel balm; kinds: moisturizer; for: cracked heels
    body lotion, lotion, body cream, body milk; brands: Jergens, Lubriderm; kinds: moisturizer
    body butter; kinds: moisturizer
    shea butter; kinds: body butter
    cocoa butter; brands: Palmer's; kinds: body butter
    body oil; brands: Bio-Oil; for: stretch marks
    massage oil
    face oil, facial oil
    rosehip oil; kinds: face oil
    jojoba oil; kinds: face oil
    balm, salve?
    lip balm, ChapStick, lip salve; brands: Carmex, Blistex, Burt's Bees, Lypsyl, Labello, EOS?, Nivea?; kinds: balm;
      for: chapped lips, dry lips
    petroleum jelly, Vaseline, petrolatum; brands: Aquaphor; for: chapped lips, dry skin
    pawpaw ointment, papaw ointment; brands: Lucas Papaw; kinds: balm; for: chapped lips
    cleanser, face wash, facial cleanser, facial wash, cleansing gel, cleansing foam, acne wash; brands: CeraVe?,
      Cetaphil?, Simple?
    cleansing oil, oil cleanser; kinds: cleanser
    cleansing balm; kinds: cleanser
    cleansing milk, cleansing lotion; kinds: cleanser
    makeup remover; for: remove makeup, take off makeup
    micellar water, cleansing water; brands: Bioderma; kinds: cleanser, makeup remover
    face wipes, makeup wipes, facial wipes, cleansing wipes, makeup remover wipes, cleansing cloths,
      cleansing towelettes, makeup removing towelettes; kinds: makeup remover
    toner, facial toner, skin tonic, astringent
    rose water; kinds: toner
    witch hazel; brands: Thayers; kinds: toner
    face mist, facial spray
    serum, face serum
    retinol, retinoid, tretinoin; kinds: serum; for: wrinkles
    hyaluronic acid; kinds: serum
    niacinamide; kinds: serum
    exfoliator, exfoliant, scrub?
    salicylic acid, BHA; kinds: exfoliator; for: acne
    glycolic acid, AHA; kinds: exfoliator
    face scrub, facial scrub; brands: St Ives; kinds: exfoliator
    body scrub, sugar scrub, salt scrub, body polish; kinds: exfoliator
    exfoliating gloves, exfoliating mitt; kinds: exfoliator
    face mask, face pack, facial mask, mask?
    sheet masks; kinds: face mask
    clay mask, mud mask, mud pack; kinds: face mask
    eye patches, under-eye patches; for: puffy eyes
    acne treatment, acne cream, spot cream, spot treatment, pimple cream, benzoyl peroxide; brands: Clearasil,
      Proactiv, Differin, PanOxyl; for: acne, spots, pimples, zits
    pimple patches, spot patches, acne patches; kinds: acne treatment
    pore strips, nose strips; brands: Bioré; for: blackheads
    jade roller, face roller, facial roller
    gua sha
    derma roller, microneedle roller
    cleansing brush, face brush; brands: Foreo, Clarisonic
    aloe vera gel, aloe gel, aloe vera, aloe; for: sunburn
    self-tanner, fake tan, self-tan, sunless tanner, tanning mousse, spray tan; brands: St Tropez, Bondi Sands, Le Tan
    tanning mitt`,
  },
  {
    category: 'cosmetics',
    season: 'summer',
    kinds: 'skincare, summer gear',
    entries: `
    sunscreen, sun cream, sunblock, suntan lotion, sun lotion, SPF, sun spray, sun blocker, sun milk, suntan cream,
      zinc?, factor 50, factor 30; brands: Coppertone, Banana Boat, Ambre Solaire, Soltan, Piz Buin, Hawaiian Tropic,
      Supergoop, Cancer Council, Sun Bum, Blue Lizard, Nivea Sun, Riemann P20, EltaMD, Anthelios, Invisible Zinc,
      SPF30, SPF50; kinds: beach gear; for: sunburn, sun protection, UV, sun
    after-sun, after-sun lotion; for: sunburn
    tanning oil, suntan oil`,
  },
  {
    category: 'cosmetics',
    kinds: 'nail care',
    entries: `
    nail polish, nail varnish, nail lacquer, nail enamel, nail color, nail colour, polish?, nail paint; brands: OPI,
      Essie, Sally Hansen, Barry M, Orly; kinds: nail care, makeup
    gel polish, gel nails; brands: Gelish, Shellac?; kinds: nail polish
    base coat; kinds: nail polish
    top coat; kinds: nail polish
    nail strengthener, nail hardener
    nail polish remover, nail varnish remover, polish remover, acetone; brands: Cutex; for: remove nail polish
    nail file, emery boards, nail filer, file?
    nail clippers, nail cutter, toenail clippers, fingernail clippers, nail trimmer, clippers?, nail nippers;
      for: cut nails, trim nails, toenails
    nail scissors, manicure scissors, cuticle scissors; kinds: scissors; for: cut nails
    nail brush
    nail buffer, buffing block
    nail glue
    nail lamp, UV nail lamp, nail dryer
    nail stickers, nail art, nail wraps, nail decals
    false nails, press-on nails, fake nails, stick-on nails, acrylic nails, artificial nails
    cuticle oil, cuticle cream
    cuticle pusher, orange sticks
    cuticle nippers, cuticle trimmer
    cuticle remover
    manicure set, manicure kit, nail kit, pedicure set
    toe separators, toe spacers
    pumice stone, pumice; for: hard skin, calluses
    foot file, foot rasp, callus remover; for: hard skin, calluses
    foot spa, foot bath`,
  },
  {
    category: 'cosmetics',
    kinds: 'fragrance',
    entries: `
    perfume, eau de parfum, eau de toilette, parfum, EDP, EDT, scent?, cologne?, fragrance?; brands: Chanel No 5,
      Jo Malone, Le Labo, Byredo, Black Opium, Chanel?, Dior?, Marc Jacobs, Coco Mademoiselle, J'adore, Gucci Bloom,
      Flowerbomb, CK One, Tom Ford
    cologne, eau de cologne, aftershave?; brands: Sauvage, Acqua di Gio, Paco Rabanne, Hugo Boss, Drakkar, Davidoff;
      kinds: perfume
    aftershave, aftershave lotion, aftershave balm, cologne?; brands: Brut?, Old Spice?; kinds: shaving
    body spray, body mist; brands: Sol de Janeiro, Impulse?, Lynx?, Axe?
    essential oils, aromatherapy oils; brands: doTERRA
    tea tree oil; kinds: essential oils
    lavender oil; kinds: essential oils
    eucalyptus oil; kinds: essential oils
    perfume atomizer, perfume atomiser, atomizer, atomiser`,
  },
];
