import { type KindGroups, PROPOSED_CATEGORIES } from '../../content/kindGroups';
import { memoizeByObject } from '../memoize';
import { groupBy } from '../records/recordLists';
import type { Category, Item } from '../records/schemas';
import { nameKey } from '../text/plainText';
import { thingCalled } from '../vocabulary/lexicon';
import { kindsOf, type Reading, readingOf } from '../vocabulary/readName';

const titlesByKind = memoizeByObject(
  (groups: KindGroups) =>
    new Map(Object.entries(groups).flatMap(([title, kinds]) => kinds.map((kind) => [thingCalled(kind), title]))),
);

/** The title of the group that holds the nearest of a thing's kinds. */
export const nearestKindGroup = (reading: Reading, groups: KindGroups): string | undefined =>
  kindsOf(reading).flatMap((kind) => titlesByKind(groups).get(kind) ?? [])[0];

const FEWEST_FOR_A_CATEGORY = 3;

/** The categories that the home lacks and that would take several of these items each, the largest first. */
export function proposeCategories(categories: readonly Category[], items: readonly Item[]) {
  const taken = new Set(categories.map(({ name }) => nameKey(name)));
  return [...groupBy(items, (item) => nearestKindGroup(readingOf(item), PROPOSED_CATEGORIES))]
    .flatMap(([name, members]) =>
      name && !taken.has(nameKey(name)) && members.length >= FEWEST_FOR_A_CATEGORY ? { name, members } : [],
    )
    .sort((a, b) => b.members.length - a.members.length);
}
