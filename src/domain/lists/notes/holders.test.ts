import { describe, expect, it } from 'vitest';

import { savedAs } from '../../../../tests/support/lists';

const LAYOUTS = {
  'a colon': (name) => `${name}:\n- Pliers\n- Tape`,
  'one line': (name) => `${name}: Pliers, Tape`,
  'bullets beneath': (name) => `${name}\n- Pliers\n- Tape`,
  'an indent': (name) => `${name}\n  Pliers\n  Tape`,
  'a bullet of its own': (name) => `- ${name}\n  - Pliers\n  - Tape`,
};

describe.each([
  'Tool chest',
  'Tool cabinet',
  'Biscuit tin',
  'Red folder',
  'Wire rack',
  'Dog basket',
  'Tub b',
  'Cabinet two',
])('%s', (name) =>
  it.each(Object.keys(LAYOUTS))('is a container and no item with %s', (layout) => {
    for (const room of ['Shed:\n', 'Shed\n', '# Shed\n\n'])
      expect(savedAs(room + LAYOUTS[layout](name)).map((item) => item.toLowerCase())).toEqual(
        ['pliers', 'tape'].map((thing) => `shed/${name.toLowerCase()}: ${thing}`),
      );
  }),
);

it.each([
  ['Shed:\nTool chest\nBiscuit tin\nRake', ['Shed: Tool chest', 'Shed: Biscuit tin', 'Shed: Rake']],
  ['Pencil case: blue, leather', ['Storage: Pencil case: blue, leather']],
  ['Shed\nRented, 10x10\n- Rake', ['Shed: Rented, 10x10', 'Shed: Rake']],
])('makes no container in %j', (text, saved) => expect(savedAs(text)).toEqual(saved));

it.each([
  ['Counter: kettle, toaster', 'Counter'],
  ['Behind the water tank: kettle, toaster', 'Behind the water tank'],
  ['Small appliances\n- kettle\n- toaster', 'Small appliances'],
  ['- Pots and gadgets\n  - kettle\n  - toaster', 'Pots and gadgets'],
])('reads %j beneath a room as a place in it', (lines, name) =>
  expect(savedAs(`Kitchen:\n${lines}`)).toEqual([`Kitchen/${name}: kettle`, `Kitchen/${name}: toaster`]),
);

it.each([
  'DRESSER\nWatch\nRings\nBOX 1\nPlates\nBowls',
  'DRESSER\n\nWatch\nRings\n\nBOX 1\n\nPlates\nBowls',
  'Dresser:\n\nWatch\nRings\n\nBox 1:\n\nPlates\nBowls',
  'Dresser\n\n- Watch\n- Rings\n\nBox 1\n\n- Plates\n- Bowls',
])('keeps containers that are written alike side by side in %j', (text) =>
  expect(savedAs(text).map((item) => item.toLowerCase())).toEqual([
    'storage/dresser: watch',
    'storage/dresser: rings',
    'storage/box 1: plates',
    'storage/box 1: bowls',
  ]),
);

it('nests boxes that stand right beneath a shelf in capitals', () =>
  expect(savedAs('TOP SHELF\nBOX 1\nPlates\nBOX 2\nBowls').map((item) => item.toLowerCase())).toEqual([
    'storage/top shelf › box 1: plates',
    'storage/top shelf › box 2: bowls',
  ]));

it.each(['Kitchen', 'Kitchen:', '# Kitchen'])('owns a fridge that opens the appliances under %j', (heading) => {
  const above = `${heading.replace('Kitchen', 'Den')}\n\nSofa\nTV\n\n${heading}\n\n`;
  expect(savedAs(`${above}Refrigerator\nMicrowave`).slice(2)).toEqual(['Kitchen: Refrigerator', 'Kitchen: Microwave']);
  expect(savedAs(`${above}Refrigerator\nMilk`).slice(2)).toEqual(['Refrigerator: Milk']);
});

