import { useContext } from 'react';
import { create } from 'zustand';

import { useNotices } from '../../store/notices';
import { spacing } from '../../theme/metrics';
import { SheetContext } from '../sheets/sheetStack';

/** How tall the offer to undo is, which depends on its text and on the system's text size. */
export const useOfferHeight = create(() => ({ height: 0 }));

/**
 * The foot of whatever scrolls, so that its last control can be scrolled clear of the offer to undo.
 * Other toasts let taps through, and over a sheet they are at the top.
 */
export function useToastRoom() {
  const isOffering = useNotices(({ offer }) => offer !== null);
  const height = useOfferHeight((offer) => offer.height);
  return useContext(SheetContext) === null && isOffering && { paddingBottom: height + spacing.page };
}
