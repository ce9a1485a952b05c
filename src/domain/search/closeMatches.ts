import type { Item } from '../records/schemas';
import { lexicon } from '../vocabulary/lexicon';
import { onlyDescribes } from '../vocabulary/readName';
import { correctionsOf } from './corrections';
import type { QueryFits } from './matches';
import { mentionsOf } from './meanings';
import { matchByAssociation, matchPhrase, type OnMatch } from './otherWords';
import type { Query, Span, Word } from './query';
import { FIT } from './ranking';
import type { SearchIndex } from './searchIndex';
import { labelsSpelling } from './typedMatches';
import { fitInField } from './wordFits';

/** How much a word of the query tells about what is wanted. English puts the thing itself last. */
const WEIGHT = { noun: 1.3, modifier: 1, description: 0.4 };
/** What a word is worth by how it fits. A correction's cost comes off this. */
const WORTH = { thing: 100, word: 90, related: 75, partOfWord: 60, besideName: 55, byOtherName: -4 };
/** A close match has at least this share of the best one's score. */
const SHARE_OF_BEST = 0.7;
const SHORTEST_TELLING_WORD = 2;

/** One word's best fit at one position. */
interface Evidence {
  worth: number;
  reason: string | undefined;
}

function worthOf(fit: number): number {
  if (fit >= FIT.sortOfThing) return WORTH.thing;
  if (fit >= FIT.likelyThing || fit === FIT.mentionedThing) return WORTH.word;
  if (fit >= FIT.halfTypedThing) return WORTH.partOfWord;
  if (fit === FIT.besideName) return WORTH.besideName;
  return fit === FIT.related ? WORTH.related : 0;
}

function weightOf({ key, isModifier }: Word): number {
  const owner = lexicon().phrases.get(key)?.owner;
  if (key.length < SHORTEST_TELLING_WORD || onlyDescribes({ key, owner })) return WEIGHT.description;
  return isModifier ? WEIGHT.modifier : WEIGHT.noun;
}

/** Matches what is only near to a span: the broader kind of thing ("Boots" for "hiking boots"), and what goes with it. */
function matchRelated(index: SearchIndex, { key, phrase }: Span, query: Query, onMatch: OnMatch): void {
  for (const kind of phrase?.owner?.kinds ?? []) {
    for (const { label, fit, brandKey } of mentionsOf(index, kind)) {
      if (fit === FIT.sameThing && label.field === 'name' && !brandKey)
        onMatch(label, FIT.related, `Related to ${phrase?.written}`);
    }
  }
  // Whoever asks for a rolling pin by name is not after all that goes with pins.
  const namesOneThing = query.spans.some((span) => span.phrase?.owner && span.words.length >= query.words.length);
  if (!namesOneThing) matchByAssociation(index, key, FIT.related, onMatch);
}

function gatherEvidence(index: SearchIndex, query: Query, queryFits: QueryFits) {
  const evidence = new Map(query.words.map((word) => [word, new Map<number, Evidence>()]));
  const corrected: string[] = [];
  const note = (word: Word, position: number, worth: number, reason: string | undefined) => {
    const ofWord = evidence.get(word);
    if (worth > (ofWord?.get(position)?.worth ?? 0)) ofWord?.set(position, { worth, reason });
  };
  const notingFor =
    (span: Span, cost: number): OnMatch =>
    (label, fit, reason) => {
      const worth = worthOf(fitInField(label, fit)) - cost;
      for (const word of span.words) for (const position of label.positions) note(word, position, worth, reason);
    };

  for (const [word, { fits, reasons }] of queryFits) {
    for (let at = 0; at < fits.length; at++)
      if (fits[at]) note(word, at, worthOf(fits[at] ?? FIT.none), reasons.get(at));
  }
  for (const span of query.spans) {
    matchRelated(index, span, query, notingFor(span, 0));
    for (const { key, cost } of correctionsOf(index, span)) {
      const asWritten = new Set(labelsSpelling(index, key));
      const phrase = lexicon().phrases.get(key);
      const [onWritten, onOtherName] = [notingFor(span, cost), notingFor(span, cost - WORTH.byOtherName)];
      for (const label of asWritten) onWritten(label, FIT.wholeWord);
      if (phrase)
        matchPhrase(
          index,
          phrase,
          FIT.likelyThing,
          (label, fit, reason) => fit >= FIT.likelyThing && onOtherName(label, fit, reason),
        );
      corrected.push(key);
    }
  }
  return { evidence, corrected };
}

/** The items with the most telling words of a query that none has all of, typos forgiven. Closest first. */
export function findCloseMatches(index: SearchIndex, query: Query, queryFits: QueryFits) {
  const { evidence, corrected } = gatherEvidence(index, query, queryFits);
  const scores = new Map<number, number>();
  const reasons = new Map<Item, string>();
  // Descriptions go last, and only add to a score: "green trampoline" is not close to all that is green.
  for (const [word, ofWord] of [...evidence].sort(([a], [b]) => weightOf(b) - weightOf(a))) {
    const weight = weightOf(word);
    for (const [position, { worth, reason }] of ofWord) {
      const item = index.items[position];
      if (!item || (weight === WEIGHT.description && !scores.has(position))) continue;
      scores.set(position, (scores.get(position) ?? 0) + weight * worth);
      if (reason && !reasons.has(item)) reasons.set(item, reason);
    }
  }

  const scored = [...scores].map(([position, score]) => ({
    position,
    score,
    length: index.names[position]?.length ?? 0,
  }));
  const best = scored.reduce((highest, { score }) => Math.max(highest, score), 0);
  const closest = scored
    .filter(({ score }) => score >= best * SHARE_OF_BEST)
    .sort((a, b) => b.score - a.score || a.length - b.length || a.position - b.position);
  return { items: closest.flatMap(({ position }) => index.items[position] ?? []), reasons, corrected };
}
