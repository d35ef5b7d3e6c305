export const tabText = {
  Floor: 'Masalar',
  Approvals: 'Onaylar',
  Requests: 'Çağrılar',
  Till: 'Kasa',
  Settings: 'Ayarlar',
  withCount: (label: string, count: number): string => `${label}, ${count} bekleyen`,
};
