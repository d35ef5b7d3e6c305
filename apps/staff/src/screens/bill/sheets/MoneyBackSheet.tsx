import type { Payment } from '@garson/contract';
import { formatAmount, formatNumber, PAYMENT_METHOD_NAMES, returnableOf } from '@garson/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useApproval } from '../../../approval/useApproval';
import { useCommand } from '../../../data/useCommand';
import { billText } from '../../../text/bill';
import { AmountField } from '../../../till/AmountField';
import { CommandSheet } from '../../../till/CommandSheet';
import { ReasonField } from '../../../till/ReasonField';
import { aboveZero, typedAmount } from '../../../till/typedAmount';
import { Text } from '../../../ui';
import type { BillSheetProps } from './billSheet';
import { useDrawerChoice } from './useDrawerChoice';

const text = billText.moneyBack;

interface Props extends BillSheetProps {
  kind: 'reversal' | 'refund';
  payment: Payment;
}

export function MoneyBackSheet({ bill, kind, payment, onDone, onClose }: Props): ReactElement {
  const reverse = useCommand('payments.reverse');
  const refund = useCommand('payments.refund');
  const approval = useApproval();
  const cash = payment.method === 'cash';
  const { shiftId, choice, prompt } = useDrawerChoice(cash);
  const returnable = returnableOf(payment, bill.payments);
  const { control, handleSubmit } = useForm({ defaultValues: { amount: formatNumber(returnable), reason: '' } });
  const amount = typedAmount(useWatch({ control, name: 'amount' }));
  const lacksDrawer = cash && !shiftId;

  const submit = handleSubmit(async ({ reason }) => {
    if (amount === undefined || lacksDrawer) return;
    await approval.attempt(`${formatAmount(amount)} · ${PAYMENT_METHOD_NAMES[payment.method]}`, async (consent) => {
      const input = { paymentId: payment.id, reason, shiftId, approval: consent };
      onDone((await (kind === 'refund' ? refund.runOrThrow({ ...input, amount }) : reverse.runOrThrow(input))).bill);
    });
  });

  return (
    <CommandSheet
      padded
      title={text.titles[kind]}
      subtitle={`${PAYMENT_METHOD_NAMES[payment.method]} ${formatAmount(payment.amount)}`}
      command={{ ...approval, prompt: prompt ?? approval.prompt }}
      confirm={{
        label: text.titles[kind],
        detail: amount === undefined ? undefined : formatAmount(amount),
        disabled: lacksDrawer,
        onPress: submit,
      }}
      onClose={onClose}
    >
      <Text tone="pencil">{cash ? text.hints[kind] : `${text.hints[kind]} ${text.terminal}`}</Text>
      {choice}
      <ReasonField control={control} name="reason" usual={text.reasons[kind]} />
      {kind === 'refund' && (
        <AmountField
          control={control}
          name="amount"
          label={text.amount}
          check={(typed) => (typed > returnable ? text.atMost(formatAmount(returnable)) : aboveZero(typed))}
          onSubmit={submit}
        />
      )}
    </CommandSheet>
  );
}
