import type { Entry } from '../entry';
import { namesTopic } from '../placeNames';
import { isOwnHeader, withoutFormulaGuard } from '../sharing/spreadsheet';
import { holdsForMost } from '../wording';
import { fillFromAbove } from './asAbove';
import { type Column, readColumns, type TableContext } from './columns';
import type { TableRow } from './findTables';
import { findGroupRows, opensWithRowOfHolder } from './groupRows';
import { givesPlace, saysNothing } from './labels';
import { saysNoPlace } from './placeCells';
import { readRow } from './readRow';
import { withRunOnCellsJoined } from './runOnCells';

export interface ReadEntries {
  entries: readonly Entry[];
  columns: readonly Column[];
}

/** Homebox fills every field that was never set. */
const UNSET_IN_HOMEBOX = /^(?:false|0|0\.00?|000-000|0001-\d\d-\d\d.*)$/i;

/** Reads the rows that share one header, or that have none. */
export function readUnderHeader(
  header: TableRow | undefined,
  lines: readonly TableRow[],
  context: TableContext,
): ReadEntries {
  const isExact = isOwnHeader(header?.cells ?? []);
  const cellsOf = ({ cells }: TableRow) => cells.map((cell) => withoutFormulaGuard(isExact ? cell : cell.trim()));
  const columns = readColumns(header?.cells, isExact ? [] : lines.map(cellsOf), context);
  const rows = isExact ? lines : withRunOnCellsJoined(context.spaces, lines, columns);
  const written = rows.map(cellsOf);
  const groupRows = findGroupRows(context.spaces, isExact ? [] : written, columns);
  const isUnset = (cell: string, at: number) =>
    saysNothing(cell) ||
    (givesPlace(columns[at]?.meaning) && saysNoPlace(cell)) ||
    (columns[at]?.meaning === 'detail' && header?.cells[at]?.startsWith('HB.') && UNSET_IN_HOMEBOX.test(cell));
  // Before "n/a" is cleared, since it says that there is none and not "as above".
  if (!isExact)
    fillFromAbove(
      written.filter((_, at) => !groupRows.has(at)),
      columns,
    );
  const values = isExact ? written : written.map((cells) => cells.map((cell, at) => (isUnset(cell, at) ? '' : cell)));
  const [opener = [], second = []] = values.slice(0, 2).map((cells) => cells.filter(Boolean));
  const hasSections = opener.length === 1 && second.length > 1 && opener.every(namesTopic);
  const saysMoreOfMost = holdsForMost(values, (cells) => cells.filter(Boolean).length > 1);
  const table = {
    spaces: context.spaces,
    columns,
    isExact,
    hasSections,
    hasRowsOfHolders: opensWithRowOfHolder(context.spaces, values, columns),
    saysMoreOfMost,
    groupLines: new Set(rows.flatMap(({ line }, at) => (groupRows.has(at) ? line : []))),
    firstColumnAt: Math.max(0, header?.cells.findIndex((cell) => cell.trim()) ?? 0),
  };
  return { columns, entries: rows.flatMap((row, at) => readRow(row, values[at] ?? [], table)) };
}
