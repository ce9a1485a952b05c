import { LIMITS } from '../../records/limits';
import type { Space } from '../../records/schemas';
import { capitalized } from '../../text/plainText';
import {
  mentionsContainerOrSpot,
  namesContainer,
  namesPartOfRoom,
  namesPosition,
  PACKING_BOX,
} from '../containerNames';
import type { PlacePath } from '../entry';
import { namesFloorOrBasement, namesLevelAboveRooms, namesSecondHome } from '../levelNames';
import { withSingleSpaces } from '../markup/inline';
import { mayBeRoom, namesOneThing, namesSpace, namesSpaceAndNoBox, namesStoreroom, spaceCalled } from '../placeNames';
import { splitPath } from '../placePaths';
import { roomOfSpot } from '../roomsOfSpots';
import { type Cell, cellsMeaning, type Table } from './cells';
import { AREA_LABEL, givesPlace, type Meaning, NUMBER_LABEL, PLACE_MEANINGS, usualMeaningOf } from './labels';

const ANY_PLACE = `(?:location|place|room|container|${PACKING_BOX})`;
const NO_PLACE = new RegExp(
  `^[([<]?(?:none|null|undefined|blank|n[./]?a\\.?|#(?:n/a|ref!|value!|name\\?)|tb[acd]|[-–—?]+|loose|not (?:set|sure|boxed)|unboxed|` +
    `(?:not |un)(?:known|assigned|specified|sure)(?: ${ANY_PLACE})?|(?:no|not in a) ${ANY_PLACE})[)\\]>]?$`,
  'i',
);
/** Notion exports a related page with its file's name, or as that name alone. */
const NOTION_PAGE = /^(?:([^()]+) \((?!http)\S*[\da-f]{32}\S*\)|\S*\/([^\s/]+)%20[\da-f]{32}\.md)$/;
/** A number or a picture before a name may be all that tells two boxes apart, so only a plain bullet goes. */
const BULLET_OR_FULL_STOP = /^[-–*•·] |(?<=\p{L}{3})\.$/gu;
const PICTURE = String.raw`\p{Extended_Pictographic}[\ufe0f\u200d\p{Extended_Pictographic}]*`;
const AROUND_A_ROOM = new RegExp(
  String.raw`^(?:in (?:the |our )?|\d{1,2}(?:[.)_] ?| [-–] )(?=\p{L}{3})|${PICTURE} ?|#)| ?(?:${PICTURE}|\?+)$`,
  'giu',
);

/** What people and their apps write where a thing has no place: "(unspecified)", "TBD", "no box". */
export const saysNoPlace = (cell: string): boolean => NO_PLACE.test(cell);

