import type { NavigatorScreenParams } from '@react-navigation/native';

/** Where an order goes: a table, a takeaway that is open, or one that its first order will open. */
export type Place = { tableId: string } | { visitId: string } | { takeawayName: string };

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
  Kitchen: undefined;
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
