import { getOrCreate, memoizeByObject } from '../memoize';
import type { Item } from '../records/schemas';
import type { Snapshot } from '../records/snapshot';
import { findBuiltIn } from '../rules/categories';
import type { Place } from '../rules/items';
import { fold, foldedName, letterMaskOf, singular, withoutJoiners, wordsOf } from '../text/fold';
import { byName } from '../text/plainText';

export type Searchable = Pick<Snapshot, 'items' | 'spaces' | 'containers' | 'categories'>;

/** A container, or with no `containerId` a space. */
export type FoundPlace = Place & { id: string; name: string };

/** Something written, and the positions of the items and places that it is written of. */
export interface Label {
  field: 'name' | 'memo' | 'place' | 'category';
  record: { name: string };
  folded: string;
  positions: readonly number[];
}

/** One distinct run of text between spaces. */
export interface Term {
  text: string;
  /** The text without hyphens and apostrophes. */
  bare: string;
  words: readonly string[];
  letters: number;
  labels: Label[];
}

export interface SearchIndex {
  home: Searchable;
  /** Sorted by name, so that reading positions in order breaks ties by name. */
  items: readonly Item[];
  /** Their positions follow those of the items. */
  places: readonly FoundPlace[];
  /** The folded name at each position. */
  names: readonly string[];
  terms: readonly Term[];
  /** By each word, in the singular and without the punctuation around it. */
  labelsByStem: ReadonlyMap<string, readonly Label[]>;
}

/** Comparing names is a call into the platform on phones, so an edit only finds the place of what changed. */
function sortedLike(sorted: readonly Item[], items: readonly Item[]): Item[] {
  if (sorted.length === 0) return [...items].sort(byName);
  const added = new Set(items);
  const result = sorted.filter((item) => added.delete(item));
  if (added.size > result.length / 8) return sortedLike([], items);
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

const memoOf = memoizeByObject((item: Item) => ({ name: fold(item.memo) }));
const newList = (): number[] => [];

function collectLabels(home: Searchable, items: readonly Item[], places: readonly FoundPlace[]): Label[] {
  const labels: Label[] = [];
  const add = (field: Label['field'], record: Label['record'], positions: number[] = []) =>
    labels.push({ field, record, folded: field === 'memo' ? record.name : foldedName(record), positions });
  const inSpace = new Map<string, number[]>();
  const inContainer = new Map<string | null, number[]>();
  const inCategory = new Map<string | null, number[]>();
  const flagged: number[] = [];

  items.forEach((item, position) => {
    add('name', item, [position]);
    if (item.memo) add('memo', memoOf(item), [position]);
    getOrCreate(inSpace, item.spaceId, newList).push(position);
    getOrCreate(inContainer, item.containerId, newList).push(position);
    getOrCreate(inCategory, item.categoryId, newList).push(position);
    if (item.seasonal) flagged.push(position);
  });
  places.forEach((place, at) => {
    add('name', place, [items.length + at]);
    if (place.containerId) getOrCreate(inSpace, place.spaceId, newList).push(items.length + at);
  });
  for (const space of home.spaces) add('place', space, inSpace.get(space.id));
  for (const container of home.containers) add('place', container, inContainer.get(container.id));
  for (const category of home.categories) add('category', category, inCategory.get(category.id));

  const seasonal = findBuiltIn(home.categories, 'seasonal');
  if (seasonal) add('category', seasonal, flagged);
  add('category', { name: 'seasonal' }, flagged);
  return labels;
}

const PLAIN_WORD = /^[a-z\d]+$/;

function newTerm(text: string): Term {
  const isPlain = PLAIN_WORD.test(text);
  const bare = isPlain ? text : withoutJoiners(text);
  return { text, bare, words: isPlain ? [text] : wordsOf(text), letters: letterMaskOf(text), labels: [] };
}

function groupLabelsByStem(terms: readonly Term[]): Map<string, Label[]> {
  const labelsByStem = new Map<string, Label[]>();
  for (const { words, labels } of terms) {
    for (const stem of (words.length > 1 ? [...words, words.join('')] : words).map(singular)) {
      labelsByStem.set(stem, labelsByStem.get(stem)?.concat(labels) ?? labels);
    }
  }
  return labelsByStem;
}

/** Builds the index, without the vocabulary. Texts are folded once per record, and `previous` lends its order. */
export function buildIndex(home: Searchable, previous?: SearchIndex): SearchIndex {
  const items = sortedLike(previous?.items ?? [], home.items);
  const places = [
    ...home.spaces.map(({ id, name }) => ({ id, name, spaceId: id, containerId: null })),
    ...home.containers.map((container) => ({ ...container, containerId: container.id })),
  ];
  const names: string[] = [];
  const termsByText = new Map<string, Term>();
  for (const label of collectLabels(home, items, places)) {
    if (label.field === 'name') names.push(label.folded);
    for (const text of label.folded.split(' ')) getOrCreate(termsByText, text, newTerm).labels.push(label);
  }
  const terms = [...termsByText.values()];
  return { home, items, places, names, terms, labelsByStem: groupLabelsByStem(terms) };
}

let latest: SearchIndex | undefined;

/** The index of the current data, rebuilt only after something searchable has changed. */
export function currentSearchIndex(home: Searchable): SearchIndex {
  const lists = ['items', 'spaces', 'containers', 'categories'] as const;
  if (!latest || lists.some((list) => latest?.home[list] !== home[list])) latest = buildIndex(home, latest);
  return latest;
}
