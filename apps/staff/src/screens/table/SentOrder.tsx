import type { VisitLine, VisitOrder } from '@garson/contract';
import { formatTime } from '@garson/domain';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { Fragment, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { coursesOf } from '../../cart/cart';
import { LineRow } from '../../cart/LineRow';
import { useSession } from '../../session/useSession';
import { orderText } from '../../text/order';
import { tableText } from '../../text/table';
import { Badge, Button, makeStyles, size, space, Text, useFirstFew } from '../../ui';
import { stateOfLine } from './lineState';
import type { Repeat } from './useRepeat';

const text = tableText.order;

interface Props {
  order: VisitOrder;
  last: boolean;
  onRepeat: Repeat;
  onLine: (lineId: string) => void;
}

export const SentOrder = memo(function SentOrder({ order, last, onRepeat, onLine }: Props): ReactElement {
  const styles = useStyles();
  const { utcOffsetMinutes } = useSession().business;
  const live = order.lines.filter((line) => !line.voidKind);
  const shown = useFirstFew(order.lines, 12);
  const courses = coursesOf(order.lines);
  const origin = [formatTime(order.sentAt, utcOffsetMinutes), order.source === 'qr' && text.byGuest, order.takenBy];

  const rowOf = (line: VisitLine): ReactElement => (
    <LineRow
      key={line.id}
      line={line}
      total={line.total}
      struck={line.voidKind !== null}
      onPress={line.voidKind ? undefined : () => onLine(line.id)}
      marks={
        <>
          {line.complimentary && <Badge tone="carbon" label={tableText.line.complimentary} />}
          <Badge {...stateOfLine(line)} />
        </>
      }
    />
  );

  return (
    <View>
      <View style={styles.head}>
        <View style={styles.origin}>
          <Text variant="caption" bold tone={order.status === 'sent' ? 'ink' : 'danger'}>
            {text.statuses[order.status]}
          </Text>
          <Text variant="caption" tone="pencil" numberOfLines={1}>
            {origin.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {live.length > 0 && (
          <Button
            kind="quiet"
            icon={Repeat2}
            label={last ? text.repeatLast : text.repeat}
            onPress={() => onRepeat(live)}
          />
        )}
      </View>
      {courses.map((course) => (
        <Fragment key={course}>
          {courses.some((other) => other > 1) && (
            <Text variant="caption" bold tone="pencil" style={styles.course}>
              {orderText.course(course)}
            </Text>
          )}
          {shown.filter((line) => line.course === course).map(rowOf)}
        </Fragment>
      ))}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  head: {
    minHeight: size.target + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.xs,
  },
  origin: { flex: 1 },
  course: { paddingHorizontal: space.gutter, paddingTop: space.sm, backgroundColor: colors.paper },
}));
