import type { Topic } from './topic';

/** Snacks, sweets, tea and coffee, soft drinks and alcohol. */
export const SNACKS_AND_DRINKS: Topic = [
  {
    kinds: 'food',
    entries: `
    snacks, nibbles, munchies, treats
    dessert, pudding, afters
    custard, custard powder; brands: Ambrosia; kinds: dessert
    chocolate mousse; kinds: dessert
    Jell-O, jelly, gelatin dessert, jelly crystals, gelatin?; kinds: dessert
    rice pudding, creamed rice; kinds: dessert
    meringues; kinds: dessert`,
  },
  {
    kinds: 'snacks',
    entries: `
    potato chips, crisps, chips, potato crisps; brands: Pringles, Lay's, Ruffles, Kettle Chips, Tyrrells, Walkers?,
      Smith's, Red Rock Deli
    tortilla chips, corn chips, nachos; brands: Doritos, Tostitos; kinds: crisps
    cheese puffs; brands: Cheetos, Wotsits, Twisties; kinds: crisps
    popcorn, popping corn
    pretzels
    pork rinds, pork scratchings
    crackers, saltines, water biscuits, cream crackers; brands: Ritz, Triscuit, Cheez-It, Jatz, Goldfish?,
      Wheat Thins, Jacob's?, Sao, Vita-Weat
    crispbread; brands: Ryvita; kinds: crackers
    oatcakes; kinds: crackers
    rice cakes
    breadsticks, grissini
    trail mix, scroggin
    fruit snacks, fruit leather, fruit roll-ups
    granola bars, cereal bars, muesli bars, snack bars, flapjacks; brands: Nature Valley, Nutri-Grain
    protein bars, energy bars; brands: Clif
    cookies, biscuits, bikkies, biccies; brands: Oreos, McVitie's, Hobnobs, Tim Tams, Arnott's, Chips Ahoy, Biscoff,
      Jaffa Cakes
    digestives, digestive biscuits, graham crackers; kinds: cookies
    gingersnaps, ginger nuts; kinds: cookies
    custard creams; kinds: cookies
    shortbread; kinds: cookies
    ladyfingers, sponge fingers, savoiardi; kinds: cookies
    wafers; kinds: cookies
    candy, sweets, lollies, confectionery, sweeties, treats?, bonbons?; brands: Skittles, Starburst
    candy apples, toffee apples; kinds: candy`,
  },
  {
    kinds: 'candy',
    entries: `
    chocolate, chocs, choccy; brands: Cadbury, Lindt, Hershey's, Ferrero Rocher, Maltesers, M&M's, Quality Street,
      Reese's, Ghirardelli, Milka
    chocolate bars, candy bars; brands: KitKat, Snickers, Twix, Mars bar, Dairy Milk, Toblerone; kinds: chocolate
    dark chocolate, plain chocolate, bittersweet chocolate; kinds: chocolate
    chocolate coins; kinds: chocolate
    peanut butter cups; kinds: chocolate
    chocolate buttons; kinds: chocolate
    gummies, gummy bears, jelly sweets; brands: Haribo, Jelly Babies, Wine Gums
    jelly beans; brands: Jelly Belly
    lollipops, suckers?, lollies?; brands: Chupa Chups
    hard candy, boiled sweets; brands: Werther's, Jolly Rancher
    cotton candy, candy floss, fairy floss
    toffee, caramels, taffy
    fudge
    nougat
    truffles; kinds: chocolate
    licorice, liquorice; brands: Twizzlers
    marshmallows
    candy canes
    Turkish delight
    mints, breath mints, peppermints; brands: Tic Tac, Altoids, Mentos
    chewing gum, gum, bubble gum; brands: Wrigley's`,
  },
  {
    kinds: 'drinks',
    entries: `
    hot drinks, brew?, cuppa?
    tea, tea bags; brands: Twinings, PG Tips, Tetley, Lipton, Typhoo, Dilmah, Yorkshire Tea, Bushells, Bigelow, T2;
      kinds: hot drinks; for: cuppa
    loose leaf tea, tea leaves, loose tea; kinds: tea
    black tea, English breakfast, builder's tea; kinds: tea
    Earl Grey; kinds: black tea
    green tea, sencha; kinds: tea
    matcha; kinds: green tea
    chai; kinds: tea
    herbal tea, tisane, herb tea; brands: Pukka; kinds: tea
    chamomile tea, camomile tea, chamomile, camomile; kinds: herbal tea
    peppermint tea, mint tea; kinds: herbal tea
    rooibos, redbush; kinds: herbal tea
    coffee, java; brands: Lavazza, Illy, Folgers, Maxwell House, Douwe Egberts, Starbucks?; kinds: hot drinks;
      for: caffeine
    coffee beans, espresso beans; kinds: coffee
    ground coffee, coffee grounds, filter coffee; kinds: coffee
    instant coffee, coffee granules; brands: Nescafé, Kenco, Moccona; kinds: coffee
    coffee pods, coffee capsules, K-Cups, Nespresso pods, Nespresso capsules; brands: Nespresso?, Tassimo?;
      kinds: coffee
    decaf, decaffeinated coffee; kinds: coffee
    coffee creamer, creamer, coffee whitener; brands: Coffee-Mate
    hot chocolate, drinking chocolate, hot cocoa, cocoa?; brands: Swiss Miss, Nesquik; kinds: hot drinks
    malted milk, malt drink; brands: Horlicks, Ovaltine, Milo?; kinds: hot drinks
    plant milk, non-dairy milk, dairy-free milk, milk?; brands: Alpro
    oat milk; brands: Oatly; kinds: plant milk
    soy milk, soya milk; kinds: plant milk
    almond milk; kinds: plant milk
    water, bottled water, mineral water, drinking water, spring water; brands: Evian, Volvic, Dasani
    sparkling water, soda water, club soda, seltzer, fizzy water, carbonated water; brands: Perrier, San Pellegrino,
      LaCroix; kinds: water
    coconut water
    juice, fruit juice; brands: Tropicana, Ocean Spray
    orange juice, OJ; kinds: juice
    apple juice; kinds: juice
    juice boxes, juice cartons; brands: Capri-Sun, Fruit Shoot; kinds: juice
    cordial, fruit squash, orange squash, squash?; brands: Ribena, Robinsons, Vimto, Cottee's
    smoothies
    milkshake, shake?
    iced tea, ice tea; brands: Snapple
    kombucha
    soda, soft drinks, fizzy drinks, soda pop, carbonated drinks, pop?; brands: Fanta, Dr Pepper, Mountain Dew,
      Irn-Bru, Schweppes
    cola, Coke, Coca-Cola; brands: Pepsi; kinds: soda
    lemonade; brands: Sprite, 7UP; kinds: soda
    ginger ale; brands: Canada Dry; kinds: soda
    ginger beer; kinds: soda
    root beer; kinds: soda
    tonic water, tonic, mixers?; brands: Fever-Tree; kinds: soda
    energy drinks; brands: Red Bull, Monster?
    sports drinks, electrolyte water, electrolyte drinks; brands: Gatorade, Powerade, Lucozade
    fruit punch, punch?
    eggnog
    alcohol, booze, alcoholic drinks, grog, liquor?, alcoholic beverages, adult drinks`,
  },
  {
    kinds: 'alcohol',
    entries: `
    beer; brands: BrewDog, Coopers?
    lager, pilsner; brands: Budweiser, Bud Light, Heineken, Stella Artois, Peroni, Coors, Carlsberg, Corona?;
      kinds: beer
    ale, pale ale, IPA; kinds: beer
    stout; brands: Guinness; kinds: beer
    cider, hard cider; brands: Strongbow, Magners, Kopparberg
    hard seltzer; brands: White Claw
    wine, vino, plonk
    red wine; kinds: wine
    white wine; kinds: wine
    rosé wine, rosé?; kinds: wine
    boxed wine, cask wine; kinds: wine
    mulled wine, glühwein; kinds: wine
    sparkling wine, bubbly, fizz; kinds: wine
    champagne, champers; brands: Moët, Veuve Clicquot, Bollinger, Dom Pérignon; kinds: sparkling wine
    prosecco; kinds: sparkling wine
    cava; kinds: sparkling wine
    Merlot; kinds: red wine
    Cabernet Sauvignon, Cabernet, cab sav; kinds: red wine
    Pinot Noir; kinds: red wine
    Shiraz, Syrah; kinds: red wine
    Malbec; kinds: red wine
    Rioja; kinds: red wine
    Chianti; kinds: red wine
    Bordeaux, claret; kinds: red wine
    Chardonnay; kinds: white wine
    Sauvignon Blanc, sav blanc; kinds: white wine
    Pinot Grigio, Pinot Gris; kinds: white wine
    Riesling; kinds: white wine
    port wine, tawny port, port?; kinds: wine
    sherry; kinds: wine
    vermouth
    sake, rice wine
    spirits, liquor, hard liquor
    whiskey, whisky; brands: Jameson, Jack Daniel's; kinds: spirits
    Scotch whisky, single malt, Scotch?; brands: Johnnie Walker, Glenfiddich, Glenlivet, Macallan, Laphroaig;
      kinds: whiskey
    bourbon; brands: Jim Beam, Maker's Mark; kinds: whiskey
    vodka; brands: Smirnoff, Absolut, Grey Goose, Tito's; kinds: spirits
    gin; brands: Tanqueray, Bombay Sapphire, Hendrick's, Gordon's?; kinds: spirits
    rum; brands: Bacardi, Captain Morgan, Bundaberg, Malibu?; kinds: spirits
    tequila; brands: Jose Cuervo; kinds: spirits
    mezcal; kinds: spirits
    cocktail bitters, bitters; brands: Angostura
    brandy, cognac; brands: Hennessy, Courvoisier; kinds: spirits
    liqueur; brands: Baileys, Kahlúa, Cointreau, Amaretto, Disaronno, Aperol, Campari, Pimm's, Limoncello,
      Jägermeister; kinds: spirits`,
  },
];
