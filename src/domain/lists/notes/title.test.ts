import { expect, it } from 'vitest';

import { previewOf, savedAs } from '../../../../tests/support/lists';

const INTRODUCTION =
  'I finally went through all of it at the weekend, and this is what was still worth keeping after ten years.';

it.each([
  [`A long overdue clear-out\n\n${INTRODUCTION}\n\n- Saw\n- File`, 'A long overdue clear-out'],
  [`# Odds and ends\n\n${INTRODUCTION}\n\n- Saw\n- File`, 'Odds and ends'],
  [`Sunday, May 31, 2015\n\n${INTRODUCTION}\n\n- Saw\n- File`, 'Sunday, May 31, 2015'],
  ['So here is what we found:\nSaw\nFile', 'So here is what we found'],
  ['**Total: 2 kg | $30**\n\n- Saw\n- File', 'Total: 2 kg | $30'],
])('makes no container of the opening of %j', (text, leftOut) => {
  expect(savedAs(text)).toEqual(['Storage: Saw', 'Storage: File']);
  expect(previewOf(text).leftOut[0].text).toBe(leftOut);
});

it.each([
  [`# Blue tub\n\n${INTRODUCTION}\n\n- Saw`, 'Storage/Blue tub: Saw'],
  [`# Shed\n\n${INTRODUCTION}\n\n- Saw`, 'Shed: Saw'],
  [`# Woodwork\n\n${INTRODUCTION}\n\n- Saw\n\n# Painting\n\n- Roller`, 'Storage/Woodwork: Saw'],
])('keeps a place that has an introduction in %j', (text, saved) => expect(savedAs(text)[0]).toBe(saved));

it.each([
  ['Things in the loft\n\nFan\nCot', 'Loft'],
  ['Stuff in our garage\n\nFan\nCot', 'Garage'],
  ['Pantry stock,\nUpdated 3 Nov,\nItem,Qty\nFan,1\nCot,1', 'Pantry'],
])('takes the room from the title of %j', (text, room) =>
  expect(savedAs(text)).toEqual([`${room}: Fan`, `${room}: Cot`]),
);
