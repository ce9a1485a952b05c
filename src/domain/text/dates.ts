import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import type { Plan } from '../records/schemas';

// A day is `YYYY-MM-DD` on the local calendar and a month `YYYY-MM`. Neither passes through UTC.

export const dayOf = (moment: Date): string => formatISO(moment, { representation: 'date' });
export const timeOf = (moment: Date): string => format(moment, 'HH:mm');
export const monthOf = (day: string): string => day.slice(0, 7);

/** Noon by default, because some places skip midnight when their clocks change. */
export const momentOf = (day: string, time = '12:00'): Date => parseISO(`${day}T${time}`);

/** A version 1 document may hold an offset that no clock has, such as +09:99. The time is then read as local. */
export function momentOfInstant(instant: string): Date {
  const moment = parseISO(instant);
  return isValid(moment) ? moment : parseISO(instant.slice(0, 'YYYY-MM-DDTHH:mm'.length));
}

/** Today, or tomorrow if the clocks change today: a day on which every time exists, with the offset now in force. */
export function dayWithEveryTime(now: Date): string {
  const isWhole = differenceInMinutes(startOfDay(addDays(now, 1)), startOfDay(now)) === 24 * 60;
  return dayOf(isWhole ? now : addDays(now, 1));
}

export const shortDate = (moment: Date | number): string => format(moment, 'EEE, MMM d, yyyy');
export const shortDay = (day: string): string => shortDate(momentOf(day));
export const longDay = (day: string): string => format(momentOf(day), 'EEEE, MMMM d, yyyy');
export const monthName = (month: string): string => format(momentOf(`${month}-01`), 'MMMM yyyy');

export const shiftMonth = (month: string, step: number): string =>
  monthOf(dayOf(addMonths(momentOf(`${month}-01`), step)));

const STEPS = {
  weekly: (day: Date) => addDays(day, 7),
  monthly: (day: Date) => addMonths(day, 1),
  yearly: (day: Date) => addYears(day, 1),
};

export const nextDay = (day: string, repeat: Exclude<Plan['repeat'], 'none'>): string =>
  dayOf(STEPS[repeat](momentOf(day)));

/** A month in rows of seven from Sunday, with null for the cells outside it. */
export function weeksOf(month: string): (string | null)[][] {
  const start = momentOf(`${month}-01`);
  const cells = [
    ...Array<null>(start.getDay()).fill(null),
    ...eachDayOfInterval({ start, end: endOfMonth(start) }).map(dayOf),
  ];
  return Array.from({ length: Math.ceil(cells.length / 7) }, (_, week) =>
    Array.from({ length: 7 }, (__, weekday) => cells[week * 7 + weekday] ?? null),
  );
}

/** "today", "3 days ago", "2 years ago". */
export function howLongAgo(time: number, today: string): string {
  const days = differenceInCalendarDays(momentOf(today), time);
  return days > 0
    ? formatDistanceStrict(addDays(momentOf(today), -days), momentOf(today), { addSuffix: true })
    : 'today';
}
