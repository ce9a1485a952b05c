import { toJson } from '../../domain/document/format';
import { NEW_HOME } from '../../domain/records/snapshot';
import type { LastGoodCopy } from './lastGoodCopy';
import type { KeyValueStore, Storage } from './storage';
import { cutIntoParts, MAIN_KEY, readStoredHome, removeParts } from './storedParts';
import { exceedsBytes, isFullButShrinking, textToStore } from './storedText';

/** Android accepts a larger value than it can read back, so past this size the text is stored in parts. */
const ONE_KEY_BYTES = 900_000;
/** iOS stores values up to 1,024 characters another way, and can lose one that shrinks across that line. */
const SHORTEST_VALUE = 1025;

interface Options {
  /** In bytes of UTF-8. The store should have room for twice this. */
  capacity?: number;
  lastGoodCopy: LastGoodCopy;
  newId(): string;
}

/** A phone's storage, on AsyncStorage. */
export function createKeyValueStorage(store: KeyValueStore, { capacity, lastGoodCopy, newId }: Options): Storage {
  /** The main value as last read or written. */
  let main: string | null = null;
  /** What the main value stands for. Undefined unless it is known to be whole. */
  let live: { parts: readonly string[]; text: string } | undefined;
  let readFailed = false;

  async function readMain(): Promise<string | null> {
    const failedBefore = readFailed;
    readFailed = true;
    const value = await store.getItem(MAIN_KEY);
    // After a failed read, iOS can answer null for data that is still there.
    if (value === null && failedBefore) throw new Error('The stored data could not be found again.');
    readFailed = false;
    return value;
  }

  async function writeMain(text: string): Promise<void> {
    const value = text.padEnd(SHORTEST_VALUE);
    try {
      await store.setItem(MAIN_KEY, value);
    } catch (error) {
      // iOS caches a value even when writing it failed. Writing the old one puts the cache right.
      if (main) await store.setItem(MAIN_KEY, main).catch(() => undefined);
      throw error;
    }
    main = value;
    readFailed = false;
  }

  async function write(text: string): Promise<void> {
    // Parts left by an interrupted save would take the room that the new ones need.
    if (live) await removeParts(store, live.parts);
    const cut = exceedsBytes(text, ONE_KEY_BYTES) ? cutIntoParts(text, newId()) : undefined;
    // Parts with no main value mean lost data, which an interrupted first save is not.
    if (cut && live && main === null) await writeMain(toJson(NEW_HOME));
    for (const [key, part] of cut?.parts ?? []) await store.setItem(key, part);
    await writeMain(cut?.pointer ?? text);
    live = { parts: [...(cut?.parts.keys() ?? [])], text };
    // The save has happened. If the old parts cannot go now, the next save removes them.
    await removeParts(store, live.parts).catch(() => undefined);
  }

  /** If only the database is full, the old parts go while a copy holds them. If the device is full, the copy goes. */
  async function makeRoom(storedText: string): Promise<void> {
    try {
      await lastGoodCopy.write(storedText);
    } catch {
      return lastGoodCopy.giveUpRoom();
    }
    live = undefined;
    await removeParts(store);
  }

  return {
    async load() {
      live = undefined;
      main = await readMain();
      const stored = await readStoredHome(store, main);
      live = stored ?? { parts: [], text: '' };
      return stored?.home ?? null;
    },

    async save(home) {
      const storedText = live?.text ?? '';
      const text = textToStore(home, storedText, capacity);
      try {
        await write(text);
      } catch (error) {
        if (!isFullButShrinking(error, text, storedText)) throw error;
        await makeRoom(storedText);
        await write(text);
      }
    },
  };
}
