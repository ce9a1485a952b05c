import { memoizeByObject } from '../memoize';
import { groupBy } from '../records/recordLists';
import type { Item } from '../records/schemas';
import type { Snapshot } from '../records/snapshot';
import { isSamePlace, placeName } from '../rules/items';
import { nameKey } from '../text/plainText';
import { holdsForMost, NEARLY_ALL } from './wording';

type Listed = Pick<Item, 'spaceId' | 'containerId' | 'name' | 'quantity' | 'memo'>;
type Pair = [Listed, Item];

const FEWEST_IN_PLACE_OF_SAVED_LIST = 5;

const nameOf = ({ name }: Listed) => nameKey(name);
const placeAndName = (item: Listed) => `${item.spaceId}/${item.containerId}/${nameOf(item)}`;

const storedByPlaceAndName = memoizeByObject((items: readonly Item[]) => groupBy(items, placeAndName));
const storedByName = memoizeByObject((items: readonly Item[]) => groupBy(items, nameOf));
const storedByTime = memoizeByObject((items: readonly Item[]) => groupBy(items, ({ updatedAt }) => updatedAt));

/** The closest first, so that of two drills the one with the new serial number is the one to add. */
const LIKENESSES: ((item: Listed) => unknown)[] = [
  ({ quantity, memo }) => `${quantity}/${memo}`,
  ({ memo }) => memo,
  () => 'same name',
];

function pairOff(stored: readonly Item[], listed: readonly Listed[]): Pair[] {
  const pairs: Pair[] = [];
  const paired = new Set<Listed>();
  const unpaired = <T extends Listed>(items: readonly T[]) => items.filter((item) => !paired.has(item));
  for (const likenessOf of stored.length > 0 ? LIKENESSES : []) {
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

/** When this list was saved before. The items of one save share their time, and the list names nearly all of them. */
function timesSaved(items: readonly Item[], listed: readonly Listed[], inPlace: readonly Item[]): Set<string> {
  const names = new Set(listed.map(nameOf));
  const isListed = (item: Item) => names.has(nameOf(item));
  const saves = [...groupBy(inPlace, ({ updatedAt }) => updatedAt)].filter(
    ([time, twins]) =>
      twins.length >= FEWEST_IN_PLACE_OF_SAVED_LIST &&
      holdsForMost(storedByTime(items).get(time) ?? [], isListed, NEARLY_ALL),
  );
  return new Set(saves.map(([time]) => time));
}

/** Of a list that was saved before, some things are elsewhere: corrected in that preview, or moved since. */
function pairsElsewhere(home: Snapshot, listed: readonly Listed[], inPlace: ReadonlyMap<Listed, Item>): Pair[] {
  const others = listed.filter((line) => !inPlace.has(line));
  const times = timesSaved(home.items, listed, others.length > 0 ? [...inPlace.values()] : []);
  if (times.size === 0) return [];
  const taken = new Set(inPlace.values());
  return [...groupBy(others, nameOf)].flatMap(([name, lines]) => {
    const listedSpaceIds = new Set<string | null | undefined>(lines.map(({ spaceId }) => spaceId));
    const isFromList = (item: Item) => times.has(item.updatedAt) || listedSpaceIds.has(item.previousSpaceId);
    const namesakes = storedByName(home.items).get(name) ?? [];
    return pairOff(
      namesakes.filter((item) => !taken.has(item) && isFromList(item)),
      lines,
    );
  });
}

/** The stored twin of each listed item that has one. Each answers for one, so a second "Scissors" is new. */
export function findAlreadyThere(home: Snapshot, listed: readonly Listed[]): Map<Listed, Item> {
  const inPlace = new Map(
    [...groupBy(listed, placeAndName)].flatMap(([key, lines]) =>
      pairOff(storedByPlaceAndName(home.items).get(key) ?? [], lines),
    ),
  );
  return new Map([...inPlace, ...pairsElsewhere(home, listed, inPlace)]);
}

/** What a line says that its stored twin does not, and so goes unsaved with the line. */
export function warningOfDifference(home: Snapshot, line: Listed, stored: Listed): string | undefined {
  const differences = [
    line.quantity !== stored.quantity && `as ×${stored.quantity}`,
    !stored.memo.includes(line.memo.trim()) && 'without this memo',
  ].filter(Boolean);
  const isInPlace = isSamePlace(line, stored);
  if (isInPlace && differences.length === 0) return undefined;
  const where = isInPlace ? 'there' : `in ${placeName(home, stored)}`;
  return `It is ${[where, differences.join(' and ')].filter(Boolean).join(' ')}, and stays so.`;
}
