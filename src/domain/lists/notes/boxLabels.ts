import type { Space } from '../../records/schemas';
import { namesNumberedContainer } from '../containerNames';
import { namesNothingButSpace } from '../placeNames';
import { holdsForMost, splitEnumeration } from '../wording';
import { areSeparateThings, listsContents } from './enumerations';
import type { NoteLine } from './noteLines';

const NUMBER_AND_CONTENTS = /^(?:(\p{L}+ #?\d{1,3})|(#\d{1,3}))[.):]? (\p{L}.*)$/u;
const BEFORE_NEXT_LABEL = /[.;] (?=[^.,;:]{1,30}(?::| [-–—]) )/;
const LONGEST_RUN_ON_LINE = 5000;
const BOX_ROOM_AND_CONTENTS = /^([^:]{1,20}): ([^,:]{1,30}?)(?::| [-–—]) (.+)$/;

/** Rewrites "Box 1 hats, maps" and "#1 hats, maps" as "Box 1: hats, maps", where several lines are so. */
function withColonsAfterNumbers(lines: readonly NoteLine[]): readonly NoteLine[] {
  const rewritten = new Map(
    lines.flatMap((line) => {
      const [, box, number, contents = ''] = NUMBER_AND_CONTENTS.exec(line.text) ?? [];
      const label = box ?? `Box ${number}`;
      return contents && namesNumberedContainer(label) ? [[line, `${label}: ${contents}`] as const] : [];
    }),
  );
  const areBoxes =
    rewritten.size > 1 &&
    holdsForMost([...rewritten.keys()], ({ text }) => areSeparateThings(splitEnumeration(text).slice(1)));
  return areBoxes ? lines.map((line) => ({ ...line, text: rewritten.get(line) ?? line.text })) : lines;
}

/** "Shed - saw, rake. Attic - fan, rug." is two lines run together. */
function splitRunOnLine(spaces: readonly Space[], line: NoteLine): NoteLine[] {
  const texts = line.text.length > LONGEST_RUN_ON_LINE ? [] : line.text.split(BEFORE_NEXT_LABEL);
  const areLists = texts.length > 1 && holdsForMost(texts, (text) => listsContents(spaces, text));
  return areLists ? texts.map((text) => ({ ...line, text })) : [line];
}

/** Brings the ways of labelling a box to one, with a colon before its contents: "Box 1 - Kitchen: pans". */
export const withBoxLabelsMarked = (spaces: readonly Space[], lines: readonly NoteLine[]): NoteLine[] =>
  withColonsAfterNumbers(lines.flatMap((line) => splitRunOnLine(spaces, line))).map((line) => {
    const [, box = '', room = '', contents] = BOX_ROOM_AND_CONTENTS.exec(line.text) ?? [];
    const hasRoom = contents && namesNumberedContainer(box) && namesNothingButSpace(spaces, room);
    return hasRoom ? { ...line, text: `${box} - ${room}: ${contents}` } : line;
  });
