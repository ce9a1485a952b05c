import { memoizeByObject } from '../memoize';
import { groupBy } from '../records/recordLists';
import type { Container } from '../records/schemas';
import type { Snapshot } from '../records/snapshot';
import type { ListedSpace } from '../rules/lists';
import { namesContainer, namesFixture } from './containerNames';
import { spellingKeyInRoom, spellingKeyOf } from './placeSpelling';

const containersBySpace = memoizeByObject((all: readonly Container[]) => groupBy(all, ({ spaceId }) => spaceId));

const innermostOf = ({ name }: Container) => name.split(' › ').at(-1) ?? '';

/** A room has one "Bin 2" or "Blue tub", where each of its cupboards may have a "Top shelf". */
const standsForItself = (name: string) => name.includes(' ') && namesContainer(name) && !namesFixture(name);

/** A space's containers by how a list may write them. "Bin 2" is "Shelf › Bin 2", if the space and the list have no other. */
export function containersBySpelling(
  home: Snapshot,
  space: ListedSpace,
  nestedInList: ReadonlySet<string>,
): Map<string, Container> {
  const inSpace = containersBySpace(home.containers).get(space.id) ?? [];
  const nested = inSpace.filter((each) => each.name.includes(' › ') && standsForItself(innermostOf(each)));
  const byInnermost = [...groupBy(nested, (each) => spellingKeyOf(innermostOf(each)))];
  return new Map([
    ...byInnermost.flatMap(([key, [only, another]]) =>
      only && !another && !nestedInList.has(key) ? [[key, only] as const] : [],
    ),
    ...inSpace.map((each) => [spellingKeyInRoom(space.name, each.name), each] as const),
  ]);
}
