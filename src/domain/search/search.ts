import type { Item } from '../records/schemas';
import { findCloseMatches } from './closeMatches';
import { matchWords } from './matches';
import { readQuery } from './query';
import { rankResults } from './results';
import type { FoundPlace, SearchIndex } from './searchIndex';

export interface Answer {
  /** True when nothing has all the words, and `items` are the close matches. */
  close: boolean;
  /** What was found in the whole home, best first. */
  items: readonly Item[];
  places: readonly FoundPlace[];
  /** The folded words to emphasize. */
  words: readonly string[];
  /** A few words on why an item was found, if not by the words typed. */
  reasonFor(item: Item): string | undefined;
}

export function search(index: SearchIndex, text: string): Answer {
  const query = readQuery(text);
  const queryFits = matchWords(index, query);
  const { items, places } = rankResults(index, query, queryFits);
  const words = query.words.flatMap((word) => [word.text, word.key]);
  const reasonFor = (item: Item) => {
    const position = index.items.indexOf(item);
    return queryFits.findLast(({ reasons }) => reasons.has(position))?.reasons.get(position);
  };
  if (items.length > 0 || places.length > 0) return { close: false, items, places, words, reasonFor };

  const closest = findCloseMatches(index, query, queryFits);
  return { close: true, items: closest.items, places, words: [...words, ...closest.corrected], reasonFor };
}

/** The part of an answer that passes the space filter. */
export function narrowToSpace(answer: Answer, spaceId: string | null): Answer {
  if (spaceId === null) return answer;
  const isInSpace = (found: Item | FoundPlace) => found.spaceId === spaceId;
  return { ...answer, items: answer.items.filter(isInSpace), places: answer.places.filter(isInSpace) };
}
