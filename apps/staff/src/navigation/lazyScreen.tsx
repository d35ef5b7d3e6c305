import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { commonText } from '../text/common';
import { ErrorState, LoadingState, Screen } from '../ui';
import { useBack } from './useBack';

/**
 * A screen whose code is fetched apart from the first one's. Not `React.lazy`, which holds its fallback for 300 ms
 * and never tries a failed fetch again.
 */
export function lazyScreen(load: () => Promise<ComponentType>): ComponentType & { preload: () => void } {
  let Loaded: ComponentType | undefined;
  const fetchCode = (): Promise<'ready' | 'failed'> =>
    load().then(
      (component) => {
        Loaded = component;
        return 'ready';
      },
      () => 'failed',
    );

  function LazyScreen(): ReactElement {
    const [status, setStatus] = useState(Loaded ? 'ready' : 'loading');
    useEffect(() => {
      if (status === 'loading') void fetchCode().then(setStatus);
    }, [status]);
    if (Loaded) return <Loaded />;
    return status === 'failed' ? <NotFetched onRetry={() => setStatus('loading')} /> : <LoadingState />;
  }

  return Object.assign(LazyScreen, { preload: () => void fetchCode() });
}

function NotFetched({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Screen title={commonText.appName} onBack={useBack()}>
      <ErrorState message={commonText.screenFailed} onRetry={onRetry} />
    </Screen>
  );
}
