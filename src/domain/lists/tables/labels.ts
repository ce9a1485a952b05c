import { PACKING_BOX } from '../containerNames';
import { wordsIn } from '../wording';

/** A `place` is a space or a container, cell by cell. A `detail` goes to the memo under its column's label. */
export type Meaning =
  | 'name'
  | 'contents'
  | 'space'
  | 'container'
  | 'place'
  | 'quantity'
  | 'category'
  | 'seasonal'
  | 'memo'
  | 'detail'
  | 'leftOut';

export type Cells = readonly string[];

/** Cells past this many go to the memo. */
export const MOST_COLUMNS = 80;
const LONGEST_LABEL = 100;
/** What a table is like is judged by this many rows at its top. */
export const OPENING_ROWS = 30;

/** Over quantities, or over numbers that only tell rows or boxes apart. */
export const NUMBER_LABEL = /^(?:#|number|n[or]\.?)$/i;

/** Beside a column of rooms, an area is around the room or a part of it. */
export const AREA_LABEL = /^(?:area|zone)$/i;

const THING = '(?:item|thing|object|product|article|asset|ingredient|artikel|gegenstand|oggetto|objet|articulo|objeto)';
const HOLDER = `(?:container|${PACKING_BOX}|shelf|rack|drawer|compartment|cabinet|cupboard|closet|bag)`;
const USUAL_LABELS = Object.entries({
  name: `(?:(?:${THING}|entry|part|tool|food) )?name|(?:\\w+ )?item|name of item|${THING}|part|particulars|bezeichnung|omschrijving|component|title|what(?: is it)?`,
  contents: `(?:box )?contents?|${THING}s|${THING} \\d+|what(?:s| is) in(?:side)?(?: it| the \\w+)?|inhalt|contenu|contenido`,
  space:
    '(?:room|space|area|zone)(?: name| area| locat(?:ion|ed))?(?: of item)?|(?:location|destination|new|to) room|wh(?:ich|at) room.*|destination|raum|zimmer|habitacion|kamer|stanza',
  container:
    `(?:storage |moving |parent |which |in )?${HOLDER}(?: name| no| number| id| label| (?:or )?${HOLDER})?|` +
    'sub ?(?:location|folder)(?: level ?\\d)?|(?:\\w+ )?spot|position|(?:location|place) details?',
  place:
    '(?:storage |item |current |primary )?(?:location|place|folder)(?: name| path| in \\w+| \\d)?|(?!purchase|store )\\w+ location|where(?!.*(?:purchase|bought|buy|acquired|from))(?: \\w+){0,3}|storage(?: area)?|(?:which )?freezer|(?:lager|stand)?ort|emplacement|ubicacion|(?:stored|kept)(?: in| at)?|(?:lives|located) in',
  quantity:
    '(?:item |total |current |stock )?(?:quantity|qty|count)(?: of items?| owned| ordered| packed| left| available| remaining| on hand| in stock)?|' +
    'amount|amt|nos|number|how many(?! years| months| days).*|pcs|(?:in )?stock|on hand|(?:no|number) of (?:items|pieces|units)|anzahl|menge|quantite|cantidad|aantal|quantita',
  category: '(?:item )?(?:category|categories)',
  seasonal: '(?:is )?seasonal',
  memo: '(?:item )?(?:memo|notes?|comments?|remarks?|desc|description(?: of item)?|details?)',
  detail:
    'brand|maker?|manufacturer|(?:model|serial)(?: no| number)?|s ?n|(?:purchase |estimated |total )?(?:price|cost|value)|' +
    'purchased|purchase date|date (?:in|added|frozen|packed|purchased)|expiry|expires|use by|best before|bought|warranty|condition|colou?r|size|weight|packed|fragile|link|url|tags',
}).map(([meaning, pattern]) => ({ meaning: meaning as Meaning, pattern: new RegExp(`^(?:${pattern})$`) }));

/** Homebox writes "HB.serial_number" and "HB.field.Colour". */
export const labelOf = (cell: string) =>
  cell
    .trim()
    .slice(0, LONGEST_LABEL)
    .replace(/^HB\.(?:field\.)?(.)/, (_, initial: string) => initial.toUpperCase())
    .replaceAll('_', ' ')
    .replace(/[?:]$/, '');

export function usualMeaningOf(cell: string): Meaning | undefined {
  const words = wordsIn(
    labelOf(cell)
      .replace(/\(.*/, '')
      .replace(/(?<=[a-z])(?=[A-Z][a-z])/g, ' '),
  );
  return USUAL_LABELS.find(({ pattern }) => pattern.test(words.join(' ')))?.meaning;
}

export const namesItems = (meaning: Meaning | undefined) => meaning === 'name' || meaning === 'contents';

/** From the outside in. */
export const PLACE_MEANINGS = ['space', 'place', 'container'] as const;

export const givesPlace = (meaning: Meaning | undefined) => PLACE_MEANINGS.some((each) => each === meaning);

export const isNumeric = (cell: string): boolean => /^[-x×$€£]?[\d０-９][\d０-９.,]*$/.test(cell.trim());

export const isTick = (cell: string): boolean => /^(?:y|yes|true|checked|1|x|\[x\]|[✓✔✅☑]\ufe0f?)$/iu.test(cell);

export const isNo = (cell: string): boolean => /^(?:n|no|false|0|[✗✘❌⬜]\ufe0f?)$/iu.test(cell);

export const isWording = (cell: string): boolean => /\p{L}/u.test(cell) && !isTick(cell) && !isNo(cell);

/** A dash or an empty checkbox, which says as little as a blank. */
export const saysNothing = (cell: string): boolean => /^(?:[-–—☐]|\[ ?\]|n\/a)$/i.test(cell);

export const filledCellsOf = (cells: Cells): string[] =>
  cells.slice(0, MOST_COLUMNS).flatMap((cell) => cell.trim() || []);

export const isNumberAmongLabels = (cell: string): boolean => /^(?:0|(?:19|20)\d\d)$/.test(cell.trim());

/** Labels that may just as well be a row's own place or thing. */
export const LIKE_A_VALUE = new RegExp(
  `^(?:storage |moving )?(?:(?!container)${HOLDER}|storage|stock|folder|freezer)$`,
  'i',
);

/** How many different things a row names by their usual labels. A row with a count or a price in it is no header. */
export function countUsualLabels(cells: Cells): number {
  const filled = filledCellsOf(cells);
  const labels = filled.length < 2 ? [] : filled.filter(usualMeaningOf);
  // A copied sheet may bring its row numbers along.
  const numbers = filled.slice(labels.length === filled.length - 1 && labels.length > 2 ? 1 : 0).filter(isNumeric);
  if (numbers.length > 0 && !(labels.length > 1 && numbers.every(isNumberAmongLabels))) return 0;
  const meanings = new Set(labels.map(usualMeaningOf).filter((meaning) => meaning !== 'detail'));
  const asksQuestion = filled.slice(1).some((cell) => /^\p{Lu}.*\p{L}\?$/u.test(cell)) && !labels.includes('Storage');
  const mayBeRow =
    !asksQuestion &&
    labels.every((label) => LIKE_A_VALUE.test(label) || (labels.length === 1 && /^\w+ \d+$/.test(label)));
  // "Brand" and "Price" show a header only together, and only where no other label does.
  return mayBeRow ? 0 : meanings.size || Number(labels.length > 1);
}

/** The index of the row with the most usual labels, or -1. A form above it may have a "Name:" of its own. */
export function findUsualHeader(rows: readonly Cells[]): number {
  const counts = rows.slice(0, OPENING_ROWS).map(countUsualLabels);
  const at = counts.indexOf(Math.max(1, ...counts));
  const widthOf = (cells: Cells = []) => cells.filter((cell) => cell.trim()).length;
  const isAmidRows = counts[at] === 1 && at > 0 && widthOf(rows[at - 1]) >= widthOf(rows[at]);
  return isAmidRows ? -1 : at;
}
