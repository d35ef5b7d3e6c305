import type { Permission } from '@garson/domain';
import {
  ChartColumn,
  ChefHat,
  DatabaseBackup,
  History,
  LayoutGrid,
  type LucideIcon,
  Printer,
  QrCode,
  Settings,
  Store,
  TabletSmartphone,
  UserRound,
  UsersRound,
  UtensilsCrossed,
} from 'lucide-react';
import { type ComponentType, lazy } from 'react';
import type { shellText } from '../text/shell';

export interface PanelPage {
  /** Under `/panel`. Addresses below it belong to the page too. */
  path: string;
  title: string;
  group: keyof typeof shellText.groups;
  icon: LucideIcon;
  /** `manage` unless it says otherwise. */
  permission?: Permission;
  Page: ComponentType;
}

function page(load: () => Promise<ComponentType>): ComponentType {
  return lazy(async () => ({ default: await load() }));
}

/** In the order of the navigation. The first is the home page. */
export const PAGES: PanelPage[] = [
  {
    path: '/raporlar',
    title: 'Raporlar',
    group: 'sales',
    icon: ChartColumn,
    Page: page(async () => (await import('../pages/reports/ReportsPage')).ReportsPage),
  },
  {
    path: '/islem-gecmisi',
    title: 'İşlem geçmişi',
    group: 'sales',
    icon: History,
    Page: page(async () => (await import('../pages/reports/AuditPage')).AuditPage),
  },
  {
    path: '/menu',
    title: 'Menü',
    group: 'restaurant',
    icon: UtensilsCrossed,
    Page: page(async () => (await import('../pages/menu/MenuPage')).MenuPage),
  },
  {
    path: '/masalar',
    title: 'Masalar',
    group: 'restaurant',
    icon: LayoutGrid,
    Page: page(async () => (await import('../pages/tables/TablesPage')).TablesPage),
  },
  {
    path: '/istasyonlar',
    title: 'İstasyonlar',
    group: 'restaurant',
    icon: ChefHat,
    Page: page(async () => (await import('../pages/stations/StationsPage')).StationsPage),
  },
  {
    path: '/qr-menu',
    title: 'QR menü',
    group: 'restaurant',
    icon: QrCode,
    Page: page(async () => (await import('../pages/qr-menu/QrMenuPage')).QrMenuPage),
  },
  {
    path: '/yazicilar',
    title: 'Yazıcılar',
    group: 'restaurant',
    icon: Printer,
    Page: page(async () => (await import('../pages/printing/PrintingPage')).PrintingPage),
  },
  {
    path: '/personel',
    title: 'Personel',
    group: 'people',
    icon: UsersRound,
    Page: page(async () => (await import('../pages/staff/StaffPage')).StaffPage),
  },
  {
    path: '/cihazlar',
    title: 'Cihazlar',
    group: 'people',
    icon: TabletSmartphone,
    Page: page(async () => (await import('../pages/devices/DevicesPage')).DevicesPage),
  },
  {
    path: '/ayarlar',
    title: 'Ayarlar',
    group: 'business',
    icon: Settings,
    Page: page(async () => (await import('../pages/settings/SettingsPage')).SettingsPage),
  },
  {
    path: '/subeler',
    title: 'Şubeler',
    group: 'business',
    icon: Store,
    permission: 'own',
    Page: page(async () => (await import('../pages/branches/BranchesPage')).BranchesPage),
  },
  {
    path: '/yedekler',
    title: 'Yedekler',
    group: 'business',
    icon: DatabaseBackup,
    Page: page(async () => (await import('../pages/backups/BackupsPage')).BackupsPage),
  },
  {
    path: '/hesabim',
    title: 'Hesabım',
    group: 'business',
    icon: UserRound,
    Page: page(async () => (await import('../pages/account/AccountPage')).AccountPage),
  },
];
