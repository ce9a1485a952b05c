import { FilterXSS } from 'xss';

import { lengthOf } from './plainText';

const TAGS = 'p div br b strong i em u s strike ul ol li h1 h2 h3 blockquote'.split(' ');

/** No tag has attributes, so nothing in a post can run, link or load. */
const allowlist = new FilterXSS({
  whiteList: Object.fromEntries(TAGS.map((tag) => [tag, []])),
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style', 'title'],
});

/** A `<` that no tag name follows is text to a browser, but the allowlist would drop it with what comes after. */
const BARE_BRACKET = /<(?![a-z/!])/gi;

export const cleanHtml = (html: string): string => allowlist.process(html.replace(BARE_BRACKET, '&lt;'));

/** The characters that a reader sees in clean HTML. */
export const visibleLength = (html: string): number =>
  lengthOf(html.replace(/<[^>]*>/g, '').replace(/&(?:[a-z]{2,8}|#\d{1,7}|#x[\da-f]{1,6});/gi, '_'));
