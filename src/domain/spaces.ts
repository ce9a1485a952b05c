import { STARTER_SPACES } from '../content/starterSpaces';
import { moveItems } from './items';
import { remove } from './links';
import { putUnique, twinOf } from './names';
import { withoutTwinSearches } from './quickSearches';
import type { Space } from './records';
import { Refusal } from './refusal';
import { edited, find, need, nextOrder, put, reordered, type Change, type Edit } from './snapshot';

export type SpaceFields = Pick<Space, 'name' | 'icon' | 'width'>;

export const saveSpace =
  (id: string, edit: Edit<SpaceFields>): Change =>
  (home, { now }) => {
    const current = find(home.spaces, id);
    const base = current ?? { id, order: nextOrder(home.spaces), createdAt: now };
    return putUnique(home, 'spaces', { ...base, ...edited(current, edit) });
  };

export const addStarterSpaces: Change = (start, { now, newId }) =>
  STARTER_SPACES.reduce((home, starter) => {
    const space = { ...starter, id: newId(), order: nextOrder(home.spaces), createdAt: now };
    return twinOf(home, 'spaces', space) ? home : put(home, 'spaces', space);
  }, start);

export const resizeSpace =
  (id: string, width: Space['width']): Change =>
  (home) =>
    put(home, 'spaces', { ...need(home, 'spaces', id), width });

export const reorderSpaces =
  (ids: readonly string[]): Change =>
  (home) => ({ ...home, spaces: reordered(home.spaces, ids) });

/** What becomes of a deleted space's items. */
export type ItemsFate = { moveTo: string } | 'delete';

export const deleteSpace =
  (id: string, fate: ItemsFate): Change =>
  (home, context) => {
    if (fate !== 'delete' && fate.moveTo === id) throw new Refusal('Choose another space for the items');
    const itemIds = home.items.filter(({ spaceId }) => spaceId === id).map((item) => item.id);
    const emptied =
      fate === 'delete' ? home : moveItems(itemIds, { spaceId: fate.moveTo, containerId: null })(home, context);
    return withoutTwinSearches(remove('spaces', [id])(emptied, context));
  };
