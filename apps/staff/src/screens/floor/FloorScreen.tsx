import type { Floor } from '@garson/contract';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useCallback, useState } from 'react';
import { type Place, placeKey } from '../../cart/place';
import { useDraftPlaces } from '../../cart/useCart';
import { useStack } from '../../navigation/useStack';
import { useOutbox } from '../../outbox/useOutbox';
import { UnprintedTickets } from '../../printing/UnprintedTickets';
import { SwitchUserButton } from '../../session/SwitchUserButton';
import { useSession } from '../../session/useSession';
import { floorText } from '../../text/floor';
import { Button, Chip, ChipBar, EmptyState, ErrorState, LoadingState, Screen } from '../../ui';
import { ConnectionBanner } from './ConnectionBanner';
import { FloorGrid } from './FloorGrid';
import { groupsOf, unsentByPlace } from './slips';
import { TakeawaySheet } from './TakeawaySheet';
import { useFloor } from './useFloor';

export function FloorScreen(): ReactElement {
  const { user, branch } = useSession();
  const { data: floor, error, refetch } = useFloor();
  const stack = useStack();
  const [naming, setNaming] = useState(false);
  const open = useCallback((place: Place) => stack.navigate('Table', place), [stack]);

  return (
    <Screen
      title={floorText.title}
      subtitle={`${branch.name} · ${user.name}`}
      actions={
        <>
          {floor && (
            <Button
              kind="quiet"
              icon={ShoppingBag}
              label={floorText.takeaway.title}
              accessibilityLabel={floorText.takeaway.open}
              onPress={() => setNaming(true)}
            />
          )}
          <SwitchUserButton />
        </>
      }
      banner={
        <>
          <ConnectionBanner />
          <UnprintedTickets />
        </>
      }
    >
      {floor && <Tables floor={floor} onOpen={open} />}
      {!floor && (error ? <ErrorState message={error.message} onRetry={refetch} /> : <LoadingState />)}
      {floor && naming && (
        <TakeawaySheet
          takenLabels={floor.takeaways.map(({ name }) => name)}
          onClose={() => setNaming(false)}
          onStart={(takeawayName) => {
            setNaming(false);
            open({ takeawayName });
          }}
        />
      )}
    </Screen>
  );
}

const ALL = 'all';
const MINE = 'mine';

function Tables({ floor, onOpen }: { floor: Floor; onOpen: (place: Place) => void }): ReactElement {
  const { user, branch } = useSession();
  const [chosen, setChosen] = useState(ALL);
  const orders = useOutbox().orders.filter(({ branchId }) => branchId === branch.id);
  const unsent = unsentByPlace(floor, useDraftPlaces(), orders);
  const groups = groupsOf(floor, unsent);
  if (groups.length === 0)
    return <EmptyState icon={LayoutGrid} title={floorText.empty} detail={floorText.emptyDetail} />;

  const filters = [{ id: ALL, name: floorText.all }, { id: MINE, name: floorText.mine }, ...groups];
  // The takeaways' chip leaves with the last of them.
  const filter = filters.some(({ id }) => id === chosen) ? chosen : ALL;
  const shown =
    filter === MINE
      ? groups
          .map((group) => ({
            ...group,
            spots: group.spots.filter(
              ({ visit, place }) => visit?.waiter?.id === user.id || unsent.has(placeKey(place)),
            ),
          }))
          .filter(({ spots }) => spots.length > 0)
      : groups.filter(({ id }) => filter === ALL || id === filter);

  return (
    <>
      <ChipBar>
        {filters.map(({ id, name }) => (
          <Chip key={id} label={name} selected={id === filter} onPress={() => setChosen(id)} />
        ))}
      </ChipBar>
      {shown.length > 0 ? (
        <FloorGrid key={filter} groups={shown} unsent={unsent} onOpen={onOpen} />
      ) : (
        <EmptyState
          icon={UserRound}
          title={floorText.noneMine}
          detail={floorText.noneMineDetail}
          action={{ label: floorText.showAll, onPress: () => setChosen(ALL) }}
        />
      )}
    </>
  );
}
