import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useDevice } from '../../device/deviceContext';
import { useBack } from '../../navigation/useBack';
import { useOutbox } from '../../outbox/useOutbox';
import { queueText as text } from '../../text/queue';
import { Button, EmptyState, Screen } from '../../ui';
import { QueuedOrderSlip } from './QueuedOrderSlip';

/** Every order on this device that the kitchen does not have, whoever took it. */
export function QueueScreen(): ReactElement {
  const { link, queue } = useDevice();
  const { orders } = useOutbox();
  const retry = (): void => {
    link.check();
    queue.outbox.retryNow();
  };
  const retrying = orders.some(({ state, attempts }) => state === 'waiting' && attempts > 0);
  const footer = retrying && <Button large kind="secondary" label={text.retryAll} onPress={retry} />;
  return (
    <Screen scroll title={text.title} onBack={useBack()} footer={footer}>
      {orders.length === 0 && <EmptyState icon={CircleCheck} title={text.empty} detail={text.emptyDetail} />}
      {orders.map((order) => (
        <QueuedOrderSlip key={order.clientId} order={order} />
      ))}
    </Screen>
  );
}
