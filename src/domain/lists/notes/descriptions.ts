import type { Space } from '../../records/schemas';
import { namesPosition } from '../containerNames';
import { RANKS } from '../entry';
import { splitRemark } from '../itemFields';
import { namesOneThing, namesTopic } from '../placeNames';
import { mayBePlace } from '../placePaths';
import { splitQuantity } from '../quantities/inLines';
import { endsInPlural, holdsForMost, mentionsThing, namesThing, readOpening, takeUntil, wordsIn } from '../wording';
import { surelyCountsOff } from './enumerations';
import { isAboveIndented } from './headings';
import type { NoteLine } from './noteLines';
import { MOST_WORDS_IN_NAME, readsAsRemark } from './sentences';

export const PROCESSOR_OR_MEMORY =
  /^(?:[\d.]+ ?(?:GHz (?:Intel|AMD)|GB (?:\S+ )?RAM)|Intel (?:Core|i\d)|(?:AMD )?Ryzen)\b/i;
const HAS_FIGURE = /^[\d.]+(?:"|-| ?[a-z]{1,3}\b)|: \d/i;
const LABELLED = /^(\p{L}[\p{L} ]{1,20}): \S/u;
const MOST_LINES_OF_DESCRIPTION = 12;
export const OTHER_INSIDES = /\d ?[MGT]B\b|graphics|nvidia|radeon/i;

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
function findDescribingBullets(spaces: readonly Space[], lines: readonly NoteLine[]): NoteLine[] {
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
  return groups.flatMap(({ beneath, describing, isDescribed }) =>
    isDescribed || (isTheLayout && describing > 0) ? beneath : [],
  );
}

/** "## Lawn mower", unlike "## Tools" and the note's title. */
export const isHeadingOfOneThing = ({ rank, text }: NoteLine): boolean =>
  rank > 1 &&
  rank <= RANKS.prominent &&
  namesThing(text) &&
  namesOneThing(text) &&
  !endsInPlural(text) &&
  !readOpening(text).thing?.isTheme;

/** Beneath "## Lawn mower", lines such as "Installed: 2020" and "Last serviced: May", where most name no other thing. */
function findSpecifications(spaces: readonly Space[], lines: readonly NoteLine[]): NoteLine[] {
  return lines.flatMap((thing, at) => {
    if (!LABELLED.test(lines[at + 1]?.text ?? '') || !isHeadingOfOneThing(thing) || mayBePlace(spaces, thing.text))
      return [];
    const following = lines.slice(at + 1, at + 2 + MOST_LINES_OF_DESCRIPTION);
    const beneath = takeUntil(following, ({ rank }) => rank <= RANKS.prominent);
    const isSpecification = ({ text }: NoteLine) => {
      const [, label] = LABELLED.exec(text) ?? [];
      return (
        !!label &&
        !mentionsThing(label) &&
        !mentionsThing(text.slice(label.length + 2)) &&
        !mayBePlace(spaces, label) &&
        !namesPosition(label) &&
        !splitQuantity(text)
      );
    };
    const areAllLabelled =
      beneath.length <= MOST_LINES_OF_DESCRIPTION &&
      beneath.every((line) => LABELLED.test(line.text) && !surelyCountsOff(line));
    return areAllLabelled && beneath.length > 1 && holdsForMost(beneath, isSpecification) ? beneath : [];
  });
}

/** The groups of lines that describe the thing above them. */
export const findDescriptions = (spaces: readonly Space[], lines: readonly NoteLine[]): Set<NoteLine> =>
  new Set([...findDescribingBullets(spaces, lines), ...findSpecifications(spaces, lines)]);
