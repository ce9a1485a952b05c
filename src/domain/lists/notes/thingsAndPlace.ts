import { LIMITS } from '../../records/limits';
import type { Space } from '../../records/schemas';
import { capitalized } from '../../text/plainText';
import { thingCalled } from '../../vocabulary/lexicon';
import { isOfKind } from '../../vocabulary/readName';
import { mentionsContainerOrSpot, namesContainerOrAnyBox, saysWhere } from '../containerNames';
import type { Entry, PlacePath } from '../entry';
import { isSurelyPlace } from '../placeNames';
import { isAmount } from '../quantities/units';
import { pathFromRoom } from '../roomsInPhrases';
import { mentionsThing, namesThing, readOpening, splitEnumeration } from '../wording';
import { areSeparateThings, surelyCountsOff } from './enumerations';
import { splitThingsFromWhere } from './whereSentences';

const AND_BETWEEN_THINGS = /(?<=[^s]s|,.*) and | and (?=(?:the|an?|my|our|your|two|three|\d+) )/g;
const ARTICLE = /^(?:the|an?|my|our|your) /i;
const LEAD_IN = /^(?:(?:in|inside|on|at) )?(?:(?:the|my|our|(?<= )an?) )?/i;

/** "bag", "half box" and "2 tins" only say how much there is. */
const saysHowMuch = (text: string) => /^\d/.test(text) || isAmount(text.replace(/^(?:half|full|no|original) /i, ''));

/** "desk", "in the blue jug" and "on hook", unlike "in good condition", "in oil" and "by Austen". */
function pointsToSpot(said: string, where: string): boolean {
  if (/^by \p{Lu}/u.test(said)) return false;
  if (
    !saysHowMuch(where) &&
    (mentionsContainerOrSpot(where) || namesContainerOrAnyBox(where) || / (?:folder|boot|bowl)$/i.test(where))
  )
    return true;
  const isObject = namesThing(where) && !isOfKind(readOpening(where), 'food');
  return saysWhere(said) && (isObject || / (?:the|my|our|your|an?) /i.test(said));
}

/** The place in "in the hall cupboard" or "garage, top shelf". */
function readPlace(spaces: readonly Space[], said: string): PlacePath | undefined {
  const where = said.replace(LEAD_IN, '');
  const path = pathFromRoom(spaces, where);
  if (path.length > 0) return { names: path.map(capitalized), startsWith: 'space' };
  return pointsToSpot(said, where) ? { names: [capitalized(where)], startsWith: 'container' } : undefined;
}

/** The place in a remark beneath a thing: "In the top drawer.", unlike "in the original box" and "in a leather case". */
export function placeOfRemark(spaces: readonly Space[], remark: string): PlacePath | undefined {
  const [said = ''] = remark.slice(0, LIMITS.memo).split(/\.(?: |$)/, 1);
  const where = said.replace(LEAD_IN, '');
  const isSaidInWords = saysWhere(said) && / (?:the|my|our) /.test(said) && !saysHowMuch(where);
  const [outermost = ''] = said.split(', ', 1);
  const isPlace = isSaidInWords
    ? mentionsContainerOrSpot(where) || pathFromRoom(spaces, where).length > 0
    : !/^(?:for|from) /i.test(said) && isSurelyPlace(spaces, outermost);
  return isPlace ? readPlace(spaces, said) : undefined;
}

/** "The deeds and my watch" are two things, where "salt and pepper grinders" are one. */
function namesIn(things: string, isSentence: boolean): string[] {
  const names = splitEnumeration(isSentence ? things.replace(AND_BETWEEN_THINGS, ', ') : things);
  const areAllThings = names.every(namesThing) || (names.length > 2 && areSeparateThings(names));
  const areSeveral = isSentence ? areAllThings && !thingCalled(things) : surelyCountsOff({ text: things });
  return (areSeveral ? names : [things]).map((name) => (isSentence ? name.replace(ARTICLE, '') : name));
}

/** The things in a line with the place that it gives them, or else the line as it is. */
export function withPlaceOfItsOwn(spaces: readonly Space[], entry: Entry): Entry[] {
  if (entry.place || entry.text.length > LIMITS.memo || (entry.role !== 'item' && !entry.isProse)) return [entry];
  const { things = '', said = '', isSentence = false } = splitThingsFromWhere(entry.text) ?? {};
  if (!/\p{L}/u.test(things) || thingCalled(entry.text)) return [entry];
  if (entry.role !== 'item' && !(isSentence && mentionsThing(things))) return [entry];
  const place = readPlace(spaces, said);
  if (!place) return [entry];
  return namesIn(things, isSentence).map((text) => ({ ...entry, role: 'item', text, place }));
}
