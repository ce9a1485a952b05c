import type { Space } from '../../records/schemas';
import { RANKS } from '../entry';
import { namesNothingButSpace, spaceCalled } from '../placeNames';
import { spacePathOf } from '../placePaths';
import type { LineWithDetails } from './remarks';

export const MONTH = String.raw`(?:(?:jan|feb)(?:r?uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|(?:sept?|oct|nov|dec)(?:ember|ober)?)\.?`;
const DAY = String.raw`\d\d?(?:st|nd|rd|th)?(?: ?[-–] ?\d\d?)?`;
const DATE = String.raw`(?:${DAY} )?${MONTH} (?:${DAY},? )?\d{4}|${MONTH} ${DAY}|\d{1,4}(?<mark>[-/.])\d\d?\k<mark>\d{2,4}`;
const ONLY_DATE = new RegExp(`^(?:${DATE})$`, 'i');

const SAYS_WHEN = '(?:as (?:of|at)|(?:last )?(?:updated|checked))';
/** A "Storage unit 2014" has a number, and "Bedroom 2 May 2024" may be the second bedroom. */
const DATE_AT_END = new RegExp(
  String.raw`(?:,| [-–—])? \(?(?<!(?:unit|locker|storage|^room) (?=\d)|^(?:bed|bath)room (?=[1-4] ))(?<when>(?:${SAYS_WHEN} )?(?:${DATE}|${DAY} ${MONTH}|20[0-3]\d)|${SAYS_WHEN} (?:${MONTH}|\d\d?[/.]\d\d?))\)?$`,
  'i',
);
const LABELS_BOX = / (?:stuff|things|items) /i;
const LONGEST_DATED_ROOM = 80;

export const namesDate = (text: string): boolean => ONLY_DATE.test(text);

export const namesDayAndDate = (text: string): boolean =>
  /^(?:mon|tues|wednes|thurs|fri|satur|sun)day,? .{0,20}\d,? .{0,10}\d{4}$/i.test(text);

/** "Kitchen 2024" and "Pantry stock (as of 3 Nov)" head the home's own rooms. The date becomes a detail of the line. */
export function withDateOffRoom<Line extends LineWithDetails>(spaces: readonly Space[], line: Line): Line {
  // Amid other lines, "Garden June 2019" is an album.
  const mayHead = line.rank < RANKS.plain || (line.rank === RANKS.plain && (line.opensParagraph || line.endsInColon));
  const isCandidate = mayHead && !LABELS_BOX.test(line.text) && line.text.length <= LONGEST_DATED_ROOM;
  const dated = isCandidate && !spaceCalled(spaces, line.text) && DATE_AT_END.exec(line.text);
  if (!dated) return line;
  const [room, inside] = spacePathOf(spaces, line.text.slice(0, dated.index));
  if (!room || inside || !namesNothingButSpace(spaces, room)) return line;
  return { ...line, text: room, details: [{ ...line, text: dated.groups?.when ?? '' }, ...line.details] };
}
