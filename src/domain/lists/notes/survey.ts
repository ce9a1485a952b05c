import type { Space } from '../../records/schemas';
import { namesBoxOrCupboard, namesNumberedContainer, opensWithBoxNumber, saysWhere } from '../containerNames';
import { RANKS } from '../entry';
import { isSurelyPlace, namesKindOf, namesOneThing, namesTopic } from '../placeNames';
import { mayBePlace } from '../placePaths';
import { holdsForMost, isInCapitals, namesAnyKind, NEARLY_ALL, takeUntil } from '../wording';
import { headsErrands } from './asides';
import { listsContents, surelyCountsOff } from './enumerations';
import { isBare, type NoteLine } from './noteLines';

const MORE_THING_THAN_PLACE = ['sofa', 'chair', 'bed', 'mattress', 'dining table', 'coffee table', 'freezer'];
/** "On the hooks", unlike the book "On the Road". */
const ONLY_SAYS_WHERE = /^(?:[Ii]n(?:side)?|[Oo]n|[Uu]nder|[Bb]ehind) (?:the|my|our)(?: \p{Ll}+){1,3}$/u;
/** A note that has headings shows one within this many lines. */
const OPENING_LINES = 5;
const LINES_THAT_SHOW_A_KIND = 4;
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
  /** Whether several lines are like "Blue bin - hats, maps" or "Shed - saw, rake". */
  hasLabelledPlaces: boolean;
  hasNumberedContainers: boolean;
  hasThingsAsHeadings: boolean;
  opensAsPlainList: boolean;
}

export const namesLargeFurniture = (text: string): boolean => namesAnyKind(text, ...MORE_THING_THAN_PLACE);

/** "Wardrobe" and "Under the bed" may head a paragraph, where "Bed" is just its first thing. */
export const mayHeadParagraph = (spaces: readonly Space[], text: string): boolean =>
  (mayBePlace(spaces, text) || opensWithBoxNumber(text) || ONLY_SAYS_WHERE.test(text)) &&
  (saysWhere(text) || !namesLargeFurniture(text));

const isAboveItsSorts = ({ text }: NoteLine, following: readonly NoteLine[]): boolean =>
  namesKindOf(
    text,
    takeUntil(following, ({ opensParagraph }) => opensParagraph),
  );

export function surveyNote(spaces: readonly Space[], lines: readonly NoteLine[]): Note {
  const openers = lines.filter(({ opensParagraph }, at) => opensParagraph && lines[at + 1]?.opensParagraph === false);
  const isAllInCapitals = holdsForMost(lines, ({ text }) => isInCapitals(text), NEARLY_ALL);
  const isUnmarked = (line: NoteLine) => isBare(line) && (isAllInCapitals || !isInCapitals(line.text));
  const aboveTheirSorts = new Set(
    lines.filter(
      (line, at) => line.opensParagraph && isAboveItsSorts(line, lines.slice(at + 1, at + 1 + LINES_THAT_SHOW_A_KIND)),
    ),
  );
  const mayHead = (line: NoteLine) =>
    mayHeadParagraph(spaces, line.text) ||
    (openers.length > 1 && (namesTopic(line.text) || aboveTheirSorts.has(line) || headsErrands(line.text)));
  // Between Markdown headings, a blank line is only spacing.
  const isMarkdown = holdsForMost(openers, ({ rank }) => rank < RANKS.prominent);
  const emptyHeadings = lines.filter(({ rank }, at) => rank < RANKS.prominent && rank === lines[at + 1]?.rank);
  const loneLinesAbove = new Map(
    lines.flatMap((line, at) => {
      const above = lines[at - 1];
      return above?.opensParagraph && above.rank === RANKS.plain ? [[line, above.text] as const] : [];
    }),
  );
  // "hats" may head a paragraph, but not one that stands beneath a "Blue bin".
  const isFirstThingUnderLoneLine = (line: NoteLine) => {
    const above = loneLinesAbove.get(line);
    return (
      !!above && isUnmarked(line) && !(namesBoxOrCupboard(above) ? mayHeadParagraph(spaces, line.text) : mayHead(line))
    );
  };
  return {
    spaces,
    hasLoneHeadings: openers.length > 1 && holdsForMost(openers, isFirstThingUnderLoneLine),
    hasLabelledLists:
      lines.length > 1 && holdsForMost(lines, ({ text }) => /^[^:,]{1,40}(?::| [-–—]) [^,]+,/.test(text)),
    hasLabelledPlaces: lines.filter(({ text }) => listsContents(spaces, text)).length > 1,
    hasEnumerations: lines.filter(surelyCountsOff).length > Math.max(1, lines.length * SHARE_OF_ENUMERATIONS),
    hasThingsAsHeadings: emptyHeadings.filter(({ text }) => namesOneThing(text)).length > MOST_EMPTY_SECTIONS,
    hasParagraphs: !isMarkdown && lines.filter(({ opensParagraph }) => opensParagraph).length > 1,
    hasHeadedParagraphs: holdsForMost(openers, (line) => isUnmarked(line) && mayHead(line)),
    opensAsPlainList: lines
      .slice(0, OPENING_LINES)
      .every((line) => isUnmarked(line) && !isSurelyPlace(spaces, line.text)),
    hasNumberedContainers: lines.filter(({ text }) => namesNumberedContainer(text)).length > 1,
  };
}
