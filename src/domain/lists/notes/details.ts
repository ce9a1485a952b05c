import type { Space } from '../../records/schemas';
import { type Entry, RANKS } from '../entry';
import { namesNumberedContainer, spacePathOf } from '../placeNames';
import { namesItems, usualMeaningOf } from '../tables/labels';
import { mentionsThing } from '../wording';
import type { NoteLine } from './markup';

type DescribedLine = NoteLine & Pick<Entry, 'quantity' | 'place'> & { details: NoteLine[] };

/** Gives lines such as "Serial: X1" and "Qty: 2" to the line above them, which they describe. */
export function withDetailsGathered(spaces: readonly Space[], lines: readonly NoteLine[]): DescribedLine[] {
  const gathered: DescribedLine[] = [];
  for (const line of lines) {
    const above = gathered.at(-1);
    const [, label, value = ''] = /^([^:]{1,20}): (.+)$/.exec(line.text) ?? [];
    const meaning = label ? usualMeaningOf(label) : undefined;
    const names = meaning === 'space' || meaning === 'place' ? spacePathOf(spaces, value) : [];
    // Level with an item, "Room: Attic" heads the lines below instead.
    const isBeneath = above && (line.indent > above.indent || (!!line.bullet && !above.bullet));
    const givesPlace = above && names.length > 0 && (isBeneath || namesNumberedContainer(above.text));
    const isAttached = above && (isBeneath || !line.opensParagraph || above.rank < RANKS.plain);
    // After one usual label, any other that names no thing is a detail too.
    const isFurther = isBeneath && above.details[0] && label && !namesItems(meaning) && !mentionsThing(label);
    if (isAttached && (givesPlace || isFurther || meaning === 'detail' || meaning === 'quantity')) {
      above.details.push(line);
      if (givesPlace) above.place = { names, startsWith: 'space' };
      if (meaning === 'quantity') above.quantity = value;
    } else gathered.push({ ...line, details: [] });
  }
  return gathered;
}
