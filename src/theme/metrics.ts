export const spacing = { xs: 4, sm: 8, gap: 10, md: 12, page: 16, lg: 24 } as const;

export const radii = { tile: 7, card: 14, control: 16, sheet: 22, pill: 999 } as const;

/** The smallest touch target. */
export const TOUCH = 44;

/** In a wide window the app is a centred column this wide. */
export const COLUMN = 480;
