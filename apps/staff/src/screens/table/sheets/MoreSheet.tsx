import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Combine from 'lucide-react-native/icons/combine';
import MoveRight from 'lucide-react-native/icons/move-right';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import type { Spot } from '../../../cart/place';
import { useCart, useCartHandle } from '../../../cart/useCart';
import { useOfflineReason } from '../../../data/useOfflineReason';
import { tableText } from '../../../text/table';
import { Row, Sheet, Text } from '../../../ui';
import { useTableCommand } from '../useTableCommand';
import type { TableSheet } from './tableSheet';

interface Props {
  spot: Spot;
  onSheet: (sheet: TableSheet | null) => void;
}

export function MoreSheet({ spot, onSheet }: Props): ReactElement {
  const { table, visit } = spot;
  const cart = useCart(useCartHandle(spot.place));
  const update = useTableCommand('visits.update');
  const offline = useOfflineReason();
  const needsParty = spot.openBillIds.length > 0 ? offline : tableText.noOpenBill;
  // A cart belongs to its table, and would be left behind there.
  const needsEmptyCart = needsParty ?? (cart?.lines.length ? tableText.sendCartFirst : undefined);
  const guestCount = visit ? visit.guestCount : cart?.guestCount;
  const requested = table?.state === 'billRequested';

  const toggleRequest = (): void => {
    onSheet(null);
    if (visit) void update.run({ visitId: visit.id, billRequested: !requested });
  };

  return (
    <Sheet title={tableText.more} subtitle={spot.label} onClose={() => onSheet(null)}>
      {table && (
        <Row
          icon={UsersRound}
          title={tableText.guestCount}
          trailing={guestCount ? <Text tone="pencil">{guestCount}</Text> : null}
          disabledReason={visit ? offline : undefined}
          onPress={() => onSheet({ name: 'guestCount' })}
        />
      )}
      <Row
        icon={UserRoundPen}
        title={tableText.handOver.title}
        trailing={visit?.waiter && <Text tone="pencil">{visit.waiter.name}</Text>}
        disabledReason={needsParty}
        onPress={() => onSheet({ name: 'handOver' })}
      />
      {table && (
        <>
          <Row
            icon={MoveRight}
            title={tableText.move.title}
            disabledReason={needsEmptyCart}
            onPress={() => onSheet({ name: 'move' })}
          />
          <Row
            icon={Combine}
            title={tableText.join.title}
            disabledReason={needsEmptyCart}
            onPress={() => onSheet({ name: 'join' })}
          />
        </>
      )}
      <Row
        icon={ArrowRightLeft}
        title={tableText.moveLines.title}
        disabledReason={needsParty}
        onPress={() => onSheet({ name: 'moveLines' })}
      />
      {table && (
        <Row
          icon={ReceiptText}
          title={requested ? tableText.withdrawBillRequestLong : tableText.requestBill}
          disabledReason={needsParty}
          onPress={toggleRequest}
        />
      )}
    </Sheet>
  );
}
