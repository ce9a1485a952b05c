import { expect, it } from 'vitest';

import { homeAfter, previewOf, savedAs } from '../../../tests/support/lists';
import { itemsToAdd } from './preview';

const placesOf = (text, home) => savedAs(text, {}, home).map((saved) => saved.split(': ')[0]);

it.each([
  ['Home / Garage / Shelf', 'Garage/Shelf'],
  ['House/Kitchen/Drawer', 'Kitchen/Drawer'],
  ['My house > Office', 'Office'],
  ['Home / First floor / Office / Desk', 'Office/Desk'],
  ['Upstairs / Bedroom', 'Bedroom'],
  ['Outside / Shed / Hooks', 'Shed/Hooks'],
  ['Upstairs / Blue tub', 'Upstairs/Blue tub'],
])('reads the path %j as %s in a cell and as a heading', (path, place) =>
  expect([...placesOf(`Item\tLocation\nVase\t${path}`), ...placesOf(`${path}:\nVase`)]).toEqual([place, place]),
);

it.each([
  ['Item,Location,Sublocation\nVase,House,Office', 'Office'],
  ['Item,Primary Folder,Subfolder-level1,Subfolder-level2\nVase,Home,Office,Desk', 'Office/Desk'],
  ['Item,Location,Room,Spot\nVase,Home,Office,Desk', 'Office/Desk'],
  ['Item,Area,Room,Spot\nVase,Upstairs,Office,Desk', 'Office/Desk'],
  ['Item,Area,Room\nVase,Garage,', 'Garage'],
  ['Item,Room,Area\nVase,Kitchen,Under sink', 'Kitchen/Under sink'],
  ['Item,Room,Location\nVase,Garage,Upper level', 'Garage/Upper level'],
  ['Item,Location\nVase,Cabin / Kitchen', 'Cabin/Kitchen'],
  ['Item,Location,Box\nVase,Home,Blue tub', 'Home/Blue tub'],
  ['Lakeside / Kitchen / Drawer:\nVase', 'Storage/Lakeside / Kitchen / Drawer'],
])('finds the room of %j', (text, place) => expect(placesOf(text)).toEqual([place]));

const TWO_BATHROOMS = [
  '## Upstairs\n### Bathroom\n- Towels\n## Downstairs\n### Kitchen\n- Pan\n### Bathroom\n- Soap',
  'UPSTAIRS\nBathroom:\nTowels\nDOWNSTAIRS\nKitchen:\nPan\nBathroom:\nSoap',
  'Item,Floor,Room\nTowels,Upstairs,Bathroom\nPan,Downstairs,Kitchen\nSoap,,Bathroom',
  'Item,Area,Room\nTowels,Upstairs,Bathroom\nPan,Downstairs,Kitchen\nSoap,Downstairs,Bathroom',
  'Item,Location\nTowels,Upstairs / Bathroom\nPan,Downstairs / Kitchen\nSoap,Home / Downstairs / Bathroom',
];

it.each(TWO_BATHROOMS)('tells two bathrooms apart by their floors, and knows them again: %j', (text) => {
  expect(placesOf(text)).toEqual(['Upstairs bathroom', 'Kitchen', 'Downstairs bathroom']);
  expect(itemsToAdd(previewOf(text, {}, homeAfter(text)))).toEqual([]);
});

it('names numbered floors, and keeps a kitchen that is listed under two in one piece', () =>
  expect(placesOf('Item,Floor,Room\nComb,2,Bathroom\nSoap,Ground,Bathroom\nPan,Ground,Kitchen\nWok,2,Kitchen')).toEqual(
    ['Floor 2 bathroom', 'Ground floor bathroom', 'Kitchen', 'Kitchen'],
  ));

it('uses the home’s own room on that floor', () =>
  expect(placesOf('Upstairs / Bathroom:\nComb', homeAfter(TWO_BATHROOMS[0])).at(-1)).toBe('Upstairs bathroom'));

it.each([
  ['Item,Location\nPan,House / Kitchen\nWok,Flat / Kitchen', ['House/Kitchen', 'Flat/Kitchen']],
  ['Item,Location\nSoap,Outside / Toilet\nComb,Inside / Toilet', ['Outside toilet', 'Inside toilet']],
  ['Item,Location\nRug,Upstairs / Office\nPen,Downstairs / Office', ['Upstairs office', 'Downstairs office']],
  ['Item,Room,Box\nRope,Outside,Shed', ['Outside/Shed']],
  ['Item,Location\nBeer,Outside / Fridge', ['Outside/Fridge']],
  ['Item,Room\nBed,1. Bedroom\nCot,2. Bedroom', ['1. Bedroom', '2. Bedroom']],
  ['Item,Location\nJack,Outside / Car\nMaps,Car / Glovebox', ['Car', 'Car/Glovebox']],
  ['Area,Room,Item\nHouse,Kitchen,Pan\nGarage,,Mower', ['Kitchen', 'Garage']],
  ['Item,Room,Area\nPan,Kitchen,Downstairs', ['Kitchen']],
  ['Area,Room,Item\nBasement,Laundry,Iron', ['Laundry']],
  ['Item,Floor,Room\nRug,2nd,Bedroom\nBed,Second,Bedroom', ['Bedroom', 'Bedroom']],
  ['# Upstairs\n## Bathroom\n- Comb\n# Downstairs\n- Rug\n# Bathroom\n- Soap', ['Bathroom', 'Downstairs', 'Bathroom']],
  [
    'Upstairs:\nBathroom:\nComb\nBasement:\nBathroom:\nSoap\nDownstairs:\nBathroom:\nMat',
    ['Upstairs bathroom', 'Bathroom', 'Downstairs bathroom'],
  ],
  ['Item,Location\nPan,Downstairs / Kitchen\nWok,Ground floor / Kitchen', ['Kitchen', 'Kitchen']],
  ['Area,Room,Item\nGarage,Storage,Saw\nBasement,Storage,Fan', ['Garage storage', 'Basement storage']],
  [
    'Area,Room,Item\nHouse,Office,Pen\nShed,Shed,Saw\nHouse,Office,Ink\nAttic,Attic,Fan\nHouse,Office,Rug',
    ['Office', 'Shed', 'Office', 'Attic', 'Office'],
  ],
  [
    'Item,Location\nComb,Downstairs / Bathroom\nSoap,Ground floor / Bathroom\nMat,Upstairs / Bathroom',
    ['Downstairs bathroom', 'Downstairs bathroom', 'Upstairs bathroom'],
  ],
  ['Room,Area,Item\nBedroom,Loft,Fan\nBedroom,Attic,Cot', ['Bedroom', 'Bedroom']],
  ['Middle floor - Bathroom:\nSoap', ['Middle floor Bathroom']],
])('neither merges nor splits the places of %j', (text, places) => expect(placesOf(text)).toEqual(places));

it('follows the user who says that the column of homes holds the spaces', () =>
  expect(
    savedAs('Location,Room,Item\nHouse,Kitchen,Pan', { meanings: { '0/location': 'space', '0/room': 'container' } }),
  ).toEqual(['House/Kitchen: Pan']));

it('follows the user who says that an area is a place in the room', () =>
  expect(savedAs('Room,Area,Item\nGarage,Paint,Brush', { meanings: { '0/area': 'place' } })).toEqual([
    'Garage/Paint: Brush',
  ]));
