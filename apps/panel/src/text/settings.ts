export const settingsText = {
  title: 'Ayarlar',
  intro: (branch: string): string => `${branch} şubesinin ayarları. Kaydedince açık ekranlara hemen yansır.`,
  saved: 'Ayarlar kaydedildi.',
  unsaved: 'Henüz kaydedilmedi.',
  guide: 'Kurulum rehberi',

  service: 'Servis',
  holdLaterCourses: 'Sonraki servisleri Marş verilene kadar beklet',
  holdLaterCoursesHint: 'Siparişin ilk servisi hemen hazırlanır; ötekiler garsonun Marş demesini bekler.',
  quickNotes: 'Hazır notlar',
  quickNotesHint: 'Garson tek dokunuşla seçer. Yazıp Enter’a basın.',
  idleLock: 'Ekran kilidi',
  idleLockHint: 'Ortak kullanılan cihaz bu kadar süre dokunulmazsa kilitlenir ve PIN ister.',
  lockAfter: (seconds: number): string => {
    if (seconds === 0) return 'Kilitlenmesin';
    return seconds % 60 === 0 ? `${seconds / 60} dakika sonra` : `${seconds} saniye sonra`;
  },

  till: 'Kasa ve raporlar',
  mealCardBrands: 'Yemek kartları',
  mealCardBrandsHint: 'Kabul ettiğiniz kartlar. Yazıp Enter’a basın.',
  dayStart: 'İş günü başlangıcı',
  dayStartHint: 'Gece bu saatten önce kapanan hesaplar önceki güne yazılır. Geçmiş raporlar değişmez.',

  qr: 'QR menü',
  qrOrdering: 'Misafirler QR menüden sipariş verebilsin',
  qrOrderingHint: 'Her sipariş mutfağa gitmeden önce bir garsonun onayını bekler.',
  qrAlcohol: 'Alkollü içecekler de QR menüden istenebilsin',

  business: 'İşletme (bütün şubeler)',
  businessName: 'İşletme adı',
  businessNameHint: 'Hesap dökümünde ve QR menüde görünür.',
  businessCode: 'İşletme kodu',
  businessCodeHint: 'Personel girişte yazar. Değiştirilemez.',
  timezone: 'Saat dilimi',
  turkey: 'Türkiye',
};
