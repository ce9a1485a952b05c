import pluralize from 'pluralize';

import type { Item } from '../records/schemas';
import { singular, wordsOf } from '../text/fold';
import { FIT, fitsOf, raiseScores } from './matches';
import type { SearchIndex } from './searchIndex';
import { respellings, SLIP } from './spelling';

/** Scores start here and lose their costs, so that 0 can mean "no match". */
const PERFECT = 255;
const COST = { plural: 2, regrouped: 3, partOfWord: 2, elsewhere: SLIP - 1 };
const MOST_WORDS = 8;
const FILLERS = new Set('a an the my our some where is are in on of for with and'.split(' '));

interface CloseMatches {
  items: Item[];
  /** The words that were matched in place of the typed ones. */
  words: string[];
}

function scoresOf(index: SearchIndex, typed: string, matched: Set<string>): Uint8Array {
  const scores = new Uint8Array(index.items.length);
  for (const form of new Set([typed, singular(typed), pluralize.plural(typed)])) {
    const base = PERFECT - (form === typed ? 0 : COST.plural);
    const fits = fitsOf(index, form);
    for (let at = 0; at < fits.length; at++) {
      const fit = fits[at];
      // A short stem turns up inside all sorts of words, so it has to be a word of its own.
      if (!fit || (form !== typed && form.length < 4 && fit !== FIT.wholeWord)) continue;
      const cost = fit === FIT.elsewhere ? COST.elsewhere : (FIT.wholeWord - fit) * COST.partOfWord;
      scores[at] = Math.max(scores[at] ?? 0, base - cost);
    }
    matched.add(form);
  }
  for (const [word, cost] of respellings(index, typed)) {
    matched.add(word);
    for (const term of index.words.get(word) ?? []) {
      raiseScores(scores, term.inName, PERFECT - cost);
      for (const positions of term.elsewhere) raiseScores(scores, positions, PERFECT - cost - COST.elsewhere);
    }
  }
  return scores;
}

/** "icecubetrays" as the known words "ice", "cube", "trays". */
function splitUp(index: SearchIndex, text: string, cutsLeft = 3): string[] | undefined {
  for (let cut = text.length - 2; cut > 0 && cutsLeft > 0; cut--) {
    const [head, tail] = [text.slice(0, cut), text.slice(cut)];
    if (!index.words.has(head)) continue;
    const rest = index.words.has(tail) || index.words.has(singular(tail)) ? [tail] : splitUp(index, tail, cutsLeft - 1);
    if (rest) return [head, ...rest];
  }
  return undefined;
}

/** The typed words, and the same with run-together words split, without fillers, and with each pair joined. */
function readingsOf(index: SearchIndex, words: readonly string[]): (readonly string[])[] {
  const split = words.flatMap((word) => (index.words.has(word) ? word : (splitUp(index, word) ?? word)));
  const paired = words.slice(1).map((word, at) => [...words.slice(0, at), words[at] + word, ...words.slice(at + 2)]);
  const telling = words.filter((word) => !FILLERS.has(word));
  return [words, ...[split, telling].filter(({ length }) => length !== words.length), ...paired];
}

/** The positions of items whose whole name is among the typed words: "Remote" for "tv remote". */
function namedWithin(index: SearchIndex, typed: readonly string[]): number[] {
  const said = new Set(typed.map(singular));
  const terms = typed.flatMap((word) =>
    [word, singular(word), pluralize.plural(word)].flatMap((form) => index.words.get(form) ?? []),
  );
  const candidates = new Set([...new Set(terms)].flatMap(({ inName }) => inName));
  return [...candidates].filter((at) => wordsOf(index.names[at] ?? '').every((word) => said.has(singular(word))));
}

/** Items that the query would find but for typos, plurals, punctuation, extra words, or words split or joined. Closest first. */
export function findCloseMatches(index: SearchIndex, queryWords: readonly string[]): CloseMatches {
  const typed = queryWords.flatMap(wordsOf);
  // One letter among symbols is close to everything, and so to nothing.
  if (typed.every((word) => word.length < 2) || typed.length > MOST_WORDS) return { items: [], words: [] };
  const matched = new Set<string>();
  const known = new Map<string, Uint8Array>();
  const costs = new Map<number, number>();

  for (const reading of readingsOf(index, typed)) {
    const scores = reading.map((word) => {
      const wordScores = known.get(word) ?? scoresOf(index, word, matched);
      known.set(word, wordScores);
      return wordScores;
    });
    const [first] = scores;
    for (let at = 0; first && at < first.length; at++) {
      if (!first[at]) continue;
      let cost = reading === typed ? 0 : COST.regrouped;
      for (const wordScores of scores) cost += PERFECT - (wordScores[at] || -Infinity);
      if (cost < (costs.get(at) ?? Infinity)) costs.set(at, cost);
    }
  }
  if (costs.size === 0) for (const at of namedWithin(index, typed)) costs.set(at, 0);
  const nameLength = (at: number) => index.names[at]?.length ?? 0;
  const ranked = [...costs].sort(([a, costA], [b, costB]) => costA - costB || nameLength(a) - nameLength(b) || a - b);
  return { items: ranked.flatMap(([at]) => index.items[at] ?? []), words: [...matched] };
}
