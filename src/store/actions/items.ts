import type { Edit } from '../../domain/records/formEdits';
import { deleteRecords } from '../../domain/records/links';
import { byId, findById } from '../../domain/records/recordLists';
import { type Change, inTurn } from '../../domain/records/snapshot';
import * as items from '../../domain/rules/items';
import * as moves from '../../domain/rules/moves';
import * as returns from '../../domain/rules/putBack';
import { counted, quoted } from '../../domain/text/plainText';
import { leaveUncategorized } from '../deviceNotes';
import { commit, currentHome } from '../home';

/** One item by its name, several by their number. */
function nameOrCountOf(ids: readonly string[]): string {
  const only = ids.length === 1 && findById(currentHome().items, ids[0]);
  return only ? quoted(only.name) : counted(ids.length, 'item');
}

export const saveItem = (id: string, edit: Edit<items.ItemFields>, addToId?: string) =>
  commit(inTurn([items.saveItem(id, edit), ...(addToId ? [moves.mergeItems([addToId, id])] : [])]), {
    done: `Saved ${quoted(edit.to.name.trim())}`,
    undoable: findById(currentHome().items, id) !== undefined,
    form: true,
  });

export function moveItems(move: moves.Move) {
  const { ids, to, quantity, newContainerName } = move;
  const isPart = quantity !== undefined && quantity < (findById(currentHome().items, ids[0])?.quantity ?? 0);
  const place = [items.placeName(currentHome(), to), newContainerName?.trim()].filter(Boolean).join(' › ');
  return commit(moves.makeMove(move), {
    done: `Moved ${isPart ? `${quantity} of ` : ''}${nameOrCountOf(ids)} to ${place}`,
    undoable: true,
    form: newContainerName !== undefined,
  });
}

export const mergeItems = (ids: readonly string[]) =>
  commit(moves.mergeItems(ids), { done: `Added ${nameOrCountOf(ids.slice(0, 1))} together`, undoable: true });

export function putBack(ways: readonly returns.WayBack[], addTo?: moves.Move['addTo']) {
  const going = ways.flatMap(({ record, to }) => (to ? { name: quoted(record.name), to } : []));
  const [only, ...others] = going;
  const done =
    only && others.length === 0
      ? `Put ${only.name} back in ${items.placeName(currentHome(), only.to)}`
      : `Put ${counted(going.length, 'thing')} back`;
  return commit(returns.putBack(ways, addTo), { done, undoable: true });
}

export const stepQuantity = (id: string, step: 1 | -1) => commit(items.stepQuantity(id, step));

/** Commits a change by which the user takes categories away, so that no suggestion puts them back. */
async function commitLeaving(ids: readonly string[], change: Change, done: string) {
  const outcome = await commit(change, { done, undoable: true });
  if (outcome.ok) leaveUncategorized(ids.filter((id) => byId(currentHome().items).get(id)?.categoryId === null));
  return outcome;
}

export function categorizeItems(choices: ReadonlyMap<string, string | null>) {
  const ids = [...choices.keys()];
  return commitLeaving(ids, items.categorizeItems(choices), `Set the category of ${nameOrCountOf(ids)}`);
}

export const flagItems = (ids: readonly string[], seasonal: boolean) =>
  commitLeaving(
    seasonal ? [] : ids,
    items.flagItems(ids, seasonal),
    `Marked ${nameOrCountOf(ids)} as ${seasonal ? 'seasonal' : 'not seasonal'}`,
  );

export const deleteItems = (ids: readonly string[]) =>
  commit(deleteRecords('items', ids), { done: `Deleted ${nameOrCountOf(ids)}`, undoable: true });
