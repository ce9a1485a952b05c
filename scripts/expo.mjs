// Runs Expo's CLI with this project's settings.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

import { expoSettings } from './expoSettings.mjs';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const args = process.argv.slice(2);
const env = { ...expoSettings(args), ...process.env };

process.exit(spawnSync(process.execPath, [cli, ...args], { env, stdio: 'inherit' }).status ?? 1);
