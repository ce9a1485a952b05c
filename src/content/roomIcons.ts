import type { SPACE_ICONS } from './spaceIcons';

const ROOMS_BY_ICON = {
  sofa: ['living room'],
  'double-bed': ['bedroom', 'master bedroom'],
  'single-bed': ['guest room', "kids' room"],
  stove: ['kitchen'],
  fridge: ['refrigerator', 'freezer'],
  table: ['dining room'],
  cupboard: ['pantry'],
  door: ['hall', 'corridor'],
  balcony: ['veranda', 'balcony', 'patio', 'deck'],
  boxes: ['storage', 'storage unit'],
  bath: ['bathroom', 'en suite'],
  toilet: ['toilet room'],
  laundry: ['utility room'],
  wardrobe: ['dressing room', 'wardrobe'],
  shoes: ['mudroom'],
  desk: ['study', 'craft room'],
  books: ['library'],
  tv: ['media room', 'game room'],
  toys: ['playroom', 'nursery'],
  gym: ['home gym'],
  stairs: ['basement', 'stairs', 'under the stairs', 'landing', 'upstairs', 'downstairs'],
  attic: ['attic'],
  garage: ['garage', 'carport'],
  tools: ['workshop', 'shed'],
  garden: ['garden', 'backyard', 'front yard', 'greenhouse'],
} satisfies Partial<Record<(typeof SPACE_ICONS)[number]['key'], string[]>>;

/** The icon for a space that a list makes, by the vocabulary's first name for the room. */
export const ROOM_ICONS = new Map<string | undefined, string>(
  Object.entries(ROOMS_BY_ICON).flatMap(([icon, rooms]) => rooms.map((room) => [room, icon] as const)),
);
