export const settingsText = {
  title: 'Ayarlar',
  mealCardBrands: 'Yemek kartları',
  quickNotes: 'Hazır notlar',
  listHint: 'Yazıp Enter’a basın.',
  holdLaterCourses: 'Sonraki servisleri Marş verilene kadar beklet',
  save: 'Kaydet',
  saved: 'Ayarlar kaydedildi.',
};
