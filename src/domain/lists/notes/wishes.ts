import { RANKS } from '../entry';
import type { NoteLine } from './noteLines';

/** "What you will need" is above a list to pack, and "Things I need to buy batteries for" above what is owned. */
const LEADS_WISHES =
  /^(?:\S+ ){0,3}(?:I|we)(?:['’]d| would)?(?: also)? (?:still need|(?:still )?(?:want|like|need|plan|hope|have) to (?:buy|order|purchase)(?: these| the following)?(?: \w+day| soon| next \w+| at some point| eventually)?)$/i;

/** A sentence that announces what is not owned yet, with its bullets. A note of nothing else was pasted for their sake. */
export function findWishes(lines: readonly NoteLine[]): NoteLine[] {
  let isInWishes = false;
  const wishes = lines.filter(({ text, rank, endsInColon }) => {
    if (rank !== RANKS.bulleted) isInWishes = endsInColon && LEADS_WISHES.test(text);
    return isInWishes;
  });
  const isListed = ({ rank }: NoteLine) => rank >= RANKS.plain;
  return lines.filter(isListed).length > wishes.length ? wishes : [];
}
