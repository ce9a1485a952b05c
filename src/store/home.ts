import { create } from 'zustand';

import { Refusal, type FieldErrors } from '../domain/refusal';
import { NEW_HOME, type Change, type Snapshot } from '../domain/snapshot';
import { revert } from '../domain/undo';
import type { Storage } from '../services/storage/storage';
import { dismiss, notify, useNotices } from './notices';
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
  try {
    const { before, after } = await queue.save(change, replacesAll);
    if (replacesAll) dismiss('offer');
    if (done) notify({ text: done, undo: undoable ? undoFor(done, revert(before, after)) : undefined });
    return { ok: true };
  } catch (error) {
    if (form && error instanceof Refusal && error.fields) return { ok: false, errors: error.fields };
    notify({ text: failureText(error), failed: true });
    return { ok: false };
  }
}

function undoFor(text: string, reversal: Change): () => Promise<void> {
  return async function undo() {
    dismiss('offer');
    if ((await commit(reversal, { done: 'Undone' })).ok) return;
    // The offer comes back beside the error, so that a failed write does not make the change final.
    useNotices.setState({ offer: { text, undo } });
  };
}
