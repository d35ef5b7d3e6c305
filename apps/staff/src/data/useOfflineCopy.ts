import type { Input, QueryName, Result } from '@garson/contract';
import { useAppSelector } from '../device/store';
import { selectStored } from '../storage/storedSlice';
import { copyKey, type Snapshot } from './offlineCopy';

/** The result that is on disk, if the query is one of those kept there. */
export function useOfflineCopy<Name extends QueryName>(
  name: Name,
  input: Input<Name> | null,
): Snapshot<Result<Name>> | undefined {
  const key = input === null ? undefined : copyKey(name, input);
  return useAppSelector((state) => (key === undefined ? undefined : selectStored<Snapshot<Result<Name>>>(state, key)));
}
