import { memoizeByObject, memoizeByString } from '../memoize';
import { groupBy } from '../records/recordLists';
import { sieveByLetters } from './letterSieve';

const SHORTEST = { toRespell: 3, toSoundOut: 5, forTwoSlips: 6 };

/** Slips that keep the sound or the letters cost less, and a wrong first letter more. */
export const COST = { slip: 10, soundsAlike: -3, sameLetters: -3, otherInitial: 4, halfTyped: 20 };

export interface Spelling {
  key: string;
  letters: number;
}

export interface Correction {
  key: string;
  cost: number;
}

/** A word as it sounds, roughly: its first letter and its consonants, without silent ones and doubles. */
const soundOf = memoizeByString((word) =>
  word
    .replace(/^[kw](?=[nr])|(?<=[iu])gh|(?<=w)h|t(?=ch)/g, '')
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/ck|[cq]/g, 'k')
    .replace(/(?!^)[aeiouy]/g, '')
    .replace(/(.)\1+/g, '$1'),
);

/** "Scissors" has no singular, but a misspelling of it is given one. */
const withoutFinalS = (word: string) => word.replace(/s$/, '');

/** Short words have too few consonants to be told apart by them: "boat", "beat". */
export const canBeMisheardAs = (word: string, other: string): boolean =>
  word.length >= SHORTEST.toSoundOut && soundOf(withoutFinalS(word)) === soundOf(withoutFinalS(other));

/**
 * How many letters were changed, dropped, added or swapped, or Infinity if more than `most`. Edit-distance libraries
 * fill a table for every pair of words, where this gives up on most pairs within a few letters.
 */
function countSlips(a: string, b: string, most: number, inA = 0, inB = 0): number {
  for (; inA < a.length && a[inA] === b[inB]; inA++) inB++;
  if (inA >= a.length && inB >= b.length) return 0;
  if (most === 0 || Math.abs(a.length - inA - (b.length - inB)) > most) return Infinity;
  const isSwap = a[inA] === b[inB + 1] && a[inA + 1] === b[inB];
  const ifSwapped = isSwap ? countSlips(a, b, most - 1, inA + 2, inB + 2) : Infinity;
  const ifChanged = countSlips(a, b, most - 1, inA + 1, inB + 1);
  const ifAdded = countSlips(a, b, most - 1, inA + 1, inB);
  const ifDropped = countSlips(a, b, most - 1, inA, inB + 1);
  return 1 + Math.min(ifSwapped, ifChanged, ifAdded, ifDropped);
}

const usualSlipsIn = ({ key }: Spelling) => (key.length < SHORTEST.forTwoSlips ? 1 : 2);

function costAsWholeWord(typed: Spelling, word: Spelling, mostSlips: number): number | undefined {
  const slips = countSlips(typed.key, word.key, mostSlips);
  if (slips === 0 || slips > mostSlips) return undefined;
  if (Math.min(typed.key.length, word.key.length) < SHORTEST.toRespell) return undefined;

  const soundsAlike = soundOf(typed.key) === soundOf(word.key);
  const hasSameLetters = typed.letters === word.letters;
  const hasSameInitial = typed.key[0] === word.key[0];
  const isLongEnough = typed.key.length >= SHORTEST.toSoundOut;
  const usual = usualSlipsIn(typed);
  const isLikely = hasSameInitial || soundsAlike || hasSameLetters;
  if (slips > (isLikely ? usual + Number(soundsAlike && isLongEnough) : Number(isLongEnough))) return undefined;
  const relief = (soundsAlike ? COST.soundsAlike : 0) + (hasSameLetters ? COST.sameLetters : 0);
  return slips * COST.slip + relief + (hasSameInitial ? 0 : COST.otherInitial);
}

function costAsStartOfWord(typed: string, word: string): number | undefined {
  if (typed.length < SHORTEST.toSoundOut || word.length <= typed.length || typed[0] !== word[0]) return undefined;
  return countSlips(typed, word.slice(0, typed.length), 1) === 1 ? COST.halfTyped : undefined;
}

const byLengthOf = memoizeByObject((words: readonly Spelling[]) => groupBy(words, ({ key }) => key.length));

/** The candidates that are one slip away, which most typos are and which is quick to tell. */
export function respellClosely(typed: Spelling, candidates: readonly Spelling[]): Correction[] {
  const found: Correction[] = [];
  for (let length = typed.key.length - 1; length <= typed.key.length + 1; length++) {
    const ofLength = byLengthOf(candidates).get(length);
    if (!ofLength) continue;
    for (const word of sieveByLetters(ofLength, typed.letters, { mostLacking: 1, mostAdded: 1 })) {
      const cost = costAsWholeWord(typed, word, 1);
      if (cost) found.push({ key: word.key, cost });
    }
  }
  return found;
}

/** The candidates that are two slips away, or three that keep the sound, or that were half typed with one. */
export function respellLoosely(typed: Spelling, candidates: readonly Spelling[]): Correction[] {
  if (typed.key.length < SHORTEST.toSoundOut) return [];
  const found = new Map<Spelling, Correction>();
  for (const word of sieveByLetters(candidates, typed.letters, { mostLacking: 2, mostAdded: 2 })) {
    const cost = costAsWholeWord(typed, word, usualSlipsIn(typed) + 1);
    if (cost) found.set(word, { key: word.key, cost });
  }
  for (const word of sieveByLetters(candidates, typed.letters, { mostLacking: 1 })) {
    const cost = costAsStartOfWord(typed.key, word.key);
    if (cost && !found.has(word)) found.set(word, { key: word.key, cost });
  }
  return [...found.values()];
}
