import { useWindowDimensions } from 'react-native';
import { size } from './tokens';

/** Whether the window is wide enough for two panes and a rail. */
export function useTwoPanes(): boolean {
  return useWindowDimensions().width >= size.twoPanesFrom;
}
