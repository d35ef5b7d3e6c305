/** Everything that the audit trail records, by the name that an owner reads. */
export const AUDIT_ACTION_NAMES = {
  discount: 'İndirim',
  complimentary: 'İkram',
  complimentaryUndone: 'İkram geri alındı',
  cancelled: 'İptal',
  wasted: 'Zayi',
  writeOff: 'Ödenmez',
  reversal: 'Ödeme geri alındı',
  refund: 'İade',
  billSplit: 'Hesap bölündü',
  billMerged: 'Adisyon birleştirildi',
  billReopened: 'Adisyon yeniden açıldı',
  tableMoved: 'Masa taşındı',
  tablesJoined: 'Masa birleştirildi',
  linesMoved: 'Ürün taşındı',
  tableHandedOver: 'Masa devredildi',
  shiftOpened: 'Vardiya açıldı',
  shiftClosed: 'Vardiya kapandı',
  cashIn: 'Kasa girişi',
  cashOut: 'Kasa çıkışı',
  soldOutChanged: 'Tükendi durumu değişti',
  priceChanged: 'Fiyat değişti',
  menuChanged: 'Menü değişti',
  layoutChanged: 'Masa düzeni değişti',
  userChanged: 'Kullanıcı değişti',
  deviceSignedOut: 'Cihazın oturumu kapatıldı',
  settingsChanged: 'Ayarlar değişti',
} as const;

export type AuditAction = keyof typeof AUDIT_ACTION_NAMES;

const isAuditAction = (key: string): key is AuditAction => key in AUDIT_ACTION_NAMES;
export const AUDIT_ACTIONS = Object.keys(AUDIT_ACTION_NAMES).filter(isAuditAction);

/** The actions that take money off a bill or out of the takings, which a day's report lists one by one. */
export const CORRECTIONS: readonly AuditAction[] = [
  'discount',
  'complimentary',
  'complimentaryUndone',
  'cancelled',
  'wasted',
  'writeOff',
  'reversal',
  'refund',
];
