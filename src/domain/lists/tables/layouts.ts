import type { Space } from '../../records/schemas';
import {
  isSurelyContainer,
  namesBoxOrCupboard,
  namesContainer,
  namesNumberedContainer,
  namesPosition,
  namesStorage,
} from '../containerNames';
import { splitRemark } from '../itemFields';
import { isSurelyPlace, namesNothingButSpace, namesOneThing, namesTopic } from '../placeNames';
import { holdsForMost, mentionsThing, namesThing, NEARLY_ALL } from '../wording';
import { holdsRooms, sampleColumns } from './columnValues';
import type { TableRow } from './findTables';
import {
  type Cells,
  filledCellsOf,
  findUsualHeader,
  isNumberAmongLabels,
  isNumeric,
  MOST_COLUMNS,
  namesItems,
  OPENING_ROWS,
  usualMeaningOf,
} from './labels';

/** Nothing but numbered boxes, or mostly rooms. */
export function isRowOfPlaces(spaces: readonly Space[], cells: Cells): boolean {
  const labels = filledCellsOf(cells);
  return labels.length > 1 && (labels.every(namesNumberedContainer) || holdsRooms(spaces, labels));
}

/** In a sheet with a column for each room or box, the index of the row that names them: 0, or 1 below a title. Else -1. */
export function findRowOfPlaces(spaces: readonly Space[], rows: readonly Cells[]): number {
  const at = filledCellsOf(rows[0] ?? []).length === 1 ? 1 : 0;
  const labels = filledCellsOf(rows[at] ?? []);
  if (labels.length < 2) return -1;
  const arePlaces = isRowOfPlaces(spaces, labels);
  if (at === 0 && arePlaces) return 0;
  // "Toolbox, Shelf 1" may be the first row of a sheet with no header, which then has more places beneath it.
  const sure = labels.filter((label) => isSurelyPlace(spaces, label));
  const areHolders = labels.every(namesBoxOrCupboard) && sure.length >= (labels.length > 2 ? 1 : 2);
  const listsMorePlaces = (values: Cells) =>
    holdsForMost(values, (value) => isSurelyPlace(spaces, value) || namesContainer(value));
  const isHeader = (areHolders || arePlaces) && !sampleColumns(rows.slice(at + 1)).some(listsMorePlaces);
  return isHeader ? at : -1;
}

/** Beneath rooms that each span several columns, a row of nothing but containers is a second header. */
export function hasContainersUnderRooms([rooms = [], containers = [], things]: readonly Cells[]): boolean {
  const sharesRoom = (cell: string, at: number) =>
    at > 0 && cell.trim() && ['', rooms[at - 1]].includes(rooms[at]?.trim());
  const isNeverThing = (cell: string) => isSurelyContainer(cell) || namesPosition(cell);
  const names = filledCellsOf(containers);
  return (
    !!things &&
    containers.some(sharesRoom) &&
    names.some(isNeverThing) &&
    holdsForMost(names, (name) => isNeverThing(name) || namesStorage(name), NEARLY_ALL)
  );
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

/** Words above a column of numbers are labels, in whatever language. A year or a stray 0 may stand among them. */
export function hasOwnLabels([labels, ...rows]: readonly Cells[]): boolean {
  if (!labels || labels.some((cell) => /\d/.test(cell) && !isNumberAmongLabels(cell))) return false;
  return sampleColumns(rows).some(
    (values, at) => /\p{L}/u.test(labels[at] ?? '') && values.length > 1 && values.every(isNumeric),
  );
}

/** Each row is another room or box, with its things after it. Rows of one width could be a thing and its details. */
export function hasRowPerPlace(spaces: readonly Space[], rows: readonly Cells[]): boolean {
  const filled = rows.slice(0, OPENING_ROWS).map((cells) => cells.flatMap((cell) => cell.trim() || []));
  const places = filled.map(([place = '']) => place);
  const things = filled.flatMap((cells) => cells.slice(1, MOST_COLUMNS));
  return (
    new Set(filled.map(({ length }) => length)).size > 1 &&
    filled.filter(({ length }) => length > 2).length > 1 &&
    new Set(places).size === places.length &&
    places.every((place) => isSurelyPlace(spaces, place) && splitRemark(place)[0] === place) &&
    !holdsForMost(filled, ([, second = '']) => namesContainer(second)) &&
    holdsForMost(things, namesThing, NEARLY_ALL)
  );
}

/** "Kitchen, Qty, Value" is a heading and a header in one, and is given as two rows. */
export function withRoomsOutOfHeaders(spaces: readonly Space[], rows: readonly TableRow[]): readonly TableRow[] {
  const labels = rows[findUsualHeader(rows.map(({ cells }) => cells))]?.cells.slice(1) ?? [];
  if (labels.length === 0 || labels.map(usualMeaningOf).some(namesItems)) return rows;
  return rows.flatMap((row) => {
    const [room = '', ...others] = row.cells;
    const isBoth =
      others.length === labels.length &&
      others.every((cell, at) => cell === labels[at]) &&
      !usualMeaningOf(room) &&
      namesNothingButSpace(spaces, room);
    return isBoth
      ? [
          { ...row, cells: [room] },
          { ...row, cells: ['Item', ...labels] },
        ]
      : row;
  });
}
