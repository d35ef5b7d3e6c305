import { type ReactElement, useCallback, useState } from 'react';
import type { Place } from '../../cart/place';
import { useStack } from '../../navigation/useStack';
import { UnprintedTickets } from '../../printing/UnprintedTickets';
import { SwitchUserButton } from '../../session/SwitchUserButton';
import { useSession } from '../../session/useSession';
import { floorText } from '../../text/floor';
import { ErrorState, LoadingState, Screen } from '../../ui';
import { ConnectionBanner } from './ConnectionBanner';
import { Tables } from './Tables';
import { TakeawayButton } from './TakeawayButton';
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
          {floor && <TakeawayButton floor={floor} onPress={() => setNaming(true)} />}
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
