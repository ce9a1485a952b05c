import { create } from 'zustand';

export interface Notice {
  text: string;
  failed?: boolean;
  undo?: () => void;
}

/** An offer to undo has its own slot, so that a later "Saved" does not take it away. */
type Slot = 'message' | 'offer';

export const useNotices = create<Record<Slot, Notice | null>>(() => ({ message: null, offer: null }));

const timers: Partial<Record<Slot, ReturnType<typeof setTimeout>>> = {};

export function dismiss(slot: Slot): void {
  clearTimeout(timers[slot]);
  useNotices.setState({ [slot]: null });
}

export function notify(notice: Notice): void {
  const slot = notice.undo ? 'offer' : 'message';
  dismiss('message');
  clearTimeout(timers[slot]);
  useNotices.setState({ [slot]: notice });
  timers[slot] = setTimeout(() => dismiss(slot), notice.undo ? 10_000 : notice.failed ? 7000 : 2500);
}
