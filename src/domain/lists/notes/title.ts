import { mentionsAnyHolder, namesContainer } from '../containerNames';
import { type Entry, isHeading, RANKS, withLeftOut } from '../entry';
import { splitRemark } from '../itemFields';
import { isPicture } from '../markup/bullets';
import { mayBeRoom, namesKindOf, namesNothingButSpace, namesTopic } from '../placeNames';
import { splitQuantity } from '../quantities/inLines';
import { holdsForMost, isPlural, mentionsThing, namesThing, takeUntil, wordsIn } from '../wording';
import { namesDayAndDate } from './dates';
import { isLong } from './sentences';

const NAMES_A_LIST =
  /\b(?:inventory|household contents|(?:check|pack)?list)\b(?! (?!of|for)[a-z]{3})|^(?:where|what)\b|^(?:item )?(?:names?|items?)$/i;
const SAYS_WHAT_IS_LISTED = /\b(?:stuff|things) (?:to|for) (?!the )\S+ \S|\b(?:I|we) (?:have|own)$/i;
const THINGS_IN_A_PLACE = /^(?:things|stuff|items|everything) in (?:the|my|our) (.{1,40})$/i;
const NAMES_BELONGINGS = /\b(?:collection|belongings|possessions|packing|everything|all|stock|my|our|I|we)\b/i;

const FEWEST_SORTS_UNDER_TITLE = 6;
const MOST_WORDS_IN_FIRST_THING = 3;
const SHARE_OF_PLACED_ROWS = 0.25;

export const namesList = (text: string): boolean => NAMES_A_LIST.test(text);

const namesThingsInRoom = (text: string) => namesNothingButSpace([], THINGS_IN_A_PLACE.exec(text)?.[1] ?? '');

/** Above a blank line, "Toy rotation" and "Baby stuff for next time" are about things without being one. */
export function standsAboveList({ text, line, quantity }: Entry, next: Entry | undefined): boolean {
  const [lead] = splitRemark(text);
  if (quantity || splitQuantity(text) || next?.line === line + 1) return false;
  return (
    !namesThing(text) || namesTopic(lead) || (wordsIn(lead).length > MOST_WORDS_IN_FIRST_THING && !/\d/.test(lead))
  );
}

/** "Music gear" alone above a paragraph, or "Tools" hard upon a hammer and a saw. */
function namesSubjectOfList({ text, line }: Entry, rest: readonly Entry[]): boolean {
  const [next = 0, afterNext] = rest.slice(0, 2).map((entry) => entry.line);
  if (next > line + 1 && afterNext === next + 1 && namesTopic(text.split(' for ')[0] ?? '')) return true;
  return (
    rest.length >= FEWEST_SORTS_UNDER_TITLE &&
    namesTopic(text) &&
    namesKindOf(text, rest.slice(0, 2 * FEWEST_SORTS_UNDER_TITLE))
  );
}

const hasPeer = (first: Entry, rest: readonly Entry[]) =>
  rest.some((entry) => isHeading(entry) && entry.rank <= first.rank && entry.indent <= first.indent);

function isTitle(first: Entry, rest: readonly Entry[]): boolean {
  const [next] = rest;
  // A picture before the title is no bullet of the list.
  const isPictured = isPicture(first.bullet) && first.role === 'item' && next && isHeading(next);
  if (!next || first.role === 'space' || first.place || (first.rank === RANKS.bulleted && !isPictured)) return false;
  if (namesList(first.text) || (first.role === 'item' && namesThingsInRoom(first.text))) return true;
  // "Moving boxes" is about containers, where "Hall cupboard" is one.
  const isAboutContainers = namesContainer(first.text);
  if (isAboutContainers && !wordsIn(first.text).some(isPlural)) return false;
  if (first.role === 'item') {
    const isAboveHeading =
      isHeading(next) && (isAboutContainers || !mentionsThing(first.text) || standsAboveList(first, next));
    return isAboveHeading || namesSubjectOfList(first, rest);
  }
  if (holdsForMost(rest, ({ place }) => !!place?.names[0], SHARE_OF_PLACED_ROWS) && !rest.some(isHeading)) return true;
  return (
    !hasPeer(first, rest) &&
    (isHeading(next) ||
      SAYS_WHAT_IS_LISTED.test(first.text) ||
      (first.rank === 1 && (rest.some(isHeading) || NAMES_BELONGINGS.test(first.text))))
  );
}

/** A place has its things beneath it, where a title has a few words about them first. */
function isAboveIntroduction(first: Entry, entries: readonly Entry[]): boolean {
  if (first.role !== 'container' || first.endsInColon) return false;
  const below = entries.slice(entries.indexOf(first) + 1);
  const mayBePlace = !!first.place || mentionsAnyHolder(first.text) || mayBeRoom(first.text);
  const introduction = takeUntil(below, ({ role }) => role !== 'leftOut');
  return !mayBePlace && !hasPeer(first, below) && introduction.some(({ isProse, text }) => isProse && isLong(text));
}

function findTitle(entries: readonly Entry[]): readonly Entry[] {
  const kept = entries.filter(({ role }) => role !== 'leftOut');
  const dateline = kept.slice(0, 1).filter(({ text }) => namesDayAndDate(text));
  const [first, second, ...rest] = kept.slice(dateline.length);
  if (!first || !second || !(isTitle(first, [second, ...rest]) || isAboveIntroduction(first, entries))) return dateline;
  const hasSubtitle = second.role === 'item' && namesList(second.text) && isTitle(second, rest);
  return [...dateline, first, ...(hasSubtitle ? [second] : [])];
}

/** Leaves out the first line if it names the whole list and not a place in it. */
export const withTitleLeftOut = (entries: readonly Entry[]): readonly Entry[] =>
  withLeftOut(entries, findTitle(entries));
