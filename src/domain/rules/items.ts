import { memoizeByObject } from '../memoize';
import { applyEdit, type Edit } from '../records/formEdits';
import { prepareRecord, putRecord } from '../records/putRecord';
import { byId, groupBy, hasChangedFields, updateRecords } from '../records/recordLists';
import type { Category, Container, Item } from '../records/schemas';
import type { Change, Snapshot } from '../records/snapshot';
import { nameKey } from '../text/plainText';
import { isSeasonal } from './categories';
import { spacesInOrder } from './placeGroups';

export type Place = Pick<Item, 'spaceId' | 'containerId'>;
export type ItemFields = Place & Pick<Item, 'name' | 'categoryId' | 'quantity' | 'memo' | 'seasonal'>;

export const isSamePlace = (a: Place, b: Place): boolean => a.spaceId === b.spaceId && a.containerId === b.containerId;

/** "Storage › Camping tub". */
export function placeName(home: Pick<Snapshot, 'spaces' | 'containers'>, { spaceId, containerId }: Place): string {
  const names = [byId(home.spaces).get(spaceId)?.name, byId(home.containers).get(containerId ?? '')?.name];
  return names.filter(Boolean).join(' › ');
}

const containersByName = memoizeByObject((containers: readonly Container[]) =>
  groupBy(containers, ({ name }) => nameKey(name)),
);

/** "Camping tub", unless another space has one too. */
export function shortPlaceName(home: Pick<Snapshot, 'spaces' | 'containers'>, place: Place): string {
  const name = byId(home.containers).get(place.containerId ?? '')?.name;
  return name && containersByName(home.containers).get(nameKey(name))?.length === 1 ? name : placeName(home, place);
}

/** Where the newest item is, or else the first space. */
export function placeLastUsed({ items, spaces }: Snapshot): Place {
  const { spaceId = spacesInOrder(spaces)[0]?.id ?? '', containerId = null } = items.at(-1) ?? {};
  return { spaceId, containerId };
}

/** A typed quantity, in any width of digit. Anything else gives NaN, which the schema refuses. */
export function readQuantity(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** The fields that choosing a category sets: Seasonal turns the flag on. */
const categoryChoice = (categories: readonly Category[], categoryId: string | null) =>
  isSeasonal(categories, categoryId) ? { categoryId, seasonal: true } : { categoryId };

/** The fields that setting the flag sets: "not seasonal" takes the Seasonal category away too. */
export const flagChoice = (categories: readonly Category[], categoryId: string | null, seasonal: boolean) =>
  !seasonal && isSeasonal(categories, categoryId) ? { seasonal, categoryId: null } : { seasonal };

/** What a change to an item also sets: its date, and after a move the place that it came from. */
function stampFor(stored: Item, changed: Place, now: string): Partial<Item> {
  if (isSamePlace(stored, changed)) return { updatedAt: now };
  return { updatedAt: now, movedAt: now, previousSpaceId: stored.spaceId, previousContainerId: stored.containerId };
}

/** The one way that stored items change. An item that ends up as it was is left untouched. */
export const updateItems =
  (ids: readonly string[], fieldsFor: (item: Item, home: Snapshot) => Partial<Item>): Change =>
  (home, { now }) => {
    const chosen = new Set(ids);
    const items = updateRecords(home.items, (item) => {
      if (!chosen.has(item.id)) return undefined;
      const changed = prepareRecord(home, 'items', { ...item, ...fieldsFor(item, home), id: item.id }, item);
      return hasChangedFields(item, changed) && { ...changed, ...stampFor(item, changed, now) };
    });
    return { ...home, items };
  };

export const saveItem =
  (id: string, edit: Edit<ItemFields>): Change =>
  (home, context) => {
    const { stored, fields } = applyEdit(home, 'items', id, edit);
    if (stored) return updateItems([id], () => fields)(home, context);
    return putRecord(home, 'items', { ...fields, id, updatedAt: context.now });
  };

export const moveItems = (ids: readonly string[], { spaceId, containerId }: Place): Change =>
  updateItems(ids, () => ({ spaceId, containerId }));

export const stepQuantity = (id: string, step: 1 | -1): Change =>
  updateItems([id], ({ quantity }) => ({ quantity: quantity + step }));

export const flagItems = (ids: readonly string[], seasonal: boolean): Change =>
  updateItems(ids, ({ categoryId }, { categories }) => flagChoice(categories, categoryId, seasonal));

/** Gives each item its own category, by item id. */
export const categorizeItems = (choices: ReadonlyMap<string, string | null>): Change =>
  updateItems([...choices.keys()], ({ id }, { categories }) => categoryChoice(categories, choices.get(id) ?? null));
