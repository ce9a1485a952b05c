import { LIMITS } from '../../records/limits';
import type { Space } from '../../records/schemas';
import { nameKey } from '../../text/plainText';
import {
  namesContainer,
  namesNothingButSpace,
  namesNumberedContainer,
  namesOneThing,
  namesTopic,
  spacePathOf,
} from '../placeNames';
import { readCount } from '../quantities/counts';
import { holdsForMost, mentionsThing } from '../wording';
import {
  type Cells,
  isNumeric,
  labelOf,
  type Meaning,
  MOST_COLUMNS,
  namesItems,
  OPENING_ROWS,
  usualMeaningOf,
} from './labels';
import { findNameColumns } from './nameColumns';

export interface Column {
  /** Shared by the columns of this label in all of a note's tables. */
  key: string;
  label: string;
  meaning: Meaning;
}

export interface TableContext {
  spaces: readonly Space[];
  /** What the user has said that columns mean, by key. */
  meanings: Partial<Record<string, Meaning>>;
}

/** The filled cells of each column, from the first rows. */
export function sampleColumns(rows: readonly Cells[], fewest = 0): string[][] {
  const sample = rows.slice(0, OPENING_ROWS);
  const length = Math.min(MOST_COLUMNS, Math.max(fewest, ...sample.map((cells) => cells.length)));
  return Array.from({ length }, (_, at) => sample.flatMap((cells) => cells[at]?.trim() || []));
}

export function meaningOfValues(spaces: readonly Space[], samples: readonly Cells[], at: number): Meaning | undefined {
  const values = samples[at] ?? [];
  const numbersTheRows = at === 0 && values.length > 2 && values.every((value, row) => Number(value) === row + 1);
  if (numbersTheRows) return 'detail';
  const isCount = (value: string) =>
    readCount(value).quantity <= LIMITS.quantity || (samples.length === 2 && isNumeric(value));
  if (holdsForMost(values, isCount)) return 'quantity';
  if (holdsForMost(values, (value) => spacePathOf(spaces, value).length > 0)) return 'place';
  return holdsForMost(values, namesContainer) ? 'container' : undefined;
}

/** A sheet with a column for each room or box, and its things beneath. */
export function isRowOfPlaces(spaces: readonly Space[], cells: Cells): boolean {
  const labels = cells.slice(0, MOST_COLUMNS).flatMap((cell) => cell.trim() || []);
  const isPlace = (label: string) => namesNothingButSpace(spaces, label);
  return labels.length > 1 && (labels.every(namesNumberedContainer) || holdsForMost(labels, isPlace));
}

/** A packing sheet with a column for each sort of thing or each bag. A column of categories or boxes is not one. */
export function hasTopicColumns([labels = [], ...rows]: readonly Cells[]): boolean {
  const isGroup = (cell = '') => namesTopic(cell) || namesContainer(cell);
  const holdsThings = (values: Cells) => holdsForMost(values, (value) => mentionsThing(value) && !isGroup(value));
  const columns = sampleColumns(rows).flatMap((values, at) => (values[0] ? { label: labels[at], values } : []));
  return columns.length > 1 && holdsForMost(columns, ({ label, values }) => isGroup(label) && holdsThings(values));
}

/** One list, set in columns to save room. */
export function isGridOfThings(rows: readonly Cells[]): boolean {
  const columns = sampleColumns(rows).filter(({ length }) => length > 0);
  const holdsThings = (values: Cells) => new Set(values).size === values.length && holdsForMost(values, namesOneThing);
  return rows.length > 2 && columns.length > 2 && columns.every(holdsThings);
}

/** Words above a column of numbers are labels, in whatever language. */
export function hasOwnLabels([labels, ...rows]: readonly Cells[]): boolean {
  if (!labels || labels.some((cell) => /\d/.test(cell))) return false;
  return sampleColumns(rows).some((values, at) => labels[at]?.trim() && values.length > 1 && values.every(isNumeric));
}

/** "Number" and "#" may only tell the rows apart, and "Storage" may be a disk's. */
function isBeliedBy(label: string, values: Cells, at: number): boolean {
  if (/^(?:#|number)$/i.test(label)) {
    const areLikeCodes = at === 0 || holdsForMost(values, (value) => value.length > 2);
    return areLikeCodes && new Set(values).size === values.length;
  }
  return /^storage$/i.test(label) && holdsForMost(values, (value) => /\d ?[GT]B/.test(value));
}

const HELD_ONCE: readonly (Meaning | undefined)[] = ['name', 'space', 'quantity', 'category', 'seasonal'];

/** What each column means: as the user said, or else by its label, or else by its values. */
export function readColumns(header: Cells | undefined, rows: readonly Cells[], context: TableContext): Column[] {
  const samples = sampleColumns(rows, header?.length);
  const labels = samples.map((_, at) => labelOf(header?.[at] ?? ''));
  const labelled = labels.map((label, at) =>
    isBeliedBy(label, samples[at] ?? [], at) ? undefined : usualMeaningOf(label === '#' ? 'Number' : label),
  );
  // A row with a quantity and no box is one thing, even under "Items": "Rice, brown".
  const hasThingPerRow = labelled.includes('quantity') && !labelled.includes('container');
  // Beside usual labels, numbers under another one ("Blades") count something else. Boxes are boxes under any.
  function meaningOfUnlabelled(at: number): Meaning | undefined {
    if (!labelled.some(Boolean)) return meaningOfValues(context.spaces, samples, at);
    return holdsForMost(samples[at] ?? [], namesNumberedContainer) ? 'container' : undefined;
  }
  const meanings = labelled
    .map((meaning, at) => meaning ?? meaningOfUnlabelled(at))
    // "Item #" numbers the rows, and an "Amount" of $40 is a price.
    .map((meaning, at) => (namesItems(meaning) && holdsForMost(samples[at] ?? [], isNumeric) ? undefined : meaning))
    .map((meaning, at) => (meaning === 'quantity' && /[$€£]/.test(samples[at]?.[0] ?? '') ? undefined : meaning))
    .map((meaning, at, all) => (HELD_ONCE.includes(meaning) && all.indexOf(meaning) < at ? undefined : meaning))
    .map((meaning, _, all) => (meaning === 'contents' && all.includes('name') ? undefined : meaning))
    .map((meaning) => (meaning === 'contents' && hasThingPerRow ? 'name' : meaning));
  if (!meanings.some(namesItems)) for (const at of findNameColumns(labels, meanings, samples)) meanings[at] = 'name';

  const columns = labels.map((written, at) => {
    const label = written || `Column ${at + 1}`;
    const key = `${labels.slice(0, at).filter((other) => other === label).length}/${nameKey(label)}`;
    return { key, label, meaning: meanings[at] ?? (written ? 'detail' : 'memo') };
  });
  // Giving a column a meaning that only one can have takes it from the column that had it.
  const taken = columns.map(({ key }) => context.meanings[key]).filter((meaning) => HELD_ONCE.includes(meaning));
  return columns.map((column) => ({
    ...column,
    meaning: context.meanings[column.key] ?? (taken.includes(column.meaning) ? 'detail' : column.meaning),
  }));
}
