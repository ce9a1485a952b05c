import { nameKey } from '../text/plainText';
import type { Entry } from './entry';
import { withRoomsOutOfFloors } from './floors';
import { refuseTooManyBytes, refuseTooManyLines } from './listSize';
import { withAlignedColumnsAsMarkdown } from './markup/alignedColumns';
import { withDrawnTablesAsMarkdown } from './markup/drawnTables';
import { withHiddenTextKept } from './markup/hiddenText';
import { withHtmlAsMarkdown } from './markup/html';
import { withoutReplyMarks } from './markup/messages';
import { withWikiAsMarkdown } from './markup/wikis';
import { withSoleAsideKept } from './notes/asides';
import { withLeadingCounts } from './notes/bareCounts';
import { withThingsOfHeadings } from './notes/headingThings';
import { withLetterheadLeftOut } from './notes/letterhead';
import { readNote } from './notes/readNote';
import { withRoomsAmongRooms } from './notes/roomsAmongRooms';
import { withStrayLinesLeftOut } from './notes/strayLines';
import { withTasksLeftOut } from './notes/tasks';
import { withTitleLeftOut } from './notes/title';
import { withWhereabouts } from './notes/whereabouts';
import { findOutlineTitle, isOutlineTitleAt, readOutline } from './sharing/readOutline';
import type { TableContext } from './tables/columns';
import { findDelimiter, findMarkdownTables, parseSheet, withOneColumnUnquoted } from './tables/findTables';
import { withRoomsOutOfHeaders } from './tables/layouts';
import { joinRead, readTable } from './tables/readTable';
import type { ReadEntries } from './tables/readUnderHeader';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

/** What people write in a place that holds nothing. An "Empty box" is a thing to own. */
const SAYS_NOTHING_IS_THERE =
  /^[([]?(?:empty(?: drawer| shelf| slot)?|nothing(?: yet| here)?|none|n\/a|tb[cd]|[.…?]+|<[^<>]*>)[)\].]?$/i;

const withPlaceholderLeftOut = (entry: Entry): Entry =>
  entry.role === 'item' && !entry.isExact && SAYS_NOTHING_IS_THERE.test(entry.text)
    ? { ...entry, role: 'leftOut' }
    : entry;

export const linesOf = (text: string): string[] => text.split(LINE_BREAK);

export const filledLinesOf = (text: string): string[] => linesOf(text).flatMap((line) => line.trim() || []);

export const withLineReplaced = (text: string, line: number, replacement: string): string =>
  linesOf(text)
    .map((raw, at) => (at + 1 === line ? replacement : raw))
    .join('\n');

const AS_MARKDOWN: ((raws: readonly string[]) => readonly string[])[] = [
  withWikiAsMarkdown,
  withHtmlAsMarkdown,
  withDrawnTablesAsMarkdown,
];

/** What only shows in the note as a whole, in the order in which it is looked for. */
const REVIEWS: ((entries: readonly Entry[]) => readonly Entry[])[] = [
  withTitleLeftOut,
  withLetterheadLeftOut,
  withSoleAsideKept,
  withTasksLeftOut,
  withStrayLinesLeftOut,
  withLeadingCounts,
  withRoomsAmongRooms,
  withThingsOfHeadings,
];

function readNoteWithTables(written: readonly string[], context: TableContext): ReadEntries {
  refuseTooManyLines(written.filter((line) => line.trim()).length);
  const lines = withAlignedColumnsAsMarkdown(
    context.spaces,
    AS_MARKDOWN.reduce((raws, rewrite) => rewrite(raws), written),
  );
  const tables = findMarkdownTables(lines);
  const noteBefore = (nth: number) => {
    const start = tables[nth - 1]?.end ?? 0;
    const raws = lines.slice(start, tables[nth]?.start);
    return {
      entries: readNote(context.spaces, raws, start + 1, { isBeside: tables.length > 0, leadsTo: nth < tables.length }),
      columns: [],
    };
  };
  const { entries, columns } = joinRead([
    ...tables.flatMap(({ rows, hasHeader }, nth) => [noteBefore(nth), readTable(rows, context, hasHeader)]),
    noteBefore(tables.length),
  ]);
  const reviewed = REVIEWS.reduce((read, review) => review(read), entries);
  return { entries: withHiddenTextKept(written, withWhereabouts(context.spaces, reviewed)), columns };
}

function readOutlineOrNote(written: readonly string[], context: TableContext): ReadEntries {
  const lines = withOneColumnUnquoted(withoutReplyMarks(written));
  const titleAt = findOutlineTitle(lines);
  return titleAt < 0
    ? readNoteWithTables(lines, context)
    : { entries: readOutline(context.spaces, lines, titleAt), columns: [] };
}

function readByKind(text: string, context: TableContext): ReadEntries {
  const written = linesOf(text);
  const delimiter = isOutlineTitleAt(written, 0) ? undefined : findDelimiter(context.spaces, written);
  if (!delimiter) return readOutlineOrNote(written, context);
  const rows = parseSheet(text.replace(/\r\n?/g, '\n'), delimiter);
  refuseTooManyLines(rows.length - 1);
  return readTable(withRoomsOutOfHeaders(context.spaces, rows), context);
}

function readAnew(text: string, context: TableContext): ReadEntries {
  refuseTooManyBytes(text);
  const { entries, columns } = readByKind(text.replace(/^\ufeff/, ''), context);
  // One line may hold many items.
  refuseTooManyLines(entries.filter(({ role }) => role === 'item').length);
  return {
    entries: withRoomsOutOfFloors(
      context.spaces,
      entries.filter((entry) => nameKey(entry.text)).map(withPlaceholderLeftOut),
    ),
    columns: [...new Map(columns.map((column) => [column.key, column])).values()],
  };
}

let last: (TableContext & { text: string; read: ReadEntries }) | undefined;

/** Reads a note, a sheet or a shared outline, or refuses one that is too long. Each correction asks for the last again. */
export function readEntries(text: string, { spaces, meanings }: TableContext): ReadEntries {
  if (last?.text !== text || last.spaces !== spaces || last.meanings !== meanings) {
    last = { text, spaces, meanings, read: readAnew(text, { spaces, meanings }) };
  }
  return last.read;
}
