import type { Bill, Payment } from '@garson/contract';
import { formatAmount, formatDateTime, formatTime, PAYMENT_METHOD_NAMES, returnableOf } from '@garson/domain';
import type { ReactElement } from 'react';
import { useOnline } from '../../data/useOnline';
import { useSession } from '../../session/useSession';
import { billText as text } from '../../text/bill';
import { Amount, Button, Row, Section } from '../../ui';
import type { BillSheet } from './sheets/billSheet';
import { useIsPast } from './useIsPast';

const joined = (parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

export function PaymentRows({ bill, onSheet }: { bill: Bill; onSheet: (sheet: BillSheet) => void }): ReactElement {
  const online = useOnline();
  const { utcOffsetMinutes } = useSession().business;
  const past = useIsPast(bill);
  const kind = past ? 'refund' : 'reversal';

  const detailOf = ({ createdAt, reference, tendered, change }: Payment): string =>
    joined([
      (past ? formatDateTime : formatTime)(createdAt, utcOffsetMinutes),
      reference,
      change > 0 && text.tendered(formatAmount(tendered), formatAmount(change)),
    ]);

  return (
    <Section title={text.payments}>
      {bill.payments.map((payment) => {
        const method = PAYMENT_METHOD_NAMES[payment.method];
        const returnable = payment.kind === 'payment' && returnableOf(payment, bill.payments) > 0;
        return (
          <Row
            key={payment.id}
            title={joined([text.paymentKinds[payment.kind], method])}
            subtitle={detailOf(payment)}
            trailing={
              <>
                {returnable && (
                  <Button
                    kind="quiet"
                    label={text.moneyBack.actions[kind]}
                    accessibilityLabel={`${text.moneyBack.actions[kind]}: ${method} ${formatAmount(payment.amount)}`}
                    disabled={!online}
                    onPress={() => onSheet({ name: 'moneyBack', kind, payment })}
                  />
                )}
                <Amount bold tone={payment.amount < 0 ? 'danger' : 'ink'} value={payment.amount} />
              </>
            }
          />
        );
      })}
    </Section>
  );
}
