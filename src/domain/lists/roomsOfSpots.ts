import { LIMITS } from '../records/limits';
import type { Space } from '../records/schemas';
import { namesFixture, namesPartOfRoom, namesPosition, NEAR, opensWithBoxNumber } from './containerNames';
import { namesNothingButSpace, namesStoreroom, namesTopic, spacesMeantBy } from './placeNames';
import { ANY_ROOM } from './placePaths';
import { splitOpeningRoom } from './roomsInPhrases';
import { endsInPlural, namesAnyKind } from './wording';

const BEFORE_A_LANDMARK = new RegExp(`^(?:${NEAR}) (?:the |my |our )?`, 'i');

/** "back wall", "sink" and "table", but not "chairs". */
const staysInRoom = (name: string) =>
  namesPartOfRoom(name) ||
  namesFixture(name) ||
  (namesAnyKind(name, 'furniture', 'refrigerator', 'sink') && !namesTopic(name) && !endsInPlural(name));

/** "Kitchen counter", "Under the bathroom sink" and "Attic box 3", where "Kitchen box 3" may be anywhere. */
function roomBeforeSpot(spaces: readonly Space[], name: string): string | undefined {
  const [room = '', rest = ''] = splitOpeningRoom(spaces, name.replace(BEFORE_A_LANDMARK, ''));
  // "Bedroom 2nd" is about to say which floor.
  if (!rest || ANY_ROOM.test(room) || /\d(?:st|nd|rd|th)$/.test(room)) return undefined;
  const isStoredBox = opensWithBoxNumber(rest) && namesStoreroom(room);
  return isStoredBox || staysInRoom(rest) ? room : undefined;
}

/** "Back of the shed" and "Top shelf of pantry", unlike "Basket of laundry". */
function roomAfterSpot(spaces: readonly Space[], name: string): string | undefined {
  const [, spot = '', room] = /^(.+) of (?:the )?(.+)$/i.exec(name) ?? [];
  const isSpot = room && (namesPosition(spot) || namesPartOfRoom(spot) || namesFixture(spot));
  return isSpot && namesNothingButSpace(spaces, room) ? room : undefined;
}

/** "Fridge door", in a home whose fridge is a space. */
function fridgeOfSpot(spaces: readonly Space[], name: string): string | undefined {
  const [, fridge, spot = ''] = /^(fridge|refrigerator) (.+)$/i.exec(name) ?? [];
  return fridge && spacesMeantBy(spaces, fridge).length > 0 && staysInRoom(spot) ? fridge : undefined;
}

/** The room that a spot is named after. It is a weak sign, since a "Patio table" may be stored anywhere. */
export const roomOfSpot = (spaces: readonly Space[], name: string): string | undefined =>
  name.length > LIMITS.itemName
    ? undefined
    : (roomBeforeSpot(spaces, name) ?? roomAfterSpot(spaces, name) ?? fridgeOfSpot(spaces, name));
