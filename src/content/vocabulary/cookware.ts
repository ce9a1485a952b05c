import type { Topic } from './topic';

/** Pots, pans, bakeware and small kitchen appliances. */
export const COOKWARE: Topic = [
  {
    category: 'kitchenware',
    kinds: 'kitchenware',
    entries: `
    cookware, pots and pans, pan set, cooking things; brands: Le Creuset, Tefal, T-fal, All-Clad, Calphalon, Circulon,
      Scanpan, GreenPan, HexClad, Farberware, ProCook, Anolon
    bakeware, baking tins, baking pans; brands: Nordic Ware; kinds: baking
    ovenware, oven-to-table ware; brands: Pyrex, CorningWare, Emile Henry; kinds: cookware
    baking tools, baking equipment, baking utensils; kinds: baking
    cake decorating supplies, cake decorating; brands: Wilton; kinds: baking
    kitchen appliances, small appliances, kitchen gadgets?, kitchen machines; brands: Breville, Cuisinart,
      Russell Hobbs, Morphy Richards, Hamilton Beach, Smeg, Ninja?, Sunbeam?, Sage?; kinds: appliances`,
  },
  {
    category: 'kitchenware',
    kinds: 'cookware',
    entries: `
    pans
    pots, cooking pots
    frying pan, skillet, frypan; brands: Tefal?, T-fal?, Always Pan; kinds: pans; for: fry
    cast iron skillet, cast iron pan, cast iron; brands: Lodge?; kinds: frying pan
    crepe pan, pancake pan; kinds: frying pan
    omelette pan, omelet pan; kinds: frying pan
    sauté pan; kinds: pans
    saucepan, stewpan, pot?; kinds: pans, pots; for: boil
    milk pan; kinds: saucepan
    wok, stir-fry pan, kadai, karahi; kinds: pans; for: stir fry
    stockpot, soup pot, stew pot, pasta pot, cauldron, soup kettle; kinds: pots
    Dutch oven, cocotte, French oven, cast iron casserole; brands: Staub, Le Creuset?; kinds: pots, casserole dish
    casserole dish, casserole, casserole pot, Dutch oven?; brands: Le Creuset?; kinds: ovenware
    baking dish, oven dish, ovenproof dish, lasagna dish, lasagne dish, gratin dish, 9x13, casserole?;
      brands: Pyrex?; kinds: ovenware, bakeware
    roasting pan, roasting tin, roasting tray, roasting dish, roaster; kinds: ovenware, pans; for: roast
    grill pan, griddle pan, griddle, tawa; kinds: pans
    paella pan; kinds: pans
    preserving pan, jam pan, maslin pan; kinds: pans
    double boiler, bain-marie
    steamer basket, bamboo steamer, steamer insert, steamer?
    pressure cooker; brands: Prestige?, Hawkins, Presto?
    tagine, tajine
    egg poacher, poacher
    pot lids, pan lids, saucepan lids, lids?
    splatter guard, splatter screen
    fondue set, fondue pot
    pizza stone, baking stone, pizza steel`,
  },
  {
    category: 'kitchenware',
    kinds: 'bakeware',
    entries: `
    baking sheet, baking tray, cookie sheet, sheet pan, oven tray, cookie tray
    cake pan, cake tin, cake mold, cake mould, sandwich tin
    springform pan, springform tin, springform; kinds: cake pan
    Bundt pan, Bundt tin, tube pan, ring tin; kinds: cake pan
    muffin tin, muffin pan, muffin tray, cupcake tray, cupcake pan, cupcake tin, bun tin, Yorkshire pudding tin,
      Yorkshire pud tin, Yorkshire pudding tray, patty tin
    loaf pan, loaf tin, bread pan, bread tin
    pie dish, pie plate, pie tin, pie pan
    tart tin, tart pan, flan tin, flan dish, quiche dish
    brownie pan, brownie tin, traybake tin, slice tin
    jelly roll pan, Swiss roll tin
    pizza tray, pizza pan
    ramekins, soufflé dishes, custard cups
    pudding basin, pudding bowl
    silicone molds, silicone moulds, molds?, moulds?
    jelly mould, Jell-O mold, jelly mold
    cooling rack, wire rack, cake rack
    baking mat, pastry mat; brands: Silpat`,
  },
  {
    category: 'kitchenware',
    kinds: 'baking tools',
    entries: `
    mixing bowls; brands: Mason Cash; kinds: bowls
    rolling pin; for: roll pastry, roll dough
    cookie cutters, biscuit cutters, pastry cutters
    pastry brush, basting brush
    dough scraper, bench scraper, pastry scraper
    dough hook
    proofing basket, proving basket, banneton
    pie weights, baking beans; for: blind bake
    flour sifter, sifter; kinds: sieve
    cupcake liners, cupcake cases, muffin cases, muffin liners, cake cases, baking cups, patty pans
    piping bags, pastry bags, icing bags; kinds: cake decorating
    piping tips, piping nozzles, icing nozzles; kinds: cake decorating
    offset spatula, icing spatula, palette knife?; kinds: cake decorating
    cake boards, cake drums; kinds: cake decorating
    kitchen torch, culinary torch, cook's blowtorch, butane torch, blowtorch?; for: crème brûlée
    measuring cups; for: measure
    measuring spoons; for: measure
    measuring jug, liquid measuring cup, measuring cup?; brands: Pyrex?; kinds: jug; for: measure
    kitchen scale, food scale, baking scale, cooking scale, weighing scales?, scales?, balance?, weighing machine?;
      brands: Salter?, Escali; for: weigh, weigh flour`,
  },
  {
    category: 'kitchenware',
    kinds: 'kitchen appliances',
    entries: `
    kettle, tea kettle, electric kettle, electric jug, jug?, water boiler, billy?, boiler?; brands: Russell Hobbs?,
      Fellow Stagg, Breville?; for: boil water, make tea, hot water
    tea urn, hot water urn, hot water dispenser, urn?
    toaster; brands: Dualit; for: toast
    toaster oven, mini oven, convection oven, countertop oven
    halogen oven
    pizza oven; brands: Ooni, Gozney
    microwave, microwave oven; for: reheat, defrost
    blender, liquidizer, liquidiser, smoothie maker, mixie, mixer grinder; brands: NutriBullet, Vitamix, Blendtec,
      Magic Bullet, Ninja?, Oster?, Osterizer, Preethi; for: smoothie, puree
    hand blender, immersion blender, stick blender, stick mixer; brands: Bamix, Braun?; kinds: blender
    food processor; brands: Magimix, Thermomix, Cuisinart?, Thermie
    food chopper, chopper, mini chopper, vegetable chopper; brands: Slap Chop
    mixer, food mixer, electric mixer, cake mixer; kinds: baking
    stand mixer, Mixmaster; brands: KitchenAid, Kenwood; kinds: mixer
    hand mixer, electric whisk, electric beater; kinds: mixer
    juicer, juice extractor; brands: Hurom
    air fryer; brands: Cosori, Actifry, Ninja?, Instant Vortex
    deep fryer, deep fat fryer, fryer, chip pan
    slow cooker, Crock-Pot
    multicooker, Instant Pot, cooker?; brands: Ninja Foodi, Instapot; kinds: pressure cooker
    rice cooker, rice steamer, rice maker; brands: Zojirushi, Cuckoo?, Tiger?
    food steamer, vegetable steamer, steamer?
    egg cooker, egg boiler
    sous vide, immersion circulator, sous vide cooker; brands: Anova
    bread maker, bread machine; brands: Panasonic?; kinds: baking
    waffle maker, waffle iron
    sandwich maker, toastie maker, sandwich toaster, toastie machine, jaffle maker, jaffle iron, toastie press,
      toasted sandwich maker, grilled cheese maker, toastie iron; brands: Breville?
    panini press, sandwich press, panini maker; kinds: sandwich maker
    electric grill, contact grill, health grill; brands: George Foreman, Griddler
    electric skillet, electric frypan, electric frying pan; kinds: frying pan
    raclette, raclette grill
    rotisserie
    crepe maker, pancake maker
    pie maker
    ice cream maker, ice cream machine; brands: Ninja Creami
    ice maker, ice machine
    pasta machine, pasta maker, pasta roller; brands: Marcato, Imperia
    popcorn maker, popcorn machine, popcorn popper
    yogurt maker, yoghurt maker
    soup maker
    chocolate fountain
    dehydrator, food dehydrator
    meat grinder, mincer, grinder?
    meat slicer, deli slicer
    hot plate, portable hob, portable cooktop, electric burner
    food warmer, warming tray, chafing dish
    vacuum sealer; brands: FoodSaver; kinds: food storage
    soda maker, SodaStream, sparkling water maker, soda siphon; brands: Aarke`,
  },
  {
    category: 'kitchenware',
    kinds: 'kitchenware',
    entries: `
    coffee equipment, coffee gear, barista tools
    coffee maker, coffee machine, coffee pot?; brands: Mr Coffee, Moccamaster, De'Longhi; kinds: kitchen appliances,
      coffee equipment; for: make coffee
    espresso machine, espresso maker; brands: Gaggia, Barista Express, Bambino, De'Longhi?, Breville?, Sage?;
      kinds: coffee maker
    pod coffee machine, capsule coffee machine, Nespresso machine; brands: Nespresso, Keurig, Tassimo, Dolce Gusto;
      kinds: coffee maker
    French press, cafetière, coffee press, coffee plunger; brands: Bodum; kinds: coffee maker; for: make coffee
    moka pot, stovetop espresso maker; brands: Bialetti; kinds: coffee maker
    percolator, coffee percolator; kinds: coffee maker
    AeroPress; kinds: coffee maker
    coffee dripper, pour-over; brands: Chemex, Hario, V60; kinds: coffee maker
    coffee grinder, coffee mill, burr grinder, grinder?; brands: Baratza; kinds: coffee equipment
    coffee filters, filter papers; brands: Melitta; kinds: coffee equipment
    coffee tamper, tamper; kinds: coffee equipment
    milk frother, frother, milk foamer; brands: Aeroccino, Aerolatte; kinds: coffee equipment`,
  },
];
