import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { connectionSlice } from '../data/connectionSlice';
import { type ServerAccess, serverData } from '../data/serverData';
import { queueSlice } from '../outbox/queueSlice';
import { sessionSlice } from '../session/sessionSlice';
import { storedSlice } from '../storage/storedSlice';

const reducer = combineSlices(storedSlice, sessionSlice, connectionSlice, queueSlice, serverData);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = EnhancedStore<AppState>;

export function createStore(stored: Record<string, unknown>, access: ServerAccess): AppStore {
  return configureStore({
    reducer,
    preloadedState: { stored },
    devTools: false,
    middleware: (standard) =>
      // The two checks walk the whole menu on every action, and would reject the errors that queries keep.
      standard({ thunk: { extraArgument: access }, immutableCheck: false, serializableCheck: false }).concat(
        serverData.middleware,
      ),
    // By default a pushed result would wait for the next animation frame before React heard of it.
    enhancers: (standard) => standard({ autoBatch: { type: 'tick' } }),
  });
}

export const useAppSelector = useSelector.withTypes<AppState>();
