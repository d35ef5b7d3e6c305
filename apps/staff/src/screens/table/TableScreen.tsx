import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { placeKey, type Spot } from '../../cart/place';
import { useCartHandle } from '../../cart/useCart';
import { useLive } from '../../data/useLive';
import { useOnline } from '../../data/useOnline';
import { useServerNow } from '../../data/useServerNow';
import { useBack } from '../../navigation/useBack';
import { useParams } from '../../navigation/useParams';
import { useStack } from '../../navigation/useStack';
import { PrintBillButton } from '../../printing/PrintButton';
import { floorText } from '../../text/floor';
import { tableText } from '../../text/table';
import { Banner, Footer, IconButton, Panes, Screen, useTwoPanes } from '../../ui';
import { seatedFor, stateWordOf } from '../floor/slips';
import { BestSellers } from '../order-entry/BestSellers';
import { MenuPane } from '../order-entry/MenuPane';
import { useMenu } from '../order-entry/useMenu';
import { usePicker } from '../order-entry/usePicker';
import { MainActions } from './MainActions';
import { Pad } from './Pad';
import { RunningTotal } from './RunningTotal';
import { TableSheets } from './sheets/TableSheets';
import type { TableSheet } from './sheets/tableSheet';
import { useRepeat } from './useRepeat';
import { WithSpot } from './WithSpot';

const PAD_WIDTH = 400;
const CLOCK_MS = 20_000;

export function TableScreen(): ReactElement {
  const place = useParams<'Table'>();
  return <WithSpot place={place}>{(spot) => <Table key={placeKey(place)} spot={spot} />}</WithSpot>;
}

function summaryOf(spot: Spot, now: number): string {
  const { visit } = spot;
  const guests = visit?.guestCount && tableText.guests(visit.guestCount);
  return [stateWordOf(spot), seatedFor(spot, now), guests, visit?.waiter?.name].filter(Boolean).join(' · ');
}

function Table({ spot }: { spot: Spot }): ReactElement {
  const stack = useStack();
  const online = useOnline();
  const now = useServerNow(CLOCK_MS);
  const twoPanes = useTwoPanes();
  const { width } = useWindowDimensions();
  const visit = useLive('visits.get', spot.visit && { visitId: spot.visit.id });
  const menuState = useMenu();
  const { menu } = menuState;
  const handle = useCartHandle(spot.place, spot.table?.visit?.id);
  const [picker, itemSheet] = usePicker(handle, menu);
  const repeat = useRepeat(handle, menu);

  const [sheet, setSheet] = useState<TableSheet | null>(null);
  // A sheet about one party must not stay open over the next.
  const [party, setParty] = useState(spot.visit?.id);
  if (party !== spot.visit?.id) {
    setParty(spot.visit?.id);
    if (party) setSheet(null);
  }

  const openLine = useCallback((lineId: string) => setSheet({ name: 'line', lineId }), []);
  const onlyBillId = spot.openBillIds.length === 1 ? spot.openBillIds[0] : undefined;
  const toTill = (screen: 'Bill' | 'Payment'): void =>
    onlyBillId ? stack.navigate(screen, { billId: onlyBillId }) : setSheet({ name: 'whichBill', screen });

  const pad = (
    <>
      <Pad
        spot={spot}
        visit={visit}
        menu={menu}
        picker={picker}
        onRepeat={repeat}
        onLine={openLine}
        onGuests={() => setSheet({ name: 'guestCount' })}
      />
      {spot.visit && spot.openBillIds.length > 0 && (
        <RunningTotal visit={spot.visit} billCount={spot.openBillIds.length} onOpenBill={() => toTill('Bill')} />
      )}
      {!twoPanes && <BestSellers state={menuState} picker={picker} seated={spot.visit !== null} />}
      <Footer>
        <MainActions spot={spot} handle={handle} menu={menu} onPay={() => toTill('Payment')} />
      </Footer>
    </>
  );

  return (
    <Screen
      title={spot.label}
      subtitle={summaryOf(spot, now)}
      onBack={useBack()}
      actions={
        <>
          {onlyBillId && <PrintBillButton billId={onlyBillId} />}
          <IconButton icon={EllipsisVertical} label={tableText.more} onPress={() => setSheet({ name: 'more' })} />
        </>
      }
      banner={
        !online && (
          <Banner tone="waiting" icon={WifiOff} title={floorText.connection.offline} detail={tableText.offline} />
        )
      }
    >
      {twoPanes ? (
        <Panes
          main={<MenuPane state={menuState} picker={picker} width={width - PAD_WIDTH} />}
          side={pad}
          sideWidth={PAD_WIDTH}
        />
      ) : (
        pad
      )}
      {itemSheet}
      {sheet && <TableSheets sheet={sheet} spot={spot} visit={visit.data} onRepeat={repeat} onSheet={setSheet} />}
    </Screen>
  );
}
