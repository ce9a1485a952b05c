import type { Space } from '../../records/schemas';
import { mentionsAnyHolder, namesPartOfRoom, namesPosition, namesStorage } from '../containerNames';
import { type PlacePath, plainEntry, RANKS } from '../entry';
import { isSurelyPlace } from '../placeNames';
import { holdsForMost, NEARLY_ALL } from '../wording';
import { isAboveIndented } from './headings';
import type { NoteLine } from './noteLines';
import { withPlaceOfItsOwn } from './thingsAndPlace';

const LINES_THAT_SHOW_THE_LAYOUT = 20;

const isSpotInRoom = (name: string) =>
  !name.includes(',') && (mentionsAnyHolder(name) || namesPosition(name) || namesPartOfRoom(name));

/** "Chest in the attic: quilts, maps" reads as a path too, but its end is no spot. */
const isPlain = ({ names, startsWith }: PlacePath) =>
  startsWith === 'space'
    ? names.slice(1).every(isSpotInRoom)
    : names.every((name) => namesStorage(name) && !/: /.test(name));

/** "Curtains - attic, gray tote", unlike "Box 2 - attic", which may head what is in it. */
export const saysWhereThingIs = (spaces: readonly Space[], line: string): boolean =>
  withPlaceOfItsOwn(spaces, plainEntry(0, line, 'item')).some(
    ({ text, place }) => place && isPlain(place) && !isSurelyPlace(spaces, text),
  );

/** Whether nearly every line, below what may be a title, gives a thing and then its place. */
export function isListOfWhereabouts(spaces: readonly Space[], lines: readonly NoteLine[]): boolean {
  const sample = lines.slice(1, 1 + LINES_THAT_SHOW_THE_LAYOUT);
  return sample.length > 1 && holdsForMost(sample, ({ text }) => saysWhereThingIs(spaces, text), NEARLY_ALL);
}

/** In such a list, "Mugs in box 4" and "Cake tins: attic" head nothing, unless a mark or the next line shows that they do. */
export function isOneMoreWhereabout(spaces: readonly Space[], line: NoteLine, next: NoteLine | undefined): boolean {
  const leadsBullets = !line.bullet && !!next?.bullet;
  const isMarked = line.rank < RANKS.plain || line.endsInColon || leadsBullets || isAboveIndented(line, next);
  return !isMarked && saysWhereThingIs(spaces, line.text);
}
