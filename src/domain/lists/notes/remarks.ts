import type { Space } from '../../records/schemas';
import { namesContainer, namesSpot, saysWhere } from '../containerNames';
import { RANKS } from '../entry';
import { splitRemark } from '../itemFields';
import { isSurelyPlace, mayBePlace, namesOneThing, namesTopic } from '../placeNames';
import { splitQuantity } from '../quantities/inLines';
import { endsInPlural, holdsForMost, mentionsThing, namesThing, readOpening, takeUntil, wordsIn } from '../wording';
import { surelyCountsOff } from './enumerations';
import { isAboveIndented } from './headings';
import { isBare, type NoteLine } from './noteLines';
import { MOST_WORDS_IN_NAME, readsAsRemark, SENTENCE_END } from './sentences';

export type LineWithDetails = NoteLine & { details: NoteLine[] };

const PROCESSOR_OR_MEMORY = /^(?:[\d.]+ ?(?:GHz (?:Intel|AMD)|GB (?:\S+ )?RAM)|Intel (?:Core|i\d)|(?:AMD )?Ryzen)\b/i;
const HAS_FIGURE = /^[\d.]+(?:"|-| ?[a-z]{1,3}\b)|: \d/i;
const MOST_LINES_OF_DESCRIPTION = 12;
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
  const isItsSpot = namesSpot(line.text) && namesOneThing(above.text) && !(next && isAboveIndented(line, next));
  return (
    isItsSpot ||
    readsAsRemark(line.text) ||
    (namesOneThing(above.text) && !endsInPlural(above.text) && !mentionsThing(line.text))
  );
}

/** "64GB SD card" is a thing of its own, unless it is listed among a computer's insides. */
function describes({ text }: NoteLine, beside: readonly NoteLine[]): boolean {
  const [lead] = splitRemark(text);
  const isInside =
    PROCESSOR_OR_MEMORY.test(text) ||
    (OTHER_INSIDES.test(text) && beside.some((line) => PROCESSOR_OR_MEMORY.test(line.text)));
  const isFigure =
    HAS_FIGURE.test(text) && !splitQuantity(text) && (!mentionsThing(lead) || !!readOpening(lead).thing?.isTheme);
  return (
    isInside ||
    isFigure ||
    readsAsRemark(text) ||
    (wordsIn(lead).length > MOST_WORDS_IN_NAME && /,| (?:with|for|and) /.test(lead))
  );
}

/** The bullets beneath a thing's own bullet, where most of them only describe it, or most other things have such. */
export function findDescriptions(spaces: readonly Space[], lines: readonly NoteLine[]): Set<NoteLine> {
  const groups = lines.flatMap((thing, at) => {
    if (thing.rank !== RANKS.bulleted || thing.endsInColon || !isAboveIndented(thing, lines[at + 1])) return [];
    const following = lines.slice(at + 1, at + 1 + MOST_LINES_OF_DESCRIPTION);
    const beneath = takeUntil(following, (line) => !isAboveIndented(thing, line));
    const mayBeThing = thing.text.includes(' ') && !mayBePlace(spaces, thing.text) && !namesTopic(thing.text);
    const describing = mayBeThing ? beneath.filter((line) => describes(line, beneath)).length : 0;
    const isDescribed = !endsInPlural(thing.text) && describing > Math.max(1, beneath.length / 2);
    return { beneath, describing, isDescribed };
  });
  const isTheLayout = groups.length > 2 && holdsForMost(groups, ({ isDescribed }) => isDescribed);
  return new Set(
    groups.flatMap(({ beneath, describing, isDescribed }) =>
      isDescribed || (isTheLayout && describing > 0) ? beneath : [],
    ),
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
    ((namesThing(above.text) && !namesTopic(above.text)) || (saysWhere(line.text) && surelyCountsOff(above))) &&
    (isProse || !namesContainer(above.text) || saysWhere(line.text))
  );
}
