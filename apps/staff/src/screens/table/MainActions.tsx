import type { Menu } from '@garson/contract';
import { type ReactElement, useEffect, useState } from 'react';
import type { Place, Spot } from '../../cart/place';
import { SendButton } from '../../cart/SendButton';
import { type CartHandle, useCartFilled } from '../../cart/useCart';
import { useOnline } from '../../data/useOnline';
import { useStack } from '../../navigation/useStack';
import { useCan } from '../../session/useCan';
import { tableText } from '../../text/table';
import { Button, Stack, useTwoPanes } from '../../ui';
import { useTableCommand } from './useTableCommand';

const SETTLE_MS = 700;

/** True for a moment longer than `value`. */
function useLingering(value: boolean): boolean {
  const [lingers, setLingers] = useState(value);
  if (value && !lingers) setLingers(true);
  useEffect(() => {
    if (value) return undefined;
    const timer = setTimeout(() => setLingers(false), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return lingers;
}

interface Props {
  spot: Spot;
  handle: CartHandle;
  menu: Menu | undefined;
  onPay: () => void;
}

export function MainActions({ spot, handle, menu, onPay }: Props): ReactElement {
  const stack = useStack();
  const menuBeside = useTwoPanes();
  // Gönder keeps its place a moment after sending, so that an impatient second tap cannot land on Ödeme al.
  const sending = useLingering(useCartFilled(handle));
  const till = useCan('till');
  // A takeaway has no bill to request.
  const settles = spot.openBillIds.length > 0 && (till || spot.table !== null);
  const follow = (to: Place): void => {
    if (to !== spot.place) stack.replaceParams(to);
  };
  return (
    <Stack row gap="sm">
      {!menuBeside && (
        <Button
          large
          kind="secondary"
          label={tableText.addOrder}
          onPress={() => stack.navigate('OrderEntry', spot.place)}
        />
      )}
      {sending || !settles ? (
        <SendButton spot={spot} menu={menu} onSaved={follow} />
      ) : (
        <Settle spot={spot} onPay={onPay} />
      )}
    </Stack>
  );
}

function Settle({ spot: { table, visit }, onPay }: Pick<Props, 'spot' | 'onPay'>): ReactElement | null {
  const disabled = !useOnline();
  const till = useCan('till');
  const update = useTableCommand('visits.update');
  if (till) return <Button large grow label={tableText.pay} disabled={disabled} onPress={onPay} />;
  if (!visit || !table) return null;
  const requested = table.state === 'billRequested';
  return (
    <Button
      large
      grow
      kind="secondary"
      label={requested ? tableText.withdrawBillRequest : tableText.requestBill}
      disabled={disabled}
      busy={update.pending}
      onPress={() => void update.run({ visitId: visit.id, billRequested: !requested })}
    />
  );
}
