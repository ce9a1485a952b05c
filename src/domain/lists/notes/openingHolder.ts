import type { Space } from '../../records/schemas';
import { thingCalled } from '../../vocabulary/lexicon';
import { isWordForFixture, namesContainer, PACKING_BOX } from '../containerNames';
import { RANKS } from '../entry';
import { isSurelyPlace } from '../placeNames';
import { endsInPlural, holdsForMost, mentionsThing, namesAnyKind, wordsIn } from '../wording';
import { isBare, type NoteLine } from './noteLines';
import { mayHeadParagraph } from './survey';

const FEWEST_THINGS_INSIDE = 3;
const LINES_THAT_SHOW_CONTENTS = 40;
const SHARE_OF_OTHER_HOLDERS = 0.2;
const HOLDER = new RegExp(
  `^(?:(?<purpose>[\\p{L}'’ ]{1,30}) )?(?:(?<box>${PACKING_BOX})|(?<builtIn>cupboard|closet|drawer)|(?<freezer>freezer)|cabinet|shelf)$`,
  'iu',
);

const SHELF_OR_DRAWER = /\b(?:shelf|drawer|basket)\b/i;

const isPartOf = (whole: string, part: string) =>
  wordsIn(whole).some(isWordForFixture) && !SHELF_OR_DRAWER.test(whole) && SHELF_OR_DRAWER.test(part);

/**
 * With a blank line beneath it, "Freezer" holds the whole note. "Moving boxes" is only its title, and "Box 1" is the first
 * of several where another heading is set apart in the same way.
 */
function standsAloneAbove(spaces: readonly Space[], first: NoteLine, following: readonly NoteLine[]): boolean {
  const isPeer = ({ text, rank, opensParagraph, endsInColon }: NoteLine, at: number) =>
    opensParagraph &&
    rank === RANKS.plain &&
    following[at + 1]?.opensParagraph &&
    endsInColon === first.endsInColon &&
    (endsInColon || mayHeadParagraph(spaces, text)) &&
    !isPartOf(first.text, text);
  return (
    !!following[0]?.opensParagraph &&
    following[1]?.opensParagraph === false &&
    !endsInPlural(first.text) &&
    (/\bfreezer$/i.test(first.text) || mayHeadParagraph(spaces, first.text)) &&
    !following.some(isPeer)
  );
}

/** "Medicine cabinet" above pills and "Blue bin" above hats hold them, where "Filing cabinet" above a printer does not. */
function holdsWhatFollows(spaces: readonly Space[], { text }: NoteLine, following: readonly NoteLine[]): boolean {
  const holder = HOLDER.exec(text)?.groups;
  if (!holder || following.length < FEWEST_THINGS_INSIDE || !following.every(isBare)) return false;
  if (following.some(({ opensParagraph }, at) => opensParagraph && mentionsThing(following[at - 1]?.text ?? '')))
    return false;
  const names = following.map((line) => line.text);
  const isPeer = (name: string) =>
    HOLDER.test(name) || isSurelyPlace(spaces, name) || namesAnyKind(name, 'furniture', 'rug', 'television');
  if (names.some(isPeer) || holdsForMost(names, namesContainer, SHARE_OF_OTHER_HOLDERS)) return false;
  const purpose = holder.freezer ? 'food' : (holder.purpose ?? '');
  if (holder.builtIn || (holder.box && !thingCalled(text) && !mentionsThing(purpose))) return true;
  return holdsForMost(names.filter(mentionsThing), (name) => namesAnyKind(name, purpose));
}

/** A notes app takes the first line for the title, so people name the place there with no mark of a heading. */
export function withOpeningHolderRaised(spaces: readonly Space[], lines: readonly NoteLine[]): readonly NoteLine[] {
  const [first, ...following] = lines.slice(0, LINES_THAT_SHOW_CONTENTS);
  const holdsAll =
    first?.rank === RANKS.plain &&
    namesContainer(first.text) &&
    (standsAloneAbove(spaces, first, following) || holdsWhatFollows(spaces, first, following));
  return holdsAll ? [{ ...first, rank: RANKS.prominent }, ...lines.slice(1)] : lines;
}
