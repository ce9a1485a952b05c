import { decodeHTMLStrict } from 'entities/lib/decode.js';

export const LINK = /(!?)\[([^[\]]{0,300})\](?:\([^()]*(?:\([^()]*\)[^()]*)?\)|\[(?:\d{0,4}|\w{1,30}-[\w-]{1,60})\])/g;
export const ADDRESS = /\b(?:https?:\/\/|www\.)[^\s<>]*[^\s<>.,;)]/g;

const PICTURE = /!\[[^[\]]{0,300}\]\([^()]*\)|!\[\[[^[\]]{0,300}\]\]/g;
/** Where a wiki's link leads, before the words that it shows. */
const WIKI_TARGET = /\[\[[^[\]|]{1,200}\\?\|/g;
/** Also where a link in reStructuredText leads. */
const FOOTNOTE = /\[\^[\w-]{1,30}\]|<sup>.{0,100}?<\/sup>| <[^<>\s]{1,300}>(?=`_)|(?<=`)__?/g;
const EMPHASIS = /(?<![\p{L}\d*_])(\*{1,3}|_{1,3}|~~|`)(?=[^\s*_])(.{0,300}?[^\s*_])\1(?![\p{L}\d])/gu;
const TAG_IN_TEXT = /<\/?(?:a|b|i|u|em|strong|sub)(?:\s[^<>]*)?>/gi;
const BARE_TAGS =
  'br|hr|p|h[1-6]|[uod]l|li|d[td]|t[rdh]|table|t(?:head|body|foot)|caption|div|span|font|center|small|big|code|pre|kbd|mark|' +
  's|del|ins|strike|sup|abbr|cite|blockquote|details|summary|figure|figcaption|section|html|head|title|body';
/** Another word in angle brackets is the user's: "Key <spare>". */
const TAG = new RegExp(
  `<(?:\\/[a-z][a-z\\d]*|[a-z][a-z\\d]*(?:\\s[^<>=]*=[^<>]*| ?\\/)|(?:${BARE_TAGS})(?:\\s[^<>]*)?)>`,
  'gi',
);
/** A line that opens struck out is left out whole, but for a number with its correction after it. */
const STRUCK_OUT_PART = /(?:(?<=[\p{L}\d,:)] ?)|(?<=^|\|) ?(?=~~\d+~~ ?\d))~~[^~]{1,100}~~/gu;
const COMMENT = /<!--(.{0,300}?)-->/g;
const LINK_TARGET = /(?<=\]\(|href=["']|\[)https?:\/\/(?:[^\s<>"'()[\]|]|\([^\s()]{0,100}\))+/g;

export const isStruckOut = (text: string): boolean => /^\s*[*[]{0,3}(?:~~|<(?:s|del|strike)>)/.test(text);

export const withSingleSpaces = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** Text without emphasis and tags. A link leaves its words, and a picture nothing. */
export function withoutMarkup(text: string): string {
  const bare = text
    .replace(PICTURE, '')
    .replace(FOOTNOTE, '')
    .replace(COMMENT, '')
    .replace(STRUCK_OUT_PART, '')
    .replace(WIKI_TARGET, '')
    .replace(LINK, '$2')
    .replace(TAG_IN_TEXT, '')
    .replace(TAG, ' ')
    .replace(EMPHASIS, '$2')
    .replace(/\*\*|\[\[|\]\]|\\(?=[-*_#.&$+~!'"()[\]|]|$)/g, '');
  return withSingleSpaces(decodeHTMLStrict(bare));
}

/** What the writer put in a line that `withoutMarkup` does not show: comments, struck-out words and links' addresses. */
export const hiddenTextsIn = (raw: string): string[] => [
  ...Array.from(raw.matchAll(COMMENT), ([, comment = '']) => comment.trim()),
  ...Array.from(raw.matchAll(STRUCK_OUT_PART), ([part]) => `Struck out: ${part.replaceAll('~', '').trim()}`),
  ...(raw.replace(PICTURE, '').match(LINK_TARGET) ?? []),
];
