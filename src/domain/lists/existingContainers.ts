import { byId, groupBy } from '../records/recordLists';
import type { Snapshot } from '../records/snapshot';
import { nameKey } from '../text/plainText';
import type { NamedPlace, PlacedEntry } from './entry';
import { spaceCalled } from './placeNames';

const keyOf = (names: readonly string[]) => nameKey(names.join(' › '));

/** Finds the space of a container that the list gives no room, where the home and the list know just one of its name. */
export function findExistingContainers(home: Snapshot, placed: readonly PlacedEntry[]) {
  const containersByName = groupBy(home.containers, ({ name }) => nameKey(name));
  const places = [...new Set(placed.map(({ place }) => place))];
  const listedInRooms = new Set(places.flatMap(({ space, containers }) => (space ? keyOf(containers) : [])));

  function spaceOfContainer(names: readonly string[]): string | undefined {
    const [container, namesake] = containersByName.get(keyOf(names)) ?? [];
    const isTheOne = container && !namesake && !listedInRooms.has(keyOf(names));
    return isTheOne ? byId(home.spaces).get(container.spaceId)?.name : undefined;
  }

  /** A location that could be a new space or a container is the container, if the home has it. */
  function asContainer({ entry, place }: PlacedEntry): NamedPlace | undefined {
    const { names = [], startsWith } = entry.place ?? {};
    const isNewSpace = !!place.space && place.space === names[0] && !spaceCalled(home.spaces, place.space);
    const space = startsWith === 'either' && isNewSpace && spaceOfContainer(names);
    return space ? { ...place, space, containers: names } : undefined;
  }

  return { spaceOfContainer, asContainer };
}
