import { LIMITS } from '../records/limits';
import type { Space } from '../records/schemas';
import { singular } from '../text/fold';
import { isAmong, thingCalled } from '../vocabulary/lexicon';
import { isWordForFixture, mayHoldThings } from './containerNames';
import { MOST_WORDS_IN_ROOM, namesNothingButSpace, namesStoreroom } from './placeNames';
import { ANY_ROOM, spacePathOf, splitPath } from './placePaths';
import { takeUntil, wordsIn } from './wording';

const BETWEEN_PLACES = / (?:in|of) (?:the |my |our )?| on the |, /i;
const MARK_ON_LABEL = / [-–—] |[(),/]|(?<=^\p{L}+ #?\d+) /u;
const MOST_NOTES_ON_LABEL = 6;
const AFTER_LAST_IN = /^.*\bin (?:the |my |our )?([\p{L}'’ ]{3,40})/iu;

/** The room that a text opens with, and the rest: "guest room closet". Empty if it opens with none, or may name two. */
export function splitOpeningRoom(spaces: readonly Space[], text: string): string[] {
  const words = / (?:and|&) /.test(text) ? [] : text.split(' ');
  const length = takeUntil(words.slice(0, MOST_WORDS_IN_ROOM), (word) => /^[/|>›»→]$/.test(word)).findLastIndex(
    (word, at) =>
      (word.length === 1 || !isAmong('fillers', wordsIn(word)[0] ?? '')) &&
      namesNothingButSpace(spaces, words.slice(0, at + 1).join(' ')) &&
      !words.slice(0, at).some((each) => isAmong('prepositions', each.toLowerCase())),
  );
  return length < 0 ? [] : [words.slice(0, length + 1).join(' '), words.slice(length + 1).join(' ')];
}

/** The room and what is in it: "garage, top shelf", "top drawer in the study" or "kitchen drawer". Empty if no room. */
export function pathFromRoom(spaces: readonly Space[], text: string): string[] {
  const names = text.split(BETWEEN_PLACES);
  const opensWithRoom = ([room = '', ...inside]: string[]) => inside.length > 0 && namesNothingButSpace(spaces, room);
  const fromOutside = [...names].reverse();
  if (opensWithRoom(fromOutside)) return fromOutside.flatMap((name, at) => (at ? name : splitPath(spaces, name)));
  if (opensWithRoom(names) && names.slice(1).every(mayHoldThings)) return names;
  const path = spacePathOf(spaces, text);
  if (path.length > 0) return path;
  return mayHoldThings(text) && !thingCalled(text) ? splitOpeningRoom(spaces, text).filter(Boolean) : [];
}

/** The one room on a label: "Tools (garage)", "Box 2 - Kitchen - heavy", "Suitcase, spare room wardrobe". */
function roomOnLabel(spaces: readonly Space[], label: string): string | undefined {
  const [name = '', ...notes] = label.split(MARK_ON_LABEL, MOST_NOTES_ON_LABEL);
  const isOnlyBracketed = /^[^,/]* \([^()]+\)$/.test(label);
  const rooms = (mayHoldThings(name) || isOnlyBracketed ? notes : []).flatMap((note) => {
    const [room, rest = ''] = splitOpeningRoom(spaces, note.trim());
    return room && (!rest || wordsIn(rest).map(singular).some(isWordForFixture)) ? room : [];
  });
  return rooms.length === 1 ? rooms[0] : undefined;
}

/** "What is in the loft", "Tool chest (garage)". */
const roomSaidOutright = (spaces: readonly Space[], text: string): string | undefined =>
  roomOnLabel(spaces, text.slice(0, LIMITS.memo)) ??
  splitOpeningRoom(spaces, AFTER_LAST_IN.exec(text.slice(0, LIMITS.memo))?.[1]?.trim() ?? '')[0];

/** The room that a name opens with, if the rest bears it out. */
function roomBefore(
  spaces: readonly Space[],
  name: string,
  bearsOut: (stem: string, room: string) => boolean,
): string | undefined {
  const [room = '', rest = ''] = splitOpeningRoom(spaces, name);
  return !ANY_ROOM.test(room) && wordsIn(rest).some((word) => bearsOut(singular(word), room)) ? room : undefined;
}

/** "Basement bins" and "Shed tool list" say where things are. "Garden tools" and "Kitchen boxes" only say which. */
export const roomOfTitle = (spaces: readonly Space[], title: string): string | undefined =>
  roomSaidOutright(spaces, title) ??
  roomBefore(
    spaces,
    title,
    (stem, room) =>
      isWordForFixture(stem) ||
      /^(?:inventory|content|list|stock|bin|tub|tote|clean(?:out|up)|clearout)$/.test(stem) ||
      (stem === 'box' && namesStoreroom(room)),
  );

/** "Kitchen drawer", "Chest in the hall" and "Box 1 - Garage", unlike "Kitchen box". */
export const roomOfContainer = (spaces: readonly Space[], name: string): string | undefined =>
  roomSaidOutright(spaces, name) ?? roomBefore(spaces, name, isWordForFixture);
