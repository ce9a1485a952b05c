import Papa from 'papaparse';

import { byId } from '../../records/recordLists';
import type { Snapshot } from '../../records/snapshot';
import { filledPlacesOf } from './filledPlaces';

const HEADER = ['Name', 'Quantity', 'Space', 'Container', 'Category', 'Seasonal', 'Memo'];

/** Without it, Excel reads the file in the computer's old encoding and garbles its accents. */
const BYTE_ORDER_MARK = '\ufeff';

/** Apostrophes before the sign get one more too, so that taking one off always gives the user's text back. */
const LIKE_A_FORMULA = /^'*[-=+@\t\r]/;

export function writeSpreadsheet(home: Snapshot): string {
  const rows = filledPlacesOf(home, home.items).flatMap(({ space, container, items }) =>
    items.map(({ name, quantity, categoryId, seasonal, memo }) => {
      const category = byId(home.categories).get(categoryId ?? '');
      return [name, quantity, space.name, container?.name, category?.name, seasonal ? 'Yes' : 'No', memo];
    }),
  );
  return BYTE_ORDER_MARK + Papa.unparse([HEADER, ...rows], { escapeFormulae: LIKE_A_FORMULA });
}

export const isOwnHeader = (cells: readonly string[]): boolean => HEADER.every((label, at) => cells[at] === label);

export const withoutFormulaGuard = (cell: string): string =>
  cell.startsWith("'") && LIKE_A_FORMULA.test(cell) ? cell.slice(1) : cell;
