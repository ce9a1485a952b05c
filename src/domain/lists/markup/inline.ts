import { decodeHTMLStrict } from 'entities/lib/decode.js';

export const LINK = /(!?)\[([^[\]]{0,300})\](?:\([^()]*(?:\([^()]*\)[^()]*)?\)|\[(?:\d{0,4}|\w{1,30}-[\w-]{1,60})\])/g;
export const ADDRESS = /\b(?:https?:\/\/|www\.)[^\s<>]*[^\s<>.,;)]/g;

const PICTURE = /!\[[^[\]]{0,300}\]\([^()]*\)|!\[\[[^[\]]{0,300}\]\]/g;
/** Where a wiki's link leads, before the words that it shows. */
const WIKI_TARGET = /\[\[[^[\]|]{1,200}\\?\|/g;
/** Also a comment, and where a link in reStructuredText leads. */
const FOOTNOTE = /\[\^[\w-]{1,30}\]|<sup>.{0,100}?<\/sup>|<!--.{0,300}?-->| <[^<>\s]{1,300}>(?=`_)|(?<=`)__?/g;
const EMPHASIS = /(?<![\p{L}\d*_])(\*{1,3}|_{1,3}|~~|`)(?=[^\s*_])(.{0,300}?[^\s*_])\1(?![\p{L}\d])/gu;
const TAG_IN_TEXT = /<\/?(?:a|b|i|u|em|strong|sub)(?:\s[^<>]*)?>/gi;
const TAG = /<\/?[a-z][a-z\d]*(?:\s[^<>]*)?\/?>/gi;

export const isStruckOut = (text: string): boolean => /^\s*[*[]{0,3}(?:~~|<(?:s|del|strike)>)/.test(text);

export const withSingleSpaces = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** Text without emphasis and tags. A link leaves its words, and a picture nothing. */
export function withoutMarkup(text: string): string {
  const bare = text
    .replace(PICTURE, '')
    .replace(FOOTNOTE, '')
    .replace(WIKI_TARGET, '')
    .replace(LINK, '$2')
    .replace(TAG_IN_TEXT, '')
    .replace(TAG, ' ')
    .replace(EMPHASIS, '$2')
    .replace(/\*\*|\[\[|\]\]|\\(?=[-*_#.&$+~!'"()[\]|]|$)/g, '');
  return withSingleSpaces(decodeHTMLStrict(bare));
}
