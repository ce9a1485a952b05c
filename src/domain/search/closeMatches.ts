import type { Item } from '../records/schemas';
import { isKnownWord, lexicon } from '../vocabulary/lexicon';
import { onlyDescribes } from '../vocabulary/readName';
import { abbreviationsOf, correctionsOf } from './corrections';
import { labelsSpelling } from './labelsByWord';
import type { QueryFits } from './matches';
import { matchBroaderKinds, matchByAssociation, matchPhrase, type OnMatch } from './otherWords';
import type { Query, Span, Word } from './query';
import { FIT } from './ranking';
import type { SearchIndex } from './searchIndex';
import { fitInField } from './wordFits';

/** How much a word of the query tells about what is wanted. English puts the thing itself last. */
const WEIGHT = { noun: 13, modifier: 10, description: 4 };
/** What a word is worth by how it fits. A correction's cost comes off this. */
const WORTH = { thing: 100, word: 90, related: 75, partOfWord: 60, besideName: 55 };
const COST_OF_OTHER_NAME = 4;
/** A close match has at least this share of the best one's score. */
const SHARE_OF_BEST = 0.7;
const SHORTEST_NOUN = 2;
/** With this many names that have the corrected word itself, a typo is not followed on to other names. */
const ENOUGH_NAMES = 3;

function worthOf(fit: number, mayBeHalfTyped = false): number {
  if (fit >= FIT.sortOfThing) return WORTH.thing;
  if (fit >= FIT.sortOfLikelyThing || fit === FIT.mentionedThing) return WORTH.word;
  if (fit >= FIT.halfTypedThing) return mayBeHalfTyped ? WORTH.partOfWord : 0;
  if (fit === FIT.besideName) return WORTH.besideName;
  return fit === FIT.related ? WORTH.related : 0;
}

function weightOf({ key, isModifier }: Word): number {
  const owner = lexicon().phrases.get(key)?.owner;
  if (key.length < SHORTEST_NOUN || onlyDescribes({ key, owner })) return WEIGHT.description;
  return isModifier ? WEIGHT.modifier : WEIGHT.noun;
}

/** The same table as the fits, holding what each is worth. */
function toWorths(queryFits: QueryFits): QueryFits {
  return queryFits.map((wordFits) => {
    const { word, fits, fitsAnywhere } = wordFits;
    const mayBeHalfTyped = !isKnownWord(word.key);
    return { ...wordFits, fits: fitsAnywhere ? fits.map((fit) => fit && worthOf(fit, mayBeHalfTyped)) : fits.slice() };
  });
}

function raisingWorths(worths: QueryFits, span: Span, cost: number): OnMatch {
  const credited = worths.filter(({ word }) => span.words.includes(word));
  return (label, fit, reason) => {
    const worth = worthOf(fitInField(label, fit)) - cost;
    for (const { fits, reasons } of credited) {
      for (const position of label.positions) {
        if ((fits[position] ?? 0) >= worth) continue;
        fits[position] = worth;
        if (reason) reasons.set(position, reason);
        else reasons.delete(position);
      }
    }
  };
}

/** Credits what is only near to each span: broader kinds, associations, and what a typo may have meant. */
function creditNearMisses(index: SearchIndex, query: Query, worths: QueryFits): string[] {
  const corrected: string[] = [];
  // Whoever asks for a rolling pin by name is not after all that goes with pins.
  const namesOneThing = query.spans.some(({ phrase, words }) => phrase?.owner && words.length >= query.words.length);
  for (const span of query.spans) {
    const credit = raisingWorths(worths, span, 0);
    if (span.phrase) matchBroaderKinds(index, span.phrase, credit);
    if (!namesOneThing) matchByAssociation(index, span.key, FIT.related, credit);

    for (const { key, cost } of [...correctionsOf(index, span), ...abbreviationsOf(index, span)]) {
      const creditAsWritten = raisingWorths(worths, span, cost);
      const labels = labelsSpelling(index, key);
      for (const label of labels) creditAsWritten(label, FIT.wholeWord);
      const isAnswered =
        query.words.length === 1 && labels.filter(({ field }) => field === 'name').length >= ENOUGH_NAMES;
      const phrase = !isAnswered && lexicon().phrases.get(key);
      if (phrase) matchPhrase(index, phrase, FIT.likelyThing, raisingWorths(worths, span, cost + COST_OF_OTHER_NAME));
      corrected.push(key);
    }
  }
  return corrected;
}

function rankByScore(index: SearchIndex, worths: QueryFits): Item[] {
  const scores = new Uint16Array(index.items.length);
  const found: number[] = [];
  const weighted = worths.map(({ word, fits }) => ({ fits, weight: weightOf(word) }));
  // Descriptions go last, and only add to a score: "green trampoline" is not close to all that is green.
  for (const { fits, weight } of weighted.sort((a, b) => b.weight - a.weight)) {
    for (let at = 0; at < scores.length; at++) {
      const worth = fits[at];
      if (!worth || (weight === WEIGHT.description && !scores[at])) continue;
      if (!scores[at]) found.push(at);
      scores[at] = (scores[at] ?? 0) + weight * worth;
    }
  }
  const scoreAt = (at: number) => scores[at] ?? 0;
  const lengthAt = (at: number) => index.names[at]?.length ?? 0;
  const best = found.reduce((highest, at) => Math.max(highest, scoreAt(at)), 0);
  return found
    .filter((at) => scoreAt(at) >= best * SHARE_OF_BEST)
    .sort((a, b) => scoreAt(b) - scoreAt(a) || lengthAt(a) - lengthAt(b) || a - b)
    .map((at) => index.items[at] as Item);
}

/** The items with the most telling words of a query that none has all of, typos forgiven. Closest first. */
export function findCloseMatches(index: SearchIndex, query: Query, queryFits: QueryFits) {
  const worths = toWorths(queryFits);
  const corrected = creditNearMisses(index, query, worths);
  return { items: rankByScore(index, worths), corrected };
}
