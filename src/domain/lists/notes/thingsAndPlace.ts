import { LIMITS } from '../../records/limits';
import type { Space } from '../../records/schemas';
import { capitalized } from '../../text/plainText';
import { thingCalled } from '../../vocabulary/lexicon';
import { mayHoldThings, mentionsAnyHolder, namesContainer, namesSpot, saysWhere } from '../containerNames';
import type { Entry, PlacePath } from '../entry';
import { isSurelyPlace } from '../placeNames';
import { isAmount } from '../quantities/units';
import { pathFromRoom } from '../roomsInPhrases';
import { mentionsThing, namesAnyKind, namesThing, splitEnumeration } from '../wording';
import { MONTH } from './dates';
import { areSeparateThings, namesThingByNoun, surelyCountsOff } from './enumerations';
import { hasSentenceWord } from './sentences';
import { splitThingsFromWhere, type ThingsAndWhere } from './whereSentences';

const AND_BETWEEN_THINGS = /(?<=[^s]s|,.*) and | and (?=(?:the|an?|my|our|your|two|three|\d+) )/g;
const NO_NAME = /^(?:it|they|them|this|these|those|the rest|everything(?: else)?)$/i;
const ARTICLE = /^(?:the|an?|my|our|your) /i;
const LEAD_IN = /^(?:(?:in|on|at|inside(?= (?:the|my|our) )) )?(?:(?:the|my|our) )?/i;
/** What may follow a place without being part of it: "in the safe now", "to the loft in March". */
const AFTERTHOUGHT = new RegExp(
  String.raw`,? (?=(?:(?:for )?now|again|today|yesterday|last (?:week|month|year)|in (?:${MONTH}|\d{4})|I think)$|(?:but|because|until|since|if) )`,
  'i',
);

/** "bag", "half box" and "2 tins" only say how much there is. */
const saysHowMuch = (text: string) => /^\d/.test(text) || isAmount(text.replace(/^(?:half|full|no|original) /i, ''));

/** "desk", "in the blue jug" and "on hook", unlike "in good condition", "in oil" and "by Austen". */
function pointsToSpot(said: string, where: string): boolean {
  if (/^by \p{Lu}/u.test(said)) return false;
  if (!saysHowMuch(where) && (mentionsAnyHolder(where) || / (?:boot|bowl)$/i.test(where))) return true;
  const isObject = namesThing(where) && !namesAnyKind(where, 'food');
  return saysWhere(said) && (isObject || / (?:the|my|our|your|an?) /i.test(said));
}

/** The place in "in the hall cupboard" or "garage, top shelf". */
function readPlace(spaces: readonly Space[], said: string): PlacePath | undefined {
  const where = said.replace(LEAD_IN, '');
  const path = pathFromRoom(spaces, where);
  if (path.length > 0) return { names: path.map(capitalized), startsWith: 'space' };
  return pointsToSpot(said, where) ? { names: [capitalized(where)], startsWith: 'container' } : undefined;
}

/** The place that a remark beneath a thing opens with: "In the top drawer, at the back", but not "in the original box". */
function placeOfRemark(spaces: readonly Space[], remark: string): PlacePath | undefined {
  const [clause = ''] = remark.slice(0, LIMITS.memo).split(/\.(?: |$)| \(|\n/, 1);
  const [said = ''] = clause.split(AFTERTHOUGHT, 1);
  const [opening = '', ...others] = said.split(', ');
  const where = opening.replace(LEAD_IN, '');
  const isPlace = saysWhere(opening)
    ? / (?:the|my|our) /.test(opening) && !saysHowMuch(where) && !hasSentenceWord(where)
    : !/^(?:for|from) /i.test(opening) && isSurelyPlace(spaces, opening);
  const place = isPlace ? readPlace(spaces, others.every(mayHoldThings) ? said : opening) : undefined;
  return place?.startsWith === 'space' || namesContainer(where) || namesSpot(opening) ? place : undefined;
}

/** "Iron and fan" and "fondue pot and punch bowl", unlike "salt and pepper grinders" and "chicken and rice". */
function partedAtAnd(name: string): string[] {
  const [first = '', second, third] = name.split(' and ', 3);
  const sharesNoNoun = !second?.includes(' ') || (first.includes(' ') && !!thingCalled(first));
  const areTwo = second && !third && sharesNoNoun && [first, second].every(namesThingByNoun) && !thingCalled(name);
  return areTwo && !namesAnyKind(first, 'food') ? [first, second] : [name];
}

/** "The deeds and my watch" are two things, where "salt and pepper grinders" are one. */
function namesIn(things: string, isSentence: boolean): string[] {
  const names = splitEnumeration(isSentence ? things.replace(AND_BETWEEN_THINGS, ', ') : things);
  if (!isSentence) return surelyCountsOff({ text: things }) ? names : [things];
  const areAllThings = names.every(namesThing) || (names.length > 2 && areSeparateThings(names));
  return (areAllThings && !thingCalled(things) ? names : [things])
    .map((name) => name.replace(ARTICLE, ''))
    .flatMap(partedAtAnd);
}

function readSplit(spaces: readonly Space[], entry: Entry, { things, said, isSentence }: ThingsAndWhere): Entry[] {
  if (!/\p{L}/u.test(things) || (entry.role !== 'item' && !(isSentence && mentionsThing(things)))) return [];
  const [where = '', ...afterthoughts] = said.replace(/,? (?:too|also|as well)$/, '').split(AFTERTHOUGHT);
  const place = readPlace(spaces, where);
  const memo = [afterthoughts.join(' '), entry.memo].filter(Boolean).join('\n');
  return place ? namesIn(things, isSentence).map((text) => ({ ...entry, role: 'item', text, place, memo })) : [];
}

/** The things in a line with the place that it, or a remark beneath it, gives them. Or else the line as it is. */
export function withPlaceOfItsOwn(spaces: readonly Space[], entry: Entry): Entry[] {
  if (entry.place || entry.text.length > LIMITS.memo || (entry.role !== 'item' && !entry.isProse)) return [entry];
  const placeBeneath = entry.memo && placeOfRemark(spaces, entry.memo);
  if (placeBeneath) return [{ ...entry, place: placeBeneath }];
  const splits = splitThingsFromWhere(entry.text);
  if (splits.length === 0 || thingCalled(entry.text) || splits.some(({ things }) => NO_NAME.test(things)))
    return [entry];
  return splits.map((split) => readSplit(spaces, entry, split)).find(({ length }) => length > 0) ?? [entry];
}
