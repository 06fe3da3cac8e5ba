import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../platformTypes';

const service = 'com.deskhand.app.session';

export const tokenStorage: TokenStorage = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },

  async save(token) {
    const saved = await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!saved) {
      throw new Error('The keychain did not store the session.');
    }
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
