import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { Remote } from '../data/remote';
import { useOnline } from '../data/useOnline';
import { billText } from '../text/bill';
import { EmptyState, ErrorState, LoadingState } from '../ui';

/** Stands in for data that has not come, and says why. */
export function NotLoaded({ remote }: { remote: Pick<Remote<unknown>, 'error' | 'refetch'> }): ReactElement {
  const online = useOnline();
  if (!remote.error) return <LoadingState />;
  if (!online) return <EmptyState icon={WifiOff} title={billText.offline} detail={billText.waitsForServer} />;
  return <ErrorState message={remote.error.message} onRetry={remote.refetch} />;
}
