import type { DocumentPickerAsset } from 'expo-document-picker';

import { fileTypeOf } from './fileTypes';

export async function offerFile(name: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: fileTypeOf(name).mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

/** A browser's download goes to a folder already. */
export const saveToFolder = (name: string, text: string) => offerFile(name, text).then(() => true);

export function openPicked({ file, uri }: DocumentPickerAsset): Pick<Blob, 'size' | 'arrayBuffer'> {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error('The browser gave no file');
  return file;
}

// A browser reads and downloads files in place, so it has no copies to remove.
export const removePickedCopies = (): void => undefined;
export const removeExports = (): void => undefined;
