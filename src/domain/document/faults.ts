import { LIMITS } from '../records/limits';
import { applyCascades } from '../records/links';
import { byId } from '../records/recordLists';
import type { Collection, Records } from '../records/schemas';
import { COLLECTIONS, NOUNS, type Snapshot } from '../records/snapshot';
import { uniqueKey, UNIQUELY_NAMED } from '../records/uniqueNames';

interface Fault {
  collection: Collection;
  index: number;
  cause: string;
}

const OWNERS: Partial<Record<Collection, string>> = { checklists: 'plan', checklistItems: 'checklist' };

function firstRepeat<T>(list: readonly T[], keyOf: (record: T) => string | null): number {
  const seen = new Set<string>();
  return list.findIndex((record) => {
    const key = keyOf(record);
    return key !== null && seen.size === seen.add(key).size;
  });
}

function brokenLink(
  home: Snapshot,
  collection: Collection,
  record: Records[Collection],
  settled?: Records[Collection],
) {
  if (settled?.id !== record.id) return `Its ${OWNERS[collection] ?? 'space'} is missing`;
  if ('containerId' in record && 'containerId' in settled && record.containerId !== settled.containerId) {
    return byId(home.containers).has(record.containerId ?? '')
      ? 'Its container is in another space'
      : 'Its container is missing';
  }
  const lostSpace = 'spaceId' in record && 'spaceId' in settled && record.spaceId !== settled.spaceId;
  return lostSpace ? 'Its space is missing' : 'Its category is missing';
}

/** The first way in which records that are each valid do not fit together. */
export function findFault(home: Snapshot): Fault | undefined {
  for (const collection of COLLECTIONS) {
    const index = firstRepeat<{ id: string }>(home[collection], ({ id }) => id);
    if (index >= 0) return { collection, index, cause: `Another ${NOUNS[collection]} has the same id` };
  }
  const settled = applyCascades(home);
  for (const collection of COLLECTIONS) {
    const index = home[collection].findIndex((record, at) => record !== settled[collection][at]);
    const record = home[collection][index];
    if (record) return { collection, index, cause: brokenLink(home, collection, record, settled[collection][index]) };
  }
  for (const collection of UNIQUELY_NAMED) {
    const index = firstRepeat(home[collection], uniqueKey);
    if (index >= 0) return { collection, index, cause: `Another ${NOUNS[collection]} has the same name` };
  }
  const index = firstRepeat(home.checklists, ({ planId }) => planId);
  if (index >= 0) return { collection: 'checklists', index, cause: 'Its plan already has a checklist' };
  if (home.quickSearches.length > LIMITS.quickSearches) {
    const cause = `Only ${LIMITS.quickSearches} quick searches can be kept`;
    return { collection: 'quickSearches', index: LIMITS.quickSearches, cause };
  }
  return undefined;
}

/** What the user calls a record, read with care because it may come from a damaged file. */
export function labelOf(record: unknown): string | undefined {
  const { name, title, text, query } = Object(record) as Record<string, unknown>;
  return [name, title, text, query].find((value): value is string => typeof value === 'string' && value !== '');
}