/** A 3 under "Box no.", or under no word for a place, is "Box 3". */
export function placeNameIn({ label, value }: Cell): string {
  const [, titled, encoded] = NOTION_PAGE.exec(value.slice(0, LIMITS.memo)) ?? [];
  const page = titled ?? encoded?.replaceAll('%20', ' ');
  if (page) return page;
  if (!/^#?\d+$/.test(value)) return withSingleSpaces(value).replace(BULLET_OR_FULL_STOP, '');
  const namesPlace = usualMeaningOf(label) && !NUMBER_LABEL.test(label);
  const [holder = ''] = label.replace(/^(?:which|in) /i, '').split(/(?<!^storage|^moving)[ #/]/i);
  return `${namesPlace ? capitalized(holder) : 'Box'} ${value}`;
}

/** "A3", "Blue bowl" and "Top left" are in a room, where "Lakeside", "Front door" and "Dad's car" may be one. */
const isTooSmallForRoom = (spaces: readonly Space[], name: string) =>
  /\d/.test(name) ||
  (!mayBeRoom(name) &&
    (mentionsContainerOrSpot(name) ||
      namesPosition(name) ||
      (namesPartOfRoom(name) && !/door$/i.test(name)) ||
      namesOneThing(name) ||
      !!roomOfSpot(spaces, name)));

/** "In the garage", "2. Garage" and "Garage?" are the garage, where "In use" and "2. Blue box" stay as written. */
function roomIn(spaces: readonly Space[], name: string): string {
  const room = name.length > LIMITS.itemName ? name : name.replace(AROUND_A_ROOM, '');
  const isRoom = room !== name && !spaceCalled(spaces, name) && (namesSpace(spaces, room) || mayBeRoom(room));
  // A number or a picture may be all that tells two bedrooms apart.
  return isRoom && !(/^bedroom$/i.test(room) && !/^\p{L}/u.test(name)) ? capitalized(room) : name;
}

const namesPartOrSpot = (name: string) => mentionsContainerOrSpot(name) || namesPartOfRoom(name) || namesPosition(name);

/** Beside its room, a row's "Home", "Upstairs" or area is no container in that room, and a cottage holds the room. */
function asReadBesideRoom(cell: Cell, standsBefore: boolean): Cell {
  if (cell.meaning !== 'place' || cell.isChosen) return cell;
  if (standsBefore && namesSecondHome(cell.value)) return { ...cell, meaning: 'space' };
  const isAroundRoom = AREA_LABEL.test(cell.label)
    ? !namesPartOrSpot(cell.value)
    : standsBefore && namesLevelAboveRooms(cell.value);
  return isAroundRoom ? { ...cell, meaning: 'detail' } : cell;
}

const isFormerPlace = ({ label, meaning, isChosen }: Cell) =>
  givesPlace(meaning) && !isChosen && /^(?:old|previous|former|original|from) /i.test(label);

/** What a row's place cells mean beside each other. Where a thing was counts only until the row says where it is. */
export function withPlaceCellsWeighed(written: readonly Cell[]): Cell[] {
  const hasPresentPlace = (meaning: Meaning) =>
    written.some((cell) => cell.meaning === meaning && !isFormerPlace(cell));
  const cells = written.map((cell): Cell =>
    isFormerPlace(cell) && hasPresentPlace(cell.meaning) ? { ...cell, meaning: 'detail' } : cell,
  );
  const roomAt = cells.findIndex(({ meaning }) => meaning === 'space');
  return roomAt < 0 ? cells : cells.map((cell, at) => asReadBesideRoom(cell, at < roomAt));
}

/** "Upstairs", "Floor 2" and "Ground floor" for a 2 and a "Ground" under Floor, or an area with rooms of its own. */
export function floorOf(cells: readonly Cell[]): string | undefined {
  const roomAt = cells.findIndex(({ meaning }) => meaning === 'space');
  const names = cells.flatMap(({ label, meaning, value }, at) => {
    if (meaning !== 'detail') return [];
    if (/^(?:floor|storey)$/i.test(label))
      return [value, `Floor ${value}`, `${value} floor`].find(namesFloorOrBasement) ?? [];
    if (at < roomAt && AREA_LABEL.test(label) && namesStoreroom(value)) return value;
    return /^(?:area|zone|level|location)$/i.test(label) && namesFloorOrBasement(value) ? value : [];
  });
  return names[0];
}

export function placeOf(cells: readonly Cell[], { spaces, columns, isExact }: Table): PlacePath {
  const placeCells = PLACE_MEANINGS.flatMap((meaning) => cellsMeaning(cells, meaning));
  const written = placeCells.flatMap((cell) => (isExact ? cell.value : splitPath(spaces, placeNameIn(cell))));
  const names = isExact ? written : [...new Set(written.map((name, at) => (at ? name : roomIn(spaces, name))))];
  const [meaning, first = ''] = [placeCells[0]?.meaning, names[0]];
  const isPath = names.length > placeCells.length;
  if (
    meaning === 'space' ||
    (meaning === 'place' && namesSecondHome(first)) ||
    ((meaning === 'place' || isPath) && namesSpaceAndNoBox(spaces, first))
  ) {
    return { names, startsWith: 'space', isSpaceStated: meaning === 'space' && !isPath };
  }
  const isSpot = namesContainer(first) || (names.length === 1 && isTooSmallForRoom(spaces, first));
  const mayBeSpace = meaning === 'place' && !isSpot && !columns.some((column) => column.meaning === 'space');
  return { names, startsWith: mayBeSpace ? 'either' : 'container' };
}
