import type { Shift } from '@garson/contract';
import { type ReactElement, useState } from 'react';
import { useLive } from '../../data/useLive';
import { useOnline } from '../../data/useOnline';
import { useSession } from '../../session/useSession';
import { shiftText as text } from '../../text/shift';
import { NotLoaded } from '../../till/NotLoaded';
import { Paper } from '../../till/Paper';
import { Button, Section, Text } from '../../ui';
import { CloseShiftSheet } from './CloseShiftSheet';
import { MoveCashSheet } from './MoveCashSheet';
import { OpenShiftSheet } from './OpenShiftSheet';
import { type ShiftAction, ShiftSlip } from './ShiftSlip';

type ShiftSheet = { action: 'open' } | { action: ShiftAction; shift: Shift };

/** The user's own shift and, for a manager, everyone else's. */
export function Shifts(): ReactElement {
  const online = useOnline();
  const shifts = useLive('shifts.list', { branchId: useSession().branch.id });
  const [sheet, setSheet] = useState<ShiftSheet | null>(null);
  if (!shifts.data) return <NotLoaded remote={shifts} />;

  const { own, others } = shifts.data;
  const close = (): void => setSheet(null);
  // A shift leaves the list as it closes, while its sheet is still showing the count.
  const latest = (shift: Shift): Shift => [own, ...others].find((open) => open?.id === shift.id) ?? shift;

  return (
    <>
      {own ? (
        <ShiftSlip title={text.own} shift={own} onAction={(action) => setSheet({ action, shift: own })} />
      ) : (
        <Section title={text.own}>
          <Paper>
            <Text variant="title">{text.none}</Text>
            <Text tone="pencil">{text.noneDetail}</Text>
            <Button large label={text.open} disabled={!online} onPress={() => setSheet({ action: 'open' })} />
          </Paper>
        </Section>
      )}
      {others.map((shift) => (
        <ShiftSlip
          key={shift.id}
          title={text.of(shift.user.name)}
          shift={shift}
          onAction={(action) => setSheet({ action, shift })}
        />
      ))}
      {sheet?.action === 'open' && <OpenShiftSheet onOpened={close} onClose={close} />}
      {sheet?.action === 'close' && <CloseShiftSheet shift={latest(sheet.shift)} onClose={close} />}
      {(sheet?.action === 'in' || sheet?.action === 'out') && (
        <MoveCashSheet shift={latest(sheet.shift)} direction={sheet.action} onClose={close} />
      )}
    </>
  );
}
