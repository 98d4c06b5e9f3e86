import * as ExpoSecureStore from 'expo-secure-store';

import type { SecureStore } from '@/types/adapters/locker';

/** Keeps the value from being restored on another phone. */
const OPTIONS: ExpoSecureStore.SecureStoreOptions = {
  keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export function createNativeSecureStore(): SecureStore {
  return {
    readValue: async key =>
      (await ExpoSecureStore.getItemAsync(key, OPTIONS)) ?? undefined,
    writeValue: (key, value) =>
      ExpoSecureStore.setItemAsync(key, value, OPTIONS),
    deleteValue: key => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
  };
}
