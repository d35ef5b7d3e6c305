export const shellText = {
  title: 'Garson POS yönetim paneli',
  businessCode: 'İşletme kodu',
  username: 'Kullanıcı adı',
  password: 'Şifre',
  signIn: 'Giriş yap',
  signOut: 'Çıkış yap',
  deviceName: 'Yönetim paneli',
  noNetwork: 'İnternet bağlantısı yok',
  managersOnly: 'Panele yalnızca müdürler ve işletme sahipleri girebilir.',
  branch: 'Şube',
  loading: 'Yükleniyor',
  pages: { reports: 'Raporlar', audit: 'İşlem geçmişi', menu: 'Menü aktarımı', printers: 'Yazıcılar' },
};
