import { describe, expect, it } from 'vitest';

import { apply, homeOf } from '../../../tests/support/homes';
import { renameContainer } from '../rules/containers';
import { saveItem } from '../rules/items';
import { emphasize, snippet } from './emphasis';
import { search } from './search';
import { buildIndex, currentSearchIndex } from './searchIndex';

function ask(home, query) {
  const { close, items } = search(buildIndex(home), query);
  const names = items.map(({ name }) => name);
  return close ? { results: [], close: names } : { results: names, close: [] };
}

const HOME = homeOf([
  { name: 'Scarf, wool, green', space: 'Master bedroom', container: 'Wardrobe' },
  { name: 'Green mug', space: 'Kitchen', category: 'Kitchenware' },
  { name: 'Scissors', space: 'Small room', container: 'Desk drawer', category: 'Stationery' },
  { name: 'AAA battery', space: 'Entrance' },
  { name: 'AA battery', space: 'Entrance' },
  { name: 'Remote', space: 'Living room', memo: 'takes one AA battery' },
  { name: 'Écharpe', space: 'Entrance' },
  { name: 'Фонарик', space: 'Veranda' },
  { name: '손톱깎이', space: 'Master bedroom' },
  { name: '雨伞', space: 'Entrance' },
  { name: 'Dad’s T-shirt', space: 'Master bedroom' },
  { name: 'Paint (50% left)', space: 'Veranda' },
  { name: 'Winter coat', space: 'Storage', seasonal: true },
  { name: 'Toothbrush', space: 'Small room' },
]);

describe('results', () => {
  it.each([
    ['green scarf', ['Scarf, wool, green']],
    ['  GREEN   kitchen ', ['Green mug']],
    ['aa battery', ['AA battery', 'AAA battery', 'Remote']],
    ['stationery', ['Scissors']],
    ['desk', ['Scissors']],
    ['seasonal', ['Winter coat']],
    ['veranda', ['Paint (50% left)', 'Фонарик']],
    ['ECHARPE', ['Écharpe']],
    ['фон', ['Фонарик']],
    ['손톱ㄲ', ['손톱깎이']],
    ['伞', ['雨伞']],
    ["dad's tshirt", ['Dad’s T-shirt']],
    ['(50%', ['Paint (50% left)']],
    ['brush', ['Toothbrush']],
    ['tooth brush', ['Toothbrush']],
    ['scarves', ['Scarf, wool, green']],
    ['wintercoat', ['Winter coat']],
    ['green, scarf', ['Scarf, wool, green']],
    ['where is my scarf', ['Scarf, wool, green']],
    ['tv remotes', ['Remote']],
    ['livingroom', ['Remote']],
    ['coat - winter', ['Winter coat']],
    ['-', ['Dad’s T-shirt']],
  ])('%s', (query, results) => expect(ask(HOME, query).results).toEqual(results));

  it.each([
    ['Straße', 'STRASSE'],
    ['Smørrebrød knife', 'smorrebrod'],
    ['Καφές', 'ΚΑΦΕΣ'],
    ['Işık', 'IŞIK'],
    ['İğne', 'igne'],
    ['Ёлка', 'елка'],
    ['Nước mắm', 'nuoc mam'],
    ['USB cable', 'ＵＳＢ\u3000ｃａｂｌｅ'],
    ['Cafe\u0301', 'café'],
    ['손톱깎이'.normalize('NFD'), '손톱'],
    ['가위', '가우'],
    ['가나', '간'],
    ['닭갈비', '달'],
    ['パン', 'ﾊﾟﾝ'],
    ['パン'.normalize('NFD'), 'パ'],
    ['ハサミ', 'はさみ'],
    ['かばん', 'カバン'],
    ['מַפְתֵּחַ', 'מפתח'],
    ['مِفْتَاح', 'مفتاح'],
    ['T shirt', 't-shirt'],
    ['Tshirt', 'T‑shirt'],
    ['T-shirt', 't shirt'],
    ['Mums ring', 'mum’s'],
    ['Frame 5×7', '5x7'],
    ['❤️ mug', '❤'],
    ['C++ book', 'c++'],
    ['Back\\slash', '\\'],
  ])('finds %s by %s', (name, query) => expect(ask(homeOf([name, 'Other']), query).results).toEqual([name]));

  it.each([
    ['パン', 'ハ'],
    ['ハンカチ', 'パン'],
    ['Чай', 'чаи'],
    ['Dress shirt', 't-shirt'],
    ['Cat', 'c.t'],
  ])('does not find %s by %s', (name, query) => expect(ask(homeOf([name]), query).results).toEqual([]));

  it('ranks by where the words are, and then by name', () => {
    const order = [
      'Pen',
      'Red pen',
      'Pen refills',
      'Pencil 3',
      'pencil 12',
      'Red pen pot',
      'Blue pencil',
      'Sharpener',
      'Agenda',
    ];
    const things = [...order].reverse().map((name) => ({ name, memo: name === 'Agenda' ? 'with a pen' : '' }));
    expect(ask(homeOf(things), 'pen').results).toEqual(order);
  });

  it('has no cap', () => {
    expect(ask(homeOf(Array.from({ length: 3000 }, (_, n) => `Bolt ${n}`)), 'b').results).toHaveLength(3000);
  });
});

