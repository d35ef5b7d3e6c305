import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useApproval } from '../../../approval/useApproval';
import { useCommand } from '../../../data/useCommand';
import { billText } from '../../../text/bill';
import { CommandSheet } from '../../../till/CommandSheet';
import { ReasonField } from '../../../till/ReasonField';
import type { BillSheetProps } from './billSheet';

const text = billText.reopen;

export function ReopenSheet({ bill, onDone, onClose }: BillSheetProps): ReactElement {
  const command = useCommand('bills.reopen');
  const approval = useApproval();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });

  const submit = handleSubmit(({ reason }) =>
    approval.attempt(`${bill.tableLabel} · ${billText.numbered(bill.number)}`, async (consent) => {
      onDone((await command.runOrThrow({ billId: bill.id, reason, approval: consent })).bill);
    }),
  );

  return (
    <CommandSheet
      padded
      title={text.title}
      subtitle={text.hint}
      command={approval}
      confirm={{ label: text.confirm, onPress: submit }}
      onClose={onClose}
    >
      <ReasonField control={control} name="reason" usual={text.reasons} />
    </CommandSheet>
  );
}
