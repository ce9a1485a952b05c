import { namesNumberedContainer } from '../containerNames';
import { type Entry, plainEntry } from '../entry';
import { isBulleted, withoutBullets } from '../markup/bullets';
import { withSingleSpaces } from '../markup/inline';
import { readNote } from '../notes/readNote';
import { namesList } from '../notes/title';
import { namesTopic } from '../placeNames';
import { roleOfHeading } from '../placePaths';
import { isOwnHeader, withoutFormulaGuard } from '../sharing/spreadsheet';
import { holdsForMost } from '../wording';
import { fillFromAbove } from './asAbove';
import { type Column, readColumns, type TableContext } from './columns';
import type { TableRow } from './findTables';
import { hasOnlyRoomsAsNames, hasPlacesAmongNames } from './groupRows';
import {
  countUsualLabels,
  filledCellsOf,
  findUsualHeader,
  givesPlace,
  MOST_COLUMNS,
  namesItems,
  saysNothing,
  usualMeaningOf,
} from './labels';
import { hasOwnLabels, hasRowPerPlace, hasTopicColumns, isGridOfThings, isRowOfPlaces } from './layouts';
import { saysNoPlace } from './placeCells';
import { readRow, textOfRow } from './readRow';
import { withRoomColumnsAsRows } from './roomColumns';
import { withRunOnCellsJoined } from './runOnCells';

export interface ReadEntries {
  entries: readonly Entry[];
  columns: readonly Column[];
}

/** Homebox fills every field that was never set. */
const UNSET_IN_HOMEBOX = /^(?:false|0|0\.00?|000-000|0001-\d\d-\d\d.*)$/i;

export const joinRead = (parts: readonly ReadEntries[]): ReadEntries => ({
  entries: parts.flatMap(({ entries }) => entries),
  columns: parts.flatMap(({ columns }) => columns),
});

const leftOutRow = (row: TableRow) => plainEntry(row.line, textOfRow(row), 'leftOut');

function readUnderHeader(header: TableRow | undefined, lines: readonly TableRow[], context: TableContext): ReadEntries {
  const isExact = isOwnHeader(header?.cells ?? []);
  const cellsOf = ({ cells }: TableRow) => cells.map((cell) => withoutFormulaGuard(isExact ? cell : cell.trim()));
  const columns = readColumns(header?.cells, isExact ? [] : lines.map(cellsOf), context);
  const rows = isExact ? lines : withRunOnCellsJoined(context.spaces, lines, columns);
  const written = rows.map(cellsOf);
  const nameAt = columns.findIndex(({ meaning }) => meaning === 'name');
  const names = isExact ? [] : written.flatMap((cells) => cells[nameAt] || []);
  const isSummary = !columns.some(({ meaning }) => givesPlace(meaning)) && hasOnlyRoomsAsNames(context.spaces, names);
  if (isSummary) return { columns, entries: rows.map(leftOutRow) };
  const hasGroupRows = hasPlacesAmongNames(context.spaces, names);
  const isUnset = (cell: string, at: number) =>
    saysNothing(cell) ||
    (givesPlace(columns[at]?.meaning) && saysNoPlace(cell)) ||
    (columns[at]?.meaning === 'detail' && header?.cells[at]?.startsWith('HB.') && UNSET_IN_HOMEBOX.test(cell));
  // Before "n/a" is cleared, since it says that there is none and not "as above".
  if (!isExact && !hasGroupRows) fillFromAbove(written, columns);
  const values = isExact ? written : written.map((cells) => cells.map((cell, at) => (isUnset(cell, at) ? '' : cell)));
  const [opener = [], second = []] = values.slice(0, 2).map((cells) => cells.filter(Boolean));
  const hasSections = opener.length === 1 && second.length > 1 && opener.every(namesTopic);
  const saysMoreOfMost = holdsForMost(values, (cells) => cells.filter(Boolean).length > 1);
  const table = {
    spaces: context.spaces,
    columns,
    isExact,
    hasSections,
    saysMoreOfMost,
    hasGroupRows,
    firstColumnAt: Math.max(0, header?.cells.findIndex((cell) => cell.trim()) ?? 0),
  };
  return { columns, entries: rows.flatMap((row, at) => readRow(row, values[at] ?? [], table)) };
}

/** A column or a row that opens with a place and goes on with its things. */
const readPlaceWithThings = (cells: readonly { line: number; cell?: string }[], { spaces }: TableContext): Entry[] =>
  cells.flatMap(({ line, cell = '' }, at) => {
    const text = withSingleSpaces(cell);
    return text ? plainEntry(line, text, at === 0 ? roleOfHeading(spaces, text) : 'item') : [];
  });

/** What stands above a header is its title, unless it is a note with bullets. */
function readAboveHeader(rows: readonly TableRow[], { spaces }: TableContext): Entry[] {
  const lines = rows.map(({ cells }) => cells.join());
  if (lines.some(isBulleted)) {
    return readNote(spaces, lines).map((entry) => ({ ...entry, line: rows[entry.line - 1]?.line ?? entry.line }));
  }
  return rows.map(leftOutRow);
}

