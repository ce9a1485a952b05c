import { holdsForMost } from '../wording';
import { type Cells, countUsualLabels, filledCellsOf, LIKE_A_VALUE, namesItems, usualMeaningOf } from './labels';

/** Whether a row that is set apart is a header, unlike "Vase, Shelf, Fragile". A form above a table has a "Name" too. */
export function headsOtherTable(cells: Cells, isAboveMainHeader: boolean): boolean {
  const filled = filledCellsOf(cells);
  if (countUsualLabels(cells) === 0 || !holdsForMost(filled, (cell) => !!usualMeaningOf(cell))) return false;
  const labelsNames = filled.some((cell) => namesItems(usualMeaningOf(cell)) && !/^name$|:$/i.test(cell));
  if (labelsNames && filled.length > 2) return true;
  const sureLabels = filled.filter((cell) => usualMeaningOf(cell) && !LIKE_A_VALUE.test(cell));
  return sureLabels.length > 1 && (labelsNames || !isAboveMainHeader);
}

/** "Room, Total value" and "Colour, Room" leave no column for things. */
export const headsSummary = (cells: Cells): boolean =>
  filledCellsOf(cells).every((cell) => {
    const meaning = usualMeaningOf(cell);
    return meaning && !namesItems(meaning) && meaning !== 'memo' && !/model/i.test(cell);
  });
