import type { Space } from '../../records/schemas';
import { isSurelyPlace } from '../placeNames';
import { holdsForMost, NEARLY_ALL } from '../wording';
import type { TableRow } from './findTables';
import { type Cells, isTick, MOST_COLUMNS, namesItems, OPENING_ROWS, usualMeaningOf } from './labels';

const MOST_ROWS_ABOVE_HEADER = 5;
const NONE = /^(?:0|[-–—]|no?|false|n\/a)?$/i;

const isMark = (cell: string) => isTick(cell) || /^\d{1,2}$/.test(cell);

/** The columns that are labelled with a room or a numbered box, and hold ticks or counts. */
function findMarkedColumns(spaces: readonly Space[], header: Cells, rows: readonly TableRow[]): number[] {
  const [first = ''] = header;
  if (first.trim() && !header.some((label) => namesItems(usualMeaningOf(label)))) return [];
  const places = header
    .slice(0, MOST_COLUMNS)
    .flatMap((label, at) => (at > 0 && isSurelyPlace(spaces, label.trim()) ? at : []));
  const values = rows
    .slice(0, OPENING_ROWS)
    .flatMap(({ cells }) => places.map((at) => cells[at]?.trim() ?? ''))
    .filter((cell) => !NONE.test(cell));
  return places.length > 1 && holdsForMost(values, isMark, NEARLY_ALL) ? places : [];
}

/** A sheet with a row for each thing and a tick or a count under each room is given as a row for each such mark. */
export function withRoomColumnsAsRows(spaces: readonly Space[], rows: readonly TableRow[]): readonly TableRow[] {
  const candidates = rows
    .slice(0, MOST_ROWS_ABOVE_HEADER + 1)
    .map(({ cells }, at) => findMarkedColumns(spaces, cells, rows.slice(at + 1, at + 1 + OPENING_ROWS)));
  const headerAt = candidates.findIndex(({ length }) => length > 0);
  const [header, places = []] = [rows[headerAt], candidates[headerAt]];
  if (!header) return rows;
  const otherCellsOf = ({ cells }: TableRow) => cells.filter((_, at) => !places.includes(at));
  const [firstLabel = '', ...labels] = otherCellsOf(header);
  const rowsOfMarks = (row: TableRow): TableRow[] => {
    const marks = places.flatMap((at) => {
      const mark = row.cells[at]?.trim() ?? '';
      return NONE.test(mark) ? [] : [[header.cells[at] ?? '', isTick(mark) ? '' : mark]];
    });
    return (marks.length > 0 ? marks : [['n/a', '']]).map((mark) => ({
      ...row,
      cells: [...mark, ...otherCellsOf(row)],
    }));
  };
  return [
    ...rows.slice(0, headerAt),
    { ...header, cells: ['Location', 'Quantity', firstLabel.trim() || 'Item', ...labels] },
    ...rows.slice(headerAt + 1).flatMap(rowsOfMarks),
  ];
}
