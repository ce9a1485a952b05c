import { expect, it } from 'vitest';

import { homeOf } from '../../../tests/support/homes';
import { COSMETIC_KINDS, HOUSEHOLD_KINDS, PROPOSED_CATEGORIES, SEASON_LEANINGS } from '../../content/kindGroups';
import { NEW_HOME } from '../records/snapshot';
import { templatesOf } from '../rules/templates';
import { thingCalled } from '../vocabulary/lexicon';
import { clearOutPlanFor, viewsOf } from './categoryViews';
import { proposeCategories } from './kindGroups';

function listed(view, things) {
  const home = homeOf(things);
  return view.sectionsOf(home.items, home).map(({ title = '', items }) => `${title}: ${items.map(({ name }) => name)}`);
}
const leading = (key) => viewsOf(key)[0];

it('groups household things by kind', () =>
  expect(
    listed(leading('household'), ['Zorblax', 'Plasters', 'AA Duracell', 'Hammer', 'Fabric softener', 'Mop']),
  ).toEqual([
    'Cleaning: Mop',
    'Laundry: Fabric softener',
    'Tools: Hammer',
    'Batteries and bulbs: AA Duracell',
    'First aid: Plasters',
    'Other: Zorblax',
  ]));

it('groups seasonal things by season', () =>
  expect(listed(leading('seasonal'), ['Atlas', 'Christmas scarf', 'Summer dresses', 'Parka', 'Paddling pool'])).toEqual(
    ['Winter: Parka', 'Summer: Paddling pool,Summer dresses', 'Holidays: Christmas scarf', 'Other: Atlas'],
  ));

it('places a thing with no season of its own by its container, or else by its kind', () => {
  const things = [
    'Cardigan',
    'Garden chairs',
    { name: 'Blanket', container: 'Summer box' },
    { name: 'Skis', container: 'Summer box' },
  ];
  expect(listed(leading('seasonal'), things)).toEqual(['Winter: Cardigan,Skis', 'Summer: Blanket,Garden chairs']);
});

it('tells containers of one name apart by their spaces', () => {
  const home = homeOf(['Hall', 'Shed'].map((space) => ({ name: 'Scissors', space, container: `in ${space}` })));
  home.containers = home.containers.map((container) => ({ ...container, name: 'Drawer' }));
  expect(leading('stationery').sectionsOf(home.items, home)[0].summary).toBe('in Hall › Drawer and Shed › Drawer');
});

it('makes one row of the same thing under any of its names, with its total and its places', () => {
  const home = homeOf([
    'Atlas',
    { name: 'Torch', space: 'Hall', container: 'Desk' },
    { name: 'Flashlights', space: 'Shed', quantity: 2 },
  ]);
  expect(leading('stationery').sectionsOf(home.items, home)).toMatchObject([
    { title: 'Flashlights', total: 3, summary: 'in Shed and Desk' },
    { items: [{ name: 'Atlas' }] },
  ]);
});

it('puts what has sat longest first, and says when it last changed', () => {
  const things = [
    'Blusher',
    { name: 'Mascara', updatedAt: '2025-01-06T12:00:00Z' },
    { name: 'Nail polish', updatedAt: '2021-01-06T12:00:00Z' },
  ];
  const home = homeOf(things);
  expect(listed(leading('cosmetics'), things)).toEqual(['Nails: Nail polish', 'Makeup: Mascara,Blusher']);
  expect(leading('cosmetics').detailOf(home.items[1], home, '2027-01-06')).toBe('Last changed 2 years ago · Room');
});

it('indexes every box, whatever the categories of its contents', () => {
  const home = homeOf([
    { name: 'Pan', container: 'Tub', category: 'Kitchenware' },
    { name: 'Pen', container: 'Drawer' },
  ]);
  expect(leading('storageBox').sectionsOf([], home)).toMatchObject([{ title: 'Tub', detail: 'Room', summary: 'Pan' }]);
});

it('gives every built-in a clear-out checklist that exists', () => {
  const ids = NEW_HOME.categories.map((category) => clearOutPlanFor(NEW_HOME, category).templateId);
  expect(templatesOf(NEW_HOME).filter(({ id }) => ids.includes(id))).toHaveLength(6);
});

it('proposes a category where several things share a kind, unless it is there', () => {
  const { items } = homeOf(['Bacon', 'Cheddar', 'Eggs', 'Jeans']);
  expect(proposeCategories([], items)).toEqual([{ name: 'Food', members: items.slice(0, 3) }]);
  expect(proposeCategories([{ name: 'food' }], items)).toEqual([]);
});

it('groups only by kinds that the vocabulary has', () => {
  const kinds = [HOUSEHOLD_KINDS, COSMETIC_KINDS, PROPOSED_CATEGORIES, SEASON_LEANINGS].flatMap((groups) =>
    Object.values(groups).flat(),
  );
  expect(kinds.filter((kind) => !thingCalled(kind))).toEqual([]);
});
