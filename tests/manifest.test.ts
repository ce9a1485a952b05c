import { execFileSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';

import { dependencies } from '../package.json';
import { expoSettings } from '../scripts/expoSettings.mjs';

function nativeConfig(APP_VARIANT) {
  const command = ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'];
  const config = JSON.parse(execFileSync(process.execPath, command, { env: { ...process.env, APP_VARIANT } }));
  const { manifest, gradleProperties, strings } = config._internal.modResults.android;
  const permissions = manifest.manifest['uses-permission'].map(({ $ }) => $);
  const named = (removed) =>
    permissions
      .filter((each) => (each['tools:node'] === 'remove') === removed)
      .map((each) => each['android:name'].split('.').at(-1));
  return {
    application: manifest.manifest.application[0],
    infoPlist: config._internal.modResults.ios.infoPlist,
    gradleProperties,
    strings: strings.resources.string,
    asked: named(false),
    blocked: named(true).sort(),
  };
}

describe('a release build for Android', () => {
  const { application, gradleProperties, strings, asked, blocked } = nativeConfig('');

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

  it('keeps the native pickers light in dark mode', () => {
    expect(strings).toContainEqual(
      expect.objectContaining({
        $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
        _: 'light',
      }),
    );
  });

  it('has a database with room for two generations of 16 MB', () => {
    expect(gradleProperties).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' });
  });
});

it('lets a development build reach Metro, and nothing more', () =>
  expect(nativeConfig('development').asked).toEqual(['INTERNET']));

it('gives an iPhone build the scene life cycle', () =>
  expect(nativeConfig('').infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  }));

it('keeps the CLI offline unless it serves a phone, where Expo Go needs its sign-in', () => {
  const commands = ['start --go', 'start --web', 'export -p web', 'config'];
  expect(commands.map((command) => expoSettings(command.split(' ')).EXPO_OFFLINE)).toEqual([undefined, '1', '1', '1']);
});
