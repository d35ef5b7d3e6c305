import { REPORT_NAMES } from '@garson/domain';

export const reportsText = {
  ...REPORT_NAMES,
  title: 'Raporlar',
  refresh: 'Yenile',
  previousDay: 'Önceki gün',
  nextDay: 'Sonraki gün',
  pickDay: (day: string): string => `Gün seç: ${day}`,
  today: 'Bugün',
  offline: 'Bağlantı yok',
  offlineDetail: 'Raporlar sunucudan okunur. Bağlantı gelince kendiliğinden yenilenir.',
  stale: 'Rakamlar güncel olmayabilir',
  showAll: (count: number): string => `Tümünü göster (${count})`,

  calendar: {
    title: 'Gün seçin',
    previousMonth: 'Önceki ay',
    nextMonth: 'Sonraki ay',
    months: 'Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık'.split(' '),
    weekdays: ['Pazartesi', 'Salı', 'Çarşamba', 'Perşembe', 'Cuma', 'Cumartesi', 'Pazar'],
    shortWeekdays: ['Pzt', 'Sal', 'Çar', 'Per', 'Cum', 'Cmt', 'Paz'],
  },

  sales: 'Gün sonu',

  noSales: 'Bu gün kapanan adisyon yok',
  noSalesDetail: 'Bir adisyon, kapandığı günün raporuna girer.',
  byHour: 'Saatlik ciro',
  hour: (hour: number): string => `${String(hour).padStart(2, '0')}:00`,
  bills: (count: number): string => `${count} adisyon`,
  byItem: 'Ürünler',
  byWaiter: 'Garsonlar',
  atFullPrice: 'brüt tutar',
  units: (qty: number, complimentaryQty = 0): string =>
    complimentaryQty > 0 ? `${qty} adet · ${complimentaryQty} ikram` : `${qty} adet`,
  byVatRate: 'KDV',
  vatRate: (rate: number): string => `KDV %${rate}`,
  vatDetail: (base: string, amount: string): string => `Matrah ${base} · Toplam ${amount}`,

  shifts: 'Vardiyalar',
  shiftOpen: 'Açık',
  shiftExact: 'Kasa tam',
  shiftShort: 'Kasa açığı',
  shiftOver: 'Kasa fazlası',
  shiftFloat: (float: string): string => `Açılış nakdi ${float}`,
  shiftCount: (expected: string, counted: string): string => `Beklenen ${expected} · Sayılan ${counted}`,

  openBills: 'Açık adisyonlar',
  notInNet: 'ciroya dahil değil',
  bill: (number: number): string => `Adisyon ${number}`,
  paid: (amount: string): string => `Ödenen ${amount}`,
  openTotal: 'Açık adisyonların toplamı',

  corrections: 'İndirim, ikram ve iptaller',
  afterPrint: 'Hesap yazdırıldıktan sonra',
  reason: (reason: string): string => `Neden: ${reason}`,
  people: (askedBy: string, approvedBy: string | null): string =>
    approvedBy ? `İsteyen: ${askedBy} · Onaylayan: ${approvedBy}` : `Yapan: ${askedBy}`,
};
