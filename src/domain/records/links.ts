import { byId, filterRecords, type Identified, updateRecords } from './recordLists';
import type { Collection, Records } from './schemas';
import type { Change, Snapshot } from './snapshot';

interface LinkFrom<C extends Collection> {
  from: C;
  field: keyof Records[C] & string;
  to: Collection;
  /** What becomes of the record when its target has gone. */
  whenMissing: 'delete' | 'clear';
  /** What the user calls the target, where its noun does not say enough. */
  label?: string;
  /** A field that the record and its target must agree on. */
  shared?: keyof Records[C] & string;
  /** A field that means nothing without this link. */
  alsoClears?: keyof Records[C] & string;
  /** The user sees the record as a part of its target, not as a thing of its own. */
  isPart?: boolean;
}

export type Link = { [C in Collection]: LinkFrom<C> }[Collection];

/**
 * Every link between records. Saves, deletes, undo and the import check all read this table.
 * A list's own links come before the links to it, so that one pass carries a delete all the way.
 */
export const LINKS: readonly Link[] = [
  { from: 'containers', field: 'spaceId', to: 'spaces', whenMissing: 'delete' },
  { from: 'containers', field: 'previousSpaceId', to: 'spaces', whenMissing: 'clear', label: 'earlier space' },
  { from: 'items', field: 'spaceId', to: 'spaces', whenMissing: 'delete' },
  { from: 'items', field: 'containerId', to: 'containers', whenMissing: 'clear', shared: 'spaceId' },
  { from: 'items', field: 'categoryId', to: 'categories', whenMissing: 'clear' },
  { from: 'items', field: 'previousSpaceId', to: 'spaces', whenMissing: 'clear', label: 'earlier space' },
  {
    from: 'items',
    field: 'previousContainerId',
    to: 'containers',
    whenMissing: 'clear',
    label: 'earlier container',
    alsoClears: 'previousSpaceId',
  },
  { from: 'quickSearches', field: 'spaceId', to: 'spaces', whenMissing: 'clear' },
  { from: 'plans', field: 'spaceId', to: 'spaces', whenMissing: 'clear' },
  { from: 'plans', field: 'categoryId', to: 'categories', whenMissing: 'clear' },
  { from: 'checklists', field: 'planId', to: 'plans', whenMissing: 'delete', isPart: true },
  { from: 'checklists', field: 'categoryId', to: 'categories', whenMissing: 'clear' },
  { from: 'checklistItems', field: 'checklistId', to: 'checklists', whenMissing: 'delete', isPart: true },
];

/** A record of any list, for the code that treats all lists alike. */
export type AnyRecord = Identified & Readonly<Record<string, unknown>>;

export const linksFrom = (collection: Collection) => LINKS.filter(({ from }) => from === collection);

export function targetOf(home: Snapshot, link: Link, record: AnyRecord): AnyRecord | undefined {
  const id = record[link.field];
  return typeof id === 'string' ? byId<AnyRecord>(home[link.to]).get(id) : undefined;
}

export function isBroken(home: Snapshot, link: Link, record: AnyRecord): boolean {
  if (!record[link.field]) return false;
  const target = targetOf(home, link, record);
  return !target || (link.shared !== undefined && target[link.shared] !== record[link.shared]);
}

export const clearedFields = ({ field, alsoClears = field }: Link) => ({ [field]: null, [alsoClears]: null });

/** Deletes or clears whatever has a broken link. */
export const applyCascades = (start: Snapshot): Snapshot =>
  LINKS.reduce((home, link) => {
    const list: readonly AnyRecord[] = home[link.from];
    const mended =
      link.whenMissing === 'delete'
        ? filterRecords(list, (record) => !isBroken(home, link, record))
        : updateRecords(list, (record) => isBroken(home, link, record) && clearedFields(link));
    return { ...home, [link.from]: mended };
  }, start);

/** Gives records the shared fields of their targets: the contents of a container go where it goes. */
export const followTargets = (start: Snapshot): Snapshot =>
  LINKS.reduce((home, link) => {
    const { from, shared } = link;
    if (!shared) return home;
    const followed = updateRecords<AnyRecord>(home[from], (record) => {
      const target = targetOf(home, link, record);
      return target && { [shared]: target[shared] };
    });
    return { ...home, [from]: followed };
  }, start);

/** Deletes records and applies the cascade. */
export const deleteRecords =
  (collection: Collection, ids: readonly string[]): Change =>
  (home) => {
    const doomed = new Set(ids);
    return applyCascades({
      ...home,
      [collection]: filterRecords<Identified>(home[collection], ({ id }) => !doomed.has(id)),
    });
  };
