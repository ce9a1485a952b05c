import { expect, it } from 'vitest';

import { apply, homeOf, item, placesOf } from '../../../tests/support/homes';
import { addList } from './lists';

const HOME = homeOf([{ name: 'Pan', space: 'Kitchen', container: 'Drawer' }]);

const listOf = (...names) => ({
  spaces: [{ id: 'space', name: 'KITCHEN', icon: 'home' }],
  containers: [{ id: 'box', spaceId: 'space', name: 'drawer' }],
  categories: [],
  items: names.map((name) => item(name, 'space', { containerId: 'box' })),
});

it('adds a list all or nothing', () => {
  expect(() => apply(HOME, addList(listOf('Fan', '')))).toThrow('Name is required');
});

it('uses a place that was made after the preview, and makes no twin', () => {
  const home = apply(HOME, addList(listOf('Fan')));
  expect([placesOf(home).Fan, home.spaces, home.containers]).toEqual(['Kitchen/Drawer', HOME.spaces, HOME.containers]);
});
