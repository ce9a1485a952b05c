import type { Space } from '../../records/schemas';
import { type Entry, RANKS } from '../entry';
import {
  isSurelyPlace,
  namesNumberedContainer,
  namesOneThing,
  namesTopic,
  saysWhere,
  spacePathOf,
} from '../placeNames';
import { namesItems, usualMeaningOf } from '../tables/labels';
import { mentionsThing, namesThing } from '../wording';
import { isAboveIndented } from './headings';
import type { NoteLine } from './noteLines';
import { readsAsRemark, SENTENCE_END } from './sentences';

type DescribedLine = NoteLine & Pick<Entry, 'quantity' | 'place'> & { details: NoteLine[] };

const PROCESSOR_OR_MEMORY = /^[\d.]+ ?(?:GHz (?:Intel|AMD)|GB RAM)\b/i;

/** Beneath a thing, a line is a remark by its wording, or by being the last and naming nothing known. */
function isRemarkOn(spaces: readonly Space[], above: DescribedLine, line: NoteLine, next?: NoteLine): boolean {
  if (above.rank < RANKS.plain || above.endsInColon || !isAboveIndented(above, line)) return false;
  if (isSurelyPlace(spaces, above.text) || namesTopic(above.text)) return false;
  if (PROCESSOR_OR_MEMORY.test(above.details[0]?.text ?? '')) return /\d ?[MGT]B\b|graphics/i.test(line.text);
  if (PROCESSOR_OR_MEMORY.test(line.text)) return namesOneThing(above.text);
  if (next && isAboveIndented(above, next))
    return readsAsRemark(line.text) && (readsAsRemark(next.text) || /: /.test(next.text));
  return readsAsRemark(line.text) || (namesOneThing(above.text) && !mentionsThing(line.text));
}

/** A sentence indented beneath a thing, or the first under a heading that names one: "In the top drawer." */
function tellsOfThing(above: DescribedLine, line: NoteLine, isProse: boolean): boolean {
  if (above.rank > RANKS.prominent) return isProse && !above.endsInColon && isAboveIndented(above, line);
  const isSentence = isProse || SENTENCE_END.test(line.text) || saysWhere(line.text);
  const isFirst = above.details.length === 0 && line.rank === RANKS.plain && !line.endsInColon;
  return isFirst && isSentence && namesThing(above.text) && !namesTopic(above.text);
}

/** Gives remarks, and lines such as "Serial: X1" and "Qty: 2", to the line above them, which they describe. Drops other prose. */
export function withDetailsGathered(
  spaces: readonly Space[],
  lines: readonly NoteLine[],
  prose: ReadonlySet<NoteLine>,
): DescribedLine[] {
  const gathered: DescribedLine[] = [];
  for (const [at, line] of lines.entries()) {
    const above = gathered.at(-1);
    const isDirectlyBelow = above && (above.details.at(-1) ?? above).line === lines[at - 1]?.line;
    if (isDirectlyBelow && tellsOfThing(above, line, prose.has(line))) above.details.push(line);
    if (prose.has(line) || above?.details.at(-1) === line) continue;
    const [, label, value = ''] = /^([^:]{1,20}): (.+)$/.exec(line.text) ?? [];
    const meaning = label ? usualMeaningOf(label) : undefined;
    const names = meaning === 'space' || meaning === 'place' ? spacePathOf(spaces, value) : [];
    // Level with an item, "Room: Attic" heads the lines below instead.
    const isBeneath = above && (line.indent > above.indent || (!!line.bullet && !above.bullet));
    const givesPlace = above && names.length > 0 && (isBeneath || namesNumberedContainer(above.text));
    const isAttached = above && (isBeneath || !line.opensParagraph || above.rank < RANKS.plain);
    // After one usual label, any other that names no thing is a detail too.
    const isFurther = isBeneath && above.details[0] && label && !namesItems(meaning) && !mentionsThing(label);
    const isRemark = isBeneath && isRemarkOn(spaces, above, line, lines[at + 1]);
    if (isAttached && (givesPlace || isFurther || isRemark || meaning === 'detail' || meaning === 'quantity')) {
      above.details.push(line);
      if (givesPlace) above.place = { names, startsWith: 'space' };
      if (meaning === 'quantity') above.quantity = value;
    } else gathered.push({ ...line, details: [] });
  }
  return gathered;
}
