import { type Browser, chromium } from '@playwright/test';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

import { launchOptions } from './chromium';

/** Serves a web build on this machine and opens a browser for as long as `use` runs. */
export async function withBuild(
  use: (browser: Browser, baseURL: string) => Promise<void>,
  folder = 'dist',
): Promise<void> {
  const server = createServer(sirv(folder));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const browser = await chromium.launch(launchOptions());
  try {
    await use(browser, `http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  } finally {
    await browser.close();
    server.close();
  }
}
