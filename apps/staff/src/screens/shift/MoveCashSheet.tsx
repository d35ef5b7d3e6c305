import type { Shift } from '@garson/contract';
import { formatAmount } from '@garson/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useCommand } from '../../data/useCommand';
import { shiftText as text } from '../../text/shift';
import { AmountField } from '../../till/AmountField';
import { CommandSheet } from '../../till/CommandSheet';
import { ReasonField } from '../../till/ReasonField';
import { aboveZero, typedAmount } from '../../till/typedAmount';

interface Props {
  shift: Shift;
  direction: 'in' | 'out';
  onClose: () => void;
}

export function MoveCashSheet({ shift, direction, onClose }: Props): ReactElement {
  const command = useCommand('shifts.moveCash');
  const { control, handleSubmit } = useForm({ defaultValues: { typed: '', reason: '' } });

  const submit = handleSubmit(async ({ typed, reason }) => {
    const amount = typedAmount(typed);
    if (amount !== undefined && (await command.run({ shiftId: shift.id, direction, amount, reason }))) onClose();
  });

  return (
    <CommandSheet
      padded
      title={text.directions[direction]}
      subtitle={`${shift.user.name} · ${text.expected} ${formatAmount(shift.expectedCash)}`}
      command={command}
      confirm={{ label: text.confirmMove[direction], onPress: submit }}
      onClose={onClose}
    >
      <AmountField control={control} name="typed" label={text.amount} check={aboveZero} onSubmit={submit} />
      <ReasonField control={control} name="reason" usual={text.moveReasons[direction]} />
    </CommandSheet>
  );
}
