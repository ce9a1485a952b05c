import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { GestureRoot } from './src/components/drag/GestureRoot';
import { ICON_FONT } from './src/components/kit/Icon';
import { TapShield } from './src/components/kit/TapShield';
import { ErrorBoundary } from './src/components/layout/ErrorBoundary';
import { SheetHost } from './src/components/sheets/SheetHost';
import { RootStack } from './src/navigation/RootStack';
import { watchOtherTabs } from './src/services/otherTabs';
import { openDeviceStorage } from './src/services/storage/deviceStorage';
import { followOtherTab, openHome, useHomeState } from './src/store/home';
import { colors } from './src/theme/colors';
import { COLUMN } from './src/theme/metrics';
import { FONT_FILES } from './src/theme/typography';

export function App() {
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const loaded = useHomeState(({ status }) => status !== 'loading');
  const ready = loaded && (fontsLoaded || fontError !== null);

  useEffect(() => {
    const device = openDeviceStorage();
    void openHome(device);
    // Timers stop in the background, and the app may never come back from there.
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && device.finishCopy());
    return () => subscription.remove();
  }, []);

  useEffect(() => watchOtherTabs(followOtherTab), []);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return (
    <GestureRoot style={styles.window}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <View style={styles.column}>
          {ready && (
            <ErrorBoundary>
              <RootStack />
              <SheetHost />
            </ErrorBoundary>
          )}
        </View>
        <TapShield />
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden', backgroundColor: colors.separator },
  column: { flex: 1, width: '100%', maxWidth: COLUMN, alignSelf: 'center', backgroundColor: colors.page },
});
