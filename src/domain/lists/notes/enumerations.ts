import { LIMITS } from '../../records/limits';
import type { Space } from '../../records/schemas';
import { namesNumberedContainer, namesPosition } from '../containerNames';
import type { Entry } from '../entry';
import { splitRemark } from '../itemFields';
import { refuseTooManyLines } from '../listSize';
import { isSurelyPlace } from '../placeNames';
import { mayBePlace } from '../placePaths';
import { splitQuantity } from '../quantities/inLines';
import {
  endsInPlural,
  holdsForMost,
  mentionsThing,
  namesThing,
  NEARLY_ALL,
  readOpening,
  splitEnumeration,
  wordsIn,
} from '../wording';
import type { NoteLine } from './noteLines';
import { hasSentenceWord, isDescription } from './sentences';
import type { Note } from './survey';

const COUNT_OF_EACH = / \((\d{1,3}) (?:of )?each\)$/;
const REMARK_ON_ALL = / [-–—] (?=\p{Lu}\S* \S+ \S+ )/u;
const NAMES_THAT_SHOW_A_LIST = 200;
const MOST_WORDS_IN_ENUMERATED_NAME = 5;

export const isThingName = (name: string) =>
  wordsIn(splitRemark(name)[0]).length <= MOST_WORDS_IN_ENUMERATED_NAME && mentionsThing(name);

/** Things side by side, unlike one thing and what is said of it: "Scarf, wool, green". */
export function areSeparateThings(names: readonly string[]): boolean {
  const sample = names.slice(0, NAMES_THAT_SHOW_A_LIST);
  return (
    holdsForMost(sample, isThingName) &&
    holdsForMost(sample, (name) => !isDescription(name) && !hasSentenceWord(name), NEARLY_ALL)
  );
}

/** "Kitchen - table, bowls, skillet." is a list, however long it is and however it ends. */
export function listsContents(spaces: readonly Space[], text: string): boolean {
  const [label, contents] = splitRemark(text.slice(0, LIMITS.memo));
  return (
    contents.includes(',') &&
    (mayBePlace(spaces, label) || namesPosition(label)) &&
    !hasSentenceWord(label) &&
    areSeparateThings(splitEnumeration(contents))
  );
}

/** A maker is no second thing: "Drill, Bosch, cordless". */
export const namesThingByNoun = (name: string) => namesThing(name) && !readOpening(name).head?.isBrand;

/** Three names may be one turned round, or with its flavor: "Table, coffee, oak", "Soup, leek and potato". */
function mayBeOneName(text: string, [first = '', ...others]: readonly string[]): boolean {
  if (/, and /.test(text) || [first, ...others].some(splitQuantity)) return false;
  const arePlurals = endsInPlural(first) ? others.some(endsInPlural) : others.every(endsInPlural);
  return text.split(',').length < 3 || (!first.includes(' ') && !arePlurals);
}

/** Whether a line can be nothing but several things: "Baking trays, cake tins, rolling pin". */
export function surelyCountsOff({ text }: Pick<NoteLine, 'text'>): boolean {
  const names = text.includes(',') && text.length <= LIMITS.memo ? splitEnumeration(text) : [];
  return (
    (names.length > 3 || (names.length === 3 && !mayBeOneName(text, names))) &&
    holdsForMost(names, namesThingByNoun) &&
    areSeparateThings(names)
  );
}

/** Two names are more often a thing and its sort. One plain word after the comma always may be: "Soup, tomato". */
function areTwoThings([first = '', second = '']: readonly string[], note: Note): boolean {
  const isCounted = !!splitQuantity(first) && (!/^\d/.test(first) || !!splitQuantity(second));
  const standsAlone = namesThingByNoun(second) && (second.includes(' ') || endsInPlural(second));
  return (note.hasEnumerations || isCounted) && namesThing(first) && standsAlone;
}

function countsOff(names: readonly string[], line: NoteLine, previous: NoteLine | undefined, note: Note): boolean {
  if (names.length < 2 || names.some((name) => name.includes(': ')) || !areSeparateThings(names)) return false;
  if (names.length === 2) return areTwoThings(names, note);
  if (names.every(splitQuantity)) return true;
  const above = previous?.text ?? '';
  // Nobody describes a thing without spaces after the commas.
  if (!/[,;] /.test(line.text) || (line.bullet && namesNumberedContainer(above))) return true;
  const isRoomsLine = !line.bullet && isSurelyPlace(note.spaces, above);
  if ((names.length > 3 || isRoomsLine) && holdsForMost(names, isThingName, NEARLY_ALL)) return true;
  const isShort = names.length === 3 && line.text.length <= LIMITS.itemName;
  if (isShort && !note.hasEnumerations && (note.opensAsPlainList || mayBeOneName(line.text, names))) return false;
  return names.slice(1).filter(namesThingByNoun).length >= (names.length - 1) / 2;
}

/** Commas stay in a name, unless the line plainly counts off things. */
export function itemEntries(line: NoteLine, previous: NoteLine | undefined, note: Note): Entry[] {
  const [listing = ''] = line.text.split(REMARK_ON_ALL, 1);
  const [, count] = COUNT_OF_EACH.exec(listing) ?? [];
  const names = splitEnumeration(count ? listing.replace(COUNT_OF_EACH, '').replace(/,? and /g, ', ') : listing);
  if (!count && !countsOff(names, line, previous, note)) {
    return [{ ...line, text: line.text.replace(/\b[,;]$/, ''), role: 'item' }];
  }
  refuseTooManyLines(names.length);
  // Each gets the remark, and enough of a long one to be told that it is cut.
  const ending = (count ? ` ×${count}` : '') + line.text.slice(listing.length, listing.length + 2 * LIMITS.memo);
  return names.map((name) => ({ ...line, text: name + ending, role: 'item' }));
}
