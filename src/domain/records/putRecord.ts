import { nameKey } from '../text/plainText';
import { type AnyRecord, clearedFields, isBroken, linksFrom } from './links';
import { findById, hasChangedFields } from './recordLists';
import { type Collection, LABEL_FIELDS, type Records, validateRecord } from './schemas';
import { goneRefusal, type Snapshot } from './snapshot';

/**
 * A new or changed record as it is stored: valid, and with no link to what has gone.
 * A name that shows nothing counts as empty, unless the `stored` record has it already.
 */
export function prepareRecord<C extends Collection>(
  home: Snapshot,
  collection: C,
  record: Records[C],
  stored?: AnyRecord,
): Records[C] {
  const given: AnyRecord = record;
  const blank = LABEL_FIELDS.find((field) => given[field] !== stored?.[field] && !nameKey(String(given[field])));
  return linksFrom(collection).reduce(
    (prepared, link) => {
      if (!isBroken(home, link, prepared)) return prepared;
      if (link.whenMissing === 'delete') throw goneRefusal(link.to);
      return { ...prepared, ...clearedFields(link) };
    },
    validateRecord(collection, blank ? { ...record, [blank]: '' } : record),
  );
}

/** Adds a record or replaces the one with its id. `stamp` is set only if something else changes. */
export function putRecord<C extends Collection>(
  home: Snapshot,
  collection: C,
  record: Records[C],
  stamp?: Partial<Records[C]>,
): Snapshot {
  const list: readonly Records[C][] = home[collection];
  const stored = findById<Records[C]>(list, record.id);
  const prepared = prepareRecord(home, collection, record, stored);
  if (stored && !hasChangedFields(stored, prepared)) return home;
  const stamped: Records[C] = { ...prepared, ...stamp };
  return {
    ...home,
    [collection]: stored ? list.map((each) => (each === stored ? stamped : each)) : [...list, stamped],
  };
}
