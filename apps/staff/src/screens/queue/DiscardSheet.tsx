import { type ReactElement, useState } from 'react';
import type { StaffOrder } from '../../outbox/queueSlice';
import { useOutbox } from '../../outbox/useOutbox';
import { commonText } from '../../text/common';
import { queueText as text } from '../../text/queue';
import { Banner, Button, Sheet, Text } from '../../ui';

export function DiscardSheet({ order, onClose }: { order: StaffOrder; onClose: () => void }): ReactElement {
  const { discard } = useOutbox();
  const [failed, setFailed] = useState(false);
  const confirm = async (): Promise<void> => setFailed(!(await discard(order.clientId)));
  const footer = (
    <>
      <Button large kind="danger" label={text.discard} onPress={confirm} />
      <Button kind="quiet" label={commonText.cancel} onPress={onClose} />
    </>
  );
  return (
    <Sheet padded title={text.discardTitle} subtitle={order.tableLabel} onClose={onClose} footer={footer}>
      <Text>{order.state === 'refused' ? text.discardRefused : text.discardUnknown}</Text>
      {failed && <Banner title={text.failed} />}
    </Sheet>
  );
}