function readWithoutHeader(rows: readonly TableRow[], context: TableContext): ReadEntries {
  const [first, ...others] = rows;
  const hasTitle = first && filledCellsOf(first.cells).length === 1 && namesList(textOfRow(first));
  return hasTitle
    ? joinRead([
        { entries: readAboveHeader([first], context), columns: [] },
        readUnderHeader(undefined, others, context),
      ])
    : readUnderHeader(undefined, rows, context);
}

/** Tables set next to each other to fill a page, known by a header that starts over: Item, Qty, Item, Qty. */
function splitSideBySide(header: TableRow, rows: readonly TableRow[]): TableRow[][] {
  const labels = header.cells.slice(0, MOST_COLUMNS);
  const starts = labels.flatMap((label, at) => (label === labels.find(Boolean) ? at : []));
  if (labels.map(usualMeaningOf).filter(namesItems).length !== starts.length) return [];
  return starts.map((start, nth) =>
    rows.map((row) => ({ ...row, cells: row.cells.slice(nth && start, starts[nth + 1]) })).filter(textOfRow),
  );
}

/** Reads a table as people lay it out: under a title, in sections, and with its header again further down. */
export function readTable(written: readonly TableRow[], context: TableContext, hasHeader = false): ReadEntries {
  const rows = withRoomColumnsAsRows(context.spaces, written);
  const [first] = rows;
  const grid = rows.map(({ cells }) => cells);
  const isCaptionOfPicture = hasHeader && rows.length === 2 && first?.cells.join() === '';
  if (isCaptionOfPicture) return { columns: [], entries: readAboveHeader(rows, context) };
  const usualAt = findUsualHeader(hasHeader ? grid.slice(0, 1) : grid);
  if (first && usualAt < 0 && (isRowOfPlaces(context.spaces, first.cells) || hasTopicColumns(grid))) {
    const columnAt = (at: number) => rows.map(({ line, cells }) => ({ line, cell: cells[at] }));
    const columns = first.cells.slice(0, MOST_COLUMNS).map((_, at) => columnAt(at));
    return { columns: [], entries: columns.flatMap((column) => readPlaceWithThings(column, context)) };
  }
  if (usualAt < 0 && hasRowPerPlace(context.spaces, grid)) {
    const read = ({ line, cells }: TableRow) =>
      readPlaceWithThings(
        cells.map((cell) => ({ line, cell })),
        context,
      );
    return { columns: [], entries: rows.flatMap(read) };
  }
  if (usualAt < 0 && isGridOfThings(grid)) {
    const cellsOf = ({ line, cells }: TableRow) =>
      cells.map((cell) => plainEntry(line, withoutBullets(withSingleSpaces(cell)), 'item'));
    return { columns: [], entries: rows.flatMap(cellsOf) };
  }
  const headerAt = usualAt < 0 && (hasHeader || hasOwnLabels(grid)) ? 0 : usualAt;
  const header = rows[headerAt];
  if (!header) return readWithoutHeader(rows, context);
  const sideBySide = splitSideBySide(header, rows);
  if (sideBySide.length > 1) return joinRead(sideBySide.map((table) => readTable(table, context, hasHeader)));

  const headerText = textOfRow(header);
  const isHeaderAgain = (row: TableRow) =>
    row.cells[0] === header.cells[0] && (textOfRow(row) === headerText || countUsualLabels(row.cells) > 1);
  const opensOtherTable = ({ cells, followsBlankRow }: TableRow, at: number) =>
    (at === 0 || followsBlankRow) &&
    countUsualLabels(cells) > 0 &&
    holdsForMost(filledCellsOf(cells), (cell) => !!usualMeaningOf(cell));
  const starts = rows.flatMap((row, at) =>
    row === header || isHeaderAgain(row) || opensOtherTable(row, at) ? at : [],
  );

  /** A cell alone above a header names that section. Above the only header it is more often the sheet's title. */
  function headingAbove(start: number | undefined): Entry[] {
    const row = start ? rows[start - 1] : undefined;
    if (row?.cells.filter((cell) => cell.trim()).length !== 1) return [];
    const text = textOfRow(row).replace(/^#+ |:$/g, '');
    const role = roleOfHeading(context.spaces, text);
    const isSection = starts.length > 1 && starts[0] !== 0;
    return isSection || role === 'space' || namesNumberedContainer(text) ? [plainEntry(row.line, text, role)] : [];
  }
  const rowsBefore = (start: number | undefined, from: number) =>
    rows.slice(from, (start ?? rows.length) - headingAbove(start).length);

  return joinRead([
    { entries: readAboveHeader(rowsBefore(starts[0], 0), context), columns: [] },
    ...starts.flatMap((at, nth) => [
      { entries: headingAbove(at), columns: [] },
      readUnderHeader(rows[at], rowsBefore(starts[nth + 1], at + 1), context),
    ]),
  ]);
}
