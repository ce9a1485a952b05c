import { memoizeByObject } from '../memoize';
import { groupBy } from '../records/recordLists';
import type { Container, Item } from '../records/schemas';
import { isSamePlace, type Place } from '../rules/items';
import { fold, wordsOf } from '../text/fold';
import { allKindsOf, thingCalled } from '../vocabulary/lexicon';
import type { Part } from '../vocabulary/parts';
import { isOfKind, readingOf, sameThingKey } from '../vocabulary/readName';

const FIXTURES = [
  'drawer',
  'shelf',
  'rack',
  'rail',
  'hooks',
  'pegboard',
  'windowsill',
  'cubby',
  'car trunk',
  'glove compartment',
  'countertop',
  'furniture',
  'appliances',
];

/** People name a box after what is in it, so whatever is not known for a drawer, a shelf or the like counts as one. */
export function isBox(container: { name: string }): boolean {
  const reading = readingOf(container);
  const isFixed = ({ owner, key }: Part) =>
    key === 'door' ||
    (owner !== undefined && FIXTURES.some((kind) => [...allKindsOf(owner)].some((each) => each === thingCalled(kind))));
  return isOfKind(reading, 'storage box') || !(reading.thing?.role === 'room' || reading.parts.some(isFixed));
}

/** "Box 12: winter things" is number 12 of the series "Box ". */
const numberingOf = memoizeByObject(({ name }: { name: string }) => {
  const [, series, digits] = /^(\D+)(\d{1,3})(?!\d)/.exec(name.trim()) ?? [];
  return series && isBox({ name: series })
    ? { series, key: wordsOf(fold(series)).join(''), number: Number(digits) }
    : null;
});

/** The name that follows the newest numbered box, counted across the home. */
export function nextBoxName(containers: readonly Container[]): string | undefined {
  const numbered = containers.flatMap((container) => numberingOf(container) ?? []);
  const newest = numbered.at(-1);
  const highest = numbered.reduce((most, { key, number }) => (key === newest?.key ? Math.max(most, number) : most), 0);
  return newest && `${newest.series}${highest + 1}`;
}

export function boxWithSameNumber(containers: readonly Container[], name: string): Container | undefined {
  const typed = numberingOf({ name });
  if (!typed) return undefined;
  return containers.find(
    (container) => numberingOf(container)?.key === typed.key && numberingOf(container)?.number === typed.number,
  );
}

/** For each of the items that would arrive beside the same thing, that thing. */
export function twinsOnArrival(items: readonly Item[], arriving: readonly Item[], place: Place): Map<Item, Item> {
  const twins = new Map<Item, Item>();
  const there = groupBy(
    items.filter((item) => isSamePlace(item, place)),
    ({ name }) => sameThingKey(name),
  );
  for (const item of there.size > 0 ? arriving : []) {
    const twin = !isSamePlace(item, place) && there.get(sameThingKey(item.name))?.[0];
    if (twin) twins.set(item, twin);
  }
  return twins;
}
