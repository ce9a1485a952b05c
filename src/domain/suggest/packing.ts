import { memoizeByObject } from '../memoize';
import { byId, groupBy } from '../records/recordLists';
import type { Container, Item } from '../records/schemas';
import { isSamePlace } from '../rules/items';
import { fitInOneItem } from '../rules/moves';
import { fold, foldedName, wordsOf } from '../text/fold';
import { thingCalled } from '../vocabulary/lexicon';
import type { Part } from '../vocabulary/parts';
import { isOfKind, isSortOf, readingOf, readName } from '../vocabulary/readName';
import { sameThings } from './ownItems';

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

const NAMES_A_SPOT = /^(?:under|behind|beside|next to|on|on top of|in front of|above|below|by|near) the /;

/** People name a box after what is in it, so whatever is not known for a drawer, a shelf or the like counts as one. */
export function isBox(container: { name: string }): boolean {
  if (NAMES_A_SPOT.test(foldedName(container))) return false;
  const reading = readingOf(container);
  const isFixed = ({ owner, key }: Part) =>
    key === 'door' || FIXTURES.some((kind) => isSortOf(owner, thingCalled(kind)));
  return isOfKind(reading, 'storage box') || !(reading.thing?.role === 'room' || reading.parts.some(isFixed));
}

/** "Box 12: winter things" is number 12 of the series "Box ". So is "Karton 12", but not "PS5" or "Baby clothes 6". */
const numberingOf = memoizeByObject(({ name }: { name: string }) => {
  const [, series, digits, rest] = /^(\D+)(\d{1,3})\b(.*)/.exec(name.trim()) ?? [];
  if (!series) return null;
  const reading = readName(series);
  const isForeignWord = series.endsWith(' ') && !rest && reading.parts.every(({ senses }) => senses.length === 0);
  const isNumberedBox = isForeignWord || isOfKind(reading, 'storage box');
  return isNumberedBox ? { series, key: wordsOf(fold(series)).join(''), number: Number(digits) } : null;
});

/** The next name in the home's longest series of numbered boxes, or of equals the newest. */
export function nextBoxName(containers: readonly Container[]): string | undefined {
  const newestFirst = containers.flatMap((container) => numberingOf(container) ?? []).reverse();
  const [longest] = [...groupBy(newestFirst, ({ key }) => key).values()].sort((a, b) => b.length - a.length);
  return longest && `${longest[0]?.series}${Math.max(...longest.map(({ number }) => number)) + 1}`;
}

export function boxWithSameNumber(containers: readonly Container[], name: string): Container | undefined {
  const typed = numberingOf({ name });
  if (!typed) return undefined;
  return containers.find(
    (container) => numberingOf(container)?.key === typed.key && numberingOf(container)?.number === typed.number,
  );
}

/**
 * Takes items as they would be after a move, and pairs each that would arrive beside the same thing with that thing, as
 * long as one item can hold them all.
 */
export function twinsOnArrival(items: readonly Item[], moved: readonly Item[]): [arriving: Item, twin: Item][] {
  const arriving = moved.filter((item) => !isSamePlace(item, byId(items).get(item.id) ?? item));
  const pairs = arriving.flatMap((item): [Item, Item][] => {
    const twin = sameThings(items, item.name).find(
      (other) => isSamePlace(other, item) && !byId(arriving).has(other.id),
    );
    return twin ? [[item, twin]] : [];
  });
  return [...groupBy(pairs, ([, twin]) => twin)].flatMap(([twin, own]) =>
    fitInOneItem([twin, ...own.map(([item]) => item)]) ? own : [],
  );
}
