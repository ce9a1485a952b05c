import type { Topic } from './topic';

/** Dry goods, tins, baking ingredients, oils, sauces and spreads. */
export const PANTRY: Topic = [
  {
    kinds: 'food',
    entries: `
    dry goods, pantry staples, store cupboard staples
    canned food, tinned food, canned goods, tinned goods, tins?, cans?
    baking ingredients, baking stuff?; brands: Dr Oetker; kinds: baking
    condiments; brands: Heinz
    sauce; kinds: condiments
    spreads
    cooking oil, oil?
    baby food; brands: Ella's Kitchen, Gerber?; kinds: baby gear
    baby formula, infant formula, formula milk, baby milk, formula; brands: Aptamil, Similac, Enfamil, Kendamil, SMA,
      Cow & Gate, Karicare, S-26; kinds: baby food
    protein powder, whey protein, whey, protein shake; brands: Myprotein, Huel`,
  },
  {
    kinds: 'dry goods',
    entries: `
    grains
    rice; brands: Tilda, Uncle Ben's, SunRice; kinds: grains
    basmati rice, basmati; kinds: rice
    risotto rice, arborio; kinds: rice
    quinoa; kinds: grains
    couscous; kinds: grains
    bulgur, bulgar wheat, cracked wheat; kinds: grains
    barley, pearl barley; kinds: grains
    cornmeal, polenta, maize meal, grits?; kinds: grains
    semolina; kinds: grains
    pasta; brands: Barilla, De Cecco, San Remo
    spaghetti; kinds: pasta
    angel hair pasta, angel hair, capellini; kinds: pasta
    penne; kinds: pasta
    fusilli, rotini; kinds: pasta
    macaroni; kinds: pasta
    rigatoni; kinds: pasta
    linguine, linguini; kinds: pasta
    tagliatelle, fettuccine; kinds: pasta
    farfalle, bow tie pasta; kinds: pasta
    lasagna, lasagne, lasagna sheets, lasagne sheets; kinds: pasta
    orzo, risoni; kinds: pasta
    ravioli; kinds: pasta
    tortellini; kinds: pasta
    gnocchi; kinds: pasta
    noodles
    instant noodles, ramen, two-minute noodles; brands: Pot Noodle, Maruchan, Indomie, Nissin, Maggi; kinds: noodles
    udon; kinds: noodles
    rice noodles, vermicelli; kinds: noodles
    rice paper
    seaweed, nori
    cereal, breakfast cereal; brands: Kellogg's, Cheerios, Weetabix, Weet-Bix, Rice Krispies, Special K, Shreddies,
      Coco Pops, Froot Loops, Frosties, Crunchy Nut, Raisin Bran, Sultana Bran; for: breakfast
    cornflakes; kinds: cereal
    granola; kinds: cereal
    muesli; brands: Alpen; kinds: cereal
    oats, oatmeal, porridge, porridge oats, rolled oats; brands: Quaker, Ready Brek; kinds: cereal, grains
    breadcrumbs, panko
    croutons
    stuffing, stuffing mix; brands: Paxo
    stock cubes, bouillon cubes, bouillon, stock powder; brands: Oxo, Knorr
    broth, chicken stock, beef stock, vegetable stock, stock?
    gravy, gravy granules, gravy mix; brands: Bisto, Gravox`,
  },
  {
    kinds: 'canned food',
    entries: `
    canned tomatoes, tinned tomatoes, chopped tomatoes, diced tomatoes; brands: Mutti; kinds: tomatoes
    tomato paste, tomato purée, tomato concentrate
    passata, strained tomatoes, tomato sauce?
    canned tuna, tinned tuna; kinds: tuna
    canned fruit, tinned fruit, fruit cocktail, fruit cups; kinds: fruit
    canned soup, tinned soup; kinds: soup
    coconut milk, coconut cream`,
  },
  {
    kinds: 'baking ingredients',
    entries: `
    flour
    all-purpose flour, plain flour; kinds: flour
    self-rising flour, self-raising flour, SR flour; kinds: flour
    bread flour, strong flour; kinds: flour
    whole wheat flour, wholemeal flour; kinds: flour
    almond flour, ground almonds, almond meal; kinds: flour
    cornstarch, cornflour; for: thicken
    sugar, granulated sugar, white sugar; brands: Tate & Lyle
    caster sugar, superfine sugar, castor sugar; kinds: sugar
    powdered sugar, icing sugar, confectioners' sugar; kinds: sugar
    brown sugar, muscovado; kinds: sugar
    demerara, raw sugar, turbinado; kinds: sugar
    sugar cubes, sugar lumps; kinds: sugar
    sweetener, sugar substitute, stevia; brands: Splenda, Canderel, Truvia
    baking powder
    baking soda, bicarbonate of soda, bicarb, bicarb soda, sodium bicarbonate
    cream of tartar
    yeast
    sourdough starter
    vanilla extract, vanilla essence, vanilla
    vanilla beans, vanilla pods
    cocoa, cocoa powder, cacao, hot chocolate?
    cacao nibs, cocoa nibs
    chocolate chips, choc chips; kinds: chocolate
    baking chocolate, cooking chocolate; kinds: chocolate
    desiccated coconut, shredded coconut
    gelatin, gelatine
    pectin
    xanthan gum
    food coloring, food colouring, food dye; kinds: cake decorating
    sprinkles, hundreds and thousands, nonpareils, jimmies; kinds: cake decorating
    frosting, icing, buttercream; kinds: cake decorating
    fondant, sugar paste; kinds: cake decorating
    marzipan, almond paste
    glacé cherries, candied cherries
    mixed peel, candied peel
    mincemeat, fruit mince
    cake mix, baking mix; brands: Betty Crocker, Duncan Hines
    pancake mix, batter mix; brands: Bisquick
    shortening, vegetable fat; brands: Crisco, Trex, Copha
    lard, dripping?
    suet
    molasses, treacle, black treacle; kinds: syrup
    golden syrup, light treacle, treacle?; brands: Lyle's; kinds: syrup
    corn syrup, glucose syrup; brands: Karo; kinds: syrup`,
  },
  {
    kinds: 'cooking oil',
    entries: `
    olive oil, extra virgin olive oil, EVOO
    vegetable oil
    canola oil, rapeseed oil; kinds: vegetable oil
    sunflower oil; kinds: vegetable oil
    peanut oil, groundnut oil
    sesame oil
    coconut oil
    avocado oil
    cooking spray, spray oil; brands: Frylight, Pam?`,
  },
  {
    kinds: 'sauce',
    entries: `
    ketchup, tomato ketchup, tomato sauce, catsup
    mayonnaise, mayo; brands: Hellmann's, Kewpie, Miracle Whip
    brown sauce, HP sauce, steak sauce
    barbecue sauce, BBQ sauce
    hot sauce, chili sauce, chilli sauce; brands: Tabasco, Sriracha, Cholula
    soy sauce, soya sauce, tamari, shoyu; brands: Kikkoman
    Worcestershire sauce, Worcester sauce; brands: Lea & Perrins
    fish sauce, nam pla
    oyster sauce
    hoisin sauce, hoisin
    tartar sauce, tartare sauce
    pasta sauce, marinara, spaghetti sauce; brands: Dolmio, Ragu, Prego
    pesto
    applesauce
    cranberry sauce
    curry paste, curry sauce; brands: Patak's`,
  },
  {
    kinds: 'condiments',
    entries: `
    mustard, Dijon; brands: Colman's, Grey Poupon
    horseradish
    wasabi
    vinegar
    white vinegar, distilled vinegar; kinds: vinegar
    malt vinegar; brands: Sarson's; kinds: vinegar
    balsamic vinegar, balsamic; kinds: vinegar
    apple cider vinegar, cider vinegar, ACV; kinds: vinegar
    salad dressing, vinaigrette, dressing?
    ranch dressing; kinds: salad dressing
    salad cream; kinds: salad dressing
    pickles, gherkins, cornichons, dill pickles
    chutney
    relish, sweet pickle; brands: Branston
    olives
    capers
    sauerkraut
    kimchi
    miso, miso paste
    harissa
    tahini, sesame paste
    dips
    salsa; kinds: dips
    hummus, houmous, hommus; kinds: dips
    guacamole, guac; kinds: dips
    syrup
    maple syrup, pancake syrup; kinds: syrup
    agave, agave nectar; kinds: syrup`,
  },
  {
    kinds: 'spreads',
    entries: `
    jam, preserves, conserve, jelly?; brands: Bonne Maman, Smucker's
    marmalade; kinds: jam
    lemon curd, lemon butter
    honey
    nut butter
    peanut butter; brands: Skippy, Jif?; kinds: nut butter
    almond butter; kinds: nut butter
    chocolate spread, hazelnut spread, Nutella
    yeast extract; brands: Marmite, Vegemite, Bovril`,
  },
];
