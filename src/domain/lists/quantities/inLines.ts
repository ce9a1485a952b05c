import { LIMITS } from '../../records/limits';
import { isAmong, thingCalled } from '../../vocabulary/lexicon';
import { hasDigit, isNumber } from '../../vocabulary/parts';
import { isOfKind, onlyDescribes } from '../../vocabulary/readName';
import { isWordForHolder } from '../containerNames';
import {
  endsInPlural,
  isPlural,
  isThing,
  mentionsThing,
  namesAnyKind,
  namesThing,
  NUMBER_WORDS,
  numberOfWord,
  readOpening,
  subjectOf,
  wordsIn,
} from '../wording';
import { ABOUT, isAmount, LENGTHS, MEASURE, PACKAGING, PIECES } from './units';

/** A name, and its quantity as written: "6", "2 pairs". */
interface CountedName {
  name: string;
  count: string;
}

const NUMBER = String.raw`[\d０-９]{1,9}(?:[.,]\d{1,3})?`;
/** With nothing to say that it is a count, a longer number is a year or a model. */
const SMALL_NUMBER = String.raw`(?:0|[1-9]\d{0,2})`;
/** The number before these is one of two: "2 or 3 towels", "2 lamps + 8 bulbs". */
const SECOND_NUMBER = /^(?:x|to|or|and|by|of)(?!\p{L})| (?:[+&]|and) \d+ /iu;
const MOST_COUNTED_IN_SINGULAR = 24;
const ENDS_IN_SIZE = new RegExp(String.raw`(?:(?:^|[ (x×])[m#]?[\d.,/]{1,9} ?(?:${LENGTHS})?|\bsize)$`, 'i');

const followsNoSize = ({ name }: CountedName) => !ENDS_IN_SIZE.test(name);

/** "ThinkPad x220" and "Laptop X1", unlike "Screws x200" and "Tape X2". */
function isModelNumber({ name, count }: CountedName, sign: 'x' | 'X'): boolean {
  const isLarge = Number(count) >= 100;
  if (sign === 'x' && !isLarge) return false;
  const reading = readOpening(name);
  const endsInBrand = !!subjectOf(name).at(-1)?.isBrand;
  if (!/[a-z]$/i.test(name)) return endsInBrand && isOfKind(reading, 'electronics');
  if (endsInPlural(name) && !endsInBrand) return false;
  if (!reading.thing || reading.parts.some(({ isBrand }) => isBrand)) return true;
  return isOfKind(reading, 'electronics') && (isLarge || count === '1');
}

function isSizeOrModel({ name, count }: CountedName): boolean {
  const isPartOfName = !isNumber(subjectOf(`${count} ${name}`)[0]?.key ?? '');
  const isUnroundedHundreds = /^\d\d[1-9]$/.test(count);
  return isPartOfName || isUnroundedHundreds || MEASURE.test(name) || SECOND_NUMBER.test(name);
}

const holdsSoMany = (name: string) =>
  /\b(?:carousel|cooler|fridge)$/i.test(name) || isWordForHolder(wordsIn(name).at(-1) ?? '');

/** "6 string" of a guitar and "12 bottle" of a wine rack, unlike "6 can" of tuna and "3 strings" of lights. */
const givesSizeOf = (name: string, unit = '') =>
  !/^of /.test(name) &&
  !endsInPlural(name) &&
  (/^string$/i.test(unit) || (/^(?:bottle|can|jar|pot)$/i.test(unit) && holdsSoMany(name)));

