import { fold, singular, wordsOf } from '../text/fold';
import { hasDigit, type Part, splitIntoClauses } from '../vocabulary/parts';
import { isOfKind, type Reading, readName } from '../vocabulary/readName';

/** What a line is shows in its opening, and the vocabulary is made for names and not for paragraphs. */
const openingOf = (text: string) => text.slice(0, 100);

export const wordsIn = (text: string): string[] => wordsOf(fold(openingOf(text)));

export const readOpening = (text: string): Reading => readName(openingOf(text));

/** The parts that say what a line is about, in the order written. */
export const subjectOf = (text: string): Part[] => splitIntoClauses(fold(openingOf(text))).subject;

/** "Bedroom 2" is a bedroom, and "Box B" a box. */
export const nounOf = (name: string) => subjectOf(name).findLast(({ key }) => key.length > 1 && !hasDigit(key));

export const isThing = ({ senses }: Part): boolean => senses.some(({ role }) => !role);

export const mentionsThing = (text: string): boolean => subjectOf(text).some(isThing);

/** Whether its main noun is a known thing: "Spare keys", unlike "Key facts". */
export function namesThing(text: string): boolean {
  const { head } = readOpening(text);
  return head !== undefined && isThing(head) && !head.owner?.role;
}

export const namesAnyKind = (text: string, ...kinds: readonly string[]): boolean => {
  const reading = readOpening(text);
  return kinds.some((kind) => isOfKind(reading, kind));
};

export const isPlural = (word = ''): boolean => singular(word) !== word;

export const endsInPlural = (text: string): boolean => isPlural(wordsIn(text).at(-1));

export const isInCapitals = (text: string): boolean => /\p{Lu}{2}/u.test(text) && !/^[^(]*\p{Ll}/u.test(text);

export const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** 2 for "Two", and 0 for any other word. */
export const numberOfWord = (word: string): number => NUMBER_WORDS.indexOf(word.toLowerCase()) + 1;

export const NEARLY_ALL = 0.8;

export const holdsForMost = <T>(list: readonly T[], test: (each: T) => boolean, share = 0.5): boolean =>
  list.filter(test).length > list.length * share;

export function takeUntil<T>(list: readonly T[], ends: (each: T, at: number) => boolean): readonly T[] {
  const end = list.findIndex(ends);
  return end < 0 ? list : list.slice(0, end);
}

const SIGN_BETWEEN_NAMES = / [+|·•] /;

/** "pens/clips/tape" has three, unlike "Printer/scanner/copier" and "Hat/scarf/glove sets". */
function isPartedBySlashes(text: string): boolean {
  const names = text.split('/', 100).flatMap((name) => name.trim() || []);
  if (names.length < 3 || /[,;:]|\d ?\/|\bw\/|\([^)]{0,100}\//.test(text)) return false;
  const sharesNoun = names.every((name, at) => name.includes(' ') === (at === names.length - 1));
  return text.includes(' / ') || (!sharesNoun && (names.length > 3 || names.some(endsInPlural)));
}

/** "mugs, plates (blue, white) and cups" has three: a comma in brackets, a number or a list with semicolons stays. */
export function splitEnumeration(text: string): string[] {
  if (isPartedBySlashes(text)) return text.split('/').flatMap((name) => name.trim() || []);
  const [sign = ''] = SIGN_BETWEEN_NAMES.exec(text) ?? [];
  if (sign && text.split(sign).length > 2 && !/[,;(]/.test(text)) return text.split(sign);
  const separators = text.replace(/\([^()]*\)/g, '').split('; ').length > 2 ? ';' : ',;、，';
  const onePart = new RegExp(String.raw`(?:\([^()]*\)|\[[^[\]]*\]|\d,\d{3}|, etc\b|[^${separators}])+`, 'g');
  const names = (text.match(onePart) ?? []).flatMap((part) => part.trim().replace(/^(?:and|&) |\.$/g, '') || []);
  const last = names.length > 1 ? (names.at(-1) ?? '') : '';
  const pair = last.split(/ (?:and|&) (?<! with .{0,40})(?![^(]{0,100}\))/);
  // "Salt and pepper set" and "leek and potato" are one thing each.
  const isCounted = /^(?:an?|\d+) /.test(pair[1] ?? '') && pair.every(namesThing);
  const isTwoThings = pair.length === 2 && (isCounted || pair.every((name) => wordsIn(name).some(isPlural)));
  return isTwoThings ? [...names.slice(0, -1), ...pair] : names;
}
