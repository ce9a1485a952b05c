import { LIMITS } from '../records/limits';
import { type AnyRecord, isBroken, type Link, LINKS, targetOf } from '../records/links';
import { type Collection, LABEL_FIELDS, type Records } from '../records/schemas';
import { COLLECTIONS, NOUNS, type Snapshot } from '../records/snapshot';
import { uniqueKey, UNIQUELY_NAMED } from '../records/uniqueNames';

interface Fault {
  collection: Collection;
  index: number;
  cause: string;
}

/** Looser than `nameKey`, since a version 1 document may hold names that differ only in spacing or unseen characters. */
const storedNameKey = (name: string) => name.normalize('NFC').toLowerCase();

function firstRepeat<T>(list: readonly T[], keyOf: (record: T) => string | null): number {
  const seen = new Set<string>();
  return list.findIndex((record) => {
    const key = keyOf(record);
    return key !== null && seen.size === seen.add(key).size;
  });
}

function describeBrokenLink(home: Snapshot, link: Link, record: AnyRecord): string {
  const state = targetOf(home, link, record) ? 'in another space' : 'missing';
  return `Its ${link.label ?? NOUNS[link.to]} is ${state}`;
}

/** The first way in which records that are each valid do not fit together. */
export function findFault(home: Snapshot): Fault | undefined {
  for (const collection of COLLECTIONS) {
    const index = firstRepeat<{ id: string }>(home[collection], ({ id }) => id);
    if (index >= 0) return { collection, index, cause: `Another ${NOUNS[collection]} has the same id` };
  }
  for (const link of LINKS) {
    const index = home[link.from].findIndex((record) => isBroken(home, link, record));
    const record = home[link.from][index];
    if (record) return { collection: link.from, index, cause: describeBrokenLink(home, link, record) };
  }
  for (const collection of UNIQUELY_NAMED) {
    const index = firstRepeat<Records[typeof collection]>(home[collection], (record) =>
      uniqueKey(record, storedNameKey),
    );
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
  const fields = Object(record) as Record<string, unknown>;
  return LABEL_FIELDS.map((field) => fields[field]).find(
    (value): value is string => typeof value === 'string' && value !== '',
  );
}
