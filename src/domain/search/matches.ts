import type { Item } from '../records/schemas';
import { fold, withoutJoiners } from '../text/fold';
import { foldedMemo, foldedName, letterMaskOf, type SearchIndex, type Term } from './searchIndex';

/** How well one query word fits one item. Higher is better; 0 is no match. */
export const FIT = { elsewhere: 1, inside: 2, wordStart: 3, wholeWord: 4 } as const;

/** The words of a query, folded. A stray dash among real words is punctuation, not something to find. */
export function queryWords(query: string): string[] {
  const all = fold(query).split(' ').filter(Boolean);
  const real = all.filter(withoutJoiners);
  return real.length > 0 ? real : all;
}

function fitInName({ bare, words }: Term, word: string): number {
  if (bare === word || words.includes(word)) return FIT.wholeWord;
  return bare.startsWith(word) || words.some((part) => part.startsWith(word)) ? FIT.wordStart : FIT.inside;
}

export function raiseScores(scores: Uint8Array, positions: readonly number[], score: number): void {
  for (const position of positions) if ((scores[position] ?? 0) < score) scores[position] = score;
}

/** "t-shirt" also finds "T shirt", which spans two terms. */
function raisePhrase({ home, items }: SearchIndex, phrase: string, fits: Uint8Array): void {
  const has = (folded: string) => folded.includes(phrase);
  const holders = [...home.spaces, ...home.containers, ...home.categories];
  const named = new Set<string | null>(holders.filter((record) => has(foldedName(record))).map(({ id }) => id));
  items.forEach((item, position) => {
    if (has(foldedName(item))) raiseScores(fits, [position], FIT.wordStart);
    else if (
      has(foldedMemo(item)) ||
      named.has(item.spaceId) ||
      named.has(item.containerId) ||
      named.has(item.categoryId)
    ) {
      raiseScores(fits, [position], FIT.elsewhere);
    }
  });
}

/** The fit of one word, for every position in the index. */
export function fitsOf(index: SearchIndex, word: string): Uint8Array {
  const fits = new Uint8Array(index.items.length);
  const bare = withoutJoiners(word);
  const letters = letterMaskOf(bare);
  for (const term of index.terms) {
    if ((term.letters & letters) !== letters || !(bare ? term.bare.includes(bare) : term.text.includes(word))) continue;
    if (term.inName.length > 0) raiseScores(fits, term.inName, fitInName(term, bare || word));
    for (const positions of term.elsewhere) raiseScores(fits, positions, FIT.elsewhere);
  }
  if (/[^-]-[^-]/.test(word)) raisePhrase(index, word.replace(/-/g, ' '), fits);
  return fits;
}

const GAPS = [' ', '-', "'"].map((gap) => gap.charCodeAt(0));
const RANK = { exact: 0, start: 1, weakestFit: 6 } as const;

/** Whether a name is the query or starts with it, spaces, hyphens and apostrophes aside. */
function rankFromStart(name: string, query: string): number | undefined {
  let matched = 0;
  for (let at = 0; at < name.length; at++) {
    const code = name.charCodeAt(at);
    if (code === query.charCodeAt(matched)) matched++;
    else if (!GAPS.includes(code)) return matched === query.length && matched > 0 ? RANK.start : undefined;
  }
  return matched === query.length ? RANK.exact : undefined;
}

/** Every item that has all the words, best first. */
export function findMatches(index: SearchIndex, words: readonly string[]): Item[] {
  const [weakest, ...others] = words.map((word) => fitsOf(index, word));
  if (!weakest) return [];
  for (const fits of others) {
    for (let at = 0; at < weakest.length; at++) weakest[at] = Math.min(weakest[at] ?? 0, fits[at] ?? 0);
  }
  const query = withoutJoiners(words.join(''));
  const ranks = Array.from({ length: RANK.weakestFit }, (): Item[] => []);
  for (let at = 0; at < weakest.length; at++) {
    const fit = weakest[at];
    const item = fit && index.items[at];
    if (!item) continue;
    const fromStart = fit > FIT.elsewhere ? rankFromStart(index.names[at] ?? '', query) : undefined;
    ranks[fromStart ?? RANK.weakestFit - fit]?.push(item);
  }
  return ([] as Item[]).concat(...ranks);
}
