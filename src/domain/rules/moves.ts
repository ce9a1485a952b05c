import { LIMITS } from '../records/limits';
import { deleteRecords } from '../records/links';
import { putRecord } from '../records/putRecord';
import { findById } from '../records/recordLists';
import { Refusal } from '../records/refusal';
import type { Item } from '../records/schemas';
import { type Change, inTurn, requireRecord } from '../records/snapshot';
import { lengthOf, quoted } from '../text/plainText';
import { addContainer } from './containers';
import { isSamePlace, moveItems, type Place, updateItems } from './items';

/** Makes one item of several: the first takes the others' quantities and memos, and they go. */
export const mergeItems =
  (ids: readonly string[]): Change =>
  (home, context) => {
    const items = ids.map((id) => requireRecord(home, 'items', id));
    const name = quoted(items[0]?.name ?? '');
    const quantity = totalQuantity(items);
    if (!fitInOneItem(items))
      throw new Refusal(`Can’t add ${name} together: an item holds at most ${LIMITS.quantity}.`);
    const memo = [...new Set(items.map((item) => item.memo.trim()))].filter(Boolean).join('\n');
    if (lengthOf(memo) > LIMITS.memo)
      throw new Refusal(
        `Can’t add ${name} together: the memos would pass ${LIMITS.memo} characters. Shorten one first.`,
      );
    const fields = {
      quantity,
      memo,
      categoryId: items.find(({ categoryId }) => categoryId)?.categoryId ?? null,
      seasonal: items.some(({ seasonal }) => seasonal),
      // They came from different places, so there is no one place to put them back in.
      ...(items[0]?.movedAt && { movedAt: null, previousSpaceId: null, previousContainerId: null }),
    };
    return inTurn([updateItems(ids.slice(0, 1), () => fields), deleteRecords('items', ids.slice(1))])(home, context);
  };

export const totalQuantity = (items: readonly Item[]): number => items.reduce((sum, { quantity }) => sum + quantity, 0);

export const fitInOneItem = (items: readonly Item[]): boolean => totalQuantity(items) <= LIMITS.quantity;

/** Makes an item of its own, `partId`, out of some of an item's quantity. */
const splitItem =
  (id: string, quantity: number, partId: string): Change =>
  (home, context) => {
    const item = requireRecord(home, 'items', id);
    const withPart = putRecord(home, 'items', { ...item, id: partId, quantity });
    return updateItems([id], () => ({ quantity: item.quantity - quantity }))(withPart, context);
  };

export interface Move {
  ids: readonly string[];
  to: Place;
  /** The name of the container in `to`, if the move makes it. */
  newContainerName?: string;
  /** How many of a single item go. By default, all. */
  quantity?: number;
  /** For an item that is to be added to the same thing on arrival, that thing's id. */
  addTo?: ReadonlyMap<string, string>;
}

/** A whole move as one change, so that one Undo takes back its box, its split and its merges too. */
export const makeMove =
  ({ ids, to, newContainerName, quantity = Infinity, addTo = new Map() }: Move): Change =>
  (home, context) => {
    const steps: Change[] = [];
    if (newContainerName !== undefined && to.containerId) {
      steps.push(addContainer({ id: to.containerId, spaceId: to.spaceId, name: newContainerName }));
    }
    const only = ids.length === 1 ? findById(home.items, ids[0]) : undefined;
    const partId = only && quantity < only.quantity && !isSamePlace(only, to) ? context.newId() : undefined;
    if (only && partId) steps.push(splitItem(only.id, quantity, partId));
    steps.push(moveItems(partId ? [partId] : ids, to));
    for (const [id, twinId] of addTo) steps.push(mergeItems([twinId, partId ?? id]));
    return inTurn(steps)(home, context);
  };
