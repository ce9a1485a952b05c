import { createContext, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface OpenSheet {
  key: number;
  content: ReactNode;
  /** Closes without an answer. */
  cancel(): void;
}

export const useSheets = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

/** Tells a sheet how to cancel itself, and lets it take over the back button and Escape while it is on top. */
export const SheetContext = createContext<{ cancel(): void; onBack(handler: () => void): void }>({
  cancel: () => undefined,
  onBack: () => undefined,
});

let nextKey = 0;

/** Shows a sheet above any that are open. Resolves with its answer, or undefined if it is cancelled. */
export function openSheet<T = true>(render: (close: (answer?: T) => void) => ReactNode): Promise<T | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const key = nextKey++;
    const close = (answer?: T) => {
      useSheets.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.key !== key) }));
      resolve(answer);
    };
    const sheet = { key, content: render(close), cancel: () => close() };
    useSheets.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  });
}
