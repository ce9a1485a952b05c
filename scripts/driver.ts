import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Snapshot } from '../src/domain/records/snapshot';
import { createKeyValueStorage, MAIN_KEY } from '../src/services/storage/keyValueStorage';

/** The keys and values that the app stores for a home. */
async function rowsOf(home: Snapshot) {
  const rows: Record<string, string> = {};
  const store = {
    getItem: async () => null,
    setItem: async (key: string, value: string) => void (rows[key] = value),
    getAllKeys: async () => [],
    multiRemove: async () => undefined,
  };
  await createKeyValueStorage(store, { capacity: Infinity, shared: false, newId: randomUUID }).save(home);
  return rows;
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

    async importFile(content: string | Buffer) {
      const chooser = page.waitForEvent('filechooser');
      await button('Import backup').tap();
      await (
        await chooser
      ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
    },

    /** Opens the app with this data already on the device, or as a fresh install. */
    async open(stored?: Snapshot | string) {
      if (stored !== undefined) {
        await page.goto('/metadata.json');
        const rows = typeof stored === 'string' ? { [MAIN_KEY]: stored } : await rowsOf(stored);
        await page.evaluate((entries) => void Object.assign(localStorage, entries), rows);
      }
      await page.goto('/');
      await page.getByRole('heading').first().waitFor();
    },
  };
}

export type Driver = ReturnType<typeof drive>;
