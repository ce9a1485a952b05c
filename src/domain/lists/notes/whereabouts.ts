import type { Space } from '../../records/schemas';
import { capitalized } from '../../text/plainText';
import { thingCalled } from '../../vocabulary/lexicon';
import { type Entry, isHeading, type PlacePath } from '../entry';
import { namesContainer, namesHolder, namesNothingButSpace, namesSpace, saysWhere, spacePathOf } from '../placeNames';
import { isAmount } from '../quantities/units';
import { holdsForMost } from '../wording';

const THING_AND_REST =
  /^(.{1,80}?)(?: (?:[-–—=|@→]|[-=]>) |: |(?:,| is| are|) (?=(?:in|on|under|behind) the )| \((?=.*\)$))(.{1,80}?)[.)]?$/i;
const LEAD_IN = /^(?:(?:in|on|at) )?(?:(?:the|my|our) )?/i;
const BEFORE_ROOM = / (?:in|of) (?:the |my |our )?|, /i;

/** The room and what is in it: "garage, top shelf", "top drawer in the study" or "kitchen drawer". Empty if no room. */
function pathFromRoom(spaces: readonly Space[], text: string): string[] {
  const [room = '', ...inside] = text.split(BEFORE_ROOM).reverse();
  if (inside.length > 0 && namesNothingButSpace(spaces, room)) return [room, ...inside];
  const path = spacePathOf(spaces, text);
  if (path.length > 0) return path;
  const words = text.split(' ');
  const end = words.findLastIndex((_, at) => namesSpace(spaces, words.slice(0, at).join(' ')));
  return end > 0 && namesContainer(text) ? [words.slice(0, end).join(' '), words.slice(end).join(' ')] : [];
}

/** "bag" and "2 tins" only say how much there is. */
const saysHowMuch = (text: string) => /^\d/.test(text) || isAmount(text);

function withPlaceOfItsOwn(spaces: readonly Space[], entry: Entry): Entry {
  const [, text, said = ''] = THING_AND_REST.exec(entry.text) ?? [];
  if (!text || entry.role !== 'item' || entry.place || thingCalled(entry.text)) return entry;
  const where = said.replace(LEAD_IN, '');
  const path = pathFromRoom(spaces, where);
  if (path.length === 0 && !saysWhere(said) && (saysHowMuch(where) || !namesHolder(where))) return entry;
  const place: PlacePath =
    path.length > 0
      ? { names: path.map(capitalized), startsWith: 'space' }
      : { names: [capitalized(where)], startsWith: 'container' };
  return { ...entry, text, place };
}

/**
 * Reads a note of lines such as "Passports - desk drawer". Only where most lines are so and there are no headings,
 * since elsewhere "Towels (bathroom)" says which towels and not where they are.
 */
export function withWhereabouts(spaces: readonly Space[], entries: readonly Entry[]): readonly Entry[] {
  if (entries.some(isHeading)) return entries;
  const placed = entries.map((entry) => withPlaceOfItsOwn(spaces, entry));
  const items = placed.filter(({ role }) => role === 'item');
  return items.length > 2 && holdsForMost(items, ({ place }) => place !== undefined) ? placed : entries;
}
