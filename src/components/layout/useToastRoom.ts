import { useContext } from 'react';

import { useNotices } from '../../store/notices';
import { SheetContext } from '../sheets/sheetStack';

/** Enough for a toast of three lines. */
const ROOM = { paddingBottom: 96 };

/**
 * The foot of whatever scrolls, so that its last control can be scrolled clear of the offer to undo.
 * Other toasts let taps through, and over a sheet they are at the top.
 */
export function useToastRoom() {
  const isOffering = useNotices(({ offer }) => offer !== null);
  return useContext(SheetContext) === null && isOffering && ROOM;
}
