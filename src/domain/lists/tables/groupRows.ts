import type { Space } from '../../records/schemas';
import { namesBoxOrCupboard, namesNumberedContainer, opensWithBoxNumber } from '../containerNames';
import { type Entry, plainEntry } from '../entry';
import { isSurelyPlace, isTopicInCapitals, namesNothingButSpace, namesTopic } from '../placeNames';
import { namesPath, roleOfHeading } from '../placePaths';
import { holdsForMost, mentionsThing, namesAnyKind, NEARLY_ALL, takeUntil } from '../wording';
import { type Cell, cellsMeaning, type Table } from './cells';
import type { Column } from './columns';
import type { TableRow } from './findTables';
import { type Cells, filledCellsOf, givesPlace, isNumeric, isWording, namesItems, OPENING_ROWS } from './labels';
import { placeNameIn, placeOf } from './placeCells';

const namesGroup = (spaces: readonly Space[], name = '') =>
  namesNothingButSpace(spaces, name) || (opensWithBoxNumber(name) && namesNumberedContainer(name));

const amountIn = (cell = '') =>
  isNumeric(cell) ? Number(cell.replace(/[^\d]/g, '')) / (/[.,]\d\d$/.test(cell) ? 100 : 1) : 0;

/** Beside a room's name, a place is one that its rows lack. A number is zero or their sum, unless only they are counted. */
function fitsGroup(columns: readonly Column[], group: Cells, members: readonly Cells[]): boolean {
  const quantityAt = columns.findIndex(({ meaning }) => meaning === 'quantity');
  const isUncounted = !group[quantityAt] && members.every((cells) => cells[quantityAt]);
  const fitsColumn = ({ meaning }: Column, at: number) => {
    if (givesPlace(meaning)) return !group[at] || members.every((cells) => !cells[at]);
    const amount = isUncounted ? 0 : amountIn(group[at]);
    return amount === 0 || Math.abs(amount - members.reduce((sum, cells) => sum + amountIn(cells[at]), 0)) < 1;
  };
  return members.length > 0 && columns.every(fitsColumn);
}

/**
 * The indexes of the rooms and boxes that stand among the names with a subtotal or a remark beside them. A table is laid
 * out that way only if it opens with such a row and has another: "Shed" with a price of its own is a belonging.
 */
export function findGroupRows(
  spaces: readonly Space[],
  rows: readonly Cells[],
  columns: readonly Column[],
): Set<number> {
  const nameAt = columns.findIndex(({ meaning }) => meaning === 'name');
  const [opener = []] = rows;
  if (filledCellsOf(opener).length < 2 || !namesGroup(spaces, opener[nameAt])) return new Set();
  const starts = rows.flatMap((cells, at) => (namesGroup(spaces, cells[nameAt]) ? at : []));
  const membersOf = (start: number, end: number | undefined) =>
    rows.slice(start + 1, end).filter((cells) => !/\btotal/i.test(cells[nameAt] ?? ''));
  const groups = starts.filter((start, nth) =>
    fitsGroup(columns, rows[start] ?? [], membersOf(start, starts[nth + 1])),
  );
  return new Set(groups[0] === 0 && groups.length > 1 ? groups : []);
}

/**
 * Whether a "Blue bin" stands alone above the first full row and another box further down, each above small things, in a
 * table where hardly any other thing stands alone. "Box 1" shows nothing, since it heads its rows in any table.
 */
export function opensWithRowOfHolder(
  spaces: readonly Space[],
  rows: readonly Cells[],
  columns: readonly Column[],
): boolean {
  const filled = rows.slice(0, OPENING_ROWS).map(filledCellsOf);
  const isHolderRow = ([name = '', more]: Cells) => !more && namesBoxOrCupboard(name);
  const opener = takeUntil(filled, ({ length }) => length > 1).at(-1) ?? [];
  if (
    !isHolderRow(opener) ||
    isSurelyPlace(spaces, opener[0] ?? '') ||
    columns.some(({ meaning }) => givesPlace(meaning))
  )
    return false;
  const beneathHolders = filled.filter((_, at) => isHolderRow(filled[at - 1] ?? []));
  const things = filled.filter((cells) => !isHolderRow(cells) && !isSurelyPlace(spaces, cells[0] ?? ''));
  return (
    beneathHolders.length > 1 &&
    beneathHolders.every(([name = '', more]) => more && !namesAnyKind(name, 'furniture')) &&
    holdsForMost(things, ({ length }) => length > 1, NEARLY_ALL)
  );
}

/** A cell alone in its row heads the rows below, unless it is just an item with nothing more said about it. */
function headsRowsAlone(
  { meaning, value }: Cell,
  row: TableRow,
  { spaces, hasSections, hasRowsOfHolders, saysMoreOfMost, firstColumnAt }: Table,
): boolean {
  if (!namesItems(meaning))
    return row.cells.slice(0, firstColumnAt + 1).some((cell) => cell.trim()) && /\p{L}/u.test(value);
  if ((hasSections || row.followsBlankRow) && namesTopic(value)) return true;
  if (hasRowsOfHolders && namesBoxOrCupboard(value)) return true;
  return (
    value.endsWith(':') ||
    namesPath(spaces, value) ||
    isSurelyPlace(spaces, value) ||
    (isTopicInCapitals(value) && (saysMoreOfMost || mentionsThing(value)))
  );
}

/** A row that heads those below it, with any remark or subtotal beside it left out. Nothing for any other row. */
export function readGroupRow(row: TableRow, cells: readonly Cell[], table: Table): Entry[] | undefined {
  const isAlone = cells.length === 1 && table.columns.length > 1;
  const [cell] = isAlone ? cells : cellsMeaning(cells, 'name');
  if (!cell) return undefined;
  const isAmongOthers = table.groupLines.has(row.line);
  if (!isAmongOthers && !(isAlone && headsRowsAlone(cell, row, table))) return undefined;
  const text = placeNameIn(cell).replace(/:$/, '');
  const heading = plainEntry(row.line, text, cell.meaning === 'space' ? 'space' : roleOfHeading(table.spaces, text));
  if (isAlone) return [heading];
  const place = heading.role === 'container' ? placeOf(cells, table) : undefined;
  const hasRoom = place?.startsWith === 'space';
  const others = cells.filter((other) => other !== cell && !(hasRoom && givesPlace(other.meaning)));
  const remarks = others.flatMap(({ value }) => (isWording(value) ? value : []));
  const figures = others.flatMap(({ label, value }) =>
    isWording(value) || !/[1-9]/.test(value) ? [] : `${label}: ${value}`,
  );
  const leftOut = figures.length > 0 ? [...remarks, [text, ...figures].join(' · ')] : remarks;
  return [hasRoom ? { ...heading, place } : heading, ...leftOut.map((each) => plainEntry(row.line, each, 'leftOut'))];
}