/** "12 eggs" and "2 cans of soup", unlike "7 Wonders", "6 drawer dresser", "501 jeans" and "550 cord". */
function countsWhatFollows({ name, count }: CountedName): boolean {
  if (isSizeOrModel({ name, count })) return false;
  const words = wordsIn(name.split(/[,:(]| (?:[-–—]|for|with) /)[0] ?? '');
  if (count === '1' || (isAmount(words[0]) && !givesSizeOf(words.slice(1).join(' '), words[0]))) return true;
  if (words.some(isPlural)) return mentionsThing(name) || /^\p{Ll}| \p{Ll}+s\b/u.test(name);
  const [only, ...others] = subjectOf(name).filter((part) => !onlyDescribes(part) || hasDigit(part.key));
  return only !== undefined && others.length === 0 && isThing(only) && Number(count) <= MOST_COUNTED_IN_SINGULAR;
}

function isCountOrAmount({ name, count }: CountedName): boolean {
  const [number, unit] = count.split(' ');
  return (
    !unit || (isAmount(unit) && !/^(?:pack|piece|sheet)$/i.test(unit) && (number === '1' || !givesSizeOf(name, unit)))
  );
}

/** "Tuna 12 cans", unlike "Wine rack 12 bottles" and "Puzzle 500 pieces". */
const isAmountOfName = (counted: CountedName) =>
  isCountOrAmount(counted) &&
  !/ (?:pieces|sheets)$/i.test(counted.count) &&
  !/(?:\b(?:of|with|for|and|holds|set)|[&+])$/i.test(counted.name) &&
  !holdsSoMany(counted.name);

/** "2 bags rice" and "1 bottle olive oil", unlike "1 bottle opener" and "2 bags leather". */
function isPackOfName({ name, count }: CountedName): boolean {
  const [number, unit = ''] = count.split(' ');
  if (!PACKAGING.test(unit) || !namesThing(name) || isAmong('prepositions', wordsIn(name)[0] ?? '')) return false;
  return isPlural(unit) || (number === '1' && namesAnyKind(name, 'food', 'drinks') && !thingCalled(`${unit} ${name}`));
}

/** "Jacket, black, 36" ends in a size. */
const endsDescription = ({ name, count }: CountedName) =>
  name.includes(', ') && Number(count) > MOST_COUNTED_IN_SINGULAR && !wordsIn(name).some(isPlural);

/** "Boots (42)" and "Dress (38)", unlike "Socks (30)". */
const isSizeWorn = ({ name, count }: CountedName) =>
  /^(?:2[6-9]|[345]\d)$/.test(count) && namesAnyKind(name, 'shoes', 'trousers', 'shorts', 'dress', 'jacket');

const ENDS_IN_PIECES = /\d ?(?:pcs?\.?|pieces)\)?$/i;

/** "Socket set (40 pcs)" is one set. */
const isMadeOfPieces = (name: string) =>
  namesAnyKind(name, 'puzzles') || /\b(?:set|kit)$/i.test(name) || (/^lego /i.test(name) && !endsInPlural(name));

const leading = (pattern: string) => new RegExp(`^${pattern}(?<name>\\S.*)$`, 'iu');
const trailing = (pattern: string, flags = 'iu') => new RegExp(`^(?<name>.*?\\S)${pattern}$`, flags);
const BREAK = '(?: [-–—=|]|[:,])';

const isRoughCount = ({ name, count }: CountedName) =>
  isCountOrAmount({ name, count: count.replace(/^\D+/, '') }) && endsInPlural(name);

