import { memoizeByObject } from '../memoize';
import { LIMITS } from '../records/limits';
import { groupBy } from '../records/recordLists';
import type { Space } from '../records/schemas';
import { nameKey } from '../text/plainText';
import { isAmong, type Thing, thingCalled } from '../vocabulary/lexicon';
import type { Part } from '../vocabulary/parts';
import { isSortOf, sameThingKey } from '../vocabulary/readName';
import { isSurelyContainer, namesContainer, opensWithBoxNumber } from './containerNames';
import { namesSecondHome } from './levelNames';
import { spellingKeyOf } from './placeSpelling';
import {
  endsInPlural,
  holdsForMost,
  isInCapitals,
  isPlural,
  isThing,
  mentionsThing,
  namesAnyKind,
  NEARLY_ALL,
  nounOf,
  readOpening,
  subjectOf,
  wordsIn,
} from './wording';

export const MOST_WORDS_IN_ROOM = 5;
const FEWEST_MEMBERS_OF_A_KIND = 8;
const LIKE_A_ROOM =
  /^(?:in )?(?:the |my |our |\S+['’]s )?(?:car|van|truck|boat|trailer)$|^(?:outside|store|dining)$|^(?:gazebo|pergola|sauna|stables?)$|^(?:(?:up|down)stairs|upper|lower|hall|kids['’]?) bath$|^(?:at )?(?:\S+ )?\S+['’]s (?:house|place)$|^(?:at )?(?:m[ou]m|dad|parent|gran(?:dma|dpa)?|nan)s['’]? (?:house|place)$|^at (?:\S+ )?\S+['’]s$/i;

/** The vocabulary's room for a name. A word of several senses ("Laundry") is one only when it stands alone. */
function roomOf(name: string): Thing | undefined {
  const noun = nounOf(name);
  const senses = wordsIn(name).length === 1 ? noun?.senses : [noun?.owner];
  return senses?.find((thing) => thing?.role === 'room');
}

const spacesByName = memoizeByObject(
  (spaces: readonly Space[]) => new Map(spaces.map((space) => [nameKey(space.name), space])),
);

const spacesBySpelling = memoizeByObject(
  (spaces: readonly Space[]) => new Map(spaces.map((space) => [spellingKeyOf(space.name), space])),
);

const spacesByMeaning = memoizeByObject((spaces: readonly Space[]) =>
  groupBy(spaces, ({ name }) => sameThingKey(name)),
);

export function spaceCalled(spaces: readonly Space[], name: string): Space | undefined {
  if (name.length > LIMITS.memo) return undefined;
  return spacesByName(spaces).get(nameKey(name)) ?? spacesByName(spaces).get(nameKey(name.normalize('NFKC')));
}

/** Living room, for "Livingroom" too. */
export const spaceSpelled = (spaces: readonly Space[], name: string): Space | undefined =>
  spaceCalled(spaces, name) ?? spacesBySpelling(spaces).get(spellingKeyOf(name));

/** The spaces that this is another name for: Living room, for "Lounge". */
export const spacesMeantBy = (spaces: readonly Space[], name: string): readonly Space[] =>
  spacesByMeaning(spaces).get(sameThingKey(name)) ?? [];

/** "Utilities" and "Food storage" are sorts of things, where "Attic storage" is a place. */
function isSubjectLikeRoom(name: string): boolean {
  const [first, ...others] = subjectOf(name);
  return /^utilities$/i.test(name) || (/^(?:storage|library)$/.test(others.at(-1)?.key ?? '') && !first?.owner?.role);
}

export function namesSpace(spaces: readonly Space[], name: string): boolean {
  if (spaceSpelled(spaces, name)) return true;
  const words = wordsIn(name.split(' (', 1)[0] ?? '');
  // "Tools & utilities" lists things, though it ends in a word for a room.
  if (words.length > MOST_WORDS_IN_ROOM || (isPlural(words.at(-1)) && mentionsThing(name))) return false;
  if (spacesMeantBy(spaces, words.join(' ')).length > 0) return true;
  // In "3 yards of fabric", the yard is a length.
  if (isSubjectLikeRoom(name) || /\byards? of /i.test(name)) return false;
  return (nounOf(name)?.key === 'room' || roomOf(name) !== undefined) && !namesContainer(name);
}

/** "Box 1 kitchen" is a box, unless the home has a space of that name. */
export const namesSpaceAndNoBox = (spaces: readonly Space[], name: string): boolean =>
  opensWithBoxNumber(name) ? !!spaceCalled(spaces, name) : namesSpace(spaces, name);

/** Unlike "Fridge" and "Toilet", which may be things in a list. A "Lounge" is hardly ever a sofa. */
export function namesNothingButSpace(spaces: readonly Space[], name: string): boolean {
  const mayBeThing = (part: Part) =>
    isThing(part) && part.key !== 'laundry' && (part.owner?.role !== 'room' || part.key === 'toilet');
  return !subjectOf(name).some(mayBeThing) && namesSpace(spaces, name);
}

/** Boxes are kept there, where those named after a kitchen or a bedroom may only have come from it. */
export const namesStoreroom = (room: string): boolean => namesAnyKind(room, 'attic', 'basement', 'garage', 'shed');

/** As large as a room, though a list may also own it or file things under it: "Dad's car", "Outside", "At Mum's". */
export const mayBeRoom = (name: string): boolean => LIKE_A_ROOM.test(name) || namesSecondHome(name);

/** A whole sort of things, such as people head a list with: "Clothes", "Baby stuff", but not "Cheese". */
export function namesTopic(name: string): boolean {
  const { thing, head, parts } = readOpening(name);
  if (/\d/.test(name) || parts.length > 3 || head?.isBrand) return false;
  if (/^(?:misc\w*\.?|others?|valuables)$/i.test(name) || isAmong('collective', nounOf(name)?.key ?? '')) return true;
  if (!thing || thing.members.length < FEWEST_MEMBERS_OF_A_KIND) return false;
  return thing.isTheme || thing.kinds.length === 0 || endsInPlural(name);
}

/** "Beef" above "ground beef" and "ribeye" only says what they are. */
export function namesKindOf(name: string, lines: readonly { text: string }[]): boolean {
  const kind = thingCalled(name);
  const known = kind ? lines.filter(({ text }) => mentionsThing(text)) : [];
  const isSort = ({ text }: { text: string }) => readOpening(text).parts.some(({ owner }) => isSortOf(owner, kind));
  return known.length > 1 && holdsForMost(known, isSort, NEARLY_ALL);
}

export const namesOneThing = (name: string) => mentionsThing(name) && !namesContainer(name) && !namesTopic(name);

/** "TOOLS" and "GRANDPA" are over a list, where "USB" and "HDMI CABLE" are in one. */
export function isTopicInCapitals(name: string): boolean {
  if (!isInCapitals(name)) return false;
  const { thing, head } = readOpening(name);
  if (!thing) return /^\D*\p{L}{5}\D*$/u.test(name.slice(0, 100));
  return namesContainer(name) || !!thing.role || (!head?.isBrand && thing.members.length >= FEWEST_MEMBERS_OF_A_KIND);
}

/** Whether a name is a place even with nothing to mark it as a heading. */
export const isSurelyPlace = (spaces: readonly Space[], name: string): boolean =>
  isSurelyContainer(name) || namesNothingButSpace(spaces, name);
