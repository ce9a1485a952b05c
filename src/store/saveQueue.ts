import { Refusal } from '../domain/records/refusal';
import { type Change, isSameHome, NEW_HOME, type Snapshot } from '../domain/records/snapshot';
import { newId } from '../services/ids';
import { ChangedElsewhere, type Storage } from '../services/storage/storage';
import { createTaskQueue } from '../services/taskQueue';

export interface HomeState {
  status: 'loading' | 'ready' | 'unreadable';
  /** The saved data with the queued changes on top. */
  home: Snapshot;
  /** Why the stored data could not be read. */
  problem?: unknown;
  /** How often everything has been replaced. Screens start afresh each time. */
  generation: number;
}

type Step = (home: Snapshot) => Snapshot;

/** A change may have to be applied again to other data. It keeps its time and its ids when it is. */
function replayable(change: Change): Step {
  const now = new Date().toISOString();
  const ids: string[] = [];
  let last: { from: Snapshot; to: Snapshot } | undefined;
  return (from) => {
    let used = 0;
    if (last?.from !== from) last = { from, to: change(from, { now, newId: () => (ids[used++] ??= newId()) }) };
    return last.to;
  };
}

/** Shows changes at once and writes them one by one. One that fails is taken out, and those behind it carry on. */
export function createSaveQueue(storage: Storage, publish: (state: Partial<HomeState>) => void) {
  let saved = NEW_HOME;
  let readable = false;
  const pending: Step[] = [];
  const enqueue = createTaskQueue();

  const withPending = () =>
    pending.reduce((home, step) => {
      try {
        return step(home);
      } catch {
        return home; // It is refused and reported when its turn comes.
      }
    }, saved);

  async function read(): Promise<void> {
    try {
      saved = (await storage.load()) ?? NEW_HOME;
      readable = true;
      publish({ status: 'ready', home: withPending(), problem: undefined });
    } catch (problem) {
      readable = false;
      publish({ status: 'unreadable', problem });
    }
  }

  async function write(step: Step, replacesAll: boolean): Promise<{ before: Snapshot; after: Snapshot }> {
    if (!readable && !replacesAll) throw new Refusal('The stored data could not be read, so nothing was changed.');
    const [before, after] = [saved, step(saved)];
    if (isSameHome(before, after) && !replacesAll) return { before, after };
    try {
      await storage.save(after);
    } catch (error) {
      if (!(error instanceof ChangedElsewhere)) throw error;
      await read();
      return write(step, replacesAll);
    }
    saved = after;
    readable = true;
    return { before, after };
  }

  return {
    load: () => enqueue(read),

    /** Resolves once the change is stored. Only one that `replacesAll` may overwrite data that could not be read. */
    async save(change: Change, replacesAll = false) {
      const step = replayable(change);
      publish({ home: step(withPending()) });
      pending.push(step);
      return enqueue(() =>
        write(step, replacesAll).finally(() => {
          pending.shift();
          publish({ home: withPending(), ...(readable && { status: 'ready' }) });
        }),
      );
    },
  };
}
