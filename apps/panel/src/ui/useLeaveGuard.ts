import { useEffect, useEffectEvent } from 'react';

const GUARD = 'leaveGuard';

/** A second history entry for this address, so that Back lands on the same page and unmounts nothing. */
function pushGuard(): void {
  if (history.state !== GUARD) history.pushState(GUARD, '');
}

/** While `isActive`, Back calls `onBack` in place of leaving, and the browser asks before a reload or a closed tab. */
export function useLeaveGuard(isActive: boolean, onBack: () => void): void {
  const ask = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) return;
    const listening = new AbortController();
    const { signal } = listening;
    function stay(): void {
      pushGuard();
      ask();
    }
    pushGuard();
    addEventListener('popstate', stay, { signal });
    addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    // The entry stays: taking it back is asynchronous, and would undo a navigation that follows a save.
    return () => listening.abort();
  }, [isActive]);
}
