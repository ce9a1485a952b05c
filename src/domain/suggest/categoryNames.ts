import { BUILT_IN_CATEGORIES, type BuiltInKey } from '../../content/builtInCategories';
import { memoizeByObject } from '../memoize';
import { groupBy } from '../records/recordLists';
import type { Category, Item } from '../records/schemas';
import { findBuiltIn } from '../rules/categories';
import { fold } from '../text/fold';
import { kindsOf, type Reading, readingOf } from '../vocabulary/readName';
import { guessBuiltIn } from './builtInGuess';

/** Under a name like this, a renamed built-in is still itself. */
const NEAR_NAMES: Record<BuiltInKey, RegExp> = {
  household: /house|^home\b(?! office)|homeware|domestic/,
  seasonal: /season(?!ing)/,
  stationery: /station[ae]ry|office|desk/,
  cosmetics: /cosmetic|beauty|toiletr|personal care|make.?up/,
  kitchenware: /kitchen|cook(?:ing|ware)/,
  storageBox: /storage|stored|boxes/,
};

const builtInsOf = memoizeByObject((categories: readonly Category[]) => {
  const keys = Object.keys(BUILT_IN_CATEGORIES) as BuiltInKey[];
  return new Map(keys.map((key) => [key, findBuiltIn(categories, key)]));
});

const itemsByCategory = memoizeByObject((items: readonly Item[]) => groupBy(items, ({ categoryId }) => categoryId));

/** The guess for more than half of the items that the vocabulary knows. */
const usualGuessFor = memoizeByObject((items: readonly Item[]) => {
  const guesses = items.flatMap((item) => guessBuiltIn(readingOf(item)) ?? []);
  const majority = [...groupBy(guesses, (guess) => guess).values()].find(({ length }) => length > guesses.length / 2);
  return majority?.[0] ?? null;
});

/** A built-in, unless it was renamed to something else. A name in another language is judged by its items. */
export function builtInStillFor(key: BuiltInKey, categories: readonly Category[], items: readonly Item[]) {
  const category = builtInsOf(categories).get(key);
  if (!category || NEAR_NAMES[key].test(fold(category.name))) return category;
  const held = itemsByCategory(items).get(category.id);
  return !readingOf(category).thing && held && usualGuessFor(held) === key ? category : undefined;
}

const categoriesByKind = memoizeByObject((categories: readonly Category[]) => {
  const isNearBuiltIn = ({ name }: Category) => Object.values(NEAR_NAMES).some((near) => near.test(fold(name)));
  const ownKinds = categories.filter((category) => readingOf(category).parts.length === 1 && !isNearBuiltIn(category));
  return new Map(ownKinds.map((category) => [readingOf(category).thing, category]));
});

/** The household's own category that is named after the nearest kind of a thing: "Tools", for a hammer. */
export function categoryNamedForKind(categories: readonly Category[], reading: Reading): Category | undefined {
  const byKind = categoriesByKind(categories);
  return kindsOf(reading).flatMap((kind) => byKind.get(kind) ?? [])[0];
}
