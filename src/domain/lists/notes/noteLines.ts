import { LIMITS } from '../../records/limits';
import { nameKey } from '../../text/plainText';
import { RANKS } from '../entry';
import { withBoldNamesBulleted, withHyphensSpaced, withoutBullets } from '../markup/bullets';
import { lengthOfFrontMatter } from '../markup/frontMatter';
import { isStruckOut, withoutMarkup, withSingleSpaces } from '../markup/inline';
import { withOutlineNumbersIndented, withWordLevelsIndented } from '../markup/levels';
import { findLinkedThings, isOnlyLinks } from '../markup/links';
import { withoutChatMarks } from '../markup/messages';
import { withBoxesNumbered, withoutLineLetters, withoutLineNumbers } from '../markup/numbering';
import { holdsForMost } from '../wording';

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

/** With no bullet, and no mark of a heading. */
export const isBare = ({ rank, endsInColon }: NoteLine): boolean => rank === RANKS.plain && !endsInColon;

/** Marks whose sense only the whole note shows. */
const REWRITES_OF_MARKS = [
  withoutChatMarks,
  withWordLevelsIndented,
  withOutlineNumbersIndented,
  withBoxesNumbered,
  withoutLineNumbers,
  withoutLineLetters,
  withHyphensSpaced,
  withBoldNamesBulleted,
];

const TAB_WIDTH = 4;
/** An editor breaks lines at about this length or more. */
const WRAPPED_LENGTH = 65;

