import { expect, it } from 'vitest';

import { homeAfter, previewOf, savedAs } from '../../../tests/support/lists';
import { itemsToAdd } from './preview';

const HOME = homeAfter(
  [
    'Item,Room,Box',
    'Ski gloves,Storage,Winter box',
    'USB cable,Storage,Cable bin',
    'Mascara,Master bedroom,Dresser',
    'Rope,Garage,Metal shelf › Bin 2',
    'Paint,Garage,Shelf 1',
    'Oil,Garage,Cabinet › Top shelf',
    'Twine,Shed,Shed shelf',
    'Vice,Shed,Workbench',
  ].join('\n'),
);
const winterBox = HOME.containers.find(({ name }) => name === 'Winter box');
const IN_WINTER_BOX = { spaceId: winterBox.spaceId, containerId: winterBox.id };

const added = (text, form = {}) => savedAs(text, form, HOME).slice(HOME.items.length);

it.each([
  ['Winter box\nSledge', ['Storage/Winter box: Sledge']],
  [
    'Storage\nwinter box\nSledge\nSki gloves\nCable bin\nCharger',
    ['Storage/Winter box: Sledge', 'Storage/Cable bin: Charger'],
  ],
  ['Master bedroom\nDresser\nPerfume\nMascara', ['Master bedroom/Dresser: Perfume']],
  ['Master bedroom\nRug\nDresser\nMascara\nComb', ['Master bedroom: Rug', 'Master bedroom/Dresser: Comb']],
])('takes the home’s own container in %j for a heading', (text, saved) => expect(added(text)).toEqual(saved));

it.each([
  [
    'Master bedroom\nDresser\nBed\nMascara',
    ['Master bedroom: Dresser', 'Master bedroom: Bed', 'Master bedroom: Mascara'],
  ],
  ['Master bedroom\nDresser\nBed', ['Master bedroom: Dresser', 'Master bedroom: Bed']],
  ['Master bedroom\nRug\nDresser\nLamp', ['Master bedroom: Rug', 'Master bedroom: Dresser', 'Master bedroom: Lamp']],
  ['Storage:\n- Winter box\n- Mower', ['Storage: Winter box', 'Storage: Mower']],
  ['Winter box\nCable bin', ['Storage: Winter box', 'Storage: Cable bin']],
  ['Ladder\nWinter box\nMower', ['Storage: Ladder', 'Storage: Winter box', 'Storage: Mower']],
  ['Box 7:\nCable bin\nHats', ['Storage/Box 7: Cable bin', 'Storage/Box 7: Hats']],
  ['Attic\nWinter box\nFan', ['Attic: Winter box', 'Attic: Fan']],
  ['Sledge\nWinter box', ['Storage: Sledge', 'Storage: Winter box']],
])('keeps a container’s namesake in %j as an item', (text, saved) => expect(added(text)).toEqual(saved));

it.each([
  ['Garage:\nBin 2:\nRope\nHooks', 'Garage/Metal shelf › Bin 2: Hooks'],
  ['Garage shelf 1:\nPaint\nHooks', 'Garage/Shelf 1: Hooks'],
  ['Item;Location\nHooks;Shelf 1 (garage)', 'Garage/Shelf 1: Hooks'],
  ['Item;Room;Spot\nHooks;Garage;on the shelf 1', 'Garage/Shelf 1: Hooks'],
  ['Shelf:\nTwine', 'Storage/Shelf: Twine'],
  ['Shed workbench\nVice\nHooks', 'Shed/Workbench: Hooks'],
  ['Garage:\nTop shelf:\nHooks', 'Garage/Top shelf: Hooks'],
])('finds the container of %j', (text, saved) => expect(added(text)).toEqual([saved]));

it.each([
  ['Ski stuff\n- Goggles\n- Helmet', 'Winter box', 'Winter box'],
  ['Gloves:\nMittens\nHats:\nBeanie', 'Gloves', 'Hats'],
  ['Winter box\nGoggles\nHelmet', 'Winter box', 'Winter box'],
  ['Cable bin\nGoggles', 'Winter box', 'Winter box'],
  ['Sewing kit: needles, thread', 'Sewing kit', 'Sewing kit'],
  ['Goggles\nBox 7:\nHelmet', 'Winter box', 'Box 7'],
])('puts %j, opened from a container, in %s and %s', (text, ...containers) =>
  expect(added(text, IN_WINTER_BOX).map((saved) => saved.split(': ')[0])).toEqual(
    containers.map((name) => `Storage/${name}`),
  ),
);

it('adds nothing the second time when the list has a nested namesake of its own', () => {
  const text = 'Item,Room,Box\nSaw,Garage,Bin 2\nAxe,Garage,Rack › Bin 2';
  expect(itemsToAdd(previewOf(text, {}, homeAfter(text, {}, HOME)))).toEqual([]);
});
