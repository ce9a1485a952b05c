const SYMBOL = String.raw`[•‣⁃·∙・»\u2190-\u21ff\u2460-\u2473\u2500-\u27bf\ue000-\uf8ff\p{Extended_Pictographic}]`;
const MARKERS = [
  String.raw`[-*+–—]{1,3}>?(?:\s+|$)|[-+–—](?=[\p{L}[])|\*(?=\p{L}[^*]*$)`,
  String.raw`[o§Øü](?:\t| {2})|o (?=\p{Lu})`,
  String.raw`\d{1,4}\)|\d{1,4}\.(?:\s|$|(?=\p{L}))|\(?(?:[a-zA-Z]|[ivx]{2,4})\)\s|(?:[a-z]|[ivx]{2,4})\.\s`,
  String.raw`[IVX]{1,4}\. (?![A-Z]\.)|(?:[A-Z]|[IVX]{2,4})\.\t`,
  String.raw`\[ ?[xX✓✔*~/?-]? ?\](?!\()|\([ xX]?\)|_{2,9} `,
  String.raw`${SYMBOL}[\ufe0f\u200d\p{Emoji_Modifier}]*|:[a-z_]{3,30}: `,
];
const BULLETS = new RegExp(`^(?:(?:${MARKERS.join('|')})\\s*){1,8}`, 'u');

const BOLD_NAME_AND_DASH = /^\[?\*\*.{1,400}?\*\*(?:\]\([^()]*\))? \*{0,2}[-–—]\*{0,2} /;
const FEWEST_BOLD_NAMES = 3;

export const withoutBullets = (raw: string): string => raw.trim().replace(BULLETS, '');

export const isBulleted = (raw: string): boolean => BULLETS.test(raw.trim());

/** "-20 sleeping bag" is for the cold, but beside "-tent" the hyphen in "-2 tarps" is a bullet. */
export const withHyphensSpaced = (raws: readonly string[]): readonly string[] =>
  raws.filter((raw) => /^\s*-[\p{L}\d]/u.test(raw)).length > 1
    ? raws.map((raw) => raw.replace(/^(\s*-)(?=\d)/, '$1 '))
    : raws;

/** Several paragraphs that open with a name in bold, a dash and a sentence are a list, as if they had bullets. */
export function withBoldNamesBulleted(raws: readonly string[]): readonly string[] {
  const headsBullets = (at: number) => isBulleted(raws[at + 1] || (raws[at + 2] ?? ''));
  const names = new Set(
    raws.filter((raw, at) => BOLD_NAME_AND_DASH.test(raw) && !headsBullets(at) && /\p{Ll}[.!]/u.test(raw)),
  );
  return names.size < FEWEST_BOLD_NAMES ? raws : raws.map((raw) => (names.has(raw) ? `- ${raw}` : raw));
}

/** Whether a bullet's first character opens an emoji, which takes two. */
export const isPicture = (bullet = ''): boolean => /[\ud83c-\ud83e]/.test(bullet);
