import { memoizeByObject } from '../memoize';
import { byId, groupBy } from '../records/recordLists';
import type { Item } from '../records/schemas';
import type { Snapshot } from '../records/snapshot';
import { isSeasonal } from '../rules/categories';
import { readingOf, readName } from '../vocabulary/readName';
import { guessBuiltIn, isSwappedBySeason } from './builtInGuess';
import { builtInStillFor, categoryNamedForKind } from './categoryNames';
import { categorizedItemsOfSort, itemsInContainer, sameThings } from './ownItems';

type Home = Pick<Snapshot, 'items' | 'categories' | 'containers'>;

const USUAL_SHARE = 3 / 4;
const FEWEST_NEIGHBOURS = 2;

function categoryOfShare(items: readonly Item[], share: number): string | null {
  const groups = [...groupBy(items, ({ categoryId }) => categoryId).values()];
  return groups.find(({ length }) => length >= items.length * share)?.[0]?.categoryId ?? null;
}

const usualCategoryOf = memoizeByObject((items: readonly Item[]) => categoryOfShare(items, USUAL_SHARE));

const latestCategoryOf = memoizeByObject((items: readonly Item[]) => {
  let latest: Item | undefined;
  for (const item of items) if (item.categoryId && (!latest || item.updatedAt >= latest.updatedAt)) latest = item;
  return latest?.categoryId ?? null;
});

/**
 * An unknown item may have its category from this very guess, so it must not add weight to the next one. Known things
 * vote; where there are too few, all the items have to agree, which a guess can never bring about.
 */
const categoryOfNeighbours = memoizeByObject((neighbours: readonly Item[]) => {
  const known = neighbours.filter((item) => guessBuiltIn(readingOf(item)) !== null);
  if (known.length >= FEWEST_NEIGHBOURS) return categoryOfShare(known, USUAL_SHARE);
  return neighbours.length >= FEWEST_NEIGHBOURS ? categoryOfShare(neighbours, 1) : null;
});

/** The category to preselect for a name, or null when unsure. The order of the sources is in docs/search.md. */
export function suggestCategory(home: Home, name: string, containerId: string | null): string | null {
  if (!name.trim()) return null;
  const { items, categories } = home;
  const reading = readName(name);
  const learned = latestCategoryOf(sameThings(items, name)) ?? usualCategoryOf(categorizedItemsOfSort(items, reading));
  if (learned) return learned;

  const container = containerId === null ? undefined : byId(home.containers).get(containerId);
  const hint = container ? guessBuiltIn(readingOf(container)) : null;
  const ownGuess = guessBuiltIn(reading);
  const followsHint = hint === 'seasonal' ? isSwappedBySeason(reading) : ownGuess === null;
  const guess = followsHint ? hint : ownGuess;
  const builtIn = guess && guess !== 'none' ? builtInStillFor(guess, categories, items) : undefined;
  // A winter coat stays Seasonal in a home that also has Clothes, since that is what sets its flag.
  const category = (guess === 'seasonal' && builtIn) || categoryNamedForKind(categories, reading) || builtIn;
  if (category || ownGuess !== null || !container) return category?.id ?? null;

  const shared = categoryOfNeighbours(itemsInContainer(items, container.id));
  return shared && !isSeasonal(categories, shared) ? shared : null;
}
