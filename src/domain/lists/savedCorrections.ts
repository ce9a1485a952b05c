import { derivedId } from '../records/derivedId';
import { LIST_BYTES } from '../records/limits';
import { isSamePlace, type Place } from '../rules/items';
import { type Corrections, NO_CORRECTIONS } from './corrections';
import type { ListForm } from './preview';
import { filledLinesOf } from './readEntries';

/** The corrections that decided what a saved list's items are and where, and what it was added to. */
export interface SavedCorrections extends Place {
  fingerprint: string;
  corrections: Pick<Corrections, 'roles' | 'meanings' | 'placeRoles'>;
}

const MOST_LISTS_KEPT = 20;

/** Only the very same lines count: in a list that is merely alike, "left out" would drop a thing that is wanted. */
const fingerprintOf = (text: string) => derivedId(filledLinesOf(text).join('\n'));

const countOf = (...records: readonly object[]) => records.flatMap((record) => Object.keys(record)).length;

/** The newest first. A list takes the place of its earlier self, and is only kept if it was corrected. */
export function withCorrectionsSaved(saved: readonly SavedCorrections[], list: ListForm): SavedCorrections[] {
  const { text, spaceId, containerId, roles, meanings, placeRoles } = list;
  const fingerprint = fingerprintOf(text);
  const own = { fingerprint, spaceId, containerId, corrections: { roles, meanings, placeRoles } };
  const others = saved.filter((each) => each.fingerprint !== fingerprint);
  return (countOf(roles, meanings, placeRoles) > 0 ? [own, ...others] : others).slice(0, MOST_LISTS_KEPT);
}

/** What a list was saved with before, unless it has corrections of its own by now or is meant for another place. */
export function recallCorrections(saved: readonly SavedCorrections[], list: ListForm): Corrections | undefined {
  const { text, spaceId, roles, meanings, placeRoles, categoryIds, addedAgain } = list;
  const isCorrected = countOf(roles, meanings, placeRoles, categoryIds, addedAgain) > 0;
  if (saved.length === 0 || isCorrected || text.length > LIST_BYTES) return undefined;
  const fingerprint = fingerprintOf(text);
  const own = saved.find((each) => each.fingerprint === fingerprint && (!spaceId || isSamePlace(each, list)));
  return own && { ...NO_CORRECTIONS, ...own.corrections };
}
