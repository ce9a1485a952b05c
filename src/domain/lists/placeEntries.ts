import type { Space } from '../records/schemas';
import { type Entry, isHeading, type PlacePath, RANKS, type Role } from './entry';
import { namesContainer, namesNumberedContainer, spacePathOf, splitPath } from './placeNames';

export interface KeyedEntry extends Entry {
  /** Its text and how many had that text before, which edits to other lines leave alone. */
  key: string;
}

/** A place as the list names it, with the lines that did so. Without a space, it is in the chosen one. */
export interface NamedPlace {
  space?: string;
  spaceHeading?: KeyedEntry;
  containers: readonly string[];
  containerHeadings: readonly KeyedEntry[];
  isExact?: boolean;
}

export interface PlacedEntry {
  entry: KeyedEntry;
  place: NamedPlace;
}

interface OpenHeading extends PlacedEntry {
  depth: number;
}

const NOWHERE: NamedPlace = { containers: [], containerHeadings: [] };
const DEEPEST_NESTING = 6;
const LONGEST_KEY = 100;

/** A space reaches over the headings of its own rank: after "Kitchen:", "Drawer:" is in the kitchen. */
function depthOf({ indent, rank }: Entry, role: Role): number {
  return indent * (RANKS.bulleted + 1) + (role === 'space' ? Math.min(rank, RANKS.prominent) - 0.5 : rank);
}

function follow(from: NamedPlace, path: PlacePath | undefined, entry: KeyedEntry): NamedPlace {
  if (!path || path.names.length === 0) return from;
  const heading = isHeading(entry) ? entry : undefined;
  const [space, ...inside] = path.names;
  if (path.startsWith === 'space' || (path.startsWith === 'either' && !from.space)) {
    const spaceHeading = heading ?? (space === from.space ? from.spaceHeading : undefined);
    const start = { ...NOWHERE, space, spaceHeading, isExact: entry.isExact };
    return follow(start, { names: inside, startsWith: 'container' }, entry);
  }
  return {
    ...from,
    containers: [...from.containers.slice(-DEEPEST_NESTING), ...path.names],
    containerHeadings: [...from.containerHeadings.slice(-DEEPEST_NESTING), ...(heading ? [heading] : [])],
  };
}

function namesOfSpaceHeading(spaces: readonly Space[], guessed: Entry): readonly string[] {
  if (guessed.role === 'space' && guessed.place) return guessed.place.names;
  const names = spacePathOf(spaces, guessed.text);
  return names.length > 0 ? names : splitPath(spaces, guessed.text);
}

/** Gives each entry its role, which is the user's where they have chosen one, and the place that it is under. */
export function placeEntries(
  spaces: readonly Space[],
  entries: readonly Entry[],
  roles: Partial<Record<string, Role>>,
): PlacedEntry[] {
  const timesSeen = new Map<string, number>();
  const open: OpenHeading[] = [];

  function closeWhile(hasEnded: (heading: OpenHeading) => boolean): NamedPlace {
    open.length = open.findLastIndex((heading) => !hasEnded(heading)) + 1;
    return open.at(-1)?.place ?? NOWHERE;
  }

  function openHeading(
    entry: KeyedEntry,
    startsWith: 'space' | 'container',
    names: readonly string[],
    depth = depthOf(entry, startsWith),
  ): PlacedEntry {
    const outer = closeWhile((heading) => heading.depth >= depth);
    const heading = { entry, depth, place: follow(outer, { names, startsWith }, entry) };
    open.push(heading);
    return heading;
  }

  /** There, "Office: pens" sorts what the box holds, and does not take the pens out of it. */
  function isInsideBox({ indent, rank, endsContainer }: Entry): boolean {
    const box = open.findLast(({ entry }) => entry.role === 'container' && namesContainer(entry.text))?.entry;
    if (!box || box.holdsOnlyIndented) return indent > (box?.indent ?? indent);
    return rank === RANKS.bulleted || (!endsContainer && namesNumberedContainer(box.text));
  }

  return entries.map((guessed) => {
    const text = guessed.text.slice(0, LONGEST_KEY);
    const nth = (timesSeen.get(text) ?? 0) + 1;
    timesSeen.set(text, nth);
    const key = `${nth}/${text}`;
    const sortsBox = guessed.role === 'space' && guessed.holdsOnlyIndented && isInsideBox(guessed);
    const entry = { ...guessed, key, role: roles[key] ?? (sortsBox ? 'container' : guessed.role) };
    if (sortsBox) entry.rank = RANKS.bulleted;

    // A box that is told its room is there, whatever is above it.
    if (entry.role === 'container' && isHeading(guessed) && entry.place) openHeading(entry, 'space', entry.place.names);
    if (entry.role === 'container') return openHeading(entry, 'container', [entry.text]);
    if (entry.role === 'space') {
      const names = namesOfSpaceHeading(spaces, guessed);
      // "### Pantry" under "## Kitchen" leaves the next "###" to the kitchen.
      const isSubheading = open.some((outer) => outer.entry.role === 'space' && outer.entry.rank < entry.rank);
      if (isSubheading && entry.rank < RANKS.prominent)
        return openHeading(entry, 'space', names, depthOf(entry, 'container'));
      openHeading(entry, 'space', names.slice(0, 1));
      return openHeading(entry, 'container', names.slice(1));
    }
    // A heading that is left out still ends the container before it.
    const wasHeading = isHeading(guessed) || entry.endsContainer;
    if (entry.role === 'leftOut') return wasHeading ? openHeading(entry, 'container', []) : { entry, place: NOWHERE };

    // An item that is written as a heading is not inside the section before it.
    if (entry.rank < RANKS.prominent || entry.isAlsoHeading) closeWhile(({ depth }) => depth >= depthOf(entry, 'item'));
    const outer = closeWhile(({ entry: { indent, holdsOnlyIndented } }) =>
      holdsOnlyIndented ? entry.indent <= indent : entry.indent < indent - 1,
    );
    // An aside takes in its Markdown subheadings, unless it is the note's title or they name spaces.
    const heading = open.findLast(
      ({ entry: { role, rank } }, at) =>
        role !== 'container' || rank >= RANKS.prominent || open[at - 1]?.entry.rank === 1,
    )?.entry;
    if (heading?.opensAside && heading.role === 'leftOut' && !roles[key]) entry.role = 'leftOut';
    return { entry, place: follow(outer, entry.place, entry) };
  });
}
