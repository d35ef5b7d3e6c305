import type { Report } from '@garson/contract';
import { formatAmount } from '@garson/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { reportsText as text } from '../../text/reports';
import { Amount, makeStyles, radius, Section, space, Text } from '../../ui';

/** Bars lie on their side, so that every hour shows its amount without a tap, even on a narrow phone. */
export function HourChart({ hours }: { hours: Report['byHour'] }): ReactElement {
  const styles = useStyles();
  const peak = Math.max(1, ...hours.map(({ net }) => net));
  return (
    <Section title={text.byHour}>
      <View style={styles.chart}>
        {hours.map(({ hour, net, billCount }) => (
          <View
            key={hour}
            accessible
            role="img"
            aria-label={`${text.hour(hour)}: ${formatAmount(net)}, ${text.bills(billCount)}`}
            style={styles.row}
          >
            <Text variant="caption" tone="pencil" style={styles.hour}>
              {text.hour(hour)}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(Math.max(0, net) / peak) * 100}%` }]} />
            </View>
            <Amount value={net} variant="caption" bold={net === peak} style={styles.amount} />
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  chart: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  hour: { minWidth: 38, fontVariant: ['tabular-nums'] },
  track: { flex: 1, paddingVertical: space.xs, borderLeftWidth: 1, borderColor: colors.edge },
  bar: {
    height: 16,
    backgroundColor: colors.carbon,
    borderTopRightRadius: radius.corner,
    borderBottomRightRadius: radius.corner,
  },
  amount: { minWidth: 84 },
}));
