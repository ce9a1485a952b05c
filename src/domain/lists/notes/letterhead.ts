import { type Entry, isHeading, RANKS, withLeftOut } from '../entry';
import { splitQuantity } from '../quantities/inLines';
import { namesThing } from '../wording';
import { NAMES_A_LIST } from './title';

const MOST_LINES = 5;
const FIELD = /^[^:]{1,25}: /;
const REFERENCE = /^(?:date\b.{0,20}|.{1,20} (?:no\.?|number|ref)): /i;

const isAboutList = ({ role, text }: Entry) => role === 'leftOut' || NAMES_A_LIST.test(text) || FIELD.test(text);

const isSurelyThing = ({ rank, place, text }: Entry) =>
  !REFERENCE.test(text) &&
  (rank !== RANKS.plain || !!place || !!splitQuantity(text) || (namesThing(text) && !NAMES_A_LIST.test(text)));

/** Leaves out a first paragraph above the headings that only says whose list it is and what for: "Policy no: 4471". */
export function withLetterheadLeftOut(entries: readonly Entry[]): readonly Entry[] {
  const above = entries.slice(0, Math.max(0, entries.findIndex(isHeading)));
  const paragraph = above.filter(({ line }, at) => line === (above[0]?.line ?? 0) + at);
  const items = paragraph.filter(({ role }) => role === 'item');
  const isLetterhead = items.length <= MOST_LINES && paragraph.some(isAboutList) && !items.some(isSurelyThing);
  return isLetterhead ? withLeftOut(entries, items) : entries;
}
