import type { Space } from '../../records/schemas';
import { type Entry, plainEntry } from '../entry';
import { withoutBullets } from '../markup/bullets';
import { withSingleSpaces } from '../markup/inline';
import { roleOfHeading } from '../placePaths';
import type { TableRow } from './findTables';
import { MOST_COLUMNS } from './labels';
import { findRowOfPlaces, hasContainersUnderRooms, hasRowPerPlace, hasTopicColumns, isGridOfThings } from './layouts';
import { textOfRow } from './readRow';

/** A column or a row that opens with a place, or with a room and a container, and goes on with its things. */
const readPlaceWithThings = (
  spaces: readonly Space[],
  cells: readonly { line: number; cell?: string }[],
  headings = 1,
): Entry[] =>
  cells.flatMap(({ line, cell = '' }, at) => {
    const text = withSingleSpaces(cell);
    if (!text) return [];
    return plainEntry(line, text, at >= headings ? 'item' : at === 0 ? roleOfHeading(spaces, text) : 'container');
  });

/** Above its columns, a room holds them. */
function readTitle(spaces: readonly Space[], row: TableRow): Entry {
  const text = textOfRow(row);
  return plainEntry(row.line, text, roleOfHeading(spaces, text) === 'space' ? 'space' : 'leftOut');
}

/** Reads a sheet whose cells are all places and things, with no labels. Nothing for any other. */
export function readGrid(spaces: readonly Space[], rows: readonly TableRow[]): Entry[] | undefined {
  const grid = rows.map(({ cells }) => cells);
  const [top = []] = grid;
  const placesAt = findRowOfPlaces(spaces, grid);
  if (placesAt > 0)
    return [...rows.slice(0, 1).map((row) => readTitle(spaces, row)), ...(readGrid(spaces, rows.slice(1)) ?? [])];
  const hasRooms = placesAt === 0;
  if (hasRooms || hasTopicColumns(grid)) {
    const headings = hasRooms && hasContainersUnderRooms(grid) ? 2 : 1;
    const columnAt = (at: number) => rows.map(({ line, cells }) => ({ line, cell: cells[at] }));
    return top.slice(0, MOST_COLUMNS).flatMap((_, at) => readPlaceWithThings(spaces, columnAt(at), headings));
  }
  if (hasRowPerPlace(spaces, grid)) {
    return rows.flatMap(({ line, cells }) =>
      readPlaceWithThings(
        spaces,
        cells.map((cell) => ({ line, cell })),
      ),
    );
  }
  if (!isGridOfThings(grid)) return undefined;
  return rows.flatMap(({ line, cells }) =>
    cells.map((cell) => plainEntry(line, withoutBullets(withSingleSpaces(cell)), 'item')),
  );
}
