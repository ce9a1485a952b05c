import type { Edit } from '../../domain/records/formEdits';
import { deleteRecords } from '../../domain/records/links';
import { findById } from '../../domain/records/recordLists';
import * as items from '../../domain/rules/items';
import { counted, quoted } from '../../domain/text/plainText';
import { commit, currentHome } from '../home';

/** One item by its name, several by their number. */
function named(ids: readonly string[]): string {
  const only = ids.length === 1 && findById(currentHome().items, ids[0]);
  return only ? quoted(only.name) : counted(ids.length, 'item');
}

export const saveItem = (id: string, edit: Edit<items.ItemFields>) =>
  commit(items.saveItem(id, edit), {
    done: `Saved ${quoted(edit.to.name.trim())}`,
    undoable: findById(currentHome().items, id) !== undefined,
    form: true,
  });

export const addItems = (list: readonly items.ListedItem[], place: items.Place) =>
  commit(items.addItems(list, place), { done: `Added ${counted(list.length, 'item')}`, undoable: true });

export const moveItems = (ids: readonly string[], place: items.Place) =>
  commit(items.moveItems(ids, place), {
    done: `Moved ${named(ids)} to ${items.placeName(currentHome(), place)}`,
    undoable: true,
  });

export const categorizeItems = (choices: ReadonlyMap<string, string | null>) =>
  commit(items.categorizeItems(choices), { done: `Set the category of ${named([...choices.keys()])}`, undoable: true });

export const flagItems = (ids: readonly string[], seasonal: boolean) =>
  commit(items.flagItems(ids, seasonal), {
    done: `Marked ${named(ids)} as ${seasonal ? 'seasonal' : 'not seasonal'}`,
    undoable: true,
  });

export const deleteItems = (ids: readonly string[]) =>
  commit(deleteRecords('items', ids), { done: `Deleted ${named(ids)}`, undoable: true });
