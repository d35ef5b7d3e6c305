import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { type ReactElement, useCallback, useState } from 'react';
import type { Place } from '../../cart/place';
import { useStack } from '../../navigation/useStack';
import { UnprintedTickets } from '../../printing/UnprintedTickets';
import { SwitchUserButton } from '../../session/SwitchUserButton';
import { useSession } from '../../session/useSession';
import { floorText } from '../../text/floor';
import { Button, ErrorState, LoadingState, Screen } from '../../ui';
import { ConnectionBanner } from './ConnectionBanner';
import { Tables } from './Tables';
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
              label={floorText.takeaway.counted(floor.takeaways.length)}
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
          floor={floor}
          onClose={() => setNaming(false)}
          onOpen={(place) => {
            setNaming(false);
            open(place);
          }}
        />
      )}
    </Screen>
  );
}
