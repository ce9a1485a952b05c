import type { Space } from '../records/schemas';

const LARGEST = 15;
const SMALLEST = 8;
/** What a 1×1 tile has for its name on the narrowest phone. */
const NARROWEST_ROOM = 60;
export const NAME_LINES = 3;

/** Widths in Nunito Bold, in ems and rounded up. Measuring would take a layout pass for every tile. */
const LETTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[ijlI'’.,:!| ]/, 0.3],
  [/[frt()/-]/, 0.42],
  [/[cszy]/, 0.52],
  [/[mwM]/, 0.9],
  [/W/, 1.12],
  [/\p{Lu}|&/u, 0.75],
  [/[\p{Ll}\d]/u, 0.6],
];

const emsOf = (text: string) =>
  [...text].reduce((sum, letter) => sum + (LETTER_WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? 1), 0);

function linesNeeded(words: readonly string[], lineEms: number): number {
  let [lines, used] = [1, 0];
  for (const word of words) {
    const ems = emsOf(word.trimEnd());
    if (ems > lineEms) return Infinity;
    if (used + ems > lineEms) [lines, used] = [lines + 1, 0];
    used += emsOf(word);
  }
  return lines;
}

/** The largest type in which a name fits a tile this wide with no word broken. */
export function nameSizeFor(name: string, width: number): number {
  const words = name.match(/[\u3040-\u9fff]|[^\s\u3040-\u9fff-]+[\s-]*/g) ?? [];
  let size = LARGEST;
  while (size > SMALLEST && linesNeeded(words, width / size) > NAME_LINES) size -= 0.5;
  return size;
}

/** A new space is wide only if its name would not be readable otherwise. */
export const widthForName = (name: string): Space['width'] => (nameSizeFor(name, NARROWEST_ROOM) > SMALLEST ? 1 : 2);
