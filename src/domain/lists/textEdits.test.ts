import { expect, it } from 'vitest';

import { keyOf, savedAs, STARTER_HOME } from '../../../tests/support/lists';
import { NO_CORRECTIONS } from './corrections';
import { correctionsAfterEdit } from './textEdits';

const after = (corrections, ...texts) => ({
  ...corrections,
  ...correctionsAfterEdit(STARTER_HOME.spaces, { ...NO_CORRECTIONS, ...corrections }, texts),
});

it.each([
  [
    'a namesake is added above',
    'Den:\nPen\nShed:\nSaw\nOil',
    'Den:\nPen\nSaw\nShed:\nSaw\nOil',
    'Den: Pen|Den: Saw|Shed: Oil',
  ],
  ['a namesake above is removed', 'Den:\nSaw\nShed:\nSaw\nOil', 'Den:\nShed:\nSaw\nOil', 'Shed: Oil'],
  ['a namesake above is renamed', 'Den: Saw\nShed: Saw, Oil', 'Den: Old saw\nShed: Saw, Oil', 'Den: Old saw|Shed: Oil'],
  [
    'both ends change',
    'Pen\nRug\nSaw\nMat\nOil',
    'Ink\nPens\nRug\nSaw\nMat\nWax',
    'Storage: Ink|Storage: Pens|Storage: Rug|Storage: Mat|Storage: Wax',
  ],
  ['the line itself is mended', 'Pen\nSaw', 'Pen\nSaws x2', 'Storage: Pen'],
  ['the line is written anew', 'Pen\nSaw', 'Pen\nLadder', 'Storage: Pen'],
  [
    'the line gives way to two',
    'Pen\nInk\nSaw',
    'Pen\nInk\nLadder\nRope',
    'Storage: Pen|Storage: Ink|Storage: Ladder|Storage: Rope',
  ],
  ['its row is removed', 'Item,Room\nOil,Den\nSaw,Shed\nSaw,Den', 'Item,Room\nOil,Den\nSaw,Den', 'Den: Oil|Den: Saw'],
  ['a namesake’s row is put above', 'Item,Room\nSaw,Shed', 'Item,Room\nSaw,Den\nSaw,Shed', 'Den: Saw'],
  ['another thing joins its line', 'Shed: Oil, Saw, Wax', 'Shed: Oil, Wax, Rope', 'Shed: Oil|Shed: Wax|Shed: Rope'],
  ['it is mended as others move', 'Shed: Oil, Saw, Wax', 'Shed: Pen, Ink, Saws, Wax', 'Shed: Pen|Shed: Ink|Shed: Wax'],
  ['the line is removed', 'Shed:\nOil\nSaw\nWax', 'Shed:\nOil\nWax', 'Shed: Oil|Shed: Wax'],
])('keeps the last Saw, and nothing else, left out when %s', (_, before, edited, saved) => {
  const corrections = after({ roles: { [keyOf(before, 'Saw')]: 'leftOut' } }, before, edited);
  expect(savedAs(edited, corrections).join('|')).toBe(saved);
});

it.each([
  [
    ['Oil\nSaw', 'Oil\nRSaw', 'Oil\nRakeSaw', 'Oil\nRake\nSaw'],
    ['Storage: Oil', 'Storage: Rake'],
  ],
  [
    ['Oil\nSaw\nWax', 'OilSaw\nWax', 'Oil\nSaw\nWax'],
    ['Storage: Oil', 'Storage: Wax'],
  ],
])('keeps Saw left out through the keystrokes %j', (texts, saved) => {
  const start = { roles: { [keyOf(texts[0], 'Saw')]: 'leftOut' } };
  const corrections = texts.slice(1).reduce((each, text, at) => after(each, texts[at], text), start);
  expect(savedAs(texts.at(-1), corrections)).toEqual(saved);
});

it('keeps the role and the category of a line that is mended', () => {
  const text = 'Hammr\nOdds n ends\nGlue';
  const mended = text.replace('Hammr', 'Hammer x2').replace(' n ', ' and ');
  const corrections = {
    roles: { [keyOf(text, 'Odds n ends')]: 'container' },
    categoryIds: { [keyOf(text, 'Hammr')]: null },
  };
  const halfway = text.replace('Hammr', 'Hammer x2');
  expect(after(after(corrections, text, halfway), halfway, mended)).toMatchObject({
    roles: { [keyOf(mended, 'Odds and ends')]: 'container' },
    categoryIds: { [keyOf(mended, 'Hammer x2')]: null },
  });
});

const SHEET = 'Item,Room,Notes\nLamp,Office,x\nDesk,Office,y';
const CORRECTED = { roles: { [keyOf(SHEET, 'Lamp')]: 'leftOut' }, meanings: { '0/notes': 'leftOut' } };

it.each(['', ' \n', 'Item,Room,Notes\nLamp,Bedroom,serial 4411\nBed,Bedroom,oak'])(
  'ends the corrections when the list gives way to %j',
  (text) => expect(after(CORRECTED, SHEET, text)).toEqual(NO_CORRECTIONS),
);

it.each([40, 5001])('keeps the corrections when %i rows are added and taken away again', (length) => {
  const longer = SHEET + Array.from({ length }, (_, at) => `\nBolt ${at},Shed,`).join('');
  expect(savedAs(SHEET, after(after(CORRECTED, SHEET, longer), longer, SHEET))).toEqual(['Office: Desk']);
});

it.each([
  ['Saw', 'Pen\nRug'],
  ['Box 3: Oil, Saw, Wax', 'Box 4: Pen, Ink, Rug'],
  ['Item,Room\nSaw,Den', 'Item,Room\nPen,Den\nInk,Den\nRug,Den'],
  ['Den:\nSaw\nShed:\nOil', 'Den:\nPen\nInk\nShed:\nRug'],
])('passes no correction of the short list %j to one that is pasted over it', (text, other) =>
  expect(after({ roles: { [keyOf(text, 'Saw')]: 'leftOut' } }, text, other).roles).toEqual({}),
);
