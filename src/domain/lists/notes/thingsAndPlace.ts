import { LIMITS } from '../../records/limits';
import type { Space } from '../../records/schemas';
import { capitalized } from '../../text/plainText';
import { thingCalled } from '../../vocabulary/lexicon';
import { isOfKind } from '../../vocabulary/readName';
import { mayBeContainer, namesHolder, saysWhere } from '../containerNames';
import type { Entry, PlacePath } from '../entry';
import { isAmount } from '../quantities/units';
import { pathFromRoom } from '../roomsInPhrases';
import { mentionsThing, namesThing, readOpening, splitEnumeration } from '../wording';
import { surelyCountsOff } from './enumerations';

const IN = '(?:in|on|under|behind)';
const IS = '(?: is| are)(?: also| kept| stored)?';
const HAS = '(?:there is|there are|we have|we keep|has|holds)';
const THINGS = '(?<things>.{1,120}?)';

/** The first that fits parts a line into its things and what is said of their place. */
const FORMS = [
  // "The attic has the crib", "Under our bed is the tent"
  String.raw`(?:(?:ok,? )?so )?(?<said>(?:${IN}|the) [^,]{1,60}?),? (?:${HAS}|(?<=^${IN} .*)(?:is|are)) (?<things>.{1,300}?)\.?`,
  // "Keys - desk", "The keys are in the desk", "Keys (desk)"
  String.raw`${THINGS}(?: (?:[-–—=|@→]|[-=]>) |: |(?:,|${IS}| also)? (?=${IN} (?:the|my|our) )| \((?=.*\)$))(?<said>.{1,80}?)[.)]?`,
  // "keys in desk"
  String.raw`${THINGS}(?:${IS})? (?:in |on |(?=under ))(?<said>.{1,80}?)\.?`,
].map((form) => new RegExp(`^${form}$`, 'i'));

const SAYS_IT_IN_WORDS = new RegExp(`${IS} ${IN} | ${HAS} |^${IN} .* (?:is|are) | and .* ${IN} the `, 'i');
const AND_BETWEEN_THINGS = /(?<=[^s]s|,.*) and | and (?=(?:the|an?|my|our|your|two|three|\d+) )/g;
const ARTICLE = /^(?:the|an?|my|our|your) /i;
const LEAD_IN = /^(?:(?:in|on|at) )?(?:(?:the|my|our) )?/i;

/** "bag", "half box" and "2 tins" only say how much there is. */
const saysHowMuch = (text: string) => /^\d/.test(text) || isAmount(text.replace(/^(?:half|full|no|original) /i, ''));

/** "desk", "in the blue jug" and "on hook", unlike "in good condition", "in oil" and "by Austen". */
function pointsToSpot(said: string, where: string): boolean {
  if (/^by \p{Lu}/u.test(said)) return false;
  if (!saysHowMuch(where) && (namesHolder(where) || mayBeContainer(where) || / (?:folder|boot|bowl)$/i.test(where)))
    return true;
  const isObject = namesThing(where) && !isOfKind(readOpening(where), 'food');
  return saysWhere(said) && (isObject || / (?:the|my|our|your|an?) /i.test(said));
}

function splitThingsFromPlace(text: string): { things?: string; said?: string } {
  for (const form of FORMS) {
    const groups = form.exec(text)?.groups;
    if (groups) return groups;
  }
  return {};
}

/** "The deeds and my watch" are two things, where "salt and pepper grinders" are one. */
function namesIn(things: string, isSentence: boolean): string[] {
  const names = splitEnumeration(isSentence ? things.replace(AND_BETWEEN_THINGS, ', ') : things);
  const areSeveral = isSentence ? names.every(namesThing) && !thingCalled(things) : surelyCountsOff({ text: things });
  return (areSeveral ? names : [things]).map((name) => (isSentence ? name.replace(ARTICLE, '') : name));
}

/** The things in a line with the place that it gives them, or else the line as it is. */
export function withPlaceOfItsOwn(spaces: readonly Space[], entry: Entry): Entry[] {
  if (entry.place || entry.text.length > LIMITS.memo || (entry.role !== 'item' && !entry.isProse)) return [entry];
  const { things, said = '' } = splitThingsFromPlace(entry.text);
  if (!things || !/\p{L}/u.test(things) || thingCalled(entry.text)) return [entry];
  const isSentence = SAYS_IT_IN_WORDS.test(entry.text);
  if (entry.role !== 'item' && !(isSentence && mentionsThing(things))) return [entry];
  const where = said.replace(LEAD_IN, '');
  const path = pathFromRoom(spaces, where);
  if (path.length === 0 && !pointsToSpot(said, where)) return [entry];
  const place: PlacePath =
    path.length > 0
      ? { names: path.map(capitalized), startsWith: 'space' }
      : { names: [capitalized(where)], startsWith: 'container' };
  return namesIn(things, isSentence).map((text) => ({ ...entry, role: 'item', text, place }));
}
