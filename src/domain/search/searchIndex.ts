import { memoizeByObject } from '../memoize';
import type { Item } from '../records/schemas';
import type { Snapshot } from '../records/snapshot';
import { findBuiltIn } from '../rules/categories';
import { fold, withoutJoiners, wordsOf } from '../text/fold';
import { byName } from '../text/plainText';

export type Searchable = Pick<Snapshot, 'items' | 'spaces' | 'containers' | 'categories'>;

/** One distinct run of text between spaces, and the positions in `items` of the items that carry it. */
export interface Term {
  text: string;
  /** The text without hyphens and apostrophes. */
  bare: string;
  words: readonly string[];
  letters: number;
  inName: number[];
  /** The items with it in their memo, then those of each space, container and category that is named with it. */
  elsewhere: [number[], ...number[][]];
}

export interface SearchIndex {
  home: Searchable;
  /** Sorted by name, so that reading positions in order breaks ties by name. */
  items: readonly Item[];
  /** Each item's folded name. */
  names: readonly string[];
  terms: readonly Term[];
  /** Every word, without the punctuation around it. */
  words: ReadonlyMap<string, Term[]>;
}

export const foldedName = memoizeByObject((record: { name: string }) => fold(record.name));
export const foldedMemo = memoizeByObject((item: Item) => fold(item.memo));

/** A 32-bit sketch of which letters a text has, to rule most terms out without comparing strings. */
export function letterMaskOf(text: string): number {
  let letters = 0;
  for (let at = 0; at < text.length; at++) letters |= 1 << text.charCodeAt(at);
  return letters;
}

/** Comparing names is a call into the platform on phones, so an edit only finds the place of what changed. */
function sortedLike(sorted: readonly Item[], items: readonly Item[]): Item[] {
  const added = new Set(items);
  const result = sorted.filter((item) => added.delete(item));
  if (added.size > result.length / 8) return [...items].sort(byName);
  for (const item of added) {
    let [low, high] = [0, result.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (byName(result[middle] ?? item, item) <= 0) low = middle + 1;
      else high = middle;
    }
    result.splice(low, 0, item);
  }
  return result;
}

function obtain<V>(map: Map<string, V>, key: string, create: (key: string) => V): V {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = create(key)));
  return value;
}

const newList = <T>(): T[] => [];
const PLAIN_WORD = /^[a-z\d]+$/;

function newTerm(text: string): Term {
  const plain = PLAIN_WORD.test(text);
  const [bare, words] = plain ? [text, [text]] : [withoutJoiners(text), wordsOf(text)];
  return { text, bare, words, letters: letterMaskOf(text), inName: [], elsewhere: [[]] };
}

/** Builds the index. Texts are folded once per record, and `previous` lends its order. */
export function buildIndex(home: Searchable, previous?: SearchIndex): SearchIndex {
  const items = sortedLike(previous?.items ?? [], home.items);
  const names = items.map(foldedName);
  const terms = new Map<string, Term>();
  const termFor = (text: string) => obtain(terms, text, newTerm);
  const [inSpace, inContainer, inCategory] = [0, 1, 2].map(() => new Map<string, number[]>()) as [
    Members,
    Members,
    Members,
  ];
  const flagged: number[] = [];

  items.forEach((item, position) => {
    for (const text of foldedName(item).split(' ')) termFor(text).inName.push(position);
    if (item.memo) for (const text of foldedMemo(item).split(' ')) termFor(text).elsewhere[0].push(position);
    obtain(inSpace, item.spaceId, newList).push(position);
    if (item.containerId) obtain(inContainer, item.containerId, newList).push(position);
    if (item.categoryId) obtain(inCategory, item.categoryId, newList).push(position);
    if (item.seasonal) flagged.push(position);
  });

  const label = (folded: string, positions: number[] | undefined) => {
    if (positions?.length) for (const text of folded.split(' ')) termFor(text).elsewhere.push(positions);
  };
  for (const space of home.spaces) label(foldedName(space), inSpace.get(space.id));
  for (const container of home.containers) label(foldedName(container), inContainer.get(container.id));
  for (const category of home.categories) label(foldedName(category), inCategory.get(category.id));
  const seasonal = findBuiltIn(home.categories, 'seasonal');
  label(seasonal ? `seasonal ${foldedName(seasonal)}` : 'seasonal', flagged);

  const words = new Map<string, Term[]>();
  for (const term of terms.values()) {
    for (const word of term.words) obtain(words, word, newList).push(term);
    if (term.words.length > 1) obtain(words, term.words.join(''), newList).push(term);
  }
  return { home, items, names, terms: [...terms.values()], words };
}

type Members = Map<string, number[]>;

let latest: SearchIndex | undefined;

/** The index of the current data, rebuilt only after something searchable has changed. */
export function currentSearchIndex(home: Searchable): SearchIndex {
  const lists = ['items', 'spaces', 'containers', 'categories'] as const;
  if (!latest || lists.some((list) => latest?.home[list] !== home[list])) latest = buildIndex(home, latest);
  return latest;
}
