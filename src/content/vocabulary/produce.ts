import type { Topic } from './topic';

/** Fruit, vegetables, herbs, spices, pulses, nuts and seeds. */
export const PRODUCE: Topic = [
  {
    kinds: 'food',
    entries: `
    fruit
    vegetables, veg, veggies
    seasoning, herbs and spices, flavoring, flavouring; brands: McCormick, Schwartz, MasterFoods, Old Bay
    herbs; kinds: seasoning
    spices; kinds: seasoning
    pulses, legumes
    nuts; kinds: snacks
    edible seeds, mixed seeds, seeds?
    salt, table salt, cooking salt; brands: Saxa; kinds: seasoning
    sea salt, salt flakes; brands: Maldon; kinds: salt
    MSG, monosodium glutamate; kinds: seasoning`,
  },
  {
    kinds: 'fruit',
    entries: `
    apples; brands: Granny Smith, Pink Lady, Braeburn, Bramley, Honeycrisp
    pears
    bananas
    plantains
    grapes
    citrus fruit, citrus
    oranges; kinds: citrus
    mandarins, tangerines, clementines, satsumas, easy peelers; kinds: oranges
    lemons; kinds: citrus
    limes; kinds: citrus
    grapefruit; kinds: citrus
    berries
    strawberries; kinds: berries
    raspberries; kinds: berries
    blueberries; kinds: berries
    blackberries; kinds: berries
    cranberries; kinds: berries
    blackcurrants; kinds: berries
    gooseberries; kinds: berries
    cherries
    peaches
    nectarines
    plums
    apricots
    melon
    watermelon; kinds: melon
    cantaloupe, rockmelon, muskmelon; kinds: melon
    honeydew; kinds: melon
    pineapple
    mangoes
    papaya, pawpaw
    kiwi fruit, kiwi, Chinese gooseberry
    passion fruit
    pomegranate
    figs
    persimmons, Sharon fruit
    guava
    lychees, litchis
    coconut
    rhubarb
    avocados, avo, avocado pear
    dried fruit; kinds: baking ingredients, snacks
    raisins; brands: Sun-Maid; kinds: dried fruit
    sultanas, golden raisins; kinds: raisins
    currants; kinds: dried fruit
    prunes, dried plums; kinds: dried fruit
    Medjool dates, pitted dates, dates?; kinds: dried fruit`,
  },
  {
    kinds: 'vegetables',
    entries: `
    potatoes, spuds, taters, tatties; brands: Maris Piper, Yukon Gold
    baked potatoes, jacket potatoes; kinds: potatoes
    sweet potatoes, kumara, yams, kumera
    carrots
    parsnips
    turnips
    rutabaga, swede, neeps, yellow turnip
    beets, beetroot
    radishes, daikon, mooli
    celeriac, celery root
    onions
    spring onions, scallions, green onions, salad onions, shallots?; kinds: onions
    shallots, eschalots; kinds: onions
    leeks
    garlic, garlic cloves, garlic bulbs
    tomatoes
    cucumber, cukes
    bell peppers, capsicum, sweet peppers, red peppers, green peppers, peppers?
    chili peppers, chilli peppers, chillies, chilli, chili, chiles, hot peppers
    jalapeños; kinds: chili peppers
    zucchini, courgettes, marrow
    eggplant, aubergine, brinjal
    squash
    butternut squash, butternut pumpkin, butternut; kinds: squash
    pumpkin; kinds: squash
    broccoli
    broccolini, Tenderstem; kinds: broccoli
    cauliflower, cauli
    cabbage
    Brussels sprouts, sprouts
    bok choy, pak choi
    salad, salad leaves, salad greens, mixed leaves
    lettuce; kinds: salad
    romaine, cos lettuce, romaine lettuce; kinds: lettuce
    arugula, rocket leaves, roquette, rocket?; kinds: salad
    watercress, cress; kinds: salad
    endive, chicory, witlof; kinds: salad
    spinach
    kale, cavolo nero
    chard, Swiss chard, silverbeet
    collard greens, spring greens, collards
    celery
    asparagus
    artichokes
    fennel
    okra
    mushrooms
    corn, sweetcorn, maize, corn on the cob
    peas, garden peas, petits pois
    snow peas, mangetout; kinds: peas
    sugar snap peas, snap peas, sugar snaps
    green beans, string beans, French beans, runner beans
    bean sprouts`,
  },
  {
    kinds: 'herbs',
    entries: `
    basil
    parsley
    cilantro, coriander
    fresh mint, mint leaves, mint?
    rosemary
    thyme
    oregano
    marjoram
    dried sage, sage leaves, sage?
    dill
    chives
    tarragon
    bay leaves
    lemongrass
    mixed herbs, Italian seasoning, herbes de Provence`,
  },
  {
    kinds: 'spices',
    entries: `
    pepper, black pepper, peppercorns, ground pepper
    cinnamon, cinnamon sticks
    nutmeg
    cloves
    ginger, root ginger, gingerroot
    allspice
    mixed spice, pumpkin pie spice, pumpkin spice
    cumin, jeera
    turmeric, haldi
    paprika, pimentón
    chili powder, chilli powder
    cayenne, cayenne pepper, red pepper?, ground red pepper
    chili flakes, chilli flakes, red pepper flakes, crushed chillies
    curry powder
    garam masala
    cardamom, cardamom pods
    star anise, aniseed, anise
    saffron
    five spice
    sumac
    za'atar
    caraway`,
  },
  {
    kinds: 'pulses',
    entries: `
    beans
    baked beans; kinds: beans, canned food
    kidney beans; kinds: beans
    black beans; kinds: beans
    lima beans, butter beans; kinds: beans
    fava beans, broad beans; kinds: beans
    navy beans, haricot beans; kinds: beans
    cannellini beans, cannellini; kinds: beans
    pinto beans; kinds: beans
    black-eyed peas, black-eyed beans; kinds: beans
    soybeans, soya beans, edamame; kinds: beans
    chickpeas, garbanzo beans, garbanzos
    lentils, dal, dhal
    split peas`,
  },
  {
    kinds: 'nuts',
    entries: `
    almonds
    walnuts
    peanuts, groundnuts, monkey nuts
    cashews, cashew nuts
    pistachios
    hazelnuts, filberts
    pecans
    macadamias
    Brazil nuts
    pine nuts, pine kernels
    chestnuts`,
  },
  {
    kinds: 'edible seeds',
    entries: `
    sesame seeds
    chia seeds, chia
    flaxseed, linseed
    pumpkin seeds, pepitas
    sunflower seeds
    poppy seeds`,
  },
];
