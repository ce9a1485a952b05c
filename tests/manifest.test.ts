import { execFileSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';

import { dependencies } from '../package.json';

function nativeConfig(APP_VARIANT) {
  const command = ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'];
  const config = JSON.parse(execFileSync(process.execPath, command, { env: { ...process.env, APP_VARIANT } }));
  const { manifest, gradleProperties } = config._internal.modResults.android;
  const permissions = manifest.manifest['uses-permission'].map(({ $ }) => $);
  const named = (removed) =>
    permissions
      .filter((each) => (each['tools:node'] === 'remove') === removed)
      .map((each) => each['android:name'].split('.').at(-1));
  return {
    application: manifest.manifest.application[0],
    gradleProperties,
    asked: named(false),
    blocked: named(true).sort(),
  };
}

describe('a release build for Android', () => {
  const { application, gradleProperties, asked, blocked } = nativeConfig('');

  it('asks for no permission, and blocks those that libraries add', () => {
    expect(asked).toEqual([]);
    expect(blocked).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('stays out of cloud backup, WebView metrics and remote updates', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'android.webkit.WebView.MetricsOptOut', 'android:value': 'true' },
    });
    expect(dependencies).not.toHaveProperty('expo-updates');
  });

  it('has a database with room for two generations of 16 MB', () => {
    expect(gradleProperties).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' });
  });
});

it('lets a development build reach Metro, and nothing more', () =>
  expect(nativeConfig('development').asked).toEqual(['INTERNET']));
