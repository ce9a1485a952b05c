import { findById } from './recordLists';
import type { Collection, Records } from './schemas';
import { requireRecord, type Snapshot } from './snapshot';

/** What a form did: the values that it would show untouched, and those that it shows. */
export interface Edit<T> {
  from: T;
  to: T;
  /** The form was opened on a stored record, so it must not bring that record back once it is deleted. */
  ofStoredRecord?: boolean;
}

/** The stored record, if any, and its fields after the edit. Those that the user left alone stay as they are stored. */
export function applyEdit<C extends Collection, T extends Partial<Records[C]>>(
  home: Snapshot,
  collection: C,
  id: string,
  { from, to, ofStoredRecord }: Edit<T>,
): { stored: Records[C] | undefined; fields: T } {
  const stored = ofStoredRecord ? requireRecord(home, collection, id) : findById(home[collection], id);
  const isLeftAlone = (field: string) => field in to && from[field as keyof T] === to[field as keyof T];
  const kept = Object.entries(stored ?? {}).filter(([field]) => isLeftAlone(field));
  return { stored, fields: { ...to, ...Object.fromEntries(kept) } };
}

/** An edit of a form's own values, as an edit of the fields that they stand for. */
export const mapEdit = <T, Fields>(edit: Edit<T>, fieldsOf: (values: T) => Fields): Edit<Fields> => ({
  ...edit,
  from: fieldsOf(edit.from),
  to: fieldsOf(edit.to),
});
