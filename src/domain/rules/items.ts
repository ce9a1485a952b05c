import { applyEdit, type Edit } from '../records/formEdits';
import { byId, findById, hasChangedFields, linkIfExists, updateRecords } from '../records/recordLists';
import { type Category, type Item, validateRecord } from '../records/schemas';
import { type Change, putRecord, requireRecord, type Snapshot } from '../records/snapshot';
import { isSeasonal } from './categories';

export type ItemFields = Omit<Item, 'id' | 'updatedAt'>;
export type Place = Pick<Item, 'spaceId' | 'containerId'>;

/** A place that exists. A container from another space is dropped. */
function requirePlace(home: Snapshot, { spaceId, containerId }: Place): Place {
  requireRecord(home, 'spaces', spaceId);
  return { spaceId, containerId: findById(home.containers, containerId)?.spaceId === spaceId ? containerId : null };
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
    const item = validateRecord('items', { ...applyEdit(findById(home.items, id), edit), id, updatedAt: now });
    return putRecord(home, 'items', {
      ...item,
      ...requirePlace(home, item),
      categoryId: linkIfExists(home.categories, item.categoryId),
    });
  };

export type ListedItem = Pick<Item, 'id' | 'name' | 'quantity' | 'categoryId'>;

export const addItems =
  (list: readonly ListedItem[], target: Place): Change =>
  (home, { now }) => {
    const shared = { ...requirePlace(home, target), memo: '', seasonal: false, updatedAt: now };
    const added = list.map((entry) =>
      validateRecord('items', {
        ...shared,
        ...entry,
        ...categoryChoice(home.categories, linkIfExists(home.categories, entry.categoryId)),
      }),
    );
    return { ...home, items: [...home.items, ...added] };
  };

function updateItems(home: Snapshot, now: string, changes: ReadonlyMap<string, Partial<Item>>): Snapshot {
  const items = updateRecords(home.items, (item) => {
    const fields = changes.get(item.id);
    return fields && hasChangedFields(item, fields) && { ...fields, updatedAt: now };
  });
  return { ...home, items };
}

const sameForEach = <T>(ids: readonly string[], value: T) => new Map(ids.map((id) => [id, value]));

export const moveItems =
  (ids: readonly string[], target: Place): Change =>
  (home, { now }) =>
    updateItems(home, now, sameForEach(ids, requirePlace(home, target)));

export const flagItems =
  (ids: readonly string[], seasonal: boolean): Change =>
  (home, { now }) =>
    updateItems(home, now, sameForEach(ids, { seasonal }));

/** Gives each item its own category, by item id. */
export const categorizeItems =
  (choices: ReadonlyMap<string, string | null>): Change =>
  (home, { now }) => {
    const fieldsFor = (categoryId: string | null) =>
      categoryChoice(home.categories, linkIfExists(home.categories, categoryId));
    return updateItems(home, now, new Map([...choices].map(([id, categoryId]) => [id, fieldsFor(categoryId)])));
  };
