import { LIMITS } from '../records/limits';
import { nextOrder } from '../records/ordering';
import { putRecord } from '../records/putRecord';
import { filterRecords, linkIfExists } from '../records/recordLists';
import { Refusal } from '../records/refusal';
import type { QuickSearch } from '../records/schemas';
import type { Change, Snapshot } from '../records/snapshot';
import { fold } from '../text/fold';

export type SearchTerms = Pick<QuickSearch, 'query' | 'spaceId'>;

export const findQuickSearch = (searches: readonly QuickSearch[], { query, spaceId }: SearchTerms) =>
  searches.find((search) => search.spaceId === spaceId && fold(search.query) === fold(query));

export const addQuickSearch =
  (terms: SearchTerms): Change =>
  (home, { newId }) => {
    const search = { query: terms.query, spaceId: linkIfExists(home.spaces, terms.spaceId) };
    if (findQuickSearch(home.quickSearches, search)) return home;
    if (home.quickSearches.length >= LIMITS.quickSearches) {
      throw new Refusal(`You can keep up to ${LIMITS.quickSearches} quick searches. Remove one first.`);
    }
    return putRecord(home, 'quickSearches', { ...search, id: newId(), order: nextOrder(home.quickSearches) });
  };

export const withoutTwinSearches = (home: Snapshot): Snapshot => ({
  ...home,
  quickSearches: filterRecords(home.quickSearches, (search) => findQuickSearch(home.quickSearches, search) === search),
});
