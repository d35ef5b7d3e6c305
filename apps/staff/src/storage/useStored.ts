import { useCallback } from 'react';
import { useDevice } from '../device/deviceContext';
import { useAppSelector } from '../device/store';
import { selectStored } from './storedSlice';

type Change<Value> = (previous: Value | undefined) => Value | undefined;

/** The value changes at once; `undefined` deletes it. Resolves to whether it reached the disk. */
export type SetStored<Value> = (next: Value | undefined | Change<Value>) => Promise<boolean>;

function isChange<Value>(next: Value | undefined | Change<Value>): next is Change<Value> {
  return typeof next === 'function';
}

/** A JSON value that outlives the app and is shared between browser tabs. */
export function useStored<Value>(key: string): [Value | undefined, SetStored<Value>] {
  const { values } = useDevice();
  const value = useAppSelector((state) => selectStored<Value>(state, key));
  const set = useCallback<SetStored<Value>>(
    (next) => values.set(key, isChange(next) ? next(values.get(key)) : next),
    [values, key],
  );
  return [value, set];
}