const BULLET_OF_HEADING = /^[-*] (?=#{1,6} )/;
const HASHES = /^(?:#{2,6}|#(?!\d))\s*/;
/** Closing hashes, or an anchor. */
const HEADING_END = / #{1,6}$|#{2,6}$| \{#[^{}]*\}$/;
const BOLD_LINE = /^(\*\*|__|={2,6})[^*_=]+\1:?$|^(~|\*{3,5}) [^~*]+ \2$|^-{2,9}[^-]+-{2,9}$|^\[[^\]]{2,}\]$/;
const ITALIC_NOTE = /^([*_])(?:[^\s*_]+ ){4,}[^\s*_]+\1$/;
/** HTML, a quotation, a template's or LaTeX's code, an outliner's property, or what a footnote's mark means. */
const NO_TEXT_OF_THE_LIST = /^(?:<[a-z/!]|> |\{[{%:]|\\[a-z]{3}|[\w-]+:: |\*+ ?= |\[\^?[\w-]+\]: )/i;
const DRAWN_RULE = /^(?:[-–—_=*~^#+|>\s\u2500-\u257f]*|`{3}\w*)$/;
const UNDERLINES = '=-~^*_';
const UNDERLINE = /^([=~^*_-])\1{2,}\s*$/;
/** A name in bold or as a link, with a sentence hard upon it. */
const NAME_BEFORE_SENTENCE =
  /^(\*\*[^*]{1,80}[^*:]\*\*|\[[^[\]]{1,80}\]\([^()]*\))[.,]? (?=\p{Lu}\p{Ll}* (?:\p{Ll}\S* ){3})/u;
/** Outside the link, a number is no part of the product's name. */
const COUNT_BEFORE_LINK = /^(\d{1,2}) (?=\[\p{Lu}[^[\]]{1,100}\]\()/u;
/** "Bin 2- hats, maps", unlike "two- and three-pin plugs". */
const HYPHEN_AS_DASH = /(?<=\p{L}|\p{L} #?\d{1,3}\)?)- (?!and |or |to )(?=[^,]{1,60},)/u;
const LINE_BREAK_AT_END = /(?:<br ?\/?>|[\\)*]| {2})$/;

function readMarks(raw: string, isLinkedThing: boolean): Omit<NoteLine, 'line' | 'opensParagraph'> {
  const trimmed = raw.trim().replace(BULLET_OF_HEADING, '');
  const level = HASHES.exec(trimmed)?.[0].trim().length ?? 0;
  const isBold = BOLD_LINE.test(trimmed);
  const unframed = isBold ? trimmed.replace(/^[-*_=~[]+|[-*_=~\]]{1,9}(?=:?$)/g, '') : trimmed;
  const body = withoutBullets(level ? trimmed.replace(HASHES, '').replace(HEADING_END, '') : unframed);
  const rank = level || (isBold ? RANKS.prominent : body === trimmed ? RANKS.plain : RANKS.bulleted);
  // A number after a tab or a wide gap is a second cell, even where the other lines have none.
  const text = withoutMarkup(
    body
      .replace(NAME_BEFORE_SENTENCE, '$1 - ')
      .replace(COUNT_BEFORE_LINK, '$1 × ')
      .replace(HYPHEN_AS_DASH, ' - ')
      .replace(/(?:\t ?| {3})[x×]?(?=\d[\d.,]{0,9}$)/, ' ×'),
  );
  const indentation = raw.slice(0, raw.length - raw.trimStart().length);
  return {
    text: text.replace(/ ?[:：]$| [-–—]$/, '') || withSingleSpaces(body),
    indent: level ? 0 : indentation.replaceAll('\t', ' '.repeat(TAB_WIDTH)).length,
    rank,
    bullet: rank === RANKS.bulleted ? trimmed.charAt(0).replace(/\d/, '1') : '',
    endsInColon: /[:：]$/.test(text),
    isMarkup:
      !text ||
      NO_TEXT_OF_THE_LIST.test(trimmed) ||
      isStruckOut(body) ||
      ITALIC_NOTE.test(trimmed) ||
      isOnlyLinks(body, rank !== RANKS.plain || isLinkedThing),
  };
}

/** One space is a slip, unless the note is laid out with it: most lines have it, under several that do not. */
function withNarrowIndentsWidened(lines: NoteLine[]): NoteLine[] {
  const stepsIn = lines.filter(
    ({ indent, bullet }, at) => indent === 1 && bullet !== '1' && lines[at - 1]?.indent === 0,
  );
  const isLayout = stepsIn.length > 1 && holdsForMost(lines, ({ indent }) => indent > 0);
  return isLayout ? lines.map((line) => ({ ...line, indent: 2 * line.indent })) : lines;
}

/** What joins a line to the bullet that it continues: a space where an editor wrapped it, or a dash before a remark. */
function jointBetween(bullet: NoteLine, line: NoteLine, rawAbove: string): string | undefined {
  if (bullet.rank !== RANKS.bulleted || line.rank === RANKS.bulleted) return undefined;
  const isIndented = line.indent > bullet.indent;
  const isSentence = /^\p{Lu}.* .*[.!]$/u.test(line.text.slice(0, LIMITS.memo));
  if (isIndented && isSentence && LINE_BREAK_AT_END.test(rawAbove.slice(-10))) return ' - ';
  const runsOn = isIndented || (/^\p{Ll}/u.test(line.text) && line.rank === RANKS.plain && !line.endsInColon);
  return runsOn && Math.max(rawAbove.length, isIndented ? bullet.text.length : 0) >= WRAPPED_LENGTH ? ' ' : undefined;
}

/** The lines that say something, without their marks. A bullet that an editor has wrapped is joined up again. */
export function readNoteLines(raws: readonly string[], firstLine: number): NoteLine[] {
  const frontMatter = firstLine === 1 ? lengthOfFrontMatter(raws) : 0;
  const linkedThings = findLinkedThings(raws);
  const lines: NoteLine[] = [];
  let opensParagraph = true;
  let isInHiddenHtml = false;
  REWRITES_OF_MARKS.reduce((written, rewrite) => rewrite(written), raws).forEach((raw, at) => {
    if (!raw.trim()) return void (opensParagraph = true);
    const previous = opensParagraph ? undefined : lines.at(-1);
    const line = { ...readMarks(raw, linkedThings.has(raw)), line: firstLine + at, opensParagraph };
    isInHiddenHtml ||= /^\s*<(?:!--|style|script)/.test(raw);
    line.isMarkup ||= isInHiddenHtml || at < frontMatter;
    isInHiddenHtml &&= !/-->|<\/(?:style|script)/.test(raw);
    opensParagraph = DRAWN_RULE.test(raw.trim()) || !nameKey(line.text);

    const joint = previous && !opensParagraph && jointBetween(previous, line, raws[at - 1] ?? '');
    if (UNDERLINE.test(raw) && previous?.opensParagraph && previous.rank === RANKS.plain) {
      previous.rank = UNDERLINES.indexOf(raw.charAt(0)) + 1;
    } else if (joint) previous.text += joint + line.text;
    else if (!opensParagraph) lines.push(line);
  });
  return withNarrowIndentsWidened(lines);
}
