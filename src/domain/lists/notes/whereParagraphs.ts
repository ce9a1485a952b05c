import type { Space } from '../../records/schemas';
import { type Entry, RANKS } from '../entry';
import { holdsForMost, namesThing, wordsIn } from '../wording';
import { hasSentenceWord } from './sentences';
import { isOnlyPlace, withPlaceOfItsOwn } from './thingsAndPlace';

const BETWEEN_SENTENCES = /(?<=(?:\p{Ll}{3}|\d)[.!]) (?=\p{Lu})/u;
const LONGEST_PARAGRAPH = 2000;
const MOST_WORDS_IN_BARE_NAME = 3;
const FEWEST_PLACED_THINGS = 3;

const hasPlace = ({ place }: Entry) => place !== undefined;

/** Each sentence of a line as the things that it places, or else as left out. */
function readSentences(spaces: readonly Space[], entry: Entry): Entry[][] {
  const mayBeParagraph = entry.isProse || (entry.role === 'item' && entry.rank === RANKS.plain && !entry.memo);
  if (!mayBeParagraph || entry.place || entry.text.length > LONGEST_PARAGRAPH) return [];
  return entry.text
    .split(BETWEEN_SENTENCES)
    .map((text) => withPlaceOfItsOwn(spaces, { ...entry, text, role: 'leftOut', isProse: true }));
}

/** In "Drill. The bits are in the shed." the first words would be lost as a remark. */
const isBareName = ({ text, place }: Entry) =>
  !place && namesThing(text) && !hasSentenceWord(text) && wordsIn(text).length <= MOST_WORDS_IN_BARE_NAME;

/** As `withPlaceOfItsOwn`, but a line of several sentences may give several places. */
export function withPlacesOfSentences(spaces: readonly Space[], entry: Entry): Entry[] {
  const parted = BETWEEN_SENTENCES.test(entry.text) ? readSentences(spaces, entry).flat() : [];
  return parted.some(hasPlace) && !parted.slice(0, 1).some(isBareName) ? parted : withPlaceOfItsOwn(spaces, entry);
}

/** Whether a line does little but say in sentences where three or more things are, which it then does in any note. */
export function placesSeveralThings(spaces: readonly Space[], entry: Entry): boolean {
  const sentences = /,|[.!] /.test(entry.text) ? readSentences(spaces, entry) : [];
  const things = sentences.flat().filter(({ place }) => place && isOnlyPlace(place));
  return (
    things.length >= FEWEST_PLACED_THINGS &&
    holdsForMost(things, ({ text }) => namesThing(text)) &&
    !holdsForMost(sentences, (read) => !read.some(hasPlace))
  );
}
