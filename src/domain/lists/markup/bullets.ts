import { NEARLY_ALL } from '../wording';

const SYMBOL = String.raw`[•‣⁃·∙・»\u2190-\u21ff\u2460-\u2473\u2500-\u27bf\ue000-\uf8ff\p{Extended_Pictographic}]`;
const MARKERS = [
  String.raw`[-*+–—]{1,3}>?(?:\s+|$)|[-+–—](?=[\p{L}[])|\*(?=\p{L}[^*]*$)`,
  String.raw`[o§Øü](?:\t| {2})|o (?=\p{Lu})`,
  String.raw`\d{1,4}\)|\d{1,4}\.(?:\s|$|(?=\p{L}))|\(?[a-zA-Z]\)\s|(?:[a-z]|[ivx]{2,4})\.\s`,
  String.raw`[IVX]{1,4}\. (?![A-Z]\.)|(?:[A-Z]|[IVX]{2,4})\.\t`,
  String.raw`\[ ?[xX✓✔*~/?-]? ?\](?!\()|\([ xX]?\)|_{2,9} `,
  String.raw`${SYMBOL}[\ufe0f\u200d\p{Emoji_Modifier}]*|:[a-z_]{3,30}: `,
];
const BULLETS = new RegExp(`^(?:(?:${MARKERS.join('|')})\\s*){1,8}`, 'u');

const MARKED_NUMBER = /^\(?(\d+)(?:\)| [-–—]|:) /;
/** Before several things, "#1" is the number of their box. */
const BARE_NUMBER = /^(?!#\d[^,]*,[^,]*,)[ *#]{0,4}(\d{1,4}) /;
/** So many quantities do not count up by chance. */
const FEWEST_BARE_LINE_NUMBERS = 8;

const BOLD_NAME_AND_DASH = /^\[?\*\*.{1,400}?\*\*(?:\]\([^()]*\))? \*{0,2}[-–—]\*{0,2} /;
const FEWEST_BOLD_NAMES = 3;

export const withoutBullets = (raw: string): string => raw.trim().replace(BULLETS, '');

export const isBulleted = (raw: string): boolean => BULLETS.test(raw.trim());

/** The lines that open with such a number, and whether each is one more than the last or one less than the next. */
function findNumbers(raws: readonly string[], pattern: RegExp) {
  const found = raws.flatMap((raw, at) => (pattern.test(raw) ? { at, number: Number(pattern.exec(raw)?.[1]) } : []));
  return found.map(({ at, number }, nth) => ({
    at,
    isInOrder: number === nth + 1,
    isInRun: found[nth - 1]?.number === number - 1 || found[nth + 1]?.number === number + 1,
  }));
}

/** "(4) Candles" has a quantity, but (1), (2), (3) only number their lines. */
export function withoutLineNumbers(raws: readonly string[]): readonly string[] {
  const marked = findNumbers(raws, MARKED_NUMBER);
  if (marked.length > 2 && marked.every(({ isInOrder }) => isInOrder)) {
    return raws.map((raw) => raw.replace(MARKED_NUMBER, '- '));
  }
  const bare = findNumbers(raws, BARE_NUMBER);
  const inRun = new Set(bare.flatMap(({ at, isInRun }) => (isInRun ? at : [])));
  const countsUp = inRun.size >= Math.max(FEWEST_BARE_LINE_NUMBERS, bare.length * NEARLY_ALL);
  return countsUp ? raws.map((raw, at) => (inRun.has(at) ? raw.replace(BARE_NUMBER, '- ') : raw)) : raws;
}

/** "-20 sleeping bag" is for the cold, but beside "-tent" the hyphen in "-2 tarps" is a bullet. */
export const withHyphensSpaced = (raws: readonly string[]): readonly string[] =>
  raws.filter((raw) => /^\s*-[\p{L}\d]/u.test(raw)).length > 1
    ? raws.map((raw) => raw.replace(/^(\s*-)(?=\d)/, '$1 '))
    : raws;

/** Copied from Word, a list loses its indents, and only its bullets show the levels. */
export function withWordLevelsIndented(raws: readonly string[]): readonly string[] {
  if (!raws.some((raw) => /^[•·\uf0b7]\t/.test(raw))) return raws;
  return raws.map((raw) => raw.replace(/^o\t/, '  $&').replace(/^[§\uf0a7]\t/, '    $&'));
}

/** Several paragraphs that open with a name in bold, a dash and a sentence are a list, as if they had bullets. */
export function withBoldNamesBulleted(raws: readonly string[]): readonly string[] {
  const headsBullets = (at: number) => isBulleted(raws[at + 1] || (raws[at + 2] ?? ''));
  const names = new Set(
    raws.filter((raw, at) => BOLD_NAME_AND_DASH.test(raw) && !headsBullets(at) && /\p{Ll}[.!]/u.test(raw)),
  );
  return names.size < FEWEST_BOLD_NAMES ? raws : raws.map((raw) => (names.has(raw) ? `- ${raw}` : raw));
}
