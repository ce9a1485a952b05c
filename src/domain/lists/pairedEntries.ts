import { groupBy } from '../records/recordLists';
import type { KeyedEntry } from './entry';
import { takeUntil } from './wording';

/** With its text and its whole line as written, which tells the office's lamp from the bedroom's. */
type WrittenEntry = KeyedEntry & { written: string };

const MOST_MENDED_AT_ONCE = 20;
const LONGEST_COMPARED = 200;

const lengthOfSameStart = (letters: readonly string[], others: readonly string[]) =>
  takeUntil(letters, (letter, at) => letter !== others[at]).length;

/** Whether most of the shorter text is still there at the ends of the longer: "Hammr" and "Hammer x2". */
function isMended(before: string, after: string): boolean {
  const [old = [], fresh = []] = [before, after].map((text) => [...text.slice(0, LONGEST_COMPARED)]);
  const kept = lengthOfSameStart(old, fresh) + lengthOfSameStart([...old].reverse(), [...fresh].reverse());
  return kept > Math.min(old.length, fresh.length) / 2;
}

/** The key after an edit for each key before it. The surest pairs are made first, so that namesakes keep their own. */
export function findNewKeys(before: readonly WrittenEntry[], after: readonly WrittenEntry[]): Map<string, string> {
  const newKeys = new Map<string, string>();
  const [old, fresh] = [new Set(before), new Set(after)];
  const fromBottom = (entries: ReadonlySet<WrittenEntry>) => [...entries].reverse();

  function pair(entry: WrittenEntry, twin: WrittenEntry | undefined): void {
    if (!twin || !fresh.delete(twin)) return;
    old.delete(entry);
    newKeys.set(entry.key, twin.key);
  }

  function pairWhileUnchanged(entries: readonly WrittenEntry[], twins: readonly WrittenEntry[]): void {
    takeUntil(entries, (entry, at) => entry.written !== twins[at]?.written).forEach((entry, at) =>
      pair(entry, twins[at]),
    );
  }

  pairWhileUnchanged(before, after);
  pairWhileUnchanged(fromBottom(old), fromBottom(fresh));
  for (const likeness of ['written', 'text'] as const) {
    const waiting = groupBy(fromBottom(fresh), (entry) => entry[likeness]);
    for (const entry of [...old]) pair(entry, waiting.get(entry[likeness])?.pop());
  }
  // From the bottom, since a new line is often typed in front of an old one and then parted from it.
  for (const entry of Math.max(old.size, fresh.size) > MOST_MENDED_AT_ONCE ? [] : fromBottom(old)) {
    pair(
      entry,
      fromBottom(fresh).find(({ text }) => isMended(entry.text, text)),
    );
  }
  const [renamed] = old;
  if (renamed && old.size === 1 && fresh.size === 1) pair(renamed, after[before.indexOf(renamed)]);
  return newKeys;
}
