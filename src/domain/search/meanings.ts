import { memoizeByObject } from '../memoize';
import { allKindsOf, type Thing } from '../vocabulary/lexicon';
import type { Part } from '../vocabulary/parts';
import { countsAs, type Reading, readingOf } from '../vocabulary/readName';
import { labelsMaybeSpellingAny, labelsSpelling } from './labelsByWord';
import { FIT, type Fit } from './ranking';
import type { Label, SearchIndex } from './searchIndex';

/** A label that speaks of a thing, or of a sort of it. */
export interface Mention {
  label: Label;
  fit: Fit;
  hasBrand: boolean;
  /** In a memo, which of the thing's names it has. */
  key?: string;
}

const mayBeSortOf = ({ senses }: Part, kind: Thing) => senses.some((sense) => allKindsOf(sense).has(kind));

function fitOfThing(label: Label, reading: Reading, thing: Thing): Fit {
  if (reading.thing === thing) return FIT.sameThing;
  // Only names count by their kinds: what is kept in a wardrobe is not furniture.
  const isName = label.field === 'name';
  if (isName && countsAs(reading, thing)) return FIT.sortOfThing;

  const { head, parts } = reading;
  const headMayBeSort = isName && head !== undefined && (!reading.thing || head.isBrand) && mayBeSortOf(head, thing);
  if (head?.senses.includes(thing) || headMayBeSort) {
    // "Nurofen tablets" has settled which tablets it means.
    return reading.thing && reading.thing !== head.owner ? FIT.related : FIT.likelyThing;
  }
  if (parts.some(({ owner, isBrand }) => owner === thing && !isBrand)) return FIT.mentionedThing;
  return isName && parts.some((part) => mayBeSortOf(part, thing)) ? FIT.related : FIT.none;
}

/** A memo has no main noun to look for, and a describing word is never one. */
const needsReading = (label: Label, thing: Thing) => label.field !== 'memo' && thing.role !== 'description';

/** The keys of all that a thing and its sorts are called. */
const keysUnder = memoizeByObject((thing: Thing): readonly string[] => {
  const sorts = new Set([thing]);
  for (const sort of sorts) for (const member of sort.members) sorts.add(member);
  return [...sorts].flatMap(({ phrases }) => phrases.map(({ key }) => key));
});

function readMention(label: Label, thing: Thing): Mention {
  const reading = readingOf(label.record);
  const hasBrand = reading.parts.some(({ senses, isBrand }) => isBrand && senses.includes(thing));
  return { label, fit: fitOfThing(label, reading, thing), hasBrand };
}

function findMentions(index: SearchIndex, thing: Thing): readonly Mention[] {
  // Reading a name is slow, so only the labels that have the right words are read.
  const mentions = labelsMaybeSpellingAny(index, keysUnder(thing))
    .filter((label) => needsReading(label, thing))
    .map((label) => readMention(label, thing));
  for (const { key, isBrand } of thing.phrases.filter(({ owner }) => owner === thing)) {
    for (const label of labelsSpelling(index, key, (each) => !needsReading(each, thing))) {
      mentions.push({ label, fit: FIT.mentionedThing, hasBrand: isBrand, key });
    }
  }
  return mentions;
}

const mentionFinderOf = memoizeByObject((index: SearchIndex) =>
  memoizeByObject((thing: Thing) => findMentions(index, thing)),
);

export const mentionsOf = (index: SearchIndex, thing: Thing) => mentionFinderOf(index)(thing);
