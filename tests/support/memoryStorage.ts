import { fromJson, toJson } from '../../src/domain/document/format';

/** The storage interface in memory. Each entry of `failures` decides one coming write. */
export function memoryStorage(initial = null) {
  const storage = {
    text: initial && toJson(initial),
    writes: 0,
    failures: [],
    failNextWrite: () => storage.failures.push(true),
    load: async () => (storage.text === null ? null : fromJson(storage.text)),
    async save(home) {
      await Promise.resolve();
      if (storage.failures.shift()) throw new Error('write failed');
      storage.text = toJson(home);
      storage.writes++;
    },
  };
  return storage;
}
