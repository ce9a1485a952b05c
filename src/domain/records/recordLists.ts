import { memoizeByObject } from '../memoize';

export interface Identified {
  readonly id: string;
}

const recordsById = memoizeByObject(
  (list: readonly Identified[]) => new Map(list.map((record) => [record.id, record])),
);

export const byId = <T extends Identified>(list: readonly T[]) =>
  recordsById(list) as unknown as ReadonlyMap<string, T>;

export const findById = <T extends Identified>(list: readonly T[], id: string | null | undefined): T | undefined =>
  id ? list.find((record) => record.id === id) : undefined;

/** An optional link, dropped if its target has gone. */
export const linkIfExists = (list: readonly Identified[], id: string | null) => findById(list, id)?.id ?? null;

export const hasChangedFields = <T extends object>(record: T, fields: Partial<T>): boolean =>
  (Object.keys(fields) as (keyof T)[]).some((key) => record[key] !== fields[key]);

export const hasSameRecords = <T>(list: readonly T[], other: readonly T[]): boolean =>
  list.length === other.length && list.every((record, index) => record === other[index]);

const sameListIfUnchanged = <T>(list: readonly T[], next: readonly T[]) => (hasSameRecords(list, next) ? list : next);

/** Sets fields on the records that `fieldsFor` answers. Untouched records, and an untouched list, stay identical. */
export function updateRecords<T extends object>(
  list: readonly T[],
  fieldsFor: (record: T) => Partial<T> | false | undefined,
): readonly T[] {
  return sameListIfUnchanged(
    list,
    list.map((record) => {
      const fields = fieldsFor(record);
      return fields && hasChangedFields(record, fields) ? { ...record, ...fields } : record;
    }),
  );
}

export const filterRecords = <T>(list: readonly T[], test: (record: T) => boolean) =>
  sameListIfUnchanged(list, list.filter(test));

export function groupBy<T, K>(list: readonly T[], keyOf: (record: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const record of list) {
    const key = keyOf(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return groups;
}
