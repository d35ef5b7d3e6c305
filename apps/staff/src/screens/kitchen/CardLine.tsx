import type { TicketLine } from '@garson/contract';
import { KITCHEN_STATUS_NAMES } from '@garson/domain';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { kitchenText } from '../../text/kitchen';
import { Icon, makeStyles, radius, space, Tap, Text, type Tone } from '../../ui';

const text = kitchenText.card;
/** Every status has a mark, so that a tap never rewraps a line and moves the cards beneath it. */
const MARKS = {
  new: { icon: Circle, tone: 'pencil' },
  preparing: { icon: Flame, tone: 'occupied' },
  ready: { icon: Check, tone: 'ready' },
} as const;

const nameOf = (line: TicketLine, qty: number, state: string): string =>
  [`${qty}× ${line.name}`, ...line.options, line.note, line.movedTo && text.movedTo(line.movedTo), state]
    .filter(Boolean)
    .join(', ');

interface WordsProps {
  line: TicketLine;
  qty: number;
  /** One tone for the whole line, in place of each part's own. */
  tone?: Tone;
  struck?: boolean;
}

function Words({ line, qty, tone, struck }: WordsProps): ReactElement {
  const styles = useStyles();
  const details = [
    { words: line.options.join(', '), tone: tone ?? 'ink' },
    { words: line.note && `“${line.note}”`, tone: tone ?? 'waiting', bold: true },
    { words: line.movedTo && `→ ${line.movedTo}`, tone: tone ?? 'carbon', bold: true },
  ] as const;
  return (
    <View style={styles.words}>
      <Text variant="heading" tone={tone} struck={struck} style={[styles.large, styles.qty]}>
        {qty}
      </Text>
      <View style={styles.grow}>
        <Text variant="heading" tone={tone} struck={struck} style={styles.large}>
          {line.name}
        </Text>
        {details.map(({ words, ...look }) =>
          words ? (
            <Text key={words} variant="kitchen" struck={struck} {...look}>
              {words}
            </Text>
          ) : null,
        )}
      </View>
    </View>
  );
}

interface Props {
  line: TicketLine;
  dimmed: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function CardLine({ line, dimmed, disabled, onPress }: Props): ReactElement {
  const styles = useStyles();
  const status = line.kitchenStatus;
  const mark = MARKS[status];
  const quiet = dimmed ? 'pencil' : undefined;
  return (
    <Tap
      aria-label={nameOf(line, line.qty, KITCHEN_STATUS_NAMES[status])}
      disabled={disabled}
      onPress={onPress}
      style={[styles.line, status !== 'new' && styles[status]]}
    >
      <Words line={line} qty={line.qty} tone={status === 'ready' ? 'ready' : quiet} />
      <Icon icon={mark.icon} tone={mark.tone} size={24} />
    </Tap>
  );
}

export function VoidedLine({ line, disabled, onPress }: Omit<Props, 'dimmed'>): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      aria-label={`${nameOf(line, line.voidedQty, text.voided)}: ${text.acknowledge}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.line, styles.voided]}
    >
      <Words struck line={line} qty={line.voidedQty} tone="danger" />
      <View style={styles.seen}>
        <Text variant="kitchen" bold tone="danger">
          {text.voided}
        </Text>
        {!disabled && <Text>{text.acknowledge}</Text>}
      </View>
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  line: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  preparing: { backgroundColor: colors.occupiedWash },
  ready: { backgroundColor: colors.readyWash },
  voided: { backgroundColor: colors.dangerWash },
  words: { flex: 1, flexDirection: 'row', gap: space.sm },
  grow: { flex: 1 },
  large: { fontSize: 24, lineHeight: 30 },
  qty: { minWidth: 22 },
  seen: {
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.danger,
    borderRadius: radius.corner,
  },
}));
