import { nameKey } from '../text/plainText';
import { putRecord } from './putRecord';
import { findById } from './recordLists';
import { fieldRefusal } from './refusal';
import type { Records } from './schemas';
import { NOUNS, type Snapshot } from './snapshot';

export const UNIQUELY_NAMED = ['spaces', 'containers', 'categories'] as const;

type Named = (typeof UNIQUELY_NAMED)[number];

/** Spaces and categories are unique in the home, containers in their space. */
export const uniqueKey = (record: Records[Named], keyOfName = nameKey) =>
  `${'spaceId' in record ? record.spaceId : ''}/${keyOfName(record.name)}`;

export function twinOf<C extends Named>(home: Snapshot, collection: C, record: Records[C]): Records[C] | undefined {
  const key = uniqueKey(record);
  return home[collection].find((other) => other.id !== record.id && uniqueKey(other) === key);
}

/** Whether the record would get a twin that it did not have in `before`. Twins that are already stored may stay. */
export function gainsTwin<C extends Named>(home: Snapshot, collection: C, record: Records[C], before = home): boolean {
  const stored = findById(before[collection], record.id);
  const hadTwin = stored && uniqueKey(stored) === uniqueKey(record) && twinOf(before, collection, stored);
  return !hadTwin && twinOf(home, collection, record) !== undefined;
}

export function putUnique<C extends Named>(home: Snapshot, collection: C, record: Records[C]): Snapshot {
  if (gainsTwin(home, collection, record)) throw fieldRefusal('name', `A ${NOUNS[collection]} with this name exists`);
  return putRecord(home, collection, record);
}
