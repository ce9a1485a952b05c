import { mentionsAnyHolder, namesPartOfRoom, namesSpot } from '../containerNames';
import { type Entry, isHeading, RANKS } from '../entry';
import { namesOneThing } from '../placeNames';
import { isPlural, mentionsThing, namesAnyKind, readOpening, subjectOf, takeUntil, wordsIn } from '../wording';

const MOST_SORTS_OF_ONE_THING = 8;
const LINES_THAT_SHOW_THE_SENSE = 10;

/** "Laptop" above its charger is owned too, where "Laptop" above a MacBook, "Bedding" and "Per tent" only sort. */
function namesOwnedThing({ text, line, rank, indent, holdsOnlyIndented }: Entry, following: readonly Entry[]): boolean {
  if (rank < RANKS.prominent) return false;
  const { thing } = readOpening(text);
  if (!thing || thing.isTheme || thing.members.length > MOST_SORTS_OF_ONE_THING || !namesOneThing(text)) return false;
  if (
    namesAnyKind(text, 'freezer', 'refrigerator') ||
    mentionsAnyHolder(text) ||
    namesSpot(text) ||
    namesPartOfRoom(wordsIn(text).at(-1) ?? '') ||
    /^(?:for|per|\S+s (?:and|&)) /i.test(text)
  )
    return false;
  const section = takeUntil(following, (entry) => (holdsOnlyIndented ? entry.indent <= indent : isHeading(entry)));
  const beneath = section.filter(({ role }) => role !== 'leftOut');
  if (beneath.some((entry) => entry.line === line || namesAnyKind(entry.text, thing.name))) return false;
  if (rank === RANKS.bulleted) return true;
  // A section is more often a subject or a holder ("Water", "Wash bag"), and a brand beneath it may be the thing itself.
  if (namesAnyKind(text, 'food', 'drinks') || /[&/,+]| and |(?:bag|box|case|chest|kit|pouch|rack)\b/i.test(text))
    return false;
  if (wordsIn(text).some(isPlural) || subjectOf(text).at(-1)?.owner !== thing) return false;
  return beneath.slice(0, 1).some((first) => mentionsThing(first.text) && !readOpening(first.text).head?.isBrand);
}

/** Puts an item before each heading that is a belonging as well as a place. */
export const withThingsOfHeadings = (entries: readonly Entry[]): Entry[] =>
  entries.flatMap((entry, at): Entry[] =>
    entry.role === 'container' && namesOwnedThing(entry, entries.slice(at + 1, at + 1 + LINES_THAT_SHOW_THE_SENSE))
      ? [{ ...entry, role: 'item', isAlsoHeading: true }, entry]
      : [entry],
  );
