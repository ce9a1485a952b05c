import { expect, it } from 'vitest';

import { homeAfter, keyOf } from '../../../tests/support/lists';
import { keyOfPlace, NO_CORRECTIONS } from './corrections';
import { BLANK_LIST_FORM } from './preview';
import { recallCorrections, withCorrectionsSaved } from './savedCorrections';

const NOTE = 'Shed:\nSaw\nOdds\nGlue\nOld rake\nDen:\nSaw';
const formOf = (text, more = {}) => ({ ...BLANK_LIST_FORM, text, ...more });
const CORRECTED = formOf(NOTE, { roles: { [keyOf(NOTE, 'Odds')]: 'container', [keyOf(NOTE, 'Old rake')]: 'leftOut' } });

const recalled = (saved, pasted) => recallCorrections(withCorrectionsSaved([], saved), pasted);

it.each([
  CORRECTED,
  formOf('Item,Location\nOar,Lakeside', { placeRoles: { [keyOfPlace('Lakeside')]: 'container' } }),
  formOf('Item,Kind\nOar,Rack', { meanings: { '0/kind': 'container' } }),
])('changes nothing when $text is pasted again', (saved) => {
  const home = homeAfter(saved.text, saved);
  expect(homeAfter(saved.text, {}, home)).not.toBe(home);
  const pasted = `\ufeff${saved.text.replaceAll('\n', '\r\n')}\r\n`;
  expect(homeAfter(pasted, recalled(saved, formOf(pasted)), home)).toBe(home);
});

it.each([
  ['a line replaced', formOf(NOTE.replace('Old rake', 'New rake'))],
  ['the same things in another room', formOf(NOTE.replace('Shed', 'Attic'))],
  ['a part of the list', formOf('Shed:\nSaw\nOdds\nGlue\nOld rake')],
  ['the list for another place', formOf(NOTE, { spaceId: 'cabin' })],
  ['the list with a correction of its own', formOf(NOTE, { roles: { [keyOf(NOTE, 'Glue')]: 'leftOut' } })],
])('recalls nothing for %s', (_, pasted) => expect(recalled(CORRECTED, pasted)).toBeUndefined());

it.each([{}, { spaceId: 'shed', containerId: 'tub' }])('recalls a container’s list opened from %j', (place) =>
  expect(recalled({ ...CORRECTED, spaceId: 'shed', containerId: 'tub' }, formOf(NOTE, place)).roles).toEqual(
    CORRECTED.roles,
  ),
);

it('does not recall that a line was added again, or its category', () => {
  const key = keyOf(NOTE, 'Glue');
  const saved = { ...CORRECTED, addedAgain: { [key]: true }, categoryIds: { [key]: 'since deleted' } };
  expect(recalled(saved, formOf(NOTE))).toEqual({ ...NO_CORRECTIONS, roles: CORRECTED.roles });
});

it('keeps the twenty newest corrected lists, each once', () => {
  const lists = Array.from({ length: 21 }, (_, at) => ({ ...CORRECTED, text: `Box ${at}` }));
  const saved = [...lists, lists[20], formOf('Rug')].reduce(withCorrectionsSaved, []);
  expect(lists.map(({ text }) => !!recallCorrections(saved, formOf(text)))).toEqual([false, ...Array(20).fill(true)]);
});
