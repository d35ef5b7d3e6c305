import { commonText } from '../text/common';
import { useOnline } from './useOnline';

/** The `disabledReason` of a control that needs the server. Nothing while it answers. */
export function useOfflineReason(): string | undefined {
  return useOnline() ? undefined : commonText.needsServer;
}
