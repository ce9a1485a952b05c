import { groupBy } from '../records/recordLists';
import type { Space } from '../records/schemas';
import { nameKey } from '../text/plainText';
import { PACKING_BOX } from './containerNames';
import { type Entry, isHeading, type KeyedEntry, type PlacedEntry, RANKS, type Role } from './entry';
import { NOWHERE, trackHeadings } from './openHeadings';
import { spacePathOf, splitPath } from './placePaths';
import { spellingKeyOf } from './placeSpelling';

/** Boxes are numbered through the whole home, and shelves room by room. */
const NUMBERED_BOX = new RegExp(`^${PACKING_BOX} ?#?\\d+$`, 'i');

function namesOfSpaceHeading(spaces: readonly Space[], guessed: Entry): readonly string[] {
  if (guessed.role === 'space' && guessed.place) return guessed.place.names;
  const names = spacePathOf(spaces, guessed.text);
  return names.length > 0 ? names : splitPath(spaces, guessed.text);
}

/** A location that is a space in one row is that space in all, as it will be when the list is pasted again. */
function withSpacesAgreed(placed: readonly PlacedEntry[]): PlacedEntry[] {
  const spaceNames = new Set(placed.flatMap(({ place }) => (place.space ? nameKey(place.space) : [])));
  return placed.map(({ entry, place }) => {
    const [space = '', ...containers] = entry.place?.startsWith === 'either' ? entry.place.names : [];
    const isElsewhere = space !== place.space && spaceNames.has(nameKey(space));
    return { entry, place: isElsewhere ? { ...NOWHERE, space, containers } : place };
  });
}

/** A sheet may give a box's room only once. Its other rows are in that room, unless two rooms have such a box. */
function withBoxesAgreed(placed: readonly PlacedEntry[]): PlacedEntry[] {
  function boxOf({ entry, place }: PlacedEntry): string {
    const [box = ''] = place.containers;
    return entry.place && !entry.isExact && NUMBERED_BOX.test(box) ? spellingKeyOf(box) : '';
  }
  const inRooms = placed.filter(({ place }) => place.space);
  const spaceByBox = new Map<string, string | undefined>();
  for (const [box, rows] of groupBy(inRooms, boxOf)) {
    const spaces = rows.map(({ place }) => place.space ?? '');
    if (box && new Set(spaces.map(spellingKeyOf)).size === 1) spaceByBox.set(box, spaces[0]);
  }
  return placed.map((row) => {
    const space = !row.place.space && spaceByBox.get(boxOf(row));
    return space ? { ...row, place: { ...row.place, space } } : row;
  });
}

/** Gives each entry its role, which is the user's where they have chosen one, and the place that it is under. */
export function placeEntries(
  spaces: readonly Space[],
  entries: readonly KeyedEntry[],
  roles: Partial<Record<string, Role>>,
): PlacedEntry[] {
  const headings = trackHeadings(entries);

  /** "Office" inside a box and "Fridge" inside the garage read as rooms, and are containers there. */
  function asReadInPlace(guessed: KeyedEntry): KeyedEntry {
    if (guessed.role !== 'space') return guessed;
    const sortsBox = guessed.holdsOnlyIndented && headings.isInsideBox(guessed);
    if (sortsBox) return { ...guessed, role: 'container', rank: RANKS.bulleted };
    return headings.isSecondFridge(guessed) ? { ...guessed, role: 'container' } : guessed;
  }

  function placeContainer(entry: KeyedEntry, guessed: Entry): PlacedEntry {
    if (isHeading(guessed)) return headings.openContainer(entry, guessed.role === 'space' ? undefined : entry.place);
    // A row with a place of its own heads no others.
    return entry.place?.names[0]
      ? { entry, place: headings.placeOfItem(entry) }
      : headings.openContainer(entry, undefined);
  }

  const placed = entries.map((guessed, at) => {
    const read = asReadInPlace(guessed);
    const entry = { ...read, role: roles[read.key] ?? read.role };
    if (entry.role === 'container') return placeContainer(entry, guessed);
    if (entry.role === 'space') return headings.openSpace(entry, namesOfSpaceHeading(spaces, guessed), entries[at + 1]);
    const wasHeading = isHeading(read) || entry.endsContainer;
    if (entry.role === 'leftOut')
      return wasHeading ? headings.openNameless(entry, read.role) : { entry, place: NOWHERE };

    const place = headings.placeOfItem(entry);
    if (headings.isInsideAside() && !roles[entry.key]) entry.role = 'leftOut';
    return { entry, place };
  });
  return withBoxesAgreed(withSpacesAgreed(placed));
}
