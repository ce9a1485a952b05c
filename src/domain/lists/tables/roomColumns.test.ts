import { expect, it } from 'vitest';

import { savedAs } from '../../../../tests/support/lists';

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

it('keeps other values under rooms in the memo', () =>
  expect(savedAs('Item,Kitchen,Garage\nPaint,white,grey')).toEqual(['Storage: Paint {Kitchen: white\nGarage: grey}']));
