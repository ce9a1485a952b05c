import type { Column } from './columns';
import { AREA_LABEL, type Cells, namesItems, PLACE_MEANINGS } from './labels';

const DITTO = /^(?:["〃”^]|''|ditto|same(?: as above)?|as above)$/i;
/** From the outside in: a new value in one ends what those after it carried down. */
const CARRIED_DOWN = [...PLACE_MEANINGS, 'category'] as const;

/**
 * Whether a column's blanks mean "as above". People who write that way start with a value and seldom write it twice
 * running, and they put the column before the names or leave most of it blank.
 */
function isWrittenOncePerGroup(values: Cells, standsBeforeNames: boolean, holdsRooms: boolean): boolean {
  const filled = values.filter(Boolean);
  const repeats = values.flatMap((value, at) => (value && value === values[at - 1] ? at : []));
  const blanksBetween = values.findLastIndex(Boolean) + 1 - filled.length;
  const areSlips = blanksBetween > repeats.length && repeats.every((at) => values[at + 1] !== '');
  if (repeats.length > 0) return standsBeforeNames && holdsRooms && !!values[0] && areSlips;
  return standsBeforeNames || (!!values[0] && filled.length > 1 && filled.length <= values.length / 2);
}

/** Changes the rows in place. */
export function fillFromAbove(rows: readonly string[][], columns: readonly Column[]): void {
  const nameAt = columns.findIndex(({ meaning }) => namesItems(meaning));
  const groupStarts = new Set<Cells>();
  const roomAt = columns.findIndex(({ meaning }) => meaning === 'space');
  const carried = new Set([
    ...columns.filter(({ label }, at) => at < roomAt && AREA_LABEL.test(label)),
    ...CARRIED_DOWN.flatMap((meaning) => columns.filter((column) => column.meaning === meaning)),
  ]);
  const [outermost] = carried;
  for (const column of carried) {
    const at = columns.indexOf(column);
    const values = rows.map((cells) => cells[at] ?? '');
    // After the names, a blank box or category is simply none.
    const holdsRooms = column === outermost && /space|place/.test(column.meaning);
    const mayCarry = at < nameAt || holdsRooms;
    const fillsBlanks = mayCarry && isWrittenOncePerGroup(values, at < nameAt, holdsRooms);
    let above = '';
    for (const cells of rows) {
      const value = cells[at] ?? '';
      if (DITTO.test(value)) cells[at] = above;
      else if (value || groupStarts.has(cells)) {
        above = value;
        groupStarts.add(cells);
      } else if (fillsBlanks && cells[nameAt]) cells[at] = above;
    }
  }
}
