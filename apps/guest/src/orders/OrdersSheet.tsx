import type { GuestProgress } from '@garson/contract';
import { ReceiptText } from 'lucide-react';
import type { ReactElement } from 'react';
import { useOnline, useTable } from '../data/table';
import { text } from '../text/guest';
import { Button } from '../ui/Button';
import { Empty } from '../ui/Empty';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { OrderSlip } from './OrderSlip';

interface Props {
  progress: GuestProgress | undefined;
  /** A rejected order's lines are in the cart again. */
  onPutBack: () => void;
  onClose: () => void;
}

export function OrdersSheet({ progress, onPutBack, onClose }: Props): ReactElement {
  const { cart } = useTable();
  const online = useOnline();

  const putBack = (clientId: string): void => {
    cart.putBack(clientId);
    onPutBack();
  };

  return (
    <Sheet
      title={text.orders.title}
      onClose={onClose}
      notice={!online && <Notice tone="waiting">{text.orders.offline}</Notice>}
      actions={<Button onClick={onClose}>{text.orders.backToMenu}</Button>}
    >
      {!progress?.orders.length && <Empty icon={ReceiptText} title={text.orders.onItsWay} />}
      {progress?.orders.map((order) => (
        <OrderSlip
          key={order.id}
          order={order}
          utcOffsetMinutes={progress.utcOffsetMinutes}
          onPutBack={() => putBack(order.clientId)}
        />
      ))}
    </Sheet>
  );
}
