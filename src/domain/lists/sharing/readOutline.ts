import type { Space } from '../../records/schemas';
import { namesContainerOrAnyBox } from '../containerNames';
import { type Entry, plainEntry } from '../entry';
import { refuseTooManyLines } from '../listSize';
import { readNote } from '../notes/readNote';
import { namesSpace } from '../placeNames';

const TITLE = / · ([\d,]+) items?$/;
const HEADING = /^(?:“((?:[^”]|””)+)”|([^›]+?))(?: › (.+))?:$/;
const ITEM = /^• (.+?)(?: ×(\d+))?$/;

/** The title is the sign that the lines below it are to be taken letter for letter. */
export const findOutlineTitle = (lines: readonly string[]): number =>
  lines.findIndex((line, at) => TITLE.test(line.trim()) && HEADING.test((lines[at + 1] || lines[at + 2] || '').trim()));

/** Whether there are more bullets than the titles count, so that some of them may be a person's. */
function isAddedTo([title = '', ...texts]: readonly string[]): boolean {
  const counts = [title, ...texts.filter((text) => !ITEM.test(text))].map((text) => TITLE.exec(text)?.[1] ?? '');
  const counted = counts.reduce((sum, count) => sum + Number(count.replaceAll(',', '')), 0);
  return texts.filter((text) => /^[•*-] .*[^:]$/.test(text) || ITEM.test(text)).length > counted;
}

/** A line as `writeOutline` writes it, or nothing for one of another form. */
function readOwnLine(spaces: readonly Space[], text: string, line: number, mayBeAdded: boolean): Entry | undefined {
  const [, name, quantity = mayBeAdded ? undefined : '1'] = ITEM.exec(text) ?? [];
  if (name) return { ...plainEntry(line, name, 'item'), quantity, isExact: true };
  const [, inQuotes, space = inQuotes?.replaceAll('””', '”'), container] = HEADING.exec(text) ?? [];
  if (!space) return TITLE.test(text) ? plainEntry(line, text, 'leftOut') : undefined;
  if (mayBeAdded && !container && namesContainerOrAnyBox(space) && !namesSpace(spaces, space)) return undefined;
  const place = { names: container ? [space, container] : [space], startsWith: 'space' } as const;
  return { ...plainEntry(line, text.slice(0, -1), 'space'), place, isExact: true };
}

/** Reads a shared list. What people have written before it or into it is read as a note. */
export function readOutline(spaces: readonly Space[], lines: readonly string[], titleAt: number): Entry[] {
  // Its headings and title are not counted, so that as many items can come back as any other list brings.
  refuseTooManyLines(lines.filter((line, at) => line.trim() && (lines[at - 1] || !line.endsWith(':'))).length - 1);
  const texts = lines.map((line) => line.trim());
  const mayBeAdded = isAddedTo(texts.slice(titleAt));
  const ownEntries = texts.flatMap((text, at) => {
    if (at === titleAt) return plainEntry(at + 1, text, 'leftOut');
    return (at > titleAt && readOwnLine(spaces, text, at + 1, mayBeAdded)) || [];
  });
  function noteBefore(nth: number): Entry[] {
    const [start = 0, next] = [ownEntries[nth - 1]?.line, ownEntries[nth]];
    const raws = lines.slice(start, next && next.line - 1);
    const leadsTo = next?.role === 'item' && raws.includes('');
    return raws.some(Boolean) ? readNote(spaces, raws, start + 1, { isBeside: false, leadsTo }) : [];
  }
  return [...ownEntries.flatMap((entry, nth) => [...noteBefore(nth), entry]), ...noteBefore(ownEntries.length)];
}
