import Papa from 'papaparse';

import type { Space } from '../../records/schemas';
import { isBulleted, withoutBullets } from '../markup/bullets';
import { isStruckOut, withoutMarkup } from '../markup/inline';
import { saysWhereThingIs } from '../notes/whereLists';
import { MARK_BEFORE_PLACE } from '../notes/whereSentences';
import { isOwnHeader } from '../sharing/spreadsheet';
import { holdsForMost, mentionsThing } from '../wording';
import { meaningOfValues, sampleColumns } from './columnValues';
import { type Cells, countUsualLabels, findUsualHeader, namesItems, OPENING_ROWS, usualMeaningOf } from './labels';
import { findRowOfPlaces, hasRowPerPlace, isGridOfThings } from './layouts';

export interface TableRow {
  line: number;
  cells: Cells;
  followsBlankRow?: boolean;
  isStruckOut?: boolean;
}

/** A line that keeps a Markdown table going and adds nothing to it. */
export const NO_ROW = '|';

const LONGEST_QUOTED_CELL = 2000;
const DELIMITERS = ['\t', ',', ';'];
const MARK_IN_FIRST_CELL = new RegExp(String.raw`^[^,;\t]{1,120} (?:${MARK_BEFORE_PLACE} |\()[^\t]*$`);
const MARKDOWN_RULE = /^(?=.*\|)(?=.*-)[\s|:+-]+$/;

/** Nothing, or the fence around a sheet that was copied from a chat. */
const BLANK_CELL = /^(?:```\w*)?$/;

const isFilled = (cells: Cells) => cells.some((cell) => !BLANK_CELL.test(cell.trim()));

function cellsOfLine(line: string, delimiter: string): string[] {
  if (!line.includes('"')) return line.split(delimiter);
  const { data, errors } = Papa.parse<string[]>(line, { delimiter });
  return (errors.length === 0 && data[0]) || line.split(delimiter);
}

/** Each line by itself, but for the lines of a cell whose quotation marks are in order. */
function splitIntoRows(text: string, delimiter: string): string[] {
  const quotedCell = new RegExp(`(?<=^|${delimiter})"(?:[^"]|""){0,${LONGEST_QUOTED_CELL}}"(?=${delimiter}|$)`, 'gm');
  const rows = text.replace(quotedCell, (cell) => cell.replaceAll('\n', '\0')).split('\n');
  return rows.map((row) => row.replaceAll('\0', '\n'));
}

