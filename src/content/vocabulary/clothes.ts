import type { Topic } from './topic';

/** Ordinary clothes and shoes. */
export const CLOTHES: Topic = [
  {
    kinds: 'clothes',
    entries: `
    outfit, ensemble
    tops
    T-shirts, tees, tee shirts, jersey?; kinds: shirts
    shirts; kinds: tops
    dress shirt, button-down, button-up, business shirt, collared shirt; kinds: shirts
    polo shirt, polo, golf shirt; kinds: shirts
    flannel shirt, flanno, plaid shirt; kinds: shirts
    blouses; kinds: shirts
    tank top, singlet, vest top, sleeveless top, vest?; kinds: tops
    tube top, boob tube; kinds: tops
    tunic, smock; kinds: tops
    sweaters, jumpers, pullover, knitwear, jersey?; kinds: tops
    cardigans, cardi, cardy, button-up sweater; kinds: sweaters
    turtleneck, polo neck, roll neck, skivvy; kinds: sweaters
    sweatshirts, crewneck; kinds: tops
    hoodie, hoody, hooded sweatshirt, hooded top, bunny hug; brands: Oodie; kinds: sweatshirts
    jersey, football shirt, team shirt, guernsey; kinds: sportswear
    outerwear, coats and jackets; brands: North Face, Patagonia, Berghaus, Barbour, Columbia?, Arc'teryx,
      Helly Hansen, Rab, Superdry, Marmot
    coat, jacket?; kinds: outerwear
    jacket, coat?; kinds: outerwear
    rainwear, waterproofs, rain gear, wet weather gear, oilskins; for: rain, stay dry
    raincoat, rain jacket, waterproof jacket, mackintosh, cagoule, slicker, mac?, macintosh, kagoul, waterproof?,
      anorak?, pac-a-mac, mack?; brands: Gore-Tex, Driza-Bone, Regatta?; kinds: coat, jacket, rainwear; for: wet
    windbreaker, anorak, windcheater, spray jacket, windjammer; kinds: jacket, rainwear
    rain pants, waterproof trousers, overtrousers; kinds: rainwear
    puddle suit, rain suit, splash suit; kinds: rainwear
    trench coat; kinds: coat
    denim jacket, jean jacket; kinds: jacket
    blazer, sport coat, sports jacket, suit jacket; kinds: jacket
    gilet, sleeveless jacket, vest?; kinds: outerwear
    poncho; kinds: outerwear
    cape, cloak; kinds: outerwear
    formal wear, evening wear, black tie?, evening clothes
    suit, business suit, lounge suit; kinds: formal wear; for: interview, funeral
    tuxedo, tux, dinner jacket, dinner suit; kinds: suit
    waistcoat, suit vest, vest?; kinds: formal wear
    dresses, frocks, gown?
    gown, evening dress, ball gown, evening gown, prom dress; kinds: dresses, formal wear
    pinafore, pinafore dress, jumper dress; kinds: dresses
    kaftan, caftan, muumuu; kinds: dresses
    sari, saree
    kurta, kameez
    tailcoat, morning coat; kinds: formal wear
    lab coat, white coat, laboratory coat; kinds: workwear
    bomber jacket, flight jacket; kinds: jacket
    crop top; kinds: tops
    culottes; kinds: trousers
    bell-bottoms, flared trousers, flares?; kinds: trousers
    miniskirt; kinds: skirts
    sports bra; kinds: bras, sportswear
    jockstrap, athletic supporter; kinds: underwear, sportswear
    kimono, yukata
    skirts
    pencil skirt; kinds: skirts
    kilt
    trousers, pants, slacks, strides, britches, breeches, trews, daks
    jeans, denims, blue jeans, 501s; brands: Levi's, Wrangler; kinds: trousers
    chinos, khakis; brands: Dockers; kinds: trousers
    corduroys, cords?; kinds: trousers
    cargo pants, cargo trousers, cargos, combats; kinds: trousers
    capris, cropped trousers, pedal pushers; kinds: trousers
    sweatpants, joggers, tracksuit bottoms, jogging bottoms, track pants, trackies, trackie daks, sweats?,
      trackie bottoms, track bottoms, jogging pants; kinds: trousers, sportswear
    leggings, yoga pants, jeggings, tights?; brands: Lululemon?, Sweaty Betty, Lorna Jane; kinds: trousers
    shorts, bermudas, short pants, short trousers
    overalls, dungarees, bib overalls, coveralls?
    jumpsuit, playsuit, romper, catsuit
    workwear, work clothes; brands: Carhartt, Dickies
    uniform
    school uniform, school clothes; kinds: uniform
    maternity clothes, maternity wear, pregnancy clothes
    sportswear, activewear, gym clothes, workout clothes, gym kit, PE kit, sports kit, athletic wear, running gear,
      running kit, running clothes; brands: Lululemon, Gymshark, Under Armour, Nike?, Adidas?
    tracksuit, sweatsuit, jogging suit, shell suit, sweats, warm-up suit; kinds: sportswear
    leotard, unitard; kinds: sportswear; for: ballet, gymnastics
    tutu, ballet skirt; for: ballet
    sleepwear, nightwear, nightclothes
    pajamas, pyjamas, PJs, jammies, jim-jams, jarmies, jamas; kinds: sleepwear
    nightgown, nightie, nightdress, nightshirt, negligee, nighty; kinds: sleepwear
    bathrobe, dressing gown, robe, housecoat, gown?; kinds: sleepwear
    underwear, undies, undergarments, underclothes, underclothing, smalls?; brands: Bonds?, Hanes, Fruit of the Loom,
      Jockey?, Calvin Klein?
    underpants, briefs, jocks, Y-fronts, pants?, underdrawers, jockey shorts, undershorts, skivvies?, grundies,
      boxers?; kinds: underwear
    boxers, boxer shorts, boxer briefs; kinds: underpants
    panties, knickers, underpants?, pants?; kinds: underpants
    G-string, thong?; kinds: underpants
    bras, brassiere, bralette, bandeau; kinds: lingerie
    lingerie, intimates, intimate apparel; kinds: underwear
    undershirt, vest, singlet?; kinds: underwear
    camisole, cami, chemise; kinds: underwear
    petticoat, underskirt, slip?; kinds: underwear
    shapewear, girdle, corset; brands: Spanx; kinds: underwear
    garter belt, suspender belt, suspenders?; kinds: lingerie
    hosiery
    socks; kinds: hosiery
    tights, pantyhose, nylons?, stockings?, leotards?; kinds: hosiery
    stockings, hold-ups, nylons?, tights?; kinds: hosiery`,
  },
  {
    kinds: 'shoes',
    entries: `
    sneakers, trainers, running shoes, tennis shoes, gym shoes, athletic shoes, sports shoes, runners?, plimsolls?,
      kicks, joggers?, sandshoes?, takkies; brands: Nike, Adidas, New Balance, Asics, Reebok, Skechers, Hoka,
      Air Jordans, Puma, Brooks?, Saucony, On Cloud, Mizuno, Allbirds, Air Max, Air Force 1, Yeezy, Sambas,
      Stan Smith, Ultraboost, Veja, Dunlop Volley
    canvas shoes, plimsolls, sandshoes, daps, pumps?; brands: Converse, Keds, Vans?, Chucks, Chuck Taylor, Superga;
      kinds: sneakers
    boots; brands: Dr. Martens, Doc Martens, Timberland, Blundstone, Docs?, DMs, Timbs, Blunnies, R.M. Williams,
      Bean Boots
    rain boots, wellies, wellingtons, wellington boots, gumboots, rubber boots, galoshes, welly boots, overshoes,
      gummies?; brands: Hunter?, Bogs, Muck Boots, Le Chameau; kinds: boots, rainwear; for: mud, puddles
    hiking boots, walking boots, hiking shoes, walking shoes; brands: Merrell, Salomon?, Keen?, Scarpa; kinds: boots,
      hiking gear
    work boots, steel-toe boots, safety boots, steel caps; brands: Blundstone?, Steel Blue, Redback?, Red Wing;
      kinds: boots, workwear
    high heels, heels, stilettos, court shoes, pumps?
    ballet flats, flats, ballet pumps, flat shoes
    dress shoes, smart shoes, formal shoes; brands: Clarks?; kinds: formal wear
    brogues, oxfords, wingtips; kinds: dress shoes
    loafers, slip-ons, moccasins
    boat shoes, deck shoes; brands: Sperry
    clogs, mules, sabots, wooden shoes, geta; brands: Crocs
    slippers, house shoes, baffies, carpet slippers, uggies?; brands: Mahabis, Uggs?
    cleats, football boots, soccer cleats, footy boots, soccer shoes; kinds: sports equipment
    dance shoes, ballet shoes, ballet slippers; for: dancing
    shoelaces, laces, bootlaces, shoestrings
    insoles, shoe inserts, inner soles, orthotics`,
  },
];
