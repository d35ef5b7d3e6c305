import type { Input, PendingOrder } from '@garson/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCommand } from '../../data/useCommand';
import { guestsText } from '../../text/guests';
import { CommandSheet } from '../../till/CommandSheet';
import { ChoiceRow, useToast } from '../../ui';
import { useApprovals } from './useApprovals';

const text = guestsText.approvals;

export function RejectSheet({ order, onClose }: { order: PendingOrder; onClose: () => void }): ReactElement {
  const reasons = useApprovals().data?.rejectReasons ?? [];
  const command = useCommand('orders.reject');
  const toast = useToast();
  const [reasonId, setReasonId] = useState<Input<'orders.reject'>['reasonId']>();

  const reject = async (): Promise<void> => {
    if (!reasonId || !(await command.run({ orderId: order.id, reasonId }))) return;
    onClose();
    toast({ message: text.rejected(order.tableLabel) });
  };

  return (
    <CommandSheet
      title={text.rejectTitle(order.tableLabel)}
      subtitle={text.chooseReason}
      onClose={onClose}
      command={command}
      confirm={{ label: text.confirmReject, disabled: !reasonId, onPress: reject }}
    >
      <View role="radiogroup" aria-label={text.reason}>
        {reasons.map(({ id, label }) => (
          <ChoiceRow key={id} title={label} checked={id === reasonId} onPress={() => setReasonId(id)} />
        ))}
      </View>
    </CommandSheet>
  );
}
