import { hasChangedFields, hasSameRecords } from '../records/recordLists';
import type { Container, Item, Space } from '../records/schemas';
import { groupByPlace, type PlaceGroup } from '../rules/placeGroups';
import { inProse } from '../text/plainText';

/** Items that a list shows together, under a heading unless there is no title. */
export interface Section {
  id: string;
  title?: string;
  /** Stands beside the title in place of the count of items. */
  total?: number;
  /** A line under the title. */
  detail?: string;
  /** A line under the title while the items are hidden. */
  summary?: string;
  startsFolded?: boolean;
  container?: Container;
  items: readonly Item[];
}

/** Sections are made anew after every change, mostly of the same things. */
export const isSameSection = (a: Section, b: Section): boolean =>
  hasSameRecords(a.items, b.items) &&
  !hasChangedFields(a, { ...b, items: a.items }) &&
  !hasChangedFields(b, { ...a, items: b.items });

export const placeRowId = (spaceId: string, containerId = '') => `place/${spaceId}/${containerId}`;

export const namesOfFirst = (items: readonly Item[]): string => inProse(items.map(({ name }) => name));

export const sectionOfPlace = ({ space, container, items }: PlaceGroup, title: string | undefined): Section => ({
  id: placeRowId(space.id, container?.id),
  title,
  summary: namesOfFirst(items),
  container: container ?? undefined,
  items,
});

/** A space with this many containers opens as an overview of them. */
export const MANY_CONTAINERS = 6;

/** A space's containers and then its loose items. Under a filter, what is found is on show and the rest is left out. */
export function sectionsOfSpace(
  space: Space,
  containers: readonly Container[],
  items: readonly Item[],
  { isFiltered, isOverview }: { isFiltered: boolean; isOverview: boolean },
): Section[] {
  const groups = groupByPlace([space], containers, items).filter(
    (group) => group.items.length > 0 || (group.container && !isFiltered),
  );
  const hasContainers = groups.some(({ container }) => container);
  return groups.map((group) => ({
    ...sectionOfPlace(group, group.container?.name ?? (hasContainers ? 'Loose items' : undefined)),
    startsFolded: group.container !== null && !isFiltered && isOverview,
  }));
}
