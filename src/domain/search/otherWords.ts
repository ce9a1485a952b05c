import { lexicon, type Phrase, phrasesStartingWith, type Thing } from '../vocabulary/lexicon';
import { readingOf } from '../vocabulary/readName';
import { type Mention, mentionsOf } from './meanings';
import { FIT, type Fit } from './ranking';
import type { Label, SearchIndex } from './searchIndex';
import { weakerOf } from './wordFits';

export type OnMatch = (label: Label, fit: Fit, reason?: string) => void;

function explain({ label, hasBrand, key }: Mention, fit: Fit, phrase: Phrase): string | undefined {
  const name = phrase.written;
  if (label.field === 'memo') return key === phrase.key ? undefined : `Memo: another word for ${name}`;
  if (label.field !== 'name') return `${label.record.name} is also called ${name}`;
  if (fit === FIT.sameThing || fit === FIT.likelyThing) return hasBrand ? `A brand of ${name}` : `Also called ${name}`;
  return fit >= FIT.sortOfLikelyThing ? `Counts as ${name}` : `Related to ${name}`;
}

/** Matches a thing and its sorts, but not what merely mentions them. */
function matchThing(index: SearchIndex, thing: Thing, fit: Fit, reason: string, onMatch: OnMatch): void {
  for (const mention of mentionsOf(index, thing)) {
    if (mention.fit >= FIT.likelyThing && mention.label.field === 'name') onMatch(mention.label, fit, reason);
  }
}

/** A mention of a thing counts for less when the phrase may not mean that thing, or means one make of it. */
function fitThroughPhrase(phrase: Phrase, thing: Thing, { fit, hasBrand }: Mention): Fit {
  // A home with Nikes has no Adidas.
  if (phrase.isBrand && (hasBrand || fit !== FIT.sameThing)) return weakerOf(fit, FIT.related);
  if (thing === phrase.owner) return fit;
  return weakerOf(fit, fit === FIT.sortOfThing ? FIT.sortOfLikelyThing : FIT.likelyThing);
}

/** Matches all that a phrase can mean, and what meets the need that it names. */
export function matchPhrase(index: SearchIndex, phrase: Phrase, bestFit: Fit, onMatch: OnMatch): void {
  for (const thing of phrase.senses) {
    for (const mention of mentionsOf(index, thing)) {
      const fit = fitThroughPhrase(phrase, thing, mention);
      onMatch(mention.label, weakerOf(fit, bestFit), explain(mention, fit, phrase));
    }
  }
  const remedyFit = weakerOf(bestFit, FIT.likelyThing);
  for (const thing of phrase.remedies) matchThing(index, thing, remedyFit, `For “${phrase.written}”`, onMatch);
}

/** Matches the names that start with the key: "flashl" for Torch. */
export function matchHalfTyped(index: SearchIndex, key: string, onMatch: OnMatch): void {
  const weigh: OnMatch = (label, fit, reason) =>
    onMatch(label, reason && label.field !== 'name' ? weakerOf(fit, FIT.halfTypedBesideName) : fit, reason);
  for (const phrase of phrasesStartingWith(key)) matchPhrase(index, phrase, FIT.halfTypedThing, weigh);
}

/** A word and the others of its root, real or not: "hanging" gives "hang" and "hanger". */
function formsOf(key: string): Set<string> {
  const root = key.replace(/(?<=...)(?:ing|ed|e)$/, '');
  const plainVerbs = key.length - root.length > 1 ? [root, `${root}e`, root.replace(/(.)\1$/, '$1')] : [];
  return new Set([key, ...plainVerbs, `${root}er`, `${root}ed`, `${root}ing`]);
}

/** Matches the things that have the word in one of their names or needs: "hair" for GHDs. */
export function matchByAssociation(index: SearchIndex, key: string, fit: Fit, onMatch: OnMatch): void {
  for (const form of formsOf(key)) {
    const things = lexicon().thingsByWord.get(form) ?? [];
    for (const thing of things) matchThing(index, thing, fit, `Related to ${key}`, onMatch);
  }
}

/** Matches what was recorded only by its kind: Boots, for "hiking boots". */
export function matchBroaderKinds(index: SearchIndex, phrase: Phrase, onMatch: OnMatch): void {
  for (const kind of phrase.owner?.kinds ?? []) {
    for (const { label, fit } of mentionsOf(index, kind)) {
      const isKindItself = fit === FIT.sameThing && label.field === 'name' && !readingOf(label.record).head?.isBrand;
      if (isKindItself) onMatch(label, FIT.related, `Related to ${phrase.written}`);
    }
  }
}
