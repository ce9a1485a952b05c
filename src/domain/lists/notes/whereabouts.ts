import { LIMITS } from '../../records/limits';
import type { Space } from '../../records/schemas';
import { isSurelyContainer, mentionsContainerOrSpot, namesContainer, namesFixture, namesSpot } from '../containerNames';
import { type Entry, isHeading, withLeftOut } from '../entry';
import { splitRemark } from '../itemFields';
import { holdsForMost } from '../wording';
import { namesThingByNoun } from './enumerations';
import { type Section, splitAtHeadings } from './sections';
import { readsAsSentence } from './sentences';
import { withPlaceOfItsOwn } from './thingsAndPlace';
import { standsAboveList } from './title';
import { isInKnownRoom, placesSeveralThings, withPlacesOfSentences } from './whereParagraphs';
import { splitThingsFromWhere } from './whereSentences';

const FEWEST_PLACED_LINES = 3;
const IS_IN_THE = /^[^:(–—.]{1,60} (?:is|are) in the \p{Ll}[^.]{1,60}\.?$/u;
const IN_THE_SPOT =
  /^(?:in|on|under|behind) (?:(?:the|my|our) |(?=\S+ #?\d))(\p{Ll}+(?: \p{Ll}+){0,2}|\p{L}+ #?\d{1,3})$/u;

/** "The bike is in the basement", unlike "I think the bike is in the basement" and "The boxes are in the basement". */
function saysItsRoom(spaces: readonly Space[], entry: Entry): boolean {
  const isPlainThingInRoom = (thing: Entry) =>
    isInKnownRoom(thing) && namesThingByNoun(thing.text) && !namesContainer(thing.text) && !/ the /.test(thing.text);
  return (
    entry.role === 'item' && IS_IN_THE.test(entry.text) && withPlaceOfItsOwn(spaces, entry).every(isPlainThingInRoom)
  );
}

/** "Passports - top drawer", "China (in the hutch)" and "The will is in the safe" can be read no other way. */
function saysItsSpot({ role, text, memo = '' }: Entry): boolean {
  if (role !== 'item') return false;
  if (!namesContainer(text) && namesSpot(memo.replace(/^in the |\.$/gi, ''))) return true;
  const [name, remark] = splitRemark(text);
  if (!remark) {
    const splits = name.length > LIMITS.memo ? [] : splitThingsFromWhere(name);
    return splits.some(({ said, isSentence }) => isSentence && namesContainer(IN_THE_SPOT.exec(said)?.[1] ?? ''));
  }
  const [, holder = ''] = /^(?:in|on) the (\p{L}+(?: \p{L}+){0,2})$/u.exec(remark) ?? [];
  return !namesContainer(name) && (namesSpot(remark) || namesContainer(holder));
}

const withSpots = (spaces: readonly Space[], entries: readonly Entry[]) =>
  entries.flatMap((entry) =>
    saysItsSpot(entry) || saysItsRoom(spaces, entry) || placesSeveralThings(spaces, entry)
      ? withPlacesOfSentences(spaces, entry)
      : entry,
  );

/** Under a heading, "Towels (bathroom)" and "Rice - large jar" say which. Only a fixture or a numbered box says where. */
function isSpotUnder(heading: Entry, { text, place }: Entry): boolean {
  const [name] = place?.startsWith === 'container' ? place.names : [];
  if (!name) return false;
  const isSpot = namesFixture(name) || isSurelyContainer(name) || /\bsafe$/i.test(name);
  const fitsInside = namesThingByNoun(text) && !namesContainer(text);
  return isSpot && fitsInside && (heading.role === 'space' || !mentionsContainerOrSpot(heading.text));
}

function readSection(spaces: readonly Space[], { heading, lines }: Section): readonly Entry[] {
  if (lines.some(({ role, place }) => role === 'item' && place)) return withSpots(spaces, lines);
  const placed = lines.flatMap((entry) => {
    const read = withPlacesOfSentences(spaces, entry);
    return !heading || (entry.role === 'item' && read.every((each) => isSpotUnder(heading, each))) ? read : entry;
  });
  const items = placed.filter(({ role }) => role === 'item');
  const isTheWay = items.length >= FEWEST_PLACED_LINES && holdsForMost(items, ({ place }) => place !== undefined);
  if (!isTheWay) return withSpots(spaces, lines);
  const isRemark = (entry: Entry) =>
    !entry.place &&
    !entry.memo &&
    (entry === items[0] ? standsAboveList(entry, items[1]) : readsAsSentence(entry.text, false, 1));
  return heading ? withSpots(spaces, placed) : withLeftOut(placed, items.filter(isRemark));
}

/** Above lines that name their own rooms, a note's only "# Heading" is its title. */
function withSoleTitleLeftOut(spaces: readonly Space[], entries: readonly Entry[]): readonly Entry[] {
  const [title, ...others] = entries.filter(isHeading);
  if (title?.role !== 'container' || title.rank !== 1 || others.length > 0 || mentionsContainerOrSpot(title.text))
    return entries;
  const items = entries.filter(({ role }) => role === 'item');
  const namesRoom = (item: Entry) => !item.place && withPlaceOfItsOwn(spaces, item)[0]?.place?.startsWith === 'space';
  return items.length >= FEWEST_PLACED_LINES && holdsForMost(items, namesRoom)
    ? withLeftOut(entries, [title])
    : entries;
}

/** Reads lines such as "Passports - desk drawer", where most of those up to the next heading are so. */
export function withWhereabouts(spaces: readonly Space[], entries: readonly Entry[]): readonly Entry[] {
  const sections = splitAtHeadings(withSoleTitleLeftOut(spaces, entries));
  return sections.flatMap((section) => [section.heading ?? [], readSection(spaces, section)].flat());
}
