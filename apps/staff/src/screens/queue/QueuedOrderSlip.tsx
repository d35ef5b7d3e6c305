import { formatTime } from '@garson/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';
import { placeOfOrder } from '../../cart/place';
import { useStack } from '../../navigation/useStack';
import { isStranded, isUnproven, mayDiscard, mayRelease } from '../../outbox/queueRights';
import type { StaffOrder } from '../../outbox/queueSlice';
import { useOutbox } from '../../outbox/useOutbox';
import { useCan } from '../../session/useCan';
import { useSessionState } from '../../session/useSession';
import { queueText as text } from '../../text/queue';
import { Badge, Button, makeStyles, Stack, space, Text } from '../../ui';
import { useFloor } from '../floor/useFloor';
import { DiscardSheet } from './DiscardSheet';

export function QueuedOrderSlip({ order }: { order: StaffOrder }): ReactElement {
  const styles = useStyles();
  const session = useSessionState();
  const serves = useCan('serve');
  const stack = useStack();
  const { data: floor } = useFloor();
  const { release } = useOutbox();
  const [discarding, setDiscarding] = useState(false);

  const { tableLabel, author, payload, cart, lastError } = order;
  const refused = order.state === 'refused';
  const { utcOffsetMinutes } = session.profile.business;
  const whyStranded = isUnproven(session, order) ? text.unproven : text.stranded;
  const outlook = isStranded(session, order) ? whyStranded(author.name) : text.willSend;
  const action = (label: string, kind: 'primary' | 'danger', onPress: () => void): ReactElement => (
    <Button grow kind={kind} label={label} accessibilityLabel={text.of(label, tableLabel)} onPress={onPress} />
  );

  return (
    <Stack padded gap="sm" style={styles.slip}>
      <Stack row>
        <Text role="heading" aria-level={2} variant="title" style={styles.grow}>
          {tableLabel}
        </Text>
        <Badge
          icon={CloudOff}
          label={refused ? text.refused : text.notDelivered}
          tone={refused ? 'danger' : 'waiting'}
        />
      </Stack>
      <Text variant="caption" tone="pencil">
        {payload.takenAt ? `${author.name} · ${formatTime(payload.takenAt, utcOffsetMinutes)}` : author.name}
      </Text>
      {cart.lines.map(({ qty, name, note }, index) => (
        <Text key={index} tone={index === order.refusedLineIndex ? 'danger' : 'ink'}>
          <Text bold>{`${qty} × `}</Text>
          {name}
          {note ? <Text tone="pencil">{` · ${note}`}</Text> : null}
        </Text>
      ))}
      {(refused || order.state === 'blocked') && <Text tone="danger">{lastError}</Text>}
      {!refused && (
        <Text variant="caption" tone="pencil">
          {outlook}
        </Text>
      )}
      {mayDiscard(session, order) && (
        <Stack row>
          {action(text.discard, 'danger', () => setDiscarding(true))}
          {mayRelease(session, order) && action(text.send, 'primary', () => release(order.clientId))}
          {refused &&
            serves &&
            order.branchId === session.branchId &&
            action(text.edit, 'primary', () =>
              stack.navigate('Table', floor ? placeOfOrder(floor, order) : order.cart.place),
            )}
        </Stack>
      )}
      {discarding && <DiscardSheet order={order} onClose={() => setDiscarding(false)} />}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  slip: { marginTop: space.sm, backgroundColor: colors.paper, borderBottomWidth: 1, borderColor: colors.rule },
  grow: { flex: 1 },
}));
