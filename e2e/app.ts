import { test as base, expect } from '@playwright/test';

import { drive, storedText } from '../scripts/driver';

export { expect };

export const test = base.extend({
  /** Every test fails on a request for anything but the app's own files, and on an uncaught error. */
  watch: [
    async ({ context, baseURL }, use) => {
      const seen = { requests: [], errors: [] };
      const ownFile = /^\/(?:|metadata\.json|favicon\.ico|_expo\/static\/.+|assets\/.+)$/;
      await context.route('**/*', (route) => {
        const { origin, pathname, search } = new URL(route.request().url());
        if (origin === baseURL && !search && ownFile.test(pathname)) return route.continue();
        seen.requests.push(route.request().url());
        return route.abort();
      });
      await context.routeWebSocket(/./, (socket) => seen.requests.push(socket.url()));
      context.on('weberror', (error) => seen.errors.push(error.error().message));
      await use(seen);
      expect(seen).toEqual({ requests: [], errors: [] });
    },
    { auto: true },
  ],
  app: ({ page }, use) => use(drive(page)),
});

export const stored = async (page) => JSON.parse((await storedText(page)) || 'null');

/** A row of Add several's preview. */
export const previewLine = (app, text, id = 'preview-row') => app.byId(id).filter({ hasText: text });

/** Makes the browser's storage refuse every write until it is switched back. */
export const setWritesFailing = (page, failing) =>
  page.evaluate((on) => {
    window.realPut ??= IDBObjectStore.prototype.put;
    const fail = () => {
      throw new Error('refused');
    };
    IDBObjectStore.prototype.put = on ? fail : window.realPut;
  }, failing);

/** Counts the taps that the page itself receives from now on. */
export async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

/** The drag library ignores a press until it has measured its records and placed them itself. */
export const untilDraggable = (record) =>
  expect(
    record
      .locator('xpath=ancestor::*[contains(@style, "position: absolute")][ancestor::*[@data-testid="draggable"]]')
      .first(),
  ).toBeAttached();

/** A real finger: down on one element, held, moved in small steps to another, and lifted. */
export async function drag(page, from, to = from, holdMs = 900) {
  const centre = async (locator) => {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  if (from !== to) await untilDraggable(from);
  await from.tap({ trial: true });
  const [start, end] = [await centre(from), await centre(to)];
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', start);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= 20 && from !== to; step++) {
    await touch('touchMove', {
      x: start.x + ((end.x - start.x) * step) / 20,
      y: start.y + ((end.y - start.y) * step) / 20,
    });
    await page.waitForTimeout(25);
  }
  await page.waitForTimeout(300);
  await touch('touchEnd');
}

export async function exportBackup(app) {
  const download = app.page.waitForEvent('download');
  await app.tap('Export backup');
  return download;
}

/** The tiles' names as they sit on the screen. */
export const tileOrder = (app) =>
  app.byId('space-tile').evaluateAll((tiles) =>
    tiles
      .map((tile) => ({ name: tile.ariaLabel.split(',')[0], box: tile.getBoundingClientRect() }))
      .sort((a, b) => Math.round((a.box.y - b.box.y) / 50) || a.box.x - b.box.x)
      .map(({ name }) => name),
  );
