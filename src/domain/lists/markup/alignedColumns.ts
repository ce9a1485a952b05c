import type { Space } from '../../records/schemas';
import { NO_ROW } from '../tables/findTables';
import { countUsualLabels } from '../tables/labels';
import { isRowOfPlaces } from '../tables/layouts';

const LONGEST_HEADER = 300;
const RULE = /^[\s=+-]*$/;

const cellsOf = (raw: string) => [...raw.matchAll(/\S+(?: \S+){0,200}/g)];

const startsOf = (raw: string) => cellsOf(raw).map(({ index }) => index);

const hasCellsAt = (starts: readonly number[], raw: string) =>
  starts.length > 0 && startsOf(raw).filter((start) => starts.includes(start)).length > 1;

/** Where a row has fewer cells than labels, one that starts exactly under a label is that label's. */
function cellsUnder(starts: readonly number[], raw: string): string[] {
  const written = cellsOf(raw);
  if (written.length >= starts.length) return written.map(([text]) => text);
  const cells: string[] = [];
  for (const { 0: text, index } of written) {
    cells[Math.max(cells.length, starts.indexOf(index))] = text;
  }
  return cells;
}

/** Rewrites columns that are lined up with spaces under usual labels or rooms as a Markdown table, line for line. */
export function withAlignedColumnsAsMarkdown(spaces: readonly Space[], raws: readonly string[]): string[] {
  let starts: number[] = [];
  return raws.map((raw, at) => {
    if (!raw.trim() && !hasCellsAt(starts, raws[at + 1] ?? '')) starts = [];
    const mayBeHeader = raw.length < LONGEST_HEADER && !raw.includes('|') && /\S {2}/.test(raw);
    const labels = mayBeHeader ? raw.trim().split(/ {2,}/) : [];
    if (
      countUsualLabels(labels) > 1 ||
      (starts.length === 0 && isRowOfPlaces(spaces, labels) && hasCellsAt(startsOf(raw), raws[at + 1] ?? ''))
    ) {
      starts = startsOf(raw);
    }
    if (starts.length === 0) return raw;
    return RULE.test(raw) ? NO_ROW : `|${cellsUnder(starts, raw).join('|')}|`;
  });
}
