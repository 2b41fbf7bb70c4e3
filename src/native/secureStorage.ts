import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../core/services/deviceServices';

/** The keychain holds one password for each service, so each key is a service of its own. */
export const secureStorage: SecureStorage = {
  async getItem(key) {
    try {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    } catch (error) {
      // Android can lose the decryption key. Starting signed out is better than not starting.
      console.warn('Cannot read the keychain item', error);
      return null;
    }
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error('setGenericPassword returned false');
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
