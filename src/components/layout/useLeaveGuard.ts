import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { notify } from '../../store/notices';
import { confirmDiscard } from '../sheets/dialogs';

interface GuardedForm {
  dirty: boolean;
  dropDraft(): void;
}

/** Asks before a changed form is left. Returns the way out for after a save or a delete, which does not ask. */
export function useLeaveGuard({ dirty, dropDraft }: GuardedForm): () => void {
  const navigation = useNavigation();
  const finished = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (!finished.current && !(await confirmDiscard())) return;
    dropDraft();
    navigation.dispatch(data.action);
  });

  const [openedOnDraft] = useState(dirty);
  useEffect(() => {
    if (openedOnDraft) notify('success', 'Your unsaved draft is back');
  }, [openedOnDraft]);

  return () => {
    finished.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
