import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { CAPACITY, MEGABYTE } from '../domain/records/limits';
import { Refusal } from '../domain/records/refusal';
import { openPicked, removePickedCopies } from './files';

/** Room for a full home written out with wide indentation. */
const LARGEST_FILE = 2 * CAPACITY;

/** The bytes of a file that the user picks, or null if they cancel. */
export async function pickFile(): Promise<Uint8Array | null> {
  // Any type, because Android may not know that a .json file is JSON. Android also reads the file in place, since
  // Expo Go would put the copy where the app may not read it.
  const { assets } = await getDocumentAsync({
    type: '*/*',
    copyToCacheDirectory: Platform.OS !== 'android',
    base64: false,
  });
  if (!assets?.[0]) return null;
  try {
    const file = openPicked(assets[0]);
    if (file.size > LARGEST_FILE) {
      throw new Refusal(`The file is too large. A backup can be at most ${LARGEST_FILE / MEGABYTE} MB.`);
    }
    return new Uint8Array(await file.arrayBuffer());
  } finally {
    removePickedCopies();
  }
}
