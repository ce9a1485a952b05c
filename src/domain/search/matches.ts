import { matchByAssociation, matchHalfTyped, matchPhrase, type OnMatch } from './otherWords';
import type { Query, Span } from './query';
import { FIT } from './ranking';
import type { SearchIndex } from './searchIndex';
import { matchAsTyped } from './typedMatches';
import { noteFit, type WordFits } from './wordFits';

export type QueryFits = readonly WordFits[];

/** Credits a match to every word of a span. */
function creditingTo(queryFits: QueryFits, span: Span): OnMatch {
  const credited = queryFits.filter(({ word }) => span.words.includes(word));
  return (label, fit, reason) => {
    for (const wordFits of credited) noteFit(wordFits, label, fit, reason);
  };
}

/** A modifier answers to a modifier of its sort: "laptop bag" finds MacBook bag, though "laptop" does not. */
const acceptingRelated =
  (onMatch: OnMatch): OnMatch =>
  (label, fit, reason) =>
    onMatch(label, fit === FIT.related ? FIT.mentionedThing : fit, reason);

/** How each word of a query fits everywhere: as typed, and by what it means alone or with its neighbours. */
export function matchWords(index: SearchIndex, query: Query): QueryFits {
  const queryFits = query.words.map((word, at) => matchAsTyped(index, word, at > 0));
  for (const span of query.spans) {
    const { phrase, key, words } = span;
    const credit = creditingTo(queryFits, span);
    const isModifier = words.every((word) => word.isModifier);
    const isCommonName = phrase !== undefined && !phrase.isBrand;

    if (words.length > 1) for (const label of index.labelsByStem.get(key) ?? []) credit(label, FIT.wholeWord);
    if (phrase)
      matchPhrase(index, phrase, FIT.sameThing, isModifier && isCommonName ? acceptingRelated(credit) : credit);
    // "Hammer" is not taken for the start of "hammer drill".
    if (span.isAtEnd && !(isCommonName && phrase.senses.length > 0)) matchHalfTyped(index, key, credit);
    if (query.isAfterTheme) matchByAssociation(index, key, FIT.mentionedThing, credit);
  }
  return queryFits;
}
