import type { Word } from './query';
import { FIT, type Fit } from './ranking';
import type { Label } from './searchIndex';

/** How one word of a query fits at every position of the index. */
export interface WordFits {
  word: Word;
  fits: Uint8Array;
  /** False for most typos, which spares reading the fits. */
  fitsAnywhere: boolean;
  /** Why, at the positions that do not have the word itself. */
  reasons: Map<number, string>;
}

/** However well a word fits a memo, place or category, it counts for less than in a name. */
export function fitInField({ field }: Label, fit: Fit): Fit {
  if (field === 'name') return fit;
  // Or "tent" would find all of the Storage-box contents.
  if (fit === FIT.insideWord) return field === 'category' ? FIT.none : FIT.fragment;
  if (fit === FIT.startOfWord) return FIT.startBesideName;
  return weakerOf(fit, FIT.besideName);
}

export const weakerOf = (a: Fit, b: Fit): Fit => (a < b ? a : b);

/** Notes that a word fits a label. `reason` is given when it does so by meaning, which must come after as typed. */
export function noteFit(wordFits: WordFits, label: Label, fitOfText: Fit, reason?: string): void {
  const { fits, reasons } = wordFits;
  wordFits.fitsAnywhere = true;
  const fit = fitInField(label, fitOfText);
  for (const position of label.positions) {
    const before = fits[position] ?? FIT.none;
    if (before >= fit) continue;
    const isInNameAsTyped = reason !== undefined && before >= FIT.startOfWord && !reasons.has(position);
    fits[position] = isInNameAsTyped && fit >= FIT.sortOfThing ? FIT.thingAsTyped : fit;
    if (reason && !isInNameAsTyped) reasons.set(position, reason);
  }
}
