import type { BillLine } from '@garson/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useApproval } from '../../../approval/useApproval';
import { useCommand } from '../../../data/useCommand';
import { billText } from '../../../text/bill';
import { CommandSheet } from '../../../till/CommandSheet';
import { ReasonField } from '../../../till/ReasonField';
import { useUnits } from '../../../till/useUnits';
import { Stack } from '../../../ui';
import type { BillSheetProps } from './billSheet';

const text = billText.complimentary;

interface Props extends BillSheetProps {
  /** False charges for ikram lines again. */
  giving: boolean;
  offered: readonly BillLine[];
}

export function ComplimentarySheet({ bill, giving, offered, onDone, onClose }: Props): ReactElement {
  const command = useCommand('bills.complimentary');
  const approval = useApproval();
  const { lines, worth, summary, picker, proceed } = useUnits(offered);
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });

  const submit = handleSubmit(({ reason }) =>
    approval.attempt(summary, async (consent) => {
      const input = { billId: bill.id, lines, complimentary: giving, reason: reason.trim() || undefined };
      onDone((await command.runOrThrow({ ...input, approval: consent })).bill);
    }),
  );

  const { label, onPress } = proceed ?? { label: giving ? text.give : text.undo, onPress: submit };
  return (
    <CommandSheet
      title={giving ? text.title : text.undo}
      command={approval}
      confirm={{ label: worth ? label : billText.chooseUnits, detail: worth, disabled: !worth, onPress }}
      onClose={onClose}
    >
      {picker}
      {!proceed && (
        <Stack padded>
          <ReasonField optional control={control} name="reason" usual={giving ? text.reasons : undefined} />
        </Stack>
      )}
    </CommandSheet>
  );
}
