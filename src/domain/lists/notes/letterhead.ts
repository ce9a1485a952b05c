import { type Entry, RANKS, withLeftOut } from '../entry';
import { namesDate, namesDayAndDate } from './dates';

const MOST_LINES = 8;
const TIME = /^\d\d?:[0-5]\d$/;
const FIELD_OF_LETTERHEAD =
  /^(?:from|to|cc|owner|address|property|customer|insured|tenant|landlord|date of .{1,20}|(?:policy|job|claim) (?:no\.?|number|ref)): /i;
const NEVER_A_THING = /^\d\d?:\d\d ?[ap]m$|^sign(?:ed|ature)(?: \(.{1,20}\))?:/i;

/** Leaves out what only says whose list it is and when: "Policy no: 4471", a date under the title, a place to sign. */
export function withLetterheadLeftOut(entries: readonly Entry[]): readonly Entry[] {
  const isAt = (at: number, pattern: RegExp) => pattern.test(entries[at]?.text ?? '');
  const isDateAt = (at: number) => namesDate(entries[at]?.text ?? '');
  const isNoThingAt = (at: number) => isAt(at, NEVER_A_THING) || namesDayAndDate(entries[at]?.text ?? '');
  const isDateOfList = (at: number) =>
    isAt(at, TIME)
      ? isDateAt(at - 1)
      : isDateAt(at) && (entries[at - 1]?.role === 'leftOut' || isNoThingAt(at + 1) || isAt(at + 1, TIME));
  const isLetterhead = ({ role, rank, place, text }: Entry, at: number) =>
    role === 'item' &&
    rank === RANKS.plain &&
    !place &&
    (isNoThingAt(at) || (at < MOST_LINES && (FIELD_OF_LETTERHEAD.test(text) || isDateOfList(at))));
  return withLeftOut(entries, entries.filter(isLetterhead));
}
