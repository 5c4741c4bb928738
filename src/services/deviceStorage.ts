import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { KeyValueStore } from '@/storage/keyValueStore';
import type { DeviceStorage } from '@/stores/services';

import { fileStore } from './fileStore';

const store: KeyValueStore = {
  read: async (keys) => {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  write: (key, value) => AsyncStorage.setItem(key, value),
  // AsyncStorage rejects an empty list.
  remove: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
  keys: () => AsyncStorage.getAllKeys(),
};

export function deviceStorage(): DeviceStorage {
  const markerFile = new File(Paths.document, 'store-in-use');
  return {
    store,
    digest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    marker: {
      isSet: () => markerFile.exists,
      set: () => {
        if (!markerFile.exists) markerFile.create();
      },
    },
    // Android's AsyncStorage deletes its own database after a failed open.
    safetyStore:
      Platform.OS === 'android'
        ? fileStore(new Directory(Paths.document, 'safety-copy'))
        : undefined,
    // A phone runs one copy of the app.
    claim: async () => undefined,
  };
}
