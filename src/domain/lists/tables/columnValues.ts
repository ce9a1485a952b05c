import { memoizeByObject } from '../../memoize';
import { LIMITS } from '../../records/limits';
import type { Space } from '../../records/schemas';
import {
  mentionsContainerOrSpot,
  namesContainer,
  namesNumberedContainer,
  namesPosition,
  namesSpot,
} from '../containerNames';
import { areSeparateThings } from '../notes/enumerations';
import { namesNothingButSpace } from '../placeNames';
import { mayBePlace, spacePathOf } from '../placePaths';
import { readCount } from '../quantities/counts';
import { isAmount } from '../quantities/units';
import { holdsForMost, isPlural, mentionsThing, NEARLY_ALL, splitEnumeration } from '../wording';
import {
  AREA_LABEL,
  type Cells,
  isNumeric,
  type Meaning,
  MOST_COLUMNS,
  NUMBER_LABEL,
  OPENING_ROWS,
  usualMeaningOf,
} from './labels';

/** Under these, a room says what a thing is for or where it was, and not where it is. */
const NO_WHEREABOUTS =
  /type|kind|group|tag|purpose|collection|class|categ|use|\bfor\b|from|old|dep(?:t|artment)|bought|shop|store\b/i;
const SHARE_IN_ORDER = 0.7;
const SHARE_OF_KNOWN_PLACES = 0.25;
const CODE_LABEL = /^(?:id|label|code|ref\.?)$/i;
/** "K-001", unlike "CR2032". */
const CODE = /^[A-Z]{1,4}[-_]?0\d+$/;
const YES_OR_NO = /^(?:y|n|yes|no|true|false)$/i;

/** The filled cells of each column, from the first rows. */
export function sampleColumns(rows: readonly Cells[], fewest = 0): string[][] {
  const sample = rows.slice(0, OPENING_ROWS);
  const length = Math.min(MOST_COLUMNS, Math.max(fewest, ...sample.map((cells) => cells.length)));
  return Array.from({ length }, (_, at) => sample.flatMap((cells) => cells[at]?.trim() || []));
}

const stepsOf = (values: Cells) => values.map((value, row) => Number(value) - Number(values[row - 1] ?? 0));

/** 1, 2, 3, even if they start again further down. */
const numbersRows = (values: Cells) =>
  values.length > 2 && holdsForMost(stepsOf(values), (step) => step === 1, SHARE_IN_ORDER);

/** 1, 1, 2, 3, 3. */
const numbersGroups = (values: Cells) =>
  Number(values.at(-1)) > 2 && stepsOf(values).every((step) => step === 0 || step === 1);

/** What a column holds where no label is a usual one. */
export function meaningOfValues(spaces: readonly Space[], samples: readonly Cells[], at: number): Meaning | undefined {
  const values = samples[at] ?? [];
  // With only a name beside them, numbers that repeat are more likely counts.
  if (at === 0 && numbersGroups(values) && (samples.length > 2 || new Set(values).size === values.length))
    return 'detail';
  const isCount = (value: string) =>
    readCount(value).quantity <= LIMITS.quantity || (samples.length === 2 && isNumeric(value));
  if (holdsForMost(values, isCount)) return 'quantity';
  if (holdsForMost(values, (value) => spacePathOf(spaces, value).length > 0)) return 'place';
  return holdsForMost(values, namesContainer) ? 'container' : undefined;
}

export const holdsRooms = (spaces: readonly Space[], values: Cells): boolean =>
  holdsForMost(values, (value) => namesNothingButSpace(spaces, value));

const usualMeaningsIn = memoizeByObject((labels: Cells) => new Set(labels.map(usualMeaningOf)));

