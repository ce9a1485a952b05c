import { describe, expect, it } from 'vitest';

import { savedAmongWhereabouts, savedAs } from '../../../../tests/support/lists';

const OTHERS = [
  ['Skis', 'attic', 'Attic: Skis'],
  ['Maps', 'study, top drawer', 'Study/Top drawer: Maps'],
  ['Bunting', 'garage, box 2', 'Garage/Box 2: Bunting'],
];
const WORDINGS = ['$1 - $2', '$1: $2', '$1 = $2', '$1 → $2', '$1 ($2)', '$1 ..... $2'];

describe.each([
  ['Curtains', 'basement, gray tote', 'Basement/Gray tote: Curtains'],
  ['Ornaments', 'bin 2 in the basement', 'Basement/Bin 2: Ornaments'],
  ['Cake tins', 'kitchen / top cupboard', 'Kitchen/Top cupboard: Cake tins'],
  ['Sleeping bags', 'shed, cabinet', 'Shed/Cabinet: Sleeping bags'],
  ['Theremin', 'utility room', 'Utility room: Theremin'],
  ['Deeds', 'office blue folder', 'Office/Blue folder: Deeds'],
])('a list of whereabouts that opens with %s', (...first) => {
  const rows = [first, ...OTHERS];

  it.each(WORDINGS)('has no heading and no columns when worded %j', (wording) => {
    for (const [title, bullet] of [
      ['', ''],
      ['', '- '],
      ['Where things are\n\n', ''],
      ['# Where things are\n\n', '• '],
    ]) {
      const lines = rows.map(([thing, place]) => bullet + wording.replace('$1', thing).replace('$2', place));
      expect(savedAs(title + lines.join('\n'))).toEqual(rows.map(([, , saved]) => saved));
    }
  });
});

it.each([
  ['Mugs are in box 4', 'Storage/Box 4: Mugs'],
  ['Mugs in box 4', 'Storage/Box 4: Mugs'],
  ['Speakers are in box 3 in the shed', 'Shed/Box 3: Speakers'],
  ['Cookbooks in box B in the loft', 'Loft/Box B: Cookbooks'],
  ['Cords in bin 5 in the garage', 'Garage/Bin 5: Cords'],
  ['Paint is on shelf 2 in the garage', 'Garage/Shelf 2: Paint'],
  ['Skates are in banana box 1 in the loft', 'Loft/Banana box 1: Skates'],
  ['Toaster in the loft box 2', 'Loft/Box 2: Toaster'],
])('finds the numbered box in %j', (line, saved) =>
  expect(savedAmongWhereabouts(`${line}\nRugs are in the den`)).toEqual([saved, 'Den: Rugs']),
);

it('reads a sentence about a numbered box in any note', () =>
  expect(savedAs('Box 1\nPlates\nBox 2\nBowls\n\nShed:\nRake\nThe twine is in box 4\nHoe').slice(2)).toEqual([
    'Shed: Rake',
    'Shed/Box 4: twine',
    'Shed: Hoe',
  ]));

it('keeps a marked heading among whereabouts', () => {
  const lines = OTHERS.map(([thing, place]) => `${thing} - ${place}`).join('\n');
  expect(savedAs(`${lines}\n${lines}\nBlue tub - attic:\nHats`).at(-1)).toMatch(/Blue tub.*: Hats/);
});
