import { type Entry, RANKS, withLeftOut } from '../entry';
import { holdsForMost, mentionsThing, namesThing } from '../wording';

const FEWEST_MARKED_THINGS = 10;
const SHARE_OF_MARKED_THINGS = 0.9;
const LABELLED_OR_NO_WORD = /: |^\P{L}{5,}$/u;

const isStray = ({ text }: Entry) =>
  (LABELLED_OR_NO_WORD.test(text) && !namesThing(text)) ||
  (/\d.*, \S+ /.test(text.slice(0, 100)) && !mentionsThing(text));

/** Where nearly every thing has a bullet or a row, a bare "Budget: 40" or a phone number is not one of them. */
export function withStrayLinesLeftOut(entries: readonly Entry[]): readonly Entry[] {
  const items = entries.filter(({ role }) => role === 'item');
  const isMarked = ({ rank, place }: Entry) => rank === RANKS.bulleted || place !== undefined;
  if (items.length < FEWEST_MARKED_THINGS || !holdsForMost(items, isMarked, SHARE_OF_MARKED_THINGS)) return entries;
  return withLeftOut(
    entries,
    items.filter((item) => !isMarked(item) && isStray(item)),
  );
}
