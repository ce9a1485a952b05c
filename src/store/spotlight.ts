import { create } from 'zustand';

const NONE: ReadonlySet<string> = new Set();

/** The items that lists scroll to and highlight for a moment. */
export const useSpotlight = create<{ ids: ReadonlySet<string> }>(() => ({ ids: NONE }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function spotlight(ids: readonly string[]): void {
  clearTimeout(timer);
  useSpotlight.setState({ ids: new Set(ids) });
  timer = setTimeout(() => useSpotlight.setState({ ids: NONE }), 2500);
}
