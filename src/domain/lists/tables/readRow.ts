import { nameKey } from '../../text/plainText';
import { type Entry, plainEntry, type StatedFields } from '../entry';
import { refuseTooManyLines } from '../listSize';
import { withoutBullets } from '../markup/bullets';
import { withSingleSpaces } from '../markup/inline';
import { isUnitOfMeasure } from '../quantities/units';
import { splitEnumeration, subjectOf } from '../wording';
import { type Cell, cellsMeaning, type Table } from './cells';
import type { TableRow } from './findTables';
import { readGroupRow } from './groupRows';
import { isNo, isTick, isWording, type Meaning } from './labels';
import { floorOf, placeOf, withPlaceCellsWeighed } from './placeCells';

const TOTAL =
  /^(?:(?:grand|sub|estimated)[ -]?|(.{1,30}) (?:sub)?)?(?:totals?|summe)(?: (?:value|cost|items|weight|for .+))?:?$/i;

const TEMPLATE_EXAMPLE = /^\(?(?:e\.g\.?,?|example:|ex:) |\(example\)$/i;

/** Sortly and Homebox list their places among their items. */
const NO_BELONGING =
  /^(?:entry type: folder|url: \S*\/location\/[\w-]+|(?:have|own|owned): (?:n|no|false)|location: (?:sold|donated|given away)|stat(?:us|e): (?:to buy|sold|donated|given away|disposed|wish ?list|wanted))$/i;

export const textOfRow = ({ cells }: TableRow): string =>
  withSingleSpaces(cells.filter((cell) => cell.trim()).join(' · '));

/** A maker's column adds nothing to a name that has the maker in it. */
function nameOf(cells: readonly Cell[]): string {
  const [first = '', ...others] = cellsMeaning(cells, 'name').map(({ value }) => value);
  return [first, ...others.filter((other) => !`${first} `.startsWith(`${other} `))].join(' ');
}

/** With 24 beside it, "Batteries, AA" is one thing. */
function namesIn(contents: string, quantity: number): string[] {
  const names = splitEnumeration(contents.replaceAll('\n', ';'));
  return names.length === 2 && quantity > names.length ? [contents] : names;
}

/** Beside several names, a quantity counts them all. */
const withCountAsDetail = (cell: Cell): Cell => (cell.meaning === 'quantity' ? { ...cell, meaning: 'detail' } : cell);

function statedFieldsOf(cells: readonly Cell[], { columns, isExact }: Table): StatedFields {
  const valueOf = (meaning: Meaning) => cellsMeaning(cells, meaning)[0]?.value ?? '';
  const season = valueOf('seasonal');
  // 500 beside a unit of "g" is a weight, and no count, unless the weight has a column of its own.
  const hasWeight = columns.some(({ label }) => /weight|size/i.test(label));
  const unit = !hasWeight && cells.find(({ label, value }) => /^units?$/i.test(label) && isUnitOfMeasure(value));
  const quantity = unit && valueOf('quantity') ? `${valueOf('quantity')} ${unit.value}` : valueOf('quantity');
  const isDetail = ({ meaning }: Cell) =>
    meaning === 'detail' || (meaning === 'seasonal' && !isTick(season) && !/^seasonal$/i.test(season) && !isNo(season));
  return {
    quantity: quantity || (isExact ? '' : undefined),
    category: valueOf('category'),
    floor: floorOf(cells),
    seasonal: season ? !isNo(season) : undefined,
    memo: [
      ...cellsMeaning(cells, 'memo').map(({ value }) => value),
      ...cells.filter(isDetail).map(({ label, value }) => `${label}: ${value}`),
    ].join('\n'),
  };
}

/** "Kitchen total", unlike "Colgate Total". */
function isTotal({ value }: Cell): boolean {
  const [total, totalOf] = TOTAL.exec(value) ?? [];
  return total !== undefined && !subjectOf(totalOf ?? '').some(({ isBrand }) => isBrand);
}

const isNoBelonging = ({ isStruckOut }: TableRow, cells: readonly Cell[], [name = '']: readonly string[]) =>
  isStruckOut ||
  TEMPLATE_EXAMPLE.test(name) ||
  cells.some(({ label, value }) => NO_BELONGING.test(`${label}: ${value}`)) ||
  [...cells.slice(0, 1), ...cellsMeaning(cells, 'name')].some(isTotal);

/** `written` is the row as it stands in the sheet, and `values` its cells tidied and filled in from above. */
export function readRow(written: TableRow, values: readonly string[], table: Table): Entry[] {
  const { line } = written;
  const cells = withPlaceCellsWeighed(
    values.flatMap((value, at): Cell | [] =>
      value ? { label: '', meaning: 'memo', ...table.columns[at], value } : [],
    ),
  );
  const names = [
    nameOf(cells),
    ...cellsMeaning(cells, 'contents').flatMap(({ value }) =>
      namesIn(value, Number(cellsMeaning(cells, 'quantity')[0]?.value)),
    ),
  ].filter(nameKey);
  refuseTooManyLines(names.length);

  const isLeftOut = !table.isExact && isNoBelonging(written, cells, names);
  const stated = statedFieldsOf(names.length > 1 ? cells.map(withCountAsDetail) : cells, table);
  const [heading, ...remarks] = (!table.isExact && !isLeftOut && readGroupRow(written, cells, table)) || [];
  // It keeps what is left out beside it, in case the user makes it an item.
  if (heading) return [remarks.length > 0 ? { ...stated, ...heading } : heading, ...remarks];
  const fields = { ...stated, place: placeOf(cells, table), isExact: table.isExact };
  // Only a row that is one thing can be put back as that thing.
  if (names.length === 0 || (isLeftOut && (names.length > 1 || cells.slice(0, 1).some(isTotal)))) {
    const row = plainEntry(line, textOfRow(written), 'leftOut');
    const isUnused = cells.every(({ meaning, value }) => meaning === 'detail' && !isWording(value));
    return [isLeftOut || isUnused ? row : { ...row, ...fields, warning: 'This row has no name.' }];
  }
  const role = isLeftOut ? 'leftOut' : 'item';
  return names.map((name) => ({
    ...plainEntry(line, table.isExact ? name : withSingleSpaces(withoutBullets(name) || name), role),
    ...fields,
  }));
}
