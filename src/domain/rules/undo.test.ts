import { expect, it } from 'vitest';

import { apply, filled, homeOf, item, placesOf, planFields } from '../../../tests/support/homes';
import { deleteRecords } from '../records/links';
import { addContainer, moveContainer } from './containers';
import { flagItems, moveItems, saveItem } from './items';
import { addList } from './lists';
import { addPlanTasks, markPlanDone, savePlan, tasksOfPlan } from './plans';
import { deleteSpace, saveSpace } from './spaces';
import { revert } from './undo';

const HOME = homeOf([
  { name: 'Pegs', space: 'Storage', container: 'Tub', category: 'Household' },
  { name: 'Hose', space: 'Veranda' },
  { name: 'Keys', space: 'Entrance' },
]);

function undone(change, ...since) {
  const after = apply(HOME, change);
  return apply(after, ...since, revert(HOME, after));
}

const to = (spaceId) => ({ spaceId, containerId: null });

it('restores a deleted space with all it held', () => {
  expect(undone(deleteSpace('Storage', 'delete'))).toEqual(HOME);
});

it('keeps what was added and edited since', () => {
  const home = undone(
    moveItems(['item-0'], to('Veranda')),
    flagItems(['item-0'], true),
    saveItem('x', filled(item('x', 'Veranda'))),
  );
  expect(placesOf(home)).toMatchObject({ Pegs: 'Storage/Tub', x: 'Veranda/' });
  expect(home.items[0].seasonal).toBe(true);
});

it('lets a later move of the same item stand', () => {
  expect(placesOf(undone(moveItems(['item-0'], to('Veranda')), moveItems(['item-0'], to('Entrance')))).Pegs).toBe(
    'Entrance/',
  );
});

it('takes back an added list and nothing else', () => {
  const list = { spaces: [], containers: [], categories: [], items: [item('a', 'Veranda')] };
  const home = undone(addList(list), saveItem('x', filled(item('x', 'Veranda'))));
  expect(home.items.map(({ name }) => name)).toEqual(['Pegs', 'Hose', 'Keys', 'x']);
});

it('brings a container back with what was put in it since', () => {
  const home = undone(
    moveContainer('Tub', 'Veranda', false),
    moveItems(['item-2'], { spaceId: 'Veranda', containerId: 'Tub' }),
  );
  expect(placesOf(home)).toEqual({ Pegs: 'Storage/Tub', Hose: 'Veranda/', Keys: 'Storage/Tub' });
});

it('restores an item into its container wherever that is now', () => {
  expect(placesOf(undone(deleteRecords('items', ['item-0']), moveContainer('Tub', 'Entrance', false))).Pegs).toBe(
    'Entrance/Tub',
  );
});

it('drops links to what has been deleted since', () => {
  const home = undone(
    deleteRecords('items', ['item-0']),
    deleteRecords('containers', ['Tub']),
    deleteRecords('categories', [HOME.items[0].categoryId]),
  );
  expect(home.items.find(({ id }) => id === 'item-0')).toMatchObject({
    name: 'Pegs',
    containerId: null,
    categoryId: null,
  });
});

it('refuses when the way back is gone or taken', () => {
  expect(() => undone(moveItems(['item-1'], to('Entrance')), deleteSpace('Veranda', 'delete'))).toThrow(
    'the space has been deleted',
  );
  const namesake = saveSpace('new', filled({ name: 'storage', icon: 'home', width: 1 }));
  expect(() => undone(deleteSpace('Storage', 'delete'), namesake)).toThrow('Another space has the same name');
});

it('keeps the next plan whole once a task has been added to it, and makes no second one', () => {
  const before = apply(HOME, savePlan('p', filled(planFields({ repeat: 'weekly' })), ['Wipe']));
  const after = apply(before, markPlanDone('p'));
  const next = after.plans[1];
  const renamed = savePlan(next.id, filled({ title: 'Renamed', date: '2027-03-01' }), []);
  const home = apply(after, addPlanTasks(next.id, ['Descale']), revert(before, after));
  expect(home.plans.map(({ status }) => status)).toEqual(['planned', 'planned']);
  expect(tasksOfPlan(home, next.id).map(({ text }) => text)).toEqual(['Wipe', 'Descale']);
  expect(apply(home, renamed, markPlanDone('p')).plans).toHaveLength(2);
});

it('keeps an added item that was edited since, and an added container that was filled since', () => {
  const box = { id: 'Box', spaceId: 'Veranda', name: 'Box' };
  const addAll = (home) =>
    apply(home, addContainer(box), ...['a', 'b'].map((id) => saveItem(id, filled(item(id, 'Veranda')))));
  const home = undone(
    addAll,
    flagItems(['a'], true),
    moveItems(['item-1'], { spaceId: 'Veranda', containerId: 'Box' }),
  );
  expect(placesOf(home)).toEqual({ Pegs: 'Storage/Tub', Hose: 'Veranda/Box', Keys: 'Entrance/', a: 'Veranda/' });
});
