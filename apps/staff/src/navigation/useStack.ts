import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParams } from './routes';

/** Typed navigation: `navigate`, `replace`, `goBack`, and `popTo('Tabs')` to return to the floor. */
export function useStack(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
