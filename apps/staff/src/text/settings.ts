import { MIN_PASSWORD_LENGTH, PIN_DIGITS } from '@garson/domain';

export const settingsText = {
  title: 'Ayarlar',
  account: 'Hesabım',
  switchUserHint: 'Cihazı kilitler; sıradaki kişi PIN ile girer',
  unchecked: 'PIN, bağlantı gelince kontrol edilecek',
  password: {
    title: 'Şifremi değiştir',
    use: 'Giriş yaparken yazılır',
    chosen: 'Yeni şifre',
    rule: `En az ${MIN_PASSWORD_LENGTH} karakter. Diğer cihazlardaki oturumlarınız kapanır.`,
    changed: 'Şifreniz değişti',
  },
  pin: {
    title: 'PIN’imi değiştir',
    use: 'Ortak cihazı açarken girilir',
    useOfManager: 'İşlem onaylarken girilir',
    chosen: 'Yeni PIN',
    rule: `${PIN_DIGITS.min}–${PIN_DIGITS.max} rakam.`,
    changed: 'PIN’iniz değişti',
  },
  current: 'Şu anki şifre',
  currentMissing: 'Şu anki şifrenizi yazın.',
  again: (label: string): string => `${label} (tekrar)`,
  differs: 'Yazdıklarınız aynı değil.',
  branch: 'Şube',
  branchNeedsServer: 'Şube değiştirmek için bağlantı gerekir.',
  device: 'Bu cihaz',
  queueEmpty: 'Hepsi mutfağa iletildi',
  online: 'Bağlı',
  offline: 'Bağlantı yok',
  signOut: 'Çıkış yap',
};
