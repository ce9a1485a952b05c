import { MEASURE } from '../quantities/units';
import { holdsForMost, NEARLY_ALL } from '../wording';

const OUTLINE_NUMBER = /^\s*([1-9]\d{0,2}(?:\.\d{1,3}){0,5})\.?\s+/;
const FEWEST_OUTLINE_NUMBERS = 3;

/** Copied from Word, a list loses its indents, and only its bullets or numbers show the levels. */
export function withWordLevelsIndented(raws: readonly string[]): readonly string[] {
  if (raws.some((raw) => /^[•·\uf0b7]\t/.test(raw))) {
    return raws.map((raw) => raw.replace(/^o\t/, '  $&').replace(/^[§\uf0a7]\t/, '    $&'));
  }
  if (!raws.some((raw, at) => /^\d+\.\t/.test(raw) && raws[at + 1]?.startsWith('a.\t'))) return raws;
  // After "h.", an "i." is the next letter and no Roman one.
  return raws.map((raw, at) =>
    /^[ivx]+\.\t/.test(raw) && !raws[at - 1]?.startsWith('h.\t') ? `    ${raw}` : raw.replace(/^[a-z]\.\t/, '  $&'),
  );
}

/** Where "2.1" comes before "2.2", such numbers are levels of an outline and no sizes. */
export function withOutlineNumbersIndented(raws: readonly string[]): readonly string[] {
  const numbers = raws.map((raw) =>
    MEASURE.test(raw.replace(OUTLINE_NUMBER, '')) ? '' : (OUTLINE_NUMBER.exec(raw)?.[1] ?? ''),
  );
  const written = new Set(numbers);
  const inner = numbers.filter((number) => number.includes('.'));
  const isInRun = (number: string) =>
    [-1, 1].some((step) => written.has(number.replace(/\d+$/, (last) => `${Number(last) + step}`))) ||
    (number.endsWith('.1') && written.has(number.slice(0, -2)));
  if (inner.length < FEWEST_OUTLINE_NUMBERS || !holdsForMost(inner, isInRun, NEARLY_ALL)) return raws;
  return raws.map((raw, at) => {
    const number = numbers[at] ?? '';
    const isLevel = number.includes('.') ? isInRun(number) : numbers[at + 1] === `${number}.1`;
    return isLevel ? raw.replace(OUTLINE_NUMBER, `${'  '.repeat(number.split('.').length - 1)}- `) : raw;
  });
}
