import { namesContainer } from '../containerNames';
import { type Entry, isHeading, RANKS } from '../entry';
import { splitRemark } from '../itemFields';
import { namesTopic } from '../placeNames';
import { splitQuantity } from '../quantities/inLines';
import { holdsForMost, isPlural, mentionsThing, namesThing, wordsIn } from '../wording';

const NAMES_A_LIST =
  /\b(?:inventory|(?:check|pack)?list)\b(?! (?!of|for)[a-z]{3})|^(?:where|what)\b|^(?:item )?(?:names?|items?)$/i;
const SAYS_WHAT_IT_IS_FOR = /\b(?:stuff|things) (?:to|for) (?!the )\S+ \S/i;
const DATE =
  /^(?:(?:\d\w{0,3} )?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\.? (?:\d\d?,? )?\d{4}|\d{1,4}([-/.])\d\d?\1\d{2,4})$/i;
const NAMES_BELONGINGS = /\b(?:collection|belongings|possessions|packing|everything|all|stock|my|our|I|we)\b/i;

const MOST_WORDS_IN_FIRST_THING = 3;
const SHARE_OF_PLACED_ROWS = 0.25;

/** Above a blank line, "Toy rotation" and "Baby stuff for next time" are about things without being one. */
export function standsAboveList({ text, line, quantity }: Entry, next: Entry | undefined): boolean {
  const [lead] = splitRemark(text);
  if (quantity || splitQuantity(text) || next?.line === line + 1) return false;
  return (
    !namesThing(text) || namesTopic(lead) || (wordsIn(lead).length > MOST_WORDS_IN_FIRST_THING && !/\d/.test(lead))
  );
}

function isTitle(first: Entry, rest: readonly Entry[]): boolean {
  const [next] = rest;
  // A picture before the title is no bullet of the list.
  const hasPicture = /[\ud83c-\ud83e]/.test(first.bullet ?? '') && first.role === 'item' && next && isHeading(next);
  if (!next || first.role === 'space' || first.place || (first.rank === RANKS.bulleted && !hasPicture)) return false;
  if (NAMES_A_LIST.test(first.text)) return true;
  // "Moving boxes" is about containers, where "Hall cupboard" is one.
  const isAboutContainers = namesContainer(first.text);
  if (isAboutContainers && !wordsIn(first.text).some(isPlural)) return false;
  if (first.role === 'item')
    return isHeading(next) && (isAboutContainers || !mentionsThing(first.text) || standsAboveList(first, next));
  if (holdsForMost(rest, ({ place }) => !!place?.names[0], SHARE_OF_PLACED_ROWS) && !rest.some(isHeading)) return true;
  const headings = rest.filter(isHeading);
  const hasPeer = headings.some(({ rank, indent }) => rank <= first.rank && indent <= first.indent);
  return (
    !hasPeer &&
    (isHeading(next) ||
      SAYS_WHAT_IT_IS_FOR.test(first.text) ||
      (first.rank === 1 && (headings.length > 0 || NAMES_BELONGINGS.test(first.text))))
  );
}

/** Leaves out the first line if it names the whole list and not a place in it. */
export function withTitleLeftOut(entries: readonly Entry[]): readonly Entry[] {
  const [first, ...rest] = entries.filter(({ role }) => role !== 'leftOut');
  if (!first || !isTitle(first, rest)) return entries;
  const [second] = rest;
  const isSubtitle =
    second?.role === 'item' &&
    (DATE.test(second.text) || (NAMES_A_LIST.test(second.text) && isTitle(second, rest.slice(1))));
  return entries.map((entry) =>
    entry === first || (isSubtitle && entry === second) ? { ...entry, role: 'leftOut' } : entry,
  );
}