describe('close matches', () => {
  it.each([
    ['scisors', 'Scissors'],
    ['sissors', 'Scissors'],
    ['wniter coat', 'Winter coat'],
    ['tooth brsh', 'Toothbrush'],
    ['toothbur', 'Toothbrush'],
    ['mgu', 'Green mug'],
    ['wardorbe', 'Scarf, wool, green'],
    ['фанарик', 'Фонарик'],
    ['손톱깍이', '손톱깎이'],
  ])('%s', (query, first) => expect(ask(HOME, query).close[0]).toBe(first));

  it.each([
    ['two slips in a long word', 'zprblaxin', 'Zorblaxen'],
    ['a third slip that keeps the sound', 'fonnolux', 'Phonolux'],
    ['a slip in words that were run together', 'purplefoldr', 'Purple folder'],
    ['a slip in the ending of a plural', 'batterise', 'AA batteries'],
    ['a slip that looks like another plural', 'wpies', 'Baby wipes'],
    ['a slip in the record', 'scissors', 'Kitchen scisors'],
    ['a slip in a joined name', 'hairdyrer', 'Hair dryer'],
    ['a slip in another name of two words', 'toilet papre', 'Loo roll'],
  ])('forgives %s', (_, query, name) => expect(ask(homeOf([name, 'Other']), query).close).toEqual([name]));

  it('splits words that were run together', () => {
    const home = homeOf(['Ice tray', 'Ice cube tray', 'Tray']);
    expect(ask(home, 'icetray').results).toEqual(['Ice tray', 'Ice cube tray']);
    expect(ask(home, 'icecubetrays').results).toEqual(['Ice cube tray', 'Ice tray']);
  });

  it.each(['.*', '<b>', 'trampoline', 'xqzv', 'asdfgh', 'green trampoline', '', 'z'.repeat(5000)])(
    'has none for nonsense %#',
    (query) => expect(ask(HOME, query)).toEqual({ results: [], close: [] }),
  );
});

describe('the index', () => {
  const names = (home, query) => search(currentSearchIndex(home), query).items.map(({ name }) => name);

  it('follows edits and renames', () => {
    expect(names(HOME, 'battery')).toEqual(['AA battery', 'AAA battery', 'Remote']);
    const edit = { from: HOME.items[3], to: { ...HOME.items[3], name: '9V battery' } };
    const next = apply(HOME, saveItem('item-3', edit), renameContainer('Wardrobe', 'Battery box'));
    expect(names(next, 'battery')).toEqual(['9V battery', 'AA battery', 'Remote', 'Scarf, wool, green']);
  });

  it('does not read the texts of unchanged items again', () => {
    const home = homeOf(Array.from({ length: 500 }, (_, n) => `Bolt ${n}`));
    const read = new Set();
    home.items = home.items.map((record) =>
      Object.defineProperty({ ...record }, 'name', { get: () => (read.add(record.id), record.name) }),
    );
    currentSearchIndex(home);
    read.clear();
    currentSearchIndex({ ...home, items: [...home.items, { ...home.items[0], id: 'added', name: 'Bolt 250b' }] });
    // Only the nine or so that the binary search compares it with.
    expect(read.size).toBeLessThanOrEqual(10);
  });
});

describe('emphasis', () => {
  const marked = (segments) => segments.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('');

  it.each([
    ['Écharpe', ['ech'], '[Éch]arpe'],
    ['Dad’s T-shirt', ["dad's", 'tshirt'], '[Dad’s] [T-shirt]'],
    ['손톱깎이', ['ㅅㅗㄴㅌ'], '[손톱]깎이'],
    ['Open pen', ['pen'], 'Open [pen]'],
    ['🧦 Straße', ['strasse'], '🧦 [Straße]'],
  ])('%s', (text, words, expected) => expect(marked(emphasize(text, words))).toBe(expected));

  it('cuts a memo around its match', () => {
    const memo = `${'Filler words here. '.repeat(20)}\nBehind the blue vase`;
    expect(marked(snippet(memo, ['vase']))).toBe('…the blue [vase]');
    expect(marked(snippet('No match in this one at all', ['vase']))).toBe('No match in this one at all');
  });
});
