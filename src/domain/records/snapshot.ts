import { BUILT_IN_CATEGORIES } from '../../content/builtInCategories';
import { findById } from './recordLists';
import { Refusal } from './refusal';
import { type Collection, type Records, SCHEMAS, validateRecord } from './schemas';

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

export function requireRecord<C extends Collection>(home: Snapshot, collection: C, id: string): Records[C] {
  const record = findById(home[collection], id);
  if (!record) throw new Refusal(`That ${NOUNS[collection]} no longer exists`);
  return record;
}

/** Validates a record and adds it, or replaces the one with its id. */
export function putRecord<C extends Collection>(home: Snapshot, collection: C, record: Records[C]): Snapshot {
  const list = [...home[collection]];
  const index = list.findIndex(({ id }) => id === record.id);
  list[index < 0 ? list.length : index] = validateRecord(collection, record);
  return { ...home, [collection]: list };
}
