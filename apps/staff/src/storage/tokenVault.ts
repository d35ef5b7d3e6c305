import * as SecureStore from 'expo-secure-store';

/** Where the session token is kept: the Keychain on iOS, the Keystore on Android. */
export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string | null): Promise<void>;
}

const KEY = 'garson.token';
// Readable while the phone is locked in a pocket, and never restored onto another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) =>
    token === null ? SecureStore.deleteItemAsync(KEY, OPTIONS) : SecureStore.setItemAsync(KEY, token, OPTIONS),
};
