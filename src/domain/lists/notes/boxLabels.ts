import type { Space } from '../../records/schemas';
import { isSurelyContainer, namesBoxOrCupboard, namesContainer, namesNumberedContainer } from '../containerNames';
import { isSurelyPlace, namesNothingButSpace } from '../placeNames';
import { namesPath } from '../placePaths';
import { holdsForMost, mentionsThing, splitEnumeration } from '../wording';
import { areSeparateThings, listsContents, namesThingByNoun } from './enumerations';
import type { NoteLine } from './noteLines';

const NUMBER_AND_CONTENTS = /^(?:(\p{L}+ #?\d{1,3})|(#\d{1,3})(?: [-–—])?)[.):]? (\p{L}.*|(?<=^#\d+ )\d.*)$/u;
const BOX_VERB_AND_CONTENTS = /^(\p{L}{1,20} #?\d{1,3}) (?:has|holds|contains) (?!an? |no )(.{1,1000})$/u;
const NUMBER_AS_FIELD = /^(\p{L}+)(?: no\.?| number| ?#)?: (#?\d{1,3})$/u;
const MOST_FIELDS_OF_BOX = 4;
const STEP_OF_PATH = / (?:[-–—/>›→]|->) /;
const MOST_STEPS_OF_PATH = 5;
const BEFORE_NEXT_LABEL = /[.;] (?=[^.,;:]{1,30}(?::| [-–—]) )/;
const LONGEST_RUN_ON_LINE = 5000;
const TWO_LABELS_AND_CONTENTS = /^([^:]{1,20}): ([^,:]{1,30}?)(?::| [-–—]) (.+)$/;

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

/** Rewrites "Garage / Shelf 2 / drill" as "Garage / Shelf 2: drill", where most lines are paths that end in things. */
function withColonsAfterPaths(spaces: readonly Space[], lines: readonly NoteLine[]): readonly NoteLine[] {
  const read = lines.map(({ text }) => {
    const names = text.split(STEP_OF_PATH, MOST_STEPS_OF_PATH + 1);
    if (names.length < 2) return undefined;
    const [path, things = ''] = [names.slice(0, -1).join(' / '), names.at(-1)];
    const mayBePath = names.length <= MOST_STEPS_OF_PATH && !text.includes(': ') && !isSurelyPlace(spaces, things);
    const namesPlace = names.length === 2 ? namesNothingButSpace : namesPath;
    return mayBePath && namesPlace(spaces, path) ? { path, things } : undefined;
  });
  const endingInThings = read.filter((each) => each && namesThingByNoun(each.things) && !namesContainer(each.things));
  if (endingInThings.length <= Math.max(1, lines.length / 2)) return lines;
  return lines.map((line, at) => (read[at] ? { ...line, text: `${read[at].path}: ${read[at].things}` } : line));
}

/** Rewrites "Box 1: Kitchen - pans" as "Box 1 - Kitchen: pans", and "Kitchen: Top drawer: pens" with a path. */
function withRoomInLabel(spaces: readonly Space[], line: NoteLine): NoteLine {
  const [, first = '', second = '', contents] = TWO_LABELS_AND_CONTENTS.exec(line.text) ?? [];
  if (!contents) return line;
  if (namesNumberedContainer(first) && namesNothingButSpace(spaces, second))
    return { ...line, text: `${first} - ${second}: ${contents}` };
  const isSpot = isSurelyContainer(second) || (namesBoxOrCupboard(second) && line.text.includes(`${second}:`));
  const isPath =
    isSpot && namesNothingButSpace(spaces, first) && holdsForMost(splitEnumeration(contents), mentionsThing);
  return isPath ? { ...line, text: `${first} / ${second}: ${contents}` } : line;
}

/** Rewrites "Box 1 holds towels" as "Box 1: towels". "Box 1 has water damage" lists nothing. */
function withColonForVerb(line: NoteLine): NoteLine {
  const [, box = '', contents = ''] = BOX_VERB_AND_CONTENTS.exec(line.text) ?? [];
  const listsThings =
    contents && namesNumberedContainer(box) && holdsForMost(splitEnumeration(contents), namesThingByNoun);
  return listsThings ? { ...line, text: `${box}: ${contents}` } : line;
}

/** Rewrites "Box: 3" as "Box 3", where the box's contents follow and so 3 is no count. */
const withNumberInLabel = (line: NoteLine, following: readonly NoteLine[]): NoteLine => {
  const label = line.text.replace(NUMBER_AS_FIELD, '$1 $2');
  const hasContents = label !== line.text && following.some(({ text }) => /^(?:contents|items)(?::|$)/i.test(text));
  return hasContents && namesNumberedContainer(label) ? { ...line, text: label } : line;
};

/** Brings the ways of labelling a box to one, with a colon before its contents. */
export function withBoxLabelsMarked(spaces: readonly Space[], lines: readonly NoteLine[]): NoteLine[] {
  const single = withColonsAfterPaths(spaces, lines.map(withColonForVerb)).flatMap((line) =>
    splitRunOnLine(spaces, line),
  );
  return withColonsAfterNumbers(single).map((line, at, all) =>
    withRoomInLabel(spaces, withNumberInLabel(line, all.slice(at + 1, at + 1 + MOST_FIELDS_OF_BOX))),
  );
}
