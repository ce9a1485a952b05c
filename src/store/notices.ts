import { create } from 'zustand';

interface Notice {
  text: string;
  undo?: () => void;
}

/** Each kind has its own slot, so that a later "Saved" takes away neither an error nor the offer to undo. */
const SHOWN_MS = { failure: 7000, success: 2500, offer: 10_000 };

export type NoticeKind = keyof typeof SHOWN_MS;

export const useNotices = create<Record<NoticeKind, Notice | null>>(() => ({
  failure: null,
  success: null,
  offer: null,
}));

const timers: Partial<Record<NoticeKind, ReturnType<typeof setTimeout>>> = {};

export function dismiss(kind: NoticeKind): void {
  clearTimeout(timers[kind]);
  if (useNotices.getState()[kind]) useNotices.setState({ [kind]: null });
}

export function notify(kind: NoticeKind, text: string, undo?: () => void): void {
  clearTimeout(timers[kind]);
  useNotices.setState({ success: null, [kind]: { text, undo } });
  timers[kind] = setTimeout(() => dismiss(kind), SHOWN_MS[kind]);
}
