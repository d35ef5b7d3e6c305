import type { Permission } from '@garson/domain';
import Bell from 'lucide-react-native/icons/bell';
import Hand from 'lucide-react-native/icons/hand';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ComponentType } from 'react';
import { GuestAlerts } from '../guests/GuestAlerts';
import { UnprintedWatcher } from '../printing/UnprintedWatcher';
import { ApprovalsScreen } from '../screens/approvals/ApprovalsScreen';
import { useApprovalCount } from '../screens/approvals/useApprovals';
import { FloorScreen } from '../screens/floor/FloorScreen';
import { ReadyAlerts } from '../screens/floor/ReadyAlerts';
import { OrderEntryScreen } from '../screens/order-entry/OrderEntryScreen';
import { BestSellersKeeper } from '../screens/order-entry/useMenu';
import { PaymentSettler } from '../screens/payment/PaymentSettler';
import { QueueScreen } from '../screens/queue/QueueScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { useRequestCount } from '../screens/requests/useRequests';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TableScreen } from '../screens/table/TableScreen';
import type { Glyph } from '../ui';
import { lazyScreen } from './lazyScreen';
import type { StackParams, TabParams } from './routes';

interface Entry {
  /** A role without it has no such route at all. */
  permission: Permission;
  /** Wrapped in `lazyScreen` unless a waiter needs it to take an order. It reads its params with `useParams`. */
  component: ComponentType & { preload?: () => void };
}

export interface Tab extends Entry {
  name: keyof TabParams;
  icon: Glyph;
  /** A hook for the number on the tab. */
  useCount?: () => number;
}

export const tabs: readonly Tab[] = [
  // In the order of the bar.
  { name: 'Floor', permission: 'serve', icon: LayoutGrid, component: FloorScreen },
  { name: 'Approvals', permission: 'serve', icon: Bell, component: ApprovalsScreen, useCount: useApprovalCount },
  { name: 'Requests', permission: 'serve', icon: Hand, component: RequestsScreen, useCount: useRequestCount },
  {
    name: 'Till',
    permission: 'till',
    icon: Wallet,
    component: lazyScreen(() => import('../screens/till/TillScreen').then((m) => m.TillScreen)),
  },
  { name: 'Settings', permission: 'staff', icon: Settings, component: SettingsScreen },
];

export const stackScreens: readonly (Entry & { name: Exclude<keyof StackParams, 'Tabs'> })[] = [
  // Above the tabs. Cooks have no tabs, and start on Kitchen.
  { name: 'Table', permission: 'serve', component: TableScreen },
  { name: 'OrderEntry', permission: 'serve', component: OrderEntryScreen },
  { name: 'Settings', permission: 'staff', component: SettingsScreen },
  {
    name: 'Reports',
    permission: 'manage',
    component: lazyScreen(() => import('../screens/reports/ReportsScreen').then((m) => m.ReportsScreen)),
  },
  {
    name: 'Bill',
    permission: 'till',
    component: lazyScreen(() => import('../screens/bill/BillScreen').then((m) => m.BillScreen)),
  },
  {
    name: 'Payment',
    permission: 'till',
    component: lazyScreen(() => import('../screens/bill/BillScreen').then((m) => m.PaymentScreen)),
  },
  {
    name: 'ClosedBills',
    permission: 'till',
    component: lazyScreen(() => import('../screens/closed-bills/ClosedBillsScreen').then((m) => m.ClosedBillsScreen)),
  },
  {
    name: 'Kitchen',
    permission: 'cook',
    component: lazyScreen(() => import('../screens/kitchen/KitchenScreen').then((m) => m.KitchenScreen)),
  },
  {
    name: 'StationPicker',
    permission: 'cook',
    component: lazyScreen(() =>
      import('../screens/station-picker/StationPickerScreen').then((m) => m.StationPickerScreen),
    ),
  },
  {
    name: 'SoldOut',
    permission: 'cook',
    component: lazyScreen(() => import('../screens/sold-out/SoldOutScreen').then((m) => m.SoldOutScreen)),
  },
  { name: 'Queue', permission: 'staff', component: QueueScreen },
];

export const watchers: readonly Entry[] = [
  // They stay mounted under every screen to raise alerts.
  { permission: 'serve', component: UnprintedWatcher },
  { permission: 'serve', component: ReadyAlerts },
  { permission: 'serve', component: GuestAlerts },
  { permission: 'till', component: PaymentSettler },
  { permission: 'serve', component: BestSellersKeeper },
];
