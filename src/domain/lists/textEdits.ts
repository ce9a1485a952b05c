import { LIMITS } from '../records/limits';
import { Refusal } from '../records/refusal';
import type { Space } from '../records/schemas';
import { type Corrections, KEY_OF_PART, NO_CORRECTIONS, withKeys } from './corrections';
import { findNewKeys } from './pairedEntries';
import { filledLinesOf, linesOf, readEntries } from './readEntries';

/** An edit changes, parts or joins a line, or leaves most of the shorter text's lines as they were. */
function isAnotherList(before: string, after: string): boolean {
  const [old, fresh] = [new Set(filledLinesOf(before)), new Set(filledLinesOf(after))];
  const kept = [...fresh].filter((line) => old.has(line)).length;
  const changesOneLine = old.size + fresh.size - 2 * kept <= 3;
  return fresh.size === 0 || !(changesOneLine || kept > Math.min(old.size, fresh.size) / 2);
}

/** Corrections stay with their lines through an edit, and end with their list. */
export function correctionsAfterEdit(
  spaces: readonly Space[],
  { roles, categoryIds, addedAgain, meanings }: Corrections,
  [before, after]: readonly [string, string],
): Partial<Corrections> {
  if (isAnotherList(before, after)) return NO_CORRECTIONS;
  if (Object.keys({ ...roles, ...categoryIds, ...addedAgain }).length === 0) return {};
  function entriesOf(text: string) {
    const lines = linesOf(text);
    const entries = withKeys(readEntries(text, { spaces, meanings }).entries);
    return entries.map((entry) => ({
      ...entry,
      written: [entry.text, lines[entry.line - 1]?.slice(0, LIMITS.memo)].join('\n'),
    }));
  }
  try {
    const newKeys = findNewKeys(entriesOf(before), entriesOf(after));
    const moved = <T>(byKey: Partial<Record<string, T>>) =>
      Object.fromEntries(
        Object.entries(byKey).flatMap(([key, value]) => {
          const [part = ''] = KEY_OF_PART.exec(key) ?? [];
          const newKey = newKeys.get(key.slice(part.length));
          return newKey ? [[part + newKey, value]] : [];
        }),
      );
    return { roles: moved(roles), categoryIds: moved(categoryIds), addedAgain: moved(addedAgain) };
  } catch (error) {
    // A text that is too long for now has no lines to follow.
    if (error instanceof Refusal) return {};
    throw error;
  }
}
