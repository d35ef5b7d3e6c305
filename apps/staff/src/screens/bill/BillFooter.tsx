import type { Bill } from '@garson/contract';
import { formatDateTime } from '@garson/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gift from 'lucide-react-native/icons/gift';
import Percent from 'lucide-react-native/icons/percent';
import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';
import { useOnline } from '../../data/useOnline';
import { useStack } from '../../navigation/useStack';
import { useSession } from '../../session/useSession';
import { billText as text } from '../../text/bill';
import { Due } from '../../till/Due';
import { Banner, Button, Footer, Stack } from '../../ui';
import { CloseButton } from './CloseButton';
import type { BillSheet } from './sheets/billSheet';
import { useIsPast } from './useIsPast';

const ACTIONS = [
  { name: 'discount', label: text.discount.title, icon: Percent },
  { name: 'split', label: text.split.short, icon: Split },
  { name: 'complimentary', label: text.complimentary.title, icon: Gift },
  { name: 'more', label: text.more, icon: Ellipsis },
] as const;

interface Props {
  bill: Bill;
  /** There is no pane beside the bill, so its state and main action go here. */
  alone: boolean;
  onSheet: (sheet: BillSheet) => void;
  onDone: (bill: Bill) => void;
}

export function BillFooter({ bill, alone, onSheet, onDone }: Props): ReactElement | null {
  const stack = useStack();
  const disabled = !useOnline();
  const past = useIsPast(bill);
  const { utcOffsetMinutes } = useSession().business;
  const { id: billId, mergedInto, closedAt } = bill;

  if (mergedInto) {
    return (
      <Footer>
        {alone && <Banner tone="occupied" title={text.merged} />}
        <Button large label={text.openMerged} onPress={() => stack.setParams({ billId: mergedInto })} />
      </Footer>
    );
  }
  if (closedAt !== null) {
    if (past && !alone) return null;
    return (
      <Footer>
        {alone && (
          <Banner
            tone="ready"
            icon={CircleCheck}
            title={text.closed}
            detail={formatDateTime(closedAt, utcOffsetMinutes)}
          />
        )}
        {!past && (
          <Button
            kind="secondary"
            label={text.reopen.title}
            disabled={disabled}
            onPress={() => onSheet({ name: 'reopen' })}
          />
        )}
      </Footer>
    );
  }
  return (
    <Footer>
      {alone && <Due bill={bill} />}
      <Stack row wrap gap="sm">
        {ACTIONS.map(({ name, label, icon }) => (
          <Button
            key={name}
            kind="secondary"
            large={!alone}
            label={label}
            icon={alone ? undefined : icon}
            disabled={disabled}
            onPress={() => onSheet({ name })}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Stack>
      {alone && bill.remaining > 0 && (
        <Button large label={text.pay} disabled={disabled} onPress={() => stack.navigate('Payment', { billId })} />
      )}
      {alone && bill.remaining === 0 && <CloseButton billId={billId} onDone={onDone} />}
    </Footer>
  );
}
