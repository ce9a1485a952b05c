import localStore from '@react-native-async-storage/async-storage';

import { newId } from '../ids';
import { databaseStore } from './browserDatabase';
import { createBrowserStorage, DATABASE } from './browserStorage';
import { createLastGoodCopy, withLastGoodCopy } from './lastGoodCopy';
import type { DeviceStorage } from './storage';
import { removeStoredHome } from './storedParts';

export function openDeviceStorage(): DeviceStorage {
  // Without this, a browser that is short of room may clear the site. Pages served over plain HTTP cannot ask.
  navigator.storage?.persist().catch(() => undefined);
  const lastGoodCopy = createLastGoodCopy(databaseStore(`${DATABASE}-last-good-copy`), localStore);
  return {
    home: withLastGoodCopy(createBrowserStorage({ localStore, lastGoodCopy, newId }), lastGoodCopy),
    notes: databaseStore(`${DATABASE}-notes`),
    finishCopy: lastGoodCopy.writeWaiting,
    eraseCopies: () => lastGoodCopy.erase().then(() => removeStoredHome(localStore)),
  };
}
