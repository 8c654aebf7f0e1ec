import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

// Each key is its own service: Auth writes and removes a probe key, which
// would erase the token if they shared a slot.
export const keychainPersistence: Persistence = getReactNativePersistence({
  async getItem(service) {
    const stored = await getGenericPassword({ service });
    return stored ? stored.password : null;
  },
  async setItem(service, value) {
    await setGenericPassword('steady', value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeItem(service) {
    await resetGenericPassword({ service });
  },
});
