import type { Space } from '../records/schemas';
import { type Entry, isHeading, type PlacePath, RANKS, type Role } from './entry';
import { namesContainer, namesHolder, namesNumberedContainer, spacePathOf, splitPath } from './placeNames';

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
  const roomsAbovePeers = new Set<Entry>();
  const firstHeading = entries.find(({ rank }) => rank < RANKS.prominent);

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
    const hasEnded = ({ role, indent, holdsOnlyIndented }: Entry) =>
      role !== 'space' && !!holdsOnlyIndented && entry.indent <= indent;
    const outer = closeWhile((heading) => heading.depth >= depth || hasEnded(heading.entry));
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

  /** Where levels or indents show what is inside a room, a topic level with it is not. A drawer still is. */
  function closeRoomLevelWith({ text, rank, indent }: Entry): void {
    const at = open.findIndex(({ entry }) => entry.role === 'space' && entry.rank === rank && entry.indent === indent);
    const room = open[at]?.entry;
    const showsLevels = room && (rank < RANKS.prominent || room.holdsOnlyIndented);
    if (showsLevels && !roomsAbovePeers.has(room) && !namesHolder(text)) open.length = at;
  }

  /** An aside takes in what its level or indent puts beneath it, unless it is the note's title. */
  function isInsideAside(): boolean {
    const aside = open.findLast(({ entry }) => entry.role === 'space' || entry.opensAside)?.entry;
    if (aside?.role !== 'leftOut') return false;
    const isTitle = aside.rank === 1 && aside.line === firstHeading?.line;
    const innermost = open.findLast(({ entry }) => entry === aside || isHeading(entry))?.entry;
    return aside === innermost || !!aside.holdsOnlyIndented || (aside.rank < RANKS.prominent && !isTitle);
  }

  return entries.map((guessed, at) => {
    const text = guessed.text.slice(0, LONGEST_KEY);
    const nth = (timesSeen.get(text) ?? 0) + 1;
    timesSeen.set(text, nth);
    const key = `${nth}/${text}`;
    const sortsBox = guessed.role === 'space' && guessed.holdsOnlyIndented && isInsideBox(guessed);
    const entry = { ...guessed, key, role: roles[key] ?? (sortsBox ? 'container' : guessed.role) };
    if (sortsBox) entry.rank = RANKS.bulleted;

    if (entry.role === 'container') closeRoomLevelWith(entry);
    // A box that is told its room is there, whatever is above it.
    if (entry.role === 'container' && isHeading(guessed) && entry.place?.startsWith === 'space')
      openHeading(entry, 'space', entry.place.names);
    if (entry.role === 'container') return openHeading(entry, 'container', [entry.text]);
    if (entry.role === 'space') {
      const next = entries[at + 1];
      if (next?.role === 'container' && next.rank === entry.rank && next.indent === entry.indent)
        roomsAbovePeers.add(entry);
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
    if (isInsideAside() && !roles[key]) entry.role = 'leftOut';
    return { entry, place: follow(outer, entry.place, entry) };
  });
}
