import { LIMITS } from '../../records/limits';
import type { Space } from '../../records/schemas';
import { thingCalled } from '../../vocabulary/lexicon';
import { isOfKind } from '../../vocabulary/readName';
import { type Entry, RANKS } from '../entry';
import { splitRemark } from '../itemFields';
import {
  endsInContainer,
  isSurelyPlace,
  isTopicInCapitals,
  mayBePlace,
  namesContainer,
  namesNothingButSpace,
  namesNumberedContainer,
  namesOneThing,
  namesSpot,
  namesTopic,
  roleOfHeading,
  saysWhere,
  spacePathOf,
} from '../placeNames';
import { splitQuantity } from '../quantities/inLines';
import { holdsForMost, isInCapitals, namesThing, NEARLY_ALL, readOpening } from '../wording';
import { headsAside } from './asides';
import { surelyCountsOff } from './enumerations';
import type { NoteLine } from './noteLines';

/** It only announces the lines of the place above it. */
const ANNOUNCES_LIST =
  /^(?:the |full )?(?:contents?|items|list|intro(?:duction)?|overview|about|contributing)$|^here(?:['’]s| is| are) | (?:the following|as follows)$/i;
const ANNOUNCES_LOOSE_THINGS = /^(?:loose|unboxed|not (?:in )?(?:a )?box(?:e[sd])?)(?: items| things)?$/i;

export const isNamelessHeading = (text: string): boolean =>
  ANNOUNCES_LIST.test(text) || ANNOUNCES_LOOSE_THINGS.test(text);

const FURNITURE_WITH_NO_INSIDE = ['sofa', 'chair', 'bed', 'mattress', 'dining table', 'coffee table'];
/** A note that has headings shows one within this many lines. */
const OPENING_LINES = 5;
const MOST_EMPTY_SECTIONS = 4;
const SHARE_OF_ENUMERATIONS = 0.15;

/** How a note is laid out as a whole. */
export interface Note {
  spaces: readonly Space[];
  hasParagraphs: boolean;
  /** Whether most paragraphs open with a place or a topic, so that the others do too. */
  hasHeadedParagraphs: boolean;
  /** Whether most paragraphs have a lone line above them, which is then their heading. */
  hasLoneHeadings: boolean;
  /** Whether most lines are like "Dairy: milk, butter". */
  hasLabelledLists: boolean;
  /** Whether its way is to list several things on a line. */
  hasEnumerations: boolean;
  hasNumberedContainers: boolean;
  hasThingsAsHeadings: boolean;
  opensAsPlainList: boolean;
}

/** "Wardrobe" and "Under the bed" may head a paragraph, where "Bed" is just its first thing. */
const mayHeadParagraph = (spaces: readonly Space[], text: string): boolean =>
  mayBePlace(spaces, text) &&
  (saysWhere(text) || !FURNITURE_WITH_NO_INSIDE.some((kind) => isOfKind(readOpening(text), kind)));

export function surveyNote(spaces: readonly Space[], lines: readonly NoteLine[]): Note {
  const openers = lines.filter(({ opensParagraph }, at) => opensParagraph && lines[at + 1]?.opensParagraph === false);
  const isAllInCapitals = holdsForMost(lines, ({ text }) => isInCapitals(text), NEARLY_ALL);
  const isBare = ({ rank, endsInColon, text }: NoteLine) =>
    rank === RANKS.plain && !endsInColon && (isAllInCapitals || !isInCapitals(text));
  const mayHead = ({ text }: NoteLine) =>
    mayHeadParagraph(spaces, text) || (openers.length > 1 && (namesTopic(text) || endsInContainer(text)));
  // Between Markdown headings, a blank line is only spacing.
  const isMarkdown = holdsForMost(openers, ({ rank }) => rank < RANKS.prominent);
  const emptyHeadings = lines.filter(({ rank }, at) => rank < RANKS.prominent && rank === lines[at + 1]?.rank);
  const belowLoneLine = new Set(
    lines.filter((_, at) => lines[at - 1]?.opensParagraph && lines[at - 1]?.rank === RANKS.plain),
  );
  return {
    spaces,
    hasLoneHeadings:
      openers.length > 1 && holdsForMost(openers, (line) => belowLoneLine.has(line) && isBare(line) && !mayHead(line)),
    hasLabelledLists:
      lines.length > 1 && holdsForMost(lines, ({ text }) => /^[^:,]{1,40}(?::| [-–—]) [^,]+,/.test(text)),
    hasEnumerations: lines.filter(surelyCountsOff).length > Math.max(1, lines.length * SHARE_OF_ENUMERATIONS),
    hasThingsAsHeadings: emptyHeadings.filter(({ text }) => namesOneThing(text)).length > MOST_EMPTY_SECTIONS,
    hasParagraphs: !isMarkdown && lines.filter(({ opensParagraph }) => opensParagraph).length > 1,
    hasHeadedParagraphs: holdsForMost(openers, (line) => isBare(line) && mayHead(line)),
    opensAsPlainList: lines.slice(0, OPENING_LINES).every((line) => isBare(line) && !isSurelyPlace(spaces, line.text)),
    hasNumberedContainers: lines.filter(({ text }) => namesNumberedContainer(text)).length > 1,
  };
}

/** "Freezer" above "Top drawer" holds that drawer. */
const isAboveItsShelves = (spaces: readonly Space[], line: NoteLine, next: NoteLine | undefined) =>
  line.opensParagraph &&
  line.rank === RANKS.plain &&
  line.indent === next?.indent &&
  /^(?:\S+ ){0,2}(?:drawer|shelf)\b/i.test(next.text) &&
  isSurelyPlace(spaces, next.text.replace(/: .*/, '')) &&
  !/drawer$|shelf/i.test(line.text) &&
  !namesNothingButSpace(spaces, line.text) &&
  mayHeadParagraph(spaces, line.text);

/** The number in "1. Kitchen" and the picture in "📦 Box 1" are no bullets of the list beneath them. */
export const withMarkedPlacesRaised = (spaces: readonly Space[], lines: readonly NoteLine[]): NoteLine[] =>
  lines.map((line, at) => {
    const next = lines[at + 1];
    const hasOwnMark = line.bullet && line.bullet !== next?.bullet && line.indent === next?.indent;
    const standsOut = isInCapitals(line.text) && !isInCapitals(next?.text ?? '') && !!next?.bullet;
    const isRaised = hasOwnMark ? standsOut || isSurelyPlace(spaces, line.text) : isAboveItsShelves(spaces, line, next);
    return isRaised ? { ...line, rank: RANKS.prominent } : line;
  });

/** One space more is a slip of the thumb, or the padding of a list's numbers, unless the bullet changes with it. */
export const isAboveIndented = (line: NoteLine, next: NoteLine | undefined): boolean =>
  line.rank >= RANKS.prominent &&
  (next?.indent ?? 0) > line.indent + (line.bullet && line.bullet !== next?.bullet ? 0 : 1);

/** Whether a line with no mark of a heading is one, by its words and by the line after it. */
function readsAsHeading({ text, opensParagraph }: NoteLine, next: NoteLine, note: Note): boolean {
  const leadsParagraph = opensParagraph && !next.opensParagraph;
  // In the midst of a plain list, "Total Gym" and "IKEA KALLAX" are two more things.
  const isAmidThings = note.opensAsPlainList && !opensParagraph && /^(?!.*room).* /i.test(text) && !namesTopic(text);
  if (namesNothingButSpace(note.spaces, text)) return !isAmidThings;
  const [space, ...inside] = / [/>›] |^(?:room|location|area): /i.test(text) ? spacePathOf(note.spaces, text) : [];
  if (space && namesNothingButSpace(note.spaces, space) && inside.every(namesContainer)) return true;
  if (namesSpot(text)) return !namesSpot(next.text);
  if (namesNumberedContainer(text)) {
    return (leadsParagraph || note.hasNumberedContainers) && !namesNumberedContainer(next.text);
  }
  if (note.hasLoneHeadings && opensParagraph && next.opensParagraph) return !(thingCalled(text) && namesOneThing(text));
  const standsOut = isInCapitals(text) && !isInCapitals(next.text);
  const isSetApart = leadsParagraph && note.hasParagraphs;
  if (isSetApart && note.hasLoneHeadings) return false;
  if (isSetApart) return standsOut || note.hasHeadedParagraphs || mayHeadParagraph(note.spaces, text);
  return standsOut && !isAmidThings && (mayBePlace(note.spaces, text) || isTopicInCapitals(text));
}

const isSentences = (text: string) => text.length > LIMITS.containerName && /\p{Ll}{2}\.(?: |$)/u.test(text);

export function isHeadingLine(line: NoteLine, previous: NoteLine | undefined, next: NoteLine | undefined, note: Note) {
  if (line.rank < RANKS.prominent) return true;
  if (!next || splitRemark(line.text)[0].length > LIMITS.itemName) return false;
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
  // The blank line beneath a heading opens no paragraph of its own.
  const isFirstInRoom = () =>
    namesNothingButSpace(note.spaces, previous?.text ?? '') &&
    namesThing(line.text) &&
    !mayHeadParagraph(note.spaces, line.text) &&
    !namesTopic(line.text) &&
    !endsInContainer(line.text);
  const isUnderHeading =
    !!previous && ((previous.rank < RANKS.plain && previous.rank > 1) || (line.opensParagraph && isFirstInRoom()));
  const followsPlainLine = !line.opensParagraph && previous?.rank === RANKS.plain;
  const leadsBullets = next.rank === RANKS.bulleted && (!followsPlainLine || namesContainer(line.text));
  return (
    leadsBullets ||
    line.rank < Math.min(RANKS.plain, next.rank) ||
    readsAsHeading(isUnderHeading ? { ...line, opensParagraph: false } : line, next, note)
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
