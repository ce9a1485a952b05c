import { letterMaskOf, withoutJoiners } from '../text/fold';
import { stemsOf } from '../vocabulary/lexicon';
import { isNumber } from '../vocabulary/parts';
import { labelsMaybeSpelling } from './meanings';
import type { Word } from './query';
import { FIT, type Fit } from './ranking';
import type { Label, SearchIndex, Term } from './searchIndex';
import { noFitsYet, noteFit, type WordFits } from './wordFits';

function fitInTerm({ bare, words }: Term, typed: string): Fit {
  if (bare === typed || words.includes(typed)) return FIT.wholeWord;
  return bare.startsWith(typed) || words.some((word) => word.startsWith(typed)) ? FIT.startOfWord : FIT.insideWord;
}

function spellsInARow({ folded }: Label, key: string): boolean {
  const stems = stemsOf(folded);
  return stems.some((_, start) => {
    let run = '';
    return stems.slice(start).some((stem) => (run += stem) === key);
  });
}

/** The labels with a word in either number, or written apart: "Knives" for "knife", "T shirt" for "tshirt". */
export function labelsSpelling(index: SearchIndex, key: string): readonly Label[] {
  const asOneWord = index.stems.get(key)?.labels ?? [];
  const candidates = isNumber(key) ? asOneWord : labelsMaybeSpelling(index, key);
  return asOneWord.concat(candidates.slice(asOneWord.length).filter((label) => spellsInARow(label, key)));
}

/** Where a word is, as typed. A number that follows a word is meant whole, so its other fits are weak. */
export function matchAsTyped(index: SearchIndex, { text, key }: Word, followsWord: boolean): WordFits {
  const found = noFitsYet(index);
  const bare = withoutJoiners(text);
  const letters = letterMaskOf(bare);
  const isMeantWhole = followsWord && isNumber(bare);
  for (const term of index.terms) {
    if ((term.letters & letters) !== letters || !(bare ? term.bare.includes(bare) : term.text.includes(text))) continue;
    const fit = fitInTerm(term, bare || text);
    for (const label of term.labels) noteFit(found, label, isMeantWhole && fit < FIT.wholeWord ? FIT.fragment : fit);
  }
  // Symbols are meant: "c++" is not "c".
  if (!/[^\p{L}\p{M}\p{N}&]/u.test(bare))
    for (const label of labelsSpelling(index, key)) noteFit(found, label, FIT.wholeWord);
  return found;
}
