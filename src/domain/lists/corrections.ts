import type { Entry, KeyedEntry, Role } from './entry';
import type { Meaning } from './tables/labels';

/** What the user has changed in the preview, by the key of a line or a column. */
export interface Corrections {
  roles: Partial<Record<string, Role>>;
  categoryIds: Partial<Record<string, string | null>>;
  addedAgain: Partial<Record<string, boolean>>;
  meanings: Partial<Record<string, Meaning>>;
}

export const NO_CORRECTIONS: Corrections = { roles: {}, categoryIds: {}, addedAgain: {}, meanings: {} };

const LONGEST_KEY = 100;

export function withKeys(entries: readonly Entry[]): KeyedEntry[] {
  const timesSeen = new Map<string, number>();
  return entries.map((entry) => {
    const text = entry.text.slice(0, LONGEST_KEY);
    const nth = (timesSeen.get(text) ?? 0) + 1;
    timesSeen.set(text, nth);
    return { ...entry, key: `${nth}/${text}` };
  });
}
