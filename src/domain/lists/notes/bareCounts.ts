import type { Space } from '../../records/schemas';
import { isAmong } from '../../vocabulary/lexicon';
import { isOfKind } from '../../vocabulary/readName';
import { namesNumberedContainer } from '../containerNames';
import { type Entry, RANKS } from '../entry';
import { namesNothingButSpace } from '../placeNames';
import { splitLeadingNumber, splitQuantity } from '../quantities/inLines';
import { endsInPlural, namesThing, readOpening } from '../wording';
import type { NoteLine } from './noteLines';

const FEWEST_COUNTED_LINES = 5;
const SHARE_OF_COUNTED_LINES = 0.15;
const ENDS_IN_NUMBER = /^(.*[\p{L})]) ([1-9]\d?)$/u;
/** Past the largest, or with none below the smallest, numbers after "Boots" are more often sizes. */
const SMALLEST_SIZE = 5;
const LARGEST_USUAL_COUNT = 24;
const SMALLEST_GROWN_SHOE = 7;

/** In a list whose lines mostly open with a number, and most of those with a count, a doubtful number is a count too. */
export function withLeadingCounts(entries: readonly Entry[]): readonly Entry[] {
  const items = entries.filter(({ role, quantity }) => role === 'item' && !quantity);
  const numbered = items.filter(({ text }) => /^\d+ [^x×]/.test(text));
  const doubtful = new Set(numbered.filter(({ text }) => !splitQuantity(text)));
  const isCounted =
    items.length >= FEWEST_COUNTED_LINES && numbered.length > Math.max(items.length / 2, 2 * doubtful.size);
  if (!isCounted) return entries;
  return entries.map((entry) => {
    const counted = doubtful.has(entry) && splitLeadingNumber(entry.text);
    return counted ? { ...entry, text: counted.name, quantity: counted.count } : entry;
  });
}

/** A bare number that agrees with the name before it: "Mugs 8", "Tuna 5" and "Kettle 1", but not "iPhone 12" or "Box 1". */
function readTrailingCount(spaces: readonly Space[], { text, rank, endsInColon, opensParagraph }: NoteLine) {
  const [, name = '', digits] = ENDS_IN_NUMBER.exec(text) ?? [];
  const count = Number(digits);
  if (!digits || rank < RANKS.plain || endsInColon || count > LARGEST_USUAL_COUNT) return undefined;
  const reading = readOpening(name);
  const agrees = count === 1 || endsInPlural(name) || isOfKind(reading, 'food');
  const isSize = count >= SMALLEST_GROWN_SHOE && isOfKind(reading, 'shoes');
  const isNumberedPlace =
    namesNothingButSpace(spaces, text) ||
    (namesNumberedContainer(text) && (opensParagraph || isAmong('holders', name.toLowerCase())));
  return !agrees || isSize || isNumberedPlace || splitQuantity(text) ? undefined : { name, count };
}

/** Where many lines end in a bare count, marks it as one, before "Sofa 1" can be taken for a numbered place. */
export function withTrailingCountsMarked(spaces: readonly Space[], lines: readonly NoteLine[]): readonly NoteLine[] {
  const read = lines.map((line) => readTrailingCount(spaces, line));
  // "Photos 1" and "Photos 2" are told apart by their numbers.
  const isInRun = (at: number, step: number) =>
    read[at + step]?.name === read[at]?.name && read[at + step]?.count === (read[at]?.count ?? 0) + step;
  const counted = read.map((each, at) => (isInRun(at, -1) || isInRun(at, 1) ? undefined : each));
  const known = counted.flatMap((each) => (each && namesThing(each.name) ? each.count : []));
  const areCounts =
    known.length >= Math.max(FEWEST_COUNTED_LINES, lines.length * SHARE_OF_COUNTED_LINES) &&
    known.some((count) => count < SMALLEST_SIZE);
  return areCounts
    ? lines.map((line, at) => (counted[at] ? { ...line, text: `${counted[at].name} ×${counted[at].count}` } : line))
    : lines;
}
