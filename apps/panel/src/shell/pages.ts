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
import type { ComponentType } from 'react';
import { AccountPage } from '../pages/account/AccountPage';
import { BackupsPage } from '../pages/backups/BackupsPage';
import { BranchesPage } from '../pages/branches/BranchesPage';
import { DevicesPage } from '../pages/devices/DevicesPage';
import { MenuPage } from '../pages/menu/MenuPage';
import { PrintingPage } from '../pages/printing/PrintingPage';
import { QrMenuPage } from '../pages/qr-menu/QrMenuPage';
import { AuditPage } from '../pages/reports/AuditPage';
import { ReportsPage } from '../pages/reports/ReportsPage';
import { SettingsPage } from '../pages/settings/SettingsPage';
import { StaffPage } from '../pages/staff/StaffPage';
import { StationsPage } from '../pages/stations/StationsPage';
import { TablesPage } from '../pages/tables/TablesPage';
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

/** In the order of the navigation. The first is the home page. */
export const PAGES: PanelPage[] = [
  {
    path: '/raporlar',
    title: 'Raporlar',
    group: 'sales',
    icon: ChartColumn,
    Page: ReportsPage,
  },
  {
    path: '/islem-gecmisi',
    title: 'İşlem geçmişi',
    group: 'sales',
    icon: History,
    Page: AuditPage,
  },
  {
    path: '/menu',
    title: 'Menü',
    group: 'restaurant',
    icon: UtensilsCrossed,
    Page: MenuPage,
  },
  {
    path: '/masalar',
    title: 'Masalar',
    group: 'restaurant',
    icon: LayoutGrid,
    Page: TablesPage,
  },
  {
    path: '/istasyonlar',
    title: 'İstasyonlar',
    group: 'restaurant',
    icon: ChefHat,
    Page: StationsPage,
  },
  {
    path: '/qr-menu',
    title: 'QR menü',
    group: 'restaurant',
    icon: QrCode,
    Page: QrMenuPage,
  },
  {
    path: '/yazicilar',
    title: 'Yazıcılar',
    group: 'restaurant',
    icon: Printer,
    Page: PrintingPage,
  },
  {
    path: '/personel',
    title: 'Personel',
    group: 'people',
    icon: UsersRound,
    Page: StaffPage,
  },
  {
    path: '/cihazlar',
    title: 'Cihazlar',
    group: 'people',
    icon: TabletSmartphone,
    Page: DevicesPage,
  },
  {
    path: '/ayarlar',
    title: 'Ayarlar',
    group: 'business',
    icon: Settings,
    Page: SettingsPage,
  },
  {
    path: '/subeler',
    title: 'Şubeler',
    group: 'business',
    icon: Store,
    permission: 'own',
    Page: BranchesPage,
  },
  {
    path: '/yedekler',
    title: 'Yedekler',
    group: 'business',
    icon: DatabaseBackup,
    Page: BackupsPage,
  },
  {
    path: '/hesabim',
    title: 'Hesabım',
    group: 'business',
    icon: UserRound,
    Page: AccountPage,
  },
];
