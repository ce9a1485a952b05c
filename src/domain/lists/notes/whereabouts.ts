import type { Space } from '../../records/schemas';
import { namesContainer, namesHolder, namesSpot } from '../containerNames';
import { type Entry, type Section, splitAtHeadings, withLeftOut } from '../entry';
import { splitRemark } from '../itemFields';
import { holdsForMost } from '../wording';
import { readsAsSentence } from './sentences';
import { withPlaceOfItsOwn } from './thingsAndPlace';
import { standsAboveList } from './title';

const FEWEST_PLACED_LINES = 3;
const SAYS_WHERE_IT_IS =
  /(?<!that|which) (?:is|are) (?:in|on|under|behind) (?:the|my|our) \p{Ll}+(?: \p{Ll}+){0,2}\.?$/u;

/** "Passports - top drawer", "China (in the hutch)" and "The will is in the safe" can be read no other way. */
function saysItsSpot({ role, text }: Entry): boolean {
  if (role !== 'item') return false;
  const [name, remark] = splitRemark(text);
  if (!remark) return SAYS_WHERE_IT_IS.test(name);
  const [, holder = ''] = /^(?:in|on) the (\p{L}+(?: \p{L}+){0,2})$/u.exec(remark) ?? [];
  return !namesContainer(name) && (namesSpot(remark) || namesContainer(holder));
}

/** In a box, "Towels (bathroom)" says which towels and not where they are. In a room, only a container is a place. */
function mayGivePlace(heading: Entry | undefined, { place, role }: Entry, written: Entry): boolean {
  if (!heading) return true;
  if (written.role !== role || (heading.role === 'container' && namesHolder(heading.text))) return false;
  return heading.role !== 'space' || place?.startsWith === 'container';
}

function readSection(spaces: readonly Space[], { heading, lines }: Section): readonly Entry[] {
  const placed = lines.flatMap((entry) => {
    const read = withPlaceOfItsOwn(spaces, entry);
    return read.every((each) => mayGivePlace(heading, each, entry)) ? read : entry;
  });
  const items = placed.filter(({ role }) => role === 'item');
  const isTheWay = items.length >= FEWEST_PLACED_LINES && holdsForMost(items, ({ place }) => place !== undefined);
  if (!isTheWay || lines.some(({ role, place }) => role === 'item' && place)) {
    return lines.flatMap((entry) => (saysItsSpot(entry) ? withPlaceOfItsOwn(spaces, entry) : entry));
  }
  const isRemark = (entry: Entry) =>
    !entry.place && (entry === items[0] ? standsAboveList(entry, items[1]) : readsAsSentence(entry.text, false, 1));
  return heading ? placed : withLeftOut(placed, items.filter(isRemark));
}

/** Reads lines such as "Passports - desk drawer", where most of those up to the next heading are so. */
export const withWhereabouts = (spaces: readonly Space[], entries: readonly Entry[]): readonly Entry[] =>
  splitAtHeadings(entries).flatMap((section) => [section.heading ?? [], readSection(spaces, section)].flat());
