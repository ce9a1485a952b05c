import 'fake-indexeddb/auto';
import { IDBFactory } from 'fake-indexeddb';

import { newId } from '../../src/services/ids';
import { createBrowserStorage } from '../../src/services/storage/browserStorage';
import { createKeyValueStorage } from '../../src/services/storage/keyValueStorage';
import { createLastGoodCopy, withLastGoodCopy } from '../../src/services/storage/lastGoodCopy';
import { androidStore } from './androidStore';

/** A device around one storage, with nothing beside it but notes. */
export const deviceWith = (home, notes = androidStore()) => ({ home, notes, eraseCopies: async () => undefined });

let power = { stepsLeft: Infinity };
for (const method of ['get', 'getAll', 'put', 'delete']) {
  const real = IDBObjectStore.prototype[method];
  IDBObjectStore.prototype[method] = function (...args) {
    const request = real.apply(this, args);
    if (power.stepsLeft-- <= 0) request.addEventListener('success', () => this.transaction.abort());
    return request;
  };
}

/**
 * A phone or a browser whose stores outlast the app. `start()` runs the app's storage on them, and `power.stepsLeft`
 * counts down to a cut that stops every store at once.
 */
export function newDevice(kind, { rows = new Map(), databaseBytes = undefined, copyBytes = undefined } = {}) {
  globalThis.indexedDB = new IDBFactory();
  const [copies, marks, notes] = [new Map(), new Map(), new Map()];

  function start(stepsLeft = Infinity) {
    power.stepsLeft = -1;
    power = { stepsLeft };
    const storeOf = (map, bytes?) => androidStore(map, bytes, { power, rowLimit: map === rows ? undefined : Infinity });
    const lastGoodCopy = createLastGoodCopy(storeOf(copies, copyBytes), storeOf(marks));
    const storage =
      kind === 'phone'
        ? createKeyValueStorage(storeOf(rows, databaseBytes), { lastGoodCopy, newId })
        : createBrowserStorage({ localStore: storeOf(rows), lastGoodCopy, newId });
    return {
      power,
      home: withLastGoodCopy(storage, lastGoodCopy),
      notes: storeOf(notes),
      finishCopy: lastGoodCopy.writeWaiting,
      eraseCopies: lastGoodCopy.erase,
    };
  }

  function wipeMainStorage() {
    rows.clear();
    globalThis.indexedDB = new IDBFactory();
  }
  return { rows, copies, marks, start, wipeMainStorage };
}

export const problemOf = (app) =>
  app.home.load().then(
    () => undefined,
    (problem) => problem,
  );
