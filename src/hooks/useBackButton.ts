import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's back button ends a mode of the screen and does not leave it. */
export function useBackButton(active: boolean, end: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!active || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        end();
        return true;
      });
      return () => subscription.remove();
    }, [active, end]),
  );
}
