import type { Ref } from 'react';

export type Format = 'bold' | 'italic' | 'underline' | 'unorderedList' | 'orderedList';

export interface EditorHandle {
  format(format: Format): void;
  /** The text as it is now. `onChange` can lag behind it. */
  read(): Promise<string>;
}

export interface EditorProps {
  ref: Ref<EditorHandle>;
  label: string;
  /** Clean HTML, read once. */
  initialHtml: string;
  onChange(html: string): void;
  /** Called with the formats that are on at the caret. */
  onFormats(active: readonly unknown[]): void;
  onFocus(): void;
  onBlur(): void;
}
