import type { Space } from '../../records/schemas';
import { namesPosition } from '../containerNames';
import { RANKS } from '../entry';
import { splitRemark } from '../itemFields';
import { isPicture } from '../markup/bullets';
import { isSurelyPlace, isTopicInCapitals, namesNothingButSpace } from '../placeNames';
import { mayBePlace } from '../placePaths';
import { isInCapitals } from '../wording';
import type { NoteLine } from './noteLines';

/** "Freezer" above "Top drawer" holds that drawer, and "Shelf 1" above "Left: paint" its left side. */
function isAboveItsParts(spaces: readonly Space[], line: NoteLine, next: NoteLine | undefined): boolean {
  if (!line.opensParagraph || line.rank !== RANKS.plain || line.indent !== next?.indent) return false;
  const [part, contents] = splitRemark(next.text);
  const isShelf =
    /^(?:\S+ ){0,2}(?:drawer|shelf|basket)\b/i.test(part) &&
    isSurelyPlace(spaces, part) &&
    !/(?:drawer|basket)$|shelf/i.test(line.text);
  const isSide = namesPosition(part) && (contents.includes(',') || next.endsInColon) && !splitRemark(line.text)[1];
  return (isShelf || isSide) && !namesNothingButSpace(spaces, line.text) && mayBePlace(spaces, line.text);
}

/** The number in "1. Kitchen" and the picture in "📦 Box 1" are no bullets of the list beneath them. */
function findPlacesWithOwnMarks(spaces: readonly Space[], lines: readonly NoteLine[]): NoteLine[] {
  const standsOut = ({ text }: NoteLine, next: NoteLine) =>
    isInCapitals(text) && !isInCapitals(next.text) && !!next.bullet;
  const marked = lines.flatMap((line, at) => {
    const next = lines[at + 1];
    const hasOwnMark = line.bullet && line.bullet !== next?.bullet && line.indent === next?.indent;
    return hasOwnMark ? { line, next, isPlace: standsOut(line, next) || isSurelyPlace(spaces, line.text) } : [];
  });
  const opensWithPicture = ({ line, next }: (typeof marked)[number]) =>
    line.opensParagraph && !next.opensParagraph && isPicture(line.bullet);
  const picturesMarkPlaces = marked.filter((each) => each.isPlace && opensWithPicture(each)).length > 1;
  return marked.flatMap((each) => (each.isPlace || (picturesMarkPlaces && opensWithPicture(each)) ? each.line : []));
}

/** A checklist gives every line a box, so only their words show its rooms. A run of rooms just lists them. */
function findPlacesInChecklist(spaces: readonly Space[], lines: readonly NoteLine[]): NoteLine[] {
  const listed = lines.slice(lines[0]?.bullet ? 0 : 1);
  if (listed.some(({ bullet, indent }) => !bullet || indent !== listed[0]?.indent)) return [];
  const places = listed.filter(({ text }, at) => {
    const next = listed[at + 1]?.text;
    const listsItsContents = text.includes(',') || (text.includes(': ') && !!next?.includes(': '));
    return (
      next && !listsItsContents && (isSurelyPlace(spaces, text) || (isTopicInCapitals(text) && !isInCapitals(next)))
    );
  });
  const headThings = places[0] === listed[0] && places.length <= listed.length / 2;
  return headThings && places.some(({ text }) => isSurelyPlace(spaces, text)) ? places : [];
}

/** Ranks the places that nothing marks as headings above the lines beneath them. */
export function withPlacesRaised(spaces: readonly Space[], lines: readonly NoteLine[]): NoteLine[] {
  const raised = new Set([
    ...findPlacesWithOwnMarks(spaces, lines),
    ...lines.filter((line, at) => isAboveItsParts(spaces, line, lines[at + 1])),
  ]);
  const inChecklist = new Set(findPlacesInChecklist(spaces, lines));
  return lines.map((line) => {
    if (raised.has(line)) return { ...line, rank: RANKS.prominent };
    return inChecklist.has(line) ? { ...line, rank: RANKS.plain, bullet: '', endsInColon: true } : line;
  });
}
