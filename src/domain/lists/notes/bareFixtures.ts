import type { Space } from '../../records/schemas';
import { namesFixture } from '../containerNames';
import { RANKS } from '../entry';
import { splitRemark } from '../itemFields';
import { isSurelyPlace } from '../placeNames';
import { splitQuantity } from '../quantities/inLines';
import { holdsForMost, namesAnyKind } from '../wording';
import { isBare, type NoteLine } from './noteLines';

/** A part of the house, which people seldom count among their belongings, unlike a "Corner cupboard". */
const BUILT_IN = /^(?:cupboard|closet)(?: |$)|\bdrawer(?: |$)/i;
const ON_THE_WALL = /\b(?:shelf|shelves|pegboard)\b/i;
const FEWEST_THINGS_IN_EACH = 2;

const isFixture = ({ text }: NoteLine) => namesFixture(text) && !splitQuantity(text) && !splitRemark(text)[1];

const isLooseFurniture = (line: NoteLine) => !isFixture(line) && namesAnyKind(line.text, 'furniture');

const isCapitalized = ({ text }: NoteLine) => /^\p{Lu}/u.test(text);

/** The runs of bare lines that stand directly beneath a room, a box or a spot. */
function findRunsBeneathPlaces(spaces: readonly Space[], lines: readonly NoteLine[]): NoteLine[][] {
  const runs: NoteLine[][] = [];
  let run: NoteLine[] | undefined;
  for (const line of lines) {
    if (line.rank !== RANKS.bulleted && isSurelyPlace(spaces, line.text)) runs.push((run = []));
    else if (isBare(line) && (!line.opensParagraph || run?.length === 0)) run?.push(line);
    else run = undefined;
  }
  return runs;
}

/** Beside a bed or a sofa, a cupboard is one more piece of furniture. Above small things, it is where they are. */
function findHeadingFixtures(run: readonly NoteLine[]): NoteLine[] {
  const fixtures = run.filter(isFixture);
  const builtIn = fixtures.filter(({ text }) => BUILT_IN.test(text));
  const standOut = fixtures.every(isCapitalized) && !holdsForMost(run, isCapitalized);
  const showLayout = builtIn.length > 0 || (standOut && fixtures.some(({ text }) => ON_THE_WALL.test(text)));
  const headings = fixtures[0] === run[0] && showLayout ? fixtures : builtIn;
  const beneathFirst = headings[0] ? run.slice(run.indexOf(headings[0]) + 1) : [];
  const holdEnough = beneathFirst.length >= FEWEST_THINGS_IN_EACH * headings.length && headings.at(-1) !== run.at(-1);
  return holdEnough && !run.some(isLooseFurniture) ? headings : [];
}

/** Marks the fixtures that head the bare lines beneath them, as if they ended in a colon. */
export function withBareFixturesMarked(spaces: readonly Space[], lines: readonly NoteLine[]): NoteLine[] {
  const headings = new Set(findRunsBeneathPlaces(spaces, lines).flatMap(findHeadingFixtures));
  return lines.map((line) => (headings.has(line) ? { ...line, endsInColon: true } : line));
}
