import type { Space } from '../records/schemas';
import { type Corrections, NO_CORRECTIONS } from './corrections';
import { correctionsAfterEdit, filledLinesOf } from './textEdits';
import { holdsForMost } from './wording';

/** A saved list, with the corrections that decided what its items are and where. */
export type CorrectedList = Pick<Corrections, 'roles' | 'meanings' | 'placeRoles'> & { text: string };

const MOST_REMEMBERED = 3;

/** Whether a text has most of a saved list's lines, as the same note does after some months. */
function comesBackIn(text: string): (list: CorrectedList) => boolean {
  const lines = filledLinesOf(text);
  return (list) => holdsForMost([...filledLinesOf(list.text)], (line) => lines.has(line));
}

/** The newest first. A list takes the place of its earlier self, and is only kept if it was corrected. */
export function withListRemembered(
  remembered: readonly CorrectedList[],
  { text, roles, meanings, placeRoles }: CorrectedList,
): CorrectedList[] {
  const isCorrected = Object.keys({ ...roles, ...meanings, ...placeRoles }).length > 0;
  const isEarlierSelf = comesBackIn(text);
  const others = remembered.filter((list) => !isEarlierSelf(list));
  return (isCorrected ? [{ text, roles, meanings, placeRoles }, ...others] : others).slice(0, MOST_REMEMBERED);
}

/** What a newly pasted text starts with: the corrections that it was saved with before, or none. */
export function recallCorrections(
  spaces: readonly Space[],
  remembered: readonly CorrectedList[],
  pasted: string,
): Corrections {
  const list = remembered.find(comesBackIn(pasted));
  if (!list) return NO_CORRECTIONS;
  const { text, ...saved } = list;
  const corrections = { ...NO_CORRECTIONS, ...saved };
  return { ...corrections, ...correctionsAfterEdit(spaces, corrections, [text, pasted]) };
}
