import * as Keychain from 'react-native-keychain';
import type { Secrets } from '../../services.ts';

export const secrets: Secrets = {
  async get(service) {
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? entry.password : null;
  },

  async set(service, value) {
    const stored = await Keychain.setGenericPassword(service, value, {
      service,
      // Readable while the phone is locked in a pocket, and never restored to another phone.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keychain did not store the secret.');
  },

  async remove(service) {
    await Keychain.resetGenericPassword({ service });
  },
};
