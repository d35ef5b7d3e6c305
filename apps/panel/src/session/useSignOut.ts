import { useApi } from '../data/api';
import { useToken } from './useToken';

/** The tab forgets the token at once, whether or not the server is there to hear of it. */
export function useSignOut(): () => void {
  const api = useApi();
  const { forget } = useToken();
  return () => {
    api.call('session.signOut', {}).catch(() => undefined);
    forget();
  };
}
