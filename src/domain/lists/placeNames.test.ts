import { expect, it } from 'vitest';

import { savedAs } from '../../../tests/support/lists';

it.each([
  ['Things in the garage', 'Garage'],
  ['Stored in basement', 'Basement'],
  ['From the nursery', 'Nursery'],
  ['Garage (continued)', 'Garage'],
  ['Garage cont’d', 'Garage'],
  ['Attic (back left)', 'Attic/back left'],
  ['Garage (top shelf)', 'Garage/top shelf'],
  ['Bedroom 2 (Tom)', 'Bedroom 2 (Tom)'],
  ['Games in the den', 'Den/Games in the den'],
  ['Snug', 'Snug'],
  ['Car', 'Car'],
  ['In the boat', 'Boat'],
  ['At Mum’s', 'At Mum’s'],
  ['Bedroom (front)', 'Bedroom (front)'],
  ['Garden shelf', 'Shed/Garden shelf'],
  ['Car parts', 'Shed/Car parts'],
])('reads %j, level with a room, as %s', (heading, place) =>
  expect(savedAs(`Shed:\nRake\n${heading}:\nRope`)).toEqual(['Shed: Rake', `${place}: Rope`]),
);

it('leaves a car among a room’s containers there', () =>
  expect(savedAs('Garage:\nRake\nCar:\nJack\nWorkbench:\nDrill')).toEqual([
    'Garage: Rake',
    'Garage/Car: Jack',
    'Garage/Workbench: Drill',
  ]));

it('leaves a car that is inside a room there', () =>
  expect(savedAs('## Garage\n### Car\n- Jack')).toEqual(['Garage/Car: Jack']));

it.each(['Box five', 'Box 1 of 3', 'Above the microwave'])('knows the bare line %j for a place', (heading) =>
  expect(savedAs(`Shed\nBox 9\nRake\n${heading}\nRope`)).toEqual(['Shed/Box 9: Rake', `Shed/${heading}: Rope`]),
);

it.each([
  ['Box 2 - Kitchen (fragile!)', 'Kitchen'],
  ['Box 3 – Garage – heavy', 'Garage'],
  ['Box 4 (large, garage)', 'Garage'],
  ['Camping box (garage, top shelf)', 'Garage'],
  ['Suitcase - guest room wardrobe', 'Guest room'],
  ['Box 5 (kitchen, garage)', 'Storage'],
  ['Box 6 - garden tools', 'Storage'],
])('takes only the room from the label %j', (label, room) =>
  expect(savedAs(`${label}:\nRope`)).toEqual([`${room}/${label}: Rope`]),
);

it.each([
  ['Kitchen drawer', 'Kitchen'],
  ['Bathroom cabinet', 'Bathroom'],
  ['Kitchen box', 'Shed'],
  ['Garden shelf', 'Shed'],
])('puts a paragraph headed %j after the shed’s in %s', (heading, space) =>
  expect(savedAs(`Shed\nRake\nSaw\n\n${heading}\nTape`).at(-1)).toBe(`${space}/${heading}: Tape`),
);

it.each([
  ['indents', 'Kitchen\n  Pantry\n    Rice\n  Top drawer\n    Forks\n  Kettle'],
  ['colons', 'Kitchen:\nPantry: Rice\nTop drawer: Forks\nKettle'],
  ['nested bullets', '- Kitchen\n  - Pantry\n    - Rice\n  - Top drawer\n    - Forks\n  - Kettle'],
  ['capitals', 'KITCHEN\nPantry:\n  Rice\nTop drawer:\n  Forks\nKettle'],
])('ends a room inside a room where %s do', (_, text) =>
  expect(savedAs(text)).toEqual(['Pantry: Rice', 'Kitchen/Top drawer: Forks', 'Kitchen: Kettle']),
);

it.each([
  ['Garage\n  Fridge\n    Beer\n  Shelf\n    Paint', ['Garage/Fridge: Beer', 'Garage/Shelf: Paint']],
  ['Garage:\n- Fridge: beer, wine\n- Saw', ['Garage/Fridge: beer', 'Garage/Fridge: wine', 'Garage: Saw']],
  ['## Garage\n### Fridge\n- Beer', ['Garage/Fridge: Beer']],
  ['BATHROOM\nSoap\nFridge:\nMilk', ['Bathroom: Soap', 'Refrigerator: Milk']],
  ['# Our flat\n## Fridge\n- Milk', ['Refrigerator: Milk']],
  ['KITCHEN\nFridge:\n- Milk\nDrawer:\n- Kale', ['Refrigerator: Milk', 'Refrigerator/Drawer: Kale']],
  ['Garage:\nSaw\nFridge:\nMilk', ['Garage: Saw', 'Refrigerator: Milk']],
])('tells whose fridge and whose drawer is meant in %j', (text, saved) => expect(savedAs(text)).toEqual(saved));
