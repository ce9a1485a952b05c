import { describe, expect, it } from 'vitest';

import { apply, filled, homeOf, placesOf, planFields } from '../../../tests/support/homes';
import { fromJson, toJson } from '../document/format';
import { NEW_HOME } from '../records/snapshot';
import { addContainer, moveContainer } from './containers';
import { savePlan } from './plans';
import { addQuickSearch } from './quickSearches';
import { addStarterSpaces, deleteSpace, saveSpace } from './spaces';
import { revert } from './undo';

const HOME = homeOf([
  { name: 'Pegs', space: 'Storage', container: 'Tub' },
  { name: 'Ladder', space: 'Storage' },
  { name: 'Hose', space: 'Veranda', container: 'TUB' },
  { name: 'Keys', space: 'Entrance' },
]);

it('adds the eight starter spaces once', () => {
  const home = apply(NEW_HOME, addStarterSpaces, addStarterSpaces);
  expect(home.spaces.map(({ width }) => width)).toEqual([2, 2, 1, 2, 1, 1, 1, 2]);
});

it('compares names trimmed and without case', () => {
  const fields = filled({ name: ' storage ', icon: 'home', width: 1 });
  expect(() => apply(HOME, saveSpace('other', fields))).toThrow('A space with this name exists');
  expect(apply(HOME, saveSpace('Storage', fields)).spaces[0].name).toBe('storage');
  expect(() => apply(HOME, addContainer({ id: 'c', spaceId: 'Storage', name: 'tub' }))).toThrow(
    'A container with this name exists',
  );
});

describe('deleting a space', () => {
  it('moves its items as loose ones and deletes its containers', () => {
    const home = apply(HOME, deleteSpace('Storage', { moveTo: 'Entrance' }));
    expect(placesOf(home)).toEqual({ Pegs: 'Entrance/', Ladder: 'Entrance/', Hose: 'Veranda/TUB', Keys: 'Entrance/' });
    expect(home.containers.map(({ id }) => id)).toEqual(['TUB']);
  });

  it('or deletes them too', () => {
    expect(Object.keys(placesOf(apply(HOME, deleteSpace('Storage', 'delete'))))).toEqual(['Hose', 'Keys']);
  });

  it('refuses to move them to itself or to nowhere', () => {
    expect(() => apply(HOME, deleteSpace('Storage', { moveTo: 'Storage' }))).toThrow('Choose another space');
    expect(() => apply(HOME, deleteSpace('Storage', { moveTo: 'Attic' }))).toThrow('That space no longer exists');
  });

  it('unlinks plans and merges quick searches that become twins', () => {
    const home = apply(
      HOME,
      savePlan('p', filled(planFields({ spaceId: 'Storage' })), []),
      addQuickSearch({ query: 'tent', spaceId: 'Storage' }),
      addQuickSearch({ query: 'Tent', spaceId: null }),
      deleteSpace('Storage', 'delete'),
    );
    expect(home.plans[0].spaceId).toBeNull();
    expect(home.quickSearches).toMatchObject([{ query: 'tent', spaceId: null }]);
  });
});

describe('moving a container', () => {
  it('takes its contents along', () => {
    expect(placesOf(apply(HOME, moveContainer('Tub', 'Entrance', false)))).toMatchObject({
      Pegs: 'Entrance/Tub',
      Ladder: 'Storage/',
    });
  });

  it('merges with a namesake only when asked to', () => {
    expect(() => apply(HOME, moveContainer('Tub', 'Veranda', false))).toThrow('A container with this name exists');
    const home = apply(HOME, moveContainer('Tub', 'Veranda', true));
    expect(placesOf(home)).toMatchObject({ Pegs: 'Veranda/TUB', Hose: 'Veranda/TUB' });
    expect(home.containers).toHaveLength(1);
  });
});

it('keeps ten quick searches, none twice', () => {
  const add = (query) => addQuickSearch({ query, spaceId: null });
  const home = apply(HOME, ...[...'abcdefghij', ' A '].map(add));
  expect(home.quickSearches).toHaveLength(10);
  expect(() => apply(home, add('k'))).toThrow('You can keep up to 10 quick searches');
});

describe('names that only look alike or filled in', () => {
  const named = (name, id = 'new') => saveSpace(id, filled({ name, icon: 'sofa', width: 1 }));

  it.each(['Living  room', 'Living\u00a0room', 'Living room\u200e', 'Liv\u00ading\u3000ROOM', '\u3164Living\troom'])(
    'takes %j for a twin',
    (name) => expect(() => apply(NEW_HOME, addStarterSpaces, named(name))).toThrow('A space with this name exists'),
  );

  it.each(['\u200e', '\u3164', '\u2800 \u202e', '\ufe0f', '\u115f\u1160', '\u0007'])('takes %j for empty', (name) =>
    expect(() => apply(NEW_HOME, named(name))).toThrow('Name is required'),
  );

  it('opens a home that holds them already, and lets them be edited, deleted and brought back', () => {
    const names = ['Box room', 'Box  room', '\u3164'];
    const home = fromJson(toJson(homeOf(names.map((space) => ({ name: '\u200e', space })))));
    const edited = apply(home, ...names.map((name) => named(name, name)));
    expect(edited.spaces.map(({ name, icon }) => [name, icon])).toEqual(names.map((name) => [name, 'sofa']));
    const deleted = apply(home, deleteSpace('Box room', { moveTo: '\u3164' }));
    expect(apply(deleted, revert(home, deleted))).toEqual(home);
  });
});
