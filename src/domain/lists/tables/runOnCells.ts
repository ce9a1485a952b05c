import type { Space } from '../../records/schemas';
import { hasSentenceWord, readsAsRemark } from '../notes/sentences';
import { mayBePlace } from '../placePaths';
import { mentionsThing } from '../wording';
import type { Column } from './columns';
import type { TableRow } from './findTables';
import { givesPlace, namesItems } from './labels';

const isOneMoreThing = (spaces: readonly Space[], text: string) =>
  mentionsThing(text) &&
  !text.includes(':') &&
  !mayBePlace(spaces, text) &&
  !hasSentenceWord(text) &&
  !readsAsRemark(text);

/** Where names have capitals, "charger is missing" is none. */
const goesOnAbout = ({ cells: [first = ''] }: TableRow, text: string) =>
  /^\p{Lu}/u.test(first) && /^\p{Ll}/u.test(text) && (readsAsRemark(text) || hasSentenceWord(text));

/**
 * A word processor copies the further lines of a row's last cell as lines of their own, with no tab. They are more things
 * in that row's place, or more of its memo.
 */
export function withRunOnCellsJoined(
  spaces: readonly Space[],
  rows: readonly TableRow[],
  columns: readonly Column[],
): TableRow[] {
  const last = columns.length - 1;
  const meaning = columns[last]?.meaning;
  const joined: TableRow[] = [];
  for (const [nth, row] of rows.entries()) {
    const above = joined.at(-1);
    const [text = ''] = row.cells;
    const headsNext = rows[nth + 1]?.cells[0] === '';
    const runsOn = last > 0 && row.cells.length === 1 && !row.followsBlankRow && !headsNext && above?.cells[last];
    if (runsOn && namesItems(meaning) && givesPlace(columns[0]?.meaning) && isOneMoreThing(spaces, text)) {
      const places = columns
        .slice(0, last)
        .map((column, at) => (givesPlace(column.meaning) ? (above.cells[at] ?? '') : ''));
      joined.push({ ...row, cells: [...places, text] });
    } else if (runsOn && meaning === 'memo' && goesOnAbout(above, text)) {
      joined[joined.length - 1] = {
        ...above,
        cells: above.cells.map((cell, at) => (at === last ? `${cell}\n${text}` : cell)),
      };
    } else joined.push(row);
  }
  return joined;
}
