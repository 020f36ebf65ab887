import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../Device';

const service = 'de.klarzeit.app.token';

export const keychain: Keychain = {
  async getToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword('employee', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error('setGenericPassword did not store the token');
  },

  async deleteToken() {
    await resetGenericPassword({ service });
  },
};
