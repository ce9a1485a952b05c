import { letterMaskOf, withoutJoiners } from '../text/fold';
import { isNumber } from '../vocabulary/parts';
import { labelsSpelling } from './labelsByWord';
import { sieveByLetters } from './letterSieve';
import type { Word } from './query';
import { FIT, type Fit } from './ranking';
import type { SearchIndex, Term } from './searchIndex';
import { noteFit, type WordFits } from './wordFits';

function fitInTerm({ bare, words }: Term, typed: string): Fit {
  if (bare === typed || words.includes(typed)) return FIT.wholeWord;
  for (const word of words) if (word.startsWith(typed)) return FIT.startOfWord;
  return bare.startsWith(typed) ? FIT.startOfWord : FIT.insideWord;
}

/** Where a word is, as typed. A number that follows a word is meant whole, so its other fits are weak. */
export function matchAsTyped(index: SearchIndex, word: Word, followsWord: boolean): WordFits {
  const { text, key } = word;
  const found: WordFits = { word, fits: new Uint8Array(index.names.length), fitsAnywhere: false, reasons: new Map() };
  const bare = withoutJoiners(text);
  const isMeantWhole = followsWord && isNumber(bare);
  for (const term of sieveByLetters(index.terms, letterMaskOf(bare))) {
    if (!(bare ? term.bare.includes(bare) : term.text.includes(text))) continue;
    const fit = fitInTerm(term, bare || text);
    for (const label of term.labels) noteFit(found, label, isMeantWhole && fit < FIT.wholeWord ? FIT.fragment : fit);
  }
  // Symbols are meant: "c++" is not "c".
  if (!/[^\p{L}\p{M}\p{N}&]/u.test(bare))
    for (const label of labelsSpelling(index, key)) noteFit(found, label, FIT.wholeWord);
  return found;
}
