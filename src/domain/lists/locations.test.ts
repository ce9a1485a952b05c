import { expect, it } from 'vitest';

import { homeAfter, savedAs } from '../../../tests/support/lists';

const inCell = (location, home) => savedAs(`Item\tLocation\nVase\t${location}`, {}, home).at(-1);
const asHeading = (location) => savedAs(`${location}:\nVase`).at(-1);
const afterName = (location) => savedAs(`Skis - den\nMaps - den\nPens - den\nVase - ${location}`).at(-1);

it.each([
  ['In the garage', 'Garage'],
  ['In the fridge', 'Refrigerator'],
  ['Garage by the door', 'Garage/By the door'],
  ['Kitchen under sink', 'Kitchen/Under sink'],
  ['Basement under the stairs', 'Basement/Under the stairs'],
  ['Lounge behind the sofa', 'Living room/Behind the sofa'],
  ['Laundry room above washer', 'Laundry room/Above washer'],
  ['Office on the desk', 'Office/Desk'],
  ['Shed on the left', 'Shed/Left'],
  ['Under the bathroom sink', 'Bathroom/Under the bathroom sink'],
  ['Blue tote (attic)', 'Attic/Blue tote (attic)'],
  ['Shelf 2 garage', 'Garage/Shelf 2 garage'],
  ['Attic over the garage', 'Attic over the garage'],
  ['Bedroom on the left', 'Bedroom on the left'],
  ['Bathroom under the stairs', 'Bathroom under the stairs'],
  ['Shed by the pool', 'Shed by the pool'],
  ['Bathroom on the first floor', 'Bathroom on the first floor'],
  ['Cupboard under the stairs', 'Cupboard under the stairs'],
])('reads %j as %s in a cell, as a heading and after a name', (location, place) =>
  expect([inCell(location), asHeading(location), afterName(location)]).toEqual(Array(3).fill(`${place}: Vase`)),
);

it.each([
  ['Garage back wall', 'Garage'],
  ['Kitchen counter', 'Kitchen'],
  ['Dining room table', 'Dining room'],
  ['Garage fridge', 'Garage'],
  ['Fridge top shelf', 'Refrigerator'],
  ['Attic box 3', 'Attic'],
  ['Top shelf of pantry', 'Pantry'],
  ['Corner of the basement', 'Basement'],
])('finds the room in %j, and keeps the whole name', (location, room) =>
  expect([inCell(location), asHeading(location)]).toEqual(Array(2).fill(`${room}/${location}: Vase`)),
);

it.each([
  ['box in the garage under the workbench', 'Garage/Under the workbench › Box: Vase'],
  ['kitchen wall', 'Storage: Vase - kitchen wall'],
  ['kitchen (junk drawer)', 'Kitchen/Junk drawer: Vase'],
])('reads %j after a name', (location, saved) => expect(afterName(location)).toBe(saved));

it.each([
  'Kitchen box 3',
  'Bedroom 2nd floor',
  'Back wall',
  'In use',
  'Shelf of garden tools',
  'Under the laundry basket',
])('makes no room of the cell %j', (location) => expect(inCell(location)).toBe(`Storage/${location}: Vase`));

it.each(['Office corner', 'Windowsill', 'Patio table', 'Top of the fridge', 'Storage under sink'])(
  'leaves the heading %j in the room above it',
  (heading) =>
    expect(savedAs(`Kitchen:\nPan\n${heading}:\nVase`)).toEqual(['Kitchen: Pan', `Kitchen/${heading}: Vase`]),
);

it.each(['Box 1 Kitchen:\nPan\nBox 2 Shed:\nSaw', 'BOX 1 KITCHEN\nPan\nBOX 2 SHED\nSaw'])(
  'takes a box with a room on its label for a box: %j',
  (text) => expect(savedAs(text).join().toLowerCase()).toBe('kitchen/box 1 kitchen: pan,shed/box 2 shed: saw'),
);

