import { memoizeByObject } from '../memoize';
import { groupBy } from '../records/recordLists';
import type { Item } from '../records/schemas';
import { nameKey } from '../text/plainText';

type Listed = Pick<Item, 'spaceId' | 'containerId' | 'name' | 'quantity' | 'memo'>;

const placeAndName = ({ spaceId, containerId, name }: Listed) => `${spaceId}/${containerId}/${nameKey(name)}`;

const storedByPlaceAndName = memoizeByObject((items: readonly Item[]) => groupBy(items, placeAndName));

/** The closest first, so that of two drills the one with the new serial number is the one to add. */
const LIKENESSES: ((item: Listed) => unknown)[] = [
  ({ quantity, memo }) => `${quantity}/${memo}`,
  ({ memo }) => memo,
  () => 'same name',
];

function pairOff(stored: readonly Listed[], listed: readonly Listed[]): [Listed, Listed][] {
  const pairs: [Listed, Listed][] = [];
  const paired = new Set<Listed>();
  const unpaired = (items: readonly Listed[]) => items.filter((item) => !paired.has(item));
  for (const likenessOf of LIKENESSES) {
    const waiting = groupBy(unpaired(stored), likenessOf);
    for (const line of unpaired(listed)) {
      const twin = waiting.get(likenessOf(line))?.pop();
      if (!twin) continue;
      paired.add(twin).add(line);
      pairs.push([line, twin]);
    }
  }
  return pairs;
}

/** The stored twin of each listed item that has one. Each answers for one, so a second "Scissors" is new. */
export function findAlreadyThere(items: readonly Item[], listed: readonly Listed[]): Map<Listed, Listed> {
  const groups = [...groupBy(listed, placeAndName)];
  return new Map(
    groups.flatMap(([key, namesakes]) => {
      const stored = storedByPlaceAndName(items).get(key);
      return stored ? pairOff(stored, namesakes) : [];
    }),
  );
}

/** What a line says that its stored twin does not, and so goes unsaved with the line. */
export function warningOfDifference(line: Listed, stored: Listed): string | undefined {
  const differences = [
    line.quantity !== stored.quantity && `as ×${stored.quantity}`,
    !stored.memo.includes(line.memo.trim()) && 'without this memo',
  ].filter(Boolean);
  return differences.length > 0 ? `It is there ${differences.join(' and ')}, and stays so.` : undefined;
}
