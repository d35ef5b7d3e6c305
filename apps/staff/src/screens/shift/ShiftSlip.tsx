import type { Shift } from '@garson/contract';
import { formatDateTime, formatTime, minus, ZERO } from '@garson/domain';
import type { ReactElement } from 'react';
import { useOnline } from '../../data/useOnline';
import { useSession } from '../../session/useSession';
import { shiftText as text } from '../../text/shift';
import { Figure } from '../../till/Figure';
import { Paper } from '../../till/Paper';
import { Button, Rule, Section, Stack, Text } from '../../ui';

export type ShiftAction = 'in' | 'out' | 'close';

interface Props {
  title: string;
  shift: Shift;
  onAction: (action: ShiftAction) => void;
}

/** An open shift's drawer, added up. */
export function ShiftSlip({ title, shift, onAction }: Props): ReactElement {
  const disabled = !useOnline();
  const { user, business } = useSession();
  const { utcOffsetMinutes } = business;
  const own = shift.user.id === user.id;
  const named = (label: string): string => (own ? label : `${label}: ${shift.user.name}`);
  return (
    <Section
      title={title}
      trailing={
        <Text variant="caption" tone="pencil">
          {formatDateTime(shift.openedAt, utcOffsetMinutes)}
        </Text>
      }
    >
      <Paper>
        <Figure label={text.openingFloat} value={shift.openingFloat} />
        <Figure label={text.cashSales} value={shift.cashSales} />
        {shift.cashReturned > 0 && <Figure label={text.cashReturned} value={minus(ZERO, shift.cashReturned)} />}
        {shift.movements.map(({ id, amount, reason, createdAt }) => (
          <Figure key={id} label={`${formatTime(createdAt, utcOffsetMinutes)} · ${reason}`} value={amount} />
        ))}
        <Rule kind="double" />
        <Figure rank="due" label={text.expected} value={shift.expectedCash} />
        <Stack row gap="sm">
          {(['in', 'out'] as const).map((direction) => (
            <Button
              key={direction}
              grow
              kind="secondary"
              label={text.directions[direction]}
              accessibilityLabel={named(text.directions[direction])}
              disabled={disabled}
              onPress={() => onAction(direction)}
            />
          ))}
        </Stack>
        <Button
          kind={own ? 'primary' : 'secondary'}
          label={text.close}
          accessibilityLabel={named(text.close)}
          disabled={disabled}
          onPress={() => onAction('close')}
        />
      </Paper>
    </Section>
  );
}
