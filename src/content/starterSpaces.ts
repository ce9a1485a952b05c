/** In this order the widths fill three rows of four. */
export const STARTER_SPACES = [
  { name: 'Living room', icon: 'sofa', width: 2 },
  { name: 'Master bedroom', icon: 'double-bed', width: 2 },
  { name: 'Small room', icon: 'single-bed', width: 1 },
  { name: 'Kitchen', icon: 'stove', width: 2 },
  { name: 'Veranda', icon: 'balcony', width: 1 },
  { name: 'Entrance', icon: 'door', width: 1 },
  { name: 'Refrigerator', icon: 'fridge', width: 1 },
  { name: 'Storage', icon: 'boxes', width: 2 },
] as const;
