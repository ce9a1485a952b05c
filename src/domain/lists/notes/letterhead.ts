import { type Entry, RANKS, withLeftOut } from '../entry';

const MOST_LINES = 8;
export const MONTH = String.raw`(?:(?:jan|feb)(?:r?uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|(?:sept?|oct|nov|dec)(?:ember|ober)?)\.?`;
const DAY = String.raw`\d\d?(?:st|nd|rd|th)?(?: ?[-–] ?\d\d?)?`;
const DATE = new RegExp(
  String.raw`^(?:(?:${DAY} )?${MONTH} (?:${DAY},? )?\d{4}|${MONTH} ${DAY}|\d{1,4}([-/.])\d\d?\1\d{2,4})$`,
  'i',
);
const TIME = /^\d\d?:[0-5]\d$/;
const FIELD_OF_LETTERHEAD =
  /^(?:from|to|cc|owner|address|property|customer|insured|tenant|landlord|date of .{1,20}|(?:policy|job|claim) (?:no\.?|number|ref)): /i;
const NEVER_A_THING =
  /^(?:mon|tues|wednes|thurs|fri|satur|sun)day,? .{0,20}\d,? .{0,10}\d{4}$|^\d\d?:\d\d ?[ap]m$|^sign(?:ed|ature)(?: \(.{1,20}\))?:/i;

/** Leaves out what only says whose list it is and when: "Policy no: 4471", a date under the title, a place to sign. */
export function withLetterheadLeftOut(entries: readonly Entry[]): readonly Entry[] {
  const isAt = (at: number, pattern: RegExp) => pattern.test(entries[at]?.text ?? '');
  const isDateOfList = (at: number) =>
    isAt(at, TIME)
      ? isAt(at - 1, DATE)
      : isAt(at, DATE) && (entries[at - 1]?.role === 'leftOut' || isAt(at + 1, NEVER_A_THING) || isAt(at + 1, TIME));
  const isLetterhead = ({ role, rank, place, text }: Entry, at: number) =>
    role === 'item' &&
    rank === RANKS.plain &&
    !place &&
    (NEVER_A_THING.test(text) || (at < MOST_LINES && (FIELD_OF_LETTERHEAD.test(text) || isDateOfList(at))));
  return withLeftOut(entries, entries.filter(isLetterhead));
}
