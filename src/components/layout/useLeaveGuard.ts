import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { confirmDiscard } from '../sheets/dialogs';

/** Asks before a changed form is left. Returns the way out for after a save, which does not ask. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const finished = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (finished.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);

  return () => {
    finished.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
