import { useNavigationState, useRoute } from '@react-navigation/native';
import { useStack } from './useStack';

/** What a header's arrow does, or nothing on a tab or a home screen. */
export function useBack(): (() => void) | undefined {
  const stack = useStack();
  const { key } = useRoute();
  const pushed = useNavigationState((state) => state.type === 'stack' && state.routes[0]?.key !== key);
  return pushed ? () => stack.goBack() : undefined;
}
