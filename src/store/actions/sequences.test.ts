import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { newDevice, problemOf } from '../../../tests/support/devices';
import { filled, homeOf, item, planFields } from '../../../tests/support/homes';
import { fromFile, toIndentedJson, toJson } from '../../domain/document/format';
import { NEW_HOME } from '../../domain/records/snapshot';
import { waysBack } from '../../domain/rules/putBack';
import { newId } from '../../services/ids';
import { MAIN_KEY } from '../../services/storage/storedParts';
import { currentHome, openHome } from '../home';
import { useNotices } from '../notices';
import * as categories from './categories';
import * as checklists from './checklists';
import * as items from './items';
import { addList } from './lists';
import * as plans from './plans';
import * as posts from './posts';
import * as quickSearches from './quickSearches';
import * as spaces from './spaces';
import { eraseHome, replaceHome } from './wholeHome';

vi.mock('../../services/files', () => ({ removeExports() {}, removePickedCopies() {} }));
vi.mock('../../services/pickedFile', () => ({}));
vi.mock('../../services/sharedText', () => ({}));

const START = homeOf([
  { name: 'Pegs', space: 'Storage', container: 'Tub', category: 'Household' },
  { name: 'Hose', space: 'Veranda', container: 'TUB' },
  { name: 'Keys', space: 'Entrance' },
]);

const ACTIONS = {
  ...categories,
  ...checklists,
  ...items,
  ...plans,
  ...posts,
  ...quickSearches,
  ...spaces,
  addList,
  eraseHome,
  replaceHome,
};

/** The arguments of each action, from `any(collection)`, which gives a record of it (now and then a stale one). */
const argumentsFor = ({ any, id, idOrNew, ids, text, flag, place }) => ({
  saveCategory: () => [idOrNew('categories'), filled({ name: text, color: '#123456' })],
  deleteCategory: () => [any('categories')],
  saveChecklist: () => [idOrNew('checklists'), filled({ name: text, categoryId: id('categories') }), [text]],
  deleteChecklist: () => [any('checklists')],
  resetChecklist: () => [id('checklists')],
  addTask: () => [id('checklists'), text],
  tickTask: () => [id('checklistItems'), flag],
  renameTask: () => [id('checklistItems'), text],
  reorderTasks: () => [ids('checklistItems')],
  deleteTask: () => [any('checklistItems')],
  saveItem: () => [idOrNew('items'), filled(item(text, '', { ...place(), categoryId: id('categories'), memo: text }))],
  addList: () => [
    {
      spaces: [{ id: 'space', name: text, icon: 'home' }],
      containers: [{ id: 'box', spaceId: flag ? 'space' : id('spaces'), name: text }],
      categories: [{ id: 'category', name: text, color: '#123456' }],
      items: [
        item(text, '', { ...place(), categoryId: id('categories') }),
        item(text, 'space', { containerId: 'box', categoryId: 'category' }),
      ],
    },
  ],
  moveItems: () => [
    flag
      ? { ids: ids('items'), to: place() }
      : {
          ids: [id('items')],
          to: { spaceId: id('spaces'), containerId: newId() },
          newContainerName: text,
          quantity: 1,
        },
  ],
  mergeItems: () => [[...new Set(ids('items'))]],
  putBack: () => [waysBack(currentHome(), [any('items'), any('containers')])],
  stepQuantity: () => [id('items'), flag ? 1 : -1],
  reopenPlan: () => [any('plans')],
  categorizeItems: () => [new Map([[id('items'), id('categories')]])],
  flagItems: () => [ids('items'), flag],
  deleteItems: () => [ids('items')],
  savePlan: () => [
    idOrNew('plans'),
    filled(planFields({ title: text, repeat: 'monthly', spaceId: id('spaces'), categoryId: id('categories') })),
    [text],
  ],
  addPlanTask: () => [id('plans'), text],
  markPlanDone: () => [any('plans')],
  deletePlan: () => [any('plans')],
  savePost: () => [idOrNew('posts'), filled({ title: text, tag: text, bodyHtml: text })],
  deletePost: () => [any('posts')],
  addQuickSearch: () => [{ query: text, spaceId: flag ? id('spaces') : null }],
  removeQuickSearch: () => [any('quickSearches')],
  addStarterSpaces: () => [],
  saveSpace: () => [idOrNew('spaces'), filled({ name: text, icon: 'sofa', width: 1 })],
  resizeSpace: () => [id('spaces'), 2],
  reorderSpaces: () => [ids('spaces')],
  deleteSpace: () => [any('spaces'), flag ? 'delete' : { moveTo: id('spaces') }],
  addContainer: () => [{ id: newId(), spaceId: id('spaces'), name: text }],
  renameContainer: () => [id('containers'), text],
  moveContainer: () => [any('containers'), any('spaces'), flag],
  deleteContainer: () => [any('containers')],
  eraseHome: () => [],
  replaceHome: () => [START],
});

