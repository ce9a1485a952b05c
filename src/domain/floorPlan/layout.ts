import type { Space } from '../records/schemas';

export const COLUMNS = 4;

/** A run of cells in one row: a space, or floor that no space has. */
export interface Plot {
  row: number;
  column: number;
  width: number;
  space?: Space;
}

/** Spaces in their order, row by row. A wide one that does not fit leaves a plot empty, as does the end of the last row. */
export function layOutPlan(spaces: readonly Space[]): Plot[] {
  const plots: Plot[] = [];
  let cell = 0;
  function add(width: number, space?: Space) {
    plots.push({ row: Math.floor(cell / COLUMNS), column: cell % COLUMNS, width, space });
    cell += width;
  }
  const restOfRow = () => COLUMNS - (cell % COLUMNS);
  for (const space of spaces) {
    if (space.width > restOfRow()) add(restOfRow());
    add(space.width, space);
  }
  if (restOfRow() < COLUMNS) add(restOfRow());
  return plots;
}

/** One cell's length of wall, along its top or down its left side. */
interface Wall {
  row: number;
  column: number;
  side: 'top' | 'left';
  isOuter: boolean;
  opening?: 'door' | 'window';
}

/** Rooms that touch share one door. Outer walls have a window, and the front door is at the bottom left. */
export function wallsOf(plots: readonly Plot[]): Wall[] {
  const cells = plots.flatMap(({ width, space }) => Array<Space | undefined>(width).fill(space));
  const spaceAt = (row: number, column: number) =>
    column >= 0 && column < COLUMNS ? cells[row * COLUMNS + column] : undefined;
  const rows = cells.length / COLUMNS;
  const opened = new Set<string>();
  const walls: Wall[] = [];

  for (let row = 0; row <= rows; row++) {
    for (let column = 0; column <= COLUMNS; column++) {
      for (const side of ['top', 'left'] as const) {
        const [here, beyond] = [
          spaceAt(row, column),
          side === 'top' ? spaceAt(row - 1, column) : spaceAt(row, column - 1),
        ];
        if (here === beyond) continue;
        const isOuter = !here || !beyond;
        const between = `${side}/${here?.id}/${beyond?.id}`;
        const opening = isOuter && !(row === rows && column === 0) ? 'window' : 'door';
        walls.push({ row, column, side, isOuter, opening: opened.has(between) ? undefined : opening });
        opened.add(between);
      }
    }
  }
  return walls;
}
