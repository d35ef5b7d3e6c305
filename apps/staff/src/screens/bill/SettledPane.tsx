import type { Bill } from '@garson/contract';
import { formatDateTime } from '@garson/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStack } from '../../navigation/useStack';
import { useSession } from '../../session/useSession';
import { billText as text } from '../../text/bill';
import { Button, EmptyState, Footer, Row } from '../../ui';
import { CloseButton } from './CloseButton';

const TITLES = { open: text.nothingDue, closed: text.closed, merged: text.merged };

interface Props {
  bill: Bill;
  payments: ReactElement | null;
  onDone: (bill: Bill) => void;
}

/** In place of the keypad, when there is nothing to pay. */
export function SettledPane({ bill, payments, onDone }: Props): ReactElement {
  const stack = useStack();
  const { utcOffsetMinutes } = useSession().business;
  const detail = bill.closedAt === null ? undefined : formatDateTime(bill.closedAt, utcOffsetMinutes);
  return (
    <>
      {payments ? (
        <ScrollView tabIndex={0}>
          <Row icon={CircleCheck} title={TITLES[bill.status]} subtitle={detail} />
          {payments}
        </ScrollView>
      ) : (
        <EmptyState icon={CircleCheck} title={TITLES[bill.status]} detail={detail} />
      )}
      <Footer>
        {bill.status === 'open' ? (
          <CloseButton billId={bill.id} onDone={onDone} />
        ) : (
          <Button
            large
            kind="secondary"
            label={text.toFloor}
            onPress={() => stack.popTo('Tabs', { screen: 'Floor' })}
          />
        )}
      </Footer>
    </>
  );
}
