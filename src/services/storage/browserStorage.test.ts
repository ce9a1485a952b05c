import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { androidStore } from '../../../tests/support/androidStore';
import { newDevice, problemOf } from '../../../tests/support/devices';
import { apply, homeOf, homeWithPosts } from '../../../tests/support/homes';
import { stepQuantity } from '../../domain/rules/items';
import { newId } from '../ids';
import { browserDatabase, TEXTS } from './browserDatabase';
import { createBrowserStorage, DATABASE } from './browserStorage';
import { ChangedElsewhere } from './storage';
import { MAIN_KEY } from './storedParts';

/** What version 1.0 left in localStorage, which is what a phone stores. */
async function releasedRows(home) {
  const phone = newDevice('phone');
  await phone.start().home.save(home);
  return phone.rows;
}

const newTab = (rows = new Map()) => createBrowserStorage({ localStore: androidStore(rows), newId });

const homeOfSize = (length) => homeOf(Array.from({ length }, (_, at) => `Bolt ${at}`));

function spyOnPuts() {
  const put = vi.spyOn(IDBObjectStore.prototype, 'put');
  onTestFinished(() => put.mockRestore());
  return put;
}

it.each([
  ['grows', homeWithPosts(1), homeOfSize(300)],
  ['shrinks', homeOfSize(300), homeWithPosts(1)],
])('holds wholly the old or wholly the new data wherever a save that %s is stopped', async (_, before, after) => {
  const outcomes = [];
  while (!outcomes.includes(true)) {
    const browser = newDevice('browser');
    const app = browser.start();
    await app.home.load();
    await app.home.save(before);
    app.power.stepsLeft = outcomes.length;
    const saved = await app.home.save(after).then(
      () => true,
      () => false,
    );
    outcomes.push(saved);
    expect(await browser.start().home.load()).toEqual(saved ? after : before);
  }
  expect(outcomes.length).toBeGreaterThan(10);
});

it('keeps the old data if the browser throws at one piece of several', async () => {
  const browser = newDevice('browser');
  const { home } = browser.start();
  await home.save(homeWithPosts(1));
  const realPut = IDBObjectStore.prototype.put;
  spyOnPuts()
    .mockImplementationOnce(realPut)
    .mockImplementationOnce(() => {
      throw new Error('out of memory');
    });
  await expect(home.save(homeOfSize(300))).rejects.toThrow('out of memory');
  expect(await home.load()).toEqual(homeWithPosts(1));
});

it('writes a small part of a large home for one change, from the first save after a start', async () => {
  const browser = newDevice('browser');
  await browser.start().home.save(homeOfSize(5000));
  const { home } = browser.start();
  const changed = apply(await home.load(), stepQuantity('item-2500', 1));
  const put = spyOnPuts();
  await home.save(changed);
  expect(put.mock.calls.map(([text]) => text).join('').length).toBeLessThan(JSON.stringify(changed).length / 20);
  expect(await browser.start().home.load()).toEqual(changed);
});

it('notices a missing piece, and offers the copy, which can be restored', async () => {
  const browser = newDevice('browser');
  const first = browser.start();
  await first.home.save(homeOfSize(1000));
  await first.finishCopy();
  await (await browserDatabase(DATABASE)()).delete(TEXTS, 20);
  const app = browser.start();
  const { message, restorable } = await problemOf(app);
  expect(message).toBe('A part of the stored data is missing.');
  await app.home.save(restorable[0].home);
  expect(await browser.start().home.load()).toEqual(homeOfSize(1000));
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
