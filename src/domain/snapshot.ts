import { BUILT_IN_CATEGORIES } from '../content/builtInCategories';
import { perObject } from './memo';
import { checked, SCHEMAS, type Collection, type Records } from './records';
import { Refusal } from './refusal';

/** Everything that a household has recorded. Rules return a new one and share the parts that did not change. */
export type Snapshot = { readonly [C in Collection]: readonly Records[C][] };

/** What a rule needs from the outside world. */
export interface Context {
  now: string;
  newId(): string;
}

export type Change = (home: Snapshot, context: Context) => Snapshot;

export const COLLECTIONS = Object.keys(SCHEMAS) as Collection[];

export const NOUNS: Record<Collection, string> = {
  spaces: 'space',
  containers: 'container',
  categories: 'category',
  items: 'item',
  quickSearches: 'quick search',
  plans: 'plan',
  checklists: 'checklist',
  checklistItems: 'task',
  posts: 'post',
};

export const NEW_HOME: Snapshot = {
  spaces: [],
  containers: [],
  categories: Object.values(BUILT_IN_CATEGORIES),
  items: [],
  quickSearches: [],
  plans: [],
  checklists: [],
  checklistItems: [],
  posts: [],
};

interface Identified {
  readonly id: string;
}

const indexes = perObject((list: readonly Identified[]) => new Map(list.map((record) => [record.id, record])));

export const byId = <T extends Identified>(list: readonly T[]) => indexes(list) as unknown as ReadonlyMap<string, T>;

export const find = <T extends Identified>(list: readonly T[], id: string | null | undefined): T | undefined =>
  id ? list.find((record) => record.id === id) : undefined;

export function need<C extends Collection>(home: Snapshot, collection: C, id: string): Records[C] {
  const record = find(home[collection], id);
  if (!record) throw new Refusal(`That ${NOUNS[collection]} no longer exists`);
  return record;
}

/** An optional link, dropped if its target has gone. */
export const linkTo = (list: readonly Identified[], id: string | null) => find(list, id)?.id ?? null;

/** Validates a record and adds it, or replaces the one with its id. */
export function put<C extends Collection>(home: Snapshot, collection: C, record: Records[C]): Snapshot {
  const list = [...home[collection]];
  const index = list.findIndex(({ id }) => id === record.id);
  list[index < 0 ? list.length : index] = checked(collection, record);
  return { ...home, [collection]: list };
}

export const differs = <T extends object>(record: T, fields: Partial<T>): boolean =>
  (Object.keys(fields) as (keyof T)[]).some((key) => record[key] !== fields[key]);

/** Sets fields on the records that `fieldsFor` answers. Untouched records, and an untouched list, stay identical. */
export function amend<T extends object>(
  list: readonly T[],
  fieldsFor: (record: T) => Partial<T> | false | undefined,
): readonly T[] {
  return sameOr(
    list,
    list.map((record) => {
      const fields = fieldsFor(record);
      return fields && differs(record, fields) ? { ...record, ...fields } : record;
    }),
  );
}

export const keep = <T>(list: readonly T[], test: (record: T) => boolean) => sameOr(list, list.filter(test));

const sameOr = <T>(list: readonly T[], next: readonly T[]) =>
  list.length === next.length && list.every((record, index) => record === next[index]) ? list : next;

/** What a form did: the values that it opened with, and those that it ended with. */
export interface Edit<T> {
  from: T;
  to: T;
}

/** Applies only the fields that the user changed, so a form left open does not undo what was done elsewhere. */
export function edited<T extends object>(current: NoInfer<T> | undefined, { from, to }: Edit<T>): T {
  if (!current) return to;
  const result = { ...to };
  for (const key of Object.keys(to) as (keyof T)[]) if (from[key] === to[key]) result[key] = current[key];
  return result;
}

export const byOrder = (a: { order: number }, b: { order: number }) => a.order - b.order;

export const nextOrder = (list: readonly { order: number }[]) =>
  list.reduce((next, { order }) => Math.max(next, order + 1), 0);

export function reordered<T extends Identified & { order: number }>(list: readonly T[], ids: readonly string[]) {
  const orders = new Map(ids.map((id, order) => [id, order]));
  return amend(list, ({ id }) => orders.has(id) && ({ order: orders.get(id) } as Partial<T>));
}

/** The ids in order, with one moved a step earlier (-1) or later (1). */
export function shifted(list: readonly Identified[], id: string, step: -1 | 1): string[] {
  const ids = list.map((record) => record.id);
  const from = ids.indexOf(id);
  ids.splice(Math.max(0, from + step), 0, ...ids.splice(from, 1));
  return ids;
}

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
