import { memoizeByObject } from '../memoize';
import type { Item } from '../records/schemas';
import { fold, foldedName } from '../text/fold';
import { capitalized } from '../text/plainText';
import { lexicon, type OfferedName } from '../vocabulary/lexicon';

const MOST_COMPLETIONS = 5;

export const ownNames = memoizeByObject((items: readonly Item[]) => {
  const names = new Map(items.map((item) => [foldedName(item), item.name]));
  return [...names].map(([folded, name]) => ({ name, folded, obscurity: folded.length }));
});

/** The likeliest names that start with the text, then those with a later word that does. */
function namesCompleting(candidates: readonly OfferedName[], typed: string): OfferedName[] {
  const likeliestWhere = (fits: (folded: string) => boolean) =>
    candidates.filter(({ folded }) => fits(folded)).sort((a, b) => a.obscurity - b.obscurity);
  const laterWord = ` ${typed}`;
  const names = likeliestWhere((folded) => folded.startsWith(typed) && folded !== typed);
  const more = names.length < MOST_COMPLETIONS ? likeliestWhere((folded) => folded.includes(laterWord)) : [];
  return [...names, ...more].slice(0, MOST_COMPLETIONS);
}

/** Names that complete what was typed: the user's own, then everyday ones. */
export function completions(items: readonly Item[], text: string): string[] {
  const typed = fold(text);
  if (!typed) return [];
  const names = new Map(namesCompleting(ownNames(items), typed).map(({ folded, name }) => [folded, name]));
  for (const { folded, name } of namesCompleting(lexicon().everydayNames, typed)) {
    if (!names.has(folded)) names.set(folded, capitalized(name));
  }
  return [...names.values()].slice(0, MOST_COMPLETIONS);
}
