import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../KeyValueStorage';

export function createDeviceStorage(): KeyValueStorage {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    async multiSet(entries) {
      // AsyncStorage throws on an empty list.
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}
