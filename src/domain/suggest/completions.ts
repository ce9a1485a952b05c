import { memoizeByObject } from '../memoize';
import type { Item } from '../records/schemas';
import { foldedName } from '../search/searchIndex';
import { fold } from '../text/fold';
import { EVERYDAY_NAMES } from './everydayWords';

const MOST = 5;

type Names = readonly { name: string }[];

const everyday: Names = EVERYDAY_NAMES.map((name) => ({ name }));

const foldedNames = memoizeByObject((records: Names) => records.map(foldedName));

/** The shortest distinct names that start with the text, then those with a later word that does. */
function completing(records: Names, typed: string) {
  const laterWord = ` ${typed}`;
  const fitting = new Map<string, string>();
  foldedNames(records).forEach((name, at) => {
    if (name.startsWith(typed) || name.includes(laterWord)) fitting.set(name, records[at]?.name ?? name);
  });
  const rank = (name: string) => name.length + (name.startsWith(typed) ? 0 : 1000);
  return [...fitting].sort(([a], [b]) => rank(a) - rank(b)).slice(0, MOST + 1);
}

/** Names that complete what was typed: the user's own, then everyday ones. */
export function completions(items: readonly Item[], text: string): string[] {
  const typed = fold(text);
  if (!typed) return [];
  const names = new Map<string, string>();
  for (const [folded, name] of [...completing(items, typed), ...completing(everyday, typed)]) {
    if (folded !== typed && !names.has(folded)) names.set(folded, name);
  }
  return [...names.values()].slice(0, MOST);
}
