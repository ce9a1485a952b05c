import { LIMITS } from '../../records/limits';
import type { Space } from '../../records/schemas';
import { capitalized } from '../../text/plainText';
import { thingCalled } from '../../vocabulary/lexicon';
import { namesContainer, namesHolder, namesSpot, saysWhere } from '../containerNames';
import { type Entry, isHeading, type PlacePath } from '../entry';
import { splitRemark } from '../itemFields';
import { isAmount } from '../quantities/units';
import { pathFromRoom } from '../roomsInPhrases';
import { holdsForMost, mentionsThing, namesThing, splitEnumeration } from '../wording';
import { surelyCountsOff } from './enumerations';
import { readsAsSentence } from './sentences';
import { standsAboveList } from './title';

const THINGS_AND_PLACE =
  /^(?<things>.{1,120}?)(?: (?:[-–—=|@→]|[-=]>) |: |(?:,|(?: is| are)(?: kept| stored)?|) (?=(?:in|on|under|behind) (?:the|my|our) )| \((?=.*\)$))(?<said>.{1,80}?)[.)]?$/i;
const PLACE_AND_THINGS =
  /^(?<said>(?:in|on|the) [^,]{1,60}?),? (?:there is|there are|we have|we keep|has|holds) (?<things>.{1,300}?)\.?$/i;
const SAYS_IT_IN_WORDS =
  / (?:(?:is|are)(?: kept| stored)? (?:in|on|under|behind)|there is|there are|we have|we keep|has|holds) | and .* (?:in|on|under|behind) the /i;
const AND_BETWEEN_THINGS = /(?<=[^s]s|,.*) and | and (?=(?:the|an?|my|our|your|two|three|\d+) )/g;
const ARTICLE = /^(?:the|an?|my|our|your) /i;
const LEAD_IN = /^(?:(?:in|on|at) )?(?:(?:the|my|our) )?/i;

/** "bag" and "2 tins" only say how much there is. */
const saysHowMuch = (text: string) => /^\d/.test(text) || isAmount(text);

function splitThingsFromPlace(text: string): { things?: string; said?: string } {
  return (PLACE_AND_THINGS.exec(text) ?? THINGS_AND_PLACE.exec(text))?.groups ?? {};
}

/** "The deeds and my watch" are two things, where "salt and pepper grinders" are one. */
function namesIn(things: string, isSentence: boolean): string[] {
  const names = splitEnumeration(isSentence ? things.replace(AND_BETWEEN_THINGS, ', ') : things);
  const areSeveral = isSentence ? names.every(namesThing) && !thingCalled(things) : surelyCountsOff({ text: things });
  return (areSeveral ? names : [things]).map((name) => (isSentence ? name.replace(ARTICLE, '') : name));
}

function withPlaceOfItsOwn(spaces: readonly Space[], entry: Entry): Entry[] {
  if (entry.text.length > LIMITS.memo) return [entry];
  const { things, said = '' } = splitThingsFromPlace(entry.text);
  const isSentence = SAYS_IT_IN_WORDS.test(entry.text);
  const mayNameThings = entry.role === 'item' || (entry.isProse && isSentence && mentionsThing(things ?? ''));
  if (!things || !mayNameThings || entry.place || thingCalled(entry.text)) return [entry];
  const where = said.replace(LEAD_IN, '');
  const path = pathFromRoom(spaces, where);
  if (path.length === 0 && !saysWhere(said) && (saysHowMuch(where) || !namesHolder(where))) return [entry];
  const place: PlacePath =
    path.length > 0
      ? { names: path.map(capitalized), startsWith: 'space' }
      : { names: [capitalized(where)], startsWith: 'container' };
  return namesIn(things, isSentence).map((text) => ({ ...entry, role: 'item', text, place }));
}

/** "Passports - top drawer" and "China (in the hutch)" can be read no other way. */
function saysItsSpot({ role, text }: Entry): boolean {
  const [name, remark] = splitRemark(text);
  return (
    role === 'item' &&
    remark !== '' &&
    !namesContainer(name) &&
    (namesSpot(remark) ||
      (/^(?:in|on) the \p{L}+(?: \p{L}+){0,2}$/u.test(remark) && namesContainer(remark.replace(LEAD_IN, ''))))
  );
}

/**
 * Reads a note of lines such as "Passports - desk drawer". Only where most lines are so and there are no headings,
 * since elsewhere "Towels (bathroom)" says which towels and not where they are.
 */
export function withWhereabouts(spaces: readonly Space[], entries: readonly Entry[]): readonly Entry[] {
  const placed = entries.some(isHeading) ? [] : entries.flatMap((entry) => withPlaceOfItsOwn(spaces, entry));
  const items = placed.filter(({ role }) => role === 'item');
  if (items.length <= 2 || !holdsForMost(items, ({ place }) => place !== undefined)) {
    return entries.flatMap((entry) => (saysItsSpot(entry) ? withPlaceOfItsOwn(spaces, entry) : entry));
  }
  const isRemark = (entry: Entry) =>
    entry.role === 'item' &&
    !entry.place &&
    (entry === items[0] ? standsAboveList(entry, items[1]) : readsAsSentence(entry.text, false, 1));
  return placed.map((entry) => (isRemark(entry) ? { ...entry, role: 'leftOut' } : entry));
}
