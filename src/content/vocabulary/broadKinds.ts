import type { Topic } from './topic';

/** The kinds that several topics share. A narrower kind stands in its own topic, like any other entry. */
export const BROAD_KINDS: Topic = [
  {
    category: 'household',
    entries: `
    cleaning supplies, cleaning, cleaning products, cleaning materials, cleaners?
    laundry supplies, laundry, washing?
    DIY supplies, DIY, home improvement, home repair
    tools; kinds: DIY
    hardware, fixings, fasteners, ironmongery, nuts and bolts?; kinds: DIY
    decorating supplies, decorating, painting and decorating, painting?; kinds: DIY
    plumbing supplies, plumbing; kinds: DIY
    electrical supplies, electrical, electrics
    batteries, cells?, dry cells; brands: Duracell, Energizer, Eveready, Rayovac, Varta, Eneloop
    light bulbs, bulbs, light globes, globes?, LEDs?, lamps?; brands: Osram, Sylvania, Philips Hue; kinds: lighting;
      for: blown bulb
    lighting, lights, lamps?
    first aid supplies, first aid, medical supplies, medical
    medicine, medication, meds, drugs, pharmacy, remedies, pills?, tablets?, health; kinds: first aid
    safety equipment, safety, protective gear, PPE
    emergency supplies, emergency, emergency kit, disaster supplies, preparedness
    linens
    bedding, bed linen, bedclothes, manchester?; kinds: linens
    bathroom supplies
    home decor, decor, decorations
    sewing supplies, sewing, haberdashery, mending
    gardening supplies, gardening, yard work, garden supplies, yard supplies, lawn care, plant care`,
  },
  {
    category: 'kitchenware',
    entries: `
    kitchenware, kitchen equipment, cooking equipment, cooking?, kitchen things
    baking supplies, baking`,
  },
  {
    category: 'stationery',
    entries: `
    stationery, office supplies, stationary?, office things
    school supplies; kinds: stationery
    art supplies, art materials, art?, painting?, drawing?, coloring?, colouring?
    craft supplies, crafts, crafting, arts and crafts, hobby supplies, hobbies, making things
    gift wrapping supplies, gift wrapping, present wrapping, wrapping, wrapping things`,
  },
  {
    category: 'cosmetics',
    entries: `
    beauty products, beauty, cosmetics
    makeup, makeup things, cosmetics?; kinds: beauty
    skincare, skin products, facial, skin, face; kinds: beauty
    hair care, hair products, hair styling, hair things, hair; kinds: beauty
    nail care, manicure, pedicure, nail supplies; kinds: beauty
    fragrance, scent; kinds: beauty
    toiletries, personal care, hygiene products, hygiene, grooming?, bathroom things?, wash things`,
  },
  {
    category: 'storageBox',
    entries: `
    documents, paperwork, docs, important papers, papers?, records?, important documents, official documents, files?,
      admin
    keepsakes, mementos, memorabilia, memories, sentimental items, sentimental, sentimental things
    packing supplies, packing materials, packaging, moving supplies, packing`,
  },
  { category: 'seasonal', season: 'winter', entries: 'winter gear, winter, cold weather gear, cold weather' },
  { category: 'seasonal', season: 'summer', entries: 'summer gear, summer, hot weather' },
  { category: 'seasonal', season: 'summer', entries: 'beach gear, beach, seaside' },
  {
    category: 'seasonal',
    season: 'holidays',
    entries: `
    Christmas things, Christmas, Xmas, Chrimbo, Chrissy, Advent, Yule
    Halloween things, Halloween
    Easter things, Easter`,
  },
  {
    entries: `
    food, groceries
    drinks, beverages; kinds: food
    clothes, clothing, apparel, garments
    shoes, footwear
    fashion accessories, accessories?
    jewelry, jewellery, jewels, bling; brands: Tiffany, Swarovski
    bags, bags and luggage
    electronics, tech, gadgets, devices, electricals?, gizmos
    appliances, gizmos?
    furniture
    toys, playthings; brands: Paw Patrol, Peppa Pig, Bluey, Melissa & Doug, Mr Potato Head, My Little Pony,
      Tamagotchi, Furby
    games
    books, reading
    musical instruments, instruments, music?
    sports equipment, sports, sporting goods, sports gear
    camping gear, camping, outdoor gear, outdoor equipment, outdoors?
    travel gear, travel, traveling, travelling, vacation, holiday?
    baby gear, baby, infant, newborn
    pet supplies, pets
    car supplies, car, auto, automotive, vehicle, automobile, motorcar, ute, car care, motoring; brands: Toyota, Ford,
      Skoda, Subaru, Mazda, Nissan, Hyundai, Kia, Volkswagen, VW, BMW, Audi, Volvo, Vauxhall, Holden, Chevy, Jeep,
      Tesla, Peugeot, Renault, Mercedes, Lexus, Corolla, Camry, Hilux, RAV4, Prius, Civic, CR-V, Corsa, Qashqai,
      Fiesta?, Honda?
    party supplies, party, birthday things, entertaining`,
  },
];
