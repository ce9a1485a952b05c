import { type Entry, RANKS, withLeftOut } from '../entry';
import { holdsForMost, mentionsThing, namesThing } from '../wording';

const FEWEST_MARKED_THINGS = 10;
const SHARE_OF_MARKED_THINGS = 0.9;
const LABELLED_OR_NO_WORD = /: |^\P{L}{5,}$/u;

const MONTH = String.raw`(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:\.|t|e|y|ch|il|ust|r?uary|[a-z]{1,3}ber)?`;
const DAY = String.raw`\d\d?(?:st|nd|rd|th)?(?: ?[-–] ?\d\d?)?`;
const DATE = new RegExp(
  String.raw`^(?:[a-z]{3,6}day,? )?(?:${DAY} ${MONTH}(?:,? \d{4})?|${MONTH} (?:${DAY}(?:,? \d{4})?|\d{4})|\d{1,4}([-/.])\d\d?\1\d{2,4})$`,
  'i',
);
const TIME_OR_SIGNATURE = /^\d\d?:\d\d(?: ?[ap]m)?$|^sign(?:ed|ature)\b.{0,20}:/i;

/** Leaves out the lines that are only a date, a time or a place to sign. */
export const withDatesLeftOut = (entries: readonly Entry[]): readonly Entry[] =>
  withLeftOut(
    entries,
    entries.filter(
      ({ role, rank, place, text }) =>
        role === 'item' && rank === RANKS.plain && !place && (DATE.test(text) || TIME_OR_SIGNATURE.test(text)),
    ),
  );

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
