import { memoizeByObject } from '../memoize';
import { Refusal } from '../records/refusal';
import type { Snapshot } from '../records/snapshot';
import { isSeasonal } from '../rules/categories';
import type { ItemFields } from '../rules/items';
import type { NewList } from '../rules/lists';
import { suggestCategory } from '../suggest/category';
import { nameKey } from '../text/plainText';
import { findAlreadyThere, warningOfDifference } from './alreadyThere';
import { type Corrections, NO_CORRECTIONS, withCorrectedShapes } from './corrections';
import { createDrafts, type DefaultPlace, type FoundPlace, NO_CHOSEN_PLACE } from './draftRecords';
import { isHeading, type KeyedEntry, type PlacedEntry } from './entry';
import { withExistingContainers } from './existingContainers';
import { withHeadingsReadInHome } from './headingsInHome';
import { withImpliedRooms } from './impliedRooms';
import { readItemFields } from './itemFields';
import { placeEntries } from './placeEntries';
import { readEntries } from './readEntries';
import type { Column } from './tables/columns';

/** What Add several holds. */
export interface ListForm extends DefaultPlace, Corrections {
  text: string;
}

export const BLANK_LIST_FORM: ListForm = { text: '', ...NO_CHOSEN_PLACE, ...NO_CORRECTIONS };

/** An undefined category follows the suggestion, and an undefined flag follows the category. */
type Undecided = 'categoryId' | 'seasonal';

export interface PreviewItem {
  entry: KeyedEntry;
  fields: Omit<ItemFields, Undecided> & Partial<Pick<ItemFields, Undecided>>;
  warning: string | undefined;
  isAlreadyThere: boolean;
  willBeAdded: boolean;
}

/** An item in its place, or a heading of the user's own choosing, whose place is made even if it stays empty. */
export type Placement = PlacedEntry & FoundPlace & { item?: PreviewItem };

export interface Preview {
  placements: readonly Placement[];
  leftOut: readonly KeyedEntry[];
  columns: readonly Column[];
  /** The places and categories that saving would make. */
  drafts: Omit<NewList, 'items'>;
  /** The home with the drafted containers and categories, which suggestions take their hints from. */
  draftHome: Snapshot;
  /** Why the text could not be read. */
  refusal?: string;
}

function buildPreview(home: Snapshot, form: ListForm): Preview {
  const { entries, columns } = readEntries(form.text, { spaces: home.spaces, meanings: form.meanings });
  const corrected = withCorrectedShapes(withHeadingsReadInHome(home, form, entries), form);
  const underHeadings = placeEntries(home.spaces, corrected, form.roles);
  const placed = withExistingContainers(home, form, withImpliedRooms(home, form, underHeadings));
  const { drafts, findPlace, findCategory } = createDrafts(
    home,
    form,
    placed.map(({ place }) => place),
  );
  const findPlaceOnce = memoizeByObject(findPlace);

  function readItem(entry: KeyedEntry, { space, container, fullName }: FoundPlace): PreviewItem | undefined {
    const category = findCategory(entry.category ?? '', entry.isExact);
    const details = [entry.category && !category && `Category: ${entry.category}`, fullName && `Place: ${fullName}`];
    const { warning, ...read } = readItemFields(entry, details.filter(Boolean).join('\n'));
    if (!nameKey(read.name)) return undefined;
    const isStatedAsNone = entry.isExact && entry.category === '';
    const { [entry.key]: categoryId = isStatedAsNone ? null : category?.id } = form.categoryIds;
    const { seasonal } = entry;
    const fields = { ...read, spaceId: space.id, containerId: container?.id ?? null, categoryId, seasonal };
    return { entry, fields, warning, isAlreadyThere: false, willBeAdded: true };
  }

  const placements = placed.flatMap(({ entry, place }): Placement | [] => {
    if (isHeading(entry) && form.roles[entry.key]) return { entry, place, ...findPlaceOnce(place) };
    const item = entry.role === 'item' && readItem(entry, findPlaceOnce(place));
    return item ? { entry, place, ...findPlaceOnce(place), item } : [];
  });
  const items = placements.flatMap(({ item }) => item ?? []);
  const alreadyThere = findAlreadyThere(
    home.items,
    items.map(({ fields }) => fields),
  );
  for (const item of items) {
    const stored = alreadyThere.get(item.fields);
    if (!stored) continue;
    item.isAlreadyThere = true;
    item.willBeAdded = !!form.addedAgain[item.entry.key];
    if (!item.willBeAdded) item.warning = warningOfDifference(item.fields, stored);
  }
  const used = new Set(
    placements.flatMap(({ entry, place }) => [entry, place.spaceHeading, ...place.containerHeadings]),
  );
  const leftOut = placed.flatMap(({ entry }) => (used.has(entry) ? [] : entry));
  const draftHome = {
    ...home,
    containers: [...home.containers, ...drafts.containers],
    categories: [...home.categories, ...drafts.categories],
  };
  return { placements, leftOut, columns, drafts, draftHome };
}

/** What saving the form would do. */
export function previewList(home: Snapshot, form: ListForm): Preview {
  try {
    return buildPreview(home, form);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { ...buildPreview(home, BLANK_LIST_FORM), refusal: error.message };
  }
}

/** Suggesting is the slowest step, so it is left until a row is shown or saved. */
export function decideFields(draftHome: Snapshot, { fields }: PreviewItem): ItemFields {
  const { categoryId = suggestCategory(draftHome, fields.name, fields.containerId) } = fields;
  const isInSeasonal = isSeasonal(draftHome.categories, categoryId);
  const isOverruled = isInSeasonal && fields.seasonal === false && fields.categoryId === undefined;
  return { ...fields, categoryId: isOverruled ? null : categoryId, seasonal: fields.seasonal ?? isInSeasonal };
}

export const itemsToAdd = ({ placements }: Pick<Preview, 'placements'>) =>
  placements.flatMap(({ item }) => (item?.willBeAdded ? item : []));

export const listToSave = (preview: Preview): NewList => ({
  ...preview.drafts,
  items: itemsToAdd(preview).map((item) => decideFields(preview.draftHome, item)),
});

/** Why a list cannot be saved, if it cannot. */
export function problemOf({ refusal, placements, leftOut, columns }: Preview): string | undefined {
  if (refusal || placements.length > 0) return refusal;
  if (leftOut.length > 0) return 'Every line is left out. Tap one to make it an item.';
  return columns.length > 0 ? 'This sheet has a header and no rows.' : 'Type at least one item';
}
