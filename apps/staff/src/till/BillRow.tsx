import type { BillSummary } from '@garson/contract';
import { formatTime, PAYMENT_METHOD_NAMES } from '@garson/domain';
import { memo, type ReactElement } from 'react';
import { useStack } from '../navigation/useStack';
import { useSession } from '../session/useSession';
import { billText as text } from '../text/bill';
import { Amount, Row } from '../ui';

/** Leads to a bill. An open one shows what remains, and a closed one its total. */
export const BillRow = memo(function BillRow({ bill }: { bill: BillSummary }): ReactElement {
  const stack = useStack();
  const { utcOffsetMinutes } = useSession().business;
  const facts = [
    text.numbered(bill.number),
    formatTime(bill.closedAt ?? bill.openedAt, utcOffsetMinutes),
    ...bill.methods.map((method) => PAYMENT_METHOD_NAMES[method]),
    ...(bill.writtenOff > 0 ? [text.writeOff.title] : []),
  ];
  return (
    <Row
      chevron
      title={bill.tableLabel}
      subtitle={facts.join(' · ')}
      trailing={<Amount bold value={bill.closedAt === null ? bill.remaining : bill.total} />}
      onPress={() => stack.navigate('Bill', { billId: bill.id })}
    />
  );
});
