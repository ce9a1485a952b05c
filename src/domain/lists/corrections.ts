import { nameKey } from '../text/plainText';
import { type Entry, isHeading, type KeyedEntry, type PlacePath, type Role } from './entry';
import { splitRemark } from './itemFields';
import { areSeparateThings } from './notes/enumerations';
import { spellingKeyOf } from './placeSpelling';
import type { Meaning } from './tables/labels';
import { splitEnumeration } from './wording';

/** What the user has changed in the preview, by the key of a line or a column, or the name of a place. */
export interface Corrections {
  roles: Partial<Record<string, Role>>;
  categoryIds: Partial<Record<string, string | null>>;
  addedAgain: Partial<Record<string, boolean>>;
  meanings: Partial<Record<string, Meaning>>;
  /** For the places that stand in a cell or after a name, and so have no line of their own. */
  placeRoles: Partial<Record<string, 'space' | 'container'>>;
}

export const NO_CORRECTIONS: Corrections = { roles: {}, categoryIds: {}, addedAgain: {}, meanings: {}, placeRoles: {} };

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

/** The key of one of the things that a line lists, where only the user's making it a place has parted it. */
export const KEY_OF_PART = /^part \d+ of /;

/** "Junk: string, keys", made a place, is a heading with its items. */
function withContentsParted(entry: KeyedEntry): KeyedEntry[] {
  const [label, contents] = splitRemark(entry.text);
  const names = entry.place ? [] : splitEnumeration(contents);
  const listsThings = names.length > 1 && (entry.text.startsWith(`${label}:`) || areSeparateThings(names));
  if (!listsThings) return [entry];
  const { line, indent, rank, key } = entry;
  return [
    { ...entry, text: label, holdsOnlyIndented: true },
    ...names.map((text, at): KeyedEntry => ({
      line,
      text,
      role: 'item',
      indent: indent + 1,
      rank,
      key: `part ${at} of ${key}`,
    })),
  ];
}

/** Names of places are the user's text, and may be "constructor". */
export const keyOfPlace = (name: string): string => `place ${nameKey(name)}`;

/** A path starts at whatever in it was made a space. */
function correctedPath(
  { names, startsWith }: PlacePath,
  rolesBySpelling: ReadonlyMap<string, 'space' | 'container' | undefined>,
): PlacePath {
  const roles = rolesBySpelling.size > 0 ? names.map((name) => rolesBySpelling.get(spellingKeyOf(name))) : [];
  return {
    names: names.slice(Math.max(0, roles.lastIndexOf('space'))),
    startsWith: roles.includes('space') ? 'space' : (roles[0] ?? startsWith),
  };
}

/** The entries with their keys, as the corrections part them and place them. */
export function withCorrectedShapes(entries: readonly Entry[], { roles, placeRoles }: Corrections): KeyedEntry[] {
  const rolesBySpelling = new Map(
    Object.entries(placeRoles).map(([key, role]) => [spellingKeyOf(key.slice(keyOfPlace('').length)), role]),
  );
  return withKeys(entries).flatMap((entry) => {
    if (isHeading(entry)) return entry;
    const role = roles[entry.key] ?? entry.role;
    if (!entry.place?.names[0]) return isHeading({ role }) ? withContentsParted(entry) : entry;
    const { names, startsWith } = correctedPath(entry.place, rolesBySpelling);
    return { ...entry, place: { names: role === 'container' ? [...names, entry.text] : names, startsWith } };
  });
}
