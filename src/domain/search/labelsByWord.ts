import { memoizeByObject } from '../memoize';
import { stemsOf } from '../vocabulary/lexicon';
import { isNumber } from '../vocabulary/parts';
import type { Label, SearchIndex } from './searchIndex';

const MOST_CUTS = 4;
const NONE: readonly Label[] = [];

const HASH_RANGE = 1 << 16;
const extendHash = (hash: number, text: string, at: number) => (hash * 37 + text.charCodeAt(at)) & (HASH_RANGE - 1);

const MAY_BE = { nothing: 0, startOfStem: 1, wholeStem: 2 };

/** A kind has hundreds of names to cut at every letter. The hashes rule most out early, without making a string. */
const stemHashesOf = memoizeByObject((index: SearchIndex) => {
  const stemHashes = new Uint8Array(HASH_RANGE);
  for (const stem of index.labelsByStem.keys()) {
    let hash = 0;
    for (let at = 0; at < stem.length; at++) {
      hash = extendHash(hash, stem, at);
      stemHashes[hash] ||= MAY_BE.startOfStem;
    }
    stemHashes[hash] = MAY_BE.wholeStem;
  }
  return stemHashes;
});

/** Every label whose words in a row spell the key, and some others. Those with it as one word come first. */
function labelsMaybeSpelling(
  index: SearchIndex,
  stemHashes: Uint8Array,
  key: string,
  cutsLeft = MOST_CUTS,
): readonly Label[] {
  let apart = NONE;
  for (let cut = 1, hash = 0; cut < key.length && cutsLeft > 0; cut++) {
    hash = extendHash(hash, key, cut - 1);
    if (stemHashes[hash] === MAY_BE.nothing) return apart;
    const withStart = stemHashes[hash] === MAY_BE.wholeStem && index.labelsByStem.get(key.slice(0, cut));
    if (!withStart) continue;
    const withRest = labelsMaybeSpelling(index, stemHashes, key.slice(cut), cutsLeft - 1);
    if (withRest.length > 0) apart = apart.concat(withRest.length < withStart.length ? withRest : withStart);
  }
  const asOneWord = index.labelsByStem.get(key) ?? NONE;
  return apart.length > 0 ? asOneWord.concat(apart) : asOneWord;
}

/** Every label that spells one of the keys, and some others. */
export function labelsMaybeSpellingAny(index: SearchIndex, keys: readonly string[]): Label[] {
  const stemHashes = stemHashesOf(index);
  const labels = new Set<Label>();
  for (const key of keys) for (const label of labelsMaybeSpelling(index, stemHashes, key)) labels.add(label);
  return [...labels];
}

function spellsInARow({ folded }: Label, key: string): boolean {
  const stems = stemsOf(folded);
  return stems.some((first, start) => {
    let run = '';
    return key.startsWith(first) && stems.slice(start).some((stem) => (run += stem) === key);
  });
}

/** The labels with a word in either number, or written apart: "Knives" for "knife", "T shirt" for "tshirt". */
export function labelsSpelling(
  index: SearchIndex,
  key: string,
  isWanted?: (label: Label) => boolean,
): readonly Label[] {
  const asOneWord = index.labelsByStem.get(key) ?? NONE;
  const candidates = isNumber(key) ? asOneWord : labelsMaybeSpelling(index, stemHashesOf(index), key);
  if (candidates === asOneWord && !isWanted) return asOneWord;
  return candidates.filter(
    (label, at) => (isWanted?.(label) ?? true) && (at < asOneWord.length || spellsInARow(label, key)),
  );
}
