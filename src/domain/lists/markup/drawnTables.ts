import { NO_ROW } from '../tables/findTables';

const DRAWN_BAR = /[│┃║]/g;
const DRAWN_ROW = /^\s*[│┃║](?:[^│┃║]*[│┃║]){2,}\s*$/;
const RULE = /^\s*(?:\+[-=+]{3,}\+|[\u2500-\u257f]{5,})\s*$/;

const isRow = (raw = '') => raw.trimStart().startsWith('|');

/** Rewrites a table that is framed with line characters, or with plus signs and dashes, as a Markdown table. */
export function withDrawnTablesAsMarkdown(raws: readonly string[]): string[] {
  const lines = raws.map((raw) => (DRAWN_ROW.test(raw) ? raw.replace(DRAWN_BAR, '|') : raw));
  return lines.map((line, at) => (isRow(lines[at - 1]) && isRow(lines[at + 1]) && RULE.test(line) ? NO_ROW : line));
}
