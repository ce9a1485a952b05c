import { letterMaskOf } from '../text/fold';
import { lexicon, type Phrase, type Thing } from '../vocabulary/lexicon';
import { type Mention, mentionsOf } from './meanings';
import { FIT, type Fit } from './ranking';
import type { Label, SearchIndex } from './searchIndex';
import { weakerOf } from './wordFits';

/** A shorter start of a name could be the start of too much. */
const SHORTEST_HALF_TYPED = 4;

export type OnMatch = (label: Label, fit: Fit, reason?: string) => void;

function explain({ label, fit, brandKey }: Mention, name: string): string {
  if (label.field === 'memo') return `The memo has another word for ${name}`;
  if (label.field !== 'name') return `${label.record.name} is also called ${name}`;
  if (fit === FIT.sameThing || fit === FIT.likelyThing) return brandKey ? `A brand of ${name}` : `Also called ${name}`;
  return fit === FIT.sortOfThing ? `Counts as ${name}` : `Related to ${name}`;
}

/** Matches a thing and its sorts, but not what merely mentions them. */
export function matchThing(index: SearchIndex, thing: Thing, fit: Fit, reason: string, onMatch: OnMatch): void {
  for (const mention of mentionsOf(index, thing)) {
    if (mention.fit >= FIT.likelyThing && mention.label.field === 'name') onMatch(mention.label, fit, reason);
  }
}

/** Matches all that a phrase can mean, and what meets the need that it names. */
export function matchPhrase(index: SearchIndex, phrase: Phrase, bestFit: Fit, onMatch: OnMatch): void {
  for (const thing of phrase.senses) {
    const ceiling = thing === phrase.owner ? bestFit : weakerOf(bestFit, FIT.likelyThing);
    for (const mention of mentionsOf(index, thing)) {
      // A brand stands for its thing, but not for a rival: a home with Nikes has no Adidas.
      const isOtherMake = phrase.isBrand && (mention.brandKey !== undefined || mention.fit !== FIT.sameThing);
      const fit = weakerOf(mention.fit, isOtherMake ? FIT.related : ceiling);
      onMatch(mention.label, fit, explain(mention, phrase.isBrand && isOtherMake ? thing.name : phrase.written));
    }
  }
  const remedyFit = weakerOf(bestFit, FIT.likelyThing);
  for (const thing of phrase.remedies) matchThing(index, thing, remedyFit, `For “${phrase.written}”`, onMatch);
}

/** Matches the names that start with the key: "flashl" for Torch. */
export function matchHalfTyped(index: SearchIndex, key: string, bestFit: Fit, onMatch: OnMatch): void {
  if (key.length < SHORTEST_HALF_TYPED) return;
  const letters = letterMaskOf(key);
  for (const phrase of lexicon().phrasesByInitial.get(key.charAt(0)) ?? []) {
    if ((phrase.letters & letters) === letters && phrase.key.startsWith(key))
      matchPhrase(index, phrase, bestFit, onMatch);
  }
}

/** Matches the things that have the word in one of their longer names or needs: "hair" for GHDs. */
export function matchByAssociation(index: SearchIndex, key: string, fit: Fit, onMatch: OnMatch): void {
  for (const thing of lexicon().thingsByWord.get(key) ?? [])
    matchThing(index, thing, fit, `Related to ${key}`, onMatch);
}
