import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback } from 'react';

import type { ListHandle } from './List';

/** Brings a list's row into view once its screen is in front. An index of -1 does nothing. */
export function useScrollToRow(list: RefObject<ListHandle | null>, index: number): void {
  useFocusEffect(
    useCallback(() => {
      if (index < 0) return;
      const scroll = () => list.current?.scrollToRow(index);
      scroll();
      // Once more, when the rows around it have been drawn and measured.
      const timer = setTimeout(scroll, 250);
      return () => clearTimeout(timer);
    }, [list, index]),
  );
}
