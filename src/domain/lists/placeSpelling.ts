import { LIMITS } from '../records/limits';
import { nameKey } from '../text/plainText';

const SAYS_NOTHING = /^(?:in )?the |^on (?:the )?(?=shelf|rack|hook)| no\.? ?(?=\d)|(?<![\d.,])0+(?=[1-9])/g;
/** Between two digits, a gap parts two numbers: "Bin 1-2" is not "Bin 12". */
const GAP = /(?<!\d)[ #'’._-]|[ #'’._-](?!\d)/g;

/** Equal for the ways that one household writes one place: "Box #01" and "box1", "Kid's room" and "The kids rm". */
export function spellingKeyOf(name: string): string {
  const key = nameKey(name);
  if (key.length > LIMITS.itemName) return key;
  const spelled = key.replace(SAYS_NOTHING, '').replace(/ rm\b/, ' room');
  return spelled.replace(/(?<=\d)[ #._-]+(?=\d)/g, '-').replace(GAP, '') || key;
}

const AFTER_ROOM = /^(?:[,:]| [-–—/])? /;
const BEFORE_ROOM = /(?:,| [-–—/]| in(?: the)?)? \(?$/;

/** Inside the garage, "Garage shelf 1" and "Shelf 1 (garage)" are spellings of "Shelf 1". */
export function spellingKeyInRoom(room: string, container: string): string {
  const [before = '', after, ...others] = nameKey(container).split(nameKey(room), 3);
  if (after === undefined || others.length > 0) return spellingKeyOf(container);
  if (!before && AFTER_ROOM.test(after)) return spellingKeyOf(after.replace(AFTER_ROOM, ''));
  const endsInRoom = /^\)?$/.test(after) && BEFORE_ROOM.test(before);
  return spellingKeyOf(endsInRoom ? before.replace(BEFORE_ROOM, '') : container);
}
