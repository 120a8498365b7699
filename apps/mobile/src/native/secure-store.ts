import type { KeyValueStore } from '@ebbkey/client';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

// Entries are looked up by service; the library also requires an account name.
const ACCOUNT_NAME = 'ebbkey';

export const secureStore: KeyValueStore = {
  async getItem(key) {
    const entry = await getGenericPassword({ service: key });
    return entry ? entry.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(ACCOUNT_NAME, value, {
      service: key,
      // The background task reads the session while the device is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`the keychain did not store key "${key}"`);
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
