import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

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
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', dialogTitle: name });
}

export const openPicked = (asset: DocumentPickerAsset): Pick<Blob, 'size' | 'arrayBuffer'> => new File(asset.uri);

export const removePickedCopies = (): void => removeFolder(PICKED);

export const removeExports = (): void => removeFolder(EXPORTS);
