import type { Clock, ConnectedApi } from '@garson/client';
import type { Input, LiveQueryName, QueryName } from '@garson/contract';
import { copyWithStructuralSharing, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { StoredValues } from '../storage/storedValues';
import { copyKey, keepCopy, type Snapshot } from './offlineCopy';

/** The store's extra argument. */
export interface ServerAccess {
  api(): ConnectedApi;
  values(): StoredValues;
  clock: Clock;
}

// RTK Query types a store's extra argument as unknown.
const accessIn = ({ extra }: { extra: unknown }): ServerAccess => extra as ServerAccess;

interface Request<Name extends QueryName> {
  name: Name;
  input: Input<Name>;
}

/** Two endpoints serve every query in the contract. `useLive` and `useQuery` give them their types. */
export const serverData = createApi({
  reducerPath: 'server',
  baseQuery: fakeBaseQuery<unknown>(),
  tagTypes: ['readOnce'],
  // A result that nobody shows would go stale, and a live one would hold a subscription on the server.
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    readOnce: build.query<Snapshot, Request<QueryName>>({
      providesTags: ['readOnce'],
      async queryFn({ name, input }, context) {
        const { api, values } = accessIn(context);
        const key = copyKey(name, input);
        try {
          const snapshot = { data: await api().call(name, input), updatedAt: api().serverNow() };
          if (key !== undefined) void values().set(key, snapshot);
          return { data: snapshot };
        } catch (error) {
          return { error };
        }
      },
    }),

    live: build.query<Snapshot, Request<LiveQueryName> & { attempt: number }>({
      queryFn: () => ({ data: {} }),
      async onCacheEntryAdded({ name, input }, entry) {
        const { api, values, clock } = accessIn(entry);
        const key = copyKey(name, input);
        const copy = key === undefined ? undefined : keepCopy(key, values(), clock);
        // Unchanged parts keep their identity, so that one table changing redraws one tile.
        let shown = key === undefined ? undefined : values().get<Snapshot>(key)?.data;
        let stop: (() => void) | undefined;

        entry.cacheDataLoaded.then(
          () => {
            stop = api().watch(name, input, {
              next(data) {
                shown = copyWithStructuralSharing(shown, data);
                const snapshot = { data: shown, updatedAt: api().serverNow() };
                entry.updateCachedData(() => snapshot);
                copy?.offer(snapshot);
              },
              error: (error) => entry.updateCachedData(() => ({ error })),
            });
          },
          // The screen closed before anything was asked for.
          () => undefined,
        );

        await entry.cacheEntryRemoved;
        stop?.();
        copy?.stop();
      },
    }),
  }),
});
