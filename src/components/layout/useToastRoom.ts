import { useContext } from 'react';

import { SheetContext } from '../sheets/sheetStack';

/** Enough for a toast of three lines. */
const ROOM = { paddingBottom: 96 };

/** The foot of whatever scrolls, so that its last control can be scrolled clear of a toast. Over a sheet, toasts are at the top. */
export const useToastRoom = () => useContext(SheetContext) === null && ROOM;
