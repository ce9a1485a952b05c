import { LIMITS } from '../../records/limits';
import { capitalized } from '../../text/plainText';
import { PACKING_BOX } from '../containerNames';
import { holdsForMost, namesThing, NEARLY_ALL, splitEnumeration } from '../wording';

const MARKED_NUMBER = /^\(?(\d+)(?:\)| [-–—]|:) /;
/** Before several things, "#1" is the number of their box. */
const BARE_NUMBER = /^(?!#\d[^,]*,[^,]*,)[ *#]{0,4}(\d{1,4}) /;
const TITLE_ABOUT_BOXES = new RegExp(String.raw`\b(${PACKING_BOX})(?:e?s|(?<=^(?:moving )?\w+) (?:list|index))\b`, 'i');
const LIST_NUMBER = /^(\d{1,3})[.)] /;
const CAPITAL_LETTER = /^(\s*)([A-H])\. /;
/** So many quantities do not count up by chance. */
const FEWEST_BARE_LINE_NUMBERS = 8;

/** The lines that open with such a number, and whether each is one more than the last or one less than the next. */
function findNumbers(raws: readonly string[], pattern: RegExp) {
  const found = raws.flatMap((raw, at) => (pattern.test(raw) ? { at, number: Number(pattern.exec(raw)?.[1]) } : []));
  return found.map(({ at, number }, nth) => ({
    at,
    isInOrder: number === nth + 1,
    isInRun: found[nth - 1]?.number === number - 1 || found[nth + 1]?.number === number + 1,
  }));
}

/** "(4) Candles" has a quantity, but (1), (2), (3) only number their lines. */
export function withoutLineNumbers(raws: readonly string[]): readonly string[] {
  const marked = findNumbers(raws, MARKED_NUMBER);
  if (marked.length > 2 && marked.every(({ isInOrder }) => isInOrder)) {
    return raws.map((raw) => raw.replace(MARKED_NUMBER, '- '));
  }
  const bare = findNumbers(raws, BARE_NUMBER);
  const inRun = new Set(bare.flatMap(({ at, isInRun }) => (isInRun ? at : [])));
  const countsUp = inRun.size >= Math.max(FEWEST_BARE_LINE_NUMBERS, bare.length * NEARLY_ALL);
  return countsUp ? raws.map((raw, at) => (inRun.has(at) ? raw.replace(BARE_NUMBER, '- ') : raw)) : raws;
}

/** An initial is no list's letter, unless the letters run from A. */
export function withoutLineLetters(raws: readonly string[]): readonly string[] {
  const letters = raws.flatMap((raw) => CAPITAL_LETTER.exec(raw)?.[2] ?? []).join('');
  const isList =
    letters.startsWith('AB') && [...letters].every((letter, at) => letter === 'A' || letter > (letters[at - 1] ?? ''));
  return isList ? raws.map((raw) => raw.replace(CAPITAL_LETTER, '$1- ')) : raws;
}

const numbersSeveralThings = (raw: string) =>
  LIST_NUMBER.test(raw) && splitEnumeration(raw.slice(0, LIMITS.memo)).filter(namesThing).length > 1;

/** Under a title such as "Attic tubs", "1. hats, maps" is what the first tub holds. */
export function withBoxesNumbered(raws: readonly string[]): readonly string[] {
  const [title = '', ...lines] = raws.filter((raw) => raw.trim());
  const [, box] = (!LIST_NUMBER.test(title) && !/\bnot\b/i.test(title) && TITLE_ABOUT_BOXES.exec(title)) || [];
  if (!box || !holdsForMost(lines, numbersSeveralThings)) return raws;
  return raws.map((raw) => raw.replace(LIST_NUMBER, `${capitalized(box.toLowerCase())} $1: `));
}
