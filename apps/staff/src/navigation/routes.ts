import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Place } from '../cart/place';

export type TabParams = {
  Floor: undefined;
  Approvals: undefined;
  Requests: undefined;
  Till: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Table: Place;
  OrderEntry: Place;
  Bill: { billId: string };
  Payment: { billId: string };
  ClosedBills: undefined;
  Kitchen: undefined;
  StationPicker: undefined;
  SoldOut: undefined;
  Reports: undefined;
  Queue: undefined;
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
