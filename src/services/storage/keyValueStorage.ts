import { z } from 'zod/v3';

import { FORMAT_VERSION, fromJson, toJson } from '../../domain/document/format';
import { MEGABYTE } from '../../domain/records/limits';
import { Refusal } from '../../domain/records/refusal';
import { ChangedElsewhere, DamagedData, type Storage } from './storage';

export const MAIN_KEY = 'home-organizer';
const PART_PREFIX = `${MAIN_KEY}/`;

/** Android accepts a larger value than it can read back, so past this size the text is stored in parts. */
const ONE_KEY_BYTES = 900_000;
/** At most 500 KB, since a UTF-16 unit takes at most three bytes. */
const PART_LENGTH = 166_000;
/** iOS stores values up to 1,024 characters another way, and can lose one that shrinks across that line. */
const SHORTEST_VALUE = 1025;

const POINTER_START = '{"parts":';
const pointerSchema = z.object({ parts: z.array(z.string()), length: z.number() });

interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

interface Options {
  /** In bytes of UTF-8. The store must have room for twice this. */
  capacity: number;
  /** Whether another copy of the app can write to the same store. */
  shared: boolean;
  newId(): string;
}

const bytesOf = (text: string) => new TextEncoder().encode(text).length;

function cutIntoParts(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const splitsPair = (text.codePointAt(start + PART_LENGTH - 1) ?? 0) > 0xffff;
    parts.push(text.slice(start, (start += PART_LENGTH - (splitsPair ? 1 : 0))));
  }
  return parts;
}

export function createKeyValueStorage(store: KeyValueStore, { capacity, shared, newId }: Options): Storage {
  /** The main value as last read or written. Undefined until a read has succeeded. */
  let main: string | null | undefined;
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

  async function sweep(except: readonly string[]): Promise<void> {
    const stale = (await store.getAllKeys()).filter((key) => key.startsWith(PART_PREFIX) && !except.includes(key));
    if (stale.length > 0) await store.multiRemove(stale);
  }

  async function writeMain(value: string): Promise<void> {
    try {
      await store.setItem(MAIN_KEY, value);
    } catch (error) {
      // iOS caches a value even when writing it failed. Writing the old one puts the cache right.
      if (main) await store.setItem(MAIN_KEY, main).catch(() => undefined);
      throw error;
    }
    main = value;
  }

  return {
    async load() {
      live = undefined;
      main = await readMain();
      if (main === null) {
        live = { parts: [], text: '' };
        return null;
      }
      let text = main;
      let pointer: z.infer<typeof pointerSchema> | undefined;
      try {
        if (main.startsWith(POINTER_START)) pointer = pointerSchema.parse(JSON.parse(main));
      } catch {
        throw new DamagedData('The list of stored parts is damaged.', main);
      }
      if (pointer) {
        text = (await Promise.all(pointer.parts.map((key) => store.getItem(key)))).join('');
        if (text.length !== pointer.length) throw new DamagedData('A part of the stored data is missing.', text);
      }
      try {
        const home = fromJson(text);
        live = { parts: pointer?.parts ?? [], text };
        return home;
      } catch (error) {
        throw error instanceof Refusal ? new DamagedData(error.message, text) : error;
      }
    },

    async save(home) {
      const text = toJson(home);
      const bytes = bytesOf(text);
      if (bytes > capacity && bytes > bytesOf(live?.text ?? '')) {
        throw new Refusal(
          `There is no room for this: the app holds up to ${capacity / MEGABYTE} MB. Delete something first.`,
        );
      }
      if (shared && main !== undefined && (await store.getItem(MAIN_KEY)) !== main) throw new ChangedElsewhere();
      // Parts left by an interrupted save would take the room that the new ones need.
      if (live) await sweep(live.parts);

      const parts: string[] = [];
      if (bytes > ONE_KEY_BYTES) {
        const generation = newId();
        for (const part of cutIntoParts(text)) {
          const key = `${PART_PREFIX}${generation}/${parts.length}`;
          await store.setItem(key, part);
          parts.push(key);
        }
      }
      const value = parts.length > 0 ? JSON.stringify({ parts, length: text.length, version: FORMAT_VERSION }) : text;
      await writeMain(value.padEnd(SHORTEST_VALUE));
      live = { parts, text };
      readFailed = false;
      // The save has happened. If the old parts cannot go now, the next save removes them.
      await sweep(parts).catch(() => undefined);
    },
  };
}
