import { letterMaskOf } from '../text/fold';
import { isKnownWord, lexicon, stemsOf } from '../vocabulary/lexicon';
import { hasDigit } from '../vocabulary/parts';
import type { Span, Word } from './query';
import type { SearchIndex } from './searchIndex';
import { COST, respell, type Spelling } from './spelling';

const MOST_WORDS_TO_RESPELL = 3;
const SHORTEST_HALF = 3;

/** A real word is taken as meant: "pens" is not a slip for "pans". */
const isSpeltRight = (index: SearchIndex, { key }: Word) => index.stems.has(key) || isKnownWord(key);

/** The home's neighbouring words, run together. One slip leaves one half of such a word as it was. */
function joinedWordsLike(index: SearchIndex, key: string): Spelling[] {
  const joined = new Set<string>();
  for (let cut = SHORTEST_HALF; cut <= key.length - SHORTEST_HALF; cut++) {
    const [start, end] = [key.slice(0, cut), key.slice(cut)];
    for (const { folded } of [start, end].flatMap((half) => index.stems.get(half)?.labels ?? [])) {
      stemsOf(folded).forEach((stem, at, stems) => {
        if (at > 0 && (stems[at - 1] === start || stem === end)) joined.add(stems[at - 1] + stem);
      });
    }
  }
  return [...joined].map((word) => ({ key: word, letters: letterMaskOf(word) }));
}

/** What may have been meant by words with a typo, among the home's words and the vocabulary's names. */
export function correctionsOf(index: SearchIndex, { words, key, phrase }: Span) {
  if (words.length > MOST_WORDS_TO_RESPELL || hasDigit(key) || (phrase && words.length > 1)) return [];
  const names = lexicon().phrasesByInitial.get(key.charAt(0)) ?? [];
  if (words.every((word) => isSpeltRight(index, word))) {
    // Its neighbour can still show it to be a slip: "frying pen".
    return words.length > 1 ? respell(key, names).filter(({ cost }) => cost <= COST.slip) : [];
  }
  const found = [...respell(key, index.stems.values()), ...respell(key, names)];
  if (found.length === 0 && words.length === 1) return respell(key, joinedWordsLike(index, key));
  // With thousands of names to choose from, something is always two slips away.
  const lowest = Math.min(...found.map(({ cost }) => cost));
  return found.filter((correction) => correction.cost < lowest + COST.slip || index.stems.has(correction.key));
}
