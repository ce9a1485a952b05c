import distance from 'damerau-levenshtein';

import { memoizeByObject } from '../memoize';
import { letterMaskOf, type SearchIndex } from './searchIndex';

/** A word as it sounds, roughly: its first letter and its consonants, without doubles. */
const outline = (word: string) =>
  word
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/ck|[cq]/g, 'k')
    .replace(/(?!^)[aeiouy]/g, '')
    .replace(/(.)\1+/g, '$1');

function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count++;
  return count;
}

const vocabularyOf = memoizeByObject((index: SearchIndex) =>
  [...index.words.keys()].map((word) => ({ word, letters: letterMaskOf(word) })),
);

/** The cost of one slip. Slips that keep the sound or the letters cost less, and a wrong first letter more. */
export const SLIP = 10;

function costOf(typed: string, word: string, slips: number, sameLetters: boolean): number | undefined {
  if (Math.abs(word.length - typed.length) <= slips + 1) {
    const { steps } = distance(typed, word);
    if (steps <= slips + 1) {
      const soundsAlike = outline(typed) === outline(word);
      const sameStart = typed[0] === word[0];
      const likely = sameStart || soundsAlike || sameLetters;
      const allowed = slips + (soundsAlike && typed.length > 4 ? 1 : 0) - (!likely && typed.length !== 5 ? 1 : 0);
      if (steps <= allowed) return steps * SLIP - (soundsAlike ? 3 : 0) - (sameLetters ? 3 : 0) + (sameStart ? 0 : 4);
    }
  }
  const halfTyped = typed.length > 4 && word.length > typed.length && typed[0] === word[0];
  return halfTyped && distance(typed, word.slice(0, typed.length)).steps === 1 ? 2 * SLIP : undefined;
}

/** The words of the index that `typed` may be a misspelling of, each with its cost. */
export function respellings(index: SearchIndex, typed: string): [word: string, cost: number][] {
  if (typed.length < 3 || /\d/.test(typed)) return [];
  const slips = typed.length < 6 ? 1 : 2;
  const typedLetters = letterMaskOf(typed);
  const found: [string, number][] = [];
  for (const { word, letters } of vocabularyOf(index)) {
    if (word.length < Math.max(3, typed.length - slips - 1) || countBits(typedLetters & ~letters) > 2) continue;
    if (word[0] !== typed[0] && countBits(typedLetters ^ letters) > 2 * slips) continue;
    const cost = word === typed ? undefined : costOf(typed, word, slips, letters === typedLetters);
    if (cost !== undefined) found.push([word, cost]);
  }
  return found;
}
