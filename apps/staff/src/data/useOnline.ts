import { useAppSelector } from '../device/store';

/** Whether our own server answers. Under a claim the token is someone else's, so the screens must not use it. */
export function useOnline(): boolean {
  return useAppSelector((state) => state.connection.lostAt === null && state.session.claim === null);
}
