import {
  cannotPrint,
  isPrinterFault,
  type PrinterCondition,
  type PrintFailure,
  type PrintJobKind,
  type PrintProgress,
} from './printing';

export const PRINT_JOB_KIND_NAMES: Record<PrintJobKind, string> = {
  bill: 'Hesap dökümü',
  ticket: 'Mutfak fişi',
  void: 'İptal fişi',
  fire: 'Marş fişi',
  move: 'Masa taşıma fişi',
  shift: 'Vardiya özeti',
  day: 'Gün sonu özeti',
  test: 'Deneme fişi',
  drawer: 'Çekmece',
};

export const PRINTER_CONDITION_NAMES: Record<PrinterCondition, string> = {
  ready: 'Hazır',
  unknown: 'Bağlı',
  paperLow: 'Kâğıt az',
  paperOut: 'Kâğıt bitti',
  coverOpen: 'Kapak açık',
  printerError: 'Yazıcı hatası',
  unreachable: 'Yazıcıya ulaşılamıyor',
  badAddress: 'Adres geçersiz',
  offline: 'Yazıcı çevrimdışı',
  preview: 'Yalnız önizleme',
};

export const PRINTER_ADVICE: Partial<Record<PrinterCondition, string>> = {
  paperOut: 'Yeni rulo takın.',
  coverOpen: 'Kapağı kapatın.',
  printerError: 'Kâğıt sıkışmış olabilir. Yazıcıyı kapatıp açın.',
  unreachable: 'Açık ve kablosunun takılı olduğuna bakın.',
  badAddress: 'Adresini yönetim panelinden düzeltin.',
  offline: 'Yazdırma programının çalıştığı bilgisayara bakın.',
};

export function describePrintFailure(failure: PrintFailure): string {
  if (isPrinterFault(failure)) return PRINTER_CONDITION_NAMES[failure];
  if (failure === 'mayHavePrinted') return 'Yarıda kesildi, çıkmış olabilir';
  return failure === 'expired' ? 'Çok bekledi' : 'Yazdırma programı diske yazamıyor';
}

/** Where a job stands and, if it is failed or held up, why. */
export function describePrintProgress({ status, error }: PrintProgress, condition: PrinterCondition): string {
  if (status === 'printed') return 'Yazdırıldı';
  if (status === 'previewed') return 'Önizleme';
  if (status === 'dismissed') return 'Vazgeçildi';
  if (status === 'printing') return 'Yazdırılıyor';
  if (status === 'queued') return cannotPrint(condition) ? `Bekliyor: ${PRINTER_CONDITION_NAMES[condition]}` : 'Sırada';
  if (error === 'mayHavePrinted') return describePrintFailure(error);
  return error === null ? 'Yazdırılamadı' : `Yazdırılamadı: ${describePrintFailure(error)}`;
}
