import type { Space } from '../../records/schemas';
import { refuseTooManyLines } from '../listSize';
import { isSurelyPlace } from '../placeNames';
import { holdsForMost, NEARLY_ALL } from '../wording';
import type { TableRow } from './findTables';
import {
  type Cells,
  filledCellsOf,
  givesPlace,
  isNo,
  isTick,
  MOST_COLUMNS,
  namesItems,
  OPENING_ROWS,
  saysNothing,
  usualMeaningOf,
} from './labels';

/** A blank would mean "as above". */
const UNPLACED = 'n/a';

const isUnmarked = (cell: string) => !cell || isNo(cell) || saysNothing(cell);

const isMark = (cell: string) => isTick(cell) || /^\d{1,3}$/.test(cell);

const marksIn = ({ cells }: TableRow, columns: readonly number[]) =>
  columns.map((at) => ({ at, mark: cells[at]?.trim() ?? '' })).filter(({ mark }) => !isUnmarked(mark));

/** The columns that are labelled with a room or a numbered box and hold ticks or counts, if no other gives either. */
function findMarkedColumns(spaces: readonly Space[], header: Cells, rows: readonly TableRow[]): number[] {
  const labels = header.slice(0, MOST_COLUMNS).map((label) => label.trim());
  const places = labels.flatMap((label, at) => (at > 0 && isSurelyPlace(spaces, label) ? at : []));
  const meanings = labels.filter((_, at) => !places.includes(at)).map(usualMeaningOf);
  const isLayout =
    places.length > 1 &&
    (!labels[0] || meanings.some(namesItems)) &&
    !meanings.some((meaning) => givesPlace(meaning) || meaning === 'quantity');
  if (!isLayout) return [];
  const marks = rows.map((row) => marksIn(row, places).map(({ mark }) => mark));
  const hasAnotherHeader = marks.some((cells) => cells.length > 1 && !cells.some(isMark));
  return !hasAnotherHeader && holdsForMost(marks.slice(0, OPENING_ROWS).flat(), isMark, NEARLY_ALL) ? places : [];
}

/** A sheet with a tick or a count under each room is rewritten with the usual labels, and a row for each such mark. */
export function withRoomColumnsAsRows(spaces: readonly Space[], rows: readonly TableRow[]): readonly TableRow[] {
  const headerAt = rows.findIndex(({ cells }) => filledCellsOf(cells).length > 1);
  const [header, body] = [rows[headerAt], rows.slice(headerAt + 1)];
  const places = header ? findMarkedColumns(spaces, header.cells, body) : [];
  if (!header || places.length === 0) return rows;
  const otherCellsOf = ({ cells }: TableRow) => cells.filter((_, at) => !places.includes(at));
  const marked = body.flatMap((row) => {
    const marks = marksIn(row, places).map(({ at, mark }) => ({ row, place: header.cells[at] ?? '', mark }));
    return marks.length > 0 ? marks : { row, place: UNPLACED, mark: '' };
  });
  refuseTooManyLines(marked.length);
  const [firstLabel = '', ...labels] = otherCellsOf(header);
  const hasCounts = marked.some(({ mark }) => mark && !isTick(mark));
  return [
    ...rows.slice(0, headerAt),
    { ...header, cells: ['Location', ...(hasCounts ? ['Quantity'] : []), firstLabel.trim() || 'Item', ...labels] },
    ...marked.map(({ row, place, mark }) => ({
      ...row,
      cells: [place, ...(hasCounts ? [isTick(mark) ? '' : mark] : []), ...otherCellsOf(row)],
    })),
  ];
}
