export const settingsText = {
  title: 'Ayarlar',
  account: 'Hesabım',
  switchUserHint: 'Cihazı kilitler; sıradaki kişi PIN ile girer',
  branch: 'Şube',
  branchNeedsServer: 'Şube değiştirmek için bağlantı gerekir.',
  device: 'Bu cihaz',
  queueEmpty: 'Hepsi mutfağa iletildi',
  online: 'Bağlı',
  offline: 'Bağlantı yok',
  signOut: 'Çıkış yap',
};
