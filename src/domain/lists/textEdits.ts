import { groupBy } from '../records/recordLists';
import { Refusal } from '../records/refusal';
import type { Space } from '../records/schemas';
import { type Corrections, KEY_OF_PART, NO_CORRECTIONS, withKeys } from './corrections';
import type { KeyedEntry } from './entry';
import { linesOf, readEntries } from './readEntries';
import { takeUntil } from './wording';

const filledLinesOf = (text: string) => new Set(linesOf(text).flatMap((line) => line.trim() || []));

/** An edit leaves at least half of the shorter text's lines as they were, or changes the only one. */
function isAnotherList(before: string, after: string): boolean {
  const [old, fresh] = [filledLinesOf(before), filledLinesOf(after)];
  const kept = [...fresh].filter((line) => old.has(line)).length;
  return kept === 0 ? old.size !== 1 || fresh.size !== 1 : Math.min(old.size, fresh.size) > 2 * kept;
}

/** The new key for each old one. What is unchanged at either end pairs off first, so that namesakes keep their own. */
function findNewKeys(before: readonly KeyedEntry[], after: readonly KeyedEntry[]): Map<string, string> {
  const newKeys = new Map<string, string>();
  const [old, fresh] = [new Set(before), new Set(after)];
  function pair(entry: KeyedEntry, twin: KeyedEntry | undefined): void {
    if (!twin) return;
    newKeys.set(entry.key, twin.key);
    old.delete(entry);
    fresh.delete(twin);
  }
  function pairWhileAlike(entries: readonly KeyedEntry[], twins: readonly KeyedEntry[]): void {
    takeUntil(entries, ({ text }, at) => text !== twins[at]?.text).forEach((entry, at) => pair(entry, twins[at]));
  }
  pairWhileAlike(before, after);
  pairWhileAlike([...old].reverse(), [...fresh].reverse());
  for (const likeness of ['text', 'line'] as const) {
    const waiting = groupBy([...fresh].reverse(), (entry) => entry[likeness]);
    for (const entry of [...old]) pair(entry, waiting.get(entry[likeness])?.pop());
  }
  return newKeys;
}

/** Corrections stay with their lines through an edit, and end with their list. */
export function correctionsAfterEdit(
  spaces: readonly Space[],
  { roles, categoryIds, addedAgain, meanings }: Corrections,
  [before, after]: readonly [string, string],
): Partial<Corrections> {
  if (isAnotherList(before, after)) return NO_CORRECTIONS;
  if (Object.keys({ ...roles, ...categoryIds, ...addedAgain }).length === 0) return {};
  const entriesOf = (text: string) => withKeys(readEntries(text, { spaces, meanings }).entries);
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
