/** The ids are fixed, so a built-in is known under another name too. */
export const BUILT_IN_CATEGORIES = {
  household: { id: 'c0000000-0000-4000-8000-000000000001', name: 'Household', color: '#3F8F5F' },
  seasonal: { id: 'c0000000-0000-4000-8000-000000000002', name: 'Seasonal', color: '#2F7FC1' },
  stationery: { id: 'c0000000-0000-4000-8000-000000000003', name: 'Stationery', color: '#7A5FC7' },
  cosmetics: { id: 'c0000000-0000-4000-8000-000000000004', name: 'Cosmetics', color: '#CC4F86' },
  kitchenware: { id: 'c0000000-0000-4000-8000-000000000005', name: 'Kitchenware', color: '#D2622A' },
  storageBox: { id: 'c0000000-0000-4000-8000-000000000006', name: 'Storage-box contents', color: '#8A6D3B' },
} as const;

export type BuiltInKey = keyof typeof BUILT_IN_CATEGORIES;

export const CATEGORY_COLORS = [
  { name: 'Green', color: '#3F8F5F' },
  { name: 'Blue', color: '#2F7FC1' },
  { name: 'Violet', color: '#7A5FC7' },
  { name: 'Pink', color: '#CC4F86' },
  { name: 'Orange', color: '#D2622A' },
  { name: 'Brown', color: '#8A6D3B' },
  { name: 'Teal', color: '#1D8A8A' },
  { name: 'Red', color: '#C53D3D' },
  { name: 'Olive', color: '#7C8425' },
  { name: 'Slate', color: '#5C6B7E' },
] as const;
