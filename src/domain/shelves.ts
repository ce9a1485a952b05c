import { perObject } from './memo';
import type { Container, Item, Space } from './records';
import { byOrder, groupBy } from './snapshot';
import { byName } from './text';

/** The items of one container, or with `container` null the loose items of a space. */
export interface Shelf {
  space: Space;
  container: Container | null;
  items: readonly Item[];
}

export const itemsBySpace = perObject((items: readonly Item[]) => groupBy(items, ({ spaceId }) => spaceId));

export const spacesInOrder = perObject((spaces: readonly Space[]) => [...spaces].sort(byOrder));

export const containersIn = (containers: readonly Container[], spaceId: string) =>
  containers.filter((container) => container.spaceId === spaceId).sort(byName);

/** Items grouped by space, then by container with the loose ones last, each sorted by name. Empty shelves too. */
export function shelve(spaces: readonly Space[], containers: readonly Container[], items: readonly Item[]): Shelf[] {
  return spaces.flatMap((space) => {
    const inside = groupBy(itemsBySpace(items).get(space.id) ?? [], ({ containerId }) => containerId);
    return [...containersIn(containers, space.id), null].map((container) => ({
      space,
      container,
      items: inside.get(container?.id ?? null)?.sort(byName) ?? [],
    }));
  });
}
