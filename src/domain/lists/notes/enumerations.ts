import { LIMITS } from '../../records/limits';
import { isOfKind } from '../../vocabulary/readName';
import { type Entry, RANKS } from '../entry';
import { splitRemark } from '../itemFields';
import { isSurelyPlace, mayBePlace, namesNumberedContainer } from '../placeNames';
import { splitQuantity } from '../quantities';
import {
  holdsForMost,
  isPlural,
  mentionsThing,
  namesThing,
  NEARLY_ALL,
  readOpening,
  splitEnumeration,
  wordsIn,
} from '../wording';
import { headingEntry, isAboveIndented, NAMELESS_HEADING, type Note } from './headings';
import type { NoteLine } from './noteLines';
import { hasSentenceWord, isDescription } from './sentences';

/** "Box 3: mugs", "Box 3 - Kitchen - mugs, kettle" or "Box 3 - mugs". */
const LABEL_AND_CONTENTS =
  /^(.{1,60}?) ?(?:: |：)(.+)$|^(.{1,20}\d [-–—] [^,\d]{1,30}) [-–—] (\D.*,.+)$|^(.{1,60}?) [-–—=] (.+)$/;
const COUNT_OF_EACH = / \((\d{1,3}) (?:of )?each\)$/;
const REMARK_ON_ALL = / [-–—] (?=\p{Lu}\S* \S+ \S+ )/u;
const MOST_WORDS_IN_ENUMERATED_NAME = 5;

const isThingName = (name: string) =>
  wordsIn(splitRemark(name)[0]).length <= MOST_WORDS_IN_ENUMERATED_NAME && mentionsThing(name);

/** Things side by side, unlike one thing and what is said of it: "Scarf, wool, green". */
const areSeparateThings = (names: readonly string[], share?: number) =>
  holdsForMost(names, isThingName, share) &&
  holdsForMost(names, (name) => !isDescription(name) && !hasSentenceWord(name), NEARLY_ALL);

function countsOff(names: readonly string[], line: NoteLine, previous: NoteLine | undefined, note: Note): boolean {
  if (names.some((name) => name.includes(': '))) return false;
  // The second of two is more often the first one's sort: "Charger, laptop".
  if (names.length < 3) return names.length > 1 && names.every(endsInPluralThing) && areSeparateThings(names);
  // Nobody describes a thing without spaces after the commas.
  if (!/[,;] /.test(line.text) || namesNumberedContainer(previous?.text ?? '')) return areSeparateThings(names);
  const isShort = names.length === 3 && line.text.length <= LIMITS.itemName;
  if (isShort && note.opensAsPlainList) return false;
  if (names.every((name) => /^\p{L}+[^s]s$/u.test(name))) return true;
  // A maker is no second thing: "Drill, Bosch, cordless".
  return areSeparateThings(names) && holdsForMost(names.slice(1), (name) => namesThing(name) && !isBrand(name), 0.49);
}

const isBrand = (name: string) => readOpening(name).head?.isBrand;
const endsInPluralThing = (name: string) => namesThing(name) && /^\D.*[^s]s$/.test(splitRemark(name)[0]);

/** Commas stay in a name, unless the line plainly counts off things. */
export function itemEntries(line: NoteLine, previous: NoteLine | undefined, note: Note): Entry[] {
  const [listing = ''] = line.text.split(REMARK_ON_ALL, 1);
  const [, count] = COUNT_OF_EACH.exec(listing) ?? [];
  const names = splitEnumeration(listing.replace(COUNT_OF_EACH, '').replace(count ? /,? and /g : /^$/, ', '));
  if (!count && !countsOff(names, line, previous, note)) {
    return [{ ...line, text: line.text.replace(/\b[,;]$/, ''), role: 'item' }];
  }
  const ending = (count ? ` ×${count}` : '') + line.text.slice(listing.length, listing.length + LIMITS.memo + 10);
  return names.map((name) => ({ ...line, text: name + ending, role: 'item' }));
}

/** "Belt: Mission belt, iron buckle" is one belt, where "Belts: black belt, tan belt" are two. */
function describesLabel(label: string, [first = '', ...others]: readonly string[]): boolean {
  const { thing } = readOpening(label);
  const isSort = (name: string) => !!thing && isOfKind(readOpening(name), thing.name);
  return isSort(first) && !others.some(isSort) && !thing?.isTheme && !wordsIn(label).some(isPlural);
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
  const leadsList =
    names.length > 1 ? canHold || (isTopic && hasColon && !describesLabel(label, names)) : canHold && hasColon;
  const leadsLikeTheOthers =
    note.hasLabelledLists &&
    !describesLabel(label, names) &&
    hasColon &&
    names.filter(isThingName).length > 1 &&
    !names.some(isDescription);
  const surelyLeads = leadsLikeTheOthers || isSurelyPlace(note.spaces, label) || NAMELESS_HEADING.test(label);
  const hasSemicolons = hasColon && contents.includes('; ') && names.length > 2 && holdsForMost(names, namesThing);
  if (!surelyLeads && !hasSemicolons && !(leadsList && areSeparateThings(names))) return undefined;
  // A topic sorts the things of the heading above it, where a box takes that heading's place.
  const rank = canHold || line.opensParagraph || line.rank < RANKS.plain ? line.rank : RANKS.bulleted;
  return [
    headingEntry({ ...line, rank, text: label }, true, note),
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
