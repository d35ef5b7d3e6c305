export const sessionText = {
  switchUser: 'Kullanıcı değiştir',
  queueNotEmpty: (count: number): string =>
    `Önce mutfağa iletilmemiş ${count} siparişin gönderilmesi ya da silinmesi gerekir.`,
  noBranch: 'Hesabınız hiçbir şubeye bağlı değil. Müdürünüze başvurun.',
  tokenNotSaved: 'Oturum bu cihaza kaydedilemedi. Yer açıp tekrar deneyin.',

  signIn: {
    lead: 'İşletmenizin size verdiği hesapla giriş yapın.',
    businessCode: 'İşletme kodu',
    username: 'Kullanıcı adı',
    password: 'Şifre',
    businessCodeMissing: 'İşletme kodunu yazın.',
    usernameMissing: 'Kullanıcı adınızı yazın.',
    passwordMissing: 'Şifrenizi yazın.',
    showPassword: 'Şifreyi göster',
    hidePassword: 'Şifreyi gizle',
    submit: 'Giriş yap',
    checkNetwork: 'Wi-Fi bağlantınızı ve sunucu adresini kontrol edin.',
    signedOut: 'Oturumunuz kapatıldı',
    queueKept: (count: number): string => `${count} sipariş mutfağa iletilmedi`,
    queueKeptDetail: (authors: string): string =>
      `Bu cihazda saklanıyor. ${authors} giriş yapınca gönderilir; bir müdür de gönderebilir.`,
  },

  server: {
    title: 'Sunucu',
    address: 'Sunucu adresi',
    none: 'Sunucu adresi girilmedi',
    hint: 'Web panelinde yazar. Örnek: 192.168.1.20:3000',
    invalid: 'Bu bir adres değil. Örnek: 192.168.1.20:3000 ya da pos.isletmem.com',
    change: 'Değiştir',
    changeAddress: 'Sunucu adresini değiştir',
    linkTitle: 'Bu sunucuya bağlanılsın mı?',
    linkWarning: 'Şifreniz bu adrese gönderilir. Yalnızca işletmenizin verdiği kodu okuttuysanız bağlanın.',
    linkSignsOut: 'Açık oturumunuz kapatılır.',
    connect: 'Bağlan',
  },

  lock: {
    title: 'Kim kullanıyor?',
    pin: 'PIN',
    pinMissing: 'PIN’inizi girin.',
    open: 'Aç',
    byPassword: 'Şifreyle gir',
    byPin: 'PIN ile gir',
    offline: 'Bağlantı yok',
    offlineDetail:
      'Yine de PIN’inizle girip sipariş alabilirsiniz. Bağlantı gelince PIN kontrol edilir ve siparişler gönderilir.',
    claimRefused: (name: string): string => `${name} için giriş doğrulanamadı`,
  },
};
