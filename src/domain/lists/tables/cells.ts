import type { Space } from '../../records/schemas';
import type { Column } from './columns';
import type { Meaning } from './labels';

/** What is known of the table that a row stands in. */
export interface Table {
  spaces: readonly Space[];
  columns: readonly Column[];
  isExact: boolean;
  /** Whether it opens with a heading alone in its row, above rows that say more. */
  hasSections: boolean;
  /** Whether a box or a cupboard that is alone in its row heads those below. */
  hasRowsOfHolders: boolean;
  /** Whether most rows have more than a name, so that a name alone stands out. */
  saysMoreOfMost: boolean;
  /** The lines of rooms and boxes that stand among the names, with a subtotal or a remark beside them. */
  groupLines: ReadonlySet<number>;
  /** A table may start some way from the sheet's edge. */
  firstColumnAt: number;
}

/** A filled cell, with what its column says about it. */
export type Cell = Omit<Column, 'key'> & { value: string };

export const cellsMeaning = (cells: readonly Cell[], meaning: Meaning) =>
  cells.filter((cell) => cell.meaning === meaning);
