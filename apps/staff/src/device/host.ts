import { newUuid } from '@garson/client';
import { getRandomBytes } from 'expo-crypto';
import { AppState, Linking, Platform } from 'react-native';

/** What differs between the native app and a browser tab. */
export interface Host {
  /** Empty in a native build that was given none; the sign-in screen then asks for it. */
  defaultServerUrl: string;
  /** Shown in the panel's list of signed-in devices. */
  deviceName: string;
  newId(): string;
  /** A browser changes server by leaving for that server's own copy of the app. */
  leaveFor?(serverUrl: string): void;
  /** Whenever the connection may have changed unnoticed. Returns the function that stops listening. */
  onWake(listener: () => void): () => void;
  /** Links that start the app or arrive while it runs. Returns the function that stops listening. */
  onLink(listener: (link: string) => void): () => void;
}

function deviceName(): string {
  if (Platform.OS === 'android') return `Android ${Platform.constants.Model}`;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const host: Host = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  deviceName: deviceName(),
  newId: () => newUuid(getRandomBytes(16)),

  onWake(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },

  onLink(listener) {
    void Linking.getInitialURL().then((link) => link && listener(link));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
