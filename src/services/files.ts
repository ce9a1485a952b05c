import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileTypeOf } from './fileTypes';

const EXPORTS = 'exports';
/** Where the document picker puts its copy of a file. */
const PICKED = 'DocumentPicker';

function removeFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** Offers a file through the share sheet, which does not tell whether it was saved or cancelled. */
export async function offerFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { ...fileTypeOf(name), dialogTitle: name });
}

/** Writes a file into a folder that the user picks. False if they cancel. */
export async function saveToFolder(name: string, text: string): Promise<boolean> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    await folder.createFile(name, fileTypeOf(name).mimeType).write(text);
    return true;
  } catch (error) {
    if (/cancel/i.test(String(error))) return false;
    throw error;
  }
}

export const openPicked = (asset: DocumentPickerAsset): Pick<Blob, 'size' | 'arrayBuffer'> => new File(asset.uri);

export function removePickedCopies(): void {
  removeFolder(PICKED);
  if (Platform.OS !== 'ios') return;
  // iOS hands the picker a copy of its own, in tmp/<bundle id>-Inbox.
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  if (temporary.exists) for (const entry of temporary.list()) if (entry.name.endsWith('-Inbox')) entry.delete();
}

export const removeExports = (): void => removeFolder(EXPORTS);
