import type { Topic } from './topic';

/** Dairy, meat, fish, bread, prepared meals and frozen food. */
export const FRESH_FOOD: Topic = [
  {
    kinds: 'food',
    entries: `
    dairy, dairy products
    meat
    seafood
    baked goods, bakery
    frozen food, freezer food; brands: Birds Eye
    meals, dinner, supper
    eggs
    tofu, bean curd
    meat substitute, plant-based meat; brands: Quorn, Beyond Meat`,
  },
  {
    kinds: 'dairy',
    entries: `
    milk; brands: Cravendale; kinds: drinks
    whole milk, full-fat milk, full cream milk; kinds: milk
    skim milk, skimmed milk, nonfat milk; kinds: milk
    semi-skimmed milk, low-fat milk, reduced-fat milk; kinds: milk
    long-life milk, UHT milk; kinds: milk
    powdered milk, milk powder, dried milk; kinds: milk
    condensed milk; kinds: baking ingredients
    evaporated milk; kinds: baking ingredients
    buttermilk
    butter; brands: Lurpak, Kerrygold, Land O'Lakes, Anchor?
    margarine, marge, oleo; brands: Country Crock, Nuttelex, Flora?, Stork?
    ghee, clarified butter
    heavy cream, double cream, whipping cream, thickened cream, cream?
    light cream, single cream, pouring cream, half and half, cream?
    whipped cream, squirty cream; brands: Cool Whip, Reddi-wip
    sour cream, soured cream, crème fraîche
    clotted cream
    yogurt, yoghurt, yoghourt; brands: Chobani, Yoplait, Activia, Fage, Müller, Danone
    kefir
    cheese; brands: Babybel, Dairylea, Laughing Cow, Velveeta`,
  },
  {
    kinds: 'cheese',
    entries: `
    cheddar, tasty cheese; brands: Cathedral City, Tillamook
    string cheese, cheese sticks
    mozzarella, bocconcini
    parmesan, Parmigiano Reggiano, parmigiano
    pecorino
    feta
    halloumi, haloumi
    brie
    camembert
    blue cheese
    Stilton; kinds: blue cheese
    Gorgonzola; kinds: blue cheese
    goat cheese, chèvre
    Swiss cheese, Emmental
    Gruyère
    Gouda
    Manchego
    provolone
    Wensleydale
    Edam
    Red Leicester
    Monterey Jack
    cream cheese, soft cheese; brands: Philadelphia, Boursin
    cottage cheese
    ricotta
    mascarpone
    paneer`,
  },
  {
    kinds: 'meat',
    entries: `
    beef
    steak, beefsteak; kinds: beef
    sirloin; kinds: steak
    fillet steak, filet mignon, beef tenderloin, eye fillet; kinds: steak
    ribeye, Scotch fillet; kinds: steak
    brisket; kinds: beef
    roast beef, pot roast, beef joint; kinds: beef
    ground meat, mince, minced meat
    ground beef, minced beef, beef mince, hamburger meat, mince?, hamburger?; kinds: beef, ground meat
    corned beef, salt beef; kinds: beef
    burgers, hamburgers, beefburgers, patties
    meatballs
    veal
    pork
    pork chops; kinds: pork
    ground pork, pork mince, minced pork; kinds: pork, ground meat
    ribs, spare ribs; kinds: pork
    ham, gammon?; kinds: pork
    gammon; kinds: ham
    bacon, rashers; kinds: pork
    pancetta, lardons; kinds: bacon
    sausages, bangers, snags, chipolatas
    hot dogs, frankfurters, wieners, franks, weenies; kinds: sausages
    black pudding, blood sausage
    deli meat, cold cuts, lunch meat, luncheon meat, charcuterie, deli slices
    bologna, baloney, polony, devon?; kinds: deli meat
    salami; kinds: deli meat
    pepperoni; kinds: deli meat
    chorizo; kinds: deli meat, sausages
    prosciutto, Parma ham; kinds: deli meat, ham
    pâté
    lamb
    mutton
    venison
    liver
    offal, variety meats, giblets
    poultry
    chicken, chook; kinds: poultry
    chicken breasts, chicken fillets; kinds: chicken
    chicken drumsticks, chicken legs; kinds: chicken
    chicken wings, buffalo wings; kinds: chicken
    chicken nuggets, nuggets; kinds: chicken, frozen food
    turkey; kinds: poultry
    duck breast, duck?; kinds: poultry
    jerky, biltong; kinds: snacks`,
  },
  {
    kinds: 'seafood',
    entries: `
    fish
    salmon; kinds: fish
    smoked salmon, lox; kinds: salmon
    tuna, tuna fish; brands: John West, StarKist; kinds: fish
    cod, codfish; kinds: fish
    haddock; kinds: fish
    trout; kinds: fish
    sea bass; kinds: fish
    tilapia; kinds: fish
    mackerel; kinds: fish
    herring; kinds: fish
    kippers; kinds: herring
    sardines, pilchards; kinds: fish
    anchovies; kinds: fish
    fish sticks, fish fingers; kinds: fish, frozen food
    fish cakes; kinds: fish
    shellfish
    shrimp, prawns; kinds: shellfish
    crab, crabmeat; kinds: shellfish
    lobster; kinds: shellfish
    crayfish, crawfish, crawdads; kinds: shellfish
    mussels; kinds: shellfish
    clams; kinds: shellfish
    oysters; kinds: shellfish
    scallops; kinds: shellfish
    squid, calamari`,
  },
  {
    kinds: 'baked goods',
    entries: `
    bread, loaf; brands: Hovis, Warburtons, Kingsmill
    whole wheat bread, wholemeal bread, brown bread; kinds: bread
    sourdough; kinds: bread
    baguette, French stick, French bread; kinds: bread
    ciabatta; kinds: bread
    brioche; kinds: bread
    focaccia; kinds: bread
    flatbread; kinds: bread
    chapati, roti, chapatti; kinds: flatbread
    bread rolls, buns, baps, dinner rolls, rolls?; kinds: bread
    bagels, beigels; kinds: bread
    pita, pitta, pita bread, pitta bread; kinds: bread
    naan, naan bread; kinds: bread
    tortillas, tortilla wraps, wraps?; kinds: bread
    crumpets
    pastries
    croissants, crescent rolls; kinds: pastries
    muffins
    scones
    donuts, doughnuts; brands: Krispy Kreme
    pancakes, hotcakes, crepes, pikelets, flapjacks?, griddlecakes, French pancakes
    waffles; brands: Eggo
    cake, gateau, sponge cake; brands: Mr Kipling; kinds: dessert
    wedding cake, bridal cake; kinds: cake
    Swiss roll, jelly roll; kinds: cake
    cupcakes, fairy cakes; kinds: cake
    fruitcake; kinds: cake
    cheesecake; kinds: cake
    panettone; kinds: cake
    stollen; kinds: cake
    brownies; kinds: cake
    gingerbread
    pie
    tart, flan`,
  },
  {
    kinds: 'meals',
    entries: `
    ready meals, TV dinners, microwave meals, frozen dinners, meal bowls, burrito bowls; brands: Lean Cuisine,
      Stouffer's
    leftovers, leftover food
    takeout, takeaway
    pizza; brands: DiGiorno
    quiche
    omelette, omelet, frittata
    curry
    stew, casserole?
    chili con carne, chilli con carne
    mac and cheese, macaroni cheese, macaroni and cheese, Kraft Dinner
    sandwiches, sarnies, butties, sangers, hoagies, subs?
    sausage rolls
    pasties, Cornish pasties
    falafel
    tacos, taco shells; brands: Old El Paso
    burritos
    bolognese, spag bol
    risotto
    dumplings, gyoza, potstickers
    spring rolls, egg rolls
    coleslaw, slaw
    soup; brands: Campbell's, Progresso, Baxters`,
  },
  {
    kinds: 'frozen food',
    entries: `
    ice cream, gelato; brands: Ben & Jerry's, Häagen-Dazs, Breyers, Cornetto, Magnum?; kinds: dessert
    sorbet, sherbet, sherbert; kinds: dessert
    popsicles, ice lollies, ice pops, icy poles, ice blocks?, lollipops?, lollies?; kinds: dessert
    ice cubes, ice?
    French fries, fries, oven chips, frozen chips, chips?; brands: McCain, Ore-Ida
    hash browns
    tater tots, potato gems
    frozen peas; kinds: peas
    puff pastry, pastry?, pastry sheets
    pie crust, shortcrust pastry, pastry case, pie shell, pastry?
    filo pastry, phyllo dough, filo, phyllo, pastry?`,
  },
];
