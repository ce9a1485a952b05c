import { LIMITS } from '../../records/limits';
import type { Space } from '../../records/schemas';
import { thingCalled } from '../../vocabulary/lexicon';
import {
  mayHoldThings,
  mentionsContainerOrSpot,
  namesBoxOrCupboard,
  namesContainer,
  namesNumberedContainer,
  namesPartOfRoom,
  namesSpot,
  opensWithBoxNumber,
  PACKING_BOX,
} from '../containerNames';
import { type Entry, RANKS } from '../entry';
import { splitRemark } from '../itemFields';
import { isSurelyPlace, isTopicInCapitals, namesNothingButSpace, namesOneThing, namesTopic } from '../placeNames';
import { mayBePlace, namesPath, namesSpotAfterDash, roleOfHeading } from '../placePaths';
import { splitQuantity } from '../quantities/inLines';
import { endsInPlural, isInCapitals, namesAnyKind, namesThing } from '../wording';
import { headsAside, headsErrands } from './asides';
import type { NoteLine } from './noteLines';
import { mayHeadParagraph, namesLargeFurniture, type Note } from './survey';

/** It only announces the lines of the place above it. */
const ANNOUNCES_LIST =
  /^(?:the |full )?(?:contents?|contains|items|list|intro(?:duction)?|overview|about|contributing)$|^(?:(?:so|ok|and|now),? )?here(?:['’]s| is| are) | (?:the following|as follows)$/i;
const ANNOUNCES_LOOSE_THINGS = new RegExp(
  `^(?:loose|unboxed|(?:not (?:in )?|without |no )(?:a )?(?:${PACKING_BOX}|boxed|bag)(?:e?s)?)(?: items| things)?$`,
  'i',
);

export const isNamelessHeading = (text: string): boolean =>
  (ANNOUNCES_LIST.test(text) && !mentionsContainerOrSpot(text) && !/ in /.test(text)) ||
  ANNOUNCES_LOOSE_THINGS.test(text);

/** One space more is a slip of the thumb, or the padding of a list's numbers, unless the bullet changes with it. */
export const isAboveIndented = (line: NoteLine, next: NoteLine | undefined): boolean =>
  line.rank >= RANKS.prominent &&
  (next?.indent ?? 0) > line.indent + (line.bullet && line.bullet !== next?.bullet ? 0 : 1);

/** A sofa above a mattress only opens a paragraph of large things. */
const opensLargeThings = (text: string, next: NoteLine) =>
  !endsInPlural(text) && [text, next.text].every(namesLargeFurniture);

/** "Shed - top shelf" heads its paragraph. After a thing it says where that is, and in a run of its like it lists a box. */
export const headsSpotOfRoom = (
  spaces: readonly Space[],
  line: Pick<NoteLine, 'text' | 'opensParagraph'>,
  next: NoteLine | undefined,
): boolean =>
  line.opensParagraph && !!next && namesSpotAfterDash(spaces, line.text) && !namesSpotAfterDash(spaces, next.text);

/** A fridge above a microwave is owned, where one above milk holds it. */
const opensAppliances = (text: string, next: NoteLine) =>
  namesAnyKind(text, 'refrigerator') &&
  namesAnyKind(next.text, 'appliances', 'furniture') &&
  !namesContainer(next.text);

/** Whether a line with no mark of a heading is one, by its words and by the line after it. */
function readsAsHeading({ text, opensParagraph }: NoteLine, next: NoteLine, note: Note): boolean {
  const leadsParagraph = opensParagraph && !next.opensParagraph;
  const standsOut = isInCapitals(text) && !isInCapitals(next.text);
  // In the midst of a plain list, "Total Gym" and "IKEA KALLAX" are two more things.
  const isAmidThings = note.opensAsPlainList && !opensParagraph && /^(?!.*room).* /i.test(text) && !namesTopic(text);
  if (namesNothingButSpace(note.spaces, text)) return !isAmidThings;
  if (namesPath(note.spaces, text)) return true;
  if (headsSpotOfRoom(note.spaces, { text, opensParagraph }, next)) return true;
  if (opensAppliances(text, next)) return false;
  if (namesSpot(text)) return !namesSpot(next.text);
  if (namesNumberedContainer(text)) {
    const isSure =
      leadsParagraph || standsOut || note.hasNumberedContainers || (opensWithBoxNumber(text) && !note.opensAsPlainList);
    return isSure && !namesNumberedContainer(next.text);
  }
  if (note.hasNumberedContainers && opensWithBoxNumber(text) && !/^.\p{Ll}.*\d \p{Ll}/u.test(text))
    return !opensWithBoxNumber(next.text);
  if (note.hasLoneHeadings && opensParagraph && next.opensParagraph) return !(thingCalled(text) && namesOneThing(text));
  const isSetApart = leadsParagraph && note.hasParagraphs;
  if (isSetApart && note.hasLoneHeadings) return false;
  if (isSetApart) {
    const isLikeTheOthers = note.hasHeadedParagraphs && !opensLargeThings(text, next);
    return standsOut || isLikeTheOthers || mayHeadParagraph(note.spaces, text) || headsErrands(text);
  }
  return (
    standsOut && !isAmidThings && (mayBePlace(note.spaces, text) || namesBoxOrCupboard(text) || isTopicInCapitals(text))
  );
}

/** The blank line beneath a heading opens no paragraph of its own, nor does one between a bare room and a thing. */
function isFirstUnderHeading(
  { text, opensParagraph }: NoteLine,
  previous: NoteLine | undefined,
  { spaces, hasHeadedParagraphs }: Note,
): boolean {
  if (!previous || !opensParagraph) return false;
  if (previous.rank < RANKS.plain && previous.rank > 1) return previous.rank < RANKS.prominent || !hasHeadedParagraphs;
  const mayHead = mayHeadParagraph(spaces, text) || namesTopic(text);
  return !mayHead && namesThing(text) && namesNothingButSpace(spaces, previous.text);
}

/** "Back wall" and "Tools" right beneath "Garage" follow no other thing, and sort the room's. "Bike" there is a thing. */
const dividesRoomAbove = ({ text }: NoteLine, previous: NoteLine, { spaces }: Note) =>
  namesNothingButSpace(spaces, previous.text) &&
  (mayHoldThings(text) || namesPartOfRoom(text) || (namesTopic(text) && endsInPlural(text)));

const isSentences = (text: string) => text.length > LIMITS.containerName && /\p{Ll}{2}\.(?: |$)/u.test(text);

export function isHeadingLine(line: NoteLine, previous: NoteLine | undefined, next: NoteLine | undefined, note: Note) {
  if (line.rank < RANKS.prominent) return true;
  if (!next) return line.endsInColon && isSurelyPlace(note.spaces, line.text);
  if (splitRemark(line.text)[0].length > LIMITS.itemName) return false;
  if (line.endsInColon) return true;
  if (line.rank === RANKS.bulleted && splitRemark(line.text)[0].length > LIMITS.containerName) return false;
  // "Tools (6)" may count the lines beneath it, but "Saw (x6)" counts saws.
  if (
    splitQuantity(line.text) &&
    !(isAboveIndented(line, next) && namesContainer(line.text)) &&
    !/\(\d+(?: \p{L}+)?\)$/u.test(line.text)
  )
    return false;
  if (isAboveIndented(line, next)) return true;
  if (line.rank === RANKS.bulleted || isSentences(line.text)) return false;
  const followsPlainLine =
    !line.opensParagraph && previous?.rank === RANKS.plain && !dividesRoomAbove(line, previous, note);
  const endsIndentedLines = line.indent === previous?.indent && line.indent > next.indent + 1;
  const leadsBullets =
    next.rank === RANKS.bulleted && !endsIndentedLines && (!followsPlainLine || namesContainer(line.text));
  return (
    leadsBullets ||
    line.rank < Math.min(RANKS.plain, next.rank) ||
    readsAsHeading(isFirstUnderHeading(line, previous, note) ? { ...line, opensParagraph: false } : line, next, note)
  );
}

export function headingEntry(line: NoteLine, holdsOnlyIndented: boolean, { spaces }: Note): Entry {
  const standsOut = line.rank === RANKS.plain && isInCapitals(line.text) && !namesNumberedContainer(line.text);
  const rank = standsOut ? RANKS.prominent : line.rank;
  const opensAside = headsAside(line);
  const role = opensAside || isNamelessHeading(line.text) ? 'leftOut' : roleOfHeading(spaces, line.text);
  const endsContainer =
    opensAside || ANNOUNCES_LOOSE_THINGS.test(line.text) || line.opensParagraph || rank < RANKS.prominent;
  return { ...line, rank, role, holdsOnlyIndented, opensAside, endsContainer };
}
