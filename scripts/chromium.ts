import { chromium, type LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome', 'chrome.exe'];

/** The browser named in CHROMIUM_PATH, else one on PATH, else Playwright's own if it is installed. */
export function findChromium(): string | undefined {
  const onPath = String(process.env.PATH)
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  return process.env.CHROMIUM_PATH ?? [...onPath, chromium.executablePath()].find((path) => existsSync(path));
}

export const launchOptions = (): LaunchOptions => ({ executablePath: findChromium(), args: ['--disable-quic'] });

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
