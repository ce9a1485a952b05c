import type { Space } from '../../records/schemas';
import { RANKS } from '../entry';
import { isSurelyPlace, namesContainer, namesOneThing, namesTopic, saysWhere } from '../placeNames';
import { endsInPlural, mentionsThing, namesThing, wordsIn } from '../wording';
import { isAboveIndented } from './headings';
import type { NoteLine } from './noteLines';
import { readsAsRemark, SENTENCE_END } from './sentences';

export type LineWithDetails = NoteLine & { details: NoteLine[] };

const PROCESSOR_OR_MEMORY = /^(?:[\d.]+ ?(?:GHz (?:Intel|AMD)|GB (?:\S+ )?RAM)|Intel Core|AMD Ryzen)\b/i;
const STATEMENT = /^[^:–—]{1,60} (?<! - .{0,60})(?:is|are|was|were) /;
const OTHER_INSIDES = /\d ?[MGT]B\b|graphics|nvidia|radeon/i;

/** Beneath a thing, a line is a remark by its wording, or by being the last and naming nothing known. */
export function isRemarkOn(spaces: readonly Space[], above: LineWithDetails, line: NoteLine, next?: NoteLine): boolean {
  if (above.rank < RANKS.plain || above.endsInColon || !isAboveIndented(above, line)) return false;
  if (isSurelyPlace(spaces, above.text) || namesTopic(above.text)) return false;
  if (PROCESSOR_OR_MEMORY.test(above.details[0]?.text ?? '')) return OTHER_INSIDES.test(line.text);
  if (PROCESSOR_OR_MEMORY.test(line.text)) return !namesContainer(above.text) && !endsInPlural(above.text);
  if (STATEMENT.test(line.text) && SENTENCE_END.test(line.text)) return true;
  if (next && isAboveIndented(above, next)) {
    return readsAsRemark(line.text) && (readsAsRemark(next.text) || /: /.test(next.text));
  }
  return (
    readsAsRemark(line.text) || (namesOneThing(above.text) && !endsInPlural(above.text) && !mentionsThing(line.text))
  );
}

/** A sentence indented beneath a thing, or the first under a heading that names one: "In the top drawer." */
export function tellsOfThing(above: LineWithDetails, line: NoteLine, isProse: boolean): boolean {
  if (above.rank > RANKS.prominent) return isProse && !above.endsInColon && isAboveIndented(above, line);
  const isSentence = isProse || (SENTENCE_END.test(line.text) && wordsIn(line.text).length > 3) || saysWhere(line.text);
  const isFirst = above.details.length === 0 && line.rank === RANKS.plain && !line.endsInColon;
  return (
    isFirst &&
    isSentence &&
    namesThing(above.text) &&
    !namesTopic(above.text) &&
    (isProse || !namesContainer(above.text) || saysWhere(line.text))
  );
}
