import distance from 'damerau-levenshtein';

import { memoizeByString } from '../memoize';
import { letterMaskOf } from '../text/fold';

const SHORTEST = { toRespell: 3, toSoundOut: 5, forTwoSlips: 6 };

/** Slips that keep the sound or the letters cost less, and a wrong first letter more. */
export const COST = { slip: 10, soundsAlike: -3, sameLetters: -3, otherInitial: 4, halfTyped: 20 };

export interface Spelling {
  key: string;
  letters: number;
}

/** A word as it sounds, roughly: its first letter and its consonants, without doubles. */
const soundOf = memoizeByString((word) =>
  word
    .replace(/^[kw](?=[nr])|(?<=[iu])gh|(?<=w)h|t(?=ch)/g, '')
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/ck|[cq]/g, 'k')
    .replace(/(?!^)[aeiouy]/g, '')
    .replace(/(.)\1+/g, '$1'),
);

function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** The library fills a whole table, so it is only given the stretch in which the words differ. */
function countSlips(a: string, b: string): number {
  let [start, fromEnd] = [0, 0];
  const shorter = Math.min(a.length, b.length);
  while (start < shorter && a[start] === b[start]) start++;
  while (start + fromEnd < shorter && a[a.length - 1 - fromEnd] === b[b.length - 1 - fromEnd]) fromEnd++;
  return distance(a.slice(start, a.length - fromEnd), b.slice(start, b.length - fromEnd)).steps;
}

const slipsAllowedIn = (typed: string) => (typed.length < SHORTEST.forTwoSlips ? 1 : 2);

function costAsWholeWord(typed: Spelling, word: Spelling): number | undefined {
  const usual = slipsAllowedIn(typed.key);
  if (Math.abs(word.key.length - typed.key.length) > usual + 1) return undefined;
  if (countBits(word.letters & ~typed.letters) > 2) return undefined;
  const slips = countSlips(typed.key, word.key);
  if (slips > usual + 1) return undefined;

  const soundsAlike = soundOf(typed.key) === soundOf(word.key);
  const hasSameLetters = typed.letters === word.letters;
  const hasSameInitial = typed.key[0] === word.key[0];
  const isLongEnough = typed.key.length >= SHORTEST.toSoundOut;
  const isLikely = hasSameInitial || soundsAlike || hasSameLetters;
  const allowed = isLikely ? usual + Number(soundsAlike && isLongEnough) : Number(isLongEnough);
  if (slips > allowed) return undefined;
  const relief = (soundsAlike ? COST.soundsAlike : 0) + (hasSameLetters ? COST.sameLetters : 0);
  return slips * COST.slip + relief + (hasSameInitial ? 0 : COST.otherInitial);
}

function costAsStartOfWord(typed: string, word: string): number | undefined {
  if (typed.length < SHORTEST.toSoundOut || word.length <= typed.length || typed[0] !== word[0]) return undefined;
  const start = word.slice(0, typed.length);
  const mayBeOneSlip = countBits(letterMaskOf(typed) ^ letterMaskOf(start)) <= 2;
  return mayBeOneSlip && countSlips(typed, start) === 1 ? COST.halfTyped : undefined;
}

/** The candidates that `key` may be a misspelling of, each with its cost. */
export function respell(key: string, candidates: Iterable<Spelling>): { key: string; cost: number }[] {
  if (key.length < SHORTEST.toRespell) return [];
  const typed = { key, letters: letterMaskOf(key) };
  const found = [];
  for (const word of candidates) {
    const lacking = countBits(typed.letters & ~word.letters);
    if (lacking > 2 || word.key.length < SHORTEST.toRespell || word.key === key) continue;
    if (word.key[0] !== key[0] && countBits(typed.letters ^ word.letters) > 3) continue;
    const cost = costAsWholeWord(typed, word) ?? (lacking > 1 ? undefined : costAsStartOfWord(key, word.key));
    if (cost !== undefined) found.push({ key: word.key, cost });
  }
  return found;
}
