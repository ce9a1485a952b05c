import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './scripts/chromium';

const PORT = 4173;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  reporter: 'list',
  use: { ...PHONE, baseURL: `http://127.0.0.1:${PORT}`, launchOptions: launchOptions(), actionTimeout: 15_000 },
  webServer: { command: `npx tsx scripts/serve.ts ${PORT}`, port: PORT },
});
