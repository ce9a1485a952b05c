import { LIMITS } from '../../records/limits';
import { groupBy } from '../../records/recordLists';
import { type Entry, isHeading, plainEntry } from '../entry';
import { hiddenTextsIn } from './inline';

/**
 * Keeps what a note's markup hides in the memo of the item that it stands in or beneath. Where it is no one item's, or
 * has no room there, it is left out as a line of its own.
 */
export function withHiddenTextKept(raws: readonly string[], entries: readonly Entry[], firstLine = 1): Entry[] {
  const entriesByLine = groupBy(entries, ({ line }) => line);
  const memos = new Map<Entry, string>();
  const leftOut: Entry[] = [];
  let owners: readonly Entry[] = [];
  raws.forEach((raw, at) => {
    owners = entriesByLine.get(firstLine + at) ?? (raw.trim() ? owners : []);
    const texts = new Set(hiddenTextsIn(raw));
    if (texts.size === 0) return;
    const [owner, another] = owners.some(isHeading) ? owners.filter(({ role }) => role === 'item') : owners;
    const shown = [owner?.text, owner?.memo].join('\n').slice(0, 2 * LIMITS.memo);
    const hidden = [...texts].filter((text) => !shown.includes(text));
    if (hidden.length === 0) return;
    const memo = [owner && (memos.get(owner) ?? owner.memo), ...hidden].filter(Boolean).join('\n');
    if (owner && !another && owner.text.length + memo.length <= LIMITS.memo) memos.set(owner, memo);
    else leftOut.push(plainEntry(firstLine + at, hidden.join(' '), 'leftOut'));
  });
  return [...entries.map((entry) => (memos.has(entry) ? { ...entry, memo: memos.get(entry) } : entry)), ...leftOut];
}
