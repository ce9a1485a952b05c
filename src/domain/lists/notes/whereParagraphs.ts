import type { Space } from '../../records/schemas';
import { namesStorage } from '../containerNames';
import { type Entry, RANKS } from '../entry';
import { namesSpace } from '../placeNames';
import { holdsForMost, namesThing } from '../wording';
import { withPlaceOfItsOwn } from './thingsAndPlace';

const BETWEEN_SENTENCES = /(?<=(?:\p{Ll}{3}|\p{Lu}{2}|\d)[.!]) (?=\p{Lu})/u;
const LONGEST_PARAGRAPH = 2000;
const FEWEST_PLACED_THINGS = 3;
const NO_SPACES: readonly Space[] = [];

const hasPlace = ({ place }: Entry) => place !== undefined;

/** By the vocabulary alone, or a space that the list itself makes would change how it reads a second time. */
export const isInKnownRoom = ({ place }: Entry): boolean =>
  place?.startsWith === 'space' && namesSpace(NO_SPACES, place.names[0] ?? '');

/** Each sentence of a line as the things that it places, or else as left out. */
function readSentences(spaces: readonly Space[], entry: Entry): Entry[][] {
  const mayBeParagraph = entry.isProse || (entry.role === 'item' && entry.rank === RANKS.plain && !entry.memo);
  if (!mayBeParagraph || entry.place || entry.text.length > LONGEST_PARAGRAPH) return [];
  return entry.text
    .split(BETWEEN_SENTENCES)
    .map((text) => withPlaceOfItsOwn(spaces, { ...entry, text, role: 'leftOut', isProse: true }));
}

/** As `withPlaceOfItsOwn`, but a line may give several places. "Old drill. The bits are in the shed." stays one item. */
export function withPlacesOfSentences(spaces: readonly Space[], entry: Entry): Entry[] {
  const parted = BETWEEN_SENTENCES.test(entry.text) ? readSentences(spaces, entry).flat() : [];
  return parted.filter(hasPlace).length > (entry.isProse ? 0 : 1) ? parted : withPlaceOfItsOwn(spaces, entry);
}

/** Whether a line does little but say in sentences where three or more things are, which it then does in any note. */
export function placesSeveralThings(spaces: readonly Space[], entry: Entry): boolean {
  const sentences = /,|[.!] /.test(entry.text) ? readSentences(spaces, entry) : [];
  const things = sentences
    .flat()
    .filter(
      (thing) =>
        isInKnownRoom(thing) || (thing.place?.startsWith === 'container' && thing.place.names.some(namesStorage)),
    );
  return (
    things.length >= FEWEST_PLACED_THINGS &&
    holdsForMost(things, ({ text }) => namesThing(text)) &&
    !holdsForMost(sentences, (read) => !read.some(hasPlace))
  );
}
