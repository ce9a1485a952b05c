import type { Space } from '../../records/schemas';
import { namesContainer, saysWhere } from '../containerNames';
import { RANKS } from '../entry';
import { isSurelyPlace, namesOneThing, namesTopic } from '../placeNames';
import { endsInPlural, mentionsThing, namesThing, wordsIn } from '../wording';
import { OTHER_INSIDES, PROCESSOR_OR_MEMORY } from './descriptions';
import { surelyCountsOff } from './enumerations';
import { isAboveIndented } from './headings';
import { isBare, type NoteLine } from './noteLines';
import { readsAsRemark, SENTENCE_END } from './sentences';

export type LineWithDetails = NoteLine & { details: NoteLine[] };

const STATEMENT = /^[^:–—]{1,60} (?<! - .{0,60})(?:is|are|was|were) /;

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
  const isWholeSentence = SENTENCE_END.test(line.text) && wordsIn(line.text).length > 3;
  if (above.rank > RANKS.prominent) {
    const continuesBullet = isWholeSentence && !!above.bullet && !line.bullet;
    return (isProse || continuesBullet) && !above.endsInColon && isAboveIndented(above, line);
  }
  const isSentence = isProse || isWholeSentence || saysWhere(line.text);
  const isFirst = above.details.length === 0 && isBare(line);
  return (
    isFirst &&
    isSentence &&
    ((namesThing(above.text) && !namesTopic(above.text)) ||
      (saysWhere(line.text) && SENTENCE_END.test(line.text) && surelyCountsOff(above))) &&
    (isProse || !namesContainer(above.text) || saysWhere(line.text))
  );
}
