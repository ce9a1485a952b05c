import { LIMITS } from '../../records/limits';
import type { Space } from '../../records/schemas';
import {
  mayHoldThings,
  mentionsContainerOrSpot,
  namesNumberedContainer,
  namesPartOfRoom,
  namesPosition,
  PACKING_BOX,
  saysWhere,
} from '../containerNames';
import { type Entry, RANKS } from '../entry';
import { refuseTooManyLines } from '../listSize';
import { isSurelyPlace, namesNothingButSpace, namesTopic } from '../placeNames';
import { LABELLED_AS_ROOM, mayBePlace, namesPath } from '../placePaths';
import { splitQuantity } from '../quantities/inLines';
import { endsInPlural, holdsForMost, isPlural, namesThing, readOpening, splitEnumeration, wordsIn } from '../wording';
import { areSeparateThings, isThingName } from './enumerations';
import { headingEntry, headsSpotOfRoom, isAboveIndented, isNamelessHeading } from './headings';
import type { NoteLine } from './noteLines';
import { isDescription } from './sentences';
import type { Note } from './survey';

/** "Box 3: mugs", "Box 3 - Kitchen - mugs, kettle" or "Box 3 - mugs". */
const LABEL_AND_CONTENTS =
  /^(.{1,60}?) ?(?:: |：)(.+)$|^(.{1,20}\d [-–—] [^,\d]{1,30}) [-–—] (\D.*,.+)$|^(.{1,60}?) (?:[-–—=→]|[-=]>) (.+)$/;

const RUN_OF_BOXES = new RegExp(`^${PACKING_BOX}(?:e?s)? \\d+ ?(?:[-–&]|and) ?\\d`, 'i');

/** "Belt: Mission belt, iron buckle" is one belt, where "Belts: black belt, tan belt" are two. */
function describesLabel(label: string, [first = '', ...others]: readonly string[]): boolean {
  const repeatsLabel = (name: string) => wordsIn(name).includes(wordsIn(label).at(-1) ?? '');
  return (
    repeatsLabel(first) && !others.some(repeatsLabel) && !readOpening(label).thing?.isTheme && !endsInPlural(label)
  );
}

/** "Skis -> Attic" and "Box 1 - attic" give a place, and no contents. */
const saysWhereLabelIs = (spaces: readonly Space[], text: string, label: string, contents: string) =>
  /^ (?:→|[-=]>) /.test(text.slice(label.length))
    ? isSurelyPlace(spaces, contents)
    : namesNumberedContainer(label) && !contents.includes(',') && namesNothingButSpace(spaces, contents);

/** "Box 3: mugs, kettle" is a heading with its items, unlike "Fuses: 6" and "Scarf: wool, green". */
export function readHeadingWithItems(line: NoteLine, note: Note): Entry[] | undefined {
  const [label, contents] = LABEL_AND_CONTENTS.exec(line.text)?.slice(1).filter(Boolean) ?? [];
  if (!label || !contents || splitQuantity(label) || splitQuantity(line.text)?.name === label) return undefined;
  if (saysWhereLabelIs(note.spaces, line.text, label, contents)) return undefined;
  const names = splitEnumeration(contents);
  const hasColon = /[:：]/.test(line.text.charAt(label.length));
  const mayHoldSeveral = mayHoldThings(label) || namesPartOfRoom(label) || saysWhere(label);
  const holdsSeveral = / kit$/i.test(label) || (mayHoldSeveral && (hasColon || note.hasLabelledPlaces));
  const canHold =
    mayBePlace(note.spaces, label) ||
    (names.length > 1 && holdsSeveral) ||
    (namesPosition(label) && (names.length > 1 || note.hasLabelledPlaces));
  const { thing } = readOpening(label);
  const isTopic =
    !thing ||
    namesTopic(label) ||
    (thing.members.length > 0 && (thing.kinds.length === 0 || wordsIn(label).some(isPlural)));
  const leadsList =
    names.length > 1
      ? canHold || (isTopic && hasColon && !describesLabel(label, names))
      : canHold && hasColon && names.every(namesThing);
  const leadsLikeTheOthers =
    note.hasLabelledLists &&
    !describesLabel(label, names) &&
    (hasColon || mentionsContainerOrSpot(label)) &&
    names.filter(isThingName).length > 1 &&
    !names.some(isDescription);
  const isOneMorePlace = note.hasLabelledPlaces && canHold && !names.some(isDescription);
  const surelyLeads =
    leadsLikeTheOthers ||
    isOneMorePlace ||
    isSurelyPlace(note.spaces, label) ||
    namesPath(note.spaces, label) ||
    isNamelessHeading(label);
  const hasSemicolons = hasColon && contents.includes('; ') && names.length > 2 && holdsForMost(names, namesThing);
  if (!surelyLeads && !hasSemicolons && !(leadsList && areSeparateThings(names))) return undefined;
  refuseTooManyLines(names.length);
  // A topic sorts the things of the heading above it, where a box takes that heading's place.
  const rank = canHold || line.opensParagraph || line.rank < RANKS.plain ? line.rank : RANKS.bulleted;
  return [
    headingEntry({ ...line, rank, text: label }, true, note),
    ...names.map((text): Entry => ({ ...line, text, role: 'item', indent: line.indent + 1 })),
  ];
}

/** In "Box 3: Books" above a list of its own, what follows the colon is part of the box's name. */
export function isAllOneHeading(line: NoteLine, next: NoteLine | undefined, { spaces }: Note): boolean {
  if (LABELLED_AS_ROOM.test(line.text) || headsSpotOfRoom(spaces, line, next)) return true;
  if (line.rank < RANKS.plain && next?.rank === RANKS.bulleted) return true;
  if (!next || /(?::| [-–—]) .*,/.test(line.text.slice(0, LIMITS.memo))) return false;
  if (line.rank < RANKS.prominent || isAboveIndented(line, next)) return true;
  const [nextLabel = ''] = next.text.split(': ', 1);
  const startsAnew =
    next.endsInColon ||
    isSurelyPlace(spaces, nextLabel) ||
    namesPath(spaces, nextLabel) ||
    RUN_OF_BOXES.test(next.text);
  return !startsAnew && (next.rank === RANKS.bulleted || !next.opensParagraph);
}
