import type { Topic } from './topic';

/** The kinds that several topics share. A narrower kind stands in its own topic, like any other entry. */
export const BROAD_KINDS: Topic = [
  {
    category: 'household',
    entries: `
    cleaning supplies, cleaning, cleaning products, cleaning materials, cleaners
    laundry supplies, laundry, washing?
    DIY supplies, DIY, home improvement, home repair
    tools; kinds: DIY
    hardware, fixings, fasteners, ironmongery; kinds: DIY
    decorating supplies, decorating, painting and decorating, painting?; kinds: DIY
    plumbing supplies, plumbing; kinds: DIY
    electrical supplies, electrical, electrics
    batteries; brands: Duracell, Energizer, Eveready, Rayovac, Varta, Eneloop
    light bulbs, bulbs, light globes, globes?; kinds: lighting; brands: Osram, Sylvania, Philips Hue
    lighting, lights
    first aid supplies, first aid, medical supplies, medical
    medicine, medication, meds, drugs, pharmacy, remedies, pills?, tablets?; kinds: first aid
    safety equipment, safety, protective gear, PPE
    emergency supplies, emergency, emergency kit
    linens
    bedding, bed linen, bedclothes, manchester?; kinds: linens
    bathroom supplies
    home decor, decor, decorations
    sewing supplies, sewing, haberdashery, mending
    gardening supplies, gardening, yard work`,
  },
  {
    category: 'kitchenware',
    entries: `
    kitchenware, kitchen equipment, cooking equipment, cooking?
    baking supplies, baking`,
  },
  {
    category: 'stationery',
    entries: `
    stationery, office supplies, stationary?
    school supplies; kinds: stationery
    art supplies, art materials, art?, painting?
    craft supplies, crafts, crafting, arts and crafts
    gift wrapping supplies, gift wrapping, present wrapping, wrapping`,
  },
  {
    category: 'cosmetics',
    entries: `
    beauty products, beauty, cosmetics
    makeup; kinds: beauty
    skincare; kinds: beauty
    hair care, hair products, hair styling; kinds: beauty
    nail care, manicure, pedicure; kinds: beauty
    fragrance, scent; kinds: beauty
    toiletries, personal care, hygiene products, hygiene`,
  },
  {
    category: 'storageBox',
    entries: `
    documents, paperwork, docs, important papers, papers?, records?
    keepsakes, mementos, memorabilia, memories, sentimental items
    packing supplies, packing materials, packaging, moving supplies, packing`,
  },
  { category: 'seasonal', season: 'winter', entries: 'winter gear, winter, cold weather gear, cold weather' },
  { category: 'seasonal', season: 'summer', entries: 'summer gear, summer, hot weather' },
  { category: 'seasonal', season: 'summer', entries: 'beach gear, beach, seaside' },
  {
    category: 'seasonal',
    season: 'holidays',
    entries: `
    Christmas, Xmas, Chrimbo, Chrissy
    Halloween
    Easter`,
  },
  {
    entries: `
    food, groceries
    drinks, beverages; kinds: food
    clothes, clothing, apparel, garments
    shoes, footwear
    fashion accessories
    jewelry, jewellery, jewels
    bags
    electronics, tech, gadgets, devices, electricals?
    appliances
    furniture
    toys
    games
    books, reading
    musical instruments, instruments, music?
    sports equipment, sports, sporting goods
    camping gear, camping
    travel gear, travel, traveling, travelling, vacation, holiday?
    baby gear, baby, infant, newborn
    pet supplies, pets
    car supplies, car, auto, automotive, vehicle
    party supplies, party`,
  },
];
