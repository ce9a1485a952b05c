import { mentionsThing } from '../wording';
import { ADDRESS, LINK } from './inline';

const OPENING_LINK = /^\s*((?:\d{1,3}x? )?\[[^[\]]{1,100})\]\(http/;
const FEWEST_LINKED_THINGS = 3;

/** A bulleted link to a shop names a thing, but one into the document is its table of contents. */
export function isOnlyLinks(body: string, isListed: boolean): boolean {
  const rest = body.replace(LINK, isListed && !body.includes('](#') ? '$2' : '').replace(ADDRESS, '');
  if (rest === body || (body.endsWith(':') && /\p{L}/u.test(rest))) return false;
  return !/\p{L}/u.test(rest) || (!isListed && (/\||: *$/.test(rest) || !mentionsThing(rest)));
}

/** The lines that open with a link to a thing or a model, if there are enough of them to make a list. */
export function findLinkedThings(raws: readonly string[]): Set<string> {
  const linked = raws.filter((raw) => {
    const [, words] = OPENING_LINK.exec(raw) ?? [];
    return (
      words && (/\d/.test(words) || mentionsThing(words.slice(1))) && !/^\[(?:how|what|why|the|best|http)/i.test(words)
    );
  });
  return new Set(linked.length < FEWEST_LINKED_THINGS ? [] : linked);
}
