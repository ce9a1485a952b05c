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

const showsThatItHeads = (line: NoteLine, next: NoteLine | undefined) =>
  line.rank < RANKS.plain || line.endsInColon || (!line.bullet && !!next?.bullet) || isAboveIndented(line, next);

/**
 * The numbers of the lines that give a thing and then its place, in a note that is little else below its first line.
 * There, "Mugs in box 4" and "Cake tins: attic" head nothing.
 */
export function findListedWhereabouts(spaces: readonly Space[], lines: readonly NoteLine[]): Set<number> {
  const saysWhere = ({ text }: NoteLine) => saysWhereThingIs(spaces, text);
  const sample = lines.slice(1, 1 + LINES_THAT_SHOW_THE_LAYOUT);
  const listed = sample.length > 1 && holdsForMost(sample, saysWhere, NEARLY_ALL) ? lines : [];
  return new Set(
    listed.flatMap((line, at) => (!showsThatItHeads(line, lines[at + 1]) && saysWhere(line) ? line.line : [])),
  );
}
