import { expect, it } from 'vitest';

import { homeAfter, keyOf, savedAs, STARTER_HOME } from '../../../tests/support/lists';
import { keyOfPlace, NO_CORRECTIONS } from './corrections';
import { recallCorrections, withListRemembered } from './savedCorrections';

const NOTE = 'Shed:\nSaw\nOdds\nGlue\nCall Sam\nDen:\nSaw';
const CORRECTED = {
  ...NO_CORRECTIONS,
  text: NOTE,
  roles: { [keyOf(NOTE, 'Odds')]: 'container', [keyOf(NOTE, 'Call Sam')]: 'leftOut', [keyOf(NOTE, 'Saw')]: 'leftOut' },
};

const recalled = (saved, text) => recallCorrections(STARTER_HOME.spaces, withListRemembered([], saved), text);

it.each([
  CORRECTED,
  { ...NO_CORRECTIONS, text: 'Item,Location\nOar,Lakeside', placeRoles: { [keyOfPlace('Lakeside')]: 'container' } },
  { ...NO_CORRECTIONS, text: 'Item,Kind\nOar,Rack', meanings: { '0/kind': 'container' } },
])('changes nothing when $text is pasted again', (saved) => {
  const home = homeAfter(saved.text, saved);
  expect(homeAfter(saved.text, {}, home)).not.toBe(home);
  const pasted = `${saved.text.replaceAll('\n', '\r\n')}\r\n`;
  expect(homeAfter(pasted, recalled(saved, pasted), home)).toBe(home);
});

it('adds only the new lines of a note that has grown', () => {
  const text = `Attic:\nSaw\n${NOTE.replace('Glue', 'Glue\nPins')}`;
  const home = homeAfter(NOTE, CORRECTED);
  expect(savedAs(text, recalled(CORRECTED, text), home).slice(home.items.length)).toEqual([
    'Attic: Saw',
    'Shed/Odds: Pins',
  ]);
});

it.each(['', 'Shed:', 'Shed:\nSaw\nOdds', 'Attic:\nOdds\nFan\nRug'])('recalls nothing for %j', (text) =>
  expect(recalled(CORRECTED, text)).toEqual(NO_CORRECTIONS),
);

it('does not recall that a line was added again, or its category', () => {
  const key = keyOf(NOTE, 'Glue');
  const saved = { ...CORRECTED, addedAgain: { [key]: true }, categoryIds: { [key]: 'since deleted' } };
  expect(recalled(saved, NOTE)).toEqual({ ...NO_CORRECTIONS, roles: CORRECTED.roles });
});

it('keeps the three newest corrected lists, each once', () => {
  const lists = ['A', 'B', 'C', 'D', 'C'].map((text) => ({ ...CORRECTED, text }));
  const remembered = [...lists, { ...NO_CORRECTIONS, text: 'E' }].reduce(withListRemembered, []);
  expect(remembered.map(({ text }) => text)).toEqual(['C', 'D', 'B']);
});
