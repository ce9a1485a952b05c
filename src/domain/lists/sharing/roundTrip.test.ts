import fc from 'fast-check';
import { expect, it } from 'vitest';

import { apply, homeOf } from '../../../../tests/support/homes';
import { homeAfter, itemsOf, savedAs, STARTER_HOME } from '../../../../tests/support/lists';
import { NEW_HOME } from '../../records/snapshot';
import { addList } from '../../rules/lists';
import { nameKey } from '../../text/plainText';
import { writeOutline } from './outline';
import { writeSpreadsheet } from './spreadsheet';

const AWKWARD = [
  ...[
    '12 eggs',
    'Tape x2',
    'Tape ×2',
    'GARAGE',
    'Lounge',
    'Tools:',
    'a/b',
    'a / b',
    'a › b',
    '=1+1',
    "'=x",
    "''@x",
    '-',
    '"',
  ],
  ...[
    'Box 3: mugs, kettle',
    '• a',
    '“a”',
    '# a',
    '**a**',
    '<b>',
    '|---|',
    'a\tb',
    'Total',
    'Name',
    'Item, Qty',
    'Notes',
  ],
  ...['We left it there.', 'a · 2 items', 'Crème brûlée', '손톱깎이', '🧦', 'n/a', 'ditto', '007', '__proto__'],
];

const text = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc.string({ unit: fc.constantFrom(...'a1 ×•›“”:·,;"\'=|'), maxLength: 8 }),
  fc.string({ unit: 'grapheme-composite', maxLength: 30 }),
);
const name = text.map((each) => each.trim()).filter(nameKey);
const names = fc.uniqueArray(name, { minLength: 3, maxLength: 3, selector: nameKey });
const pick = fc.nat(2);
const listedItem = fc
  .record({
    name,
    quantity: fc.constantFrom(1, 1, 2, 999),
    memo: fc.array(text, { maxLength: 3 }).map((lines) => lines.join('\n')),
    seasonal: fc.boolean(),
    categoryId: fc.constantFrom(null, 'category 0', 'category 1', ...NEW_HOME.categories.map(({ id }) => id)),
    space: pick,
    box: fc.option(pick),
  })
  .map(({ space, box, ...item }) => ({
    ...item,
    spaceId: `${space}`,
    containerId: box === null ? null : `${space}/${box}`,
  }));

const homes = fc
  .tuple(names, names, names, fc.array(listedItem, { minLength: 1 }))
  .map(([spaces, boxes, categories, items]) =>
    apply(
      NEW_HOME,
      addList({
        spaces: spaces.map((each, at) => ({ id: `${at}`, name: each, icon: 'home' })),
        containers: spaces.flatMap((_, space) =>
          boxes.map((each, at) => ({ id: `${space}/${at}`, spaceId: `${space}`, name: each })),
        ),
        categories: categories.map((each, at) => ({ id: `category ${at}`, name: each, color: '#123456' })),
        items: [...items, items[0]],
      }),
    ),
  );

const outlineOf = (home) => writeOutline(home, home.containers[0]?.name ?? 'Home', home.items);

it.each([
  ['an outline', outlineOf, ['name', 'quantity', 'space', 'container']],
  ['a spreadsheet', writeSpreadsheet, ['name', 'quantity', 'space', 'container', 'category', 'memo', 'seasonal']],
])('brings any home back from %s, and adds nothing to the home that it came from', (_, write, kept) => {
  const contentsOf = (home) =>
    itemsOf(home)
      .map((item) => JSON.stringify(item, kept))
      .sort();
  const holds = (home) => {
    for (const start of [NEW_HOME, STARTER_HOME])
      expect(contentsOf(homeAfter(write(home), {}, start))).toEqual(contentsOf(home));
    expect(homeAfter(write(home), {}, home)).toBe(home);
  };
  fc.assert(fc.property(homes, holds), { seed: 1, numRuns: 1500 });
});

const HOME = homeOf([
  { name: 'Crêpe pan', space: 'Kitchen', category: 'Kitchenware', memo: '=1+1' },
  { name: 'AA batteries', space: 'Kitchen', container: 'Junk drawer', quantity: 12 },
]);

it('writes an outline for people, which they may add to', () => {
  const outline = writeOutline(HOME, 'Kitchen', HOME.items);
  expect(outline).toBe('Kitchen · 2 items\n\nKitchen › Junk drawer:\n• AA batteries ×12\n\nKitchen:\n• Crêpe pan');
  expect(savedAs(`Here is what we have.\n${outline}\n- 3 x Mugs`)).toEqual([
    'Kitchen/Junk drawer: AA batteries ×12',
    'Kitchen: Crêpe pan',
    'Kitchen: Mugs ×3',
  ]);
});

it.each([
  ['• Knives x6\n• 4 x Ladles', ['Kitchen: Knives ×6', 'Kitchen: Ladles ×4']],
  ['\nGARAGE\n- Saw', ['Garage: Saw']],
  ['\nGARAGE\n• Saw', ['Garage: Saw']],
  ['\nBlue box:\n• Napkins', ['Kitchen/Blue box: Napkins']],
  ['\nBlue box:\n- Napkins', ['Kitchen/Blue box: Napkins']],
  ['\nWardrobe:\n• 12 eggs', ['Wardrobe: 12 eggs']],
  ['Whisk\n\n• Sieve', ['Kitchen: Whisk', 'Kitchen: Sieve']],
  ['Mugs ~~blue~~ red', ['Kitchen: Mugs red {Struck out: blue}']],
  ['\nLapa:\n• Oar', ['Lapa: Oar']],
  ['Whisk\n• Sieve', ['Kitchen: Whisk', 'Kitchen: Sieve']],
])('reads %j that was added to an outline', (added, saved) =>
  expect(savedAs(`${writeOutline(HOME, 'Kitchen', HOME.items)}\n${added}`).slice(2)).toEqual(saved),
);

it('takes two outlines in one text, or part of one, letter for letter', () => {
  const outline = 'Home · 1 item\n\nBlue box:\n• Tape x2';
  expect(savedAs(`${outline}\n\n${outline}`)).toEqual(Array(2).fill('Blue box: Tape x2'));
  expect(savedAs(outline.replace('1 item', '9 items'))).toEqual(['Blue box: Tape x2']);
});

it('keeps a name that reads as a count in an outline that is added to', () => {
  const home = homeOf([{ name: 'Tape x2', space: 'Shed' }]);
  expect(savedAs(`${writeOutline(home, 'Home', home.items)}\n• Saws x3`)).toEqual(['Shed: Tape x2', 'Shed: Saws ×3']);
});

it('writes a spreadsheet that Excel reads as UTF-8, with no formula in it', () => {
  expect(writeSpreadsheet(HOME).split('\r\n')).toEqual([
    '\ufeffName,Quantity,Space,Container,Category,Seasonal,Memo',
    'AA batteries,12,Kitchen,Junk drawer,,No,',
    `Crêpe pan,1,Kitchen,,Kitchenware,No,"'=1+1"`,
  ]);
});

it.each([outlineOf, writeSpreadsheet])('takes back 5,000 items with their headings %#', (write) => {
  const home = homeOf(Array.from({ length: 5000 }, (_, n) => ({ name: `Thing ${n}`, container: `Box ${n % 500}` })));
  expect(homeAfter(write(home)).items).toHaveLength(5000);
});
