import { expect, it } from 'vitest';

import CASES from '../../../tests/fixtures/lists.json';
import { homeAfter, itemsOf, previewOf, savedAs } from '../../../tests/support/lists';
import { problemOf } from './preview';

const read = (text) => itemsOf(homeAfter(text)).map(({ name, quantity }) => [name, quantity]);

it.each(CASES.lines)('reads the sample $line', ({ line, name, quantity }) =>
  expect(read(line)).toEqual([[name, quantity]]),
);

it('reads the samples alike in one list', () => {
  const lines = CASES.lines.filter(({ line }) => !line.startsWith('\t'));
  expect(read(lines.map(({ line }) => line).join('\n'))).toEqual(lines.map(({ name, quantity }) => [name, quantity]));
});

it.each([
  ['Batteries x4', 'Batteries', 4],
  ['Batteries ×4', 'Batteries', 4],
  ['Batteries×4', 'Batteries', 4],
  ['Batteries x 4', 'Batteries', 4],
  ['Batteries X4', 'Batteries', 4],
  ['Batteries\t4', 'Batteries', 4],
  ['Batteries \t ４\t', 'Batteries', 4],
  ['Photo frame 5x7 x2', 'Photo frame 5x7', 2],
  ['3 x 9V batteries', '9V batteries', 3],
  ['4x 18650 cells', '18650 cells', 4],
  ['x3 towels', 'towels', 3],
  ['6 pcs fuses', 'fuses', 6],
  ['Fuses 6 pcs', 'Fuses', 6],
  ['Fuses, 6', 'Fuses', 6],
  ['Fuses (qty: 6)', 'Fuses', 6],
  ['2 black jeans', 'black jeans', 2],
  ['Two sleeping bags', 'sleeping bags', 2],
  ['Avocados - 3 left', 'Avocados', 3],
  ['1 laundry bag', 'laundry bag', 1],
  ['4 AA batteries', 'AA batteries', 4],
  ['4 pairs of socks', 'pairs of socks', 4],
  ['HDMI cable 2m x2', 'HDMI cable 2m', 2],
  ['Bulbs 60W x 4', 'Bulbs 60W', 4],
  ['Duracell x12', 'Duracell', 12],
  ['Boxes: 6', 'Boxes', 6],
  ['건전지 x100', '건전지', 100],
  ['Boots (42)', 'Boots (42)', 1],
  ['Clothing (60)', 'Clothing', 60],
  ['Dress (38)', 'Dress (38)', 1],
  ['Socket set (40 pcs)', 'Socket set (40 pcs)', 1],
  ['Dinner set 24 pcs', 'Dinner set 24 pcs', 1],
  ['Lego castle - 850 pieces', 'Lego castle - 850 pieces', 1],
  ['Sewing kit - 2 left', 'Sewing kit', 2],
  ['Socket set x2', 'Socket set', 2],
  ['Jeans (3)', 'Jeans', 3],
  ['Socks (30)', 'Socks', 30],
  ['Shoes (30 pairs)', 'Shoes', 30],
  ['- [Tape](https://example.com/tape)', 'Tape', 1],
  ['- _Tape_', 'Tape', 1],
  ['- Tape', 'Tape', 1],
  ['•\tTape', 'Tape', 1],
  ['* Tape x2', 'Tape', 2],
  ['- [x] Tape', 'Tape', 1],
  ['12. Tape', 'Tape', 1],
  ['3) Tape', 'Tape', 1],
  ['1.Tape', 'Tape', 1],
  ['\ufeff\u00a0Tape', 'Tape', 1],
  ['4 ea. chairs', 'chairs', 4],
  ['5 No. 2 pencils', 'No. 2 pencils', 5],
  ['Qty 4 - Chairs', 'Chairs', 4],
  ['Chairs.....4', 'Chairs', 4],
  ['Chairs *4', 'Chairs', 4],
  ['CR2032 X4', 'CR2032', 4],
  ['Two tins of paint', 'tins of paint', 2],
  ['Three bicycles.', 'bicycles', 3],
  ['Mugs x6.', 'Mugs', 6],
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
  'Asus X550',
  'Fujifilm X100',
  "Tarp 8' x 10",
  '2 x 4 lumber',
  '5 x 7 photo frames',
  '3 ring binders',
  '9 volt batteries',
  '6 drawer dresser',
  '1000 piece puzzles',
  'Jigsaw puzzle 500 pcs',
  '2019 tax returns',
  '501 jeans',
  'Jeans (32, blue)',
  '550 Cord',
  '20 degree bags',
  'Three Musketeers',
  'Two way radios',
  'Jacket, black, 36',
  '2 lamps + 8 bulbs',
  'Baby clothes 3 - 6',
  'Boots, size: 9',
  'Colgate Total',
  'C. S. Lewis box set',
  'my_old_drive',
  'Salt, pepper, oil',
  'Scarf: wool, green',
  'Bag: blue',
  'Kitchen',
  'TOOLS',
  '#10 envelopes',
  'Insta360 X4',
  '3 wick candles',
  'Two tone shoes',
  'About 2 kg flour',
  'Rope (approx 20 m)',
  '=1+1',
  '손톱깎이',
])('keeps %j whole', (line) => expect(read(line)).toEqual([[line, 1]]));

it('takes a doubtful number for a count among lines that open with one', () => {
  const lines = ['2 hats', '3 scarves', '1 coat', '4 mugs', '2 Zorbs', '6 drawer dresser'];
  expect(read(lines.join('\n')).slice(-2)).toEqual([
    ['Zorbs', 2],
    ['6 drawer dresser', 1],
  ]);
});

