import { numberOfWord } from '../wording';
import { ABOUT, isAmount, isUnitOfMeasure, MEASURE, PIECES } from './units';

const WRITTEN_COUNT = new RegExp(`^[x×]? ?(\\d+)(?:[.,]00?)? ?(?:[x×]|${PIECES}|(\\p{L}+))?$`, 'iu');

/** The number in "6", "x6", "6.0", "6 pcs" or "6 boxes", and NaN for anything else, such as "2.5" or "500 g". */
export function readCount(written: string): { quantity: number; hasUnit: boolean } {
  const [, digits, unit] = WRITTEN_COUNT.exec(written.normalize('NFKC')) ?? [];
  return { quantity: !unit || isAmount(unit) ? Number(digits) : NaN, hasUnit: unit !== undefined };
}

/** How a spreadsheet may write 12: "1.2E+01". */
const SCIENTIFIC = /^\d(?:[.,]\d+)?E\+\d\d$/;
const COUNT_WITH_WORDS = new RegExp(String.raw`^${ABOUT}? ?(\d{1,4})\+?(?: (\D*)| \(\d+ \p{L}[^()]*\))?$`, 'iu');

/** Where the text is known to be a quantity, it may be a word or have words around it: "two", "~20", "10 tops". */
export function readStatedCount(written: string): ReturnType<typeof readCount> {
  const inWords = numberOfWord(written);
  if (inWords) return { quantity: inWords, hasUnit: false };
  const plain = readCount(SCIENTIFIC.test(written) ? String(Number(written.replace(',', '.'))) : written);
  const [, digits, words = ''] = COUNT_WITH_WORDS.exec(written) ?? [];
  const isCount =
    Number.isNaN(plain.quantity) && digits && !MEASURE.test(words) && !isUnitOfMeasure(words) && !/^[%$€£]/.test(words);
  return isCount ? { quantity: Number(digits), hasUnit: true } : plain;
}
