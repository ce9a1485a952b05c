import type { Topic } from './topic';

/** Crockery, cutlery, glasses and barware. */
export const TABLEWARE: Topic = [
  {
    category: 'kitchenware',
    kinds: 'kitchenware',
    entries: `
    tableware; for: set the table, lay the table
    barware, bar tools, cocktail set, bar accessories`,
  },
  {
    category: 'kitchenware',
    kinds: 'tableware',
    entries: `
    dishes, crockery, dinnerware, dishware, plates and bowls; brands: Corelle, Denby, Fiestaware, Portmeirion,
      Emma Bridgewater, Villeroy & Boch, Maxwell & Williams, Pfaltzgraff
    cutlery, silverware, flatware, knives and forks, eating utensils, utensils?, tableware?, silver?; brands: Oneida,
      Viners
    drinkware, glasses and mugs
    serveware, serving ware
    salt and pepper shakers, salt and pepper pots, cruet, cruet set, condiment set
    salt shaker, salt cellar, salt pot, salt pig
    pepper shaker, pepper pot
    pepper mill, pepper grinder
    salt mill, salt grinder
    napkins, serviettes, table napkins
    napkin rings, serviette rings
    placemats, table mats
    coasters, drink mats, beer mats
    trivet, pot stand, pan stand; for: hot pan
    toast rack
    straws, drinking straws
    toothpicks, cocktail sticks, cocktail picks
    paper plates, disposable plates; brands: Dixie, Chinet; kinds: plates, party supplies
    paper cups, disposable cups, Solo cups; kinds: cups, party supplies
    tea infuser, tea strainer, tea ball, sieve?`,
  },
  {
    category: 'kitchenware',
    kinds: 'dishes',
    entries: `
    dinner set, dinner service, dinnerware set
    china, fine china, bone china, chinaware, porcelain?; brands: Wedgwood, Royal Doulton, Royal Albert, Spode,
      Noritake, Lenox, Limoges, Royal Worcester, Minton
    plates
    dinner plates; kinds: plates
    side plates, salad plates, dessert plates, tea plates, bread plates; kinds: plates
    charger plates, underplates; kinds: plates
    bowls
    cereal bowls, breakfast bowls; kinds: bowls
    soup bowls, soup plates; kinds: bowls
    pasta bowls; kinds: bowls
    noodle bowls, ramen bowls; kinds: bowls
    saucers
    egg cups
    tea set, tea service
    teapot; brands: Brown Betty
    coffee pot`,
  },
  {
    category: 'kitchenware',
    kinds: 'serveware',
    entries: `
    serving dish, serving bowl
    salad bowl; kinds: bowls
    fruit bowl, fruit basket; kinds: bowls
    punch bowl; kinds: bowls
    platter, serving platter, serving plate, serving dish?
    serving tray, tea tray, drinks tray, salver, tray?
    cheese board, charcuterie board, serving board, grazing board
    cake stand, cake plate, cake dome
    tureen, soup tureen
    gravy boat, sauce boat, gravy jug, gravy holder, gravy dish
    butter dish, butter keeper
    sugar bowl, sugar basin, sugar pot
    pitcher, jug, water jug, ewer, carafe?, flagon
    milk jug, cream jug, cream pitcher, creamer?; kinds: jug
    carafe, decanter?
    drink dispenser, beverage dispenser
    bread basket
    salad servers, salad tongs; kinds: utensils
    cake server, cake slice, pie server; kinds: utensils`,
  },
  {
    category: 'kitchenware',
    kinds: 'cutlery',
    entries: `
    forks
    cake forks, dessert forks, pastry forks; kinds: forks
    spoons
    teaspoons, coffee spoons; kinds: spoons
    tablespoons; kinds: spoons
    dessert spoons; kinds: spoons
    soup spoons; kinds: spoons
    serving spoons; kinds: spoons, serveware
    table knives, dinner knives; kinds: knives
    steak knives; kinds: knives
    butter knife, butter spreader; kinds: knives
    chopsticks
    spork, splayd
    disposable cutlery, plastic cutlery, plastic silverware; kinds: party supplies`,
  },
  {
    category: 'kitchenware',
    kinds: 'drinkware',
    entries: `
    cups
    mugs, coffee mugs, tea mugs, beakers?; kinds: cups
    cat mug; kinds: mugs
    dog mug; kinds: mugs
    teacups, cups and saucers; kinds: cups
    coffee cups, mugs?; kinds: cups
    espresso cups, demitasse; kinds: coffee cups
    travel mug, thermal mug, insulated mug, travel cup, reusable coffee cup, KeepCup, tumbler?; brands: Contigo,
      Stanley cup, Yeti?; kinds: mugs
    drinking glasses, glassware, water glasses, juice glasses, glasses?, crystal?; brands: Duralex, Libbey, Waterford,
      Waterford crystal
    tumblers, beakers, glasses?; brands: Tervis; kinds: drinking glasses, cups
    tankard, stein, beer mug; kinds: barware`,
  },
  {
    category: 'kitchenware',
    kinds: 'drinking glasses, barware',
    entries: `
    wine glasses, stemware, goblets, chalice; brands: Riedel, Dartington
    champagne flutes, champagne glasses, prosecco glasses, flutes?
    beer glasses, pint glasses, pilsner glasses
    shot glasses
    whiskey glasses, whisky glasses, rocks glasses, lowball glasses; brands: Glencairn
    highball glasses, highballs, Collins glasses
    cocktail glasses, martini glasses, coupe glasses
    gin glasses, copa glasses
    brandy glasses, snifters
    sherry glasses, port glasses, liqueur glasses`,
  },
  {
    category: 'kitchenware',
    kinds: 'barware',
    entries: `
    corkscrew, wine opener, waiter's friend, wine key, bottle opener?, bottle screw, cork puller; for: open wine,
      open a bottle of wine
    bottle opener, beer opener, beverage opener, church key; for: open beer, open a bottle
    cocktail shaker, Boston shaker, martini shaker
    jigger, spirit measure, shot measure
    muddler
    bar spoon, swizzle sticks, drink stirrers
    ice bucket, champagne bucket, wine bucket, wine cooler?
    ice pick
    wine cooler, wine chiller, wine bucket?
    wine stopper, bottle stopper, wine saver; brands: Vacu Vin
    wine aerator, wine pourer
    corks, wine corks, stoppers?
    wine rack, bottle rack
    decanter, carafe?
    hip flask, pocket flask
    koozie, stubby holder, can cooler, beer cozy`,
  },
];
