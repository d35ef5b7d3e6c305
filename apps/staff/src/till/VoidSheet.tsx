import type { Bill, BillLine } from '@garson/contract';
import { VOID_KINDS, type VoidKind } from '@garson/domain';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useApproval } from '../approval/useApproval';
import { useCommand } from '../data/useCommand';
import { billText } from '../text/bill';
import { Segmented, Stack, Text } from '../ui';
import { CommandSheet } from './CommandSheet';
import { ReasonField } from './ReasonField';
import { useUnits } from './useUnits';

const text = billText.void;
const KINDS = VOID_KINDS.map((value) => ({ value, label: text.kinds[value] }));

interface Props {
  billId: string;
  offered: readonly BillLine[];
  onDone: (bill: Bill) => void;
  onClose: () => void;
}

export function VoidSheet({ billId, offered, onDone, onClose }: Props): ReactElement {
  const command = useCommand('bills.void');
  const approval = useApproval();
  const { lines, worth, summary, picker, proceed } = useUnits(offered);
  const [kind, setKind] = useState<VoidKind>('cancelled');
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });

  const submit = handleSubmit(({ reason }) =>
    approval.attempt(summary, async (consent) => {
      onDone((await command.runOrThrow({ billId, lines, kind, reason, approval: consent })).bill);
    }),
  );

  return (
    <CommandSheet
      title={text.title}
      command={approval}
      confirm={{
        label: worth ? (proceed?.label ?? text.confirm[kind]) : billText.chooseUnits,
        detail: worth,
        disabled: !worth,
        onPress: proceed?.onPress ?? submit,
      }}
      onClose={onClose}
    >
      {picker}
      {!proceed && (
        <Stack padded gap="gutter">
          <Stack gap="xs">
            <Segmented label={text.kind} options={KINDS} value={kind} onChange={setKind} />
            <Text variant="caption" tone="pencil">
              {text.kindDetails[kind]}
            </Text>
          </Stack>
          <ReasonField control={control} name="reason" usual={text.reasons} />
        </Stack>
      )}
    </CommandSheet>
  );
}
