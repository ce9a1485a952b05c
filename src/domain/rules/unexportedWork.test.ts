import { expect, it } from 'vitest';

import { homeOf } from '../../../tests/support/homes';
import { allWorkIn, isBackupDue, NO_UNEXPORTED_WORK, withChange } from './unexportedWork';

const START = new Date(2027, 0, 6, 12).getTime();
const withItems = (count) => homeOf(Array(count).fill('Bolt'));
const afterEdits = (count) =>
  Array(count)
    .fill(0)
    .reduce((work) => withChange(work, withItems(1), withItems(1), START), NO_UNEXPORTED_WORK);

it.each([
  [29, '2027-02-05', false],
  [30, '2027-01-06', true],
  [1, '2027-02-06', true],
  [0, '2030-01-01', false],
])('with %i changes, on %s a backup is due: %s', (changes, today, due) =>
  expect(isBackupDue(withItems(1), afterEdits(changes), today)).toBe(due),
);

it('counts each item of a pasted list, and asks for no backup of nothing', () => {
  const work = withChange(NO_UNEXPORTED_WORK, withItems(0), withItems(30), START);
  expect([30, 0].map((count) => isBackupDue(withItems(count), work, '2027-01-06'))).toEqual([true, false]);
});

it('takes all of a home for unexported when nothing is known of it', () =>
  expect(allWorkIn(withItems(2))).toEqual({ changes: 2, since: Date.parse('2027-01-01T09:00:00Z') }));
