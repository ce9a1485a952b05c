import { namesNumberedContainer } from '../containerNames';
import { type Entry, plainEntry } from '../entry';
import { isBulleted } from '../markup/bullets';
import { readNote } from '../notes/readNote';
import { namesList } from '../notes/title';
import { roleOfHeading } from '../placePaths';
import type { TableContext } from './columns';
import type { TableRow } from './findTables';
import { countUsualLabels, filledCellsOf, findUsualHeader, MOST_COLUMNS, namesItems, usualMeaningOf } from './labels';
import { hasOwnLabels } from './layouts';
import { headsOtherTable, headsSummary } from './otherTables';
import { readGrid } from './placeGrids';
import { textOfRow } from './readRow';
import { type ReadEntries, readUnderHeader } from './readUnderHeader';
import { withRoomColumnsAsRows } from './roomColumns';

export const joinRead = (parts: readonly ReadEntries[]): ReadEntries => ({
  entries: parts.flatMap(({ entries }) => entries),
  columns: parts.flatMap(({ columns }) => columns),
});

const leftOutRow = (row: TableRow) => plainEntry(row.line, textOfRow(row), 'leftOut');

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
  const entriesOfGrid = usualAt < 0 && readGrid(context.spaces, rows);
  if (entriesOfGrid) return { columns: [], entries: entriesOfGrid };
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
    cells.slice(1).join() !== header.cells.slice(1).join() &&
    headsOtherTable(cells, at < headerAt);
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

  /** Another table's header is listed as left out, in case it is a row. */
  function readFrom(start: number, end: number | undefined): ReadEntries[] {
    const [top, body] = [rows[start], rowsBefore(end, start + 1)];
    if (!top || top === header || isHeaderAgain(top)) return [readUnderHeader(top, body, context)];
    const isSummary = headsSummary(top.cells);
    const leftOut = { entries: (isSummary ? [top, ...body] : [top]).map(leftOutRow), columns: [] };
    return isSummary ? [leftOut] : [leftOut, readUnderHeader(top, body, context)];
  }

  return joinRead([
    { entries: readAboveHeader(rowsBefore(starts[0], 0), context), columns: [] },
    ...starts.flatMap((at, nth) => [{ entries: headingAbove(at), columns: [] }, ...readFrom(at, starts[nth + 1])]),
  ]);
}
