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
  wall: '#C9AE7C',
  scrim: 'rgba(61, 32, 0, 0.32)',
} as const;

/** A pale wash of a 3- or 6-digit hex colour. */
export const tint = (hex: string): string => (hex.length === 4 ? `${hex}2` : `${hex}22`);
