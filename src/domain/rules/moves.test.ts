import { describe, expect, it } from 'vitest';

import { apply, homeOf, placesOf } from '../../../tests/support/homes';
import { fromJson, toJson } from '../document/format';
import { deleteRecords } from '../records/links';
import { addContainer, moveContainer } from './containers';
import { moveItems, stepQuantity } from './items';
import { makeMove, mergeItems } from './moves';
import { putBack, waysBack } from './putBack';
import { deleteSpace } from './spaces';
import { revert } from './undo';

const HOME = homeOf([
  { name: 'Candles', space: 'Hall', container: 'Drawer', quantity: 6, memo: 'white' },
  { name: 'candles', space: 'Loft', quantity: 2, memo: 'red', category: 'Household', seasonal: true },
  { name: 'Coat', space: 'Loft', container: 'Box' },
  { name: 'Hose', space: 'Shed' },
]);

const to = (spaceId, containerId = null) => ({ spaceId, containerId });

it('moves some of an item, and adds them to the same thing only when asked', () => {
  const move = { ids: ['item-0'], to: to('Loft'), quantity: 2 };
  const counts = (home) =>
    home.items.filter(({ memo }) => memo).map(({ spaceId, quantity }) => `${spaceId} ${quantity}`);
  expect(counts(apply(HOME, makeMove(move)))).toEqual(['Hall 4', 'Loft 2', 'Loft 2']);
  expect(counts(apply(HOME, makeMove({ ...move, addTo: new Map([['item-0', 'item-1']]) })))).toEqual([
    'Hall 4',
    'Loft 4',
  ]);
  expect(apply(HOME, makeMove({ ...move, to: to('Hall', 'Drawer') }))).toEqual(HOME);
});

it('merges quantities, memos, the category and the flag', () => {
  expect(apply(HOME, mergeItems(['item-0', 'item-1'])).items.slice(0, 2)).toMatchObject([
    { name: 'Candles', quantity: 8, memo: 'white\nred', categoryId: HOME.items[1].categoryId, seasonal: true },
    { name: 'Coat' },
  ]);
});

it.each([
  [{ quantity: 999 }, 'at most 999'],
  [{ memo: 'm'.repeat(500) }, 'the memos would pass 500 characters'],
])('refuses a merge that would lose something: %#', (fields, message) => {
  const home = homeOf([
    { name: 'Pins', memo: 'steel' },
    { name: 'Pins', ...fields },
  ]);
  expect(() => apply(home, mergeItems(['item-0', 'item-1']))).toThrow(message);
});

it('does not undo half of a split or a merge', () => {
  const changes = [makeMove({ ids: ['item-0'], to: to('Shed'), quantity: 2 }), mergeItems(['item-0', 'item-1'])];
  for (const after of changes.map((change) => apply(HOME, change))) {
    expect(apply(after, revert(HOME, after))).toEqual(HOME);
    for (const { id } of after.items.filter(({ name }) => name === 'Candles')) {
      expect(() => apply(after, stepQuantity(id, -1), revert(HOME, after))).toThrow('have been changed since');
    }
  }
});

describe('putting back', () => {
  const swapped = apply(HOME, moveItems(['item-0', 'item-1', 'item-2'], to('Shed')));
  const allPutBack = (home) => apply(home, putBack(waysBack(home, home.items)));

  it('returns each item to its own place, also after a backup, and a second time reverses that', () => {
    const back = allPutBack(fromJson(toJson(swapped)));
    expect([placesOf(back), placesOf(allPutBack(back))]).toEqual([placesOf(HOME), placesOf(swapped)]);
  });

  it('follows a container that has moved since', () =>
    expect(
      placesOf(allPutBack(apply(swapped, moveContainer('Box', 'Hall', false), deleteSpace('Loft', 'delete')))).Coat,
    ).toBe('Hall/Box'));

  it('says which cannot go, and leaves them', () => {
    const home = apply(swapped, deleteRecords('containers', ['Box']), deleteSpace('Hall', 'delete'));
    const gone = 'the earlier place is gone';
    expect(waysBack(home, home.items).map(({ obstacle }) => obstacle)).toEqual([
      gone,
      undefined,
      gone,
      'no earlier place is known',
    ]);
    expect(placesOf(allPutBack(home))).toEqual({ Candles: 'Shed/', candles: 'Loft/', Coat: 'Shed/', Hose: 'Shed/' });
  });

  it('does not send merged items to where only some of them came from', () =>
    expect(placesOf(allPutBack(apply(swapped, mergeItems(['item-0', 'item-1'])))).Candles).toBe('Shed/'));

  it('returns the contents of a merged box to its space', () => {
    const merged = apply(
      HOME,
      addContainer({ id: 'twin', spaceId: 'Hall', name: 'box' }),
      moveContainer('Box', 'Hall', true),
    );
    expect(placesOf(allPutBack(merged)).Coat).toBe('Loft/');
  });

  it('takes a box back with what came in it', () =>
    expect(placesOf(allPutBack(apply(HOME, moveContainer('Box', 'Hall', false))))).toEqual(placesOf(HOME)));
});
