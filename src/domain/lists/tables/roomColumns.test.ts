import { expect, it } from 'vitest';

import { homeAfter, itemsOf, previewOf, savedAs } from '../../../../tests/support/lists';

it.each([
  [
    'counts and ticks',
    'Item,Kitchen,Garage,Notes\nChairs,4,1,pine\nLamp,,✓,\nRug,0,-,\nTotal,4,2,',
    ['Kitchen: Chairs ×4 {pine}', 'Garage: Chairs {pine}', 'Garage: Lamp', 'Storage: Rug'],
  ],
  [
    'boxes, a title and no label for the names',
    'Inventory\n\n\tBox 1\tBox 2\nMugs\tx\t\nPans\t\t3',
    ['Storage/Box 1: Mugs', 'Storage/Box 2: Pans ×3'],
  ],
  ['Markdown’s bars', '| Item | Shed | Attic |\n|-|-|-|\n| Fan | no | yes |', ['Attic: Fan']],
])('puts a thing in each place whose column marks it, with %s', (_, text, saved) =>
  expect(savedAs(text)).toEqual(saved),
);

it.each([
  ['other values', 'Item,Kitchen,Garage\nPaint,white,grey', ['Storage: Paint {Kitchen: white\nGarage: grey}']],
  ['a quantity of its own', 'Item,Qty,Box 1,Box 2\nPlates,8,x,', ['Storage: Plates ×8 {Box 1: x}']],
  ['a location of its own', 'Item,Location,Kitchen,Bathroom\nBleach,Garage,x,', ['Garage: Bleach {Kitchen: x}']],
])('keeps the marks in the memo where a sheet has %s', (_, text, saved) => expect(savedAs(text)).toEqual(saved));

it.each([
  ['☑', '☐'],
  ['[x]', '[ ]'],
  ['✓', '✗'],
  ['✅', '❌'],
  ['✔️', '⬜'],
])('reads %s as yes and %s as no, under a room and under Seasonal', (yes, no) => {
  expect(savedAs(`Item,Kitchen,Garage\nRug,${no},${yes}\nFan,${yes},${no}`)).toEqual(['Garage: Rug', 'Kitchen: Fan']);
  expect(itemsOf(homeAfter(`Item,Seasonal\nRug,${yes}\nLamp,${no}`))).toMatchObject([
    { seasonal: true, memo: '' },
    { seasonal: false, memo: '' },
  ]);
});

it('refuses marks that come to more items than a list may have', () =>
  expect(previewOf(`Item,Kitchen,Garage\n${'Fan,x,x\n'.repeat(2501)}`).refusal).toMatch(/5,000/));
