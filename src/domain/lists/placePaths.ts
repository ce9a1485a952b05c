import { LIMITS } from '../records/limits';
import type { Space } from '../records/schemas';
import { capitalized, nameKey } from '../text/plainText';
import { sameThingKey } from '../vocabulary/readName';
import {
  isSurelyContainer,
  mayHoldThings,
  namesContainer,
  namesPartOfRoom,
  namesPosition,
  NEAR,
  opensWithBoxNumber,
} from './containerNames';
import { namesFloor, namesLevelAboveRooms } from './levelNames';
import { namesNothingButSpace, namesSpace, namesSpaceAndNoBox, spaceCalled } from './placeNames';
import { namesThing } from './wording';

const PATH_SEPARATOR = / \/|(?<!\bw)\/ | ?(?:[›»→\\]|-?>) ?/;
const OUTSIDE_BRACKETS = String.raw`(?<!\([^()]*)`;
const LOOSE_SEPARATOR = new RegExp(String.raw`(?:\/|::| [-–—|] |[:,] )${OUTSIDE_BRACKETS}`);
const ROOM_AND_LANDMARK = new RegExp(
  `^(?<room>.+?) (?:(?<relation>${NEAR})|in|on) (?:the |my |our )?(?<landmark>.+)$`,
  'i',
);
/** A "Storage shelf" may be in any room. */
export const ANY_ROOM = /^(?:storage|utility)$/i;
/** These tell one room or shed from another. */
const WHICH_ONE = /room .*(?:left|right|side|end|stairs)$|^room |^loft (?:above|over) |(?:pool|pond|gate|fence)$/i;
const WHICH_ROOM = /^(?:main|master|primary|guest|spare|(?:up|down)stairs)$/i;
const BEFORE_A_PLACE =
  /^(?:(?:(?:things|stuff|items|everything|stored|kept|always|also|more) )?in |more (?!storage)|back to |(?:from |for )?(?=the |my |our ))(?:the |my |our )?/i;
const AFTER_A_PLACE =
  / (?:inventory|(?:check)?list|contents|stock|items|stuff|things|again|(?:part|pt\.?) \d|\(?cont(?:inued|['’]?d)?\.?\)?)$/i;
export const LABELLED_AS_ROOM = /^(?:room|location|area): [^,]+$/i;
const LABEL_OR_ITEM_COUNT =
  /^(?:(?:room|location|area):|(?:inventory|contents)(?::| [-–—]| of)) | \(\d+(?: items?)?\)$/gi;

/** "Garage (top shelf)" and "Attic (back left)", unlike "Bedroom (front)". */
function splitBracketedSpot(spaces: readonly Space[], text: string): string[] | undefined {
  const [, room, spot] = /^([^()]+) \((\p{L}[^()]+)\)$/u.exec(text) ?? [];
  if (!room || !spot || LOOSE_SEPARATOR.test(room)) return undefined;
  const isSpot = mayHoldThings(spot) || (namesPosition(spot) && spot.includes(' '));
  return isSpot && namesNothingButSpace(spaces, room) ? [room, spot] : undefined;
}

/** "Garage by the door" and "Office on the desk", unlike "Attic over the garage" and "Bedroom on the left". */
function splitAtLandmark(spaces: readonly Space[], text: string): string[] | undefined {
  const { room, relation, landmark } = ROOM_AND_LANDMARK.exec(text)?.groups ?? {};
  if (!room || !landmark || ANY_ROOM.test(room) || WHICH_ONE.test(text) || !namesNothingButSpace(spaces, room))
    return undefined;
  const isInside = namesPartOfRoom(landmark) || namesContainer(landmark) || (!!relation && namesThing(landmark));
  return isInside ? [room, capitalized(relation ? text.slice(room.length + 1) : landmark)] : undefined;
}

/** A bare slash, dash or comma makes a path only after a space: "Garage/Shelf", but not "Hats/gloves". */
export function splitPath(spaces: readonly Space[], text: string): string[] {
  const splitAt = (separator: RegExp) => text.split(separator).flatMap((name) => (nameKey(name) ? name.trim() : []));
  if (text.length > LIMITS.memo || text.includes('://') || spaceCalled(spaces, text)) return [text];
  const roomAndSpot = splitBracketedSpot(spaces, text);
  if (roomAndSpot) return roomAndSpot;
  if (PATH_SEPARATOR.test(text)) return splitAt(PATH_SEPARATOR);
  if (!LOOSE_SEPARATOR.test(text)) return splitAtLandmark(spaces, text) ?? splitAt(PATH_SEPARATOR);
  // After another mark, commas only list what is there: "Pantry: oils, sauces".
  const [mark = ''] = LOOSE_SEPARATOR.exec(text) ?? [];
  const names = splitAt(new RegExp(mark.replace('|', '\\|') + OUTSIDE_BRACKETS));
  const [first = '', second = '', ...inside] = names;
  if (namesFloor(first) && namesSpace(spaces, second)) return [`${first} ${second}`, ...inside];
  if (namesLevelAboveRooms(first) && (namesFloor(second) || namesNothingButSpace(spaces, second))) return names;
  if (!namesSpace(spaces, first) || WHICH_ROOM.test(second)) return [text];
  // "Hall/Lobby" only names one room twice.
  return sameThingKey(first) === sameThingKey(second) ? [first, ...inside] : names;
}

/** The space that a heading names, then any containers: "Kitchen inventory", "Garage / Shelf". Empty if none. */
export function spacePathOf(spaces: readonly Space[], heading: string): string[] {
  if (spaceCalled(spaces, heading)) return [heading];
  const [first = '', ...containers] = splitPath(spaces, heading.replace(LABEL_OR_ITEM_COUNT, ''));
  const bare = BEFORE_A_PLACE.test(first) ? capitalized(first.replace(BEFORE_A_PLACE, '')) : first;
  const space = [bare.replace(AFTER_A_PLACE, ''), first].find(
    (name) => nameKey(name) !== 'room' && namesSpaceAndNoBox(spaces, name),
  );
  return space ? [space, ...containers] : [];
}

/** "Shed - top shelf" and "Attic - Box 2", unlike "Shed - wheelbarrow" and "Attic - wardrobe". */
export function namesSpotAfterDash(spaces: readonly Space[], name: string): boolean {
  const [, room, spot = ''] = /^([^,:]{1,40}?) [-–—] ([^,:]{1,40})$/.exec(name) ?? [];
  return !!room && isSurelyContainer(spot) && !/ [-–—] /.test(spot) && namesNothingButSpace(spaces, room);
}

/** "Garage / Shelf 2" and "Room: Garage", unlike "Fridge / freezer magnets". */
export function namesPath(spaces: readonly Space[], name: string): boolean {
  const [space, ...inside] = / [/>›] /.test(name) || LABELLED_AS_ROOM.test(name) ? spacePathOf(spaces, name) : [];
  return !!space && namesNothingButSpace(spaces, space) && inside.every(mayHoldThings);
}

export const mayBePlace = (spaces: readonly Space[], name: string): boolean =>
  namesContainer(name) || (opensWithBoxNumber(name) ? namesSpace(spaces, name) : spacePathOf(spaces, name).length > 0);

export const roleOfHeading = (spaces: readonly Space[], heading: string) =>
  spacePathOf(spaces, heading).length > 0 ? 'space' : 'container';
