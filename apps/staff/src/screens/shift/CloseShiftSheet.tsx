import type { Result, Shift } from '@garson/contract';
import { type Kurus, minus } from '@garson/domain';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useCommand } from '../../data/useCommand';
import { shiftText as text } from '../../text/shift';
import { AmountField } from '../../till/AmountField';
import { CommandSheet } from '../../till/CommandSheet';
import { Figure } from '../../till/Figure';
import { typedAmount } from '../../till/typedAmount';
import { Button, Rule, Sheet, Text } from '../../ui';
import { useSteady } from '../payment/useSteady';

function Difference({ value, rank }: { value: Kurus; rank: 'strong' | 'due' }): ReactElement {
  if (value === 0) return <Figure rank={rank} tone="ready" label={text.exact} value={value} />;
  const short = value < 0;
  return (
    <Figure rank={rank} tone={short ? 'danger' : 'waiting'} label={short ? text.short : text.over} value={value} />
  );
}

export function CloseShiftSheet({ shift, onClose }: { shift: Shift; onClose: () => void }): ReactElement {
  const command = useCommand('shifts.close');
  const { control, handleSubmit } = useForm({ defaultValues: { counted: '' } });
  const countedCash = typedAmount(useWatch({ control, name: 'counted' }));
  const [closed, setClosed] = useState<Result<'shifts.close'> & { countedCash: Kurus }>();
  const steady = useSteady(closed);

  const submit = handleSubmit(async () => {
    if (countedCash === undefined) return;
    const result = await command.run({ shiftId: shift.id, countedCash });
    if (result) setClosed({ ...result, countedCash });
  });

  if (closed) {
    return (
      <Sheet
        padded
        title={text.closed}
        subtitle={shift.user.name}
        onClose={onClose}
        footer={<Button large label={text.done} disabled={!steady} onPress={onClose} />}
      >
        <Figure label={text.expected} value={closed.expectedCash} />
        <Figure label={text.counted} value={closed.countedCash} />
        <Rule kind="double" />
        <Difference rank="due" value={closed.difference} />
      </Sheet>
    );
  }
  return (
    <CommandSheet
      padded
      title={text.close}
      subtitle={shift.user.name}
      command={command}
      summary={
        // The row keeps its place while empty, or the keys would jump at the first digit.
        countedCash === undefined ? (
          <Text variant="title" tone="pencil">
            {text.countFirst}
          </Text>
        ) : (
          <Difference rank="strong" value={minus(countedCash, shift.expectedCash)} />
        )
      }
      confirm={{ label: text.confirmClose, onPress: submit }}
      onClose={onClose}
    >
      <Figure rank="strong" label={text.expected} value={shift.expectedCash} />
      <AmountField control={control} name="counted" label={text.countedCash} onSubmit={submit} />
    </CommandSheet>
  );
}
