/** Titles, each with the entries of the vocabulary whose members stand under it. */
export type KindGroups = Readonly<Record<string, readonly string[]>>;

export const HOUSEHOLD_KINDS: KindGroups = {
  Cleaning: ['cleaning supplies'],
  Laundry: ['laundry supplies', 'sewing supplies'],
  Tools: ['DIY supplies'],
  'Batteries and bulbs': ['batteries', 'lighting', 'electrical supplies'],
  'First aid': ['first aid supplies'],
  Bathroom: ['bathroom supplies'],
  Linens: ['linens'],
  Decor: ['home decor'],
  Garden: ['gardening supplies'],
};

export const COSMETIC_KINDS: KindGroups = {
  Makeup: ['makeup'],
  Skin: ['skincare'],
  Hair: ['hair care'],
  Nails: ['nail care'],
  Fragrance: ['fragrance'],
  Toiletries: ['toiletries'],
};

/** Things that are in use all year in many homes, by the season that they come out for where they are put away. */
export const SEASON_LEANINGS: KindGroups = {
  Winter: [
    'sweaters',
    'sweatshirts',
    'outerwear',
    'boots',
    'slippers',
    'tights',
    'duvet',
    'blanket',
    'hot water bottle',
    'humidifier',
  ],
  Summer: [
    'shorts',
    'tank top',
    'outdoor living',
    'patio furniture',
    'camping gear',
    'gardening supplies',
    'lawn games',
  ],
  Holidays: ['gift wrapping supplies'],
};

/** Categories that are proposed when many things without one share their kind. */
export const PROPOSED_CATEGORIES: KindGroups = {
  Food: ['food'],
  Clothes: ['clothes', 'shoes', 'fashion accessories'],
  Toys: ['toys', 'games'],
  Books: ['books'],
  Electronics: ['electronics'],
  Sports: ['sports equipment'],
  Camping: ['camping gear'],
  Jewelry: ['jewelry'],
  Pets: ['pet supplies'],
  Baby: ['baby gear'],
  Furniture: ['furniture'],
  Instruments: ['musical instruments'],
};
