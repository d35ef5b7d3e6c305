import type { Bill, BillLine } from '@garson/contract';
import { formatAmount, minus, paidPartCount, ZERO } from '@garson/domain';
import { memo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { LineRow } from '../../cart/LineRow';
import { billText as text } from '../../text/bill';
import { Figure } from '../../till/Figure';
import { Paper } from '../../till/Paper';
import { Badge, Row, Rule, Section, useFirstFew } from '../../ui';
import { PaymentRows } from './PaymentRows';
import type { BillSheet } from './sheets/billSheet';

function markOf({ voidKind, complimentary }: BillLine): ReactElement | null {
  if (voidKind) return <Badge tone="danger" label={text.void.kinds[voidKind]} />;
  return complimentary ? <Badge tone="carbon" label={text.complimentary.title} /> : null;
}

function Totals({ bill }: { bill: Bill }): ReactElement {
  const percent = bill.discountType === 'pct' ? bill.discountValue : undefined;
  return (
    <Paper>
      {bill.complimentary > 0 && <Figure tone="pencil" label={text.complimentaryRow} value={bill.complimentary} />}
      <Figure label={text.subtotal} value={bill.subtotal} />
      {bill.discount > 0 && <Figure label={text.discountRow(percent)} value={minus(ZERO, bill.discount)} />}
      <Rule kind="double" />
      <Figure rank="strong" label={text.total} value={bill.total} />
      {bill.paid > 0 && <Figure tone="ready" label={text.paid} value={bill.paid} />}
      {bill.writtenOff > 0 && <Figure tone="danger" label={text.writeOff.title} value={bill.writtenOff} />}
    </Paper>
  );
}

function Parts({ bill: { parts, paid } }: { bill: Bill }): ReactElement {
  const paidCount = paidPartCount(parts, paid);
  const labels = parts.map((_, index) => text.split.part(index + 1));
  return (
    <Section title={text.split.parts(parts.length)}>
      <Paper>
        {parts.map((part, index) => (
          <Figure
            key={labels[index]}
            tone={index < paidCount ? 'ready' : 'ink'}
            label={[labels[index], index < paidCount && text.split.partPaid].filter(Boolean).join(' · ')}
            value={part}
          />
        ))}
      </Paper>
    </Section>
  );
}

interface Props {
  bill: Bill;
  withPayments: boolean;
  onSheet: (sheet: BillSheet) => void;
}

export const BillPaper = memo(function BillPaper({ bill, withPayments, onSheet }: Props): ReactElement {
  const open = bill.status === 'open';
  const lines = useFirstFew(bill.lines, 16);
  return (
    <ScrollView tabIndex={0}>
      {bill.lines.length === 0 && <Row title={text.noLines} tone="pencil" />}
      {lines.map((line) => (
        <LineRow
          key={line.id}
          line={line}
          total={line.total}
          struck={line.voidKind !== null}
          marks={markOf(line)}
          onPress={open && !line.voidKind ? () => onSheet({ name: 'line', lineId: line.id }) : undefined}
        />
      ))}
      <Rule kind="tear" />
      <Totals bill={bill} />
      {bill.parts.length > 0 && <Parts bill={bill} />}
      {withPayments && bill.payments.length > 0 && <PaymentRows bill={bill} onSheet={onSheet} />}
      {bill.vat.length > 0 && (
        <Section title={text.vat}>
          <Paper>
            {bill.vat.map(({ rate, amount, vat }) => (
              <Figure key={rate} rank="minor" label={text.vatRow(rate, formatAmount(amount))} value={vat} />
            ))}
          </Paper>
        </Section>
      )}
    </ScrollView>
  );
});
