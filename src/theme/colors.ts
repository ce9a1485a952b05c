export const colors = {
  page: '#FFF8EE',
  card: '#FFFFFF',
  border: '#E0CFA8',
  separator: '#EDE0C4',
  /** For fills only: text on it is `text`, and accent-coloured text is `accentText`. */
  accent: '#F5A623',
  accentSoft: '#FEF0D5',
  highlight: '#FFE2A8',
  accentText: '#9A5B00',
  text: '#3D2000',
  secondary: '#85592B',
  danger: '#C03434',
  dangerSoft: '#FDF0EE',
  success: '#26794F',
  wall: '#8C6A3F',
  window: '#D6ECF8',
  scrim: 'rgba(61, 32, 0, 0.32)',
} as const;

/** The rooms of the floor plan. Secondary text keeps a contrast above 5:1 on each. */
export const floors = {
  stone: '#F6F0E4',
  wood: '#FFF0D2',
  carpet: '#F6EDF6',
  terracotta: '#FFEBDF',
  tiles: '#E8F3F8',
  grass: '#EBF4E2',
} as const;

/** A pale wash of a 3- or 6-digit hex colour. */
export const tint = (hex: string): string => (hex.length === 4 ? `${hex}2` : `${hex}22`);
