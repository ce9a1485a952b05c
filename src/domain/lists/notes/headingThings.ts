import { isOfKind } from '../../vocabulary/readName';
import { type Entry, RANKS } from '../entry';
import { namesOneThing } from '../placeNames';
import { isPlural, mentionsThing, readOpening, subjectOf, wordsIn } from '../wording';

/** As many as there are sorts of camera. A word with more ("Bedding", "Cheese") heads a list of its sorts. */
const MOST_SORTS_OF_ONE_THING = 8;
const COLD_STORES = ['freezer', 'refrigerator'];
const SAYS_WHERE_OR_WHAT_FOR = /^(?:in|inside|on|under|behind|for|per|with) /i;
const SEVERAL_OR_A_HOLDER = /[&/,+]| and |(?:bag|box|case|kit|pouch)\b/i;
const LINES_THAT_SHOW_THE_SENSE = 10;

/** "Laptop" above its charger is owned too, where "Laptop" above a MacBook and "Tea" above Earl Grey only sort. */
function namesOwnedThing(heading: Entry, following: readonly Entry[]): boolean {
  const reading = readOpening(heading.text);
  const { thing } = reading;
  if (!thing || thing.isTheme || thing.members.length > MOST_SORTS_OF_ONE_THING) return false;
  if (!namesOneThing(heading.text) || COLD_STORES.some((kind) => isOfKind(reading, kind))) return false;
  if (SAYS_WHERE_OR_WHAT_FOR.test(heading.text)) return false;
  const end = following.findIndex(({ role, indent }) =>
    heading.holdsOnlyIndented ? indent <= heading.indent : role === 'container' || role === 'space',
  );
  const beneath = following.slice(0, end < 0 ? undefined : end).filter(({ role }) => role !== 'leftOut');
  if (beneath.some(({ line, text }) => line === heading.line || isOfKind(readOpening(text), thing.name))) return false;
  if (heading.rank === RANKS.bulleted) return true;
  // A section is more often a subject ("Water", "Knives", "Camera setup"), and its first line may be the thing itself.
  const isSubject =
    ['food', 'drinks'].some((kind) => isOfKind(reading, kind)) ||
    wordsIn(heading.text).some(isPlural) ||
    SEVERAL_OR_A_HOLDER.test(heading.text) ||
    subjectOf(heading.text).at(-1)?.owner !== thing;
  const first = beneath[0]?.text ?? '';
  return !isSubject && mentionsThing(first) && !readOpening(first).head?.isBrand;
}

/** Puts an item before each heading that is a belonging as well as a place. */
export const withThingsOfHeadings = (entries: readonly Entry[]): Entry[] =>
  entries.flatMap((entry, at): Entry[] =>
    entry.role === 'container' && namesOwnedThing(entry, entries.slice(at + 1, at + 1 + LINES_THAT_SHOW_THE_SENSE))
      ? [{ ...entry, role: 'item', isAlsoHeading: true }, entry]
      : [entry],
  );
