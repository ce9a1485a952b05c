import { getOrCreate } from '../memoize';
import { groupBy } from '../records/recordLists';
import type { Space } from '../records/schemas';
import { capitalized, nameKey } from '../text/plainText';
import { type Entry, isHeading, RANKS } from './entry';
import { namesFloor, namesFloorOrBasement, namesLevelAboveRooms, namesWholeHome } from './levelNames';
import { namesNothingButSpace, namesSpaceAndNoBox, spaceCalled } from './placeNames';
import { splitPath } from './placePaths';
import { isInCapitals, namesAnyKind, takeUntil } from './wording';

/** An entry's way from its room inward. */
interface RoomPath {
  names: readonly string[];
  floor: string | undefined;
  /** Whether the list wrote the home or a floor in front of it. */
  hadLevels: boolean;
}

/** A kitchen under two floors' headings is more likely one that the list comes back to. */
const ON_ANY_FLOOR = ['bathroom', 'toilet', 'bedroom', 'hallway', 'closet', 'office', 'storage'];
const ORDINALS = ['first', 'second', 'third', 'fourth'];

const SAME_FLOOR: Partial<Record<string, string>> = { ground: 'downstairs', upper: 'upstairs' };

/** Equal for "2nd floor", "Second floor" and "Floor 2", and for "Ground floor" and "Downstairs". */
function keyOfFloor(floor: string): string {
  const key = nameKey(floor).replace(/ (?:floor|level)$/, '');
  return /\d/.exec(key)?.[0] ?? `${ORDINALS.indexOf(key) + 1 || (SAME_FLOOR[key] ?? key)}`;
}

/** Where levels or indents show what is on a floor, a heading level with it is not. */
const endsFloor = (floor: Entry, heading: Entry) =>
  floor.rank < RANKS.prominent
    ? heading.rank <= floor.rank
    : !!floor.holdsOnlyIndented && heading.indent <= floor.indent;

/** For each entry, the floor that a heading or a column has given last. */
function floorsAbove(entries: readonly Entry[]): (string | undefined)[] {
  let source: Entry | undefined;
  return entries.map((entry) => {
    if (isHeading(entry) && namesFloor(entry.text)) return void (source = entry);
    // A garage under Area is only its own row's.
    if (entry.floor && !namesFloorOrBasement(entry.floor)) return entry.floor;
    if (entry.floor) source = entry;
    else if (source && isHeading(entry) && (endsFloor(source, entry) || namesFloorOrBasement(entry.text)))
      source = undefined;
    return source?.floor ?? source?.text;
  });
}

function readRoomPaths(spaces: readonly Space[], entries: readonly Entry[]): (RoomPath | undefined)[] {
  const written = entries.map((entry) =>
    entry.isExact ? [] : (entry.place?.names ?? (isHeading(entry) ? splitPath(spaces, entry.text) : [])),
  );
  const listedSpaces = new Set(
    entries.flatMap(({ place }) => (place && place.startsWith !== 'container' ? nameKey(place.names[0] ?? '') : [])),
  );
  const homes = new Set(
    written.flatMap(([first = '', second]) => (second && namesWholeHome(first) ? nameKey(first) : [])),
  );
  const isLevel = (name: string) => namesLevelAboveRooms(name) && !(homes.size > 1 && namesWholeHome(name));
  const floors = floorsAbove(entries);

  return entries.map(({ place, role }, at) => {
    const path = written[at] ?? [];
    const levels = place?.isSpaceStated ? [] : takeUntil(path, (name) => !isLevel(name));
    const names = path.slice(levels.length);
    const [room] = names;
    if (!room) return undefined;
    if (levels.length === 0) {
      const opensWithRoom = place ? place.startsWith !== 'container' : role === 'space';
      return floors[at] && opensWithRoom ? { names, floor: floors[at], hadLevels: false } : undefined;
    }
    const isRoom = place
      ? namesSpaceAndNoBox(spaces, room) || listedSpaces.has(nameKey(room))
      : namesNothingButSpace(spaces, room);
    const isSecondFridge = !levels.every(namesWholeHome) && namesAnyKind(room, 'refrigerator');
    return isRoom && !isSecondFridge
      ? { names, floor: levels.findLast((name) => !namesWholeHome(name)), hadLevels: true }
      : undefined;
  });
}

function nameOnFloor(floor: string, room: string): string {
  const inSentence = /^\p{Lu}\P{Lu}+$/u.test(room) && !/['’]/.test(room) ? room.toLowerCase() : room;
  return capitalized(`${floor} ${isInCapitals(floor) ? room.toUpperCase() : inSentence}`);
}

/** "Home / Garage" is the garage. A floor only joins a room's name to tell the bathroom upstairs from the one below. */
export function withRoomsOutOfFloors(spaces: readonly Space[], entries: readonly Entry[]): readonly Entry[] {
  const paths = readRoomPaths(spaces, entries);
  const onFloors = paths.flatMap((path) => {
    const { names: [room = ''] = [], floor, hadLevels } = path ?? {};
    return floor && (hadLevels || namesAnyKind(room, ...ON_ANY_FLOOR))
      ? { room: nameKey(room), floor: keyOfFloor(floor) }
      : [];
  });
  const onSeveralFloors = new Set(
    [...groupBy(onFloors, ({ room }) => room)].flatMap(([room, namesakes]) =>
      namesakes.some(({ floor }) => floor !== namesakes[0]?.floor) ? room : [],
    ),
  );
  const floorsByKey = new Map<string, string>();
  const asFirstWritten = (floor: string) => getOrCreate(floorsByKey, keyOfFloor(floor), () => floor);
  return entries.map((entry, at) => {
    const { names: [room = '', ...inside] = [], floor: written, hadLevels } = paths[at] ?? {};
    const floor = written && asFirstWritten(written);
    const needsFloor = floor && (onSeveralFloors.has(nameKey(room)) || spaceCalled(spaces, nameOnFloor(floor, room)));
    if (!needsFloor && !hadLevels) return entry;
    const names = [needsFloor ? nameOnFloor(floor, room) : room, ...inside];
    const role = isHeading(entry) && !entry.place ? 'space' : entry.role;
    return { ...entry, role, place: { names, startsWith: 'space' } };
  });
}
