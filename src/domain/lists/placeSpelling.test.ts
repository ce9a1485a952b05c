import { expect, it } from 'vitest';

import { homeAfter, previewOf, savedAs } from '../../../tests/support/lists';
import { keyOfPlace } from './corrections';
import { itemsToAdd } from './preview';

const sheetOf = (label, places) =>
  [`Item\t${label}`, ...places.map((place, at) => `Bolt M${at + 4}\t${place}`)].join('\n');
const placesOf = (text, home) => [...new Set(savedAs(text, {}, home).map((saved) => saved.split(': ')[0]))];

it.each([
  ['Box', ['Box 1', 'box #1', 'Box 01', 'BOX1', 'Box no. 1', 'Box-1', '1'], 'Storage/Box 1'],
  ['Box', ['Shelf A-1', 'shelf a1', 'Shelf A 1'], 'Storage/Shelf A-1'],
  ['Room', ['Kids room', "Kid's room", 'Kids’ Room', 'the kids rm'], 'Kids room'],
  ['Room', ['Livingroom', 'Living room', 'Living rm.'], 'Living room'],
  ['Room', ['Bedroom #2', 'Bedroom 2'], 'Bedroom #2'],
])('takes the spellings under %s, %j, for one place, also the second time', (label, spellings, place) => {
  const text = sheetOf(label, spellings);
  expect(placesOf(text)).toEqual([place]);
  expect(itemsToAdd(previewOf(text, {}, homeAfter(text)))).toEqual([]);
});

it('keeps places apart that only look alike', () => {
  const boxes = [
    'Bin 12',
    'Bin 1-2',
    'Bin 1',
    'Bin 10',
    'Bin 1.05',
    'Bin 1.5',
    'Bin 1A',
    'On the desk',
    'In the desk',
    'Clothes 00',
    'Clothes 0',
    'C books',
    'C++ books',
  ];
  expect(placesOf(sheetOf('Box', boxes))).toEqual(boxes.map((box) => `Storage/${box}`));
});

it('reuses the home’s places under another spelling of a heading', () =>
  expect(placesOf('Livingroom:\nBox #03:\nVase', homeAfter('Living room:\nBox 3:\nRug'))).toEqual([
    'Living room/Box 3',
  ]));

it('keeps a room’s initials in capitals', () => expect(placesOf(sheetOf('Room', ['MBR']))).toEqual(['MBR']));

it('corrects all the spellings of a place at once', () =>
  expect(
    savedAs(sheetOf('Location', ['Unit 4', 'unit #4']), { placeRoles: { [keyOfPlace('Unit 4')]: 'space' } }),
  ).toEqual(['Unit 4: Bolt M4', 'Unit 4: Bolt M5']));