/** The first pattern that fits, and whose test holds, gives the quantity. */
const FORMS: [RegExp, ((counted: CountedName) => boolean)?][] = [
  [leading(`(?<count>${NUMBER})[x×] (?!\\d{1,2} )`)],
  [leading(`(?<count>${NUMBER})(?: x | ?× ?)(?![\\d.,/]+ ?(?:${LENGTHS}|x\\d*)?(?: |$))`)],
  [leading(`[x×](?<count>\\d{1,2}) `), countsWhatFollows],
  [leading(`[([][x×]?(?<count>${SMALL_NUMBER})[x×]?[)\\]] ?`)],
  [leading(`(?<count>${NUMBER}) ?(?:pcs\\.?|ea\\.|nos?\\.(?! \\d)) (?:of )?`)],
  [leading(`qty[.:]? ?(?<count>${NUMBER})${BREAK}? (?=\\p{L})`)],
  [leading(`(?<count>${ABOUT} ?${SMALL_NUMBER}) (?=\\p{L})`), ({ name }) => !MEASURE.test(name) && !/\d/.test(name)],
  [trailing(`(?:${BREAK} | \\()(?<count>${ABOUT} ?${SMALL_NUMBER}(?: \\p{L}+)?)\\)?`), isRoughCount],
  [trailing(`${BREAK}? \\(?(?:qty|quantity)[.:]? ?(?<count>${NUMBER})\\)?`)],
  [trailing(`${BREAK}? \\(?(?<count>${NUMBER}) ?${PIECES}\\)?`)],
  [trailing(` ?[([][x×] ?(?<count>${NUMBER})[)\\]]`)],
  [trailing(`${BREAK}? [(-]?(?<count>${NUMBER}) ?[x×]\\)?`, 'u')],
  [
    trailing(` ?[([](?<count>${SMALL_NUMBER}(?: \\p{L}+)?)[)\\]]`),
    (counted) => isCountOrAmount(counted) && !isSizeWorn(counted),
  ],
  [trailing(`${BREAK}? ×(?<count>${NUMBER})`)],
  [trailing(`${BREAK}? [xｘ](?<count>${NUMBER})`, 'u'), (counted) => !isModelNumber(counted, 'x')],
  [trailing(`${BREAK}? X(?<count>${NUMBER})`, 'u'), (counted) => !isModelNumber(counted, 'X')],
  [trailing(`${BREAK}?(?: x | \\* ?| ?× ?|(?<=s) ?[.…]{3,40} ?(?=\\d\\d?$))(?<count>${NUMBER})`), followsNoSize],
  [trailing(` \\.{3,60} (?<count>${SMALL_NUMBER})`), ({ name }) => !/\bsize$/i.test(name)],
  [
    trailing(`(?:${BREAK} |(?= x ?\\d+ ) x ?)(?<count>${SMALL_NUMBER}\\+?(?: \\p{L}+)?)`),
    (counted) => followsNoSize(counted) && isCountOrAmount(counted) && !endsDescription(counted),
  ],
  [trailing(` (?<count>${SMALL_NUMBER} \\p{L}+s)`), isAmountOfName],
  [leading(`(?<count>${SMALL_NUMBER} \\p{Ll}+) (?!of )(?=\\p{L})`), isPackOfName],
  [leading(`(?<count>${SMALL_NUMBER})(?:\\+| [-–—])? (?=\\p{L})`), countsWhatFollows],
];

const OPENS_WITH_NUMBER_WORD = new RegExp(`^(${NUMBER_WORDS.slice(1).join('|')}) (.+)$`, 'i');

/** "Two sleeping bags" and "Two tins of paint", unlike "Three Musketeers" and "Two way radios". */
function splitNumberWord(text: string): CountedName | undefined {
  const [, word = '', name] = OPENS_WITH_NUMBER_WORD.exec(text) ?? [];
  if (!name || !/^\p{Ll}/u.test(name)) return undefined;
  const nouns = subjectOf(name).filter((part) => !onlyDescribes(part));
  const counted = { name, count: `${numberOfWord(word)}` };
  const isOneThing = nouns.length === 1 && nouns.every(isThing) && wordsIn(name).some(isPlural);
  const [, amount] = /^(\p{L}+s) of /u.exec(name) ?? [];
  return (isOneThing || isAmount(amount)) && !isSizeOrModel(counted) ? counted : undefined;
}

/** Among lines that open with counts, a number before a plural, a food or one plain word is one: "2 Longsleeves", "4 trout". */
export function splitLeadingNumber(text: string): CountedName | undefined {
  const [, count, name = ''] = /^([1-9]\d?) (\p{L}.*)$/u.exec(text) ?? [];
  const isCountable = endsInPlural(name) || /^\p{Ll}+$/u.test(name) || namesAnyKind(name, 'food');
  return count && isCountable && !isSizeOrModel({ name, count }) ? { name, count } : undefined;
}

/** Takes a leading or trailing quantity off a line. Sizes, model names and whatever is unsure give nothing. */
export function splitQuantity(text: string): CountedName | undefined {
  if (text.length > LIMITS.memo) return undefined;
  const inWords = splitNumberWord(text);
  if (inWords || !/[\d０-９]/.test(text)) return inWords;
  for (const [pattern, holds] of FORMS) {
    const { name, count } = pattern.exec(text)?.groups ?? {};
    if (!name || !count || !/\p{L}/u.test(name) || holds?.({ name, count }) === false) continue;
    return ENDS_IN_PIECES.test(text) && isMadeOfPieces(name) ? undefined : { name, count };
  }
  return undefined;
}
