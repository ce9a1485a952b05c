import { memoizeByObject, memoizeByString } from '../memoize';
import type { Space } from '../records/schemas';
import type { Snapshot } from '../records/snapshot';
import { capitalized, nameKey } from '../text/plainText';
import { isOfKind } from '../vocabulary/readName';
import { namesNumberedContainer } from './containerNames';
import { type DefaultPlace, NO_CHOSEN_PLACE } from './draftRecords';
import type { NamedPlace, PlacedEntry } from './entry';
import { spaceCalled } from './placeNames';
import { roomOfContainer, roomOfTitle } from './roomsInPhrases';
import { readOpening } from './wording';

const LINES_OF_INTRODUCTION = 3;

/** "The keys are kept in the hall" is only about the keys. */
const ABOUT_SOMETHING_ELSE = /(?<!what|all|everything|this|these|stuff|things) (?:is|are) (?:\w+ )?in /i;

/** The room in a title or an opening sentence, if no other line that is left out speaks of another. */
function roomOfWholeList(spaces: readonly Space[], placed: readonly PlacedEntry[]): string | undefined {
  const rooms = placed.map(({ entry: { role, text } }) =>
    role === 'leftOut' && !ABOUT_SOMETHING_ELSE.test(text) ? roomOfTitle(spaces, text) : undefined,
  );
  const isOnlyRoom =
    new Set(rooms.flatMap((room) => (room ? nameKey(room) : []))).size === 1 &&
    !placed.some(({ place }) => place.space);
  return isOnlyRoom ? rooms.slice(0, LINES_OF_INTRODUCTION).find(Boolean) : undefined;
}

/** After "Attic", a "Nursery closet" that is written the same way is no part of the attic. */
function isClosetElsewhere(
  { space = '', spaceHeading, containerHeadings: [closet] }: NamedPlace,
  room: string,
): boolean {
  const isLevel = closet && closet.rank === spaceHeading?.rank && closet.indent === spaceHeading.indent;
  const isSameRoom = nameKey(space).includes(nameKey(room)) || isOfKind(readOpening(space), room.toLowerCase());
  return !!isLevel && /\bcloset\b/i.test(closet.text) && !isSameRoom;
}

/** Where neither the list's headings nor the user give a space, the room in a title or a container's name does. */
export function withImpliedRooms(home: Snapshot, chosen: DefaultPlace, placed: readonly PlacedEntry[]): PlacedEntry[] {
  const isChosen = !!chosen.spaceId || chosen.spaceName !== NO_CHOSEN_PLACE.spaceName;
  const roomOfList = roomOfWholeList(home.spaces, placed);
  const roomOf = memoizeByString((container) => roomOfContainer(home.spaces, container) ?? '');
  const fallback = spaceCalled(home.spaces, chosen.spaceName);
  const inFallback = new Set(
    home.containers.flatMap(({ spaceId, name }) => (spaceId === fallback?.id ? nameKey(name) : [])),
  );

  const withRoom = memoizeByObject((place: NamedPlace): NamedPlace => {
    const [container = ''] = place.containers;
    const room = inFallback.has(nameKey(container)) ? '' : roomOf(container);
    const needsSpace = !place.space && !isChosen;
    // A box's label may only say where it came from.
    const likeliest = namesNumberedContainer(container) ? (roomOfList ?? room) : room || roomOfList;
    const implied = needsSpace ? likeliest : room && isClosetElsewhere(place, room) && room;
    return implied
      ? { ...place, space: capitalized(implied), spaceHeading: undefined, isSpaceImplied: needsSpace }
      : place;
  });
  return placed.map(({ entry, place }) => ({ entry, place: entry.isExact ? place : withRoom(place) }));
}