it('drops blank lines and bare bullets, with any line ending', () => {
  expect(read('A\r\n\r\n  \n-\n---\nB\rC\n').map(([name]) => name)).toEqual(['A', 'B', 'C']);
});

it.each([
  ['Glue x0', 'Glue {Quantity: 0}'],
  ['Nails x1,500', 'Nails {Quantity: 1,500}'],
  ['Flour\t2.5', 'Flour {Quantity: 2.5}'],
])('keeps the quantity of %j in the memo, and says so', (line, saved) => {
  expect(savedAs(line)).toEqual([`Storage: ${saved}`]);
  expect(previewOf(line).placements[0].item.warning).toMatch(/is kept in the memo/);
});

it.each([
  ['Socks (5 pairs)', 'Socks ×5 {Quantity: 5 pairs}'],
  ['Chops (3 bags, boneless)', 'Chops ×3 {boneless\nQuantity: 3 bags}'],
  ['Nutmeg (ground, 2 jars)', 'Nutmeg ×2 {ground\nQuantity: 2 jars}'],
  ['Fuses x2 - https://example.com/a', 'Fuses ×2 {https://example.com/a}'],
  ['Bandages (2x) or wraps', 'Bandages ×2 {or wraps}'],
  ['Socks x3 for hiking', 'Socks ×3 {for hiking}'],
  ['~30 books', 'books ×30 {Quantity: ~30}'],
  ['Records (approx. 80)', 'Records ×80 {Quantity: approx. 80}'],
  ['Sofa | $900 | 2021', 'Sofa {$900 | 2021}'],
  ['Monitors (2) | $600 | 2021', 'Monitors ×2 {$600 | 2021}'],
  ['Dates | 2 | use soon', 'Dates ×2 {use soon}'],
  ['Batteries x4 (for the clock)', 'Batteries ×4 {for the clock}'],
  [
    'Drill - the cordless one that we borrowed from next door and never gave back.',
    'Drill {the cordless one that we borrowed from next door and never gave back.}',
  ],
  [
    'Blue blanket that we got from Grandma when she moved to the coast last year',
    'Blue blanket that we got from Grandma when she moved to the {coast last year}',
  ],
])('moves the rest of %j to the memo', (line, saved) => expect(savedAs(line)).toEqual([`Storage: ${saved}`]));

it('says when even the memo cannot hold a line', () => {
  const [{ item }] = previewOf('🧦n'.repeat(400)).placements;
  expect([[...item.fields.name].length, [...item.fields.memo].length]).toEqual([60, 500]);
  expect(item.warning).toBe('The memo is cut at 500 characters.');
});

const TOO_MANY_LINES = 'A list can be at most 5,000 lines. Add it in parts.';

it.each([
  [' \n', 'Type at least one item'],
  ['Item,Room,Qty', 'This sheet has a header and no rows.'],
  ['https://example.com', 'Every line is left out. Tap one to make it an item.'],
  ['A\n'.repeat(5000), undefined],
  ['A\n'.repeat(5001), TOO_MANY_LINES],
  [`Name,Qty\n${'A,1\n'.repeat(5000)}`, undefined],
  [`Name,Qty\n${'A,1\n'.repeat(5001)}`, TOO_MANY_LINES],
  [`Box 1: ${'mug, '.repeat(5001)}`, TOO_MANY_LINES],
  ['가'.repeat(700_000), 'A list can be at most 2 MB. Add it in parts.'],
])('names the problem %#', (text, problem) => expect(problemOf(previewOf(text))).toBe(problem));

it.each([
  ['2 bags rice', 'rice ×2 {Quantity: 2 bags}'],
  ['6 rolls toilet paper', 'toilet paper ×6 {Quantity: 6 rolls}'],
  ['1 bottle olive oil', 'olive oil {Quantity: 1 bottle}'],
  ['1 bottle opener', 'bottle opener'],
  ['2 box cutters', 'box cutters ×2'],
  ['2 bags for shoes', 'bags for shoes ×2'],
])('takes the packaging out of the name in %j', (line, saved) => expect(savedAs(line)).toEqual([`Storage: ${saved}`]));

it.each([
  '12 string guitar',
  '6 bottle wine rack',
  '4 pot plant stand',
  'Guitar (12 string)',
  'Wine rack (12 bottle)',
  'Tarp 8 x 10, blue',
  'Screws M4 x 20',
  'Screws #8 x 2, brass',
  'ThinkPad x13, gen 2',
  'Pillow x2, duvet',
  'ThinkPad x220, old',
])('keeps the size in %j', (line) => expect(savedAs(line)).toEqual([`Storage: ${line}`]));

it.each([
  ['Rice x2, opened', 'Rice ×2 {opened}'],
  ['Tuna x 6, expires 2027', 'Tuna ×6 {expires 2027}'],
  ['Lentils ×2, 50 % left', 'Lentils ×2 {50 % left}'],
  ['3 can paint', 'can paint ×3'],
  ['Tuna (6 can)', 'Tuna ×6 {Quantity: 6 can}'],
  ['Fairy lights (3 strings)', 'Fairy lights ×3 {Quantity: 3 strings}'],
])('finds the count in %j', (line, saved) => expect(savedAs(line)).toEqual([`Storage: ${saved}`]));

it('parts a line whose names are all counted, also in a plain list', () =>
  expect(read('Rug\nLamp\nForks x6, knives x6, spoons x4').slice(2)).toEqual([
    ['Forks', 6],
    ['knives', 6],
    ['spoons', 4],
  ]));
