import type { WordList } from './wordList';

/** In no built-in category, unless the name gives a season: "Summer dresses". */
export const CLOTHING: WordList = {
  names: `
  T-shirts, shirts, blouses, sweaters, jumpers, cardigans, hoodie, sweatshirts, jacket, coat, raincoat, blazer, suit,
  dresses, skirts, pencil skirt, jeans, pants, trousers, shorts, leggings, tights, socks, underwear, bras, pajamas,
  pyjamas, bathrobe, dressing gown, slippers, shoes, sneakers, trainers, boots, rain boots, wellies, hiking boots,
  high heels, hat, baseball cap, belt, ties, silk scarf, baby clothes, school uniform, costume`,
  alsoKnown: `
  clothes, clothing, outfit, tee, top, tank top, polo, pullover, turtleneck, jersey, vest, waistcoat, gilet, anorak,
  windbreaker, tuxedo, gown, robe, nightgown, nightie, onesie, jumpsuit, romper, overalls, dungarees, tracksuit,
  sweatpants, joggers, chinos, slacks, stockings, boxers, briefs, knickers, panties, camisole, lingerie, uniform,
  loafers, pumps, heels, flats, wellingtons, shawl, poncho, headscarf, bandana, handkerchief, shoelaces, hoodies,
  onesies, nighties`,
};

/** In no built-in category: food, furniture, toys and books, pets, sports, electronics and what people carry. */
export const OTHER_THINGS: WordList = {
  names: `
  rice, pasta, spaghetti, noodles, flour, sugar, salt, pepper, spices, herbs, cereal, oats, bread, crackers, cookies,
  biscuits, cake, chocolate, candy, sweets, chips, crisps, popcorn, nuts, raisins, honey, jam, peanut butter,
  maple syrup, olive oil, vegetable oil, coconut oil, vinegar, soy sauce, ketchup, mustard, mayonnaise, baking powder,
  baking soda, yeast, stock cubes, canned tomatoes, beans, lentils, tuna, soup, coffee, coffee beans, coffee pods, tea,
  tea bags, cocoa, juice, bottled water, wine, beer, whiskey, milk, butter, cheese, yogurt, eggs, ice cream, chicken,
  frozen peas, potatoes, onions, garlic, apples, bananas, baby formula, protein powder, vitamins,

  sofa, armchair, chair, office chair, folding chairs, high chair, stool, bench, table, coffee table, desk, bed,
  mattress, crib, cot, wardrobe, dresser, chest of drawers, bookcase, shelves, cabinet, nightstand,

  toys, Lego, building blocks, dolls, dollhouse, teddy bear, stuffed animals, action figures, toy cars, train set,
  board games, jigsaw puzzle, playing cards, chess set, Play-Doh, kite, books, cookbooks, comics, magazines, guitar,
  violin, ukulele, piano, sheet music,

  dog food, cat food, dog treats, dog leash, dog lead, dog bed, cat litter, litter box, pet carrier, scratching post,
  fish tank, bird seed,

  bicycle, bike helmet, bike pump, bike lock, scooter, skateboard, roller skates, football, soccer ball, basketball,
  tennis racket, tennis balls, golf clubs, baseball bat, baseball glove, boxing gloves, yoga mat, dumbbells, kettlebell,
  resistance bands, jump rope, skipping rope, foam roller, fishing rod, tent, sleeping bag, binoculars,

  phone, phone charger, phone case, laptop, laptop charger, iPad, Kindle, headphones, earbuds, speaker, TV,
  remote control, game console, game controller, camera, tripod, keyboard, computer mouse, monitor, printer, router,
  power bank, hard drive, USB stick, memory card, smartwatch, projector, radio, travel adapter,

  keys, car keys, wallet, purse, handbag, backpack, suitcase, tote bag, gym bag, passport, driver's license,
  reading glasses, watch, necklace, bracelet, earrings, jewelry, jewellery, stroller, pushchair, car seat, diapers,
  nappies`,
  alsoKnown: `
  food, snacks, treats, drinks, fruit, vegetables, meat, fish, beef, pork, ham, bacon, sausages, turkey, salmon, pizza,
  pie, pudding, tart, muffins, buns, cookie, brownie, brownies, gingerbread, shortbread, panettone, stollen, fruitcake,
  fudge, marzipan, marshmallows, candy canes, mincemeat, stuffing, gravy, sauce, syrup, chutney, pickles, marmalade,
  salad, dinner, granola, quinoa, couscous, chickpeas, peas, corn, tomatoes, carrots, squash, melon, berries,
  strawberries, lemons, almonds, walnuts, peanuts, seeds, cinnamon, paprika, seasoning, sprinkles, sour cream,
  whipped cream, cooking oil, sunflower oil, sesame oil, water, soda, cider, ale, punch, eggnog, champagne, vodka, gin,
  rum, chocolate coins, rice paper, supplements, furniture, couch, futon, ottoman, footstool, sideboard, cupboard,
  drawers, bookshelf, sink, bean bag, playpen, game, puzzle, chess, dice, dominoes, teddy, Barbie, Nerf gun, novel,
  textbook, dictionary, movie, DVD, CD, drum, leash, collar, harness, kibble, litter, aquarium, cage, fish bowl, bike,
  ball, racket, racquet, bat, weights, weight plates, treadmill, frisbee, surfboard, kayak, golf glove, golf iron,
  goalkeeper gloves, cycling gloves, batting gloves, tent pegs, climbing rope, license plate, number plate, iPhone,
  smartphone, computer, PC, MacBook, charger, earphones, AirPods, headset, television, remote, console, controller,
  Xbox, PlayStation, Nintendo Switch, mouse, webcam, microphone, modem, scanner, drone, flash drive, SD card, e-reader,
  record player, turntable, stylus, Apple Pencil, rucksack, briefcase, luggage, eyeglasses, spectacles, wedding ring,
  engagement ring, brooch, cufflinks, credit card, cash, pram, pacifier, engine oil, motor oil, Barbies, tulip bulbs,
  flower bulbs, daffodil bulbs, plant, houseplant, rubber duck, paper bags, plastic bags, shopping bags, sleep mask`,
};
