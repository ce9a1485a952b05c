import type { Snapshot } from '../../domain/records/snapshot';
import { browserDatabase, TEXTS } from './browserDatabase';
import type { LastGoodCopy } from './lastGoodCopy';
import { ChangedElsewhere, type KeyValueStore, type Storage } from './storage';
import { MAIN_KEY, readStoredHome, removeStoredHome } from './storedParts';
import { isFullButShrinking, parseStoredText, textToStore } from './storedText';

export const DATABASE = 'home-organizer';
export const DOCUMENT = 'document';
/** New with each save, so that a tab can tell that another has saved without reading the whole document. */
const REVISION = 'revision';

interface Options {
  /** Where version 1.0 kept its data. */
  localStore: KeyValueStore;
  lastGoodCopy: LastGoodCopy;
  newId(): string;
}

/** A browser's storage, on IndexedDB. It takes over what it finds in localStorage. */
export function createBrowserStorage({ localStore, lastGoodCopy, newId }: Options): Storage {
  const connect = browserDatabase(DATABASE);
  /** As last read or written. Undefined until a read has succeeded. */
  let known: { revision?: string; text?: string } | undefined;
  /** The home's text, whichever store holds it. */
  let storedText = '';

  async function read() {
    const { store, done } = (await connect()).transaction(TEXTS);
    const [revision, text] = await Promise.all([store.get(REVISION), store.get(DOCUMENT), done]);
    return { revision, text };
  }

  /** The check and the write share one transaction. Without a text, it empties the database. */
  async function replaceDocument(text: string | undefined): Promise<void> {
    const { store, done } = (await connect()).transaction(TEXTS, 'readwrite', { durability: 'strict' });
    const revision = newId();
    async function checkAndReplace() {
      if (known && (await store.get(REVISION)) !== known.revision) throw new ChangedElsewhere();
      await (text ? Promise.all([store.put(text, DOCUMENT), store.put(revision, REVISION)]) : store.clear());
    }
    await Promise.all([checkAndReplace(), done]);
    known = text ? { revision, text } : {};
  }

  async function write(text: string): Promise<void> {
    const isFirst = known?.text === undefined;
    await replaceDocument(text);
    // The save has happened. If the old copy cannot go now, the next load tries again.
    if (isFirst) await removeLocalCopyOnceReadBack(text).catch(() => undefined);
  }

  async function removeLocalCopyOnceReadBack(text: string): Promise<void> {
    if ((await read()).text === text) await removeStoredHome(localStore);
  }

  /** Finishes a move that was stopped. Other data than what was moved is never thrown away unasked. */
  async function removeLeftovers(text: string): Promise<void> {
    const main = await localStore.getItem(MAIN_KEY);
    if (main === null || (await readStoredHome(localStore, main))?.text === text) await removeStoredHome(localStore);
  }

  /** localStorage has a quota of its own, so it can hold the home until there is room. If it cannot, the copy goes. */
  async function shrinkFullDatabase(text: string): Promise<void> {
    try {
      await localStore.setItem(MAIN_KEY, text);
    } catch {
      await lastGoodCopy.giveUpRoom();
      return write(text);
    }
    await replaceDocument(undefined);
    await write(text).catch(() => undefined);
  }

  async function load(): Promise<Snapshot | null> {
    known = await read();
    if (known.text !== undefined) {
      const home = parseStoredText(known.text);
      storedText = known.text;
      await removeLeftovers(known.text).catch(() => undefined);
      return home;
    }
    const reading = localStore.getItem(MAIN_KEY).then((main) => readStoredHome(localStore, main));
    await reading.catch(() => undefined);
    // Another tab may have moved the data away while it was being read.
    if ((await read()).text !== undefined) return load();
    const local = await reading;
    storedText = local?.text ?? '';
    // If it cannot move now, it still opens from where it is, and the next save moves it.
    if (local) await write(local.text).catch(() => undefined);
    return local?.home ?? null;
  }

  return {
    load,

    async save(home) {
      const text = textToStore(home, storedText);
      try {
        await write(text);
      } catch (error) {
        if (!isFullButShrinking(error, text, storedText)) throw error;
        await shrinkFullDatabase(text);
      }
      storedText = text;
    },
  };
}
