import { BUILT_IN_CATEGORIES } from '../../content/builtInCategories';
import type { AnyRecord } from './links';
import { findById } from './recordLists';
import { Refusal } from './refusal';
import { type Collection, type Records, SCHEMAS } from './schemas';

/** Everything that a household has recorded. Rules return a new one and share the parts that did not change. */
export type Snapshot = { readonly [C in Collection]: readonly Records[C][] };

/** What a rule needs from the outside world. */
export interface Context {
  now: string;
  newId(): string;
}

export type Change = (home: Snapshot, context: Context) => Snapshot;

export const inTurn =
  (changes: readonly Change[]): Change =>
  (home, context) =>
    changes.reduce((current, change) => change(current, context), home);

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

/** Rules leave a list identical unless they change it. */
export const isSameHome = (a: Snapshot, b: Snapshot): boolean => COLLECTIONS.every((name) => a[name] === b[name]);

export const goneRefusal = (collection: Collection) => new Refusal(`That ${NOUNS[collection]} no longer exists`);

export function requireRecord<C extends Collection>(home: Snapshot, collection: C, id: string): Records[C] {
  const record = findById(home[collection], id);
  if (!record) throw goneRefusal(collection);
  return record;
}

/** A list as the user sees it: the checklist that holds a plan's tasks is not one of their checklists. */
export const recordsOnShow = (home: Snapshot, collection: Collection): readonly AnyRecord[] =>
  home[collection].filter((record: AnyRecord) => !record.planId);
