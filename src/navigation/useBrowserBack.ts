import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { backFromSheet } from '../components/sheets/sheetStack';

const IN_APP = 'in-app';

/** Makes a browser's Back button work like Android's. The address never changes, so a reload works on any server. */
export function useBrowserBack(navigation: Pick<NavigationContainerRef<object>, 'canGoBack' | 'goBack'>): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    // One extra history entry catches the button. Browsers only honour one that follows a click.
    const arm = () => history.state !== IN_APP && history.pushState(IN_APP, '');
    function onBack() {
      if (history.state === IN_APP) return;
      if (backFromSheet()) return arm();
      if (!navigation.canGoBack()) return history.back();
      navigation.goBack();
      arm();
    }
    window.addEventListener('click', arm, true);
    window.addEventListener('popstate', onBack);
    return () => {
      window.removeEventListener('click', arm, true);
      window.removeEventListener('popstate', onBack);
    };
  }, [navigation]);
}
