import { formatAmount, LIMITS } from '@garson/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useApproval } from '../../../approval/useApproval';
import { useCommand } from '../../../data/useCommand';
import { billText } from '../../../text/bill';
import { CommandSheet } from '../../../till/CommandSheet';
import { ReasonField } from '../../../till/ReasonField';
import { FormField } from '../../../ui/FormField';
import type { BillSheetProps } from './billSheet';

const text = billText.writeOff;

export function WriteOffSheet({ bill, onDone, onClose }: BillSheetProps): ReactElement {
  const command = useCommand('bills.writeOff');
  const approval = useApproval();
  const { control, handleSubmit } = useForm({ defaultValues: { name: '', reason: '' } });

  const submit = handleSubmit((values) =>
    approval.attempt(`${formatAmount(bill.remaining)} · ${values.name}`, async (consent) => {
      onDone((await command.runOrThrow({ billId: bill.id, ...values, approval: consent })).bill);
    }),
  );

  return (
    <CommandSheet
      padded
      title={text.title}
      subtitle={text.hint}
      command={approval}
      confirm={{ label: text.confirm, detail: formatAmount(bill.remaining), onPress: submit }}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={text.name}
        autoCapitalize="words"
        maxLength={LIMITS.nameLength}
        rules={{ validate: (name) => name.trim() !== '' || text.nameMissing }}
      />
      <ReasonField control={control} name="reason" usual={text.reasons} />
    </CommandSheet>
  );
}
