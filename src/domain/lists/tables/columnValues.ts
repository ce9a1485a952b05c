import { LIMITS } from '../../records/limits';
import type { Space } from '../../records/schemas';
import { namesContainer, namesNumberedContainer, namesSpot } from '../containerNames';
import { namesNothingButSpace, spacePathOf } from '../placeNames';
import { readCount } from '../quantities/counts';
import { isAmount } from '../quantities/units';
import { holdsForMost, isPlural } from '../wording';
import { type Cells, isNumeric, type Meaning, MOST_COLUMNS, OPENING_ROWS } from './labels';

/** Under these, a room says what a thing is for or where it was, and not where it is. */
const NO_WHEREABOUTS = /type|kind|group|class|categ|use|\bfor\b|from|old|dep(?:t|artment)|bought|shop|store\b/i;
const NUMBERS_THE_ROWS = /^(?:no\.?|nr\.?|number|#|id|label|code|ref\.?)$/i;

/** The filled cells of each column, from the first rows. */
export function sampleColumns(rows: readonly Cells[], fewest = 0): string[][] {
  const sample = rows.slice(0, OPENING_ROWS);
  const length = Math.min(MOST_COLUMNS, Math.max(fewest, ...sample.map((cells) => cells.length)));
  return Array.from({ length }, (_, at) => sample.flatMap((cells) => cells[at]?.trim() || []));
}

/** Numbers that start at 1 and rise by steps of one tell rows or boxes apart, and count nothing. */
const countsUp = (values: Cells) =>
  Number(values.at(-1)) > 2 &&
  values.every((value, row) => [0, 1].includes(Number(value) - Number(values[row - 1] ?? 0)));

/** What a column holds where no label is a usual one. */
export function meaningOfValues(spaces: readonly Space[], samples: readonly Cells[], at: number): Meaning | undefined {
  const values = samples[at] ?? [];
  if (at === 0 && countsUp(values)) return 'detail';
  const isCount = (value: string) =>
    readCount(value).quantity <= LIMITS.quantity || (samples.length === 2 && isNumeric(value));
  if (holdsForMost(values, isCount)) return 'quantity';
  if (holdsForMost(values, (value) => spacePathOf(spaces, value).length > 0)) return 'place';
  return holdsForMost(values, namesContainer) ? 'container' : undefined;
}

/** What a column with a label of its own holds, if the `usual` ones lack that. "Skeins" count yarn, "Blades" no fans. */
export function meaningBesideUsualLabels(
  spaces: readonly Space[],
  label: string,
  values: Cells,
  usual: readonly (Meaning | undefined)[],
): Meaning | undefined {
  const lacks = (...meanings: Meaning[]) => !meanings.some((meaning) => usual.includes(meaning));
  const numbersBoxes =
    NUMBERS_THE_ROWS.test(label) && usual.includes('contents') && lacks('container', 'name', 'quantity');
  if (numbersBoxes || holdsForMost(values, namesNumberedContainer)) return 'container';
  const countsAmounts =
    /^(?:portions|units)$/i.test(label) || (isPlural(label) && isAmount(label) && !/piece|sheet/i.test(label));
  if (countsAmounts && lacks('quantity') && holdsForMost(values, isNumeric)) return 'quantity';
  if (NO_WHEREABOUTS.test(label)) return undefined;
  if (lacks('container') && holdsForMost(values, namesSpot)) return 'container';
  return lacks('space', 'place') && holdsForMost(values, (value) => namesNothingButSpace(spaces, value))
    ? 'place'
    : undefined;
}

/** Where each row is another numbered box, the text beside it lists what the box holds. */
export const isBoxPerRow = (boxes: Cells = []): boolean =>
  boxes.length > 1 && new Set(boxes).size === boxes.length && boxes.every(namesNumberedContainer);

/** "Number" and "#" may only tell the rows apart, and "Storage" may be a disk's. */
export function isBeliedBy(label: string, values: Cells, at: number): boolean {
  if (/^(?:#|number|no\.?)$/i.test(label)) {
    const areLikeCodes = at === 0 || holdsForMost(values, (value) => value.length > 2);
    return areLikeCodes && (new Set(values).size === values.length || countsUp(values));
  }
  return /^storage$/i.test(label) && holdsForMost(values, (value) => /\d ?[GT]B/.test(value));
}
