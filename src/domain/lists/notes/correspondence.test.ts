import { expect, it } from 'vitest';

import { previewOf, savedAs } from '../../../../tests/support/lists';

const LIST = 'Garage:\n- Drill\n- 2 x ladders';
const SAVED = ['Garage: Drill', 'Garage: ladders ×2'];
const quoted = (text) => text.replace(/^/gm, '> ').replace(/ $/gm, '');

it.each([
  [
    'a reply',
    `Thanks, got it!\n\nOn Sun, 10 Jan 2027 at 16:15, A <a@example.com> wrote:\n${quoted(`Hi,\n\n${LIST}\n`)}`,
  ],
  ['a quoted shared list', quoted('Garage · 2 items\n\nGarage:\n• Drill\n• ladders ×2')],
  ['a mail’s header', `From: A\nSent: Sunday, January 10, 2027 4:15 PM\nTo: B\nSubject: list\n\nHi there,\n\n${LIST}`],
  ['a forwarded mail', `---------- Forwarded message ---------\nFrom: A\nDate: Sun, Jan 10\n\n${LIST}`],
  [
    'a long signature',
    `${LIST}\n\nLove,\nAunt\n\nFull Name\nSenior Accountant | Firm & Co\n555-0142\n\nSent from my phone`,
  ],
  ['a chat’s joiners', 'Garage\n•\u2060  \u2060Drill\n•\u2060  \u20602 x ladders'],
  ['a chat’s numbers', 'Garage\n 1.\u2060 \u2060Drill\n 2.\u2060 \u20602 x ladders'],
  [
    'a chat’s notices and replies',
    [
      'Garage:\nDrill <This message was edited>\n2 x ladders',
      '\u200eimage omitted',
      'This message was deleted',
      'ok got it',
      'thanks x',
    ]
      .map((message) => `[10/01/2027, 18:02:11] A: ${message}`)
      .join('\n'),
  ],
  ['a page’s date and time', 'Garage contents\n10 January 2027\n15:42\n\nDrill\n2 x ladders'],
  ['a picture’s place', `${LIST}\n\ufffc`],
  [
    'words above a shared list',
    'Hi love, here is the list\nHere you go\n\nGarage · 2 items\n\nGarage:\n• Drill\n• ladders ×2',
  ],
])('saves only the list, with %s', (_, text) => expect(savedAs(text)).toEqual(SAVED));

it('keeps a long bullet that opens with a thing and goes on about it', () =>
  expect(
    savedAs(
      `${LIST}\n- Grandad's very old hand-cranked drill that he brought over by ship in 1952 with the box and the bits`,
    ).at(-1),
  ).toMatch(/^Garage: Grandad's very old hand-cranked drill .*bits}$/));

it('takes the last line of a toggle for no heading', () =>
  expect(previewOf('## Garage\n\n- Toolbox\n\n    Hammer\n\n    Pliers\n\n- Bike pump').leftOut).toEqual([]));

it('keeps a list that follows a greeting on its line', () =>
  expect(savedAs("Hi, here's the list: tent, stove, lantern, sleeping bags")).toHaveLength(4));

it('leaves out the old list that is quoted beneath a new one', () =>
  expect(savedAs(`${LIST}\n\n${quoted(`${LIST}\n- Mower\n- Rake\n- Hose`)}`)).toEqual(SAVED));