/** What a column with a label of its own holds, if the usual ones lack that. "Skeins" count yarn, "Blades" no fans. */
export function meaningBesideUsualLabels(
  spaces: readonly Space[],
  labels: Cells,
  values: Cells,
  at: number,
): Meaning | undefined {
  const label = labels[at] ?? '';
  const lacks = (...meanings: Meaning[]) => !meanings.some((meaning) => usualMeaningsIn(labels).has(meaning));
  const listsContents = labels.some((other) => /^(?:box )?content|^what/i.test(other));
  const numbersBoxes =
    (NUMBER_LABEL.test(label) || CODE_LABEL.test(label)) && listsContents && lacks('container', 'name');
  if (numbersBoxes || holdsForMost(values, namesNumberedContainer)) return 'container';
  const countsAmounts =
    /^(?:portions|units|have|(?:quantity|qty\.?) (?:lost|claimed))$/i.test(label) ||
    (/^left$/i.test(label) && !labels.some((other) => /^right$/i.test(other))) ||
    (isPlural(label) && isAmount(label) && !/piece|sheet/i.test(label));
  if (countsAmounts && lacks('quantity') && holdsForMost(values, isNumeric)) return 'quantity';
  if (NO_WHEREABOUTS.test(label)) return undefined;
  if (/^furniture$/i.test(label) && !lacks('name') && !lacks('container') && holdsForMost(values, namesContainer))
    return 'container';
  if (
    /^(?:home|section|(?:packed|goes) in)$/i.test(label) &&
    lacks('place', 'container') &&
    holdsPlaces(spaces, values)
  ) {
    if (holdsForMost(values, (value) => mayBePlace(spaces, value), NEARLY_ALL)) return 'place';
    if (!values.some((value) => namesNothingButSpace(spaces, value))) return 'container';
  }
  if (lacks('container') && holdsForMost(values, namesSpot)) return 'container';
  return lacks('space', 'place') && holdsRooms(spaces, values) ? 'place' : undefined;
}

/** Where each row is another numbered box, the texts beside them may list what they hold, unlike "Lamp, brass". */
export const listsContentsOfBoxes = (texts: Cells = [], boxes: Cells = []): boolean =>
  new Set(boxes).size === Math.max(2, boxes.length) &&
  boxes.every((box) => isNumeric(box) || namesNumberedContainer(box)) &&
  texts.map(splitEnumeration).every((names) => names.length === 1 || areSeparateThings(names));

/** "Number" may only tell the rows apart, "Name" may be the owner's, "Storage" a disk's, and "On hand" may be a question. */
function isBelied(meaning: Meaning, labels: Cells, values: Cells, at: number): boolean {
  const label = labels[at] ?? '';
  const isPlainQuantity = (text: string) => /^(?:qty|quantity)\.?$/i.test(text);
  if (meaning === 'quantity' && !isPlainQuantity(label) && labels.some(isPlainQuantity)) return true;
  if (NUMBER_LABEL.test(label)) {
    const areLikeCodes = at === 0 || holdsForMost(values, (value) => value.length > 2);
    return (
      numbersRows(values) ||
      (at === 0 && numbersGroups(values)) ||
      (areLikeCodes && new Set(values).size === values.length)
    );
  }
  if (meaning === 'name' && holdsForMost(values, (value) => CODE.test(value), NEARLY_ALL))
    return labels.some((other) => /^(?:item )?description/i.test(other));
  if (/^name$/i.test(label) && labels.some((other) => /^item$/i.test(other)))
    return !holdsForMost(values, mentionsThing) && new Set(values).size < values.length;
  if (/^freezer$/i.test(label))
    return !holdsForMost(values, (value) => /\p{L}{4}/u.test(value) && !YES_OR_NO.test(value));
  if (/^storage$/i.test(label)) return holdsForMost(values, (value) => /\d ?[GT]B/.test(value));
  return (meaning === 'quantity' || meaning === 'container') && holdsForMost(values, (value) => YES_OR_NO.test(value));
}

/** Beside a "Location", a "Where" that holds no places says where things came from. */
export const holdsPlaces = (spaces: readonly Space[], values: Cells): boolean =>
  holdsForMost(
    values,
    (value) =>
      /\d|\b(?:wall|corner|ceiling|side)\b/i.test(value) ||
      namesPosition(value) ||
      mayBePlace(spaces, value) ||
      mentionsContainerOrSpot(value),
    SHARE_OF_KNOWN_PLACES,
  );

/** What a column's label says that it holds, unless its values or the other labels belie that. */
export function meaningOfLabel(labels: Cells, values: Cells, at: number): Meaning | undefined {
  const label = labels[at] ?? '';
  const meaning = NUMBER_LABEL.test(label) ? 'quantity' : usualMeaningOf(label);
  if (AREA_LABEL.test(label) && labels.some((other) => /^room$/i.test(other))) return 'place';
  return meaning && !isBelied(meaning, labels, values, at) ? meaning : undefined;
}