function perform({ action, picks, text, flag }, offers) {
  const home = currentHome();
  let turn = 0;
  const pick = (list) => list[picks[turn++ % picks.length] % (list.length + 1)];
  if (action === 'undo') return pick(offers)?.undo();
  const any = (name) => pick(home[name]) ?? home[name][0] ?? { id: 'gone', name: 'Gone', repeat: 'none' };
  const id = (name) => any(name).id;
  const tools = {
    any,
    id,
    text,
    flag,
    idOrNew: (name) => pick(home[name])?.id ?? newId(),
    ids: (name) => [id(name), id(name)],
    place: () =>
      pick(home.containers.map((box) => ({ spaceId: box.spaceId, containerId: box.id }))) ?? {
        spaceId: id('spaces'),
        containerId: id('containers'),
      },
  };
  return ACTIONS[action](...argumentsFor(tools)[action]());
}

/** Checked without the app's own code for it. */
function danglingLinks(home) {
  const targets = {
    spaceId: 'spaces',
    containerId: 'containers',
    categoryId: 'categories',
    previousSpaceId: 'spaces',
    previousContainerId: 'containers',
    planId: 'plans',
    checklistId: 'checklists',
  };
  return Object.values(home)
    .flat()
    .filter((record) =>
      Object.entries(targets).some(
        ([field, list]) =>
          record[field] &&
          !home[list].some(
            (target) => target.id === record[field] && (field !== 'containerId' || target.spaceId === record.spaceId),
          ),
      ),
    );
}

const step = fc.record({
  action: fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
    { weight: 1, arbitrary: fc.constant('undo') },
  ),
  picks: fc.array(fc.nat(50), { minLength: 4, maxLength: 4 }),
  text: fc.oneof(
    fc.constantFrom('Tub', 'tub ', 'Storage', 'Box', '<b>a</b> < b', 'half \ud83e pair', ''),
    fc.string({ unit: 'binary' }),
  ),
  flag: fc.boolean(),
  fails: fc.constantFrom(false, false, false, true),
  waits: fc.boolean(),
});

it('has arguments for every action', () =>
  expect(Object.keys(argumentsFor({})).sort()).toEqual(Object.keys(ACTIONS).sort()));

it.each(['phone', 'browser'])(
  'stays whole, stored, copied and exportable on a %s through any actions, undos and failed writes',
  async (kind) => {
    let writes = 0;
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async (steps) => {
        // A browser finds this in localStorage, and moves it over.
        const device = newDevice(kind, { rows: new Map([[MAIN_KEY, toJson(START)]]) });
        const app = device.start();
        const failures = [];
        const save = (home) =>
          failures.shift() ? Promise.reject(new Error('write failed')) : app.home.save(home).then(() => writes++);
        await openHome({ ...app, home: { ...app.home, save } });
        // Every offer is kept, so that undo is also tried long after its change.
        const offers = [];
        const stop = useNotices.subscribe(({ offer }) => offer && !offers.includes(offer) && offers.push(offer));
        const running = [];
        for (const each of steps) {
          failures.push(each.fails);
          running.push(perform(each, offers));
          if (each.waits) await Promise.all(running);
          expect(danglingLinks(currentHome())).toEqual([]);
        }
        await Promise.all(running);
        stop();
        await app.finishCopy();

        expect(await device.start().home.load()).toEqual(currentHome());
        expect(fromFile(Buffer.from(toIndentedJson(currentHome())))).toEqual(currentHome());
        device.wipeMainStorage();
        expect((await problemOf(device.start()))?.restorable[0].home ?? NEW_HOME).toEqual(currentHome());
      }),
      { seed: 1, numRuns: 700 },
    );
    expect(writes).toBeGreaterThan(4000);
  },
);
