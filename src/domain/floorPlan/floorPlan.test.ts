import fc from 'fast-check';
import { expect, it } from 'vitest';

import { SPACE_ICONS } from '../../content/spaceIcons';
import { thingCalled } from '../vocabulary/lexicon';
import { guessSpaceIcon } from './iconGuess';
import { layOutPlan, wallsOf } from './layout';
import { widthForName } from './nameSize';

const planOf = (widths) => layOutPlan(widths.map((width, id) => ({ id, width })));

it('leaves a plot empty where a wide space does not fit, and at the end', () => {
  expect(planOf([2, 1, 2]).filter(({ space }) => !space)).toEqual([
    { row: 0, column: 3, width: 1 },
    { row: 1, column: 2, width: 2 },
  ]);
  expect(planOf([2, 2])).toHaveLength(2);
});

it('gives any plan one front door, from which every room can be reached', () =>
  fc.assert(
    fc.property(fc.array(fc.constantFrom(1, 2), { minLength: 1, maxLength: 30, size: 'max' }), (widths) => {
      const plots = planOf(widths);
      const roomAt = (row, column) => plots.findLast((plot) => plot.row === row && plot.column <= column)?.space;
      const doors = wallsOf(plots).filter(({ opening }) => opening === 'door');
      const pairs = doors.map(({ row, column, side }) => [
        roomAt(row, column),
        side === 'top' ? roomAt(row - 1, column) : roomAt(row, column - 1),
      ]);
      const reached = new Set([undefined]);
      for (const room of reached)
        pairs
          .filter((pair) => pair.includes(room))
          .flat()
          .forEach((next) => reached.add(next));
      expect([doors.filter(({ isOuter }) => isOuter).length, reached.size - 1]).toEqual([1, widths.length]);
    }),
    { seed: 1 },
  ));

it.each([
  ['Bathroom', 'bath'],
  ['Upstairs bathroom', 'bath'],
  ['GARAGE', 'garage'],
  ['Kids’ room', 'single-bed'],
  ['Bedroom 2', 'double-bed'],
  ['Loft', 'attic'],
  ['Hall wardrobe', 'wardrobe'],
  ['Chest freezer', 'fridge'],
  ['Car', 'car'],
  ['Zorblax', 'home'],
  ['', 'home'],
])('gives %j the icon %s', (name, icon) => expect(guessSpaceIcon(name)).toBe(icon));

it('makes a new space wide only for a word that no small tile can hold', () =>
  expect(['Conservatory', 'Downstairs bathroom', 'Wohnzimmerschrank'].map(widthForName)).toEqual([1, 1, 2]));

it('ties icons only to entries that the vocabulary has', () =>
  expect(SPACE_ICONS.flatMap(({ suits }) => suits).filter((name) => !thingCalled(name))).toEqual([]));
