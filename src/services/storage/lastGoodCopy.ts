import { toJson } from '../../domain/document/format';
import { NEW_HOME, type Snapshot } from '../../domain/records/snapshot';
import { createTaskQueue } from '../taskQueue';
import { DATA_MISSING, type KeyValueStore, type Restorable, type Storage, UnreadableData } from './storage';
import { salvage } from './storedText';

/** Saves that follow each other closely share one copy. */
const COPY_DELAY_MS = 2000;
const MARK = 'had-a-home';
const NEW_HOME_TEXT = toJson(NEW_HOME);

export type LastGoodCopy = ReturnType<typeof createLastGoodCopy>;

/**
 * A second copy of the home, outside the main storage, under the time it was made. `marks` holds only the fact that
 * there was a home, in a place that outlasts the copy.
 */
export function createLastGoodCopy(copies: KeyValueStore, marks: KeyValueStore) {
  const enqueue = createTaskQueue();
  let waiting: { home: Snapshot; timer: ReturnType<typeof setTimeout> } | undefined;

  function takeWaiting(): Snapshot | undefined {
    const { home, timer } = waiting ?? {};
    clearTimeout(timer);
    waiting = undefined;
    return home;
  }

  /** The older copy goes only once the new one is whole. */
  const write = (text: string) =>
    enqueue(async () => {
      const key = String(Date.now());
      const older = (await copies.getAllKeys()).filter((other) => other !== key);
      await copies.setItem(key, text);
      await marks.setItem(MARK, 'yes');
      await copies.multiRemove(older);
    });

  const giveUpRoom = () => enqueue(async () => copies.multiRemove(await copies.getAllKeys()));

  async function erase(): Promise<void> {
    takeWaiting();
    await giveUpRoom();
    await marks.multiRemove([MARK]);
  }

  /** The home itself is saved, so a copy that fails is only tried again after the next save. */
  async function writeWaiting(): Promise<void> {
    const home = takeWaiting();
    if (!home) return;
    const text = toJson(home);
    await (text === NEW_HOME_TEXT ? erase() : write(text)).catch(() => undefined);
  }

  async function read(): Promise<Restorable[]> {
    for (const key of [...(await copies.getAllKeys())].sort().reverse()) {
      const home = salvage((await copies.getItem(key)) ?? '');
      if (home) return [{ source: 'copy', home, time: Number(key) }];
    }
    return [];
  }

  return {
    write,
    writeWaiting,
    giveUpRoom,
    erase,
    read,
    writeSoon(home: Snapshot): void {
      waiting = { home, timer: waiting?.timer ?? setTimeout(writeWaiting, COPY_DELAY_MS) };
    },
    hadAHome: async () => (await marks.getItem(MARK)) !== null || (await copies.getAllKeys()).length > 0,
  };
}

/** Copies what is loaded and saved, takes no loss for a fresh install, and offers the copy when a load fails. */
export const withLastGoodCopy = (storage: Storage, copy: LastGoodCopy): Storage => ({
  async load() {
    try {
      const home = await storage.load();
      if (home) copy.writeSoon(home);
      else if (await copy.hadAHome()) throw new UnreadableData(DATA_MISSING);
      return home;
    } catch (error) {
      const { message, raw, restorable } =
        error instanceof UnreadableData
          ? error
          : new UnreadableData('The device’s storage did not answer. If Retry doesn’t help, restart the app.');
      throw new UnreadableData(message, raw, [...restorable, ...(await copy.read().catch(() => []))]);
    }
  },

  async save(home) {
    await storage.save(home);
    copy.writeSoon(home);
  },
});
