import { fold, singular, wordsOf } from '../fold';
import { perObject, perString } from '../memo';
import type { Item } from '../records';
import { foldedName } from '../search/searchIndex';

const runTogether = perObject((item: Item) => foldedName(item).replace(/[ '-]/g, ''));

const byFragment = perObject((items: readonly Item[]) =>
  perString((fragment) => items.filter((item) => runTogether(item).includes(fragment))),
);

/**
 * The items whose names may have this folded word, singular or plural. Taking a name apart is slow, so it is done only
 * for these few and not for the whole home.
 */
export const itemsMaybeNamed = (items: readonly Item[], word: string): readonly Item[] =>
  byFragment(items)(word.slice(0, 3));

/** Equal for names of the same thing: "Candles", "candle " and "CANDLES", or "Tea lights" and "tealight". */
const thingOf = (folded: string) => wordsOf(folded).map(singular).join('') || folded;

const thingOfItem = perObject((item: Item) => thingOf(foldedName(item)));

/** The items that the home already has under this name. */
export function sameThings(items: readonly Item[], name: string): readonly Item[] {
  const folded = fold(name);
  const thing = thingOf(folded);
  const [first = folded] = wordsOf(folded);
  return itemsMaybeNamed(items, singular(first)).filter((item) => thingOfItem(item) === thing);
}
