import { memoizeByObject, memoizeByString } from '../memoize';
import type { Snapshot } from '../records/snapshot';
import { capitalized, nameKey } from '../text/plainText';
import { isOfKind } from '../vocabulary/readName';
import type { DefaultPlace } from './draftRecords';
import type { Entry, NamedPlace, PlacedEntry } from './entry';
import { spaceCalled } from './placeNames';
import { roomOfContainer, roomOfTitle } from './roomsInPhrases';
import { namesThing, readOpening } from './wording';

const LINES_OF_INTRODUCTION = 3;

/** "The keys are in the hall" is only about the keys. */
const isAboutWholeList = ({ role, text }: Entry) =>
  role === 'leftOut' && !namesThing(/^(.*) (?:is|are) in /.exec(text)?.[1] ?? '');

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
  const introduction = placed.slice(0, LINES_OF_INTRODUCTION).filter(({ entry }) => isAboutWholeList(entry));
  const [roomOfList] = placed.some(({ place }) => place.space)
    ? []
    : introduction.flatMap(({ entry }) => roomOfTitle(home.spaces, entry.text) ?? []);
  const roomOf = memoizeByString((container) => roomOfContainer(home.spaces, container) ?? '');
  const fallback = spaceCalled(home.spaces, chosen.spaceName);
  const inFallback = new Set(
    home.containers.flatMap(({ spaceId, name }) => (spaceId === fallback?.id ? nameKey(name) : [])),
  );

  const withRoom = memoizeByObject((place: NamedPlace): NamedPlace => {
    const [container = ''] = place.containers;
    const room = roomOf(container);
    const isOpen = !place.space && !chosen.spaceId && !inFallback.has(nameKey(container));
    const implied = isOpen ? (roomOfList ?? room) : room && isClosetElsewhere(place, room) && room;
    return implied ? { ...place, space: capitalized(implied), spaceHeading: undefined } : place;
  });
  return placed.map(({ entry, place }) => ({ entry, place: entry.isExact ? place : withRoom(place) }));
}
