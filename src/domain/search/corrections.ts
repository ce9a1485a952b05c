import { memoizeByObject } from '../memoize';
import { letterMaskOf, singular } from '../text/fold';
import { isKnownWord, lexicon, stemsOf } from '../vocabulary/lexicon';
import { hasDigit } from '../vocabulary/parts';
import type { Span, Word } from './query';
import type { SearchIndex } from './searchIndex';
import { canBeMisheardAs, type Correction, COST, respellClosely, respellLoosely, type Spelling } from './spelling';

const MOST_WORDS_TO_RESPELL = 3;
const SHORTEST_HALF = 3;

const spellingOf = (key: string): Spelling => ({ key, letters: letterMaskOf(key) });

const ownWordsOf = memoizeByObject((index: SearchIndex) => [...index.labelsByStem.keys()].map(spellingOf));

const ownWordsEndingInSOf = memoizeByObject((index: SearchIndex) =>
  [...new Set(index.terms.flatMap(({ words }) => words))].filter((word) => word.endsWith('s')).map(spellingOf),
);

/** The home's words that are one slip away. A slip can spoil the singular ("wpies", "batterise"), so plurals count. */
function ownWordsCloseTo(index: SearchIndex, typed: Spelling, words: readonly Word[]): Correction[] {
  const inSingular = respellClosely(typed, ownWordsOf(index));
  if (inSingular.length > 0) return inSingular;
  const asWritten = spellingOf(words.map(({ text }) => text).join(''));
  return respellClosely(asWritten, ownWordsEndingInSOf(index)).map(({ key, cost }) => ({ key: singular(key), cost }));
}

/** A real word is taken as meant: "pens" is not a slip for "pans". */
const isSpeltRight = (index: SearchIndex, { key }: Word) => index.labelsByStem.has(key) || isKnownWord(key);

/** The home's neighbouring words, run together. One slip leaves one half of such a word as it was. */
function joinedWordsLike(index: SearchIndex, key: string): Spelling[] {
  const closedSpellings = new Set<string>();
  for (let cut = SHORTEST_HALF; cut <= key.length - SHORTEST_HALF; cut++) {
    const [start, end] = [key.slice(0, cut), key.slice(cut)];
    for (const { folded } of [start, end].flatMap((half) => index.labelsByStem.get(half) ?? [])) {
      stemsOf(folded).forEach((stem, at, stems) => {
        if (at > 0 && (stems[at - 1] === start || stem === end)) closedSpellings.add(stems[at - 1] + stem);
      });
    }
  }
  return [...closedSpellings].map(spellingOf);
}

/** The home's words that may be this one cut short: "dehumid" for "dehumidifier". */
export function abbreviationsOf(index: SearchIndex, { words, key }: Span): Correction[] {
  const found: Correction[] = [];
  for (let length = SHORTEST_HALF; length < key.length - 1 && words.length === 1; length++) {
    const start = key.slice(0, length);
    if (index.labelsByStem.has(start) && !isKnownWord(start) && isKnownWord(key))
      found.push({ key: start, cost: COST.halfTyped });
  }
  return found;
}

/** The home's unknown words that sound like this known one, for a slip in the record: Cannister, for "canister". */
export function misspellingsOf(index: SearchIndex, { words, key }: Span): Correction[] {
  if (!isKnownWord(key)) return [];
  const nearWords = ownWordsCloseTo(index, spellingOf(key), words);
  return nearWords.filter((word) => !isKnownWord(word.key) && canBeMisheardAs(key, word.key));
}

/** What a typo may have meant, among the home's words and the vocabulary's. It looks further only while it has to. */
export function correctionsOf(index: SearchIndex, { words, key, phrase }: Span): Correction[] {
  if (words.length > MOST_WORDS_TO_RESPELL || hasDigit(key) || phrase) return [];
  const typed = spellingOf(key);
  const names = lexicon().phrasesByInitial.get(key.charAt(0)) ?? [];
  // A real word's neighbour can still show it to be a slip: "frying pen".
  if (words.every((word) => isSpeltRight(index, word))) return words.length > 1 ? respellClosely(typed, names) : [];

  const closeWords = ownWordsCloseTo(index, typed, words);
  const closeNames = respellClosely(typed, names).filter((name) => !index.labelsByStem.has(name.key));
  if (closeWords.length > 0) return [...closeWords, ...closeNames];

  const looseWords = respellLoosely(typed, ownWordsOf(index));
  const found = [...looseWords, ...(closeNames.length > 0 ? closeNames : respellLoosely(typed, names))];
  if (found.length > 0 || words.length > 1) return found;

  const withOtherInitial = [...lexicon().phrasesByInitial.values()].flatMap((each) => respellClosely(typed, each));
  return [...withOtherInitial, ...respellLoosely(typed, joinedWordsLike(index, key))];
}
