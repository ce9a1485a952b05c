import { nameKey } from '../text/plainText';
import { fieldRefusal } from './refusal';
import type { Records } from './schemas';
import { NOUNS, putRecord, type Snapshot } from './snapshot';

export const UNIQUELY_NAMED = ['spaces', 'containers', 'categories'] as const;

type Named = (typeof UNIQUELY_NAMED)[number];

/** Spaces and categories are unique in the home, containers in their space. */
export const uniqueKey = (record: Records[Named]) =>
  `${'spaceId' in record ? record.spaceId : ''}/${nameKey(record.name)}`;

export function twinOf<C extends Named>(home: Snapshot, collection: C, record: Records[C]): Records[C] | undefined {
  const key = uniqueKey(record);
  return home[collection].find((other) => other.id !== record.id && uniqueKey(other) === key);
}

export function putUnique<C extends Named>(home: Snapshot, collection: C, record: Records[C]): Snapshot {
  if (twinOf(home, collection, record)) throw fieldRefusal('name', `A ${NOUNS[collection]} with this name exists`);
  return putRecord(home, collection, record);
}
