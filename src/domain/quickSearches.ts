import { fold } from './fold';
import { LIMITS } from './limits';
import type { QuickSearch } from './records';
import { Refusal } from './refusal';
import { keep, linkTo, nextOrder, put, type Change, type Snapshot } from './snapshot';

export type SearchTerms = Pick<QuickSearch, 'query' | 'spaceId'>;

export const findQuickSearch = (searches: readonly QuickSearch[], { query, spaceId }: SearchTerms) =>
  searches.find((search) => search.spaceId === spaceId && fold(search.query) === fold(query));

export const addQuickSearch =
  (terms: SearchTerms): Change =>
  (home, { newId }) => {
    const search = { query: terms.query, spaceId: linkTo(home.spaces, terms.spaceId) };
    if (findQuickSearch(home.quickSearches, search)) return home;
    if (home.quickSearches.length >= LIMITS.quickSearches) {
      throw new Refusal(`You can keep up to ${LIMITS.quickSearches} quick searches. Remove one first.`);
    }
    return put(home, 'quickSearches', { ...search, id: newId(), order: nextOrder(home.quickSearches) });
  };

export const withoutTwinSearches = (home: Snapshot): Snapshot => ({
  ...home,
  quickSearches: keep(home.quickSearches, (search) => findQuickSearch(home.quickSearches, search) === search),
});
