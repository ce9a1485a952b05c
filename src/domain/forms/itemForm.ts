import type { Item } from '../records/schemas';
import type { Snapshot } from '../records/snapshot';
import { isSeasonal } from '../rules/categories';
import { type ItemFields, type Place, readQuantity } from '../rules/items';
import { suggestCategory } from '../suggest/category';

/** An undefined category has not been touched, and follows the suggestion. `seasonal` is the user's own tick. */
export type ItemFormValues = Omit<ItemFields, 'categoryId' | 'quantity'> & {
  categoryId?: string | null;
  quantity: string;
};

/** What a new item's form opens with. */
export type NewItemStart = Place & Partial<Pick<Item, 'categoryId' | 'seasonal'>>;

export const blankFormValues = (start: NewItemStart): ItemFormValues => ({
  name: '',
  quantity: '1',
  memo: '',
  seasonal: false,
  ...start,
});

export const formValuesOf = (item: Item): ItemFormValues => ({ ...item, quantity: String(item.quantity) });

/** What the item form shows and saves. The Seasonal category holds the flag on only for as long as it is chosen. */
export function fieldsOfForm(home: Snapshot, values: ItemFormValues, stored: Item | undefined): ItemFields {
  const { name, spaceId, containerId, memo } = values;
  const categoryId = values.categoryId === undefined ? suggestCategory(home, name, containerId) : values.categoryId;
  const seasonal = values.seasonal || (categoryId !== stored?.categoryId && isSeasonal(home.categories, categoryId));
  return { name, spaceId, containerId, categoryId, quantity: readQuantity(values.quantity), memo, seasonal };
}
