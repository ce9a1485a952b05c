import { byId, filterRecords, updateRecords } from './recordLists';
import type { Collection, QuickSearch } from './schemas';
import type { Change, Snapshot } from './snapshot';

/**
 * The spec's cascade rules. A record whose owner has gone goes too; an optional link to a missing record, or to a
 * container in another space, becomes null.
 */
export function applyCascades(home: Snapshot): Snapshot {
  const live = (list: readonly { id: string }[], id: string | null) => (id !== null && byId(list).has(id) ? id : null);
  const inSpace = ({ spaceId }: { spaceId: string }) => byId(home.spaces).has(spaceId);
  const spaceLink = ({ spaceId }: Pick<QuickSearch, 'spaceId'>) => live(home.spaces, spaceId);
  const categoryLink = ({ categoryId }: { categoryId: string | null }) => live(home.categories, categoryId);

  const containers = filterRecords(home.containers, inSpace);
  const checklists = filterRecords(home.checklists, ({ planId }) => planId === live(home.plans, planId));
  return {
    ...home,
    containers,
    items: updateRecords(filterRecords(home.items, inSpace), (item) => ({
      containerId: byId(containers).get(item.containerId ?? '')?.spaceId === item.spaceId ? item.containerId : null,
      categoryId: categoryLink(item),
    })),
    quickSearches: updateRecords(home.quickSearches, (search) => ({ spaceId: spaceLink(search) })),
    plans: updateRecords(home.plans, (plan) => ({ spaceId: spaceLink(plan), categoryId: categoryLink(plan) })),
    checklists: updateRecords(checklists, (list) => ({ categoryId: categoryLink(list) })),
    checklistItems: filterRecords(home.checklistItems, ({ checklistId }) => byId(checklists).has(checklistId)),
  };
}

/** Deletes records and applies the cascade. */
export const deleteRecords =
  (collection: Collection, ids: readonly string[]): Change =>
  (home) => {
    const doomed = new Set(ids);
    return applyCascades({
      ...home,
      [collection]: filterRecords<{ id: string }>(home[collection], ({ id }) => !doomed.has(id)),
    });
  };
