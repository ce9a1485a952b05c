import { BUILT_IN_CATEGORIES, type BuiltInKey, CATEGORY_COLORS } from '../../content/builtInCategories';
import { applyEdit, type Edit } from '../records/formEdits';
import { findById } from '../records/recordLists';
import type { Category, Item } from '../records/schemas';
import type { Change, Snapshot } from '../records/snapshot';
import { putUnique } from '../records/uniqueNames';
import { nameKey } from '../text/plainText';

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

/** The filter for a category. Seasonal also takes in every item with the seasonal flag. */
export function inCategory(categories: readonly Category[], id: string): (item: Item) => boolean {
  const withFlag = isSeasonal(categories, id);
  return (item) => item.categoryId === id || (withFlag && item.seasonal);
}

export interface CategoryCount {
  category: Category;
  count: number;
}

export function countByCategory(categories: readonly Category[], items: readonly Item[]): CategoryCount[] {
  const tallies = categories.map((category) => ({ category, count: 0, holds: inCategory(categories, category.id) }));
  for (const item of items) for (const tally of tallies) if (tally.holds(item)) tally.count++;
  return tallies.map(({ category, count }) => ({ category, count }));
}

/** How many records lose the category if it is deleted. */
export const usesOf = (home: Snapshot, id: string) =>
  [...home.items, ...home.plans, ...home.checklists].filter(({ categoryId }) => categoryId === id).length;

export const freshColor = (categories: readonly Category[]): string =>
  (CATEGORY_COLORS.find(({ color }) => !categories.some((used) => used.color === color)) ?? CATEGORY_COLORS[0]).color;
