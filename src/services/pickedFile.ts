import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { MEGABYTE } from '../domain/records/limits';
import { Refusal } from '../domain/records/refusal';
import { openPicked, removePickedCopies } from './files';

interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** A file that the user picks, or null if they cancel. `noun` says what it should be: "backup". */
export async function pickFile(noun: string, mostBytes: number): Promise<PickedFile | null> {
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
    if (file.size > mostBytes) {
      throw new Refusal(`The file is too large. A ${noun} can be at most ${mostBytes / MEGABYTE} MB.`);
    }
    return { name: assets[0].name, bytes: new Uint8Array(await file.arrayBuffer()) };
  } finally {
    removePickedCopies();
  }
}
