import { LIMITS } from '@garson/domain';
import { type ReactElement, useState } from 'react';
import type { Spot } from '../../../cart/place';
import { useCart, useCartHandle } from '../../../cart/useCart';
import { useCommand } from '../../../data/useCommand';
import { commonText } from '../../../text/common';
import { tableText } from '../../../text/table';
import { Banner, Button, Chip, Sheet, Stack, Stepper } from '../../../ui';

const USUAL_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 10, 12];

export function GuestCountSheet({ spot, onClose }: { spot: Spot; onClose: () => void }): ReactElement {
  const { visit } = spot;
  const handle = useCartHandle(spot.place);
  const cart = useCart(handle);
  const update = useCommand('visits.update');
  const current = visit ? visit.guestCount : cart?.guestCount;
  const [count, setCount] = useState(current ?? 2);

  // A party exists only from its first order, so until then the count travels in the cart.
  const save = async (guestCount: number): Promise<void> => {
    if (!visit) handle.change((begun) => ({ ...begun, guestCount }));
    if (!visit || (await update.run({ visitId: visit.id, guestCount }))) onClose();
  };

  return (
    <Sheet
      padded
      title={tableText.guestCount}
      subtitle={spot.label}
      onClose={onClose}
      footer={
        <Stack row gap="sm">
          <Stepper label={tableText.guestCount} value={count} max={LIMITS.guests} onChange={setCount} />
          <Button large grow label={commonText.save} busy={update.pending} onPress={() => void save(count)} />
        </Stack>
      }
    >
      {update.error && <Banner title={update.error.message} />}
      <Stack row wrap gap="sm">
        {USUAL_COUNTS.map((usual) => (
          <Chip
            key={usual}
            label={String(usual)}
            selected={usual === current}
            onPress={() => void save(usual)}
            style={{ flexGrow: 1, flexBasis: '17%' }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
