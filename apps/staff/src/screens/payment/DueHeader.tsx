import type { Bill } from '@garson/contract';
import { paidPartCount } from '@garson/domain';
import type { ReactElement } from 'react';
import { paymentText as text } from '../../text/payment';
import { Due } from '../../till/Due';
import { Stack, Stepper, Text } from '../../ui';

interface Props {
  bill: Bill;
  partCount: number;
  onPartCount: (count: number) => void;
}

export function DueHeader({ bill, partCount, onPartCount }: Props): ReactElement {
  const paidParts = paidPartCount(bill.parts, bill.paid);
  const unpaidParts = bill.parts.length - paidParts;
  return (
    <Stack gap="xs">
      <Due bill={bill} />
      {unpaidParts > 0 && (
        <Stack row>
          <Stack grow gap="xs">
            <Text bold>{text.partsToPay}</Text>
            <Text variant="caption" tone="pencil">
              {text.partsProgress(paidParts, bill.parts.length)}
            </Text>
          </Stack>
          <Stepper
            label={text.partsToPay}
            value={Math.min(partCount, unpaidParts)}
            max={unpaidParts}
            onChange={onPartCount}
          />
        </Stack>
      )}
    </Stack>
  );
}
