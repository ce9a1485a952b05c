import type { Page } from '@playwright/test';

import { toJsonPieces } from '../src/domain/document/format';
import type { Snapshot } from '../src/domain/records/snapshot';
import { TEXTS } from '../src/services/storage/browserDatabase';
import { DATABASE } from '../src/services/storage/browserStorage';

/** Reads the stored document in the page, after putting a home or a text in its place if one is given. */
export function storedText(page: Page, replacement?: Snapshot | string) {
  const pieces = typeof replacement === 'string' ? [replacement] : replacement && toJsonPieces(replacement);
  return page.evaluate<string>(`new Promise((resolve, reject) => {
    const [name, texts, pieces] = ${JSON.stringify([DATABASE, TEXTS, pieces])};
    const opening = indexedDB.open(name, 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore(texts);
    opening.onerror = reject;
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(texts, pieces ? 'readwrite' : 'readonly');
      const [store, allPieces] = [transaction.objectStore(texts), IDBKeyRange.bound(0, Infinity)];
      if (pieces) store.delete(allPieces);
      pieces?.forEach((piece, at) => store.put(piece, at));
      const reading = store.getAll(allPieces);
      transaction.oncomplete = () => resolve(reading.result.join(''));
      transaction.onabort = reject;
      opening.result.close();
    };
  })`);
}

/** Finds things in the web build as a person does: by the names on show. Tests, screenshots and the benchmark share it. */
export function drive(page: Page) {
  const visible = { visible: true };
  const byId = (id: string) => page.getByTestId(id).filter(visible);
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const field = (label: string) => page.getByLabel(label, { exact: true }).filter(visible);
  const tile = (name: string) => byId('space-tile').filter({ has: page.getByText(name, { exact: true }) });

  return {
    page,
    byId,
    button,
    field,
    tile,
    text: (text: string | RegExp) => page.getByText(text, { exact: true }).filter(visible),
    row: (name: string) => byId('item-row').filter({ has: page.getByText(name, { exact: true }) }),
    tab: (name: string) => byId(`tab-${name}`).tap(),
    choose: (label: string, option: string) => field(label).selectOption({ label: option }),
    search: (query: string) => byId('search-input').fill(query),

    /** Taps buttons one after another. In a sheet, the sheet's button is meant. */
    async tap(...names: (string | RegExp)[]) {
      for (const name of names) await button(name).last().tap();
    },

    async importFile(content: string | Buffer, buttonName = 'Import backup') {
      const chooser = page.waitForEvent('filechooser');
      await button(buttonName).tap();
      await (
        await chooser
      ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
    },

    /** Opens the app with this data already on the device, or as a fresh install. */
    async open(stored?: Snapshot | string) {
      if (stored !== undefined) {
        await page.goto('/metadata.json');
        await storedText(page, stored);
      }
      await page.goto('/');
      await page.getByRole('heading').first().waitFor();
      // The tiles are drawn anew as they become draggable, and one that is measured just then has no size.
      if ((await byId('space-tile').count()) > 0) await byId('draggable').waitFor();
    },
  };
}

export type Driver = ReturnType<typeof drive>;
