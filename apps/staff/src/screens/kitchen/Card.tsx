import type { Ticket } from '@garson/contract';
import { statusAfterTap } from '@garson/domain';
import { Fragment, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../data/useOnline';
import { kitchenText } from '../../text/kitchen';
import { makeStyles, radius, size, space, Tap, Text } from '../../ui';
import { isFinished, linesToCook } from './board';
import { CardHeader } from './CardHeader';
import { CardLine, VoidedLine } from './CardLine';
import type { CardActions } from './useBoard';

const text = kitchenText.card;

interface Props {
  ticket: Ticket;
  /** Given at the pass only. */
  stationName: string | undefined;
  actions: CardActions;
}

function CardView({ ticket, stationName, actions }: Props): ReactElement {
  const styles = useStyles();
  const offline = !useOnline();
  const { tableLabel, course, movedFrom, lateByMinutes } = ticket;
  const held = ticket.firedAt === null;
  const finished = isFinished(ticket);
  const toCook = linesToCook(ticket);
  const notices = [movedFrom && text.movedFrom(movedFrom), lateByMinutes !== null && text.late(lateByMinutes)];
  // Starting a held course fires it, so that takes its own button, and a stray tap on a line does nothing.
  const whole = held
    ? ({ label: text.start, status: 'preparing' } as const)
    : ({ label: text.allReady, status: 'ready' } as const);

  return (
    <View
      role="group"
      aria-label={[tableLabel, text.course(course), stationName].filter(Boolean).join(', ')}
      style={styles.card}
    >
      <CardHeader ticket={ticket} stationName={stationName} />
      {notices.map((notice) =>
        notice ? (
          <Text key={notice} variant="kitchen" bold tone="waiting" style={styles.notice}>
            {notice}
          </Text>
        ) : null,
      )}
      {ticket.lines.map((line) => (
        <Fragment key={line.id}>
          {line.qty > 0 && (
            <CardLine
              line={line}
              dimmed={held}
              disabled={held || finished || offline}
              onPress={() => actions.setStatus(ticket, [line], statusAfterTap(line.kitchenStatus))}
            />
          )}
          {line.voidedQty > 0 && (
            <VoidedLine line={line} disabled={offline} onPress={() => actions.acknowledge(line)} />
          )}
        </Fragment>
      ))}
      {(toCook.length > 0 || finished) && (
        <Tap
          disabled={finished || offline}
          onPress={() => actions.setStatus(ticket, toCook, whole.status)}
          style={styles.whole}
        >
          <Text variant="kitchen" bold center tone={held || offline ? 'pencil' : 'ready'}>
            {offline ? text.offline : whole.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

/** Every push brings all the cards as new objects. Only those that differ are drawn again. */
export const Card = memo(
  CardView,
  (a, b) =>
    a.actions === b.actions && a.stationName === b.stationName && JSON.stringify(a.ticket) === JSON.stringify(b.ticket),
);

const useStyles = makeStyles((colors) => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.corner,
  },
  notice: { paddingHorizontal: space.md, paddingVertical: space.xs, backgroundColor: colors.waitingWash },
  whole: { minHeight: size.row, justifyContent: 'center', paddingHorizontal: space.md },
}));
