import type { Entry } from '../entry';
import { splitLeadingNumber, splitQuantity } from '../quantities/inLines';
import { holdsForMost } from '../wording';

const FEWEST_COUNTED_LINES = 5;

/** In a list whose lines mostly open with a count, a doubtful number is a count too. */
export function withLeadingCounts(entries: readonly Entry[]): readonly Entry[] {
  const items = entries.filter(({ role, quantity }) => role === 'item' && !quantity);
  const opensWithCount = ({ text }: Entry) => /^\d+ [^x×]/.test(text) && splitQuantity(text) !== undefined;
  if (items.length < FEWEST_COUNTED_LINES || !holdsForMost(items, opensWithCount)) return entries;
  const doubtful = new Set(items.filter(({ text }) => !splitQuantity(text)));
  return entries.map((entry) => {
    const counted = doubtful.has(entry) && splitLeadingNumber(entry.text);
    return counted ? { ...entry, text: counted.name, quantity: counted.count } : entry;
  });
}
