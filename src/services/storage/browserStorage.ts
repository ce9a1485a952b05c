import { toJsonPieces } from '../../domain/document/format';
import type { Snapshot } from '../../domain/records/snapshot';
import { browserDatabase, TEXTS } from './browserDatabase';
import type { LastGoodCopy } from './lastGoodCopy';
import { ChangedElsewhere, type KeyValueStore, PART_MISSING, type Storage, UnreadableData } from './storage';
import { MAIN_KEY, readStoredHome, removeStoredHome } from './storedParts';
import { isFullButShrinking, parseStoredText, textToStore } from './storedText';

export const DATABASE = 'home-organizer';
/** New with each save, so that a tab can tell that another has saved without reading the whole document. */
const REVISION = 'revision';

/** The document's text is stored in pieces under 0, 1, 2 and so on, so that a save writes only those that changed. */
const piecesFrom = (first: number) => IDBKeyRange.bound(first, Infinity);

const MISSING = '';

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
  let known: { revision?: string; pieces: readonly string[] } | undefined;
  /** The home's text, whichever store holds it. */
  let storedText = '';

  async function read() {
    const { store, done } = (await connect()).transaction(TEXTS);
    const [revision, texts, numbers] = await Promise.all([
      store.get(REVISION),
      store.getAll(piecesFrom(0)),
      store.getAllKeys(piecesFrom(0)),
      done,
    ]);
    const byNumber = new Map(numbers.map((number, at) => [number, texts[at]]));
    const pieces = Array.from({ length: Number(numbers.at(-1) ?? -1) + 1 }, (_, at) => byNumber.get(at) ?? MISSING);
    return { revision, pieces };
  }

  /** The check and the write share one transaction. With no pieces, it empties the database. */
  async function replaceDocument(pieces: readonly string[]): Promise<void> {
    const { store, done } = (await connect()).transaction(TEXTS, 'readwrite', { durability: 'strict' });
    const revision = pieces.length > 0 ? newId() : undefined;
    const put = async (key: string | number, text: string) => store.put(text, key);
    const remove = async (keys: string | IDBKeyRange) => store.delete(keys);
    async function checkAndReplace() {
      if (known && (await store.get(REVISION)) !== known.revision) throw new ChangedElsewhere();
      const changes = pieces.flatMap((piece, at) => (piece === known?.pieces[at] ? [] : put(at, piece)));
      await Promise.all([
        ...changes,
        remove(piecesFrom(pieces.length)),
        revision ? put(REVISION, revision) : remove(REVISION),
      ]);
    }
    const replacing = checkAndReplace();
    // A request that fails ends the transaction by itself. One that throws at once would let the others through.
    replacing.catch(() => store.transaction.abort()).catch(() => undefined);
    await Promise.all([replacing, done]);
    known = { revision, pieces };
  }

  async function write(pieces: readonly string[]): Promise<void> {
    const isFirst = !known?.pieces.length;
    await replaceDocument(pieces);
    // The save has happened. If the old copy cannot go now, the next load tries again.
    if (isFirst) await removeLocalCopyOnceReadBack(pieces).catch(() => undefined);
  }

  async function removeLocalCopyOnceReadBack(pieces: readonly string[]): Promise<void> {
    if ((await read()).pieces.join('') === pieces.join('')) await removeStoredHome(localStore);
  }

  /** Finishes a move that was stopped. Other data than what was moved is never thrown away unasked. */
  async function removeLeftovers(text: string): Promise<void> {
    const main = await localStore.getItem(MAIN_KEY);
    if (main === null || (await readStoredHome(localStore, main))?.text === text) await removeStoredHome(localStore);
  }

  /** localStorage has a quota of its own, so it can hold the home until there is room. If it cannot, the copy goes. */
  async function shrinkFullDatabase(pieces: readonly string[]): Promise<void> {
    try {
      await localStore.setItem(MAIN_KEY, pieces.join(''));
    } catch {
      await lastGoodCopy.giveUpRoom();
      return write(pieces);
    }
    await replaceDocument([]);
    await write(pieces).catch(() => undefined);
  }

  async function load(): Promise<Snapshot | null> {
    known = await read();
    if (known.pieces.length > 0) {
      const text = known.pieces.join('');
      // Without a run of records, the text is still valid JSON.
      if (known.pieces.includes(MISSING)) throw new UnreadableData(PART_MISSING, text);
      const home = parseStoredText(text);
      storedText = text;
      await removeLeftovers(text).catch(() => undefined);
      return home;
    }
    const reading = localStore.getItem(MAIN_KEY).then((main) => readStoredHome(localStore, main));
    await reading.catch(() => undefined);
    // Another tab may have moved the data away while it was being read.
    if ((await read()).pieces.length > 0) return load();
    const local = await reading;
    storedText = local?.text ?? '';
    // If it cannot move now, it still opens from where it is, and the next save moves it.
    if (local) await write([local.text]).catch(() => undefined);
    return local?.home ?? null;
  }

  return {
    load,

    async save(home) {
      const text = textToStore(home, storedText);
      const pieces = toJsonPieces(home);
      try {
        await write(pieces);
      } catch (error) {
        if (!isFullButShrinking(error, text, storedText)) throw error;
        await shrinkFullDatabase(pieces);
      }
      storedText = text;
    },
  };
}
