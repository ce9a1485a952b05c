import { create } from 'zustand';

import { type FieldErrors, Refusal } from '../domain/records/refusal';
import { type Change, NEW_HOME, type Snapshot } from '../domain/records/snapshot';
import { revert } from '../domain/rules/undo';
import type { Storage } from '../services/storage/storage';
import { dismiss, notify } from './notices';
import { createSaveQueue, type HomeState } from './saveQueue';

export const useHomeState = create<HomeState>(() => ({ status: 'loading', home: NEW_HOME }));

export const useHome = <T>(select: (home: Snapshot) => T): T => useHomeState(({ home }) => select(home));

export const currentHome = (): Snapshot => useHomeState.getState().home;

let queue: ReturnType<typeof createSaveQueue>;

export function openHome(storage: Storage): Promise<void> {
  useHomeState.setState(useHomeState.getInitialState(), true);
  queue = createSaveQueue(storage, useHomeState.setState);
  return reloadHome();
}

export function reloadHome(): Promise<void> {
  dismiss('offer');
  return queue.load();
}

export interface Outcome {
  ok: boolean;
  errors?: FieldErrors;
}

interface Report {
  /** The toast that follows the write. */
  done?: string;
  /** Whether that toast offers Undo. */
  undoable?: boolean;
  /** A form shows field errors itself, so they get no toast. */
  form?: boolean;
  replacesAll?: boolean;
}

function failureText(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  const cause = /quota|full|no space/i.test(String(error))
    ? 'the device’s storage is full'
    : 'writing to the device failed';
  return `Couldn’t save: ${cause}. Nothing was changed.`;
}

/** The one way that data changes. It never rejects: a failure is rolled back and reported. */
export async function commit(change: Change, { done, undoable, form, replacesAll }: Report = {}): Promise<Outcome> {
  dismiss('failure');
  try {
    const { before, after } = await queue.save(change, replacesAll);
    if (replacesAll) dismiss('offer');
    if (done && undoable) offerUndo(done, revert(before, after));
    else if (done) notify('success', done);
    return { ok: true };
  } catch (error) {
    if (form && error instanceof Refusal && error.fields) return { ok: false, errors: error.fields };
    notify('failure', failureText(error));
    return { ok: false };
  }
}

function offerUndo(text: string, reversal: Change): void {
  notify('offer', text, async () => {
    dismiss('offer');
    // If it fails, the offer comes back beside the error, so that a failed write does not make the change final.
    if (!(await commit(reversal, { done: 'Undone' })).ok) offerUndo(text, reversal);
  });
}
