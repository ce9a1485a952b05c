import type { Space } from '../records/schemas';
import { nameKey } from '../text/plainText';
import { type Entry, isHeading, type KeyedEntry, type PlacedEntry, RANKS, type Role } from './entry';
import { NOWHERE, trackHeadings } from './openHeadings';
import { spacePathOf, splitPath } from './placePaths';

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

/** Gives each entry its role, which is the user's where they have chosen one, and the place that it is under. */
export function placeEntries(
  spaces: readonly Space[],
  entries: readonly KeyedEntry[],
  roles: Partial<Record<string, Role>>,
): PlacedEntry[] {
  const headings = trackHeadings(entries);

  const placed = entries.map((guessed, at) => {
    const { key } = guessed;
    const sortsBox = guessed.role === 'space' && guessed.holdsOnlyIndented && headings.isInsideBox(guessed);
    const isNoRoom = sortsBox || (guessed.role === 'space' && headings.isSecondFridge(guessed));
    const entry = { ...guessed, role: roles[key] ?? (isNoRoom ? 'container' : guessed.role) };
    if (sortsBox) entry.rank = RANKS.bulleted;

    // A row with a place of its own heads no others.
    const standsAlone = !isHeading(guessed) && !!entry.place?.names[0];
    if (entry.role === 'container' && standsAlone) return { entry, place: headings.placeOfItem(entry) };
    if (entry.role === 'container')
      return headings.openContainer(entry, guessed.role === 'container' ? entry.place : undefined);
    if (entry.role === 'space') return headings.openSpace(entry, namesOfSpaceHeading(spaces, guessed), entries[at + 1]);
    const wasHeading = isHeading(guessed) || entry.endsContainer;
    if (entry.role === 'leftOut')
      return wasHeading
        ? headings.openNameless(entry, isNoRoom ? 'container' : guessed.role)
        : { entry, place: NOWHERE };

    const place = headings.placeOfItem(entry);
    if (headings.isInsideAside() && !roles[key]) entry.role = 'leftOut';
    return { entry, place };
  });
  return withSpacesAgreed(placed);
}
