import type { Snapshot } from '../../domain/records/snapshot';

export interface Storage {
  /** Null on a fresh install. */
  load(): Promise<Snapshot | null>;
  /** All or nothing: after a rejection, the next load gives what was stored before. */
  save(snapshot: Snapshot): Promise<void>;
}

/** Something is stored, but it is not valid data. `raw` is as much of its text as could be read. */
export class DamagedData extends Error {
  constructor(
    message: string,
    readonly raw: string,
  ) {
    super(message);
  }
}

/** Another browser tab has saved since this one loaded. Nothing was written. */
export class ChangedElsewhere extends Error {}
