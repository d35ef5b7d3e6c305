import { type RouteProp, useRoute } from '@react-navigation/native';
import type { StackParams } from './routes';

export function useParams<Name extends keyof StackParams>(): RouteProp<StackParams, Name>['params'] {
  return useRoute<RouteProp<StackParams, Name>>().params;
}
