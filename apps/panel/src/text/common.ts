export const commonText = {
  loading: 'Yükleniyor',
  loadFailed: 'Yüklenemedi',
  retry: 'Tekrar dene',
  save: 'Kaydet',
  cancel: 'Vazgeç',
  close: 'Kapat',
  discardQuestion: 'Yazdıklarınız kaydedilmedi. Kaydetmeden kapatılsın mı?',
  discard: 'Kaydetmeden kapat',
  keepEditing: 'Düzenlemeye dön',
  moveUp: 'Yukarı taşı',
  moveDown: 'Aşağı taşı',
  /** Names a row's button for a screen reader, which does not see the row. */
  of: (action: string, what: string): string => `${action}: ${what}`,
};
