import { memoizeByObject, memoizeByString } from '../memoize';
import { groupBy } from '../records/recordLists';
import type { Item } from '../records/schemas';
import { itemsByContainer } from '../rules/placeGroups';
import { foldedName } from '../text/fold';
import { prepareLexiconStep, stemsOf } from '../vocabulary/lexicon';
import { type Reading, readingOf, readName, sameThingKey } from '../vocabulary/readName';
import { guessBuiltIn } from './builtInGuess';
import { ownNames } from './completions';

const NONE: readonly Item[] = [];

/** Shared by "Red pen" and "Blue pen", but not by "Mugs" and "Christmas mugs", nor by two sorts of "case". */
const sortKeyOf = (reading: Reading) => `${guessBuiltIn(reading)}/${reading.thing?.name ?? reading.head?.key}`;

export const thingKeyOf = memoizeByObject((item: Item) => sameThingKey(item.name));
const sortKeyOfItem = memoizeByObject((item: Item) => sortKeyOf(readingOf(item)));
const joinedStemsOf = memoizeByObject((item: Item) => stemsOf(foldedName(item)).join(''));

/** Past this many things, as for a pasted list, reading every name once is quicker than a search for each. */
const MOST_SEARCHES = 50;
const ANY_NAME = '';

/** Taking a name apart is slow, so it is done only for items that have one of a thing's names among their letters. */
const candidatesAmong = memoizeByObject((items: readonly Item[]) => {
  const texts = items.map(joinedStemsOf);
  let searches = 0;
  const mentioning = memoizeByString((keys) => {
    searches++;
    const mention = new RegExp(keys);
    const candidates = items.filter((_, at) => mention.test(texts[at] ?? ''));
    return {
      byThing: groupBy(candidates, thingKeyOf),
      bySort: groupBy(candidates, (item) => item.categoryId && sortKeyOfItem(item)),
    };
  });
  return (keys: string) => mentioning(searches < MOST_SEARCHES ? keys : ANY_NAME);
});

function candidatesFor(items: readonly Item[], { thing, head, parts }: Reading) {
  const part = head ?? parts[0];
  const phrases = (thing ?? part?.owner)?.phrases;
  return candidatesAmong(items)(phrases?.map(({ key }) => key).join('|') ?? part?.key ?? '^$');
}

/** The items that the home already has of this thing, under any of its names. */
export const sameThings = (items: readonly Item[], name: string): readonly Item[] =>
  (name.trim() && candidatesFor(items, readName(name)).byThing.get(sameThingKey(name))) || NONE;

export const categorizedItemsOfSort = (items: readonly Item[], reading: Reading): readonly Item[] =>
  (reading.head && candidatesFor(items, reading).bySort.get(sortKeyOf(reading))) ?? NONE;

export const itemsInContainer = (items: readonly Item[], containerId: string): readonly Item[] =>
  itemsByContainer(items).get(containerId) ?? NONE;

/** Reads the vocabulary and then the home's names, in steps that are short enough for idle moments. */
export function* prepareNames(items: readonly Item[]): Generator<void> {
  while (!prepareLexiconStep()) yield;
  for (const item of items) yield void joinedStemsOf(item);
  yield void ownNames(items);
  for (const item of items) yield void [thingKeyOf(item), sortKeyOfItem(item)];
}
