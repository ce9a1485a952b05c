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
import {
  holdsForMost,
  isInCapitals,
  isPlural,
  mentionsThing,
  readOpening,
  splitEnumeration,
  wordsIn,
} from '../wording';
import { type NoteLine, readNoteLines } from './markup';
import { findProse } from './prose';

const ASIDE = /^(?:(?:\w+ )?(?:tips|reminders)|notes?|to.?dos?|links|references|resources|table of contents)$/i;
const LABEL_AND_CONTENTS = /^(.{1,60}?)(?:: |：)(.+)$|^(.{1,60}?) [-–—=] (.+)$/;
const MOST_WORDS_IN_ENUMERATED_NAME = 5;

/** A table stands to the line above it as a bulleted list does. */
const TABLE: Following = { text: '', indent: 0, rank: RANKS.bulleted, opensParagraph: false };

type Following = Pick<NoteLine, 'text' | 'indent' | 'rank' | 'opensParagraph'>;

interface Note {
  spaces: readonly Space[];
  hasParagraphs: boolean;
  /** Whether most paragraphs open with a place, so that the others do too. */
  hasHeadedParagraphs: boolean;
  hasNumberedContainers: boolean;
}

/** Whether a line with no mark of a heading is one, by its words and by the line after it. */
function readsAsHeading({ text, opensParagraph }: NoteLine, next: Following, note: Note): boolean {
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

function isHeadingLine(line: NoteLine, previous: NoteLine | undefined, next: Following | undefined, note: Note) {
  if (line.rank < RANKS.prominent) return true;
  if (!next || splitRemark(line.text)[0].length > LIMITS.itemName) return false;
  if (line.endsInColon) return true;
  if (line.rank === RANKS.bulleted && splitRemark(line.text)[0].length > LIMITS.containerName) return false;
  if (splitQuantity(line.text) && !/\)$/.test(line.text)) return false;
  // One space more is a slip of the thumb, or the padding of a list's numbers.
  if (next.indent > line.indent + 1) return true;
  if (line.rank === RANKS.bulleted) return false;
  const followsPlainLine = !line.opensParagraph && previous?.rank === RANKS.plain;
  const leadsBullets = next.rank === RANKS.bulleted && (!followsPlainLine || namesContainer(line.text));
  return leadsBullets || line.rank < Math.min(RANKS.plain, next.rank) || readsAsHeading(line, next, note);
}

function headingEntry(line: NoteLine, holdsOnlyIndented: boolean, { spaces }: Note): Entry {
  const standsOut = line.rank === RANKS.plain && isInCapitals(line.text) && !namesNumberedContainer(line.text);
  const rank = standsOut ? RANKS.prominent : line.rank;
  const opensAside = ASIDE.test(line.text);
  const role = opensAside ? 'leftOut' : roleOfHeading(spaces, line.text);
  return { ...line, rank, role, holdsOnlyIndented, opensAside };
}

const areThings = (names: readonly string[]) =>
  holdsForMost(names, (name) => wordsIn(name).length <= MOST_WORDS_IN_ENUMERATED_NAME && mentionsThing(name));

/** Commas stay in a name, unless the line plainly counts off things: under "Box 3", or at great length. */
function itemEntries(line: NoteLine, previous: NoteLine | undefined): Entry[] {
  const names = splitEnumeration(line.text);
  const countsOff =
    names.length > 2 &&
    (splitRemark(line.text)[0].length > LIMITS.itemName || namesNumberedContainer(previous?.text ?? '')) &&
    areThings(names);
  return (countsOff ? names : [line.text]).map((text) => ({ ...line, text, role: 'item' }));
}

/** "Box 3: mugs, kettle" is a heading with its items, unlike "Fuses: 6" and "Scarf: wool, green". */
function readHeadingWithItems(line: NoteLine, note: Note): Entry[] | undefined {
  const [label, contents] = LABEL_AND_CONTENTS.exec(line.text)?.slice(1).filter(Boolean) ?? [];
  if (!label || !contents || splitQuantity(label) || splitQuantity(line.text)?.name === label) return undefined;
  const names = splitEnumeration(contents);
  const hasColon = /[:：]/.test(line.text.charAt(label.length));
  const canHold = mayBePlace(note.spaces, label);
  const { thing } = readOpening(label);
  const isTopic = !thing || (thing.members.length > 0 && (thing.kinds.length === 0 || wordsIn(label).some(isPlural)));
  const leadsList = names.length > 1 ? canHold || (isTopic && hasColon) : canHold && hasColon;
  if (!isSurelyPlace(note.spaces, label) && !(leadsList && areThings(names))) return undefined;
  return [
    headingEntry({ ...line, text: label }, true, note),
    ...names.map((text): Entry => ({ ...line, text, role: 'item', indent: line.indent + 1 })),
  ];
}

/** Reads lines of a note, the first of which has the number `firstLine`. */
export function readNote(spaces: readonly Space[], raws: readonly string[], firstLine = 1, leadsToTable = false) {
  const lines = readNoteLines(raws, firstLine).map((line, at, all) => {
    // The number in "1. Kitchen" and the picture in "📦 Box 1" are no bullets of the list beneath them.
    const isMarkedPlace = line.bullet && line.bullet !== all[at + 1]?.bullet && isSurelyPlace(spaces, line.text);
    return isMarkedPlace && line.indent === all[at + 1]?.indent ? { ...line, rank: RANKS.prominent } : line;
  });
  const prose = findProse(lines);
  const listed = lines.filter((line) => !line.isMarkup && !prose.has(line));
  const openers = listed.filter(({ opensParagraph }, at) => opensParagraph && listed[at + 1]?.opensParagraph === false);
  const note = {
    spaces,
    hasParagraphs: lines.filter(({ opensParagraph }) => opensParagraph).length > 1,
    hasHeadedParagraphs: holdsForMost(
      openers,
      (line) =>
        line.rank === RANKS.plain && !line.endsInColon && !isInCapitals(line.text) && mayBePlace(spaces, line.text),
    ),
    hasNumberedContainers: listed.filter(({ text }) => namesNumberedContainer(text)).length > 1,
  };

  let at = 0;
  return lines.flatMap((line): Entry | Entry[] => {
    if (line !== listed[at]) return { ...line, role: 'leftOut' };
    const [previous, next = leadsToTable ? TABLE : undefined] = [listed[at - 1], listed[++at]];
    const isAboveIndented = next !== undefined && next.indent > line.indent + 1 && line.rank >= RANKS.prominent;
    const isHeading = isHeadingLine(line, previous, next, note);
    // In "Box 3: Books" above a list, what follows the colon is part of the box's name.
    const withItems = (!isHeading || /: .*,/.test(line.text.slice(0, 200))) && readHeadingWithItems(line, note);
    return withItems || (isHeading ? headingEntry(line, isAboveIndented, note) : itemEntries(line, previous));
  });
}
