import { type ReactElement, useState } from 'react';
import { useLive } from '../../../data/useLive';
import { useSession } from '../../../session/useSession';
import { billText } from '../../../text/bill';
import { shiftText } from '../../../text/shift';
import { NotLoaded } from '../../../till/NotLoaded';
import { Banner, Chip, Stack, Text } from '../../../ui';
import { OpenShiftSheet } from '../../shift/OpenShiftSheet';

const text = billText.moneyBack;

/** The open shift that cash goes back out of: one's own unless another is chosen. */
export function useDrawerChoice(needed: boolean): { shiftId?: string; choice?: ReactElement; prompt?: ReactElement } {
  const branchId = useSession().branch.id;
  const shifts = useLive('shifts.list', needed ? { branchId } : null);
  const [chosenId, setChosenId] = useState<string>();
  const [opening, setOpening] = useState(false);
  if (!needed) return {};
  if (!shifts.data) return { choice: <NotLoaded remote={shifts} /> };

  const { own, others } = shifts.data;
  const drawers = own ? [own, ...others] : others;
  const shiftId = (drawers.find(({ id }) => id === chosenId) ?? own)?.id;
  const close = (): void => setOpening(false);
  return {
    shiftId,
    prompt: opening ? <OpenShiftSheet onOpened={close} onClose={close} /> : undefined,
    choice: (
      <Stack gap="xs">
        {drawers.length === 0 ? (
          <Banner
            tone="waiting"
            title={text.noDrawer}
            action={{ label: shiftText.open, onPress: () => setOpening(true) }}
          />
        ) : (
          <>
            <Text variant="caption" bold tone="pencil">
              {shiftId ? text.drawer : text.chooseDrawer}
            </Text>
            <Stack row wrap gap="sm" role="radiogroup" aria-label={text.drawer}>
              {drawers.map(({ id, user }) => (
                <Chip key={id} label={user.name} selected={id === shiftId} onPress={() => setChosenId(id)} />
              ))}
            </Stack>
          </>
        )}
      </Stack>
    ),
  };
}
