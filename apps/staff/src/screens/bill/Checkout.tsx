import type { Bill, Result } from '@garson/contract';
import { formatAmount, formatTime, PAYMENT_METHOD_NAMES } from '@garson/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactElement, useState } from 'react';
import { useBack } from '../../navigation/useBack';
import { useStack } from '../../navigation/useStack';
import { PrintBillButton } from '../../printing/PrintButton';
import { useSession } from '../../session/useSession';
import { billText } from '../../text/bill';
import { paymentText } from '../../text/payment';
import { OfflineBanner } from '../../till/OfflineBanner';
import { IconButton, Panes, Screen, useToast, useTwoPanes } from '../../ui';
import { ChangeSheet } from '../payment/ChangeSheet';
import { PaymentPane } from '../payment/PaymentPane';
import { BillFooter } from './BillFooter';
import { BillPaper } from './BillPaper';
import { PartyBills } from './PartyBills';
import { PaymentRows } from './PaymentRows';
import { SettledPane } from './SettledPane';
import { BillSheets } from './sheets/BillSheets';
import type { BillSheet } from './sheets/billSheet';
import { usePartyBills } from './usePartyBills';

/** Which of the two a phone shows. A tablet shows both. */
export type Side = 'bill' | 'payment';

const KEYPAD_WIDTH = 500;

function describeTaken({ paymentId, bill }: Result<'bills.pay'>): string {
  const payment = bill.payments.find(({ id }) => id === paymentId);
  return payment ? paymentText.taken(PAYMENT_METHOD_NAMES[payment.method], formatAmount(payment.amount)) : '';
}

export function Checkout({ bill, side }: { bill: Bill; side: Side }): ReactElement {
  const stack = useStack();
  const toast = useToast();
  const twoPanes = useTwoPanes();
  const { utcOffsetMinutes } = useSession().business;
  const party = usePartyBills(bill);
  const [seen, setSeen] = useState(bill);
  const [sheet, setSheet] = useState<BillSheet | null>(null);
  const [withChange, setWithChange] = useState<Result<'bills.pay'>>();
  const payable = bill.status === 'open' && bill.remaining > 0;
  const showsKeypad = payable && (twoPanes || side === 'payment');
  // With no keypad up, nobody is about to charge a stale amount.
  if ((!showsKeypad || seen.remaining === 0) && seen !== bill) setSeen(bill);

  /** After a command from this screen: on to the party's next bill or the floor, if this one has closed. */
  const carryOn = (after: Bill, news?: string): void => {
    setSheet(null);
    setSeen(after);
    if (after.status === 'closed' && bill.status === 'open') {
      toast({ message: [news, billText.closedAt(after.tableLabel, after.number)].filter(Boolean).join(' · ') });
      party.leave();
    } else if (after.id !== bill.id) {
      party.show(after.id);
    }
  };

  const paid = (result: Result<'bills.pay'>): void => {
    if (result.change === 0) {
      carryOn(result.bill, describeTaken(result));
      return;
    }
    setSeen(result.bill);
    setWithChange(result);
  };

  const changeGiven = (after: Bill): void => {
    setWithChange(undefined);
    if (after.status === 'closed') party.leave();
  };

  // Under a long bill they are out of sight, and they are what a settled one is opened for.
  const paymentsBeside = twoPanes && !payable && bill.payments.length > 0;
  const paper = (
    <>
      <BillPaper bill={bill} withPayments={!paymentsBeside} onSheet={setSheet} />
      <BillFooter bill={bill} alone={!twoPanes} onSheet={setSheet} onDone={carryOn} />
    </>
  );
  const keypad = payable ? (
    <PaymentPane seen={seen} live={bill} onSeen={setSeen} onPaid={paid} />
  ) : (
    <SettledPane
      bill={bill}
      payments={paymentsBeside ? <PaymentRows bill={bill} onSheet={setSheet} /> : null}
      onDone={carryOn}
    />
  );
  const onlyKeypad = !twoPanes && side === 'payment';

  return (
    <Screen
      title={`${bill.tableLabel} · ${onlyKeypad ? paymentText.title : billText.title}`}
      subtitle={`${billText.numbered(bill.number)} · ${formatTime(bill.openedAt, utcOffsetMinutes)}`}
      onBack={useBack()}
      actions={
        <>
          <PrintBillButton billId={bill.id} />
          {onlyKeypad && (
            <IconButton
              icon={ReceiptText}
              label={paymentText.openBill}
              onPress={() => stack.popTo('Bill', { billId: bill.id })}
            />
          )}
        </>
      }
      banner={
        <>
          <OfflineBanner />
          <PartyBills party={party} currentId={bill.id} />
        </>
      }
    >
      {twoPanes ? (
        <Panes main={paper} side={keypad} sideWidth={KEYPAD_WIDTH} />
      ) : (
        { bill: paper, payment: keypad }[side]
      )}
      {sheet && <BillSheets sheet={sheet} bill={bill} onSheet={setSheet} onDone={carryOn} />}
      {withChange && (
        <ChangeSheet
          title={describeTaken(withChange)}
          subtitle={
            withChange.bill.status === 'closed'
              ? billText.closedAt(bill.tableLabel, bill.number)
              : `${billText.remaining} ${formatAmount(withChange.bill.remaining)}`
          }
          change={withChange.change}
          onClose={() => changeGiven(withChange.bill)}
        />
      )}
    </Screen>
  );
}
