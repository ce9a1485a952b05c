import { nameKey } from '../../text/plainText';
import { RANKS } from '../entry';
import { holdsForMost, mentionsThing } from '../wording';

/** A line of a note, with what its marks said about it. */
export interface NoteLine {
  line: number;
  text: string;
  indent: number;
  rank: number;
  /** The first character of its bullet, the same for all numbers. */
  bullet: string;
  endsInColon: boolean;
  opensParagraph: boolean;
  /** Front matter, a quotation, a comment, a struck-out line, a note in italics, or nothing but links or HTML. */
  isMarkup: boolean;
}

const TAB_WIDTH = 4;
/** An editor breaks lines at about this length or more. */
const WRAPPED_LENGTH = 65;

const SYMBOL = String.raw`[•‣⁃·∙・»\u2190-\u21ff\u2460-\u2473\u2500-\u27bf\ue000-\uf8ff\p{Extended_Pictographic}]`;
const MARKERS = [
  String.raw`[-*+–—]{1,3}>?(?:\s+|$)|[-+–—](?=[\p{L}[])|\*(?=\p{L}[^*]*$)`,
  String.raw`[o§Øü](?:\t| {2})|o (?=\p{Lu})`,
  String.raw`\d{1,4}\)|\d{1,4}\.(?:\s|$|(?=\p{L}))|\(?[a-zA-Z]\)\s|(?:[a-z]|[ivx]{2,4})\.\s`,
  String.raw`[IVX]{1,4}\. (?![A-Z]\.)|(?:[A-Z]|[IVX]{2,4})\.\t`,
  String.raw`\[ ?[xX✓✔*~/-]? ?\](?!\()|\([ xX]?\)`,
  String.raw`${SYMBOL}[\ufe0f\u200d\p{Emoji_Modifier}]*`,
];
const BULLETS = new RegExp(`^(?:(?:${MARKERS.join('|')})\\s*){1,8}`, 'u');
const LEADING_NUMBER = /^\(?(\d+)(?:\)| [-–—]) /;
/** What a chat puts before each copied message: "[12/03/2024, 18:02] Sender: ". */
const CHAT_STAMP = /^(?:\[[\d\s/.,:apm-]{12,28}\]|[\d/.]{6,10},? \d\d?:\d\d(?:\s[ap]m)? -) [^:]{1,40}: /i;
const HTML_BULLET = /^<li>(?!\s*<a )/i;
const HTML_HEADING = /^<h([1-6])\b[^<>]*>/i;
const BULLET_OF_HEADING = /^[-*] (?=#{1,6} )/;
const HASHES = /^(?:#{2,6}|#(?!\d))\s*/;
/** Closing hashes, or an anchor. */
const HEADING_END = / #{1,6}$|#{2,6}$| \{#[^{}]*\}$/;
const BOLD_LINE = /^(\*\*|__|={2,6})[^*_=]+\1:?$|^-{2,9}[^-]+-{2,9}$|^\[[^\]]{2,}\]$/;
const ITALIC_NOTE = /^([*_])(?:[^\s*_]+ ){4,}[^\s*_]+\1$/;
const EMPHASIS = /(?<![\p{L}\d*_])(\*{1,3}|_{1,3}|~~|`)(?=[^\s*_])(.{0,300}?[^\s*_])\1(?![\p{L}\d])/gu;
const LINK = /(!?)\[([^[\]]{0,300})\]\([^()]*(?:\([^()]*\)[^()]*)?\)/g;
const ADDRESS = /\b(?:https?:\/\/|www\.)\S+/g;
const TAG = /<sup>.{0,100}?<\/sup>|<\/?[a-z][a-z\d]*(?:\s[^<>]*)?\/?>/gi;
const DRAWN_RULE = /^(?:[-–—_=*~#+|\s\u2500-\u257f]*|`{3}\w*)$/;
const UNDERLINE = /^(?:={3,}|-{3,})\s*$/;

export const withSingleSpaces = (text: string): string => text.replace(/\s+/g, ' ').trim();

export const withoutBullets = (raw: string): string => raw.trim().replace(BULLETS, '');

export const isBulleted = (raw: string): boolean => BULLETS.test(raw.trim());

/** Text without emphasis and tags. A link leaves its words, and a picture nothing. */
export const withoutMarkup = (text: string): string =>
  withSingleSpaces(
    text
      .replace(LINK, (_, isPicture: string, words: string) => (isPicture ? '' : words))
      .replace(TAG, ' ')
      .replace(EMPHASIS, '$2')
      .replace(/\*\*|\[\[|\]\]|\\(?=[-*_#.&()[\]|])/g, '')
      .replace(/&(amp|nbsp);/g, (_, name) => (name === 'amp' ? '&' : ' ')),
  );

/** How many lines at the top are YAML or TOML between two fences. */
function lengthOfFrontMatter(raws: readonly string[]): number {
  const [fence = '', first = ''] = [raws[0], raws[1] || raws[2]];
  if (!/^(?:---|\+\+\+)\s*$/.test(fence) || !/^(?:[\w-]+ ?[:=]|\{)/.test(first)) return 0;
  return raws.findIndex((raw, at) => at > 0 && raw.trim() === fence.trim()) + 1;
}

/** A bulleted link to a shop names a thing, but one into the document is its table of contents. */
function isOnlyLinks(body: string, isListed: boolean): boolean {
  const rest = body.replace(LINK, isListed && !body.includes('](#') ? '$2' : '').replace(ADDRESS, '');
  return rest !== body && (!/\p{L}/u.test(rest) || (!isListed && (/\||: *$/.test(rest) || !mentionsThing(rest))));
}

function readMarks(raw: string): Omit<NoteLine, 'line' | 'opensParagraph'> {
  const hashed = raw.trim().replace(HTML_HEADING, (_, level) => `${'#'.repeat(Number(level))} `);
  const trimmed = hashed.replace(CHAT_STAMP, '').replace(BULLET_OF_HEADING, '').replace(HTML_BULLET, '- ');
  const level = HASHES.exec(trimmed)?.[0].trim().length ?? 0;
  const isBold = BOLD_LINE.test(trimmed);
  const unframed = isBold ? trimmed.replace(/^[-*_=[]+|[-*_=\]]{1,9}(?=:?$)/g, '') : trimmed;
  const body = withoutBullets(level ? trimmed.replace(HASHES, '').replace(HEADING_END, '') : unframed);
  const rank = level || (isBold ? RANKS.prominent : body === trimmed ? RANKS.plain : RANKS.bulleted);
  // A number after a tab is a second cell, even where the other lines have none.
  const text = withoutMarkup(body.replace(/\t ?[x×]?(?=\d[\d.,]{0,9}$)/, ' ×'));
  const indentation = raw.slice(0, raw.length - raw.trimStart().length);
  return {
    text: text.replace(/ ?[:：]$/, '') || withSingleSpaces(body),
    indent: level ? 0 : indentation.replaceAll('\t', ' '.repeat(TAB_WIDTH)).length,
    rank,
    bullet: rank === RANKS.bulleted ? trimmed.charAt(0).replace(/\d/, '1') : '',
    endsInColon: /[:：]$/.test(text),
    isMarkup:
      !text ||
      /^(?:<[a-z/!]|> |\{[{%:]|\\[a-z]{3})/i.test(trimmed) ||
      body.startsWith('~~') ||
      ITALIC_NOTE.test(trimmed) ||
      isOnlyLinks(body, rank !== RANKS.plain),
  };
}

/** "(4) Candles" has a quantity, but (1), (2), (3) only number their lines. */
function withoutLineNumbers(raws: readonly string[]): readonly string[] {
  const numbers = raws.flatMap((raw) => LEADING_NUMBER.exec(raw)?.[1] ?? []);
  const countsUp = numbers.length > 2 && numbers.every((number, at) => Number(number) === at + 1);
  return countsUp ? raws.map((raw) => raw.replace(LEADING_NUMBER, '- ')) : raws;
}

/** One space is a slip, unless the note is laid out with it: most lines have it, under several that do not. */
function withNarrowIndentsWidened(lines: NoteLine[]): NoteLine[] {
  const stepsIn = lines.filter(
    ({ indent, bullet }, at) => indent === 1 && bullet !== '1' && lines[at - 1]?.indent === 0,
  );
  const isLayout = stepsIn.length > 1 && holdsForMost(lines, ({ indent }) => indent > 0);
  return isLayout ? lines.map((line) => ({ ...line, indent: 2 * line.indent })) : lines;
}

/** The lines that say something, without their marks. A bullet that an editor has wrapped is joined up again. */
export function readNoteLines(raws: readonly string[], firstLine: number): NoteLine[] {
  const frontMatter = firstLine === 1 ? lengthOfFrontMatter(raws) : 0;
  const lines: NoteLine[] = [];
  let opensParagraph = true;
  let isInHiddenHtml = false;
  withoutLineNumbers(raws).forEach((raw, at) => {
    if (!raw.trim()) return void (opensParagraph = true);
    const previous = opensParagraph ? undefined : lines.at(-1);
    const line = { ...readMarks(raw), line: firstLine + at, opensParagraph };
    isInHiddenHtml ||= /^\s*<(?:!--|style|script)/.test(raw);
    line.isMarkup ||= isInHiddenHtml || at < frontMatter;
    isInHiddenHtml &&= !/-->|<\/(?:style|script)/.test(raw);
    opensParagraph = DRAWN_RULE.test(raw.trim()) || !nameKey(line.text);

    const isWrapped = previous?.rank === RANKS.bulleted && (raws[at - 1]?.length ?? 0) >= WRAPPED_LENGTH;
    if (UNDERLINE.test(raw) && previous?.opensParagraph && previous.rank === RANKS.plain) {
      previous.rank = raw.startsWith('=') ? 1 : 2;
    } else if (
      !opensParagraph &&
      isWrapped &&
      line.rank !== RANKS.bulleted &&
      (line.indent > previous.indent || /^\p{Ll}.*[^:]$/u.test(raw))
    ) {
      previous.text += ` ${line.text}`;
    } else if (!opensParagraph) lines.push(line);
  });
  return withNarrowIndentsWidened(lines);
}
