import type { Topic } from './topic';

/** Utensils, knives, food storage, wraps and kitchen textiles. */
export const KITCHEN_UTENSILS: Topic = [
  {
    category: 'kitchenware',
    kinds: 'kitchenware',
    entries: `
    utensils, kitchen utensils, cooking utensils, kitchen tools, cooking tools, kitchen gadgets;
      brands: Joseph Joseph, Good Grips, Zyliss, OXO?
    knives
    kitchen knives, knife set, cooking knives; brands: Wüsthof, Henckels, Zwilling, Sabatier, Cutco, Global?,
      Victorinox?, Shun, Furi, Wiltshire?; kinds: knives, utensils
    food storage, food containers?
    food wrap, kitchen wrap; kinds: food storage; for: leftovers, cover food
    kitchen linens, kitchen textiles; kinds: linens
    kitchen organizers, kitchen organisers`,
  },
  {
    category: 'kitchenware',
    kinds: 'kitchen knives',
    entries: `
    chef's knife, cook's knife
    santoku, santoku knife
    bread knife, serrated knife
    paring knife, vegetable knife, fruit knife
    carving knife, carving set
    boning knife
    filleting knife, fillet knife
    cleaver, meat cleaver, butcher knife, chopper?
    cheese knife
    mezzaluna, herb chopper
    oyster knife, oyster shucker`,
  },
  {
    category: 'kitchenware',
    kinds: 'utensils',
    entries: `
    knife sharpener; for: blunt knife, sharpen
    honing steel, sharpening steel, honing rod; kinds: knife sharpener
    whetstone, sharpening stone; kinds: knife sharpener
    kitchen scissors, kitchen shears, poultry shears, herb scissors; kinds: scissors
    cutting board, chopping board, chopping block, butcher block, carving board, breadboard
    spatula, fish slice, turner, egg flip, flipper?, burger flipper
    rubber spatula, silicone spatula, bowl scraper; kinds: spatula, baking tools
    wooden spoons, mixing spoons, cooking spoons; for: stir
    slotted spoon, draining spoon, skimmer
    ladle, soup ladle, dipper
    whisk, balloon whisk, egg beater, beater, egg whisk; kinds: baking tools; for: whip cream, beat eggs
    tongs, kitchen tongs, serving tongs
    pasta server, spaghetti spoon
    rice paddle
    carving fork, meat fork
    peeler, vegetable peeler, potato peeler, parer; for: peel, peel potatoes
    grater, cheese grater, box grater, food shredder, shredder?; brands: Microplane?; for: grate, grate cheese
    zester, Microplane; kinds: grater
    mandoline, vegetable slicer, slicer, mandolin?; brands: Benriner
    spiralizer, spiraliser
    potato masher, masher; for: mash
    potato ricer, ricer; for: mash
    food mill, mouli
    garlic press, garlic crusher, garlic mincer
    lemon squeezer, citrus press, citrus juicer, lemon juicer, reamer, juicer?
    apple corer, corer
    cherry pitter, pitter, cherry stoner
    melon baller, baller
    pizza cutter, pizza wheel, pizza slicer
    pizza peel, pizza paddle
    egg slicer
    egg separator
    egg rings
    cheese slicer, cheese plane, cheese wire
    meat tenderizer, meat tenderiser, meat mallet, meat hammer
    baster, turkey baster
    skewers, kebab sticks, kabob sticks
    barbecue tools, BBQ tools, grill tools, barbecue utensils, BBQ utensils, BBQ gear, barbecue gear, grilling gear;
      kinds: outdoor living; for: barbecue, BBQ, grilling
    ice cream scoop, scoop
    can opener, tin opener; for: open can, open tin, open a can
    jar opener, jar gripper; for: open jar, stuck lid
    nutcracker
    colander, cullender, pasta strainer, sieve?, drainer; kinds: strainer; for: drain pasta, drain, strain
    strainer
    sieve, mesh strainer, sifter?, strainer?, colander?; kinds: strainer, baking tools; for: sift
    funnel
    salad spinner, lettuce spinner
    mortar and pestle, pestle and mortar, pestle, mortar, molcajete; for: grind spices
    spice grinder, spice mill
    tortilla press
    burger press, patty press
    sushi mat
    cheesecloth, butter muslin, muslin?
    kitchen twine, butcher's twine, cooking string
    kitchen timer, egg timer, cooking timer, timer?; for: time
    food thermometer, cooking thermometer, kitchen thermometer, thermometer?; brands: Thermapen
    meat thermometer, meat probe; brands: Meater; kinds: food thermometer; for: cooked through
    candy thermometer, sugar thermometer, jam thermometer; kinds: food thermometer
    oven thermometer
    bottle brush`,
  },
  {
    category: 'kitchenware',
    kinds: 'kitchen linens',
    entries: `
    oven mitts, oven gloves, oven mittens; for: hot dishes
    pot holders, hot pads, oven cloth, oven mitts?; for: hot dishes
    apron, pinny, pinafore?
    tea towels, dish towels, kitchen towels, drying-up cloths, tea cloths, dish cloths?; for: dry dishes
    tea cosy, tea cozy
    drying mat, draining mat, dish mat`,
  },
  {
    category: 'kitchenware',
    kinds: 'kitchen organizers',
    entries: `
    dish rack, dish drainer, dish drying rack, draining rack, plate rack, draining board, drainboard
    spice rack, spice carousel
    utensil holder, utensil crock, utensil pot
    cutlery tray, silverware tray, flatware organizer
    knife block, knife rack, knife holder
    mug tree, mug rack
    pot rack, pan rack
    spoon rest
    paper towel holder, kitchen roll holder
    lazy Susan, turntable?`,
  },
  {
    category: 'kitchenware',
    kinds: 'food storage',
    entries: `
    food containers, Tupperware, food storage containers, airtight containers, plastic containers,
      meal prep containers, food tubs, leftover containers, plastic tubs?, containers?, containers and lids;
      brands: Sistema, Lock & Lock, Snapware, Rubbermaid?, Décor?, GladWare, Pyrex?; for: leftovers
    glass containers; brands: Glasslock, Pyrex?; kinds: food containers
    takeout containers, takeaway containers, takeaway tubs, deli containers; kinds: food containers
    lunch box, lunch containers, lunch pail, lunch tin, sandwich box; brands: Sistema?; for: packed lunch,
      school lunch
    bento box, tiffin; brands: Bentgo, Yumbox; kinds: lunch box
    lunch bag, lunch tote; for: packed lunch
    water bottle, drink bottle, sports bottle, canteen, flask?; brands: Nalgene, Hydro Flask, Owala, Sigg, CamelBak?,
      S'well, Frank Green, Klean Kanteen, Stanley?, Yeti?
    protein shaker, shaker bottle, blender bottle
    thermos, flask, vacuum flask, thermos flask, thermal flask, thermal bottle, vacuum bottle; brands: Stanley?;
      for: keep drinks hot, hot drink, keep coffee hot, keep soup warm
    water filter jug, water filter pitcher, filter jug; brands: Brita, ZeroWater
    water filter, Brita filter, water filter cartridges; brands: Maxtra
    jars, glass jars; brands: Le Parfait
    crock, earthenware jar, stoneware jar, crock pot?
    mason jars, canning jars, preserving jars, jam jars, Kilner jars; brands: Kilner, Weck, Ball jars, Fowlers;
      kinds: jars
    spice jars, spice bottles; kinds: jars
    jar lids, canning lids
    cookie jar, biscuit tin, biscuit barrel, cookie tin, biscuit jar
    canisters, storage jars
    cereal container, cereal dispenser
    bread box, bread bin, bread crock
    tea caddy, tea tin
    cake carrier, cake box, cake keeper
    oil dispenser, oil bottle, oil pourer
    ice cube tray, ice tray, ice molds, ice moulds
    popsicle molds, ice lolly moulds, ice pop molds, icy pole moulds
    food bags, food storage bags, gallon bags, quart bags, slider bags, storage bags?, gallon storage bags,
      quart storage bags, zipper storage bags, slider storage bags; brands: Ziploc?
    freezer bags; kinds: food bags
    sandwich bags, snack bags, baggies; kinds: food bags
    Ziploc bags, zip-lock bags, resealable bags, snap lock bags, zipper bags, reclosable bags, double zipper bags;
      brands: Ziploc, Ziplock, Stasher; kinds: food bags
    oven bags, roasting bags; kinds: food bags
    bag clips, chip clips, food clips; brands: Klippits
    food covers, bowl covers`,
  },
  {
    category: 'kitchenware',
    kinds: 'food wrap',
    entries: `
    aluminum foil, aluminium foil, tin foil, foil, kitchen foil, silver foil, alfoil, silver paper;
      brands: Reynolds Wrap, Bacofoil, Reynolds?; for: wrap food
    plastic wrap, cling film, Saran wrap, cling wrap, Glad wrap, food film, cling; brands: Press'n Seal;
      for: wrap food
    parchment paper, baking paper, baking parchment, greaseproof paper, parchment, greaseproof; brands: Glad Bake;
      kinds: baking
    wax paper, waxed paper, greaseproof paper?
    beeswax wraps, wax wraps
    freezer paper, butcher paper?`,
  },
];
