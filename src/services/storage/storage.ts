import type { Snapshot } from '../../domain/records/snapshot';

export interface Storage {
  /** Null on a fresh install. */
  load(): Promise<Snapshot | null>;
  /** All or nothing: after a rejection, the next load gives what was stored before. */
  save(snapshot: Snapshot): Promise<void>;
}

/** Texts by key, in the shape that AsyncStorage has. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Everything that the app keeps on a device. */
export interface DeviceStorage {
  home: Storage;
  /** Drafts and other notes that belong to the device, not to the backup. */
  notes: KeyValueStore;
  /** Writes the last good copy now, if one is waiting. */
  finishCopy(): Promise<void>;
  /** Removes every copy of the home but the main one. */
  eraseCopies(): Promise<void>;
}

/** A whole home that was found beside data that cannot be opened. */
export interface Restorable {
  source: 'parts' | 'copy';
  home: Snapshot;
  /** In milliseconds, or 0 if nothing tells. */
  time: number;
}

/** There was a home here, and it cannot be opened. `raw` is as much of its text as could be read. */
export class UnreadableData extends Error {
  constructor(
    message: string,
    readonly raw = '',
    readonly restorable: readonly Restorable[] = [],
  ) {
    super(message);
  }
}

export const DATA_MISSING = 'The stored data is missing.';
export const PART_MISSING = 'A part of the stored data is missing.';

/** Another browser tab has saved since this one loaded. Nothing was written. */
export class ChangedElsewhere extends Error {}

export const isStorageFull = (error: unknown): boolean => /quota|full|no space|out of space/i.test(String(error));
