import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useCommand } from '../../data/useCommand';
import { useSession } from '../../session/useSession';
import { shiftText as text } from '../../text/shift';
import { AmountField } from '../../till/AmountField';
import { CommandSheet } from '../../till/CommandSheet';
import { typedAmount } from '../../till/typedAmount';

interface Props {
  subtitle?: string;
  confirmLabel?: string;
  onOpened: () => void;
  onClose: () => void;
}

export function OpenShiftSheet({ subtitle, confirmLabel = text.confirmOpen, onOpened, onClose }: Props): ReactElement {
  const command = useCommand('shifts.open');
  const branchId = useSession().branch.id;
  const { control, handleSubmit } = useForm({ defaultValues: { float: '' } });

  const submit = handleSubmit(async ({ float }) => {
    const openingFloat = typedAmount(float);
    if (openingFloat !== undefined && (await command.run({ branchId, openingFloat }))) onOpened();
  });

  return (
    <CommandSheet
      padded
      title={text.open}
      subtitle={subtitle}
      command={command}
      confirm={{ label: confirmLabel, onPress: submit }}
      onClose={onClose}
    >
      <AmountField control={control} name="float" label={text.openingFloat} hint={text.floatHint} onSubmit={submit} />
    </CommandSheet>
  );
}
