import { formatTime } from '@garson/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useOnline } from '../../data/useOnline';
import { useStack } from '../../navigation/useStack';
import { useOutbox } from '../../outbox/useOutbox';
import { useSession } from '../../session/useSession';
import { floorText } from '../../text/floor';
import { Banner } from '../../ui';
import { useFloor } from './useFloor';

const text = floorText.connection;

/** How old the floor is and how many orders the kitchen lacks. Nothing while all is well. */
export function ConnectionBanner(): ReactElement | null {
  const online = useOnline();
  const stack = useStack();
  const { updatedAt } = useFloor();
  const { utcOffsetMinutes } = useSession().business;
  const stuck = useOutbox().orders.filter(({ state }) => state !== 'sending');
  if (online && stuck.length === 0) return null;

  const refused = stuck.filter(({ state }) => state === 'refused').length;
  const queued = stuck.length - refused;
  const detail = [
    queued > 0 && text.queued(queued),
    refused > 0 && text.refused(refused),
    !online && updatedAt !== undefined && text.updatedAt(formatTime(updatedAt, utcOffsetMinutes)),
  ];
  return (
    <Banner
      tone={refused > 0 ? 'danger' : 'waiting'}
      icon={online ? CloudUpload : WifiOff}
      title={online ? text.behind : text.offline}
      detail={detail.filter(Boolean).join(' · ')}
      action={stuck.length > 0 ? { label: text.show, onPress: () => stack.navigate('Queue') } : undefined}
    />
  );
}
