import type { Space } from '../../records/schemas';
import { type Entry, plainEntry } from '../entry';
import { isSurelyPlace, isTopicInCapitals, namesNothingButSpace, namesTopic } from '../placeNames';
import { roleOfHeading } from '../placePaths';
import { holdsForMost, mentionsThing } from '../wording';
import { type Cell, cellsMeaning, type Table } from './cells';
import type { TableRow } from './findTables';
import { type Cells, givesPlace, isWording, namesItems } from './labels';
import { placeNameIn, placeOf } from './placeCells';

const SHARE_OF_THINGS = 0.4;

/** Whether a column of names opens with a room or a box and has more of them further down, with things between. */
export function hasPlacesAmongNames(spaces: readonly Space[], names: Cells): boolean {
  const isPlace = (name = '') => isSurelyPlace(spaces, name);
  if (!isPlace(names[0]) || isPlace(names[1])) return false;
  return names.slice(1).some((name) => isPlace(name)) && holdsForMost(names, (name) => !isPlace(name), SHARE_OF_THINGS);
}

/** A summary at a sheet's foot has a row for each room. */
export const hasOnlyRoomsAsNames = (spaces: readonly Space[], names: Cells): boolean =>
  names.length > 1 &&
  namesNothingButSpace(spaces, names[0] ?? '') &&
  holdsForMost(names, (name) => namesNothingButSpace(spaces, name));

/** A cell alone in its row heads the rows below, unless it is just an item with nothing more said about it. */
function headsRowsAlone(
  { meaning, value }: Cell,
  row: TableRow,
  { spaces, hasSections, saysMoreOfMost, firstColumnAt }: Table,
): boolean {
  if (!namesItems(meaning))
    return row.cells.slice(0, firstColumnAt + 1).some((cell) => cell.trim()) && /\p{L}/u.test(value);
  if ((hasSections || row.followsBlankRow) && namesTopic(value)) return true;
  return (
    value.endsWith(':') ||
    isSurelyPlace(spaces, value) ||
    (isTopicInCapitals(value) && (saysMoreOfMost || mentionsThing(value)))
  );
}

/** A row that heads those below it, with any remark beside it left out. Nothing for any other row. */
export function readGroupRow(row: TableRow, cells: readonly Cell[], table: Table): Entry[] | undefined {
  const isAlone = cells.length === 1 && table.columns.length > 1;
  const [cell] = isAlone ? cells : cellsMeaning(cells, 'name');
  if (!cell) return undefined;
  const isAmongOthers = table.hasGroupRows && isSurelyPlace(table.spaces, cell.value);
  if (!isAmongOthers && !(isAlone && headsRowsAlone(cell, row, table))) return undefined;
  const text = placeNameIn(cell).replace(/:$/, '');
  const heading = plainEntry(row.line, text, cell.meaning === 'space' ? 'space' : roleOfHeading(table.spaces, text));
  if (isAlone) return [heading];
  const place = heading.role === 'container' ? placeOf(cells, table) : undefined;
  const hasRoom = place?.startsWith === 'space';
  const remarks = cells.filter(
    (other) => other !== cell && isWording(other.value) && !(hasRoom && givesPlace(other.meaning)),
  );
  return [
    hasRoom ? { ...heading, place } : heading,
    ...remarks.map(({ value }) => plainEntry(row.line, value, 'leftOut')),
  ];
}
