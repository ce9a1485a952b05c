import { BLANK_LIST_FORM, listToSave, previewList } from '../../src/domain/lists/preview';
import { rowsOf } from '../../src/domain/lists/previewRows';
import { findById } from '../../src/domain/records/recordLists';
import { NEW_HOME } from '../../src/domain/records/snapshot';
import { addList } from '../../src/domain/rules/lists';
import { addStarterSpaces } from '../../src/domain/rules/spaces';
import { apply } from './homes';

export const STARTER_HOME = apply(NEW_HOME, addStarterSpaces);

export const previewOf = (text, form = {}, home = STARTER_HOME) =>
  previewList(home, { ...BLANK_LIST_FORM, text, ...form });

/** The key of the last line in the preview that has this text. */
export const keyOf = (text, line, form = {}) =>
  rowsOf(previewOf(text, form))
    .flatMap((row) => row.headings ?? row.entry ?? row.item?.entry ?? [])
    .findLast((entry) => entry.text === line).key;

export const homeAfter = (text, form = {}, home = STARTER_HOME) =>
  apply(home, addList(listToSave(previewOf(text, form, home))));

/** A home's items with names in place of ids. */
export const itemsOf = (home) =>
  home.items.map(({ name, quantity, memo, seasonal, spaceId, containerId, categoryId }) => ({
    name,
    quantity,
    space: findById(home.spaces, spaceId).name,
    container: findById(home.containers, containerId)?.name ?? null,
    category: findById(home.categories, categoryId)?.name ?? null,
    memo,
    seasonal,
  }));

/** What a text is saved as, an item a line: "Garage/Shelf: Hinges ×3 {brass}". */
export const savedAs = (...given) =>
  itemsOf(homeAfter(...given)).map(({ name, quantity, space, container, memo }) =>
    [`${container ? `${space}/${container}` : space}:`, name, quantity > 1 && `×${quantity}`, memo && `{${memo}}`]
      .filter(Boolean)
      .join(' '),
  );

/** What a line is saved as in a note whose other lines say where things are. */
export const savedAmongWhereabouts = (line) =>
  savedAs(`Skis are in the attic\nMaps are in the den\nPens are in the den\n${line}`).slice(3);
