import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {getPlatform, type TokenStore} from '../services/platform';

/** ios/FoyerWidget/PickLoader.swift reads the same keychain item. */
const KEYCHAIN_ITEM = {service: 'app.foyer.session'};

export const keychainTokenStore: TokenStore = {
  readToken: async () => {
    try {
      const credentials = await getGenericPassword(KEYCHAIN_ITEM);
      return credentials ? credentials.password : null;
    } catch (error) {
      // Android can invalidate a Keystore key. The app must still start, and ask for a sign-in.
      getPlatform().reportError(error);
      return null;
    }
  },
  writeToken: async token => {
    await setGenericPassword('token', token, {
      ...KEYCHAIN_ITEM,
      // The widget refreshes while the device is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  clearToken: async () => {
    await resetGenericPassword(KEYCHAIN_ITEM);
  },
};
