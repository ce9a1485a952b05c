import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { newId } from '../ids';
import { createKeyValueStorage } from './keyValueStorage';
import { createLastGoodCopy, withLastGoodCopy } from './lastGoodCopy';
import type { DeviceStorage, KeyValueStore } from './storage';

function folderStore(parent: Directory, name: string): KeyValueStore {
  const folder = new Directory(parent, name);
  return {
    async getItem(key) {
      const file = new File(folder, key);
      return file.exists ? file.text() : null;
    },
    async setItem(key, value) {
      folder.create({ intermediates: true, idempotent: true });
      await new File(folder, key).write(value);
    },
    getAllKeys: async () => (folder.exists ? folder.list().map((file) => file.name) : []),
    async multiRemove(keys) {
      for (const file of keys.map((key) => new File(folder, key))) if (file.exists) file.delete();
    },
  };
}

export function openDeviceStorage(): DeviceStorage {
  // iOS sends the documents folder to iCloud, so there it gets only the mark, which says nothing about the home.
  const neverBackedUp = Platform.OS === 'ios' ? Paths.cache : Paths.document;
  const lastGoodCopy = createLastGoodCopy(
    folderStore(neverBackedUp, 'last-good-copy'),
    folderStore(Paths.document, 'marks'),
  );
  return {
    home: withLastGoodCopy(createKeyValueStorage(AsyncStorage, { lastGoodCopy, newId }), lastGoodCopy),
    notes: folderStore(neverBackedUp, 'notes'),
    finishCopy: lastGoodCopy.writeWaiting,
    eraseCopies: lastGoodCopy.erase,
  };
}
