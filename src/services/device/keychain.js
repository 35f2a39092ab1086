import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'app.mascate.session';
const ACCOUNT = 'tokens';

export const keychain = {
  async loadTokens() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async saveTokens(tokens) {
    await setGenericPassword(ACCOUNT, JSON.stringify(tokens), {
      service: SERVICE,
      // A sync may finish after the screen locks. The tokens stay out of backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearTokens() {
    await resetGenericPassword({service: SERVICE});
  },
};
