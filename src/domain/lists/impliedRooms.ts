import { memoizeByObject, memoizeByString } from '../memoize';
import type { Space } from '../records/schemas';
import type { Snapshot } from '../records/snapshot';
import { capitalized, nameKey } from '../text/plainText';
import { namesNumberedContainer, saysWhere } from './containerNames';
import { containersInDefaultSpace, type DefaultPlace, isSpaceChosen } from './draftRecords';
import type { NamedPlace, PlacedEntry } from './entry';
import { spellingKeyOf } from './placeSpelling';
import { roomOfContainer, roomOfTitle } from './roomsInPhrases';
import { roomOfSpot } from './roomsOfSpots';
import { namesAnyKind } from './wording';

const LINES_OF_INTRODUCTION = 3;

/** "The keys are kept in the hall" is only about the keys. */
const ABOUT_SOMETHING_ELSE = /(?<!what|all|everything|this|these|stuff|things) (?:is|are) (?:\w+ )?in /i;

/** The room in a title or an opening sentence, if no other line that is left out speaks of another. */
function roomOfWholeList(spaces: readonly Space[], placed: readonly PlacedEntry[]): string | undefined {
  if (placed.some(({ place }) => place.space)) return undefined;
  const rooms = placed.map(({ entry: { role, text } }) =>
    role === 'leftOut' && !ABOUT_SOMETHING_ELSE.test(text) ? roomOfTitle(spaces, text) : undefined,
  );
  const isOnlyRoom = new Set(rooms.flatMap((room) => (room ? nameKey(room) : []))).size === 1;
  return isOnlyRoom ? rooms.slice(0, LINES_OF_INTRODUCTION).find(Boolean) : undefined;
}

/** These may say what a shelf is for or where it once was, wherever it is. */
const ROOM_AS_PURPOSE = /^(?:old|garden|laundry|pantry|gym|office|utility)\b/i;

/**
 * After "Attic", a "Nursery closet" or "Games in the den" that is written the same way is no part of the attic, nor is a
 * "Kitchen drawer" that opens a paragraph of its own, or follows an attic whose things are on its line or indented.
 */
function mayNameAnotherRoom({ spaceHeading, containerHeadings: [heading] }: NamedPlace): boolean {
  if (!heading || heading.rank !== spaceHeading?.rank || heading.indent !== spaceHeading.indent) return false;
  const { text, endsContainer: opensParagraph } = heading;
  const mayOpenWithRoom = /^[\p{L} ]+$/u.test(text) && !ROOM_AS_PURPOSE.test(text);
  return (
    /\bcloset\b| in (?:the|my|our) /i.test(text) ||
    (!!(opensParagraph || spaceHeading.holdsOnlyIndented) && mayOpenWithRoom)
  );
}

const isSameRoom = (space: string, room: string): boolean =>
  nameKey(space).includes(nameKey(room)) || namesAnyKind(space, room.toLowerCase());

/** Where neither the list's headings nor the user give a space, the room in a title or a container's name does. */
export function withImpliedRooms(home: Snapshot, chosen: DefaultPlace, placed: readonly PlacedEntry[]): PlacedEntry[] {
  const isChosen = isSpaceChosen(chosen);
  const roomOfList = isChosen ? undefined : roomOfWholeList(home.spaces, placed);
  const inDefaultSpace = containersInDefaultSpace(home, chosen);
  const roomOf = (container: string, read = roomOfContainer) =>
    inDefaultSpace.has(spellingKeyOf(container)) ? undefined : read(home.spaces, container);
  // A box's label may only say where it came from.
  const likeliestRoomOf = memoizeByString(
    (container) =>
      (namesNumberedContainer(container) ? (roomOfList ?? roomOf(container)) : (roomOf(container) ?? roomOfList)) ??
      roomOf(container, roomOfSpot) ??
      '',
  );

  const withRoom = memoizeByObject((place: NamedPlace): NamedPlace => {
    const [container = ''] = place.containers;
    if (!place.space && !isChosen) {
      const room = likeliestRoomOf(container);
      return room ? { ...place, space: capitalized(room), isSpaceImplied: true } : place;
    }
    const room =
      mayNameAnotherRoom(place) && (roomOf(container) ?? (saysWhere(container) && roomOf(container, roomOfSpot)));
    return room && !isSameRoom(place.space ?? '', room)
      ? { ...place, space: capitalized(room), spaceHeading: undefined }
      : place;
  });
  return placed.map(({ entry, place }) => ({ entry, place: entry.isExact ? place : withRoom(place) }));
}
