import { memoizeByObject } from '../memoize';
import { allKindsOf, type Thing } from '../vocabulary/lexicon';
import { kindsOf, readingOf } from '../vocabulary/readName';
import { FIT, type Fit } from './ranking';
import type { Label, SearchIndex } from './searchIndex';

/** A label that speaks of a thing, or of a sort of it. */
export interface Mention {
  label: Label;
  fit: Fit;
  /** The brand that the label has, of those that stand for the thing. */
  brandKey: string | undefined;
}

/** Among them, every label whose words in a row spell the key: "Tooth brush" and "Toothbrushes" for "toothbrush". */
export function labelsMaybeSpelling(index: SearchIndex, key: string, cutsLeft = 4): readonly Label[] {
  let labels = index.stems.get(key)?.labels ?? [];
  for (let cut = 1; cut < key.length && cutsLeft > 0; cut++) {
    const withStart = index.stems.get(key.slice(0, cut))?.labels;
    const withRest = withStart && labelsMaybeSpelling(index, key.slice(cut), cutsLeft - 1);
    if (withStart && withRest?.length)
      labels = labels.concat(withRest.length < withStart.length ? withRest : withStart);
  }
  return labels;
}

function fitOfThing(label: Label, thing: Thing): Fit {
  const reading = readingOf(label.record);
  const { head, parts } = reading;
  const isSort = (sense: Thing) => allKindsOf(sense).has(thing);
  if (reading.thing === thing) return FIT.sameThing;
  // What is kept in a wardrobe, or behind the sofa, is not furniture.
  if (label.field === 'name' && kindsOf(reading).includes(thing)) return FIT.sortOfThing;
  if (head?.senses.includes(thing) || (label.field === 'name' && !reading.thing && head?.senses.some(isSort))) {
    // "Nurofen tablets" has settled which tablets it means.
    return reading.thing && reading.thing !== head?.owner ? FIT.related : FIT.likelyThing;
  }
  if (parts.some(({ owner, isBrand }) => owner === thing && !isBrand)) return FIT.mentionedThing;
  return label.field === 'name' && parts.some(({ senses }) => senses.some(isSort)) ? FIT.related : FIT.none;
}

/** Reading a name is slow, so only the labels that have the right words are read, and only when first asked for. */
const mentionFinderOf = memoizeByObject((index: SearchIndex) => {
  const labelsMaybeAbout = memoizeByObject((thing: Thing): ReadonlySet<Label> => {
    const labels = new Set(thing.phrases.flatMap(({ key }) => labelsMaybeSpelling(index, key)));
    for (const member of thing.members) for (const label of labelsMaybeAbout(member)) labels.add(label);
    return labels;
  });
  return memoizeByObject((thing: Thing): readonly Mention[] =>
    [...labelsMaybeAbout(thing)].map((label) => ({
      label,
      fit: fitOfThing(label, thing),
      brandKey: readingOf(label.record).parts.find(({ owner, isBrand }) => isBrand && owner === thing)?.key,
    })),
  );
});

export const mentionsOf = (index: SearchIndex, thing: Thing) => mentionFinderOf(index)(thing);
