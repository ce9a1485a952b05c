import type { Page } from '@playwright/test';

import { toJson } from '../src/domain/document/format';
import type { Snapshot } from '../src/domain/records/snapshot';
import { TEXTS } from '../src/services/storage/browserDatabase';
import { DATABASE, DOCUMENT } from '../src/services/storage/browserStorage';

/** Reads the stored document in the page, after putting `text` in its place if there is one. */
export const storedText = (page: Page, text?: string) =>
  page.evaluate<string | undefined>(`new Promise((resolve, reject) => {
    const [name, texts, key, text] = ${JSON.stringify([DATABASE, TEXTS, DOCUMENT, text])};
    const opening = indexedDB.open(name, 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore(texts);
    opening.onerror = reject;
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(texts, text === null ? 'readonly' : 'readwrite');
      if (text !== null) transaction.objectStore(texts).put(text, key);
      const reading = transaction.objectStore(texts).get(key);
      transaction.oncomplete = () => resolve(reading.result);
      transaction.onabort = reject;
      opening.result.close();
    };
  })`);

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
        await storedText(page, typeof stored === 'string' ? stored : toJson(stored));
      }
      await page.goto('/');
      await page.getByRole('heading').first().waitFor();
      // The tiles are drawn anew as they become draggable, and one that is measured just then has no size.
      if ((await byId('space-tile').count()) > 0) await byId('draggable').waitFor();
    },
  };
}

export type Driver = ReturnType<typeof drive>;
