import { matchByAssociation, matchHalfTyped, matchPhrase, type OnMatch } from './otherWords';
import type { Query, Span, Word } from './query';
import { FIT } from './ranking';
import type { SearchIndex } from './searchIndex';
import { matchAsTyped } from './typedMatches';
import { noteFit, type WordFits } from './wordFits';

export type QueryFits = ReadonlyMap<Word, WordFits>;

/** Credits a match to every word of a span. */
export function creditingTo(queryFits: QueryFits, span: Pick<Span, 'words'>): OnMatch {
  const credited = span.words.flatMap((word) => queryFits.get(word) ?? []);
  return (label, fit, reason) => {
    for (const wordFits of credited) noteFit(wordFits, label, fit, reason);
  };
}

/** How each word of a query fits everywhere: as typed, and by what it means alone or with its neighbours. */
export function matchWords(index: SearchIndex, query: Query): QueryFits {
  const queryFits = new Map(query.words.map((word, at) => [word, matchAsTyped(index, word, at > 0)]));
  const lastTyped = query.spans.at(-1)?.words.at(-1);

  for (const span of query.spans) {
    const { phrase, key, words } = span;
    const credit = creditingTo(queryFits, span);
    // A modifier answers to a modifier of its sort: "laptop charger" finds MacBook charger, though "laptop" does not.
    const creditAsModifier: OnMatch = (label, fit, reason) =>
      credit(label, fit === FIT.related ? FIT.mentionedThing : fit, reason);

    if (words.length > 1) for (const label of index.stems.get(key)?.labels ?? []) credit(label, FIT.wholeWord);
    if (phrase)
      matchPhrase(
        index,
        phrase,
        FIT.sameThing,
        words.at(-1)?.isModifier && !phrase.isBrand ? creditAsModifier : credit,
      );
    if (words.at(-1) === lastTyped && (!phrase || phrase.isBrand))
      matchHalfTyped(index, key, FIT.halfTypedThing, credit);
    if (query.isAfterTheme) matchByAssociation(index, key, FIT.mentionedThing, credit);
  }
  return queryFits;
}
