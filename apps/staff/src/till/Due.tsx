import type { Bill } from '@garson/contract';
import { formatAmount, minus, ZERO } from '@garson/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { billText as text } from '../text/bill';
import { paymentText } from '../text/payment';
import { Text } from '../ui';
import { Figure } from './Figure';

/** What is left to pay, and why it is less than the lines come to. On a long bill the totals are far out of sight. */
export function Due({ bill }: { bill: Bill }): ReactElement {
  const percent = bill.discountType === 'pct' ? bill.discountValue : undefined;
  return (
    <View>
      <Figure rank="due" label={text.remaining} value={bill.remaining} />
      {bill.discount > 0 && (
        <Text variant="caption" tone="pencil">
          {`${text.discountRow(percent)} ${formatAmount(minus(ZERO, bill.discount))}`}
        </Text>
      )}
      {bill.paid > 0 && (
        <Text bold tone="ready" aria-live="polite">
          {paymentText.totals(formatAmount(bill.total), formatAmount(bill.paid))}
        </Text>
      )}
    </View>
  );
}
