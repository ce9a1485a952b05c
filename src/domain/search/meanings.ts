import { memoizeByObject } from '../memoize';
import { allKindsOf, type Thing } from '../vocabulary/lexicon';
import { countsAs, readingOf } from '../vocabulary/readName';
import { labelsMaybeSpelling, labelsSpelling } from './labelsByWord';
import { FIT, type Fit } from './ranking';
import type { Label, SearchIndex } from './searchIndex';

/** A label that speaks of a thing, or of a sort of it. */
export interface Mention {
  label: Label;
  fit: Fit;
  hasBrand: boolean;
}

function fitOfThing(label: Label, thing: Thing): Fit {
  const reading = readingOf(label.record);
  const { head, parts } = reading;
  // Only names count by their kinds: what is kept in a wardrobe is not furniture.
  const isName = label.field === 'name';
  const isSort = (sense: Thing) => isName && allKindsOf(sense).has(thing);
  if (reading.thing === thing) return FIT.sameThing;
  if (isName && countsAs(reading, thing)) return FIT.sortOfThing;
  if (head?.senses.includes(thing) || ((!reading.thing || head?.isBrand) && head?.senses.some(isSort))) {
    // "Nurofen tablets" has settled which tablets it means.
    return reading.thing && reading.thing !== head.owner ? FIT.related : FIT.likelyThing;
  }
  if (parts.some(({ owner, isBrand }) => owner === thing && !isBrand)) return FIT.mentionedThing;
  return parts.some(({ senses }) => senses.some(isSort)) ? FIT.related : FIT.none;
}

/** A memo has no main noun to look for, and a describing word is never one. */
const needsReading = (label: Label, thing: Thing) => label.field !== 'memo' && thing.role !== 'description';

/** Reading a name is slow, so only the labels that have the right words are read, and only when first asked for. */
const mentionFinderOf = memoizeByObject((index: SearchIndex) => {
  const labelsToRead = memoizeByObject((thing: Thing): readonly Label[] => {
    const labels: Label[] = [];
    for (const { key } of thing.phrases) {
      for (const label of labelsMaybeSpelling(index, key)) if (needsReading(label, thing)) labels.push(label);
    }
    return labels.concat(...thing.members.map(labelsToRead));
  });

  return memoizeByObject((thing: Thing): readonly Mention[] => {
    const mentions = [...new Set(labelsToRead(thing))].map((label) => ({
      label,
      fit: fitOfThing(label, thing),
      hasBrand: readingOf(label.record).parts.some(({ senses, isBrand }) => isBrand && senses.includes(thing)),
    }));
    for (const { key, isBrand } of thing.phrases.filter(({ owner }) => owner === thing)) {
      for (const label of labelsSpelling(index, key)) {
        if (!needsReading(label, thing)) mentions.push({ label, fit: FIT.mentionedThing, hasBrand: isBrand });
      }
    }
    return mentions;
  });
});

export const mentionsOf = (index: SearchIndex, thing: Thing) => mentionFinderOf(index)(thing);