it.each([
  ['Shed (tool chest):\nSaw\nFile', 'Shed/tool chest'],
  ['Tool chest - Shed:\nSaw\nFile', 'Shed/Tool chest - Shed'],
  ['Tool chest in the shed: Saw, File', 'Shed/Tool chest in the shed'],
  ['Shed: Top drawer: Saw, File', 'Shed/Top drawer'],
  ['Shed: Box 2 - Saw, File', 'Shed/Box 2'],
  ['Shed - Box 2\n\nSaw\nFile', 'Shed/Box 2'],
  ['Shed - top cupboard\n\nSaw\nFile', 'Shed/top cupboard'],
])('finds the room and the holder in %j', (text, place) =>
  expect(savedAs(text)).toEqual([`${place}: Saw`, `${place}: File`]),
);

it('takes no list of cupboards with their contents for one of whereabouts', () =>
  expect(
    savedAs(
      'Chest in the attic: quilts, hat box\nWardrobe in the den: coats, sewing box\nCabinet in the shed: oil, tool bag',
    ),
  ).toEqual([
    'Attic/Chest in the attic: quilts',
    'Attic/Chest in the attic: hat box',
    'Den/Wardrobe in the den: coats',
    'Den/Wardrobe in the den: sewing box',
    'Shed/Cabinet in the shed: oil',
    'Shed/Cabinet in the shed: tool bag',
  ]));

it('leaves an old kitchen cabinet in the garage', () =>
  expect(savedAs('Garage: mower, bikes\nOld kitchen cabinet: paint, nails').at(-1)).toBe(
    'Garage/Old kitchen cabinet: nails',
  ));

it.each(['TOOL CHEST', 'TOOL CABINET', 'WIRE RACK', 'SHELF C'])('makes a container of %s above plain lines', (name) =>
  expect(savedAs(`Shed:\n\n${name}\n\nPliers\nTape`).map((item) => item.toLowerCase())).toEqual(
    ['pliers', 'tape'].map((thing) => `shed/${name.toLowerCase()}: ${thing}`),
  ),
);

it.each([
  ['Box 1:\nFragile\n- Plates', 'Storage/Box 1: Plates'],
  ['Garage\nBike\n- helmet\nDrill', 'Garage: Drill'],
  ['Garage\nTent\nCooler\n- missing lid\nStove', 'Garage: Stove'],
  ['Garage\nLadder\nYETI COOLER\nTent', 'Garage: Tent'],
  ['DESK\nlaptop\nDRAWER 1\npens', 'Storage/Desk › Drawer 1: pens'],
  ['Linen closet\n\ntowels\nsheets\n\nTop shelf\n\nrugs\npillows', 'Storage/Linen closet › Top shelf: pillows'],
  ['Blue bin\n\nhats\ngloves\n\nRed bin\n\ntoys\nbooks', 'Storage/Red bin: books'],
  ['Shelf in the garage #1\ndrill\nShelf in the garage #2\ntape', 'Garage/Shelf in the garage #2: tape'],
  ['Lights\nAttic - top shelf\n\nDrill', 'Storage: Drill'],
  ['- Kitchen\n- Foil - top drawer\n- Pans - bottom drawer\n- Pegs - top drawer', 'Kitchen/Top drawer: Pegs'],
  ['Box 1 - attic\nBox 2 - garage\nBox 3 - shed', 'Shed: Box 3'],
])('puts the last line of %j where it stands', (text, saved) => expect(savedAs(text).at(-1)).toBe(saved));

it('takes a paragraph’s first line for its place if it only says where', () =>
  expect(
    savedAs('Shed\nRake\n\nOn the hooks\nSpade\n\nIn the biscuit tin\nSeeds\n\nOn the Road\nDune').slice(1, 3),
  ).toEqual(['Shed/On the hooks: Spade', 'Shed/In the biscuit tin: Seeds']));
