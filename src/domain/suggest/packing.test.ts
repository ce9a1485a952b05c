import { expect, it } from 'vitest';

import { item } from '../../../tests/support/homes';
import { boxWithSameNumber, isBox, nextBoxName, twinsOnArrival } from './packing';

const containers = (...names) => names.map((name) => ({ name }));

it.each([
  [['Box 1', 'box 6: books', 'Box 2', 'Drawer 9'], 'Box 7'],
  [['Box 3', 'Baby clothes 6-9 months', 'PS5 stuff', 'A4 paper tray', 'Toys 2'], 'Box 4'],
  [['Box 12', 'Crate #3'], 'Crate #4'],
  [['상자 2'], '상자 3'],
  [['Shelf 2', 'Taxes 2024'], undefined],
])('after %j comes %s', (names, next) => expect(nextBoxName(containers(...names))).toBe(next));

it('finds a number that is in use, and no longer one that starts with it', () => {
  const boxes = containers('Box 12', 'Box 3: mugs', 'Shelf 1');
  expect(['box 3', 'Box 1', 'Shelf 1'].map((name) => boxWithSameNumber(boxes, name)?.name)).toEqual([
    'Box 3: mugs',
    undefined,
    undefined,
  ]);
});

it('tells boxes from what is part of the house', () => {
  const boxes = ['Box 3', 'Blue tub', 'Crate A002', 'Under-bed box', 'Kitchen box', 'Camping', 'Xmas stuff', '겨울옷'];
  const fixed = [
    'Junk drawer',
    'Top shelf',
    'Wardrobe',
    'TV unit',
    'Chest of drawers',
    'Under the sink',
    'Top cupboard',
    'Door',
    'Next to the bins',
  ];
  expect([...boxes, ...fixed].filter((name) => isBox({ name }))).toEqual(boxes);
});

it.each([
  [[499], 1],
  [[500], 0],
  [[250, 249], 2],
  [[250, 250], 0],
])('beside 500 screws, offers to add %j together only if one item holds them all', (quantities, offered) => {
  const there = item('there', 'shed', { name: 'Screws', quantity: 500 });
  const others = quantities.map((quantity, at) => item(`other ${at}`, 'attic', { name: 'Screws', quantity }));
  const moved = others.map((other) => ({ ...other, spaceId: 'shed' }));
  expect(twinsOnArrival([there, ...others], moved)).toHaveLength(offered);
});
