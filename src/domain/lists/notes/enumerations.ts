import { LIMITS } from '../../records/limits';
import { type Entry, RANKS } from '../entry';
import { splitRemark } from '../itemFields';
import { isSurelyPlace, mayBePlace, namesNumberedContainer } from '../placeNames';
import { splitQuantity } from '../quantities';
import { holdsForMost, isPlural, mentionsThing, readOpening, splitEnumeration, wordsIn } from '../wording';
import { headingEntry, isAboveIndented, NAMELESS_HEADING, type Note } from './headings';
import type { NoteLine } from './noteLines';

/** "Box 3: mugs", "Box 3 - Kitchen - mugs, kettle" or "Box 3 - mugs". */
const LABEL_AND_CONTENTS =
  /^(.{1,60}?) ?(?:: |：)(.+)$|^(.{1,20}\d [-–—] [^,\d]{1,30}) [-–—] (\D.*,.+)$|^(.{1,60}?) [-–—=] (.+)$/;
const MOST_WORDS_IN_ENUMERATED_NAME = 5;
const NEARLY_ALL = 0.85;
const OVER_HALF = 0.51;

const isThingName = (name: string) => wordsIn(name).length <= MOST_WORDS_IN_ENUMERATED_NAME && mentionsThing(name);

/** Commas stay in a name, unless the line plainly counts off things: under a place, or at great length. */
export function itemEntries(line: NoteLine, previous: NoteLine | undefined, { spaces }: Note): Entry[] {
  const names = splitEnumeration(line.text);
  const above = previous?.text ?? '';
  // Nobody describes a thing without spaces after the commas, so there a few unknown words change nothing.
  const shareOfKnownThings = /[,;] /.test(line.text) ? NEARLY_ALL : OVER_HALF;
  const countsOff =
    names.length > 2 &&
    (splitRemark(line.text)[0].length > LIMITS.itemName ||
      (line.bullet ? namesNumberedContainer(above) : names.length > 3 || isSurelyPlace(spaces, above))) &&
    names.filter(isThingName).length >= names.length * shareOfKnownThings;
  return (countsOff ? names : [line.text.replace(/\b[,;]$/, '')]).map((text) => ({ ...line, text, role: 'item' }));
}

/** "Box 3: mugs, kettle" is a heading with its items, unlike "Fuses: 6" and "Scarf: wool, green". */
export function readHeadingWithItems(line: NoteLine, note: Note): Entry[] | undefined {
  const [label, contents] = LABEL_AND_CONTENTS.exec(line.text)?.slice(1).filter(Boolean) ?? [];
  if (!label || !contents || splitQuantity(label) || splitQuantity(line.text)?.name === label) return undefined;
  const names = splitEnumeration(contents);
  const hasColon = /[:：]/.test(line.text.charAt(label.length));
  const canHold = mayBePlace(note.spaces, label) || (names.length > 1 && / kit$/i.test(label));
  const { thing } = readOpening(label);
  const isTopic = !thing || (thing.members.length > 0 && (thing.kinds.length === 0 || wordsIn(label).some(isPlural)));
  const leadsList = names.length > 1 ? canHold || (isTopic && hasColon) : canHold && hasColon;
  const leadsLikeTheOthers = note.hasLabelledLists && hasColon && names.filter(isThingName).length > 1;
  const surelyLeads = leadsLikeTheOthers || isSurelyPlace(note.spaces, label) || NAMELESS_HEADING.test(label);
  const countsOff = hasColon && contents.includes('; ') && names.length > 2 && holdsForMost(names, mentionsThing);
  if (!surelyLeads && !countsOff && !(leadsList && holdsForMost(names, isThingName))) return undefined;
  return [
    headingEntry({ ...line, text: label }, true, note),
    ...names.map((text): Entry => ({ ...line, text, role: 'item', indent: line.indent + 1 })),
  ];
}

/** In "Box 3: Books" above a list of its own, what follows the colon is part of the box's name. */
export function isAllOneHeading(line: NoteLine, next: NoteLine | undefined, { spaces }: Note): boolean {
  if (line.rank < RANKS.prominent && next?.rank === RANKS.bulleted) return true;
  if (!next || /: .*,/.test(line.text.slice(0, LIMITS.memo))) return false;
  if (line.rank < RANKS.prominent || isAboveIndented(line, next)) return true;
  const startsAnew = next.endsInColon || isSurelyPlace(spaces, next.text);
  return !startsAnew && (next.rank === RANKS.bulleted || !next.opensParagraph);
}
