import { describe, expect, it } from 'vitest';

import { androidStore } from '../../../tests/support/androidStore';
import { newDevice, problemOf } from '../../../tests/support/devices';
import { homeWithPosts } from '../../../tests/support/homes';
import { newId } from '../ids';
import { createBrowserStorage } from './browserStorage';
import { ChangedElsewhere } from './storage';
import { MAIN_KEY } from './storedParts';

/** What version 1.0 left in localStorage, which is what a phone stores. */
async function releasedRows(home) {
  const phone = newDevice('phone');
  await phone.start().home.save(home);
  return phone.rows;
}

const newTab = (rows = new Map()) => createBrowserStorage({ localStore: androidStore(rows), newId });

it('holds wholly the old or wholly the new data wherever a save is stopped', async () => {
  const outcomes = [];
  while (!outcomes.includes(true)) {
    const browser = newDevice('browser');
    const app = browser.start();
    await app.home.load();
    await app.home.save(homeWithPosts(1));
    app.power.stepsLeft = outcomes.length;
    const saved = await app.home.save(homeWithPosts(2)).then(
      () => true,
      () => false,
    );
    outcomes.push(saved);
    expect(await browser.start().home.load()).toEqual(homeWithPosts(saved ? 2 : 1));
  }
  expect(outcomes).toEqual([false, false, false, true]);
});

it('lets one of two tabs that save at once through, and tells the other', async () => {
  newDevice('browser').start();
  const tabs = [newTab(), newTab()];
  await Promise.all(tabs.map((tab) => tab.load()));
  const results = await Promise.allSettled(tabs.map((tab, at) => tab.save(homeWithPosts(at + 1))));
  expect(results).toEqual([{ status: 'fulfilled' }, { status: 'rejected', reason: expect.any(ChangedElsewhere) }]);
  expect((await newTab().load()).posts).toHaveLength(1);
});

it('holds 16 MB and refuses more', async () => {
  const { home } = newDevice('browser').start();
  await home.save(homeWithPosts(530));
  await expect(home.save(homeWithPosts(533))).rejects.toThrow('the app holds up to 16 MB');
  expect((await home.load()).posts).toHaveLength(530);
});

describe('data in localStorage', () => {
  it.each([1, 40])('moves over whole wherever the move is stopped, with %i posts', async (posts) => {
    const home = homeWithPosts(posts);
    const released = await releasedRows(home);
    let steps = 0;
    for (let finished = false; !finished; steps++) {
      const browser = newDevice('browser', { rows: new Map(released) });
      const app = browser.start(steps);
      expect(await app.home.load().catch(() => home)).toEqual(home);
      finished = app.power.stepsLeft >= 0;
      expect(await browser.start().home.load()).toEqual(home);
      expect(browser.rows.size).toBe(0);
    }
    expect(steps).toBeGreaterThan(10);
  });

  it('opens in two tabs at once', async () => {
    const rows = await releasedRows(homeWithPosts(40));
    newDevice('browser').start();
    expect(await Promise.all([newTab(rows).load(), newTab(rows).load()])).toEqual([
      homeWithPosts(40),
      homeWithPosts(40),
    ]);
  });

  it('stays where it is if it is damaged', async () => {
    const browser = newDevice('browser', { rows: new Map([[MAIN_KEY, '{"version":1,"spa']]) });
    expect(await problemOf(browser.start())).toMatchObject({ raw: '{"version":1,"spa' });
    expect(browser.rows.size).toBe(1);
  });

  it('neither replaces the home nor is thrown away if an old tab writes it after the move', async () => {
    const later = await releasedRows(homeWithPosts(1));
    const browser = newDevice('browser');
    await browser.start().home.save(homeWithPosts(2));
    browser.rows.set(MAIN_KEY, later.get(MAIN_KEY));
    expect((await browser.start().home.load()).posts).toHaveLength(2);
    expect(browser.rows).toEqual(later);
  });
});
