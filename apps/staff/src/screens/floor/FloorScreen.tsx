import type { ReactElement } from 'react';
import { tabText } from '../../text/navigation';
import { LoadingState, Screen } from '../../ui';

export function FloorScreen(): ReactElement {
  return (
    <Screen title={tabText.Floor}>
      <LoadingState />
    </Screen>
  );
}
