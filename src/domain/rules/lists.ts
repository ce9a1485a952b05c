import { widthForName } from '../floorPlan/nameSize';
import { nextOrder } from '../records/ordering';
import { prepareRecord } from '../records/putRecord';
import type { Category, Container, Records, Space } from '../records/schemas';
import type { Change } from '../records/snapshot';
import { uniqueKey, type UNIQUELY_NAMED } from '../records/uniqueNames';
import type { ItemFields } from './items';

export type ListedSpace = Pick<Space, 'id' | 'name' | 'icon'>;

/** Items with the places and categories that they need. The ids of those are drafts, replaced on saving. */
export interface NewList {
  spaces: readonly ListedSpace[];
  containers: readonly Container[];
  categories: readonly Category[];
  items: readonly ItemFields[];
}

export const addList =
  (list: NewList): Change =>
  (start, { now, newId }) => {
    let home = start;
    const savedIds = new Map<string, string>();
    const savedId = (id: string) => savedIds.get(id) ?? id;

    function append<C extends keyof NewList>(collection: C, records: readonly Records[C][]): void {
      const added = records.map((record) => prepareRecord(home, collection, record));
      if (added.length > 0) home = { ...home, [collection]: [...home[collection], ...added] };
    }

    /** A namesake may have been made since the preview, in another tab. */
    function appendMissing<C extends (typeof UNIQUELY_NAMED)[number]>(collection: C, drafts: readonly Records[C][]) {
      const stored: readonly Records[C][] = home[collection];
      const idsByName = new Map(stored.map((record) => [uniqueKey(record), record.id]));
      for (const draft of drafts) savedIds.set(draft.id, idsByName.get(uniqueKey(draft)) ?? newId());
      const missing = drafts.filter((draft) => !idsByName.has(uniqueKey(draft)));
      append(
        collection,
        missing.map((draft) => ({ ...draft, id: savedId(draft.id) })),
      );
    }

    const firstOrder = nextOrder(home.spaces);
    const spaces = list.spaces.map((space, at) => ({
      ...space,
      width: widthForName(space.name),
      order: firstOrder + at,
      createdAt: now,
    }));
    appendMissing('spaces', spaces);
    appendMissing('categories', list.categories);
    const containers = list.containers.map((container) => ({ ...container, spaceId: savedId(container.spaceId) }));
    appendMissing('containers', containers);
    const items = list.items.map((item) => ({
      ...item,
      id: newId(),
      spaceId: savedId(item.spaceId),
      containerId: item.containerId && savedId(item.containerId),
      categoryId: item.categoryId && savedId(item.categoryId),
      updatedAt: now,
    }));
    append('items', items);
    return home;
  };
