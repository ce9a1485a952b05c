import type { Space } from '../../records/schemas';
import { namesNumberedContainer } from '../containerNames';
import { type Entry, RANKS } from '../entry';
import { namesNothingButSpace } from '../placeNames';
import { splitLeadingNumber, splitQuantity } from '../quantities/inLines';
import { endsInPlural, holdsForMost, namesThing } from '../wording';
import type { NoteLine } from './noteLines';

const FEWEST_COUNTED_LINES = 5;
const ENDS_IN_NUMBER = /^(.*[\p{L})]) ([1-9]\d?)$/u;
/** Past this, a number after "Boots" is more often their size. */
const LARGEST_USUAL_COUNT = 24;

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

/** "Mugs 8" and "Kettle 1" agree with their numbers, where "iPhone 12" and "Box 2" do not. */
function endsInCount({ text }: NoteLine): boolean {
  const [, name = '', count] = ENDS_IN_NUMBER.exec(text) ?? [];
  return namesThing(name) && (count === '1' || (endsInPlural(name) && Number(count) <= LARGEST_USUAL_COUNT));
}

/** Where most lines end in a bare count, marks it as one, before "Sofa 1" can be taken for a numbered place. */
export function withTrailingCountsMarked(spaces: readonly Space[], lines: readonly NoteLine[]): readonly NoteLine[] {
  const mayBeThing = ({ rank, text, endsInColon, opensParagraph }: NoteLine) =>
    rank >= RANKS.plain &&
    !endsInColon &&
    !(opensParagraph && namesNumberedContainer(text)) &&
    !namesNothingButSpace(spaces, text);
  if (lines.filter(({ text }) => ENDS_IN_NUMBER.test(text)).length < FEWEST_COUNTED_LINES) return lines;
  const things = new Set(lines.filter(mayBeThing));
  if (!holdsForMost([...things], endsInCount)) return lines;
  return lines.map((line) =>
    things.has(line) && !splitQuantity(line.text)
      ? { ...line, text: line.text.replace(ENDS_IN_NUMBER, '$1 ×$2') }
      : line,
  );
}
