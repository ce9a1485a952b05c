import { expect, it } from 'vitest';

import { homeAfter, previewOf, savedAs, STARTER_HOME } from '../../../tests/support/lists';
import { NEW_HOME } from '../records/snapshot';
import { itemsToAdd } from './preview';

const idOf = (name) => STARTER_HOME.spaces.find((space) => space.name === name).id;

it.each([
  ['a fixture', 'Kitchen drawer 2:\nFoil', 'Kitchen/Kitchen drawer 2: Foil'],
  ['a fixture in a sheet', 'Item,Location\nSaw,Garage rack', 'Garage/Garage rack: Saw'],
  ['a chest that says where it is', 'Chest in the hall:\nHat', 'Entrance/Chest in the hall: Hat'],
  ['a box’s label', 'Box 1 (garage)\n- Saw', 'Garage/Box 1 (garage): Saw'],
  ['a title', 'What is in the loft\n\nTrunk:\nQuilt', 'Loft/Trunk: Quilt'],
  ['a title about bins', 'Basement bins\n\nBin 1: hats', 'Basement/Bin 1: hats'],
  ['brackets', 'Pegboard (garage):\nSaw', 'Garage/Pegboard (garage): Saw'],
  ['a heading with no article', 'Clear tub in garage:\nCups', 'Garage/Clear tub in garage: Cups'],
  ['a fixture before the title', 'Basement bins\n\nHall closet:\nHat', 'Entrance/Hall closet: Hat'],
  ['a sheet’s title', 'Shed tool inventory,\nItem,Qty\nSaw,1', 'Shed: Saw'],
  ['a title before a box’s label', 'What is in the loft\n\nBox 1 - Kitchen:\nPan', 'Loft/Box 1 - Kitchen: Pan'],
])('takes the room from %s, unless a space is chosen', (_, text, saved) => {
  expect(savedAs(text)).toEqual([saved]);
  expect(savedAs(text, { spaceId: idOf('Living room') })).toEqual([saved.replace(/^\w+/, 'Living room')]);
});

it.each([
  ['a box for a room’s things', 'Kitchen box:\nPan', 'Storage/Kitchen box: Pan'],
  ['a remark on one thing', 'Note: the keys are in the hall\n\nTrunk:\nQuilt', 'Storage/Trunk: Quilt'],
  ['a remark on papers', 'Note: copies are kept in the office\n\nTrunk:\nQuilt', 'Storage/Trunk: Quilt'],
  ['a box beneath a room', 'Attic:\nBox 1 - Kitchen:\nPan', 'Attic/Box 1 - Kitchen: Pan'],
  ['a fixture beneath a room', 'Shed:\nKitchen cabinet:\nOil', 'Shed/Kitchen cabinet: Oil'],
  ['a room’s own closet', 'Master bedroom:\nBedroom closet:\nHat', 'Master bedroom/Bedroom closet: Hat'],
])('takes no room from %s', (_, text, saved) => expect(savedAs(text)).toEqual([saved]));

it('ends a room at another room’s closet', () =>
  expect(savedAs('Attic:\nCot\nNursery closet:\nBibs')).toEqual(['Attic: Cot', 'Nursery/Nursery closet: Bibs']));

it('reuses a container that is in Storage already', () => {
  const text = 'Kitchen drawer:\nFoil';
  const home = homeAfter(text, { spaceId: idOf('Storage') });
  expect(itemsToAdd(previewOf(text, {}, home))).toEqual([]);
});

it('does not take a titled room’s box for one of that name in Storage', () => {
  const home = homeAfter('Box 1:\nFoil');
  expect(savedAs('What is in the loft\n\nBox 1:\nQuilt', {}, home)).toEqual([
    'Storage/Box 1: Foil',
    'Loft/Box 1: Quilt',
  ]);
});

it.each(['Cabin', 'Storage'])('takes a first space that the user has named %s as chosen', (spaceName) =>
  expect(savedAs('Kitchen drawer:\nFoil', { spaceName }, NEW_HOME)).toEqual([`${spaceName}/Kitchen drawer: Foil`]),
);

const HOME_WITH_BOXES = homeAfter('Garage:\nBlue tub:\nRope\nBox 1:\nAxe\nShelf:\nOil\nKitchen:\nShelf:\nSalt');

it.each([
  ['blue tub:\n- Saw', 'Garage/Blue tub'],
  ['Item,Location\nSaw,Blue tub', 'Garage/Blue tub'],
  ['Blue tub:\n  Bag:\n    Saw', 'Garage/Blue tub › Bag'],
  ['Box 1:\nSaw', 'Storage/Box 1'],
  ['Box 1:\nAxe\nSaw', 'Garage/Box 1'],
  ['Shelf:\nSalt\nSaw', 'Kitchen/Shelf'],
  ['Shelf:\nSaw', 'Storage/Shelf'],
  ['What is in the shed\n\nBlue tub:\nSaw', 'Shed/Blue tub'],
  ['Den:\nBlue tub:\nSaw', 'Den/Blue tub'],
])('reuses a container for %j only if no room is given and it is surely the same', (text, place) =>
  expect(savedAs(text, {}, HOME_WITH_BOXES).at(-1)).toBe(`${place}: Saw`),
);

it('makes a namesake of another room’s container in the space that is chosen', () =>
  expect(savedAs('Blue tub:\nSaw', { spaceId: idOf('Veranda') }, HOME_WITH_BOXES).at(-1)).toBe(
    'Veranda/Blue tub: Saw',
  ));

it.each([
  'Blue tub:\nSaw\nDen:\nBlue tub:\nPen',
  'Item,Location\nMilk,Fridge\nJam,Fridge door',
  'Item,Location\nMat,Hall\nKeys,Hall table',
  'Basket of laundry:\nSocks',
  'Top shelf of pantry:\nRice',
])('adds nothing when %j is pasted again', (text) =>
  expect(itemsToAdd(previewOf(text, {}, homeAfter(text, {}, HOME_WITH_BOXES)))).toEqual([]),
);
