import { expect, it } from 'vitest';

import { listProblem, readList } from './itemList';

const read = (text) => readList(text).map(({ name, quantity }) => [name, quantity]);

it.each([
  ['Batteries x4', 'Batteries', 4],
  ['Batteries ×4', 'Batteries', 4],
  ['Batteries×4', 'Batteries', 4],
  ['Batteries x 4', 'Batteries', 4],
  ['Batteries X4', 'Batteries', 4],
  ['Batteries\t4', 'Batteries', 4],
  ['Batteries \t ４\t', 'Batteries', 4],
  ['Photo frame 5x7 x2', 'Photo frame 5x7', 2],
  ['- Tape', 'Tape', 1],
  ['•\tTape', 'Tape', 1],
  ['* Tape x2', 'Tape', 2],
  ['- [x] Tape', 'Tape', 1],
  ['12. Tape', 'Tape', 1],
  ['3) Tape', 'Tape', 1],
  ['1.Tape', 'Tape', 1],
  ['\ufeff\u00a0Tape', 'Tape', 1],
])('reads %j', (line, name, quantity) => expect(read(line)).toEqual([[name, quantity]]));

it.each([
  'Scarf, wool, green',
  '2x4 lumber',
  'Photo frame 5x7',
  'Photo frame 5 x 7',
  'Photo frame 5×7',
  '3.5 mm cable',
  'Box 4',
  'Laptop X1',
  '-20 sleeping bag',
  '12 eggs',
])('keeps %j whole', (line) => expect(read(line)).toEqual([[line, 1]]));

it('drops blank lines and bare bullets, with any line ending', () => {
  expect(read('A\r\n\r\n  \n-\n---\nB\rC\n').map(([name]) => name)).toEqual(['A', 'B', 'C']);
});

it.each([
  ['A\n\nB x0', 'Line 3: Quantity must be a whole number from 1 to 999'],
  ['B x1000', 'Line 1: Quantity must be a whole number from 1 to 999'],
  ['B\t2.5', 'Line 1: Quantity must be a whole number from 1 to 999'],
  ['Name\tCount\nB\t2', 'Line 1: Paste one column of names, or a name and a quantity'],
  [`A\n${'n'.repeat(61)}`, 'Line 2: Name must be 60 characters or fewer'],
  [' \n', 'Type at least one item'],
  ['A\n'.repeat(1001), 'Add at most 1,000 items at a time'],
  ['A\n'.repeat(1000), undefined],
])('names the problem %#', (text, problem) => expect(listProblem(readList(text))).toBe(problem));
