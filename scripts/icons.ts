import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { colors } from '../src/theme/colors';
import { launchOptions } from './chromium';

const ICONS = [
  { name: 'icon', size: 1024, zoom: 1.35, background: colors.accent },
  { name: 'favicon', size: 96, zoom: 1.6, background: colors.accent },
  { name: 'mark', size: 1024, zoom: 0.95, background: 'transparent' },
];

async function main() {
  const browser = await chromium.launch(launchOptions());
  const mark = readFileSync('assets/mark.svg', 'utf8');
  for (const { name, size, zoom, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0;overflow:hidden;background:${background}"><div style="scale:${zoom}">${mark}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
