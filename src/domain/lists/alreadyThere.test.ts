import { expect, it } from 'vitest';

import { apply } from '../../../tests/support/homes';
import { homeAfter, keyOf, previewOf, savedAs } from '../../../tests/support/lists';
import { moveContainer, renameContainer } from '../rules/containers';
import { moveItems } from '../rules/items';
import { itemsToAdd } from './preview';
import { rowsByConcern, rowsOf } from './previewRows';

const KITCHEN = 'Kitchen:\nPan\nWok\nKettle\nSieve\nWhisk';
const LIST = `${KITCHEN}\nLapa:\nScissors\nTongs x2`;

const idOf = (records, name) => records.find((record) => record.name === name).id;
const later = (home, change) => change(home, { now: '2027-02-01T09:00:00.000Z', newId: () => 'later' });
const warningsOf = (...given) => rowsByConcern(rowsOf(previewOf(...given))).toCheck.map(({ item }) => item.warning);
const namesToAdd = (text, home) => itemsToAdd(previewOf(text, {}, home)).map(({ fields }) => fields.name);

const SAVED = homeAfter(LIST);
const lapa = idOf(SAVED.containers, 'Lapa');
const veranda = idOf(SAVED.spaces, 'Veranda');

it.each([
  ['a correction', homeAfter(LIST, { roles: { [keyOf(LIST, 'Lapa')]: 'leftOut' } }), 'Kitchen'],
  ['a new name for the container', later(SAVED, renameContainer(lapa, 'Braai box')), 'Kitchen › Braai box'],
  ['a move of the container', later(SAVED, moveContainer(lapa, veranda)), 'Veranda › Lapa'],
  [
    'a move of the things',
    later(
      SAVED,
      moveItems([idOf(SAVED.items, 'Scissors'), idOf(SAVED.items, 'Tongs')], { spaceId: veranda, containerId: null }),
    ),
    'Veranda',
  ],
])('changes nothing when a list is pasted again after %s, and says where the things are', (_, home, place) => {
  expect(homeAfter(LIST, {}, home)).toBe(home);
  expect(warningsOf(LIST, {}, home)).toEqual(Array(2).fill(`It is in ${place}, and stays so.`));
});

const RENAMED = apply(SAVED, renameContainer(lapa, 'Braai box'));

it('adds what is new in such a list, and what the user adds again, where the list has them', () => {
  const text = `${LIST}\nSkewers`;
  const addedAgain = { [keyOf(text, 'Scissors')]: true };
  expect(savedAs(text, { addedAgain }, RENAMED).slice(SAVED.items.length)).toEqual([
    'Kitchen/Lapa: Scissors',
    'Kitchen/Lapa: Skewers',
  ]);
});

it('names a difference in quantity beside the place', () =>
  expect(warningsOf(LIST.replace('x2', 'x3'), {}, RENAMED)[1]).toBe(
    'It is in Kitchen › Braai box as ×2, and stays so.',
  ));

it.each([
  ['the same things for another room', KITCHEN, KITCHEN.replace('Kitchen', 'Cabin'), 5],
  ['the list again, with a second of one thing', LIST, `${LIST}\nOffice:\nScissors`, 1],
  ['a part of the list, with a namesake', `${LIST}\nSkewers\nApron\nCoals`, `${KITCHEN}\nScissors`, 1],
  ['a few things, one of them in another room', 'Shed:\nSaw\nAxe\nRake', 'Shed:\nSaw\nAxe\nGarage:\nRake', 1],
])('adds %s', (_, saved, pasted, count) => expect(namesToAdd(pasted, homeAfter(saved))).toHaveLength(count));

it('takes no namesake that was recorded apart from the list for one of its things', () => {
  const withScissors = homeAfter('Office:\nScissors');
  const earlier = withScissors.items.map((item) => ({ ...item, updatedAt: '2026-05-01T09:00:00.000Z' }));
  const home = homeAfter(KITCHEN, {}, { ...withScissors, items: earlier });
  expect(namesToAdd(`${KITCHEN}\nScissors`, home)).toEqual(['Scissors']);
});
