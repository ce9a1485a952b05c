import { memoizeByObject, memoizeByString } from '../memoize';
import type { Item } from '../records/schemas';
import { foldedName } from '../search/searchIndex';
import { fold, singular, wordsOf } from '../text/fold';

// Taking a name apart is slow, so it is done only for the few items that have the right letters, not for the whole home.

/** A word and its plural start with this many letters in common. */
const STEM = 3;
const START = '\n';

const lettersOfName = memoizeByObject((item: Item) => START + (wordsOf(foldedName(item)).join('') || foldedName(item)));

const having = memoizeByObject((items: readonly Item[]) => {
  const names = items.map(lettersOfName);
  return memoizeByString((letters) => items.filter((_, at) => names[at]?.includes(letters)));
});

/** The items whose names may have this folded noun, singular or plural. None for a noun that is too short to tell. */
export const itemsMaybeNamed = (items: readonly Item[], noun: string): readonly Item[] =>
  noun.length < STEM ? [] : having(items)(noun.slice(0, STEM));

/** Equal for names of the same thing: "Candles", "candle " and "CANDLES", or "Tea lights" and "tealight". */
const thingOf = (folded: string) => wordsOf(folded).map(singular).join('') || folded;

const thingOfItem = memoizeByObject((item: Item) => thingOf(foldedName(item)));

/** The items that the home already has under this name. */
export function sameThings(items: readonly Item[], name: string): readonly Item[] {
  const thing = thingOf(fold(name));
  // The first letter alone, since a plural may differ from there on: "Men’s ties", "Mice".
  return having(items)(START + thing.slice(0, 1)).filter((item) => thingOfItem(item) === thing);
}
