import type { Item } from '../records/schemas';
import { findCloseMatches } from './closeMatches';
import { findMatches, queryWords } from './matches';
import type { SearchIndex } from './searchIndex';

export interface Answer {
  /** True when nothing matched as typed and `items` are the close matches. */
  close: boolean;
  /** What was found in the whole home, best first. */
  items: readonly Item[];
  /** The folded words to emphasize. */
  words: readonly string[];
}

export function search(index: SearchIndex, query: string): Answer {
  const words = queryWords(query);
  const items = findMatches(index, words);
  return items.length > 0 ? { close: false, items, words } : { close: true, ...findCloseMatches(index, words) };
}
