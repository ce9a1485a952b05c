import { createContext, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface OpenSheet {
  key: number;
  content: ReactNode;
  /** Closes without an answer. */
  cancel(): void;
  /** What the back button and Escape do. A sheet with typed text sets it to ask first. */
  back(): void;
}

export const useSheets = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

export const SheetContext = createContext<OpenSheet | null>(null);

/** Passes "back" to the top sheet, and says whether there was one. */
export function backFromSheet(): boolean {
  const top = useSheets.getState().sheets.at(-1);
  top?.back();
  return top !== undefined;
}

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
    const sheet = { key, content: render(close), cancel: () => close(), back: () => close() };
    useSheets.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  });
}
