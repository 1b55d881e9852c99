import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Keychain} from '../Device';

const service = 'app.hallkeep.tokens';

export const keychain: Keychain = {
  async read() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },

  async write(secret) {
    await setGenericPassword('tokens', secret, {
      service,
      // A token refresh can finish after the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clear() {
    await resetGenericPassword({service});
  },
};
