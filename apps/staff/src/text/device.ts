export const deviceText = {
  alertChannel: 'Servis uyarıları',
  andMore: (title: string, count: number): string => `${title} (+${count})`,
  storageFailed:
    'Cihazın belleği açılamadı. Yer açın, tarayıcıdaysanız gizli sekmeden çıkın ve uygulamanın güncel olduğundan emin olun.',
  newRelease: 'Yeni sürüm hazır',
  reload: 'Yenile',
};
