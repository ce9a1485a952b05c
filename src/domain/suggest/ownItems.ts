import { memoizeByObject } from '../memoize';
import { groupBy } from '../records/recordLists';
import type { Item } from '../records/schemas';
import { prepareLexiconStep } from '../vocabulary/lexicon';
import { type Reading, readingOf, sameThingKey } from '../vocabulary/readName';
import { guessBuiltIn } from './builtInGuess';

const NONE: readonly Item[] = [];

/** Shared by "Red pen" and "Blue pen", but not by "Mugs" and "Christmas mugs", nor by two sorts of "case". */
const sortKeyOf = (reading: Reading) => `${guessBuiltIn(reading)}/${reading.thing?.name ?? reading.head?.key}`;

const keysOf = memoizeByObject((item: Item) => ({ thing: sameThingKey(item.name), sort: sortKeyOf(readingOf(item)) }));

const groupsOf = memoizeByObject((items: readonly Item[]) => ({
  byThing: groupBy(items, (item) => keysOf(item).thing),
  bySort: groupBy(items, (item) => item.categoryId && keysOf(item).sort),
  byContainer: groupBy(items, ({ containerId }) => containerId),
}));

/** The items that the home already has of this thing, under any of its names. */
export const sameThings = (items: readonly Item[], name: string): readonly Item[] =>
  (name.trim() && groupsOf(items).byThing.get(sameThingKey(name))) || NONE;

export const categorizedItemsOfSort = (items: readonly Item[], reading: Reading): readonly Item[] =>
  (reading.head && groupsOf(items).bySort.get(sortKeyOf(reading))) ?? NONE;

export const itemsInContainer = (items: readonly Item[], containerId: string): readonly Item[] =>
  groupsOf(items).byContainer.get(containerId) ?? NONE;

/** Reads the vocabulary and then the home's names, in steps that are short enough for idle moments. */
export function* prepareNames(items: readonly Item[]): Generator<void> {
  while (!prepareLexiconStep()) yield;
  for (const item of items) yield void keysOf(item);
}
