import type { Topic } from './topic';

/** Hair care, shaving, dental care, period products and other toiletries. */
export const HAIR_AND_TOILETRIES: Topic = [
  {
    category: 'cosmetics',
    kinds: 'hair care',
    entries: `
    shampoo; brands: Head & Shoulders, Pantene, Herbal Essences, TRESemmé, Elvive, John Frieda, Redken, Kérastase,
      OGX, Suave, Aussie?, Sunsilk, Alberto Balsam, Fructis, Pureology, Aveda; kinds: toiletries; for: wash hair
    dandruff shampoo, anti-dandruff shampoo; brands: Nizoral, Selsun; kinds: shampoo; for: dandruff, itchy scalp
    purple shampoo, silver shampoo, toning shampoo; kinds: shampoo
    shampoo bar, solid shampoo; kinds: shampoo
    dry shampoo; brands: Batiste; for: greasy hair
    conditioner, hair conditioner, cream rinse; kinds: toiletries
    leave-in conditioner; kinds: conditioner
    detangler, detangling spray; for: tangles, knots
    hair mask, hair treatment, deep conditioner; brands: Olaplex
    hair oil, hair serum; brands: Moroccanoil; for: frizz
    argan oil; kinds: hair oil
    styling products, hair styling products; brands: Got2b, Tigi, Schwarzkopf
    hairspray, hair lacquer; brands: Elnett, Aqua Net, Taft, Silvikrin; kinds: styling products
    hair gel, styling gel, gel?; kinds: styling products
    hair wax, pomade, hair clay, hair putty, hair paste; brands: Brylcreem, American Crew, VO5;
      kinds: styling products
    hair mousse, styling mousse, mousse; kinds: styling products
    styling cream, curl cream, hair cream, frizz cream, defining cream, smoothing cream; brands: Cantu;
      kinds: styling products
    sea salt spray, texturizing spray, texturising spray; kinds: styling products
    heat protectant, heat protection spray, heat protector; kinds: styling products
    hair dye, hair color, hair colour, hair colourant, box dye, hair tint; brands: Clairol, Nice'n Easy, Just For Men,
      Manic Panic, Nutrisse, Garnier?; for: gray hair, grey hair, roots
    hair bleach, hair lightener; kinds: hair dye
    henna; kinds: hair dye
    hair chalk
    hair loss treatment, minoxidil; brands: Rogaine, Regaine
    hairbrush, brush?; brands: Tangle Teezer, Denman, Mason Pearson
    round brush, barrel brush; kinds: hairbrush
    paddle brush; kinds: hairbrush
    comb, hair comb
    nit comb, lice comb; kinds: comb; for: head lice, nits
    afro comb, hair pick, afro pick; kinds: comb
    hair scissors, hairdressing scissors, barber scissors, thinning shears; kinds: scissors; for: haircut
    hair appliances, hair tools, hair styling tools, hot tools; brands: BaByliss, Conair, Remington`,
  },
  {
    category: 'cosmetics',
    kinds: 'hair appliances',
    entries: `
    hair dryer, blow dryer, hair drier, blow drier, dryer?, hand blower; brands: Dyson Supersonic, Parlux,
      Supersonic; for: dry hair
    hair diffuser, diffuser?
    hair straightener, straightener, flat iron, straightening iron, hair iron, straightening tongs; brands: GHD,
      Cloud Nine; for: straighten hair
    curling iron, curling tongs, curling wand, hair curler, hair tongs, tongs?; for: curl hair
    hot air brush, hot brush, hair styler, blow dry brush, air styler; brands: Dyson Airwrap, Airwrap, Shark FlexStyle
    hair crimper, hair waver, crimpers?
    hot rollers, heated rollers; kinds: hair rollers
    hair clippers, clippers, hair trimmer, buzzer?; brands: Wahl, Andis; for: haircut, cut hair, shave head, buzz cut`,
  },
  {
    category: 'cosmetics',
    kinds: 'hair care',
    entries: `
    hair accessories
    hair rollers, curlers, Velcro rollers, rollers?; for: curl hair
    hair extensions, clip-in extensions
    wig, hairpiece, toupee, false hair
    shower cap, bath cap
    hair bonnet, sleep cap, satin bonnet, silk bonnet
    hair towel, hair turban`,
  },
  {
    category: 'cosmetics',
    kinds: 'hair accessories',
    entries: `
    hair ties, hair bands, hair elastics, hair bobbles, bobbles, ponytail holders, hair rubber bands, hair lackies;
      for: ponytail, tie hair back
    scrunchies, scrunchy; kinds: hair ties
    hair clips
    barrettes, hair slides, hair clasps; kinds: hair clips
    claw clips, hair claws, jaw clips; kinds: hair clips
    bobby pins, hairpins, hair grips, kirby grips, hair clips?
    headband, Alice band, hair band?
    hair ribbon, hair bow
    hairnet
    bun maker, hair donut, hair doughnut`,
  },
  {
    category: 'cosmetics',
    kinds: 'toiletries',
    entries: `
    shaving supplies, shaving, shaving kit, grooming?
    hair removal, depilation
    beard care, beard kit, beard grooming, beard
    dental care, oral care, oral hygiene, dental hygiene, dental, dental supplies, teeth things; brands: Oral-B;
      for: teeth
    period products, sanitary products, feminine hygiene products, feminine products, menstrual products; for: period,
      menstruation, time of the month
    bath products, bath and body, body; brands: Bath & Body Works, Body Shop, Molton Brown, Lush?
    deodorant, antiperspirant, deo, roll-on; brands: Rexona, Mitchum, Right Guard, Old Spice, Lynx, Speed Stick,
      Dove?, Sure?, Degree?, Secret?, Axe?, Native?, Sanex?, Nivea?, Dry Idea; for: sweat, body odor, body odour,
      smelly
    talcum powder, talc, body powder, dusting powder
    baby powder; kinds: talcum powder, baby gear
    baby oil; kinds: baby gear
    baby lotion; kinds: baby gear, moisturizer
    cotton swabs, cotton buds, Q-tips, cotton tips, ear swabs; for: clean ears
    cotton balls, cotton wool, cotton wool balls, absorbent cotton
    cotton pads, cotton rounds, cotton wool pads, makeup pads; for: remove makeup
    toiletry bag, wash bag, Dopp kit, toilet bag, sponge bag, toiletry kit; kinds: travel gear
    travel toiletries, travel minis, hotel toiletries; kinds: travel gear
    contact lenses, contacts, lenses?; brands: Acuvue, Biofinity
    contact lens solution, lens solution, contact solution; brands: Opti-Free, Biotrue, Renu
    contact lens case
    condoms, prophylactics, rubbers?; brands: Durex, Trojan, Skyn; for: contraception, birth control
    personal lubricant, lube?; brands: K-Y Jelly, Astroglide
    intimate wash, feminine wash; brands: Femfresh, Vagisil
    incontinence pads, bladder pads, adult diapers; brands: Tena, Poise?, Depend?
    foot powder, foot spray; for: smelly feet`,
  },
  {
    category: 'cosmetics',
    kinds: 'shaving',
    entries: `
    razor, shaver?; brands: Gillette, Schick, Wilkinson Sword, Venus?, Harry's?, Bic?, Mach3, Fusion?;
      kinds: hair removal; for: shave, shaving
    safety razor, double edge razor; kinds: razor
    straight razor, cut-throat razor; kinds: razor
    electric shaver, shaver, electric razor; brands: Philishave, Norelco, OneBlade, Braun?, Remington?; kinds: razor
    razor blades, razor cartridges, razor heads, shaving blades, blades?
    shaving cream, shaving foam, shaving gel, shave gel, shave cream, shaving soap; brands: Barbasol
    shaving brush
    styptic pencil, alum block
    beard trimmer, stubble trimmer, trimmer?; kinds: beard care
    beard oil, beard balm; kinds: beard care
    beard scissors, mustache scissors, moustache scissors; kinds: beard care
    nose trimmer, nose hair trimmer
    body groomer, bikini trimmer; brands: Manscaped`,
  },
  {
    category: 'cosmetics',
    kinds: 'hair removal',
    entries: `
    epilator; brands: Silk-épil, Epilady
    wax strips, waxing kit, waxing strips, wax?
    hair removal cream, depilatory, depilatory cream; brands: Veet, Nair
    IPL hair remover, IPL, laser hair remover; brands: Lumea`,
  },
  {
    category: 'cosmetics',
    kinds: 'dental care',
    entries: `
    toothbrush; brands: Quip?; for: brush teeth
    electric toothbrush, sonic toothbrush, power toothbrush; brands: Sonicare, Oral-B?; kinds: toothbrush
    toothbrush heads, brush heads
    toothpaste, dentifrice; brands: Colgate, Sensodyne, Aquafresh, Macleans, Crest?, Arm & Hammer?, Oral-B?;
      for: brush teeth
    dental floss, floss, dental tape; brands: Glide?
    floss picks, flossers, dental picks; kinds: dental floss
    water flosser, oral irrigator, Waterpik
    interdental brushes; brands: TePe, Piksters
    mouthwash, mouth rinse, oral rinse, gargle; brands: Listerine, Corsodyl, Scope?, Plax; for: bad breath
    breath freshener, breath strips, breath spray
    tongue scraper, tongue cleaner; for: bad breath
    whitening strips, teeth whitening kit, Whitestrips
    dentures, false teeth, teeth?, falsies?
    denture adhesive, denture glue; brands: Fixodent, Poligrip, Polident?
    denture cleaner, denture tablets; brands: Steradent, Polident, Efferdent
    retainer, dental retainer
    aligners, clear braces; brands: Invisalign
    night guard, bite guard, mouth guard?; for: teeth grinding`,
  },
  {
    category: 'cosmetics',
    kinds: 'period products',
    entries: `
    tampons; brands: Tampax, Lil-Lets, Playtex, o.b.?, Tom Organic
    sanitary pads, sanitary towels, sanitary napkins, period pads, maxi pads, menstrual pads, pads?, ultra thin pads,
      overnight pads, night pads, pads with wings, regular pads, winged pads; brands: Kotex, Bodyform, Stayfree,
      Always?, Libra?, Always Ultra, Always Infinity, U by Kotex
    panty liners, pantiliners, daily liners; brands: Carefree?
    menstrual cup, period cup; brands: Mooncup, DivaCup
    period underwear, period pants, period panties; brands: Thinx, Modibodi`,
  },
  {
    category: 'cosmetics',
    kinds: 'bath products',
    entries: `
    soap, bar soap, soap bar, toilet soap, beauty bar, castile soap; brands: Imperial Leather, Irish Spring,
      Dr Bronner's, Dove?, Pears?, Ivory?, Dial?, Palmolive?
    body wash, shower gel, shower cream, bath gel; brands: Radox, Sanex, Original Source, Dove?, Palmolive?, Olay?
    bubble bath, bath foam, bath soak, milk bath, oat bath, oatmeal bath; brands: Matey, Mr Bubble
    bath bombs, bath fizzers; brands: Lush?
    bath salts, bath crystals
    Epsom salts, magnesium flakes; kinds: bath salts; for: sore muscles
    bath oil, shower oil
    loofah, luffa, loofa, shower puff, bath pouf, body puff
    bath sponge, shower sponge, sponge?
    body brush, back brush, bath brush, back scrubber`,
  },
];
