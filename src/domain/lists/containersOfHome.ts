import { memoizeByObject } from '../memoize';
import { groupBy } from '../records/recordLists';
import type { Container, Item } from '../records/schemas';
import type { Snapshot } from '../records/snapshot';
import type { ListedSpace } from '../rules/lists';
import { containersBySpace, itemsByContainer } from '../rules/placeGroups';
import { nameKey } from '../text/plainText';
import { namesContainer, namesFixture } from './containerNames';
import { spaceSpelled } from './placeNames';
import { spellingKeyInRoom, spellingKeyOf } from './placeSpelling';
import { splitOpeningRoom } from './roomsInPhrases';

const bySpelling = memoizeByObject((all: readonly Container[]) => groupBy(all, ({ name }) => spellingKeyOf(name)));

/** "Shed workbench" is the shed's Workbench, where a "Kitchen box" may be anywhere. */
function fixturesInNamedRoom(home: Snapshot, name: string): readonly Container[] {
  const [room, fixture = ''] = namesFixture(name) ? splitOpeningRoom(home.spaces, name) : [];
  const space = room && spaceSpelled(home.spaces, room);
  const namesakes = bySpelling(home.containers).get(spellingKeyOf(fixture)) ?? [];
  return space ? namesakes.filter(({ spaceId }) => spaceId === space.id) : [];
}

/** The home's containers of this name, in any space and however it is spelled. */
export const containersSpelled = (home: Snapshot, name: string): readonly Container[] =>
  bySpelling(home.containers).get(spellingKeyOf(name)) ?? fixturesInNamedRoom(home, name);

const nameKeysOf = memoizeByObject((items: readonly Item[]) => new Set(items.map(({ name }) => nameKey(name))));

/** Whether the home has an item of this name, or has it in this container. */
export function hasItemCalled(home: Snapshot, name: string, container?: Container): boolean {
  const items = container ? itemsByContainer(home.items).get(container.id) : home.items;
  return !!items && nameKeysOf(items).has(nameKey(name));
}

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
