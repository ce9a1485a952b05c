import fc from 'fast-check';
import { expect, it } from 'vitest';

import CASES from '../../../tests/fixtures/lists.json';
import { apply, homeOf } from '../../../tests/support/homes';
import { homeAfter, itemsOf, keyOf, previewOf, savedAs, STARTER_HOME } from '../../../tests/support/lists';
import { fromJson, toJson } from '../document/format';
import { NEW_HOME } from '../records/snapshot';
import { revert } from '../rules/undo';
import { textOfListFile } from './listFile';
import { itemsToAdd } from './preview';
import { rowsOf, summaryOf } from './previewRows';

it('groups items under their places, marks the new ones and counts them', () => {
  const preview = previewOf('My list\nKitchen:\nDrawer: forks, spoons\nPan\nGarage:\nSaw');
  expect(
    rowsOf(preview).map((row) => (row.isNew ? `${row.name}*` : (row.name ?? row.item?.fields.name ?? row.kind))),
  ).toEqual(['Kitchen', 'Pan', 'Drawer*', 'forks', 'spoons', 'Garage*', 'Saw', 'leftOutTitle', 'leftOut']);
  expect(summaryOf(preview)).toBe('4 items · 2 spaces · 1 container');
});

it('counts for a place only what will be added, as the summary does', () => {
  const preview = previewOf('Saw\nOil', {}, homeAfter('Saw'));
  expect(rowsOf(preview)[0]).toMatchObject({ name: 'Storage', itemCount: 1 });
  expect(summaryOf(preview)).toMatch(/^1 item /);
});

it('puts items with no place into the chosen one, or into a Storage that it makes', () => {
  const home = homeOf([{ name: 'Pegs', space: 'Shed', container: 'Tub' }]);
  const chosen = { spaceId: 'Shed', containerId: 'Tub' };
  expect(savedAs('Saw\nBox 2:\nOil', chosen, home).slice(1)).toEqual(['Shed/Tub: Saw', 'Shed/Box 2: Oil']);
  expect(savedAs('Saw', chosen, NEW_HOME)).toEqual(['Storage: Saw']);
});

it('keeps corrections through edits to other lines', () => {
  const text = 'Cabin\nOdds\nSaw\nhttps://example.com\nOil';
  const roles = Object.entries({ Cabin: 'space', Odds: 'container', 'https://example.com': 'item', Oil: 'leftOut' });
  const form = {
    roles: Object.fromEntries(roles.map(([line, role]) => [keyOf(text, line), role])),
    categoryIds: { [keyOf(text, 'Saw')]: null },
  };
  expect(itemsOf(homeAfter(`Torch\n\n${text}`, JSON.parse(JSON.stringify(form))))).toMatchObject([
    { name: 'Torch', space: 'Storage' },
    { name: 'Saw', space: 'Cabin', container: 'Odds', category: null },
    { name: 'https://example.com', space: 'Cabin', container: 'Odds' },
  ]);
});

it('adds what is already there only when told to, or when the list has more of it', () => {
  const home = homeAfter('Scissors');
  expect(homeAfter('scissors', {}, home)).toBe(home);
  expect(homeAfter('Scissors\nScissors', {}, home).items).toHaveLength(2);
  expect(homeAfter('Scissors', { addedAgain: { [keyOf('Scissors', 'Scissors')]: true } }, home).items).toHaveLength(2);
});

it.each([
  ['Item,Serial\nDrill,SN1', 'Item,Serial\nDrill,SN2\nDrill,SN1', { memo: 'Serial: SN2' }],
  ['Towel x2', 'Towel x6\nTowel x2', { quantity: 6 }],
])('adds the namesake that differs from %j', (stored, pasted, added) =>
  expect(homeAfter(pasted, {}, homeAfter(stored)).items.slice(1)).toMatchObject([added]),
);

it.each(CASES.lists)('changes nothing when $kind is pasted again, and is undone with its places', ({ text }) => {
  const home = homeAfter(text);
  expect(homeAfter(text, {}, home)).toBe(home);
  expect(apply(home, revert(STARTER_HOME, home))).toEqual(STARTER_HOME);
});

const PIECES = [
  ...'\n\n\n\r\t,;|"#*-:/›•()[]<>_ ×=\'\u200b\ufeff\u0000🧦가',
  ...[
    '  ',
    '---',
    '|---|',
    '- [ ] ',
    '**',
    ' x2',
    '12 ',
    '1,500',
    '<!--',
    'https://a.b',
    ' · 2 items\n\n',
    'n'.repeat(70),
  ],
  ...[
    'Name',
    'Room',
    'Qty',
    'Contents',
    'Category',
    'Location',
    'KITCHEN',
    'Lounge',
    'Box 3',
    'mugs',
    'Total',
    'Notes',
  ],
  ...['__proto__', 'constructor', 'Name,Quantity,Space,Container,Category,Seasonal,Memo\n', 'Item,Room,Box\n'],
];

it('gives any text a preview that saves as a valid home', () => {
  const pieces = fc.array(fc.constantFrom(...PIECES), { maxLength: 80, size: 'max' }).map((list) => list.join(''));
  const holds = (text) => {
    const ids = rowsOf(previewOf(text)).map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
    const home = homeAfter(text);
    expect(fromJson(toJson(home))).toEqual(home);
  };
  fc.assert(fc.property(fc.oneof(pieces, pieces, fc.string({ unit: 'binary' })), holds), { seed: 1, numRuns: 3000 });
});

// A step that is quadratic in a line's length would outlast the test's time limit on these.
it.each([
  ...' \t,|"*-([1a',
  '*a ',
  '[a](',
  '<a ',
  '12 ',
  'a: ',
  'a / ',
  '[[',
  '<tr>',
  ', a',
  ' and a',
  'Shed - saw, rake. ',
])('comes to an end on a line of 1 MB of %j', (piece) => {
  const flood = piece.repeat(1_000_000 / piece.length);
  for (const text of [flood, `# a${flood}b\nb`, `Item,Room\na${flood}b,b`]) expect(previewOf(text)).toBeDefined();
});

it.each([
  ['things.xlsx', 'PK', /workbook. Paste its cells here, or save it as CSV/],
  ['things.csv', Buffer.from('Café', 'latin1'), /not UTF-8 text. Save it as “CSV UTF-8”/],
  ['things.txt', Buffer.from('Tape', 'utf16le'), /not UTF-8 text/],
  ['things.md', ' \n', /is empty/],
])('says why it cannot take %s', (name, content, cause) => {
  expect(() => textOfListFile(name, Buffer.from(content))).toThrow(cause);
});

it.each([
  ['two names for one of the home’s spaces', 'Entry:\nMat\nHallway:\nLamp'],
  [
    'a location both outside a room’s section and in it',
    '| Item | Location |\n|-|-|\n| Oar | Lakeside |\n\n## Kitchen\n\n| Item | Location |\n|-|-|\n| Pan | Lakeside |',
  ],
])('adds nothing when a list with %s is pasted again', (_, text) => {
  const home = homeAfter(text);
  expect(home.items).toHaveLength(2);
  expect(itemsToAdd(previewOf(text, {}, home))).toEqual([]);
});
