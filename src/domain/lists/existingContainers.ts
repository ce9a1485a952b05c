import { memoizeByObject } from '../memoize';
import { groupBy } from '../records/recordLists';
import type { Container } from '../records/schemas';
import type { Snapshot } from '../records/snapshot';
import { itemsByContainer } from '../rules/placeGroups';
import { nameKey } from '../text/plainText';
import { isSurelyContainer } from './containerNames';
import { containersSpelled } from './containersOfHome';
import { containersInDefaultSpace, type DefaultPlace, isSpaceChosen } from './draftRecords';
import type { NamedPlace, PlacedEntry } from './entry';
import { readItemFields } from './itemFields';
import { spellingKeyOf } from './placeSpelling';

/** A home has one "Blue tub", where any room may have a "Shelf", a "Top drawer" or a "Box 1". */
const isDistinctive = ({ name }: Container) => name.includes(' ') && !isSurelyContainer(name);

const outermostOf = ({ containers: [name = ''] }: NamedPlace) => spellingKeyOf(name);

/**
 * A container that nothing gives a space is the home's own, if that holds one of its things already, or else if it is
 * the only one of a distinctive name.
 */
export function withExistingContainers(home: Snapshot, chosen: DefaultPlace, placed: readonly PlacedEntry[]) {
  if (isSpaceChosen(chosen)) return placed;
  const namesakesOf = memoizeByObject(({ containers: [name = ''] }: NamedPlace) => containersSpelled(home, name));
  const roomless = groupBy(
    placed.filter(({ place }) => !place.space && namesakesOf(place).length > 0),
    ({ place }) => outermostOf(place),
  );
  if (roomless.size === 0) return placed;
  const inDefaultSpace = containersInDefaultSpace(home, chosen);

  function findSpaceId(name: string, inside: readonly PlacedEntry[]): string | undefined {
    if (inDefaultSpace.has(name)) return undefined;
    const namesakes = inside[0] ? namesakesOf(inside[0].place) : [];
    const listed = new Set(inside.map(({ entry }) => nameKey(readItemFields(entry, '').name)));
    const holdsListed = ({ id }: Container) =>
      itemsByContainer(home.items)
        .get(id)
        ?.some((item) => listed.has(nameKey(item.name)));
    return (namesakes.find(holdsListed) ?? (namesakes.length === 1 ? namesakes.find(isDistinctive) : undefined))
      ?.spaceId;
  }

  const spaceIds = new Map([...roomless].map(([name, inside]) => [name, findSpaceId(name, inside)]));
  const withSpace = memoizeByObject((place: NamedPlace): NamedPlace => {
    const spaceId = !place.space && spaceIds.get(outermostOf(place));
    return spaceId ? { ...place, spaceId, isSpaceImplied: true } : place;
  });
  return placed.map(({ entry, place }) => ({ entry, place: withSpace(place) }));
}
