import type { Space } from '../../records/schemas';
import type { Entry } from '../entry';
import { isAllOneHeading, itemEntries, readHeadingWithItems } from './enumerations';
import { headingEntry, isAboveIndented, isHeadingLine, surveyNote, withMarkedPlacesRaised } from './headings';
import { readNoteLines } from './markup';
import { findProse } from './prose';

/** A table stands to the line above it as a bulleted list does. */
const [TABLE] = readNoteLines(['- row'], 1);

/** Reads lines of a note, the first of which has the number `firstLine`. */
export function readNote(spaces: readonly Space[], raws: readonly string[], firstLine = 1, leadsToTable = false) {
  const lines = withMarkedPlacesRaised(spaces, readNoteLines(raws, firstLine));
  const prose = findProse(lines);
  const listed = lines.filter((line) => !line.isMarkup && !prose.has(line));
  const note = surveyNote(spaces, listed);

  let at = 0;
  return lines.flatMap((line): Entry | Entry[] => {
    if (line !== listed[at]) return { ...line, role: 'leftOut' };
    const previous = listed[at - 1];
    const next = listed[++at] ?? (leadsToTable ? TABLE : undefined);
    if (!isHeadingLine(line, previous, next, note))
      return readHeadingWithItems(line, note) ?? itemEntries(line, previous);
    const heading = headingEntry(line, isAboveIndented(line, next), note);
    return isAllOneHeading(line, next, note) ? heading : (readHeadingWithItems(line, note) ?? heading);
  });
}
