import type { PendingOrder } from '@garson/contract';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { LineRow } from '../../cart/LineRow';
import { useOnline } from '../../data/useOnline';
import { useJustMoved } from '../../guests/useJustMoved';
import { Waited } from '../../guests/Waited';
import { guestsText } from '../../text/guests';
import { Amount, Badge, Banner, Button, Icon, makeStyles, Stack, space, Text, useToast } from '../../ui';
import { useTableCommand } from '../table/useTableCommand';
import { RejectSheet } from './RejectSheet';

const text = guestsText.approvals;

interface Props {
  order: PendingOrder;
  position: number;
  /** On its own table's screen, which names the table already. */
  atTable?: boolean;
}

export function PendingOrderSlip({ order, position, atTable }: Props): ReactElement {
  const styles = useStyles();
  const toast = useToast();
  const online = useOnline();
  const justMoved = useJustMoved(position);
  const { run, pending } = useTableCommand('orders.approve');
  const [rejecting, setRejecting] = useState(false);
  const { tableLabel, lines } = order;
  const unavailable = lines.some((line) => line.unavailable);

  const approve = async (): Promise<void> => {
    if (await run({ orderId: order.id })) toast({ message: text.approved(tableLabel) });
  };

  return (
    <View role="group" aria-label={text.slip(tableLabel)} style={styles.slip}>
      <Stack row style={styles.head}>
        <Icon icon={Bell} size={24} tone="carbon" />
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="title">
            {atTable ? text.pending : tableLabel}
          </Text>
          <Waited since={order.createdAt} />
        </View>
        <Amount bold value={order.total} />
      </Stack>
      {lines.map((line, index) => (
        <LineRow
          key={index}
          line={line}
          total={line.total}
          marks={line.unavailable && <Badge tone="danger" label={text.unavailable} />}
        />
      ))}
      {unavailable && <Banner title={text.cannotApprove} />}
      <Stack row gap="sm" style={styles.actions}>
        <Button
          grow
          kind="danger"
          label={text.reject}
          disabled={!online || justMoved || pending}
          onPress={() => setRejecting(true)}
        />
        <Button
          grow
          icon={Check}
          label={text.approve}
          busy={pending}
          disabled={!online || justMoved || unavailable}
          onPress={approve}
        />
      </Stack>
      {rejecting && <RejectSheet order={order} onClose={() => setRejecting(false)} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  slip: { backgroundColor: colors.paper, borderBottomWidth: 1, borderColor: colors.rule },
  head: { paddingHorizontal: space.gutter, paddingVertical: space.sm, backgroundColor: colors.carbonWash },
  titles: { flex: 1 },
  actions: { paddingHorizontal: space.gutter, paddingVertical: space.md },
}));
