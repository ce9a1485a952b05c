import { memoizeByObject } from '../memoize';
import { byOrder } from '../records/ordering';
import { groupBy } from '../records/recordLists';
import type { Container, Item, Space } from '../records/schemas';
import { byName } from '../text/plainText';

/** The items of one container, or with `container` null the loose items of a space. */
export interface PlaceGroup {
  space: Space;
  container: Container | null;
  items: readonly Item[];
}

export const itemsBySpace = memoizeByObject((items: readonly Item[]) => groupBy(items, ({ spaceId }) => spaceId));

export const itemsByContainer = memoizeByObject((items: readonly Item[]) =>
  groupBy(items, ({ containerId }) => containerId),
);

export const containersBySpace = memoizeByObject((containers: readonly Container[]) =>
  groupBy(containers, ({ spaceId }) => spaceId),
);

export const spacesInOrder = memoizeByObject((spaces: readonly Space[]) => [...spaces].sort(byOrder));

export const containersIn = (containers: readonly Container[], spaceId: string) =>
  containers.filter((container) => container.spaceId === spaceId).sort(byName);

/** Items grouped by space, then by container with the loose ones last, each sorted by name. Empty groups too. */
export function groupByPlace(
  spaces: readonly Space[],
  containers: readonly Container[],
  items: readonly Item[],
): PlaceGroup[] {
  return spaces.flatMap((space) => {
    const inside = groupBy(itemsBySpace(items).get(space.id) ?? [], ({ containerId }) => containerId);
    return [...containersIn(containers, space.id), null].map((container) => ({
      space,
      container,
      items: inside.get(container?.id ?? null)?.sort(byName) ?? [],
    }));
  });
}
