import { expect, it } from 'vitest';

import { homeAfter, savedAs } from '../../../tests/support/lists';

const HOME = homeAfter(
  [
    'Item,Room,Box',
    'Ski gloves,Storage,Winter box',
    'USB cable,Storage,Cable bin',
    'Mascara,Master bedroom,Dresser',
    'Rope,Garage,Metal shelf › Bin 2',
    'Paint,Garage,Shelf 1',
    'Oil,Garage,Cabinet › Top shelf',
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
  ['Master bedroom\nDresser\nPerfume\nComb', ['Master bedroom/Dresser: Perfume', 'Master bedroom/Dresser: Comb']],
  ['Master bedroom\nRug\nDresser\nMascara\nComb', ['Master bedroom: Rug', 'Master bedroom/Dresser: Comb']],
])('takes the home’s own container in %j for a heading', (text, saved) => expect(added(text)).toEqual(saved));

it.each([
  ['Master bedroom\nDresser\nBed', ['Master bedroom: Dresser', 'Master bedroom: Bed']],
  ['Master bedroom\nRug\nDresser\nLamp', ['Master bedroom: Rug', 'Master bedroom: Dresser', 'Master bedroom: Lamp']],
  ['Attic\nWinter box\nFan', ['Attic: Winter box', 'Attic: Fan']],
  ['Sledge\nWinter box', ['Storage: Sledge', 'Storage: Winter box']],
])('keeps a container’s namesake in %j as an item', (text, saved) => expect(added(text)).toEqual(saved));

it.each([
  ['Garage:\nBin 2:\nRope\nHooks', 'Garage/Metal shelf › Bin 2: Hooks'],
  ['Garage shelf 1:\nPaint\nHooks', 'Garage/Shelf 1: Hooks'],
  ['Item;Location\nHooks;Shelf 1 (garage)', 'Garage/Shelf 1: Hooks'],
  ['Item;Room;Spot\nHooks;Garage;on the shelf 1', 'Garage/Shelf 1: Hooks'],
  ['Garage:\nTop shelf:\nHooks', 'Garage/Top shelf: Hooks'],
])('finds the container of %j', (text, saved) => expect(added(text)).toEqual([saved]));

it.each([
  ['Ski stuff\n- Goggles\n- Helmet', 'Winter box', 'Winter box'],
  ['Gloves:\nMittens\nHats:\nBeanie', 'Winter box', 'Winter box'],
  ['Winter box\nGoggles\nHelmet', 'Winter box', 'Winter box'],
  ['Goggles\nBox 7:\nHelmet', 'Winter box', 'Box 7'],
])('puts %j, opened from a container, in %s and %s', (text, ...containers) =>
  expect(added(text, IN_WINTER_BOX).map((saved) => saved.split(': ')[0])).toEqual(
    containers.map((name) => `Storage/${name}`),
  ),
);
