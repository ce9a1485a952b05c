import type { Space } from '../../records/schemas';
import { type Entry, RANKS } from '../entry';
import { isSurelyPlace } from '../placeNames';
import { headsAside } from './asides';
import { withTrailingCountsMarked } from './bareCounts';
import { withBareFixturesMarked } from './bareFixtures';
import { withBoxLabelsMarked } from './boxLabels';
import { withDateOffRoom } from './dates';
import { withDetailsGathered } from './details';
import { itemEntries } from './enumerations';
import { headingEntry, isAboveIndented, isHeadingLine } from './headings';
import { isAllOneHeading, readHeadingWithItems } from './labelledLists';
import { type NoteLine, readNoteLines } from './noteLines';
import { withOpeningHolderRaised } from './openingHolder';
import { findProse } from './prose';
import { withPlacesRaised } from './raisedPlaces';
import { hasSentenceWord } from './sentences';
import { type Note, surveyNote } from './survey';
import { findListedWhereabouts } from './whereLists';

/** A table stands to the line above it as a bulleted list does. */
const [TABLE] = readNoteLines(['- row'], 1);

type Rewrite = (spaces: readonly Space[], lines: readonly NoteLine[]) => readonly NoteLine[];

/** What the lines around a line say about its marks. */
const MARKS: Rewrite[] = [withBoxLabelsMarked, withTrailingCountsMarked];
/** Which unmarked lines they show to be headings. These give line for line. */
const HEADINGS: Rewrite[] = [withPlacesRaised, withOpeningHolderRaised, withBareFixturesMarked];

const rewritten = (spaces: readonly Space[], lines: readonly NoteLine[], rewrites: readonly Rewrite[]) =>
  rewrites.reduce((read, rewrite) => rewrite(spaces, read), lines);

const NO_TABLE = { isBeside: false, leadsTo: false };

const leftOut = (line: NoteLine): Entry => ({ ...line, role: 'leftOut' });

const isAmidPlainLines = (line: NoteLine, previous: NoteLine | undefined) =>
  line.rank === RANKS.plain &&
  previous?.rank === RANKS.plain &&
  !previous.opensParagraph &&
  !hasSentenceWord(previous.text);

/** After a list, "Here is what we take in winter:" starts another, though it gives that one no name. */
const leadsNextList = (line: NoteLine, previous: NoteLine | undefined) =>
  line.endsInColon && (line.opensParagraph ? previous?.rank === RANKS.bulleted : isAmidPlainLines(line, previous));

/** A line as a heading, with any items that it lists. Nothing if it heads none. */
function readHeading(
  line: NoteLine,
  hasDetails: boolean,
  previous: NoteLine | undefined,
  next: NoteLine | undefined,
  note: Note,
) {
  // A heading with nothing but details beneath it names a thing.
  const holdsNothing = !next || (next.rank <= line.rank && next.indent <= line.indent);
  const isLikeOtherThings = note.hasThingsAsHeadings && line.rank < RANKS.prominent && !hasSentenceWord(line.text);
  const mayBeThing = (hasDetails || isLikeOtherThings) && !headsAside(line);
  const isThing = mayBeThing && holdsNothing && !isSurelyPlace(note.spaces, line.text);
  const heading =
    !isThing && isHeadingLine(line, previous, next, note) && headingEntry(line, isAboveIndented(line, next), note);
  const withItems = heading && isAllOneHeading(line, next, note) ? undefined : readHeadingWithItems(line, note);
  return withItems ?? (heading && [heading]);
}

/** Reads lines of a note, the first of which has the number `firstLine`. */
export function readNote(spaces: readonly Space[], raws: readonly string[], firstLine = 1, table = NO_TABLE) {
  const marked = rewritten(spaces, readNoteLines(raws, firstLine), MARKS);
  const whereabouts = findListedWhereabouts(spaces, marked);
  const raised = rewritten(spaces, marked, HEADINGS);
  const lines = marked.map((line, at) => (whereabouts.has(line.line) ? line : (raised[at] ?? line)));
  const prose = findProse(spaces, lines, table.isBeside);
  const listed = withDetailsGathered(
    spaces,
    lines.filter(({ isMarkup }) => !isMarkup),
    prose,
  ).map((line) => withDateOffRoom(spaces, line));
  const listedLines = new Set(listed.flatMap((line) => [line, ...line.details]).map(({ line }) => line));
  const note = surveyNote(spaces, listed);

  const entries = listed.flatMap(({ details, ...line }, at): Entry[] => {
    const previous = listed[at - 1];
    const next = listed[at + 1] ?? (table.leadsTo ? TABLE : undefined);
    const headed = !whereabouts.has(line.line) && readHeading(line, details.length > 0, previous, next, note);
    if (headed) return [...headed, ...details.map(leftOut)];
    const memo = details.flatMap(({ text }) => (text === `Quantity: ${line.quantity}` ? [] : text)).join('\n');
    return itemEntries(line, previous, note).map((item) => ({ ...item, memo }));
  });
  const unlisted = lines.flatMap((line, at) =>
    listedLines.has(line.line)
      ? []
      : {
          ...leftOut(line),
          endsContainer: leadsNextList(line, lines[at - 1]),
          isProse: prose.has(line) && line.rank >= RANKS.plain,
        },
  );
  return [...entries, ...unlisted].sort((a, b) => a.line - b.line);
}
