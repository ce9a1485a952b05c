import { create } from 'zustand';

import type { SavedCorrections } from '../domain/lists/savedCorrections';
import { derivedId } from '../domain/records/derivedId';
import type { UnexportedWork } from '../domain/rules/unexportedWork';
import { tellOtherTabs } from '../services/otherTabs';
import type { KeyValueStore } from '../services/storage/storage';

/** What belongs to this device and not to the backup. Each is stored under its own key. */
interface DeviceNotes {
  /** In milliseconds. */
  lastExportTime?: number;
  unexportedWork?: UnexportedWork;
  /** The headings in spaces that the user has folded or unfolded, by the id of their row. */
  folded?: Readonly<Record<string, boolean>>;
  /** The items that the user wants without a category. */
  leftUncategorized?: readonly string[];
  /** How the last lists were corrected in Add several. */
  listCorrections?: readonly SavedCorrections[];
  /** The fields that were changed in a form and not yet saved. */
  [draft: `draft-${string}`]: object | undefined;
}

export const useDeviceNotes = create<DeviceNotes>(() => ({}));

let store: KeyValueStore;

export function openDeviceNotes(notes: KeyValueStore): void {
  store = notes;
}

/** Notes are conveniences. One that cannot be read or written must not keep anyone from their home. */
export async function loadDeviceNotes(): Promise<void> {
  const keys = await store.getAllKeys().catch(() => []);
  const read = async (key: string) => [key, JSON.parse((await store.getItem(key)) ?? '') as unknown] as const;
  const results = await Promise.allSettled(keys.map(read));
  const entries = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  useDeviceNotes.setState(Object.fromEntries(entries) as DeviceNotes, true);
}

export function setDeviceNote<Key extends keyof DeviceNotes>(key: Key, value: DeviceNotes[Key]): void {
  if (useDeviceNotes.getState()[key] === value) return;
  useDeviceNotes.setState((notes) => ({ ...notes, [key]: value }));
  // Another tab may have read the note, and would offer a draft that has been saved or discarded.
  const remove = () => store.multiRemove([key]).then(() => tellOtherTabs('changed'));
  (value === undefined ? remove() : store.setItem(key, JSON.stringify(value))).catch(() => undefined);
}

export async function eraseDeviceNotes(): Promise<void> {
  useDeviceNotes.setState({}, true);
  await store.multiRemove(await store.getAllKeys());
}

export function leaveUncategorized(ids: readonly string[]): void {
  if (ids.length > 0)
    setDeviceNote('leftUncategorized', [...new Set([...(useDeviceNotes.getState().leftUncategorized ?? []), ...ids])]);
}

/** A form's name may hold any id, and on a phone the key is a file name. */
const draftKey = (form: string) => `draft-${derivedId(form)}` as const;

export const draftOf = (form: string): object | undefined => useDeviceNotes.getState()[draftKey(form)];

export const setDraft = (form: string, fields: object | undefined): void => setDeviceNote(draftKey(form), fields);
