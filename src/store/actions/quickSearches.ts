import { remove } from '../../domain/links';
import * as searches from '../../domain/quickSearches';
import type { QuickSearch } from '../../domain/records';
import { quoted } from '../../domain/text';
import { commit } from '../home';

export const addQuickSearch = (terms: searches.SearchTerms) =>
  commit(searches.addQuickSearch(terms), { done: 'Kept in your quick searches' });

export const removeQuickSearch = (search: QuickSearch) =>
  commit(remove('quickSearches', [search.id]), { done: `Removed ${quoted(search.query)}`, undoable: true });
