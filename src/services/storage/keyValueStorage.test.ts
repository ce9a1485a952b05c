import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { androidStore } from '../../../tests/support/androidStore';
import { newDevice } from '../../../tests/support/devices';
import { homeWithPosts, NOW } from '../../../tests/support/homes';
import { toJson } from '../../domain/document/format';
import { NEW_HOME } from '../../domain/records/snapshot';
import { newId } from '../ids';
import { createKeyValueStorage } from './keyValueStorage';
import { UnreadableData } from './storage';
import { MAIN_KEY } from './storedParts';

const storageOn = (store, options = {}) => createKeyValueStorage(store, { newId, ...options });

async function opened(home, options = {}, store = androidStore()) {
  const storage = storageOn(store, options);
  await storage.load();
  if (home) await storage.save(home);
  return { store, storage };
}

const restart = ({ rows }) => storageOn(androidStore(rows)).load();

it('makes version 4 UUIDs', () =>
  expect(newId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/));

it('writes a small home as one padded JSON string under one key', async () => {
  const { store } = await opened(NEW_HOME);
  expect([...store.rows.keys()]).toEqual([MAIN_KEY]);
  expect(JSON.parse(store.rows.get(MAIN_KEY))).toEqual({ version: 1, ...NEW_HOME });
  expect(store.rows.get(MAIN_KEY).length).toBeGreaterThan(1024);
});

it.each(['가', '🧦'])(
  'writes a large home of %s in parts that can be read back, and removes them again',
  async (letter) => {
    const { store, storage } = await opened(homeWithPosts(100, letter));
    expect(Math.max(...[...store.rows.values()].map((text) => Buffer.byteLength(text)))).toBeLessThanOrEqual(500_000);
    expect(await restart(store)).toEqual(homeWithPosts(100, letter));
    await storage.save(NEW_HOME);
    expect([...store.rows.keys()]).toEqual([MAIN_KEY]);
  },
);

it('holds wholly the old or wholly the new data wherever a save is stopped', async () => {
  const size = fc.integer({ min: 0, max: 60 });
  await fc.assert(
    fc.asyncProperty(fc.option(size), size, fc.constantFrom('가', '🧦'), async (oldSize, newSize, letter) => {
      const [old, next] = [oldSize === null ? null : homeWithPosts(oldSize, '나'), homeWithPosts(newSize, letter)];
      const outcomes = new Set();
      for (let steps = 0, finished = false; !finished; steps++) {
        // Room for two generations and no more, so that parts left behind would show.
        const { store, storage } = await opened(old, {}, androidStore(new Map(), 4_900_000));
        store.stepsLeft = steps;
        const saved = await storage.save(next).then(
          () => true,
          () => false,
        );
        finished = store.stepsLeft >= 0;
        outcomes.add(saved);

        const again = storageOn(androidStore(store.rows, 4_900_000));
        const loaded = await again.load();
        expect(JSON.stringify(loaded ?? NEW_HOME) === JSON.stringify(saved ? next : (old ?? NEW_HOME))).toBe(true);
        await again.save(next);
      }
      expect(outcomes.size).toBe(2);
    }),
    {
      seed: 1,
      numRuns: 10,
      examples: [
        [29, 31, '가'],
        [31, 29, '가'],
        [60, 60, '🧦'],
        [1, 2, '가'],
        [null, 40, '가'],
      ],
    },
  );
});

it('puts the cache right after a failed write on iOS', async () => {
  const { store, storage } = await opened(NEW_HOME);
  const write = store.setItem;
  store.setItem = (key, value) => write(key, value).then(() => Promise.reject(new Error('cached but not written')));
  await expect(storage.save(homeWithPosts(1))).rejects.toThrow('cached but not written');
  expect(await restart(store)).toEqual(NEW_HOME);
});

