import type { Space } from '../../records/schemas';
import { mentionsContainerOrSpot, namesNumberedContainer } from '../containerNames';
import { type Entry, type PlacePath, RANKS } from '../entry';
import { spacePathOf } from '../placePaths';
import { namesItems, usualMeaningOf } from '../tables/labels';
import { mentionsThing } from '../wording';
import { findDescriptions, isHeadingOfOneThing } from './descriptions';
import type { NoteLine } from './noteLines';
import { isRemarkOn, type LineWithDetails, tellsOfThing } from './remarks';

interface DescribedLine extends LineWithDetails, Pick<Entry, 'quantity' | 'place'> {
  /** Written as "Item: Drill", so that the labelled lines level with it are its own. */
  isRecord?: boolean;
}

function readLabel({ text }: NoteLine) {
  const [, label = '', value = ''] = /^([^:]{1,20}): (.+)$/.exec(text) ?? [];
  return { label, value, meaning: label ? usualMeaningOf(label) : undefined };
}

/** The lines like "Item: Drill". A lone "Name:" is the owner's. */
function findRecords(lines: readonly NoteLine[]): Set<NoteLine> {
  const items = lines.filter(({ text }) => /^item ?: /i.test(text));
  const names = lines.filter(({ text }) => /^name ?: /i.test(text));
  return new Set(items.length === 0 && names.length > 1 ? names : items);
}

/** The place of the line above, with the room or the box that this one adds. */
function placeGivenBy(spaces: readonly Space[], line: NoteLine, above: DescribedLine): PlacePath | undefined {
  const { label, value, meaning } = readLabel(line);
  const { names = [], startsWith = 'container' } = above.place ?? {};
  const room = meaning === 'space' || meaning === 'place' ? spacePathOf(spaces, value) : [];
  if (room.length > 0) return { names: startsWith === 'space' ? room : [...room, ...names], startsWith: 'space' };
  const givesBox = meaning === 'place' ? mentionsContainerOrSpot(value) : meaning === 'container' && above.isRecord;
  const box = /^\d+$/.test(value) ? `${label} ${value}` : value;
  return givesBox ? { names: [...names.slice(0, 2), box], startsWith } : undefined;
}

/** What a line says about the one above it, or undefined if it stands for itself. */
function readDetail(
  spaces: readonly Space[],
  above: DescribedLine,
  line: NoteLine,
  next: NoteLine | undefined,
): Partial<DescribedLine> | undefined {
  const { label, value, meaning } = readLabel(line);
  const isBeneath =
    line.indent > above.indent ||
    (!!line.bullet && !above.bullet) ||
    (!!above.isRecord && !!label && !line.opensParagraph) ||
    (!!meaning && isHeadingOfOneThing(above));
  if (!isBeneath && line.opensParagraph && above.rank >= RANKS.plain) return undefined;
  const place = placeGivenBy(spaces, line, above);
  // Level with an item, "Room: Attic" heads the lines below instead.
  if (place && (isBeneath || namesNumberedContainer(above.text))) return { place };
  if (meaning === 'quantity') return { quantity: value };
  // Beside one usual label, any other that names no thing is a detail too.
  const isBesideUsual = above.details[0] ?? /detail|quantity/.test((next && readLabel(next).meaning) ?? '');
  const isFurther = isBesideUsual && label && !namesItems(meaning) && !mentionsThing(label);
  const isDetail =
    meaning === 'detail' ||
    (isBeneath && (meaning === 'memo' || meaning === 'category' || isFurther || isRemarkOn(spaces, above, line, next)));
  return isDetail ? {} : undefined;
}

/** Gives remarks, and lines such as "Serial: X1" and "Qty: 2", to the line that they describe. Drops other prose. */
export function withDetailsGathered(
  spaces: readonly Space[],
  lines: readonly NoteLine[],
  prose: ReadonlySet<NoteLine>,
): DescribedLine[] {
  const records = findRecords(lines);
  const descriptions = findDescriptions(spaces, lines);
  const givesRoom = ({ text }: NoteLine) => /^(?:room|location): /i.test(text);
  const roomsComeFirst = lines.findIndex(givesRoom) < lines.findIndex((line) => records.has(line));
  const gathered: DescribedLine[] = [];
  for (const [at, line] of lines.entries()) {
    const above = gathered.at(-1);
    const isDirectlyBelow = above && (above.details.at(-1) ?? above).line === lines[at - 1]?.line;
    const isSentenceOn = isDirectlyBelow && (descriptions.has(line) || tellsOfThing(above, line, prose.has(line)));
    const headsRecords = roomsComeFirst && givesRoom(line);
    const detail = above && !prose.has(line) && !headsRecords && readDetail(spaces, above, line, lines[at + 1]);
    if (above && (detail || isSentenceOn)) Object.assign(above, detail).details.push(line);
    else if (records.has(line)) gathered.push({ ...line, text: readLabel(line).value, isRecord: true, details: [] });
    else if (!prose.has(line)) gathered.push({ ...line, details: [] });
  }
  return gathered;
}
