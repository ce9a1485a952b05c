import { type Entry, RANKS } from '../entry';
import { holdsForMost, namesThing } from '../wording';

const FEWEST_MARKED_THINGS = 10;
const SHARE_OF_MARKED_THINGS = 0.9;
const LABELLED_OR_NO_WORD = /: |^\P{L}{5,}$/u;

/** Where nearly every thing has a bullet or a row, a bare "Budget: 40" or a phone number is not one of them. */
export function withStrayLinesLeftOut(entries: readonly Entry[]): readonly Entry[] {
  const items = entries.filter(({ role }) => role === 'item');
  const isMarked = ({ rank, place }: Entry) => rank === RANKS.bulleted || place !== undefined;
  if (items.length < FEWEST_MARKED_THINGS || !holdsForMost(items, isMarked, SHARE_OF_MARKED_THINGS)) return entries;
  const strays = new Set(
    items.filter((item) => !isMarked(item) && LABELLED_OR_NO_WORD.test(item.text) && !namesThing(item.text)),
  );
  return entries.map((entry) => (strays.has(entry) ? { ...entry, role: 'leftOut' } : entry));
}
