import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { findSpot, type Place, type Spot } from '../../cart/place';
import { useBack } from '../../navigation/useBack';
import { useStack } from '../../navigation/useStack';
import { tableText } from '../../text/table';
import { EmptyState, ErrorState, LoadingState, Screen } from '../../ui';
import { useFloor } from '../floor/useFloor';

/** Draws a screen once the floor says what is at its place. */
export function WithSpot({ place, children }: { place: Place; children: (spot: Spot) => ReactElement }): ReactElement {
  const { data: floor, error, refetch } = useFloor();
  const stack = useStack();
  const onBack = useBack();
  const spot = floor && findSpot(floor, place);
  if (spot) return children(spot);
  return (
    <Screen title={tableText.title} onBack={onBack}>
      {floor && (
        <EmptyState
          icon={LayoutGrid}
          title={tableText.gone}
          detail={tableText.goneDetail}
          action={{ label: tableText.toFloor, onPress: () => stack.popTo('Tabs') }}
        />
      )}
      {!floor && (error ? <ErrorState message={error.message} onRetry={refetch} /> : <LoadingState />)}
    </Screen>
  );
}
