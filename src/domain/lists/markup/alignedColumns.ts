import { countUsualLabels } from '../tables/labels';

const LONGEST_HEADER = 300;
const RULE = /^[\s=+-]*$/;

/** A row's cells: its words, each under the last label that starts before it. */
function cellsUnder(starts: readonly number[], raw: string): string[] {
  const cells = starts.map(() => '');
  const parted = raw.trim().split(/ {2,}/);
  if (parted.length === starts.length) return parted;
  for (const { 0: word, index } of raw.matchAll(/\S+/g)) {
    cells[
      Math.max(
        0,
        starts.findLastIndex((start) => start <= index + 1),
      )
    ] += ` ${word}`;
  }
  return cells;
}

/** Rewrites columns that are lined up with spaces under usual labels as a Markdown table, line for line. */
export function withAlignedColumnsAsMarkdown(raws: readonly string[]): string[] {
  let starts: number[] = [];
  return raws.map((raw) => {
    if (!raw.trim()) starts = [];
    const mayBeHeader = raw.length < LONGEST_HEADER && !raw.includes('|') && /\S {2}/.test(raw);
    if (mayBeHeader && countUsualLabels(raw.split(/ {2,}/)) > 1) {
      starts = [...raw.matchAll(/\S+(?: \S+)*/g)].map(({ index }) => index);
    }
    if (starts.length === 0) return raw;
    return RULE.test(raw) ? '|' : `|${cellsUnder(starts, raw).join('|')}|`;
  });
}
