import { isSeasonal } from './categories';
import { checked, type Category, type Item } from './records';
import {
  amend,
  byId,
  differs,
  edited,
  find,
  linkTo,
  need,
  put,
  type Change,
  type Edit,
  type Snapshot,
} from './snapshot';

export type ItemFields = Omit<Item, 'id' | 'updatedAt'>;
export type Place = Pick<Item, 'spaceId' | 'containerId'>;

/** A place that exists. A container from another space is dropped. */
function placeIn(home: Snapshot, { spaceId, containerId }: Place): Place {
  need(home, 'spaces', spaceId);
  return { spaceId, containerId: find(home.containers, containerId)?.spaceId === spaceId ? containerId : null };
}

/** "Storage › Camping tub". */
export function placeName(home: Pick<Snapshot, 'spaces' | 'containers'>, { spaceId, containerId }: Place): string {
  const names = [byId(home.spaces).get(spaceId)?.name, byId(home.containers).get(containerId ?? '')?.name];
  return names.filter(Boolean).join(' › ');
}

/** A typed quantity, in any width of digit. Anything else gives NaN, which the schema refuses. */
export function readQuantity(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** The fields that choosing a category sets: Seasonal turns the flag on. */
export const categoryChoice = (categories: readonly Category[], categoryId: string | null) =>
  isSeasonal(categories, categoryId) ? { categoryId, seasonal: true } : { categoryId };

export const saveItem =
  (id: string, edit: Edit<ItemFields>): Change =>
  (home, { now }) => {
    const item = checked('items', { ...edited(find(home.items, id), edit), id, updatedAt: now });
    return put(home, 'items', {
      ...item,
      ...placeIn(home, item),
      categoryId: linkTo(home.categories, item.categoryId),
    });
  };

export type ListedItem = Pick<Item, 'id' | 'name' | 'quantity' | 'categoryId'>;

export const addItems =
  (list: readonly ListedItem[], target: Place): Change =>
  (home, { now }) => {
    const shared = { ...placeIn(home, target), memo: '', seasonal: false, updatedAt: now };
    const added = list.map((entry) =>
      checked('items', {
        ...shared,
        ...entry,
        ...categoryChoice(home.categories, linkTo(home.categories, entry.categoryId)),
      }),
    );
    return { ...home, items: [...home.items, ...added] };
  };

function amendItems(home: Snapshot, now: string, changes: ReadonlyMap<string, Partial<Item>>): Snapshot {
  const items = amend(home.items, (item) => {
    const fields = changes.get(item.id);
    return fields && differs(item, fields) && { ...fields, updatedAt: now };
  });
  return { ...home, items };
}

const each = <T>(ids: readonly string[], value: T) => new Map(ids.map((id) => [id, value]));

export const moveItems =
  (ids: readonly string[], target: Place): Change =>
  (home, { now }) =>
    amendItems(home, now, each(ids, placeIn(home, target)));

export const flagItems =
  (ids: readonly string[], seasonal: boolean): Change =>
  (home, { now }) =>
    amendItems(home, now, each(ids, { seasonal }));

/** Gives each item its own category, by item id. */
export const categorizeItems =
  (choices: ReadonlyMap<string, string | null>): Change =>
  (home, { now }) => {
    const fieldsFor = (categoryId: string | null) =>
      categoryChoice(home.categories, linkTo(home.categories, categoryId));
    return amendItems(home, now, new Map([...choices].map(([id, categoryId]) => [id, fieldsFor(categoryId)])));
  };
