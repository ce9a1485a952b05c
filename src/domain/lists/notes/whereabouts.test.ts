import { expect, it } from 'vitest';

import { savedAs } from '../../../../tests/support/lists';

it.each([
  ['keys in hall drawer', ['Entrance/Drawer: keys']],
  ['rope under kitchen sink', ['Storage/Under kitchen sink: rope']],
  ['Ring - jewellery box', ['Storage/Jewellery box: Ring']],
  ['The teapot is also in the sideboard.', ['Storage/Sideboard: teapot']],
  ['My will is in the study in the filing cabinet.', ['Study/Filing cabinet: will']],
  ['Jars in the garage on the top shelf', ['Garage/Top shelf: Jars']],
  ['Under our bed is a tent and a duvet.', ['Storage/Under our bed: tent', 'Storage/Under our bed: duvet']],
  ['Keys - on hook', ['Storage/Hook: Keys']],
  ['Emma - by Austen', ['Storage: Emma - by Austen']],
  ['tuna in oil', ['Storage: tuna in oil']],
])('reads %j among lines that say where things are', (line, saved) =>
  expect(savedAs(`Skis are in the attic\nMaps are in the den\nPens are in the den\n${line}`).slice(3)).toEqual(saved),
);

it.each([
  [
    'a room',
    'Kitchen:\nFoil - cupboard\nVase - sideboard\nTape - bin 2\nTowels (bathroom)',
    ['Kitchen/Cupboard: Foil', 'Kitchen/Sideboard: Vase', 'Kitchen/Bin 2: Tape', 'Kitchen: Towels (bathroom)'],
  ],
  [
    'a topic',
    'Papers:\nDeeds - desk\nPassports - safe\nWill - desk',
    ['Storage/Papers › Desk: Deeds', 'Storage/Papers › Safe: Passports', 'Storage/Papers › Desk: Will'],
  ],
  [
    'a box, where they only say which things',
    'Box 1:\nTowels (bathroom)\nPans (kitchen)\nLamp (study)',
    ['Storage/Box 1: Towels (bathroom)', 'Storage/Box 1: Pans (kitchen)', 'Storage/Box 1: Lamp (study)'],
  ],
  ['a room, as a lone sentence', 'Attic:\n- Deeds are in the safe.\n- Tent', ['Attic/Safe: Deeds', 'Attic: Tent']],
])('reads places after names under %s', (_, text, saved) => expect(savedAs(text)).toEqual(saved));

it.each(['~~The tent is in the shed~~', '<!-- The tent is in the shed -->', '> The tent is in the shed'])(
  'leaves %j out of a note that says where things are',
  (line) =>
    expect(savedAs(`Skis are in the attic\n${line}\nMaps are in the den\nKeys are in the hall`)).toEqual([
      'Attic: Skis',
      'Den: Maps',
      'Entrance: Keys',
    ]),
);

it.each([
  [['Dune - by Herbert', 'Emma - by Austen', 'Beloved - by Morrison']],
  [['Rice - large jar', 'Flour - half bag', 'Oats - big box']],
  [['White - kitchen', 'Grey - bedroom', 'Blue - bathroom']],
])('takes no place from the remarks in %j under a heading', (names) =>
  expect(savedAs(`Shed:\nSpares:\n${names.join('\n')}`)).toEqual(names.map((name) => `Shed/Spares: ${name}`)),
);

it('takes the only heading above lines that name their rooms for a title', () =>
  expect(savedAs('# Finding things\n- Deeds → Study → Desk\n- Tent → Garage\n- Skis → Loft')).toEqual([
    'Study/Desk: Deeds',
    'Garage: Tent',
    'Loft: Skis',
  ]));
