import { expect, it } from 'vitest';

import { previewOf, savedAs } from '../../../../tests/support/lists';

it.each([
  ['Item #,Room/area,Item/description\n1,Office,Sofa\n2,Shed,Saw\n3,,\n4,,\n5,,', 'Item #'],
  ['No.,Item,Room,Packed\n1,Sofa,Office,\n2,Saw,Shed,\n3,,,FALSE\n4,,,FALSE\n5,,,FALSE', 'No.'],
])('passes over the unused rows of the template %j', (text, label) => {
  expect(savedAs(text)).toEqual([`Office: Sofa {${label}: 1}`, `Shed: Saw {${label}: 2}`]);
  expect(previewOf(text).leftOut.map(({ warning }) => warning)).toEqual(Array(3).fill(undefined));
});

it.each([
  [
    'Room\tItems\nKitchen\tKettle\nToaster\nShed\tSaw\nRake',
    ['Kitchen: Kettle', 'Kitchen: Toaster', 'Shed: Saw', 'Shed: Rake'],
  ],
  [
    'Box\tRoom\tContents\n1\tKitchen\tPlates\nBowls\nMugs\n2\tShed\tSaw',
    ['Kitchen/Box 1: Plates', 'Kitchen/Box 1: Bowls', 'Kitchen/Box 1: Mugs', 'Shed/Box 2: Saw'],
  ],
  [
    'Item\tRoom\tNotes\nDrill\tShed\tMakita\ncharger is missing\nRake',
    ['Shed: Drill {Makita\ncharger is missing}', 'Storage: Rake'],
  ],
])('joins the lines of a word processor’s cells in %j', (text, saved) => expect(savedAs(text)).toEqual(saved));

it.each(['Item\n"TV 55"""\n"Scarf, wool"\nDrill', '"Name"\n"TV 55"""\n"Scarf, wool"\n"Drill"'])(
  'takes the quotation marks off the one column of %j',
  (text) => expect(savedAs(text)).toEqual(['Storage: TV 55"', 'Storage: Scarf, wool', 'Storage: Drill']),
);

it('puts a box’s rows in the room that one of them gives, unless two rooms have that box', () =>
  expect(
    savedAs('Item,Room,Box\nOil,Shed,1\nWax,Shed,1\nRag,,1\nHat,Attic,2\nCap,Cellar,2\nTie,,2').filter((line) =>
      /Rag|Tie/.test(line),
    ),
  ).toEqual(['Shed/Box 1: Rag', 'Storage/Box 2: Tie']));
