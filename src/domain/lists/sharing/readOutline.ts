import type { Space } from '../../records/schemas';
import { PACKING_BOX } from '../containerNames';
import { type Entry, plainEntry } from '../entry';
import { refuseTooManyLines } from '../listSize';
import { withHiddenTextKept } from '../markup/hiddenText';
import { readNote } from '../notes/readNote';
import { namesNothingButSpace, spaceCalled } from '../placeNames';

const TITLE = / · ([\d,]+) items?$/;
const HEADING = /^(?:“((?:[^”]|””)+)”|([^›]+?))(?: › (.+))?:$/;
const ITEM = /^• (.+?)(?: ×(\d+))?$/;
/** The app's own names may look like any count, but seldom like these. */
export const TYPED_COUNT = /^\d+ ?x | x ?\d+$/;
const BOX_HEADING = new RegExp(`^(?:[^›]* )?${PACKING_BOX}(?: #?\\d+)?:$`, 'i');

/** The title is the sign that the lines below it are to be taken letter for letter. */
export const isOutlineTitleAt = (lines: readonly string[], at: number): boolean =>
  TITLE.test(lines[at]?.trim() ?? '') && HEADING.test((lines[at + 1] || lines[at + 2] || '').trim());

export const findOutlineTitle = (lines: readonly string[]): number =>
  lines.findIndex((_, at) => isOutlineTitleAt(lines, at));

/** Whether there are more bullets than the titles count, so that some of them may be a person's. */
function isAddedTo([title = '', ...texts]: readonly string[]): boolean {
  const counts = [title, ...texts.filter((text) => !ITEM.test(text))].map((text) => TITLE.exec(text)?.[1] ?? '');
  const counted = counts.reduce((sum, count) => sum + Number(count.replaceAll(',', '')), 0);
  return texts.filter((text) => /^[•*-] .*[^:]$/.test(text) || ITEM.test(text)).length > counted;
}

/** A line as `writeOutline` writes it, or nothing for one of another form. */
function readOwnLine(text: string, line: number, mayBeAdded: boolean): Entry | undefined {
  const [, name, count] = ITEM.exec(text) ?? [];
  const quantity = count ?? (mayBeAdded && TYPED_COUNT.test(name ?? '') ? undefined : '1');
  if (name) return { ...plainEntry(line, name, 'item'), quantity, isExact: true };
  const [, inQuotes, space = inQuotes?.replaceAll('””', '”'), container] = HEADING.exec(text) ?? [];
  if (!space) return TITLE.test(text) ? plainEntry(line, text, 'leftOut') : undefined;
  const place = { names: container ? [space, container] : [space], startsWith: 'space' } as const;
  return { ...plainEntry(line, text.slice(0, -1), 'space'), place, isExact: true };
}

/** Reads a shared list, and each line that people have written before it or into it by itself. */
export function readOutline(spaces: readonly Space[], lines: readonly string[], titleAt: number): Entry[] {
  // Its headings and title are not counted, so that as many items can come back as any other list brings.
  refuseTooManyLines(lines.filter((line, at) => line.trim() && (lines[at - 1] || !line.endsWith(':'))).length - 1);
  const texts = lines.map((line) => line.trim());
  const mayBeAdded = isAddedTo(texts.slice(titleAt));
  return texts.flatMap((text, at) => {
    const line = at + 1;
    if (!text) return [];
    if (at === titleAt) return plainEntry(line, text, 'leftOut');
    const name = text.replace(/:$/, '');
    if (mayBeAdded && at > titleAt && !texts[at - 1] && texts[line]) {
      if (BOX_HEADING.test(text) && !spaceCalled(spaces, name)) return plainEntry(line, name, 'container');
      if (/^\p{L}[^:]*$/u.test(text) && namesNothingButSpace(spaces, text)) return plainEntry(line, text, 'space');
    }
    const raws = lines.slice(at, line);
    return (
      (at > titleAt && readOwnLine(text, line, mayBeAdded)) ||
      withHiddenTextKept(raws, readNote(spaces, raws, line), line)
    );
  });
}
