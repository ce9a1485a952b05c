// Runs Expo's CLI without telemetry, and without the online checks that would fail it on a closed network.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const args = process.argv.slice(2);
const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
// Only a phone session needs the interactive terminal with its QR code.
if (args[0] === 'export' || args.includes('--web')) env.EXPO_UNSTABLE_HEADLESS ??= '1';
if (args[0] === 'export' && args.includes('web')) env.WEB_EXPORT = '1';

process.exit(spawnSync(process.execPath, [cli, ...args], { env, stdio: 'inherit' }).status ?? 1);
