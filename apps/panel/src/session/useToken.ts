import type { SignedIn } from '@garson/contract';
import { useLocalStorage, useSessionStorage } from '@mantine/hooks';

export interface Token {
  token: string | undefined;
  /** Outlives sign-outs: strangers' wrong guesses cannot lock a known browser out. */
  deviceId: string | undefined;
  keep(signedIn: Pick<SignedIn, 'token' | 'deviceId'>): void;
  forget(): void;
}

/** The token lasts as long as the tab, so a laptop left in the restaurant is signed out by closing it. */
export function useToken(): Token {
  const [token, setToken] = useSessionStorage({ key: 'panel.token', defaultValue: '', getInitialValueInEffect: false });
  const [deviceId, setDeviceId] = useLocalStorage({
    key: 'panel.deviceId',
    defaultValue: '',
    getInitialValueInEffect: false,
  });
  return {
    token: token || undefined,
    deviceId: deviceId || undefined,
    keep(signedIn) {
      setDeviceId(signedIn.deviceId);
      setToken(signedIn.token);
    },
    forget: () => setToken(''),
  };
}
