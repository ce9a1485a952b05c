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

function pairOff(stored: readonly Listed[], listed: readonly Listed[]): Listed[] {
  const paired = new Set<Listed>();
  const unpaired = (items: readonly Listed[]) => items.filter((item) => !paired.has(item));
  for (const likenessOf of LIKENESSES) {
    const waiting = groupBy(unpaired(stored), likenessOf);
    for (const line of unpaired(listed)) {
      const twin = waiting.get(likenessOf(line))?.pop();
      if (twin) paired.add(twin).add(line);
    }
  }
  return listed.filter((line) => paired.has(line));
}

/** The listed items that their place holds already. Each stored item answers for one, so a second "Scissors" is new. */
export function findAlreadyThere(items: readonly Item[], listed: readonly Listed[]): Set<Listed> {
  const groups = [...groupBy(listed, placeAndName)];
  return new Set(
    groups.flatMap(([key, namesakes]) => {
      const stored = storedByPlaceAndName(items).get(key);
      return stored ? pairOff(stored, namesakes) : [];
    }),
  );
}
