import { z } from 'zod/v3';

import { FORMAT_VERSION } from '../../domain/document/format';
import { groupBy } from '../../domain/records/recordLists';
import { timesOfWork } from '../../domain/rules/unexportedWork';
import { DATA_MISSING, type KeyValueStore, PART_MISSING, UnreadableData } from './storage';
import { parseStoredText, salvage } from './storedText';

export const MAIN_KEY = 'home-organizer';
const PART_PREFIX = `${MAIN_KEY}/`;

/** At most 500 KB, since a UTF-16 unit takes at most three bytes. */
const PART_LENGTH = 166_000;

const POINTER_START = '{"parts":';
const pointerSchema = z.object({ parts: z.array(z.string()), length: z.number() });

/** A text in parts under the keys of one generation, and the main value that points to them. */
export function cutIntoParts(text: string, generation: string) {
  const parts = new Map<string, string>();
  for (let start = 0; start < text.length;) {
    const splitsPair = (text.codePointAt(start + PART_LENGTH - 1) ?? 0) > 0xffff;
    parts.set(
      `${PART_PREFIX}${generation}/${parts.size}`,
      text.slice(start, (start += PART_LENGTH - (splitsPair ? 1 : 0))),
    );
  }
  return { parts, pointer: JSON.stringify({ parts: [...parts.keys()], length: text.length, version: FORMAT_VERSION }) };
}

const partKeysIn = async (store: KeyValueStore) =>
  (await store.getAllKeys()).filter((key) => key.startsWith(PART_PREFIX));

export async function removeParts(store: KeyValueStore, except: readonly string[] = []): Promise<void> {
  const stale = (await partKeysIn(store)).filter((key) => !except.includes(key));
  if (stale.length > 0) await store.multiRemove(stale);
}

export async function removeStoredHome(store: KeyValueStore): Promise<void> {
  await store.multiRemove([MAIN_KEY]);
  await removeParts(store);
}

const joinParts = async (store: KeyValueStore, keys: readonly string[]) =>
  (await Promise.all(keys.map((key) => store.getItem(key)))).join('');

/** The text of each generation of parts, put together by their keys alone. */
async function textsOfGenerations(store: KeyValueStore): Promise<string[]> {
  const numberOf = (key: string) => Number(key.split('/')[2]);
  const keys = (await partKeysIn(store)).sort((a, b) => numberOf(a) - numberOf(b));
  return Promise.all([...groupBy(keys, (key) => key.split('/')[1]).values()].map((each) => joinParts(store, each)));
}

async function followMainValue(store: KeyValueStore, main: string) {
  if (!main.startsWith(POINTER_START)) return { text: main, parts: [] };
  let pointer: z.infer<typeof pointerSchema>;
  try {
    pointer = pointerSchema.parse(JSON.parse(main));
  } catch {
    throw new UnreadableData('The list of stored parts is damaged.', main);
  }
  const text = await joinParts(store, pointer.parts);
  if (text.length !== pointer.length) throw new UnreadableData(PART_MISSING, text);
  return { text, parts: pointer.parts };
}

/** The home that a main value holds or points to. Null only if there is no trace of one. */
export async function readStoredHome(store: KeyValueStore, main: string | null) {
  try {
    if (main === null) throw new UnreadableData(DATA_MISSING);
    const { text, parts } = await followMainValue(store, main);
    return { home: parseStoredText(text), text: text.trimEnd(), parts };
  } catch (error) {
    if (!(error instanceof UnreadableData)) throw error;
    const texts = await textsOfGenerations(store);
    if (main === null && texts.length === 0) return null;
    const longest = texts.reduce((a, b) => (b.length > a.length ? b : a), error.raw);
    const homes = texts.flatMap((text) => salvage(text) ?? []);
    throw new UnreadableData(
      error.message,
      longest,
      homes.map((home) => ({ source: 'parts', home, time: timesOfWork(home).at(-1) ?? 0 })),
    );
  }
}
