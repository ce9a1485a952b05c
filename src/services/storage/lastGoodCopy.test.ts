import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { newDevice, problemOf } from '../../../tests/support/devices';
import { homeWithPosts, NOW } from '../../../tests/support/homes';
import { NEW_HOME } from '../../domain/records/snapshot';

beforeEach(() => void vi.useFakeTimers({ now: Date.parse(NOW), toFake: ['Date', 'setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

describe.each(['phone', 'browser'])('on a %s', (kind) => {
  async function withCopyOf(home) {
    const device = newDevice(kind);
    const app = device.start();
    expect(await app.home.load()).toBeNull();
    await app.home.save(home);
    expect(device.copies.size).toBe(0);
    await vi.advanceTimersByTimeAsync(60_000);
    return { device, app };
  }

  it('offers the copy with its date when the storage has wiped itself', async () => {
    const { device } = await withCopyOf(homeWithPosts(2));
    device.wipeMainStorage();
    expect(await problemOf(device.start())).toMatchObject({
      message: 'The stored data is missing.',
      restorable: [{ source: 'copy', home: homeWithPosts(2), time: Date.parse(NOW) + 2000 }],
    });
  });

  it('knows a loss from a fresh install when the copy has gone too', async () => {
    const { device } = await withCopyOf(homeWithPosts(2));
    device.wipeMainStorage();
    device.copies.clear();
    expect(await problemOf(device.start())).toMatchObject({ message: 'The stored data is missing.', restorable: [] });
  });

  it('holds a whole copy wherever the next one is stopped, or cut off', async () => {
    const found = new Set();
    for (let steps = 0; steps < 5; steps++) {
      const { device, app } = await withCopyOf(homeWithPosts(1));
      await app.home.save(homeWithPosts(2));
      app.power.stepsLeft = steps;
      await app.finishCopy();
      device.copies.set(String(Date.now() + 1), '{"version":1,"spa');
      device.wipeMainStorage();
      found.add((await problemOf(device.start())).restorable[0].home.posts.length);
    }
    expect([...found]).toEqual([1, 2]);
  });

  it.each(['eraseCopies', 'finishCopy'])('keeps nothing of an erased home after %s', async (step) => {
    const { device, app } = await withCopyOf(homeWithPosts(1));
    await app.home.save(homeWithPosts(2));
    await app.home.save(NEW_HOME);
    await app[step]();
    await vi.advanceTimersByTimeAsync(60_000);
    expect([device.copies.size, device.marks.size]).toEqual([0, 0]);
  });
});
