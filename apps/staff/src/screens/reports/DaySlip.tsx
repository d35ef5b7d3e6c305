import type { DailyReport } from '@garson/contract';
import { formatAmount, minus, PAYMENT_METHOD_NAMES, PAYMENT_METHODS, ZERO } from '@garson/domain';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { reportsText as text } from '../../text/reports';
import { makeStyles, Rule, Section, space, Text } from '../../ui';

const DEDUCTIONS = ['complimentary', 'discounts', 'writeOffs', 'refunds'] as const;

interface FigureProps {
  label: string;
  value: string | number;
  kind?: 'total' | 'part';
}

function Figure({ label, value, kind }: FigureProps): ReactElement {
  const styles = useStyles();
  const tone = kind === 'part' ? 'pencil' : 'ink';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.figure, kind === 'part' && styles.part]}
    >
      <Text variant={kind === 'total' ? 'title' : 'body'} tone={tone} style={styles.label}>
        {label}
      </Text>
      <Text
        variant={kind === 'total' ? 'figure' : 'body'}
        tone={kind === 'total' ? 'carbon' : tone}
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

function Slip({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Section title={title}>
      <View style={useStyles().slip}>{children}</View>
    </Section>
  );
}

/** The end-of-day figures, laid out like the foot of a bill. */
export function DaySlip({ report }: { report: DailyReport }): ReactElement {
  const hasBrands = report.mealCards.some(({ brand }) => brand !== null);
  return (
    <>
      <Slip title={text.sales}>
        <Figure label={text.gross} value={formatAmount(report.gross)} />
        {DEDUCTIONS.map((key) => (
          <Figure key={key} label={text[key]} value={formatAmount(minus(ZERO, report[key]))} />
        ))}
        <Rule kind="double" />
        <Figure kind="total" label={text.net} value={formatAmount(report.net)} />
      </Slip>
      <Slip title={text.payments}>
        {PAYMENT_METHODS.map((method) => (
          <Fragment key={method}>
            <Figure label={PAYMENT_METHOD_NAMES[method]} value={formatAmount(report.payments[method])} />
            {method === 'mealCard' &&
              hasBrands &&
              report.mealCards.map(({ brand, amount }) => (
                <Figure key={brand} kind="part" label={brand ?? text.noBrand} value={formatAmount(amount)} />
              ))}
          </Fragment>
        ))}
      </Slip>
      <Slip title={text.orders}>
        <Figure label={text.orderCount} value={report.orderCount} />
        <Figure label={text.billCount} value={report.billCount} />
        <Figure label={text.averageBill} value={formatAmount(report.averageBill)} />
        <Rule kind="tear" />
        <Figure label={text.cancelledCount} value={report.cancelledCount} />
        <Figure label={text.partlyVoidedCount} value={report.partlyVoidedCount} />
        <Figure label={text.rejectedCount} value={report.rejectedCount} />
        <Figure label={text.cancelledValue} value={formatAmount(report.voided.cancelled)} />
        <Figure label={text.wastedValue} value={formatAmount(report.voided.wasted)} />
      </Slip>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  slip: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  part: { paddingLeft: space.gutter },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
