import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const CREAM = '#FFF8EE';
const APP_ID = 'app.homeorganizer.planner';

/** Room for the old and the new generation of a full 16 MB home, with SQLite's overhead. The default is 6. */
const DATABASE_MB = 64;

const withDatabaseSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const key = 'AsyncStorage_db_size_in_MB';
    mod.modResults = mod.modResults.filter((entry) => entry.type !== 'property' || entry.key !== key);
    mod.modResults.push({ type: 'property', key, value: String(DATABASE_MB) });
    return mod;
  });

const withoutWebViewMetrics: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.MetricsOptOut',
      'true',
    );
    return mod;
  });

const BLOCKED = ['SYSTEM_ALERT_WINDOW', 'VIBRATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];
// A development build loads its code from Metro, so it alone may use the network.
if (process.env.APP_VARIANT !== 'development') BLOCKED.push('INTERNET');

const config: ExpoConfig = {
  name: 'Home Organizer',
  slug: 'home-item-organizer-planner',
  version,
  orientation: 'portrait',
  // On Android this takes expo-system-ui. Without it, the pickers go dark in dark mode.
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#F5A623' },
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  // Relative addresses let the web build be served from any folder.
  experiments: process.env.WEB_EXPORT ? { baseUrl: '.' } : {},
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: CREAM }],
    // iOS stops an app built with Xcode 27 at launch unless it uses the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
};

export default withoutWebViewMetrics(withDatabaseSize(config));
