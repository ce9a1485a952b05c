import { type IDBPDatabase, openDB } from 'idb';

import type { KeyValueStore } from './storage';

export const TEXTS = 'texts';

type Database = IDBPDatabase<{ [TEXTS]: { key: string | number; value: string } }>;

/** Connects to an IndexedDB database of texts when first asked, and again after the browser has closed it. */
export function browserDatabase(name: string): () => Promise<Database> {
  let connection: Promise<Database> | undefined;
  const forget = () => (connection = undefined);

  function connect(): Promise<Database> {
    const opening: Promise<Database> = openDB(name, 1, {
      upgrade: (database) => void database.createObjectStore(TEXTS),
      blocking: () => void opening.then((database) => database.close()).then(forget),
      terminated: forget,
    });
    opening.catch(forget);
    return opening;
  }
  return async () => (connection ??= connect());
}

export function databaseStore(name: string): KeyValueStore {
  const connect = browserDatabase(name);
  return {
    getItem: async (key) => (await (await connect()).get(TEXTS, key)) ?? null,
    async setItem(key, value) {
      const transaction = (await connect()).transaction(TEXTS, 'readwrite');
      // Committed at once, so that a page that closes now does not take the write with it.
      await Promise.all([transaction.store.put(value, key), transaction.commit(), transaction.done]);
    },
    getAllKeys: async () => (await (await connect()).getAllKeys(TEXTS)).map(String),
    async multiRemove(keys) {
      for (const key of keys) await (await connect()).delete(TEXTS, key);
    },
  };
}
