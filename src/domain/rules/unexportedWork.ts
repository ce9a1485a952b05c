import { addMonths } from 'date-fns/addMonths';

import type { Snapshot } from '../records/snapshot';
import { dayOf } from '../text/dates';

const CHANGES_WORTH_A_BACKUP = 30;

/** What no backup holds yet: how many records have changed, and when the first of them did, in milliseconds. */
export interface UnexportedWork {
  changes: number;
  since: number | null;
}

export const NO_UNEXPORTED_WORK: UnexportedWork = { changes: 0, since: null };

/** When the records that carry a date last changed, earliest first. */
export const timesOfWork = ({ items, posts }: Snapshot): number[] =>
  [...items, ...posts]
    .map(({ updatedAt }) => Date.parse(updatedAt))
    .filter(Number.isFinite)
    .sort((a, b) => a - b);

const countOwnRecords = ({ items, plans, checklistItems, posts }: Snapshot) =>
  items.length + plans.length + checklistItems.length + posts.length;

/** For a home of which no export is known. */
export function allWorkIn(home: Snapshot): UnexportedWork {
  const changes = countOwnRecords(home);
  // A large home is due whatever its dates, so they are not read at start-up.
  return { changes, since: (changes < CHANGES_WORTH_A_BACKUP && timesOfWork(home)[0]) || null };
}

/** A change counts once, or once for each record that it adds: a pasted list is a lot of work. */
export function withChange(work: UnexportedWork, before: Snapshot, after: Snapshot, now: number): UnexportedWork {
  const added = countOwnRecords(after) - countOwnRecords(before);
  return { changes: work.changes + Math.max(1, added), since: work.since ?? now };
}

export const isBackupDue = (home: Snapshot, { changes, since }: UnexportedWork, today: string): boolean =>
  countOwnRecords(home) > 0 &&
  (changes >= CHANGES_WORTH_A_BACKUP || (since !== null && dayOf(addMonths(since, 1)) <= today));
