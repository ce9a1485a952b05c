import { NO_ROW } from '../tables/findTables';

const HEADING = /^\s*<h([1-6])\b[^<>]*>/i;
/** A link within the site is its menu. */
const LIST_ITEM = /^\s*(?:<[uo]l\b[^<>]*>|<\/li>)?<li\b[^<>]*>(?!\s*<a (?![^<>]*"http))/i;
const ANCHOR = /<a [^<>]{0,300}?href="([^"()]{0,500})"[^<>]{0,300}>([^<>[\]]{1,300})<\/a>/gi;
const BETWEEN_ROWS = /^(?:<\/?t(?:head|body|foot)>){0,2}$/i;
const MOST_LINES_IN_ROW = 50;
const DEEPEST_LIST = 10;

const countOf = (pattern: RegExp, text: string) => text.split(pattern).length - 1;

/** A table's row comes to stand on the line that opens it, however many it took. */
function withRowsAsMarkdown(raws: readonly string[]): string[] {
  const lines = [...raws];
  let isInTable = false;
  lines.forEach((raw, start) => {
    isInTable &&= !/<\/table/i.test(raw);
    if (isInTable && BETWEEN_ROWS.test(raw.trim())) lines[start] = NO_ROW;
    if (!/^\s*<tr\b/i.test(raw)) return;
    const following = lines.slice(start, start + MOST_LINES_IN_ROW);
    const length = following.findIndex((line) => /<\/tr/i.test(line)) + 1 || 1;
    const row = following.slice(0, length).join('\n');
    // A row around whole lists only lays out the page.
    if (/\n\s*(?:[#*-]+ |<li)/.test(row) || !/<\/t[dh]>/i.test(row)) return void (isInTable = false);
    lines.fill(NO_ROW, start, start + length);
    lines[start] = `|${row.replace(/<\/t[dh]>(?:\s*<\/tr>)?/gi, '|')}`;
    isInTable = true;
  });
  return lines;
}

/** Rewrites HTML's headings, lists and tables as Markdown, line for line. */
export function withHtmlAsMarkdown(raws: readonly string[]): string[] {
  let openLists = 0;
  return withRowsAsMarkdown(raws).map((raw) => {
    if (!raw.includes('<')) return raw;
    const indentation = '  '.repeat(Math.min(Math.max(0, openLists - 1), DEEPEST_LIST));
    openLists += countOf(/<[uo]l\b/i, raw) - countOf(/<\/[uo]l>/i, raw);
    if (LIST_ITEM.test(raw)) return raw.replace(LIST_ITEM, `${indentation}- `).replace(ANCHOR, '[$2]($1)');
    return raw.replace(HEADING, (_, level) => `${'#'.repeat(Number(level))} `);
  });
}
