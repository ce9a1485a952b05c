import { expect, it } from 'vitest';

import { savedAmongWhereabouts, savedAs } from '../../../../tests/support/lists';

it.each([
  ['keys in hall drawer', ['Entrance/Drawer: keys']],
  ['rope under kitchen sink', ['Kitchen/Under kitchen sink: rope']],
  ['Ring - jewellery box', ['Storage/Jewellery box: Ring']],
  ['The teapot is also in the sideboard.', ['Storage/Sideboard: teapot']],
  ['My will is in the study in the filing cabinet.', ['Study/Filing cabinet: will']],
  ['Jars in the garage on the top shelf', ['Garage/Top shelf: Jars']],
  ['Under our bed is a tent and a duvet.', ['Storage/Under our bed: tent', 'Storage/Under our bed: duvet']],
  ['Keys - on hook', ['Storage/Hook: Keys']],
  ['Emma - by Austen', ['Storage: Emma - by Austen']],
  ['tuna in oil', ['Storage: tuna in oil']],
])('reads %j among lines that say where things are', (line, saved) =>
  expect(savedAmongWhereabouts(line)).toEqual(saved),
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

it.each([
  ['The passports live in the desk drawer', 'Storage/Desk drawer: passports'],
  ['Spare keys are hidden under the flower pot', 'Storage/Under the flower pot: Spare keys'],
  ['I put the tent in the loft', 'Loft: tent'],
  ['We keep the batteries in the kitchen drawer.', 'Kitchen/Drawer: batteries'],
  ['Moved the fan to the basement', 'Basement: fan'],
  ['Fairy lights can be found in the attic', 'Attic: Fairy lights'],
  ['The drill goes on the top shelf in the garage', 'Garage/Top shelf: drill'],
  ['Drone is in a red backpack in the garage', 'Garage/Red backpack: Drone'],
  ['Spare bulbs, they are in the attic', 'Attic: Spare bulbs'],
  ['Sled stored in the shed', 'Shed: Sled'],
  ['Wrapping paper kept under the bed', 'Storage/Under the bed: Wrapping paper'],
  ['The fuses are inside the meter box', 'Storage/Meter box: fuses'],
  ['Ladder is next to the freezer', 'Storage/Next to the freezer: Ladder'],
  ['Suitcases are on top of the wardrobe', 'Storage/Top of the wardrobe: Suitcases'],
  ['Board games are down in the basement', 'Basement: Board games'],
  ['Collar stays in the top drawer', 'Storage/Top drawer: Collar stays'],
  ['Pokemon Go in the top drawer', 'Storage/Top drawer: Pokemon Go'],
])('keeps the verb of %j out of the name', (line, saved) => expect(savedAmongWhereabouts(line)).toEqual([saved]));

it.each([
  ['I moved the tent to the loft in March', 'Loft: tent {in March}'],
  ['We keep the deeds in the safe now', 'Storage/Safe: deeds {now}'],
  ['Tent: we keep it in the loft', 'Loft: Tent'],
  ['Vase is by a Danish designer - lounge', 'Living room: Vase is by a Danish designer'],
  ['The painting is by a local artist', 'Storage: The painting is by a local artist'],
  ['It goes in the shed', 'Storage: It goes in the shed'],
  ['Tent\n  Garage, top shelf', 'Garage/Top shelf: Tent {Garage, top shelf}'],
  ['Iron\n  In the chest in the guest room.', 'Guest room/Chest: Iron {In the chest in the guest room.}'],
  ['Printer\n  On the desk, needs ink', 'Storage/Desk: Printer {On the desk, needs ink}'],
  ['Camera\n  in the original box', 'Storage: Camera {in the original box}'],
  ['Camera\n  in a leather case', 'Storage: Camera {in a leather case}'],
  ['Lamp\n  for the bedroom', 'Storage: Lamp {for the bedroom}'],
])('takes only the place from %j', (line, saved) => expect(savedAmongWhereabouts(line)).toEqual([saved]));

it.each([
  ['Passports\n  In the top drawer', ['Storage/Top drawer: Passports {In the top drawer}']],
  [
    '## Kitchen\n### Dishes, cups, glasses\nIn the hutch.',
    ['Dishes', 'cups', 'glasses'].map((name) => `Kitchen/Hutch: ${name} {In the hutch.}`),
  ],
  ['Garage\n- Paint\n  - Kitchen\n- Ladder', ['Garage: Paint {Kitchen}', 'Garage: Ladder']],
  [
    'Key to the shed\n  On a hook\nPassport\n  In the safe\nWill\n  In the desk',
    [
      'Storage: Key to the shed {On a hook}',
      'Storage/Safe: Passport {In the safe}',
      'Storage/Desk: Will {In the desk}',
    ],
  ],
  ['## Ladder\nRoom: Garage\nQty: 2', ['Garage: Ladder ×2 {Room: Garage\nQty: 2}']],
])('weighs a place beneath a thing against the heading above it: %j', (text, saved) =>
  expect(savedAs(text)).toEqual(saved),
);

it.each([
  ['Box 1 has towels, sheets and pillows', ['towels', 'sheets', 'pillows'].map((name) => `Storage/Box 1: ${name}`)],
  ['Bin 2 contains mugs', ['Storage/Bin 2: mugs']],
  ['Box 3 has a broken lid', ['Storage: Box 3 has a broken lid']],
  [
    'Skis are in the attic\nMaps are in the den\nThe shed now has 2 coolers, the tent, rakes and a zorb',
    ['Attic: Skis', 'Den: Maps', 'Shed: coolers ×2', 'Shed: tent', 'Shed: rakes', 'Shed: zorb'],
  ],
])('reads what a place is said to hold: %j', (text, saved) => expect(savedAs(text)).toEqual(saved));