it.each(['In the garage', 'Garage by the door', 'Garage back wall'])('reuses a space that is called %j', (name) => {
  const home = homeAfter(`Item\tLocation\nRake\t${name}`);
  const spaces = home.spaces.map((space) => (space.name === 'Garage' ? { ...space, name } : space));
  expect(inCell(name, { ...home, spaces })).toBe(`${name}: Vase`);
});

it.each([
  ['Under the kitchen sink', 'Kitchen'],
  ['Behind the garden tools', 'Shed'],
  ['Nursery crib', 'Shed'],
])('puts a paragraph headed %j after the shed’s in %s', (heading, space) =>
  expect(savedAs(`Shed:\n- Rake\n\n${heading}:\n- Vase`).at(-1)).toBe(`${space}/${heading}: Vase`),
);

it('knows a box in capitals among others, with a remark after its number', () =>
  expect(savedAs('BOX 1\nPan\nBOX 2 open first\nKettle\nBOX 3\nRug')[1]).toBe('Storage/BOX 2 open first: Kettle'));

it.each(['Box 1 Kitchen / Shelf:\nVase', 'Item\tLocation\nVase\tBox 1 Kitchen / Shelf'])(
  'finds a space that is named like a box in %j',
  (text) => {
    const home = homeAfter('Item\tRoom\nPan\tBox 1 Kitchen');
    expect(savedAs(text, {}, home).at(-1)).toBe('Box 1 Kitchen/Shelf: Vase');
  },
);

it.each([
  ['KITCHEN\nPan\nFRIDGE\nMilk\nJUNK DRAWER\nVase', 'Kitchen/Junk drawer'],
  ['## Kitchen\n- Pan\n## Fridge\n- Milk\n## Cupboard\n- Vase', 'Kitchen/Cupboard'],
  ['Kitchen:\nPan\nFridge:\nMilk\nDoor:\nJam\nUnder the sink:\nBleach\nTop drawer:\nVase', 'Kitchen/Top drawer'],
  ['Kitchen:\nPan\nShed:\nSaw\nFridge:\nMilk\nCabinet:\nVase', 'Storage/Cabinet'],
  ['Kitchen:\nPan\nFridge:\nMilk\nTop shelf:\nVase', 'Refrigerator/Top shelf'],
  ['Kitchen:\nPan\nFridge:\nOven meals:\nVase', 'Refrigerator/Oven meals'],
  ['- Kitchen: top drawer\n- Forks\n- Vase', 'Kitchen/top drawer'],
  ['Kitchen:\n- Pantry: Rice\n- Top drawer: Vase', 'Kitchen/Top drawer'],
  ['Garage:\nRake\nLoft above the door:\nVase', 'Garage/Loft above the door'],
  ['Cellar boxes\n\nBox 1\nSkates\n\nBox 2\nVase', 'Cellar/Box 2'],
  ['Kitchen boxes\n\nBox 1\nPan\n\nBox 2\nVase', 'Storage/Box 2'],
  ['pens in desk\nmaps inside red suitcase\nVase inside blue box', 'Storage/Blue box'],
])('puts the last thing of %j in %s', (text, place) => expect(savedAs(text).at(-1)).toBe(`${place}: Vase`));

it.each(['More kitchen', 'Kitchen pt 2', 'Back to the kitchen', 'Also in the kitchen'])(
  'returns to the kitchen at %j',
  (heading) => expect(savedAs(`Kitchen:\nPan\nShed:\nSaw\n${heading}:\nWok`).at(-1)).toBe('Kitchen: Wok'),
);

it('keeps a box’s contents before a run of boxes', () =>
  expect(savedAs('Box 1 - mugs, plates\nBox 2 - pans, lids\nBox 3 - books\nBoxes 4-6 - toys').slice(-2)).toEqual([
    'Storage/Box 3: books',
    'Storage/Boxes 4-6: toys',
  ]));
