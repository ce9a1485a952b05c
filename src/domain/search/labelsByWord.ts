import { memoizeByObject } from '../memoize';
import { stemsOf } from '../vocabulary/lexicon';
import { isNumber } from '../vocabulary/parts';
import type { Label, SearchIndex } from './searchIndex';

const MOST_CUTS = 4;
const NONE: readonly Label[] = [];

const HASH_RANGE = 1 << 16;
const extendHash = (hash: number, text: string, at: number) => (hash * 37 + text.charCodeAt(at)) % HASH_RANGE;

/** A kind has hundreds of names to cut at every letter. The hashes rule out most cuts without making a string. */
const stemHashesOf = memoizeByObject((index: SearchIndex) => {
  const isUsed = new Uint8Array(HASH_RANGE);
  for (const stem of index.labelsByStem.keys()) {
    let hash = 0;
    for (let at = 0; at < stem.length; at++) hash = extendHash(hash, stem, at);
    isUsed[hash] = 1;
  }
  return isUsed;
});

/** Every label whose words in a row spell the key, and some others. Those with it as one word come first. */
export function labelsMaybeSpelling(index: SearchIndex, key: string, cutsLeft = MOST_CUTS): readonly Label[] {
  const isStemHash = stemHashesOf(index);
  let labels = index.labelsByStem.get(key) ?? NONE;
  for (let cut = 1, hash = 0; cut < key.length && cutsLeft > 0; cut++) {
    hash = extendHash(hash, key, cut - 1);
    const withStart = isStemHash[hash] && index.labelsByStem.get(key.slice(0, cut));
    if (!withStart) continue;
    const withRest = labelsMaybeSpelling(index, key.slice(cut), cutsLeft - 1);
    if (withRest.length > 0) labels = labels.concat(withRest.length < withStart.length ? withRest : withStart);
  }
  return labels;
}

function spellsInARow({ folded }: Label, key: string): boolean {
  const stems = stemsOf(folded);
  return stems.some((first, start) => {
    let run = '';
    return key.startsWith(first) && stems.slice(start).some((stem) => (run += stem) === key);
  });
}

/** The labels with a word in either number, or written apart: "Knives" for "knife", "T shirt" for "tshirt". */
export function labelsSpelling(index: SearchIndex, key: string): readonly Label[] {
  const asOneWord = index.labelsByStem.get(key) ?? NONE;
  const maybeApart = isNumber(key) ? NONE : labelsMaybeSpelling(index, key).slice(asOneWord.length);
  return maybeApart.length > 0 ? asOneWord.concat(maybeApart.filter((label) => spellsInARow(label, key))) : asOneWord;
}
