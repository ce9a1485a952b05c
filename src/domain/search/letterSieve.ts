import { memoizeByObject } from '../memoize';

/** A text with the mask of its letters, from `letterMaskOf`. */
interface Lettered {
  letters: number;
}

const BITS_IN_MASK = 32;

/** Side by side in memory, thousands of masks are read in the time that it takes to visit a few hundred objects. */
const masksOf = memoizeByObject((texts: readonly Lettered[]) => Int32Array.from(texts, ({ letters }) => letters));

/** Adds the bits up in pairs, then in fours, then in bytes, which needs no loop. */
function countBits(bits: number): number {
  const inPairs = bits - ((bits >> 1) & 0x55555555);
  const inFours = (inPairs & 0x33333333) + ((inPairs >> 2) & 0x33333333);
  return Math.imul((inFours + (inFours >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}

/** The texts worth comparing with a word: those that lack at most so many of its letters, and add at most so many. */
export function sieveByLetters<Text extends Lettered>(
  texts: readonly Text[],
  letters: number,
  { mostLacking = 0, mostAdded = BITS_IN_MASK } = {},
): Text[] {
  const masks = masksOf(texts);
  const passed: Text[] = [];
  for (let at = 0; at < masks.length; at++) {
    const mask = masks[at] ?? 0;
    const lacking = letters & ~mask;
    if (mostLacking === 0 ? lacking !== 0 : countBits(lacking) > mostLacking) continue;
    if (countBits(mask & ~letters) <= mostAdded) passed.push(texts[at] as Text);
  }
  return passed;
}
