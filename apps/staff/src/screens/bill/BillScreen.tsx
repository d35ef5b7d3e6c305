import type { ReactElement } from 'react';
import { useLive } from '../../data/useLive';
import { useBack } from '../../navigation/useBack';
import { useParams } from '../../navigation/useParams';
import { billText } from '../../text/bill';
import { NotLoaded } from '../../till/NotLoaded';
import { Screen } from '../../ui';
import { Checkout, type Side } from './Checkout';

function LiveBill({ billId, side }: { billId: string; side: Side }): ReactElement {
  const bill = useLive('bills.get', { billId });
  const onBack = useBack();
  if (bill.data) return <Checkout key={bill.data.id} bill={bill.data} side={side} />;
  return (
    <Screen title={billText.title} onBack={onBack}>
      <NotLoaded remote={bill} />
    </Screen>
  );
}

export function BillScreen(): ReactElement {
  return <LiveBill billId={useParams<'Bill'>().billId} side="bill" />;
}

export function PaymentScreen(): ReactElement {
  return <LiveBill billId={useParams<'Payment'>().billId} side="payment" />;
}