/** Copied cells keep a ditto mark bare, where two would pass for the ends of one cell. */
const withDittoMarksQuoted = (text: string) =>
  /(?:^|\t)"[^\t\n]|[^\t\n\d]"(?:\t|$)/m.test(text) ? text : text.replace(/(?<=^|\t)"(?=\t|$)/gm, '""""');

/** The filled rows of a sheet. A stray quotation mark would swallow the rows after it, so then each is parsed alone. */
export function parseSheet(copied: string, delimiter: string): TableRow[] {
  const text = delimiter === '\t' ? withDittoMarksQuoted(copied) : copied;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const rows = errors.length === 0 ? data : splitIntoRows(text, delimiter).map((row) => cellsOfLine(row, delimiter));
  let nextLine = 1;
  return rows.flatMap((cells, at) => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return isFilled(cells) ? { line, cells, followsBlankRow: at > 0 && !isFilled(rows[at - 1] ?? []) } : [];
  });
}

/** The comma in "Maps - study, top drawer" parts no cells. */
const isThingAndItsPlace = (spaces: readonly Space[], line = '') =>
  MARK_IN_FIRST_CELL.test(line) && saysWhereThingIs(spaces, withoutBullets(line));

/** "Scarf, wool, green" is one name, so commas make a table with no header only where the lines are clearly rows. */
function looksLikeRows(spaces: readonly Space[], lines: readonly string[], delimiter: string): boolean {
  if (delimiter === '\t') return holdsForMost(lines, (line) => !isBulleted(line) && /\S *\t/.test(line.trimEnd()));
  if (lines.some((line) => isBulleted(line) || /^#|^\s*<|^[^,;]*:(?: |$)/.test(line))) return false;
  const rows = lines.map((line) => cellsOfLine(line, delimiter));
  if (hasRowPerPlace(spaces, rows)) return true;
  const width = rows.at(-1)?.length ?? 0;
  const fullRows = rows.filter(({ length }) => length === width);
  if (width < 2 || fullRows.length < Math.max(2, rows.length - 1)) return false;
  const isTyped = !holdsForMost(fullRows, ([, ...cells]) => cells.some((cell) => /^\S/.test(cell)) || !cells.join(''));
  if (isTyped && holdsForMost(lines, (line) => isThingAndItsPlace(spaces, line))) return false;
  return !isTyped || sampleColumns(fullRows).some((_, at, samples) => at > 0 && meaningOfValues(spaces, samples, at));
}

/** One usual label may be chance: "Notes, chemistry". With no rows to bear it out, the line itself has to. */
function mayBeOneName(cells: Cells): boolean {
  const others = cells.filter((cell) => !usualMeaningOf(cell));
  return others.length === cells.length - 1 && holdsForMost(others, (cell) => /^ /.test(cell) || mentionsThing(cell));
}

/** A sheet of one column is a note, but for the marks around some of its cells. */
export function withOneColumnUnquoted(lines: readonly string[]): readonly string[] {
  const cellOf = (line: string) => {
    const [cell = line, another] = line.startsWith('"') ? cellsOfLine(line, ',') : [];
    return another === undefined ? cell : line;
  };
  return namesItems(usualMeaningOf(cellOf(lines[0] ?? ''))) ? lines.map(cellOf) : lines;
}

/** What parts the cells, if the text is a sheet and not a note. */
export function findDelimiter(spaces: readonly Space[], lines: readonly string[]): string | undefined {
  const opening = lines.filter((line) => /[^\s,;]/.test(line)).slice(0, OPENING_ROWS);
  if (isOwnHeader(opening[0]?.split(',') ?? [])) return ',';
  if (opening.some((line) => MARKDOWN_RULE.test(line))) return undefined;
  const scores = DELIMITERS.map((delimiter) => {
    const rows = opening.map((line) => cellsOfLine(line, delimiter));
    const at = findUsualHeader(rows);
    const labels = countUsualLabels(rows[at] ?? []);
    if (labels === 0) return Number(rows[1]?.length === rows[0]?.length && findRowOfPlaces(spaces, rows) >= 0);
    if (rows.length === 1 && !mayBeOneName(rows[0] ?? [])) return labels;
    if (labels > 1) return labels;
    const areEven = holdsForMost(rows.slice(at + 1), ({ length }) => length === rows[at]?.length);
    return Number(areEven && !isThingAndItsPlace(spaces, opening[at]));
  });
  const best = Math.max(...scores);
  if (best) return DELIMITERS[scores.indexOf(best)];
  // Decimal commas part a sheet's rows evenly too, but into fewer cells than its semicolons do.
  const cellsBy = (delimiter: string) => opening.flatMap((line) => cellsOfLine(line, delimiter)).length;
  return ['\t', cellsBy(';') > cellsBy(',') ? ';' : ','].find((delimiter) => looksLikeRows(spaces, opening, delimiter));
}

const cellsOfMarkdownRow = (line: string) =>
  line
    .trim()
    .replace(/^\||\|$/g, '')
    .split(/(?<!\\)\|/)
    .map((cell) =>
      cell
        .split(/<br ?\/?>|<\/li>\s*(?=<li>)/)
        .map(withoutMarkup)
        .join('\n'),
    );

interface MarkdownTable {
  /** The indexes of its first line and of the one after its last. */
  start: number;
  end: number;
  hasHeader: boolean;
  rows: TableRow[];
}

export function findMarkdownTables(lines: readonly string[]): MarkdownTable[] {
  const tables: MarkdownTable[] = [];
  lines.forEach((line, at) => {
    if (!line.includes('|')) return;
    const hasHeader = MARKDOWN_RULE.test(lines[at + 1] ?? '');
    const opensGrid = () => !isBulleted(line) && isGridOfThings(lines.slice(at, at + 3).map(cellsOfMarkdownRow));
    const startsTable =
      tables.at(-1)?.end !== at &&
      (hasHeader || line.trim().startsWith('|') || countUsualLabels(line.split('|')) > 1 || opensGrid());
    if (startsTable) tables.push({ start: at, end: at, hasHeader, rows: [] });
    const table = tables.at(-1);
    if (table?.end !== at) return;
    table.end++;
    if (line !== NO_ROW && !MARKDOWN_RULE.test(line))
      table.rows.push({
        line: at + 1,
        cells: cellsOfMarkdownRow(line),
        isStruckOut: isStruckOut(line.replace(/^[\s|\d]+/, '')),
      });
  });
  return tables;
}
