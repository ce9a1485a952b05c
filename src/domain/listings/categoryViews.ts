import type { BuiltInKey } from '../../content/builtInCategories';
import { CLEAR_OUT_TEMPLATES } from '../../content/checklistTemplates';
import { COSMETIC_KINDS, HOUSEHOLD_KINDS, type KindGroups, SEASON_LEANINGS } from '../../content/kindGroups';
import type { PlanStart } from '../forms/planForm';
import { memoizeByObject } from '../memoize';
import { byId, groupBy, linkIfExists } from '../records/recordLists';
import type { Category, Item } from '../records/schemas';
import type { Snapshot } from '../records/snapshot';
import { listsSeasonal } from '../rules/categories';
import { placeName, shortPlaceName } from '../rules/items';
import { totalQuantity } from '../rules/moves';
import { groupByPlace, spacesInOrder } from '../rules/placeGroups';
import { builtInStillFor } from '../suggest/categoryNames';
import { thingKeyOf } from '../suggest/ownItems';
import { isBox } from '../suggest/packing';
import { howLongAgo, momentOfInstant } from '../text/dates';
import { byName, counted, inProse } from '../text/plainText';
import { kindsOf, type Reading, readingOf, themesOf } from '../vocabulary/readName';
import { nearestKindGroup } from './kindGroups';
import { namesOfFirst, type Section, sectionOfPlace } from './sections';

type Home = Pick<Snapshot, 'spaces' | 'containers' | 'items'>;

/** One way of looking at a category's items. */
interface CategoryView {
  name: string;
  sectionsOf(items: readonly Item[], home: Home): Section[];
  /** What a row says under an item's name. */
  detailOf?(item: Item, home: Home, today: string): string;
  /** What the page holds, where that is not simply the category's items. */
  summaryOf?(sections: readonly Section[]): string;
  /** What a heading offers. */
  action?: 'select' | 'gather';
}

const sortedByName = (items: readonly Item[]) => [...items].sort(byName);

const changedTime = memoizeByObject((item: Item) => momentOfInstant(item.updatedAt).getTime());
const longestUnchangedFirst = (items: readonly Item[]) =>
  sortedByName(items).sort((a, b) => changedTime(a) - changedTime(b));
const oldestTime = ({ items: [oldest] }: Section) => (oldest ? changedTime(oldest) : 0);

const itsPlace = (item: Item, home: Home) => placeName(home, item);
const itsAgeAndPlace = (item: Item, home: Home, today: string) =>
  `Last changed ${howLongAgo(changedTime(item), today)} · ${shortPlaceName(home, item)}`;

/** A section for each title that has items, in the order given, and the rest under "Other". */
function underTitles(
  items: readonly Item[],
  titles: readonly string[],
  titleOf: (item: Item) => string | undefined,
): Section[] {
  const groups = groupBy(items, (item) => titleOf(item) ?? 'Other');
  return [...titles, 'Other'].flatMap((title) => {
    const group = groups.get(title);
    return group ? { id: `title/${title}`, title, summary: namesOfFirst(group), items: group } : [];
  });
}

const byKind = (items: readonly Item[], groups: KindGroups) =>
  underTitles(items, Object.keys(groups), (item) => nearestKindGroup(readingOf(item), groups));

const SEASON_TITLES = { winter: 'Winter', summer: 'Summer', holidays: 'Holidays' };

/** A theme outweighs the noun: a Christmas scarf comes out for the holidays. */
function seasonTitleOf(reading: Reading): string | undefined {
  const season = [...themesOf(reading), ...kindsOf(reading)].find((thing) => thing.season)?.season;
  return season && SEASON_TITLES[season];
}

/** By the thing's own season, or else by its container's, or else by the one that its kind leans to. */
function seasonTitleOfItem(item: Item, { containers }: Home): string | undefined {
  const container = byId(containers).get(item.containerId ?? '');
  return (
    seasonTitleOf(readingOf(item)) ??
    (container && seasonTitleOf(readingOf(container))) ??
    nearestKindGroup(readingOf(item), SEASON_LEANINGS)
  );
}

/** A section for each thing, from A to Z. Only a thing that is recorded more than once has a heading. */
function byThing(items: readonly Item[], home: Home): Section[] {
  return [...groupBy(sortedByName(items), thingKeyOf)].map(([key, same]) => ({
    id: `thing/${key}`,
    items: same,
    ...(same.length > 1 && {
      title: same[0]?.name,
      total: totalQuantity(same),
      summary: `in ${inProse([...new Set(same.map((item) => shortPlaceName(home, item)))])}`,
      startsFolded: true,
    }),
  }));
}

