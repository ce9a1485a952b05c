import { expect, it } from 'vitest';

import { savedAs } from '../../../../tests/support/lists';

it.each([
  ['Item,Qty\nShed / Blue bin,\nRope,1\nShed / Filing cabinet,\nMaps,2', 'Shed'],
  ['Item,Qty\nShed,\nBlue bin,\nRope,1\nFiling cabinet,\nMaps,2', 'Shed'],
  ['Item,Qty\nBlue bin,\nRope,1\nFiling cabinet,\nMaps,2', 'Storage'],
  ['Our things,\n\nBlue bin,Filing cabinet,Box 2\nRope,Maps x2,', 'Storage'],
  ['Shed,\n\nBlue bin,Filing cabinet,Box 2\nRope,Maps x2,', 'Shed'],
])('reads the places that head the cells of %j', (sheet, space) =>
  expect(savedAs(sheet.replaceAll(',', '\t'))).toEqual([`${space}/Blue bin: Rope`, `${space}/Filing cabinet: Maps ×2`]),
);

it.each(['Item,Qty\nBookcase,\nChairs,6\nLamps,2', 'Item,Qty\nRope,1\nBlue bin,\nMaps,2\nFiling cabinet,\nSaw,1'])(
  'keeps a cupboard that only lacks a quantity as an item in %j',
  (sheet) =>
    expect(savedAs(sheet).map((item) => item.split(':')[0])).toEqual(
      sheet
        .split('\n')
        .slice(1)
        .map(() => 'Storage'),
    ),
);

it('reads a column for each room below a title', () =>
  expect(savedAs('Home inventory\t\n\nKitchen\tGarage\nPan\tSaw\nMug\t')).toEqual([
    'Kitchen: Pan',
    'Kitchen: Mug',
    'Garage: Saw',
  ]));

it.each([
  ['Item,Qty\nBox 1,\nPlates,8\nTool chest,\nMugs,6', 'Storage/Box 1: Mugs ×6'],
  ['Item,Qty\nDen,\nBookcase,\nSofa,1\nLoft,\nWardrobe,\nBed,1', 'Loft: Bed'],
  ['Item,Room\nTool bag,\nDrill,Garage\nTool chest,', 'Storage: Tool chest'],
  ['Tackle box,Shelf 2\nRods,Rafters\nWaders,Hook', 'Storage/Hook: Waders'],
  ['Tool chest,Shelf 1\nDrill,Shelf 2', 'Storage/Shelf 2: Drill'],
  ['Home inventory,,\nKitchen,Pantry,Rice\nKitchen,Drawer,Forks\nGarage,Shelf,Drill', 'Garage/Shelf: Drill'],
])('takes no thing in %j for the head of other rows', (sheet, saved) => expect(savedAs(sheet).at(-1)).toBe(saved));
