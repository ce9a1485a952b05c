import { memoizeByObject } from '../memoize';
import { groupBy } from '../records/recordLists';
import type { Item } from '../records/schemas';
import type { Snapshot } from '../records/snapshot';
import { findBuiltIn } from '../rules/categories';
import { guessBuiltIn, mainNoun } from './everydayWords';
import { itemsMaybeNamed, sameThings } from './ownItems';

/** Names of one kind share their main noun and its sense: "Red pen" and "Blue pen", but not two sorts of "case". */
const kindOf = (name: string) => `${guessBuiltIn(name)}/${mainNoun(name)}`;

const kindOfItem = memoizeByObject((item: Item) => kindOf(item.name));
const hasCategory = ({ categoryId }: Item) => categoryId !== null;
const byContainer = memoizeByObject((items: readonly Item[]) => groupBy(items, ({ containerId }) => containerId));

/** The category of at least three quarters of the items. */
const shared = memoizeByObject((items: readonly Item[]): string | null => {
  const groups = [...groupBy(items, ({ categoryId }) => categoryId)];
  return groups.find(([, group]) => group.length >= items.length * 0.75)?.[0] ?? null;
});

/** The category to preselect for a name, or null when unsure. */
export function suggestCategory(
  { items, categories }: Pick<Snapshot, 'items' | 'categories'>,
  name: string,
  containerId: string | null,
): string | null {
  if (!name.trim()) return null;
  const earlier = sameThings(items, name).filter(hasCategory);
  if (earlier.length > 0) return earlier.reduce((a, b) => (b.updatedAt >= a.updatedAt ? b : a)).categoryId;

  const noun = mainNoun(name);
  const kind = kindOf(name);
  const learned =
    noun && shared(itemsMaybeNamed(items, noun).filter((item) => hasCategory(item) && kindOfItem(item) === kind));
  if (learned) return learned;

  const guess = guessBuiltIn(name);
  const builtIn = guess && guess !== 'none' ? findBuiltIn(categories, guess) : undefined;
  if (builtIn) return builtIn.id;

  const neighbours = containerId === null ? undefined : byContainer(items).get(containerId);
  return neighbours && neighbours.length > 1 ? shared(neighbours) : null;
}
