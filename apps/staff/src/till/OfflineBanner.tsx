import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useOnline } from '../data/useOnline';
import { billText } from '../text/bill';
import { Banner } from '../ui';

export function OfflineBanner(): ReactElement | null {
  if (useOnline()) return null;
  return <Banner tone="waiting" icon={WifiOff} title={billText.offline} detail={billText.offlineDetail} />;
}
