import { expect, it } from 'vitest';

import { savedAs } from '../../../../tests/support/lists';

const placesOf = (text) => [...new Set(savedAs(text).map((saved) => saved.split(': ')[0]))];

it.each([
  ['Medicine cabinet', 'Aspirin\nCough syrup\nAntihistamines\nTweezers'],
  ['Chest freezer', 'Peas\nMince x2\nIce cream\nChili from May'],
  ['Blue tote', 'scarves\ngloves\nhats\nmittens'],
  ['Christmas box', 'Baubles\nTinsel\nStockings\nWreath'],
  ['Desk drawer', 'Pens\nStapler\nStamps\nPassport'],
  ['Cleaning cupboard', 'Bleach\nMop\nSponges\nDuster'],
])('takes %j on a note’s first line for the place of what follows', (holder, things) =>
  expect(savedAs(`${holder}\n${things}`)).toEqual(savedAs(`${holder}:\n${things}`)),
);

it.each([
  'Filing cabinet\nPrinter\nLamp\nShredder\nMonitor',
  'Corner cupboard\nSofa\nLamp\nMirror\nClock',
  'Cardboard box\nTape\nBubble wrap\nMarker\nScissors',
  'Blue tote\nBlack handbag\nBackpack\nBelt\nScarf',
  'Freezer\nWashing machine\nDryer\nIron\nMop',
  'Blue tub\nRake\nRed tub\nSpade\nHose',
  'Desk drawer\nPens\nStapler',
  'Egg carton\nGlue\nGlitter\nPipe cleaners',
])('keeps the first line of %j as an item', (text) => {
  expect(savedAs(text)).toHaveLength(text.split('\n').length);
  expect(placesOf(text)).toEqual(['Storage']);
});

it('leaves the other paragraphs their own headings', () =>
  expect(placesOf('Hall closet\nCoats\nBoots\n\nCamping gear\nTent\nStove')).toEqual([
    'Entrance/Hall closet',
    'Storage/Camping gear',
  ]));
