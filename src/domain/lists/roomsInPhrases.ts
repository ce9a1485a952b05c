import type { Space } from '../records/schemas';
import { singular } from '../text/fold';
import { isAmong } from '../vocabulary/lexicon';
import { namesContainer, namesNothingButSpace, namesNumberedContainer, spacePathOf } from './placeNames';
import { wordsIn } from './wording';

const MOST_WORDS_IN_ROOM = 3;
const BEFORE_ROOM = / (?:in|of) (?:the |my |our )?|, /i;
const IN_THE = /\bin (?:the|my|our) ([\p{L}'’ ]{3,40})/iu;
const AFTER_BOX_NUMBER = / (?:[-–—] |\()([^()]+)\)?$/;

/** The room that a text opens with, and the rest: "guest room closet". Empty if it opens with none. */
function splitOpeningRoom(spaces: readonly Space[], text: string): string[] {
  const words = text.split(' ');
  const length = words
    .slice(0, MOST_WORDS_IN_ROOM)
    .findLastIndex(
      (word, at) =>
        (word.length === 1 || !isAmong('fillers', wordsIn(word)[0] ?? '')) &&
        namesNothingButSpace(spaces, words.slice(0, at + 1).join(' ')) &&
        !words.slice(0, at).some((each) => isAmong('prepositions', each.toLowerCase())),
    );
  return length < 0 ? [] : [words.slice(0, length + 1).join(' '), words.slice(length + 1).join(' ')];
}

/** The room and what is in it: "garage, top shelf", "top drawer in the study" or "kitchen drawer". Empty if no room. */
export function pathFromRoom(spaces: readonly Space[], text: string): string[] {
  const [room = '', ...inside] = text.split(BEFORE_ROOM).reverse();
  if (inside.length > 0 && namesNothingButSpace(spaces, room)) return [room, ...inside];
  const path = spacePathOf(spaces, text);
  if (path.length > 0) return path;
  return namesContainer(text) ? splitOpeningRoom(spaces, text).filter(Boolean) : [];
}

/** "What is in the loft", "Games in my den". */
const roomAfterIn = (spaces: readonly Space[], text: string) =>
  splitOpeningRoom(spaces, IN_THE.exec(text)?.[1]?.trim() ?? '')[0];

export const roomOfTitle = (spaces: readonly Space[], title: string): string | undefined =>
  roomAfterIn(spaces, title) ??
  (/ (?:inventory|contents)$/i.test(title) ? splitOpeningRoom(spaces, title)[0] : undefined);

/** "Kitchen drawer", "Chest in the hall" and "Box 1 (garage)", unlike "Storage shelf" and "Kitchen box". */
export function roomOfContainer(spaces: readonly Space[], name: string): string | undefined {
  const label = namesNumberedContainer(name) && AFTER_BOX_NUMBER.exec(name)?.[1];
  if (label) return namesNothingButSpace(spaces, label) ? label : undefined;
  const [room, rest = ''] = splitOpeningRoom(spaces, name);
  const isFixture = wordsIn(rest).some((word) => isAmong('fixtures', singular(word)));
  return roomAfterIn(spaces, name) ?? (isFixture && !/^(?:storage|utility)$/i.test(room ?? '') ? room : undefined);
}
