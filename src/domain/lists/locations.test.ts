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
  ['Bathroom on the first floor', 'Bathroom on the first floor'],
  ['Cupboard under the stairs', 'Cupboard under the stairs'],
])('reads %j as %s in a cell, as a heading and after a name', (location, place) =>
  expect([inCell(location), asHeading(location), afterName(location)]).toEqual(Array(3).fill(`${place}: Vase`)),
);

it.each([
  ['Garage back wall', 'Garage', 'Back wall'],
  ['Kitchen counter', 'Kitchen', 'Counter'],
  ['Dining room table', 'Dining room', 'Table'],
  ['Garage fridge', 'Garage', 'Fridge'],
  ['Fridge top shelf', 'Refrigerator', 'Top shelf'],
  ['Attic box 3', 'Attic', 'Box 3'],
  ['Top shelf of pantry', 'Pantry', 'Top shelf'],
  ['Corner of the basement', 'Basement', 'Corner'],
])('finds the room in %j, and keeps the whole name where it stands alone', (location, room, spot) => {
  expect([inCell(location), asHeading(location)]).toEqual(Array(2).fill(`${room}/${location}: Vase`));
  expect(afterName(location)).toBe(`${room}/${spot}: Vase`);
});

it.each(['Kitchen box 3', 'Bedroom 2nd floor', 'Back wall', 'In use', 'Shelf of garden tools'])(
  'makes no room of the cell %j',
  (location) => expect(inCell(location)).toBe(`Storage/${location}: Vase`),
);

it.each(['Office corner', 'Windowsill'])('leaves the heading %j in the room above it', (heading) =>
  expect(savedAs(`Kitchen:\nPan\n${heading}:\nVase`)).toEqual(['Kitchen: Pan', `Kitchen/${heading}: Vase`]),
);

it('does not let a box with a room on its label hold the next box', () =>
  expect(savedAs('Box 1 Kitchen:\nPan\nBox 2 Books:\nAtlas')).toEqual([
    'Kitchen/Box 1 Kitchen: Pan',
    'Storage/Box 2 Books: Atlas',
  ]));

it.each(['In the garage', 'Garage by the door', 'Garage back wall'])('reuses a space that is called %j', (name) => {
  const home = homeAfter(`Item\tLocation\nRake\t${name}`);
  const spaces = home.spaces.map((space) => (space.name === 'Garage' ? { ...space, name } : space));
  expect(inCell(name, { ...home, spaces })).toBe(`${name}: Vase`);
});
