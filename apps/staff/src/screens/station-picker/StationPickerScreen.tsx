import type { ReactElement } from 'react';
import { useStack } from '../../navigation/useStack';
import { Dark } from '../kitchen/Dark';
import { StationPicker } from './StationPicker';

export function StationPickerScreen(): ReactElement {
  const stack = useStack();
  return (
    <Dark>
      <StationPicker onChosen={() => stack.popTo('Kitchen')} />
    </Dark>
  );
}
