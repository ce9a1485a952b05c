import type { Item } from '../records/schemas';
import { allKindsOf, isKnownWord, lexicon, thingOfKey } from '../vocabulary/lexicon';
import { onlyDescribes, readingOf } from '../vocabulary/readName';
import { abbreviationsOf, correctionsOf, misspellingsOf } from './corrections';
import { labelsSpelling } from './labelsByWord';
import type { QueryFits } from './matches';
import { matchBroaderKinds, matchByAssociation, matchPhrase, type OnMatch } from './otherWords';
import type { Query, Span, Word } from './query';
import { FIT } from './ranking';
import type { SearchIndex } from './searchIndex';
import type { Correction } from './spelling';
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
  const owner = thingOfKey(key);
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

/** Credits each correction as written. Only the likeliest that the home has are followed on to other names. */
function creditCorrections(index: SearchIndex, worths: QueryFits, span: Span, corrections: Correction[]): void {
  const isWholeQuery = worths.length === 1;
  let costOfAnswer: number | undefined;
  for (const { key, cost } of corrections.sort((a, b) => a.cost - b.cost)) {
    const creditAsWritten = raisingWorths(worths, span, cost);
    const labels = labelsSpelling(index, key);
    for (const label of labels) creditAsWritten(label, FIT.wholeWord);

    const namesWithWord = labels.filter(({ field }) => field === 'name').length;
    if (namesWithWord > 0) costOfAnswer ??= cost;
    const isAnswered = namesWithWord >= ENOUGH_NAMES || cost > (costOfAnswer ?? cost);
    const phrase = isWholeQuery && isAnswered ? undefined : lexicon().phrases.get(key);
    if (phrase) matchPhrase(index, phrase, FIT.likelyThing, raisingWorths(worths, span, cost + COST_OF_OTHER_NAME));
  }
}

/** Credits what is only near to each span: broader kinds, associations, and what a typo may have meant. */
function creditNearMisses(index: SearchIndex, query: Query, worths: QueryFits): string[] {
  const corrected: string[] = [];
  for (const span of query.spans) {
    const credit = raisingWorths(worths, span, 0);
    if (span.phrase) matchBroaderKinds(index, span.phrase, credit);
    // Whoever asks for a rolling pin by name is not after all that goes with pins.
    if (!query.namedThing) matchByAssociation(index, span.key, FIT.related, credit);

    const corrections = [
      ...correctionsOf(index, span),
      ...abbreviationsOf(index, span),
      ...misspellingsOf(index, span),
    ];
    creditCorrections(index, worths, span, corrections);
    for (const { key } of corrections) corrected.push(key);
  }
  return corrected;
}

/** What the words of the query are worth to each item that has any, by its position. */
function scoreItems(index: SearchIndex, worths: QueryFits): Map<number, number> {
  const scores = new Map<number, number>();
  const itemCount = index.items.length;
  const weighted = worths.map(({ word, fits }) => ({ fits, weight: weightOf(word) }));
  // Descriptions go last, and only add to a score: "green trampoline" is not close to all that is green.
  for (const { fits, weight } of weighted.sort((a, b) => b.weight - a.weight)) {
    for (let at = 0; at < itemCount; at++) {
      const worth = fits[at];
      if (!worth || (weight === WEIGHT.description && !scores.has(at))) continue;
      scores.set(at, (scores.get(at) ?? 0) + weight * worth);
    }
  }
  return scores;
}

function rankByScore(index: SearchIndex, worths: QueryFits): Item[] {
  const found: { at: number; score: number; nameLength: number }[] = [];
  scoreItems(index, worths).forEach((score, at) => found.push({ at, score, nameLength: index.names[at]?.length ?? 0 }));
  const best = found.reduce((highest, { score }) => Math.max(highest, score), 0);
  return found
    .filter(({ score }) => score >= best * SHARE_OF_BEST)
    .sort((a, b) => b.score - a.score || a.nameLength - b.nameLength || a.at - b.at)
    .map(({ at }) => index.items[at] as Item);
}

/** An air mattress shares a word with an air fryer, and no kind. A "Butcher board" may be any sort of board. */
function isSurelySomethingElse({ namedThing, words }: Query, item: Item): boolean {
  if (!namedThing || words.length === 1) return false;
  const { thing, head } = readingOf(item);
  if (!thing || words.some(({ key }) => key === head?.key)) return false;
  return ![...allKindsOf(thing)].some((kind) => allKindsOf(namedThing).has(kind));
}

/** The items with the most telling words of a query that none has all of, typos forgiven. Closest first. */
export function findCloseMatches(index: SearchIndex, query: Query, queryFits: QueryFits) {
  const worths = toWorths(queryFits);
  const corrected = creditNearMisses(index, query, worths);
  return { items: rankByScore(index, worths).filter((item) => !isSurelySomethingElse(query, item)), corrected };
}
