import { LIMITS } from '../../records/limits';
import type { Space } from '../../records/schemas';
import { type Entry, RANKS } from '../entry';
import { splitRemark } from '../itemFields';
import {
  isSurelyPlace,
  isTopicInCapitals,
  mayBePlace,
  namesContainer,
  namesNothingButSpace,
  namesNumberedContainer,
  roleOfHeading,
} from '../placeNames';
import { splitQuantity } from '../quantities';
import { holdsForMost, isInCapitals } from '../wording';
import type { NoteLine } from './markup';

const ASIDE = /^(?:(?:\w+ )?(?:tips|reminders)|notes?|to.?dos?|links|references|resources|table of contents)$/i;

/** How a note is laid out as a whole. */
export interface Note {
  spaces: readonly Space[];
  hasParagraphs: boolean;
  /** Whether most paragraphs open with a place, so that the others do too. */
  hasHeadedParagraphs: boolean;
  hasNumberedContainers: boolean;
}

export function surveyNote(spaces: readonly Space[], lines: readonly NoteLine[]): Note {
  const openers = lines.filter(({ opensParagraph }, at) => opensParagraph && lines[at + 1]?.opensParagraph === false);
  const isBarePlace = ({ rank, endsInColon, text }: NoteLine) =>
    rank === RANKS.plain && !endsInColon && !isInCapitals(text) && mayBePlace(spaces, text);
  return {
    spaces,
    hasParagraphs: lines.filter(({ opensParagraph }) => opensParagraph).length > 1,
    hasHeadedParagraphs: holdsForMost(openers, isBarePlace),
    hasNumberedContainers: lines.filter(({ text }) => namesNumberedContainer(text)).length > 1,
  };
}

/** The number in "1. Kitchen" and the picture in "📦 Box 1" are no bullets of the list beneath them. */
export const withMarkedPlacesRaised = (spaces: readonly Space[], lines: readonly NoteLine[]): NoteLine[] =>
  lines.map((line, at) => {
    const next = lines[at + 1];
    const hasOwnMark = line.bullet && line.bullet !== next?.bullet && line.indent === next?.indent;
    return hasOwnMark && isSurelyPlace(spaces, line.text) ? { ...line, rank: RANKS.prominent } : line;
  });

/** One space more is a slip of the thumb, or the padding of a list's numbers. */
export const isAboveIndented = (line: NoteLine, next: NoteLine | undefined): boolean =>
  line.rank >= RANKS.prominent && (next?.indent ?? 0) > line.indent + 1;

/** Whether a line with no mark of a heading is one, by its words and by the line after it. */
function readsAsHeading({ text, opensParagraph }: NoteLine, next: NoteLine, note: Note): boolean {
  const leadsParagraph = opensParagraph && !next.opensParagraph;
  if (namesNothingButSpace(note.spaces, text)) return true;
  if (namesNumberedContainer(text)) {
    return (leadsParagraph || note.hasNumberedContainers) && !namesNumberedContainer(next.text);
  }
  const standsOut = isInCapitals(text) && !isInCapitals(next.text);
  const isSetApart = leadsParagraph && note.hasParagraphs;
  if (isSetApart) return standsOut || note.hasHeadedParagraphs || mayBePlace(note.spaces, text);
  return standsOut && (mayBePlace(note.spaces, text) || isTopicInCapitals(text));
}

export function isHeadingLine(line: NoteLine, previous: NoteLine | undefined, next: NoteLine | undefined, note: Note) {
  if (line.rank < RANKS.prominent) return true;
  if (!next || splitRemark(line.text)[0].length > LIMITS.itemName) return false;
  if (line.endsInColon) return true;
  if (line.rank === RANKS.bulleted && splitRemark(line.text)[0].length > LIMITS.containerName) return false;
  if (splitQuantity(line.text) && !/\)$/.test(line.text)) return false;
  if (isAboveIndented(line, next)) return true;
  if (line.rank === RANKS.bulleted) return false;
  const followsPlainLine = !line.opensParagraph && previous?.rank === RANKS.plain;
  const leadsBullets = next.rank === RANKS.bulleted && (!followsPlainLine || namesContainer(line.text));
  return leadsBullets || line.rank < Math.min(RANKS.plain, next.rank) || readsAsHeading(line, next, note);
}

export function headingEntry(line: NoteLine, holdsOnlyIndented: boolean, { spaces }: Note): Entry {
  const standsOut = line.rank === RANKS.plain && isInCapitals(line.text) && !namesNumberedContainer(line.text);
  const rank = standsOut ? RANKS.prominent : line.rank;
  const opensAside = ASIDE.test(line.text);
  const role = opensAside ? 'leftOut' : roleOfHeading(spaces, line.text);
  return { ...line, rank, role, holdsOnlyIndented, opensAside };
}
