import { create } from 'zustand';

import { type FieldErrors, Refusal } from '../domain/records/refusal';
import { type Change, isSameHome, NEW_HOME, type Snapshot } from '../domain/records/snapshot';
import { holdsAddedRecords, revert } from '../domain/rules/undo';
import { allWorkIn, withChange } from '../domain/rules/unexportedWork';
import { type TabNews, tellOtherTabs } from '../services/otherTabs';
import { type DeviceStorage, isStorageFull } from '../services/storage/storage';
import { eraseDeviceNotes, loadDeviceNotes, openDeviceNotes, setDeviceNote, useDeviceNotes } from './deviceNotes';
import { dismiss, notify } from './notices';
import { createSaveQueue, type HomeState } from './saveQueue';

export const useHomeState = create<HomeState>(() => ({ status: 'loading', home: NEW_HOME, generation: 0 }));

export const useHome = <T>(select: (home: Snapshot) => T): T => useHomeState(({ home }) => select(home));

export const currentHome = (): Snapshot => useHomeState.getState().home;

let queue: ReturnType<typeof createSaveQueue>;
let device: DeviceStorage;

export function openHome(storage: DeviceStorage): Promise<void> {
  useHomeState.setState(useHomeState.getInitialState(), true);
  dismiss('offer');
  device = storage;
  queue = createSaveQueue(device.home, useHomeState.setState);
  openDeviceNotes(device.notes);
  return reloadHome();
}

export async function reloadHome(): Promise<void> {
  await Promise.all([loadDeviceNotes(), queue.load()]);
}

/** Whatever the screens and the offer to undo held was about another home. */
function startAfresh(): void {
  dismiss('offer');
  useHomeState.setState(({ generation }) => ({ generation: generation + 1 }));
}

export async function followOtherTab(news: TabNews): Promise<void> {
  await reloadHome();
  if (news === 'replaced') startAfresh();
}

/** Removes all that the device holds besides the home itself. */
export async function eraseNotesAndCopies(): Promise<void> {
  await Promise.all([eraseDeviceNotes(), device.eraseCopies()]);
  startAfresh();
  tellOtherTabs('replaced');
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
  const cause = isStorageFull(error) ? 'the device’s storage is full' : 'writing to the device failed';
  return `Couldn’t save: ${cause}. Nothing was changed.`;
}

/** The one way that data changes. It never rejects: a failure is rolled back and reported. */
export async function commit(change: Change, { done, undoable, form, replacesAll }: Report = {}): Promise<Outcome> {
  dismiss('failure');
  try {
    const { before, after } = await queue.save(change, replacesAll);
    const changed = !isSameHome(before, after);
    if (replacesAll) startAfresh();
    else if (changed) countAsUnexported(before, after);
    if (replacesAll || changed) tellOtherTabs(replacesAll ? 'replaced' : 'changed');
    if (done && undoable && changed) offerUndo(done, before, after);
    else if (done) notify('success', done);
    return { ok: true };
  } catch (error) {
    if (form && error instanceof Refusal && error.fields) return { ok: false, errors: error.fields };
    notify('failure', failureText(error));
    return { ok: false };
  }
}

function countAsUnexported(before: Snapshot, after: Snapshot): void {
  const work = useDeviceNotes.getState().unexportedWork ?? allWorkIn(before);
  setDeviceNote('unexportedWork', withChange(work, before, after, Date.now()));
}

function offerUndo(text: string, before: Snapshot, after: Snapshot): void {
  notify('offer', text, async () => {
    dismiss('offer');
    // If it fails, the offer comes back beside the error, so that a failed write does not make the change final.
    if (!(await commit(revert(before, after))).ok) return offerUndo(text, before, after);
    const partly = holdsAddedRecords(currentHome(), before, after);
    notify('success', partly ? 'Undone, except for what you have worked on since' : 'Undone');
  });
}
