import { createApi, standardPlatform } from '@garson/client';
import type { Refusal } from '@garson/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ApiContext } from './api';

/** Long enough to upload a menu file over a poor connection. */
const TIMEOUT_MS = 60_000;

/** The restaurant's own server may be there when the browser believes that it is offline. */
const ALWAYS_ASK = { networkMode: 'always', retry: false } as const;

interface Props {
  token: string | undefined;
  onSignedOut(refusal: Refusal): void;
  children: ReactNode;
}

/** Serves one token. Key it by that token, so that nothing read for one person is shown to the next. */
export function ServerProvider({ token, onSignedOut, children }: Props): ReactElement {
  const [api] = useState(() =>
    createApi({ baseUrl: location.origin, token, onSignedOut, platform: standardPlatform(), timeoutMs: TIMEOUT_MS }),
  );
  const [queries] = useState(() => new QueryClient({ defaultOptions: { queries: ALWAYS_ASK, mutations: ALWAYS_ASK } }));
  useEffect(() => {
    api.connection.subscribe((online) => online && queries.invalidateQueries());
    return () => api.close();
  }, [api, queries]);
  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </ApiContext>
  );
}
