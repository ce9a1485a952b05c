import AsyncStorage from '@react-native-async-storage/async-storage';

import { newId } from '../ids';
import { CAPACITY, watchOtherWriters } from './host';
import { createKeyValueStorage } from './keyValueStorage';

export const createDeviceStorage = () =>
  createKeyValueStorage(AsyncStorage, { capacity: CAPACITY, shared: watchOtherWriters !== null, newId });
