import { mentionsContainerOrSpot, namesContainer, namesFixture, namesNumberedContainer } from './containerNames';
import {
  type Entry,
  isHeading,
  type KeyedEntry,
  type NamedPlace,
  type PlacedEntry,
  type PlacePath,
  RANKS,
  type Role,
} from './entry';
import { isInCapitals, namesAnyKind } from './wording';

interface OpenHeading extends PlacedEntry {
  depth: number;
}

export const NOWHERE: NamedPlace = { containers: [], containerHeadings: [] };
const DEEPEST_NESTING = 6;
const NEVER_IN_A_FRIDGE =
  /\b(?:cupboard|cabinet|closet)s?\b|\b(?:counter|worktop|island|sink|oven|stove|(?:junk|cutlery|utensil|silverware|knife|spice) (?:drawer|rack))$/i;

/** A space reaches over the headings of its own rank: after "Kitchen:", "Drawer:" is in the kitchen. */
function depthOf({ indent, rank }: Entry, role: Role): number {
  return indent * (RANKS.bulleted + 1) + (role === 'space' ? Math.min(rank, RANKS.prominent) - 0.5 : rank);
}

/** Markdown levels, indents and bullets show that one room is inside another. So does "Pantry: rice" in a kitchen. */
function standsInside(room: Entry, { text, rank, indent, holdsOnlyIndented }: Entry): boolean {
  if (room.rank < rank && rank < RANKS.prominent) return true;
  if (!holdsOnlyIndented) return false;
  if (room.holdsOnlyIndented) return room.indent < indent;
  if (room.rank < rank && rank === RANKS.bulleted) return true;
  return /kitchen/i.test(room.text) && namesAnyKind(text, 'pantry', 'refrigerator');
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

/** A sheet carries a box down to the rows that it heads, which puts no second box inside it. */
function withoutRepeatOf({ containers }: NamedPlace, path: PlacePath): PlacePath {
  const repeats = path.startsWith !== 'space' && path.names[0] === containers.at(-1);
  return repeats ? { names: path.names.slice(1), startsWith: 'container' } : path;
}

/** Follows a list from top to bottom, and knows which headings are still above the line that it has reached. */
export function trackHeadings(entries: readonly Entry[]) {
  const open: OpenHeading[] = [];
  let kitchen: OpenHeading | undefined;
  const roomsAbovePeers = new Set<Entry>();
  const withThingsOfTheirOwn = new Set<Entry | undefined>();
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
  ): OpenHeading {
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
    if (showsLevels && !roomsAbovePeers.has(room) && !mentionsContainerOrSpot(text)) open.length = at;
  }

  /** "BOX 1" is level with a "DRESSER" that has listed its things. A "DRAWER 1" is in it, and a box is on a "SHELF". */
  function closeFilledPeerOf({ text, rank, indent }: Entry): void {
    const above = open.at(-1)?.entry;
    if (above?.role !== 'container' || !withThingsOfTheirOwn.has(above) || above.indent !== indent) return;
    const areAlike = rank === RANKS.plain && above.rank === RANKS.prominent && isInCapitals(above.text);
    const fitsInside = namesFixture(text) || /shel[fv]|rack/i.test(above.text);
    if (areAlike && isInCapitals(text) && !fitsInside) open.pop();
  }

  /** An aside takes in what its level or indent puts beneath it, unless it is the note's title. */
  function isInsideAside(): boolean {
    const aside = open.findLast(({ entry }) => entry.role === 'space' || entry.opensAside)?.entry;
    if (aside?.role !== 'leftOut') return false;
    const isTitle = aside.rank === 1 && aside.line === firstHeading?.line;
    const innermost = open.findLast(({ entry }) => entry === aside || isHeading(entry))?.entry;
    return aside === innermost || !!aside.holdsOnlyIndented || (aside.rank < RANKS.prominent && !isTitle);
  }

  const roomAround = (heading: Entry) =>
    open.findLast(({ entry }) => entry.role === 'space' && standsInside(entry, heading))?.entry;

  /** The garage's fridge is not the kitchen's. */
  function isSecondFridge(entry: Entry): boolean {
    const room = namesAnyKind(entry.text, 'refrigerator') && roomAround(entry);
    return !!room && namesAnyKind(room.text, 'garage', 'basement', 'shed', 'utility room', 'office');
  }

  /** A fridge has shelves and a door, but no cupboard. That is the kitchen's again, if the fridge came after it. */
  function leaveFridgeFor({ text }: Entry): void {
    const fridge = open.findLast(({ entry }) => entry.role === 'space');
    if (!fridge || !NEVER_IN_A_FRIDGE.test(text) || !namesAnyKind(fridge.place.space ?? '', 'refrigerator')) return;
    open.length = open.findIndex(({ entry }) => entry === fridge.entry);
    if (kitchen && open.length === 0) open.push(kitchen);
  }

  function openSpace(entry: KeyedEntry, names: readonly string[], next: Entry | undefined): PlacedEntry {
    const isAbovePeer = next?.role === 'container' && next.rank === entry.rank && next.indent === entry.indent;
    if (isAbovePeer) roomsAbovePeers.add(entry);
    // A pantry inside the kitchen leaves the next heading of its level to the kitchen.
    if (roomAround(entry)) {
      return openHeading(entry, 'space', names, depthOf(entry, 'container'));
    }
    const room = openHeading(entry, 'space', names.slice(0, 1));
    if (!namesAnyKind(entry.text, 'refrigerator')) kitchen = /kitchen/i.test(entry.text) ? room : undefined;
    return openHeading(entry, 'container', names.slice(1));
  }

  function openContainer(entry: KeyedEntry, room: PlacePath | undefined): PlacedEntry {
    leaveFridgeFor(entry);
    closeRoomLevelWith(entry);
    closeFilledPeerOf(entry);
    // A box that is told its room is there, whatever is above it.
    if (room?.startsWith === 'space') openHeading(entry, 'space', room.names);
    return openHeading(entry, 'container', [entry.text]);
  }

  /** A heading that is left out still ends the container before it, or the room if it was read as one. */
  const openNameless = (entry: KeyedEntry, readAs: Role) =>
    openHeading(
      entry,
      'container',
      [],
      depthOf(entry, readAs === 'space' && !roomAround(entry) ? 'space' : 'container'),
    );

  function placeOfItem(entry: KeyedEntry): NamedPlace {
    // An item that is written as a heading is not inside the section before it.
    if (entry.rank < RANKS.prominent || entry.isAlsoHeading) closeWhile(({ depth }) => depth >= depthOf(entry, 'item'));
    const outer = closeWhile(({ entry: { indent, holdsOnlyIndented } }) =>
      holdsOnlyIndented ? entry.indent <= indent : entry.indent < indent - 1,
    );
    withThingsOfTheirOwn.add(open.at(-1)?.entry);
    return follow(outer, entry.place && withoutRepeatOf(outer, entry.place), entry);
  }

  return { openSpace, openContainer, openNameless, placeOfItem, isInsideBox, isSecondFridge, isInsideAside };
}
