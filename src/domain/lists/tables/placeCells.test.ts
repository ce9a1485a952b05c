import { expect, it } from 'vitest';

import { savedAs } from '../../../../tests/support/lists';

it.each([
  '(unspecified)',
  '[none]',
  'Not set',
  '#N/A',
  '#REF!',
  'NULL',
  '(blank)',
  'No location',
  'N.A.',
  'not sure',
  'TBA',
  '--',
])('makes no place of %j', (cell) => expect(savedAs(`Item,Location\nVase,${cell}`)).toEqual(['Storage: Vase']));

it.each(['loose', 'No box', 'not in a bin', 'Unboxed'])('leaves a thing whose box is %j loose in its room', (cell) =>
  expect(savedAs(`Item,Room,Box\nVase,Shed,${cell}`)).toEqual(['Shed: Vase']),
);

it.each([
  ['1. Kitchen', 'Kitchen'],
  ['02 - Garage', 'Garage'],
  ['03_Attic', 'Attic'],
  ['🍳 Kitchen', 'Kitchen'],
  ['Garage 🚗', 'Garage'],
  ['garage??', 'Garage'],
  ['#garage', 'Garage'],
  ['Garage | Shelf 1', 'Garage/Shelf 1'],
  ['Garage::Shelf 1', 'Garage/Shelf 1'],
  ['"Garage (shelf 2, left)"', 'Garage/shelf 2, left'],
  ['"Garage, shelf (old, left)"', 'Garage/shelf (old, left)'],
  ['Garage - a) shelf', 'Garage/a) shelf'],
  ['1. Blue box', 'Storage/1. Blue box'],
  ['Bedroom 2', 'Bedroom 2'],
  ['2-car garage', '2-car garage'],
])('reads the location %j as %s', (cell, place) =>
  expect(savedAs(`Item,Location\nVase,${cell}`)).toEqual([`${place}: Vase`]),
);

it.each(['Packed in', 'Lives in', 'Home', 'Section'])('finds places under the label %j', (label) =>
  expect(savedAs(`Item,${label},Qty\nVase,Blue tub,1\nRake,Shed,1`)).toEqual(['Storage/Blue tub: Vase', 'Shed: Rake']),
);

it('keeps a section that holds no places in the memo', () =>
  expect(savedAs('Item,Section\nMilk,Dairy')).toEqual(['Storage: Milk {Section: Dairy}']));

it.each([
  ['Item,Old location,New location\nVase,Den,Office', ['Office: Vase {Old location: Den}']],
  ['Item,Old location,New location\nVase,Office,', ['Office: Vase']],
  ['Section,Item\nKitchen,Pan\nClothes,Hat', ['Storage: Pan {Section: Kitchen}', 'Storage: Hat {Section: Clothes}']],
  ['Item,Packed in\nVase,Bubble wrap', ['Storage: Vase {Packed in: Bubble wrap}']],
  ['Item,Original location\nVase,Office', ['Office: Vase']],
  ['Item,Room,Furniture,Drawer\nSocks,Office,Dresser,2', ['Office/Dresser › Drawer 2: Socks']],
  ['Item,Location\nVase,Office\nBike,Sold', ['Office: Vase']],
  ['Item,Room,Qty\nCups,Office,6 (2 chipped)', ['Office: Cups ×6 {Quantity: 6 (2 chipped)}']],
])('reads the sheet %j', (text, saved) => expect(savedAs(text)).toEqual(saved));

it.each(['Item,Stored in,Location\nLights,Red tote,Garage', 'Item,Location,Stored in\nLights,Garage,Red tote'])(
  'takes the column of rooms for the outer one in %j',
  (text) => expect(savedAs(text)).toEqual(['Garage/Red tote: Lights']),
);

it.each(['Box\tItem\tQty\nTop shelf', 'Location\tItem\tQty\nTop shelf', 'Box\tItem\tQty\n• Top shelf'])(
  'makes one container of a cell that heads the rows below in %j',
  (opening) =>
    expect(savedAs(`${opening}\t\t\n\tLamp\t2\n\tRope\t1`)).toEqual([
      'Storage/Top shelf: Lamp ×2',
      'Storage/Top shelf: Rope',
    ]),
);

it.each([
  ['Item,Location,Previous location\nDrill,Shelf 1,Basement', 'Storage/Shelf 1: Drill {Previous location: Basement}'],
  ['Drill, 2, Garage - Shelf 1\nTent, 3, Attic - Box 3', 'Garage/Shelf 1: Drill ×2'],
  ['Fuses, Kitchen (top drawer)\nMaps, Den (top shelf)\nPens, Den (top drawer)', 'Kitchen/top drawer: Fuses'],
])('keeps the columns of %j as they stand', (text, saved) => expect(savedAs(text)[0]).toBe(saved));
