import { deleteRecords } from '../../domain/records/links';
import type { QuickSearch } from '../../domain/records/schemas';
import * as searches from '../../domain/rules/quickSearches';
import { quoted } from '../../domain/text/plainText';
import { commit } from '../home';

export const addQuickSearch = (terms: searches.SearchTerms) =>
  commit(searches.addQuickSearch(terms), { done: 'Kept in your quick searches' });

export const removeQuickSearch = (search: QuickSearch) =>
  commit(deleteRecords('quickSearches', [search.id]), { done: `Removed ${quoted(search.query)}`, undoable: true });