const placesOf = ({ spaces, containers }: Home, items: readonly Item[]) =>
  groupByPlace(spacesInOrder(spaces), containers, items);

/** Every box in the home, whatever is in it, and then what is of the category but in none. */
function boxIndex(items: readonly Item[], home: Home): Section[] {
  const boxes = placesOf(home, home.items)
    .filter(({ container }) => container && isBox(container))
    .map((group) => ({
      ...sectionOfPlace(group, group.container?.name),
      detail: group.space.name,
      startsFolded: true,
    }));
  const boxed = new Set(boxes.flatMap((box) => box.items));
  const rest = sortedByName(items.filter((item) => !boxed.has(item)));
  return rest.length > 0
    ? [...boxes, { id: 'unboxed', title: 'Not in a box', summary: namesOfFirst(rest), items: rest }]
    : boxes;
}

const SHARED_VIEWS: readonly [CategoryView, ...CategoryView[]] = [
  {
    name: 'By place',
    sectionsOf: (items, home) =>
      placesOf(home, items).flatMap((group) =>
        group.items[0] ? sectionOfPlace(group, placeName(home, group.items[0])) : [],
      ),
  },
  { name: 'A–Z', sectionsOf: byThing, detailOf: itsPlace, action: 'gather' },
  {
    name: 'Longest unchanged',
    sectionsOf: (items) => [{ id: 'all', items: longestUnchangedFirst(items) }],
    detailOf: itsAgeAndPlace,
  },
];

const DUPLICATES: CategoryView = {
  name: 'Duplicates first',
  sectionsOf: (items, home) => byThing(items, home).sort((a, b) => (b.total ?? 0) - (a.total ?? 0)),
  detailOf: itsPlace,
  action: 'gather',
};

/** The view that answers the question that people bring to each built-in category. */
const LEADING_VIEWS: Record<BuiltInKey, CategoryView> = {
  household: {
    name: 'By kind',
    sectionsOf: (items) => byKind(sortedByName(items), HOUSEHOLD_KINDS),
    detailOf: itsPlace,
  },
  stationery: DUPLICATES,
  kitchenware: DUPLICATES,
  cosmetics: {
    name: 'By kind',
    sectionsOf: (items) =>
      byKind(longestUnchangedFirst(items), COSMETIC_KINDS).sort((a, b) => oldestTime(a) - oldestTime(b)),
    detailOf: itsAgeAndPlace,
  },
  seasonal: {
    name: 'By season',
    sectionsOf: (items, home) =>
      underTitles(sortedByName(items), Object.values(SEASON_TITLES), (item) => seasonTitleOfItem(item, home)),
    detailOf: itsPlace,
    action: 'select',
  },
  storageBox: {
    name: 'All boxes',
    sectionsOf: boxIndex,
    detailOf(item, home) {
      const container = byId(home.containers).get(item.containerId ?? '');
      return container && isBox(container) ? '' : itsPlace(item, home);
    },
    summaryOf(sections) {
      const boxes = sections.filter(({ container }) => container);
      return `${counted(boxes.flatMap((box) => box.items).length, 'item')} in ${counted(boxes.length, 'box')}`;
    },
  },
};

export const viewsOf = (key: BuiltInKey | undefined): typeof SHARED_VIEWS =>
  key ? [LEADING_VIEWS[key], ...SHARED_VIEWS] : SHARED_VIEWS;

/** The built-in whose job a category does, if any. */
export function builtInKeyOf({ categories, items }: Snapshot, id: string): BuiltInKey | undefined {
  if (listsSeasonal(categories, id)) return 'seasonal';
  return (Object.keys(LEADING_VIEWS) as BuiltInKey[]).find((key) => builtInStillFor(key, categories, items)?.id === id);
}

/** What the plan form opens with for a clear-out of a category. */
export function clearOutPlanFor(home: Snapshot, { id, name }: Category): PlanStart {
  const templateId = CLEAR_OUT_TEMPLATES[builtInKeyOf(home, id) ?? 'household'];
  return { title: `${name} clear-out`, categoryId: linkIfExists(home.categories, id), templateId };
}
