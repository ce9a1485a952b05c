import { type Entry, RANKS } from '../entry';
import { holdsForMost, namesThing } from '../wording';

const FEWEST_MARKED_THINGS = 10;
const SHARE_OF_MARKED_THINGS = 0.9;

/** Where nearly every thing has a bullet or a row, a bare line that names nothing known is not one of them. */
export function withStrayLinesLeftOut(entries: readonly Entry[]): readonly Entry[] {
  const items = entries.filter(({ role }) => role === 'item');
  const isMarked = ({ rank, place }: Entry) => rank === RANKS.bulleted || place !== undefined;
  if (items.length < FEWEST_MARKED_THINGS || !holdsForMost(items, isMarked, SHARE_OF_MARKED_THINGS)) return entries;
  return entries.map((entry, at) => {
    const isAllOfItsSection = [entries[at - 1], entries[at + 1]].every((other) => !other || other.rank < RANKS.plain);
    const sharesLine = [entries[at - 1], entries[at + 1]].some((other) => other?.line === entry.line);
    const isStray =
      entry.role === 'item' &&
      !isMarked(entry) &&
      entry.opensParagraph &&
      !sharesLine &&
      !isAllOfItsSection &&
      !namesThing(entry.text);
    return isStray ? { ...entry, role: 'leftOut' } : entry;
  });
}
