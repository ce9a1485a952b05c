import { STARTER_SPACES } from '../../content/starterSpaces';
import { applyEdit, type Edit } from '../records/formEdits';
import { deleteRecords } from '../records/links';
import { inOrderOfIds, nextOrder } from '../records/ordering';
import { putRecord } from '../records/putRecord';
import { Refusal } from '../records/refusal';
import type { Space } from '../records/schemas';
import { type Change, requireRecord } from '../records/snapshot';
import { putUnique, twinOf } from '../records/uniqueNames';
import { moveItems } from './items';
import { spacesInOrder } from './placeGroups';
import { withoutTwinSearches } from './quickSearches';

export type SpaceFields = Pick<Space, 'name' | 'icon' | 'width'>;

/** A new space goes last, or before `beforeId`. */
export const saveSpace =
  (id: string, edit: Edit<SpaceFields>, beforeId?: string): Change =>
  (home, context) => {
    const { stored, fields } = applyEdit(home, 'spaces', id, edit);
    const saved = putUnique(home, 'spaces', {
      id,
      order: nextOrder(home.spaces),
      createdAt: context.now,
      ...stored,
      ...fields,
    });
    if (!beforeId) return saved;
    const ids = spacesInOrder(home.spaces).flatMap((space) => (space.id === beforeId ? [id, beforeId] : space.id));
    return reorderSpaces(ids)(saved, context);
  };

export const addStarterSpaces: Change = (start, { now, newId }) =>
  STARTER_SPACES.reduce((home, starter) => {
    const space = { ...starter, id: newId(), order: nextOrder(home.spaces), createdAt: now };
    return twinOf(home, 'spaces', space) ? home : putRecord(home, 'spaces', space);
  }, start);

export const resizeSpace =
  (id: string, width: Space['width']): Change =>
  (home) =>
    putRecord(home, 'spaces', { ...requireRecord(home, 'spaces', id), width });

export const reorderSpaces =
  (ids: readonly string[]): Change =>
  (home) => ({ ...home, spaces: inOrderOfIds(home.spaces, ids) });

/** What becomes of a deleted space's items. */
export type ItemsFate = { moveTo: string } | 'delete';

export const deleteSpace =
  (id: string, fate: ItemsFate): Change =>
  (home, context) => {
    if (fate !== 'delete' && fate.moveTo === id) throw new Refusal('Choose another space for the items');
    const itemIds = home.items.filter(({ spaceId }) => spaceId === id).map((item) => item.id);
    const emptied =
      fate === 'delete' ? home : moveItems(itemIds, { spaceId: fate.moveTo, containerId: null })(home, context);
    return withoutTwinSearches(deleteRecords('spaces', [id])(emptied, context));
  };
