import { fold, singular, wordsOf } from '../fold';
import { perObject } from '../memo';
import type { Item } from '../records';
import { foldedName } from '../search/searchIndex';
import { groupBy } from '../snapshot';

/** Equal for names of the same thing: "Candles", "candle " and "CANDLES", or "Tea lights" and "tealight". */
const thingOf = (folded: string) => wordsOf(folded).map(singular).join('') || folded;

const thingOfItem = perObject((item: Item) => thingOf(foldedName(item)));
const itemsByThing = perObject((items: readonly Item[]) => groupBy(items, thingOfItem));

/** The items that the home already has under this name. */
export const sameThings = (items: readonly Item[], name: string): readonly Item[] =>
  itemsByThing(items).get(thingOf(fold(name))) ?? [];
