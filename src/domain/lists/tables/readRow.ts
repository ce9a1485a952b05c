import type { Space } from '../../records/schemas';
import { capitalized, nameKey } from '../../text/plainText';
import { mentionsContainerOrSpot, namesContainer, namesPartOfRoom, namesPosition } from '../containerNames';
import { type Entry, type PlacePath, plainEntry, type StatedFields } from '../entry';
import { withoutBullets } from '../markup/bullets';
import { withSingleSpaces } from '../markup/inline';
import {
  isSurelyPlace,
  isTopicInCapitals,
  mayBeRoom,
  namesOneThing,
  namesSpace,
  namesSpaceAndNoBox,
  namesTopic,
  spaceCalled,
} from '../placeNames';
import { roleOfHeading, splitPath } from '../placePaths';
import { isUnitOfMeasure } from '../quantities/units';
import { roomOfSpot } from '../roomsOfSpots';
import { mentionsThing, splitEnumeration, subjectOf } from '../wording';
import type { Column } from './columns';
import type { TableRow } from './findTables';
import { isNo, isTick, type Meaning, namesItems, NUMBER_LABEL, PLACE_MEANINGS, usualMeaningOf } from './labels';

interface Table {
  spaces: readonly Space[];
  columns: readonly Column[];
  isExact: boolean;
  /** Whether it opens with a heading alone in its row, above rows that say more. */
  hasSections: boolean;
  /** Whether most rows have more than a name, so that a name alone stands out. */
  saysMoreOfMost: boolean;
}

const TOTAL =
  /^(?:(?:grand|sub|estimated)[ -]?|(.{1,30}) (?:sub)?)?(?:totals?|summe)(?: (?:value|cost|items|weight|for .+))?:?$/i;

const TEMPLATE_EXAMPLE = /^\(?(?:e\.g\.?,?|example:|ex:) |\(example\)$/i;

/** Sortly lists its folders among its items. */
const NO_BELONGING =
  /^(?:entry type: folder|(?:have|own|owned): (?:n|no|false)|stat(?:us|e): (?:to buy|sold|donated|given away|disposed|wish ?list|wanted))$/i;

/** A filled cell, with what its column says about it. */
type Cell = Omit<Column, 'key'> & { value: string };

const cellsMeaning = (cells: readonly Cell[], meaning: Meaning) => cells.filter((cell) => cell.meaning === meaning);

export const textOfRow = ({ cells }: TableRow): string =>
  withSingleSpaces(cells.filter((cell) => cell.trim()).join(' · '));

/** A 3 under "Box no.", or under no word for a place, is "Box 3". */
function placeNameIn({ label, value }: Cell): string {
  if (!/^#?\d+$/.test(value)) return withSingleSpaces(value).replace(/(?<=\p{L}{3})\.$/u, '');
  const namesPlace = usualMeaningOf(label) && !NUMBER_LABEL.test(label);
  const [holder = ''] = label.replace(/^(?:which|in) /i, '').split(/(?<!^storage|^moving)[ #/]/i);
  return `${namesPlace ? capitalized(holder) : 'Box'} ${value}`;
}

/** "A3", "Blue bowl" and "Top left" are in a room, where "Lakeside", "Front door" and "Dad's car" may be one. */
const isTooSmallForRoom = (spaces: readonly Space[], name: string) =>
  /\d/.test(name) ||
  (!mayBeRoom(name) &&
    (mentionsContainerOrSpot(name) ||
      namesPosition(name) ||
      (namesPartOfRoom(name) && !/door$/i.test(name)) ||
      namesOneThing(name) ||
      !!roomOfSpot(spaces, name)));

/** "In the garage" is the garage, where "In use" and "In the top drawer" stay as written. */
function withoutInBeforeRoom(spaces: readonly Space[], name: string): string {
  const [, room] = /^in (?:the |our )?(.+)/i.exec(name) ?? [];
  return room && !spaceCalled(spaces, name) && (namesSpace(spaces, room) || mayBeRoom(room)) ? capitalized(room) : name;
}

function placeOf(cells: readonly Cell[], { spaces, columns, isExact }: Table): PlacePath {
  const placeCells = PLACE_MEANINGS.flatMap((meaning) => cellsMeaning(cells, meaning));
  const written = placeCells.flatMap((cell) => (isExact ? cell.value : splitPath(spaces, placeNameIn(cell))));
  const names = isExact
    ? written
    : [...new Set(written.map((name, at) => (at ? name : withoutInBeforeRoom(spaces, name))))];
  const [meaning, first = ''] = [placeCells[0]?.meaning, names[0]];
  const isPath = names.length > placeCells.length;
  if (meaning === 'space' || ((meaning === 'place' || isPath) && namesSpaceAndNoBox(spaces, first))) {
    return { names, startsWith: 'space' };
  }
  const isSpot = namesContainer(first) || (names.length === 1 && isTooSmallForRoom(spaces, first));
  const mayBeSpace = meaning === 'place' && !isSpot && !columns.some((column) => column.meaning === 'space');
  return { names, startsWith: mayBeSpace ? 'either' : 'container' };
}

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
    seasonal: season ? !isNo(season) : undefined,
    memo: [
      ...cellsMeaning(cells, 'memo').map(({ value }) => value),
      ...cells.filter(isDetail).map(({ label, value }) => `${label}: ${value}`),
    ].join('\n'),
  };
}

/** A cell alone in its row heads the rows below, unless it is just an item with nothing more said about it. */
function isSection({ meaning, value }: Cell, row: TableRow, { spaces, hasSections, saysMoreOfMost }: Table): boolean {
  if (!namesItems(meaning)) return !!row.cells[0]?.trim() && /\p{L}/u.test(value);
  if ((hasSections || row.followsBlankRow) && namesTopic(value)) return true;
  return (
    value.endsWith(':') ||
    isSurelyPlace(spaces, value) ||
    (isTopicInCapitals(value) && (saysMoreOfMost || mentionsThing(value)))
  );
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
  const cells = values.flatMap((value, at): Cell | [] =>
    value ? { label: '', meaning: 'memo', ...table.columns[at], value } : [],
  );
  const [first] = cells;
  const names = [
    cellsMeaning(cells, 'name')
      .map(({ value }) => value)
      .join(' '),
    ...cellsMeaning(cells, 'contents').flatMap(({ value }) => splitEnumeration(value.replaceAll('\n', ';'))),
  ].filter(nameKey);

  const isLeftOut = !table.isExact && isNoBelonging(written, cells, names);
  const isAlone = first && cells.length === 1 && table.columns.length > 1;
  if (isAlone && !table.isExact && !isLeftOut && isSection(first, written, table)) {
    const heading = placeNameIn(first).replace(/:$/, '');
    return [plainEntry(line, heading, first.meaning === 'space' ? 'space' : roleOfHeading(table.spaces, heading))];
  }
  const fields = { ...statedFieldsOf(cells, table), place: placeOf(cells, table), isExact: table.isExact };
  // Only a row that is one thing can be put back as that thing.
  if (names.length === 0 || (isLeftOut && (names.length > 1 || cells.slice(0, 1).some(isTotal)))) {
    const row = plainEntry(line, textOfRow(written), 'leftOut');
    return [isLeftOut ? row : { ...row, ...fields, warning: 'This row has no name.' }];
  }
  const role = isLeftOut ? 'leftOut' : 'item';
  return names.map((name) => ({
    ...plainEntry(line, table.isExact ? name : withSingleSpaces(withoutBullets(name) || name), role),
    ...fields,
  }));
}
