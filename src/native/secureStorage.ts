import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { KeyValueStorage } from '../services/interfaces/storage';

export const secureStorage: KeyValueStorage = {
  getItem: async service => {
    // An entry restored from another phone's backup cannot be decrypted, and counts as missing.
    const entry = await getGenericPassword({ service }).catch(() => false as const);
    return entry ? entry.password : null;
  },
  setItem: async (service, value) => {
    await setGenericPassword(service, value, { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  },
  removeItem: async service => {
    await resetGenericPassword({ service });
  },
};
