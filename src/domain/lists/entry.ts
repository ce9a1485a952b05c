export type Role = 'item' | 'container' | 'space' | 'leftOut';

/** How much a line stands out. Markdown's headings take 1 to 6, and a lower rank holds the higher ones. */
export const RANKS = { prominent: 7, plain: 8, bulleted: 9 } as const;

/** Names from the outside in. With `either`, the first is a space unless a heading has given one already. */
export interface PlacePath {
  names: readonly string[];
  startsWith: 'space' | 'container' | 'either';
  /** The first name is a whole cell of a column of spaces, so it is one even if it reads "Outside". */
  isSpaceStated?: boolean;
}

/** What a table's row says about its item in cells of their own. */
export interface StatedFields {
  quantity?: string;
  category?: string;
  memo?: string;
  seasonal?: boolean;
  floor?: string;
}

/** One line of a note or row of a table, with the reader's guess at what it is. */
export interface Entry extends StatedFields {
  /** Counted from 1, blank lines included, as the user sees them. */
  line: number;
  text: string;
  role: Role;
  indent: number;
  rank: number;
  bullet?: string;
  endsInColon?: boolean;
  place?: PlacePath;
  /** A heading that ends where the indentation beneath it does. */
  holdsOnlyIndented?: boolean;
  /** A heading such as "Tips", whose lines are no belongings. */
  opensAside?: boolean;
  endsContainer?: boolean;
  /** Left out only for reading as a sentence, which may yet say where a thing is. */
  isProse?: boolean;
  /** An item such as "Laptop", whose line also heads the things that go with it. */
  isAlsoHeading?: boolean;
  /** Written by this app, so nothing about it is guessed. */
  isExact?: boolean;
  warning?: string;
}

export interface KeyedEntry extends Entry {
  /** Its text, and how many had that text before. */
  key: string;
}

/** A place as the list names it, with the lines that did so. Without a space, it is in the chosen one. */
export interface NamedPlace {
  space?: string;
  spaceHeading?: KeyedEntry;
  /** Where the list names no space: the one in which the home has this container. */
  spaceId?: string;
  /** The space is a guess from a title or a container's name, and gives way to one that the user chooses. */
  isSpaceImplied?: boolean;
  containers: readonly string[];
  containerHeadings: readonly KeyedEntry[];
  isExact?: boolean;
}

export interface PlacedEntry {
  entry: KeyedEntry;
  place: NamedPlace;
}

export const plainEntry = (line: number, text: string, role: Role): Entry => ({
  line,
  text,
  role,
  indent: 0,
  rank: RANKS.plain,
});

export const isHeading = ({ role }: Pick<Entry, 'role'>): boolean => role === 'space' || role === 'container';

export function withLeftOut(entries: readonly Entry[], chosen: readonly Entry[]): Entry[] {
  const leftOut = new Set(chosen);
  return entries.map((entry) => (leftOut.has(entry) ? { ...entry, role: 'leftOut' } : entry));
}
