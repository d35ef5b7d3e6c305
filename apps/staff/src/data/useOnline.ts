import { useAppSelector } from '../device/store';

/** Whether our own server answers. */
export function useOnline(): boolean {
  return useAppSelector((state) => state.connection.lostAt === null);
}