describe('capacity', () => {
  it('holds 16 MB twice over and refuses more', async () => {
    const { store, storage } = await opened(homeWithPosts(529));
    await storage.save(homeWithPosts(530));
    await expect(storage.save(homeWithPosts(533))).rejects.toThrow('the app holds up to 16 MB');
    expect((await restart(store)).posts).toHaveLength(530);
  });

  it('always lets data shrink', async () => {
    const { store } = await opened(homeWithPosts(10));
    const { storage } = await opened(null, { capacity: 100_000 }, store);
    await storage.save(homeWithPosts(9));
    expect((await restart(store)).posts).toHaveLength(9);
  });
});

describe('a bad load', () => {
  it('is not a fresh install, and nor is a null that follows it', async () => {
    const store = androidStore();
    const storage = storageOn(store);
    store.stepsLeft = 0;
    await expect(storage.load()).rejects.toThrow('stopped');
    store.stepsLeft = Infinity;
    await expect(storage.load()).rejects.toThrow('could not be found again');
    await expect(storage.load()).rejects.toThrow('could not be found again');
  });

  it.each(['', '{"version":1,"spa', '{"parts":[1', '{"version":2}'])('hands over the raw text of %j', async (raw) => {
    const error = await restart({ rows: new Map([[MAIN_KEY, raw]]) }).catch((problem) => problem);
    expect(error).toBeInstanceOf(UnreadableData);
    expect(error.raw).toBe(raw);
  });

  it('hands over the parts that are left when one is missing', async () => {
    const { store } = await opened(homeWithPosts(40));
    store.rows.delete(JSON.parse(store.rows.get(MAIN_KEY)).parts.at(-1));
    const error = await restart(store).catch((problem) => problem);
    expect(error.message).toBe('A part of the stored data is missing.');
    expect(error.raw).toBe(toJson(homeWithPosts(40)).slice(0, 332_000));
  });

  it.each([
    ['missing', (rows) => rows.delete(MAIN_KEY), 'The stored data is missing.'],
    ['damaged', (rows) => rows.set(MAIN_KEY, '{"parts":["home-organizer/1f'), 'The list of stored parts is damaged.'],
  ])('pieces the home together from its parts when the main value is %s', async (_, damage, message) => {
    // More than ten parts, whose keys do not sort as text.
    const home = homeWithPosts(200);
    const { store } = await opened(home);
    damage(store.rows);
    const error = await restart({ rows: new Map([...store.rows].sort()) }).catch((problem) => problem);
    expect([error.message, error.raw === toJson(home)]).toEqual([message, true]);
    expect(error.restorable).toEqual([{ source: 'parts', home, time: Date.parse(NOW) }]);
  });
});

describe('a full store', () => {
  async function withRoomForOneGeneration(options = {}) {
    const device = newDevice('phone', { databaseBytes: 2_000_000, ...options });
    const app = device.start();
    await app.home.load();
    await app.home.save(homeWithPosts(50));
    return { device, app };
  }

  it('refuses to grow, lets data be deleted, and loses nothing wherever that is stopped', async () => {
    for (let steps = 0, saved = false; !saved; steps++) {
      const { device, app } = await withRoomForOneGeneration();
      await expect(app.home.save(homeWithPosts(51))).rejects.toThrow('full');
      app.power.stepsLeft = steps;
      saved = await app.home.save(homeWithPosts(49)).then(
        () => true,
        () => false,
      );
      const found = await device
        .start()
        .home.load()
        .catch(({ restorable }) => restorable.at(-1).home);
      expect(found.posts).toHaveLength(saved ? 49 : 50);
      expect(steps).toBeLessThan(60);
    }
  });

  it('keeps the stored parts if no copy can hold them meanwhile', async () => {
    const { device, app } = await withRoomForOneGeneration({ copyBytes: 0 });
    await expect(app.home.save(homeWithPosts(49))).rejects.toThrow('full');
    expect((await device.start().home.load()).posts).toHaveLength(50);
  });
});
