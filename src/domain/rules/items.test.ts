import { describe, expect, it } from 'vitest';

import { apply, filled, homeOf, item, NOW, placesOf } from '../../../tests/support/homes';
import { BUILT_IN_CATEGORIES } from '../../content/builtInCategories';
import { deleteRecords } from '../records/links';
import { countByCategory } from './categories';
import { categorizeItems, flagItems, moveItems, readQuantity, saveItem } from './items';
import { groupByPlace } from './placeGroups';

const { seasonal, kitchenware } = BUILT_IN_CATEGORIES;

const HOME = homeOf([
  { name: 'Pan', space: 'Kitchen', container: 'Drawer', category: 'Kitchenware' },
  { name: 'Coat', space: 'Storage', seasonal: true },
]);

function errorsFor(fields) {
  try {
    apply(HOME, saveItem('x', filled(item('x', 'Kitchen', fields))));
  } catch (refusal) {
    return refusal.fields;
  }
}

describe('saving an item', () => {
  it('reports each bad field', () => {
    expect(errorsFor({ name: ' \u200b ', quantity: 0, memo: 'm'.repeat(501), spaceId: '' })).toEqual({
      name: 'Name is required',
      spaceId: 'Space is required',
      quantity: 'Quantity must be a whole number from 1 to 999',
      memo: 'Memo must be 500 characters or fewer',
    });
  });

  it('counts code points', () => {
    expect(errorsFor({ name: '🧦'.repeat(60) })).toBeUndefined();
    expect(errorsFor({ name: '🧦'.repeat(61) })).toEqual({ name: 'Name must be 60 characters or fewer' });
  });

  it.each([
    [' 12 ', 12],
    ['１２', 12],
    ['1.5', NaN],
    ['1e2', NaN],
    ['', NaN],
  ])('reads the quantity %j', (text, value) => expect(readQuantity(text)).toBe(value));

  it('clears the container and keeps the category when the space changes', () => {
    const [pan] = HOME.items;
    const [saved] = apply(HOME, saveItem(pan.id, { from: pan, to: { ...pan, spaceId: 'Storage' } })).items;
    expect(saved).toEqual({
      ...pan,
      spaceId: 'Storage',
      containerId: null,
      updatedAt: NOW,
      movedAt: NOW,
      previousSpaceId: 'Kitchen',
      previousContainerId: 'Drawer',
    });
  });

  it('leaves alone what was changed elsewhere while the form was open', () => {
    const [pan] = HOME.items;
    const moved = apply(HOME, moveItems([pan.id], { spaceId: 'Storage', containerId: null }));
    const [saved] = apply(moved, saveItem(pan.id, { from: pan, to: { ...pan, memo: 'heavy' } })).items;
    expect(saved).toMatchObject({ spaceId: 'Storage', memo: 'heavy' });
  });
});

it('turns the flag on with the Seasonal category, and counts flagged items in it', () => {
  const home = apply(HOME, categorizeItems(new Map([['item-0', seasonal.id]])));
  expect(home.items[0].seasonal).toBe(true);
  expect(countByCategory(home.categories, home.items).map(({ count }) => count)).toEqual([0, 2, 0, 0, 0, 0]);
});

it('sets a deleted category to null, and makes the items of a deleted container loose', () => {
  const home = apply(HOME, deleteRecords('categories', [kitchenware.id]), deleteRecords('containers', ['Drawer']));
  expect(home.items[0].categoryId).toBeNull();
  expect(placesOf(home).Pan).toBe('Kitchen/');
  expect(home.items[1]).toBe(HOME.items[1]);
});

it('groups by container and then loose, sorted without case and with numbers by value', () => {
  const home = homeOf(['b', 'A', ...['Bin 12', 'Bin 1', 'bin 3'].map((container) => ({ name: 'x', container }))]);
  const groups = groupByPlace(home.spaces, home.containers, home.items);
  expect(groups.map(({ container }) => container?.name)).toEqual(['Bin 1', 'bin 3', 'Bin 12', undefined]);
  expect(groups[3].items.map(({ name }) => name)).toEqual(['A', 'b']);
});

it('takes the Seasonal category away with the flag, and no other', () => {
  const home = apply(HOME, categorizeItems(new Map([['item-1', seasonal.id]])), flagItems(['item-0', 'item-1'], false));
  expect(home.items).toMatchObject([{ categoryId: kitchenware.id }, { categoryId: null, seasonal: false }]);
});

it('does not bring back an item that was deleted while its form was open', () => {
  const [pan] = HOME.items;
  const edit = { from: pan, to: { ...pan, memo: 'heavy' }, ofStoredRecord: true };
  expect(() => apply(HOME, deleteRecords('items', [pan.id]), saveItem(pan.id, edit))).toThrow(
    'That item no longer exists',
  );
});
