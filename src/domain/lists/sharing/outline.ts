import type { Item } from '../../records/schemas';
import type { Snapshot } from '../../records/snapshot';
import type { PlaceGroup } from '../../rules/placeGroups';
import { counted, quoted } from '../../text/plainText';
import { type Entry, plainEntry } from '../entry';
import { filledPlacesOf } from './filledPlaces';

const TITLE = / · [\d,]+ items?$/;
const HEADING = /^(?:“((?:[^”]|””)+)”|([^›]+?))(?: › (.+))?:$/;
const ITEM = /^• (.+?)(?: ×(\d+))?$/;
const LIKE_A_QUANTITY = / ×\d+$/;
const NEEDS_QUOTES = /^[•“]|›/;

const onOneLine = (text: string) => text.replace(/[\n\r\u2028\u2029]/g, ' ');

function linesOf({ space, container, items }: PlaceGroup): string[] {
  const spaceName = NEEDS_QUOTES.test(space.name) ? quoted(space.name.replaceAll('”', '””')) : space.name;
  return [
    '',
    container ? `${spaceName} › ${container.name}:` : `${spaceName}:`,
    ...items.map(({ name, quantity }) =>
      quantity > 1 || LIKE_A_QUANTITY.test(onOneLine(name)) ? `• ${name} ×${quantity}` : `• ${name}`,
    ),
  ];
}

/** Nothing in it rests on indentation or capitals, which messaging apps and label printers do not keep. */
export function writeOutline(home: Snapshot, title: string, items: readonly Item[]): string {
  const lines = filledPlacesOf(home, items).flatMap(linesOf);
  return [`${title} · ${counted(items.length, 'item')}`, ...lines].map(onOneLine).join('\n');
}

/** The title is the sign that the lines below it are to be taken letter for letter. */
export const findOutlineTitle = (lines: readonly string[]): number =>
  lines.findIndex((line, at) => TITLE.test(line.trim()) && HEADING.test((lines[at + 1] || lines[at + 2] || '').trim()));

/** A line as `writeOutline` writes it, or nothing for one that somebody has added. */
export function readOutlineLine(raw: string, line: number): Entry | undefined {
  const text = raw.trim();
  const [, name, quantity = '1'] = ITEM.exec(text) ?? [];
  if (name) return { ...plainEntry(line, name, 'item'), quantity, isExact: true };
  const [, inQuotes, space = inQuotes?.replaceAll('””', '”'), container] = HEADING.exec(text) ?? [];
  if (!space) return TITLE.test(text) ? plainEntry(line, text, 'leftOut') : undefined;
  const place = { names: container ? [space, container] : [space], startsWith: 'space' } as const;
  return { ...plainEntry(line, text.slice(0, -1), 'space'), place, isExact: true };
}
