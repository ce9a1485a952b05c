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
/** These often close on another line, or not at all. */
const LONE_TAGS =
  'w?br|hr|img|p|h[1-6]|[uod]l|li|d[td]|t[rdh]|table|t(?:head|body|foot)|div|span|input|center|pre|blockquote|details|summary';
/** Other words in angle brackets are the user's, unless they are closed or have a value: "Key <spare>", "Shirt <S>". */
const TAG = new RegExp(
  String.raw`<(?:\/[a-z][a-z\d]*>|(?:${LONE_TAGS})(?:\s[^<>]*)?>|([a-z][a-z\d]{0,20})(?:(?:\s[^<>=]*=[^<>]*| ?\/)>|>(?=.{0,300}<\/\1>)))`,
  'gi',
);
const STRUCK_OUT = String.raw`~~(?=\S)[^~]{1,100}(?<=\S)~~`;
/** One of several things, or words with their correction after them. A line that opens struck out is left out whole. */
const STRUCK_OUT_PART = new RegExp(
  String.raw`(?<=[,:] )${STRUCK_OUT}(?=,|$)|(?:(?<=(?:\p{L}{2}|\p{L} #?\d{1,3}|[,:)]) )|(?<=^ ?|\| ?)(?=~~\d+~~))${STRUCK_OUT}(?= [\p{L}\d×])`,
  'gu',
);
const COMMENT = /<!--(.{0,300}?)-->/g;
const LINK_TARGET = /(?<=\]\(|href=["']|\[)(?:https?:\/\/|www\.)(?:[^\s<>"'()[\]|]|'\w|\([^\s()]{0,100}\))+/g;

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
