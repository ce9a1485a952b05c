import { BUILT_IN_CATEGORIES, type BuiltInKey, CATEGORY_COLORS } from '../../content/builtInCategories';
import { applyEdit, type Edit } from '../records/formEdits';
import { LINKS } from '../records/links';
import { findById, groupBy } from '../records/recordLists';
import type { Category, Item } from '../records/schemas';
import { type Change, NOUNS, recordsOnShow, type Snapshot } from '../records/snapshot';
import { putUnique } from '../records/uniqueNames';
import { counted, nameKey } from '../text/plainText';

export type CategoryFields = Pick<Category, 'name' | 'color'>;

export const saveCategory =
  (id: string, edit: Edit<CategoryFields>): Change =>
  (home) =>
    putUnique(home, 'categories', { id, ...applyEdit(home, 'categories', id, edit).fields });

/** A built-in by its id, or by its name if it was deleted and made again. */
export function findBuiltIn(categories: readonly Category[], key: BuiltInKey): Category | undefined {
  const { id, name } = BUILT_IN_CATEGORIES[key];
  return findById(categories, id) ?? categories.find((category) => nameKey(category.name) === nameKey(name));
}

export const isSeasonal = (categories: readonly Category[], id: string | null): boolean =>
  findBuiltIn(categories, 'seasonal')?.id === id;

/** What flagged items are listed under: the Seasonal category, or a stand-in for it once it is deleted. */
const seasonalListing = (categories: readonly Category[]): Category =>
  findBuiltIn(categories, 'seasonal') ?? BUILT_IN_CATEGORIES.seasonal;

export const listsSeasonal = (categories: readonly Category[], id: string): boolean =>
  seasonalListing(categories).id === id;

/** Every category that has a chip and a page. */
export const listedCategories = (categories: readonly Category[]): Category[] => [
  ...new Set([...categories, seasonalListing(categories)]),
];

/** The filter for a category. Seasonal also takes in every item with the seasonal flag. */
export function inCategory(categories: readonly Category[], id: string): (item: Item) => boolean {
  const withFlag = listsSeasonal(categories, id);
  return (item) => item.categoryId === id || (withFlag && item.seasonal);
}

export interface CategoryCount {
  category: Category;
  count: number;
}

export function countByCategory(categories: readonly Category[], items: readonly Item[]): CategoryCount[] {
  const byCategory = groupBy(items, ({ categoryId }) => categoryId);
  const { id } = seasonalListing(categories);
  byCategory.set(id, items.filter(inCategory(categories, id)));
  return listedCategories(categories).map((category) => ({
    category,
    count: byCategory.get(category.id)?.length ?? 0,
  }));
}

/** What loses the category if it is deleted, as the user would count it: ["6 items", "1 plan"]. */
export const usesOf = (home: Snapshot, id: string): string[] =>
  LINKS.filter(({ to }) => to === 'categories').flatMap(({ from, field }) => {
    const { length } = recordsOnShow(home, from).filter((record) => record[field] === id);
    return length > 0 ? counted(length, NOUNS[from]) : [];
  });

export const freshColor = (categories: readonly Category[]): string =>
  (CATEGORY_COLORS.find(({ color }) => !categories.some((used) => used.color === color)) ?? CATEGORY_COLORS[0]).color;
