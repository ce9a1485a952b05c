import type { Space } from '../../records/schemas';
import { isAmong } from '../../vocabulary/lexicon';
import { isOfKind } from '../../vocabulary/readName';
import { holderNounOf } from '../containerNames';
import { RANKS } from '../entry';
import { splitRemark } from '../itemFields';
import { isSurelyPlace } from '../placeNames';
import { splitQuantity } from '../quantities/inLines';
import { readOpening } from '../wording';
import type { NoteLine } from './noteLines';

/** Parts of the house, which people seldom count among their belongings. */
const BUILT_IN = ['drawer', 'cupboard', 'closet'];
const ON_THE_WALL = ['shelf', 'pegboard'];
const PIECE_OF_FURNITURE = /^\S+ (?:cupboard|closet)$/i;
const FEWEST_THINGS_IN_EACH = 2;

const isBare = ({ rank, endsInColon }: NoteLine) => rank === RANKS.plain && !endsInColon;

const isOnlyName = (text: string) => !splitQuantity(text) && splitRemark(text)[0] === text;

/** The word for the fixture that a line names: "drawer", for "Drawer by the oven". */
function fixtureIn({ text }: NoteLine): string | undefined {
  const key = isOnlyName(text) ? holderNounOf(text)?.key : undefined;
  return key && isAmong('fixtures', key) ? key : undefined;
}

const isLooseFurniture = (line: NoteLine) => !fixtureIn(line) && isOfKind(readOpening(line.text), 'furniture');

/** The runs of bare lines that stand directly beneath a room, a box or a spot. */
function findRunsBeneathPlaces(spaces: readonly Space[], lines: readonly NoteLine[]): NoteLine[][] {
  const runs: NoteLine[][] = [];
  let run: NoteLine[] | undefined;
  for (const line of lines) {
    if (isSurelyPlace(spaces, line.text)) runs.push((run = []));
    else if (isBare(line) && (!line.opensParagraph || run?.length === 0)) run?.push(line);
    else run = undefined;
  }
  return runs;
}

/** Beside a bed or a sofa, a cupboard is one more piece of furniture. Above small things, it is where they are. */
function findHeadingFixtures(run: readonly NoteLine[]): NoteLine[] {
  const fixtures = run.filter(fixtureIn);
  const areAmong = (words: readonly string[]) => fixtures.filter((line) => words.includes(fixtureIn(line) ?? ''));
  const opensRun = fixtures[0] === run[0] && fixtures.length > 1 && areAmong([...BUILT_IN, ...ON_THE_WALL]).length > 0;
  const headings = opensRun ? fixtures : areAmong(BUILT_IN).filter(({ text }) => !PIECE_OF_FURNITURE.test(text));
  const beneathFirst = headings[0] ? run.slice(run.indexOf(headings[0]) + 1) : [];
  const holdEnough = beneathFirst.length >= FEWEST_THINGS_IN_EACH * headings.length && headings.at(-1) !== run.at(-1);
  return holdEnough && !run.some(isLooseFurniture) ? headings : [];
}

/** Marks the fixtures that head the bare lines beneath them, as if they ended in a colon. */
export function withBareFixturesMarked(spaces: readonly Space[], lines: readonly NoteLine[]): NoteLine[] {
  const headings = new Set(findRunsBeneathPlaces(spaces, lines).flatMap(findHeadingFixtures));
  return lines.map((line) => (headings.has(line) ? { ...line, endsInColon: true } : line));
}
