import type { Menu, Visit } from '@garson/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { CartLines } from '../../cart/CartLines';
import { placeKey, placeOfOrder, type Spot } from '../../cart/place';
import { useCartFilled } from '../../cart/useCart';
import type { Remote } from '../../data/remote';
import { useOnline } from '../../data/useOnline';
import { TableGuestCalls } from '../../guests/TableGuestCalls';
import { useOutbox } from '../../outbox/useOutbox';
import { UnprintedTickets } from '../../printing/UnprintedTickets';
import { useSession } from '../../session/useSession';
import { orderText } from '../../text/order';
import { tableText } from '../../text/table';
import { EmptyState, ErrorState, LoadingState, Section, space } from '../../ui';
import { useFloor } from '../floor/useFloor';
import type { Picker } from '../order-entry/usePicker';
import { Namesakes } from './Namesakes';
import { NoOrders } from './NoOrders';
import { PaidPartyCalls } from './PaidPartyCalls';
import { QueuedOrderCard } from './QueuedOrderCard';
import { SentOrder } from './SentOrder';
import { ServiceCalls } from './ServiceCalls';
import type { Repeat } from './useRepeat';

interface Props {
  spot: Spot;
  visit: Remote<Visit>;
  menu: Menu | undefined;
  picker: Picker;
  onRepeat: Repeat;
  onLine: (lineId: string) => void;
  onGuests: () => void;
}

/** Everything written for a party, newest first: the cart, what is still on this device, then what the kitchen has. */
export function Pad({ spot, visit, menu, picker, onRepeat, onLine, onGuests }: Props): ReactElement {
  const filled = useCartFilled(picker.handle);
  const online = useOnline();
  const { data: floor } = useFloor();
  const branchId = useSession().branch.id;
  const sent = [...(visit.data?.orders ?? [])].reverse();
  const queued = useOutbox()
    .orders.filter((order) => order.branchId === branchId && !sent.some(({ clientId }) => clientId === order.clientId))
    .filter((order) => floor && placeKey(placeOfOrder(floor, order)) === placeKey(spot.place))
    .reverse();
  const lastRound = sent.find(({ lines }) => lines.some((line) => !line.voidKind));

  const scroller = useRef<ScrollView>(null);
  const heights = useRef({ view: 0, cart: 0 });
  const showNewestLine = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const { view, cart } = heights.current;
    if (layout.height > cart) scroller.current?.scrollTo({ y: Math.max(0, layout.height - view), animated: false });
    heights.current.cart = layout.height;
  };

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => {
        heights.current.view = nativeEvent.layout.height;
      }}
    >
      <View onLayout={showNewestLine}>
        {filled && (
          <Section title={orderText.cart.unsent}>
            <CartLines handle={picker.handle} menu={menu} onEdit={picker.edit} />
          </Section>
        )}
      </View>
      {queued.map((order) => (
        <QueuedOrderCard key={order.clientId} order={order} place={spot.place} />
      ))}
      {floor && !spot.table && <Namesakes floor={floor} spot={spot} />}
      {spot.table && <TableGuestCalls tableId={spot.table.id} />}
      {spot.visit && <UnprintedTickets visitId={spot.visit.id} />}
      {visit.data && <ServiceCalls visit={visit.data} />}
      {spot.table?.paidVisit && <PaidPartyCalls visitId={spot.table.paidVisit.id} />}
      {sent.map((order) => (
        <SentOrder key={order.id} order={order} last={order === lastRound} onRepeat={onRepeat} onLine={onLine} />
      ))}
      {visit.isLoading && <LoadingState />}
      {visit.error &&
        !visit.data &&
        (online ? (
          <ErrorState message={visit.error.message} onRetry={visit.refetch} />
        ) : (
          <EmptyState icon={WifiOff} title={tableText.ordersOffline} />
        ))}
      {!spot.visit && !filled && queued.length === 0 && !spot.table?.pendingApprovals && (
        <NoOrders spot={spot} handle={picker.handle} onGuests={onGuests} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: space.gutter } });
