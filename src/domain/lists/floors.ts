import { groupBy } from '../records/recordLists';
import type { Space } from '../records/schemas';
import { capitalized, nameKey } from '../text/plainText';
import { type Entry, isHeading } from './entry';
import { namesFloor, namesLevelAboveRooms, namesNothingButSpace, namesSpaceAndNoBox, spaceCalled } from './placeNames';
import { splitPath } from './placePaths';
import { isInCapitals, namesAnyKind, takeUntil } from './wording';

/** An entry's way from its room inward. */
interface RoomPath {
  names: readonly string[];
  floor: string | undefined;
  /** Whether the list wrote the home or a floor in front of it. */
  hadLevels: boolean;
}

const ON_ANY_FLOOR = ['bathroom', 'toilet', 'bedroom', 'hallway', 'closet'];

function readRoomPath(spaces: readonly Space[], entry: Entry, floorAbove: string | undefined): RoomPath | undefined {
  const written = entry.place?.names ?? (isHeading(entry) ? splitPath(spaces, entry.text) : []);
  const levels = takeUntil(written, (name) => !namesLevelAboveRooms(name));
  const names = written.slice(levels.length);
  if (entry.isExact || !names[0]) return undefined;
  if (levels.length > 0) {
    const isRoom = (entry.place ? namesSpaceAndNoBox : namesNothingButSpace)(spaces, names[0]);
    return isRoom ? { names, floor: levels.findLast(namesFloor), hadLevels: true } : undefined;
  }
  const opensWithRoom = entry.place ? entry.place.startsWith !== 'container' : entry.role === 'space';
  return floorAbove && opensWithRoom ? { names, floor: floorAbove, hadLevels: false } : undefined;
}

const nameOnFloor = (floor: string, room: string) =>
  capitalized(
    `${floor} ${isInCapitals(floor) ? room.toUpperCase() : room.replace(/^\p{Lu}\p{Ll}+$/u, (word) => word.toLowerCase())}`,
  );

/** "Home / Garage" is the garage. A floor only joins a room's name to tell the bathroom upstairs from the one below. */
export function withRoomsOutOfFloors(spaces: readonly Space[], entries: readonly Entry[]): readonly Entry[] {
  let floorAbove: string | undefined;
  const paths = entries.map((entry) => {
    const headsFloor = isHeading(entry) && (namesFloor(entry.text) || /^basement$/i.test(entry.text));
    floorAbove = headsFloor ? entry.text : (entry.floor ?? floorAbove);
    return headsFloor ? undefined : readRoomPath(spaces, entry, floorAbove);
  });
  const onFloors = paths.flatMap((path) =>
    path?.floor ? { room: nameKey(path.names[0] ?? ''), floor: nameKey(path.floor) } : [],
  );
  const onSeveralFloors = new Set(
    [...groupBy(onFloors, ({ room }) => room)].flatMap(([room, namesakes]) =>
      namesakes.some(({ floor }) => floor !== namesakes[0]?.floor) && namesAnyKind(room, ...ON_ANY_FLOOR) ? room : [],
    ),
  );
  return entries.map((entry, at) => {
    const { names: [room = '', ...inside] = [], floor, hadLevels } = paths[at] ?? {};
    const needsFloor = floor && (onSeveralFloors.has(nameKey(room)) || spaceCalled(spaces, nameOnFloor(floor, room)));
    if (!needsFloor && !hadLevels) return entry;
    const names = [needsFloor ? nameOnFloor(floor, room) : room, ...inside];
    return {
      ...entry,
      role: isHeading(entry) && !entry.place ? 'space' : entry.role,
      place: { names, startsWith: 'space' },
    };
  });
}
