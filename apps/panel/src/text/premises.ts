export const tablesText = {
  title: 'Masalar',
  intro: 'Değişiklikler garsonların ekranına hemen yansır. Bir masayı düzenlemek için üzerine dokunun.',
  none: 'Henüz masa yok. Salon, Bahçe ya da Teras gibi bir bölge ekleyin; masaları numarasıyla birlikte açılır.',
  count: (count: number): string => (count > 0 ? `${count} masa` : 'Masa yok'),
  occupied: 'Dolu',

  addArea: 'Bölge ekle',
  areaName: 'Bölge adı',
  areaExample: 'Örnek: Salon, Bahçe, Teras',
  removeArea: 'Bölgeyi kaldır',
  removeAreaWarning: (name: string, count: number): string =>
    count > 0
      ? `${name} ve içindeki ${count} masa kaldırılacak. QR kodları geçersiz olur; geçmiş satışlar raporlarda kalır.`
      : `${name} kaldırılacak.`,

  addTables: 'Masa ekle',
  numbered: 'Numaralı masalar',
  single: 'Tek masa',
  prefix: 'Numaranın önüne yazılacak ad',
  prefixHint: 'Mutfak fişinde görünür. “B” yazarsanız B1, B2… olur.',
  from: 'İlk numara',
  to: 'Son numara',
  numberNeeded: 'Bir sayı yazın.',
  backwards: 'Son numara ilkinden küçük olamaz.',
  tooMany: (limit: number): string => `En çok ${limit} masa eklenebilir.`,
  preview: (labels: readonly string[]): string =>
    `${labels.length} masa eklenecek: ${labels.length > 3 ? `${labels[0]}, ${labels[1]} … ${labels.at(-1)}` : labels.join(', ')}`,

  editTable: 'Masayı düzenle',
  label: 'Masa adı',
  area: 'Bölge',
  place: 'Sırası',
  first: 'En başta',
  after: (label: string): string => `${label} masasından sonra`,
  removeTable: 'Masayı kaldır',
  removeTableWarning: (label: string): string =>
    `${label} kaldırılacak. QR kodu geçersiz olur; geçmiş satışları raporlarda kalır.`,
};

export const stationsText = {
  title: 'İstasyonlar',
  intro: 'Siparişlerin hazırlandığı yerler: ızgara, soğuk, bar gibi. Ürünün istasyonu Menü sayfasında seçilir.',
  list: 'Bu şubenin istasyonları',
  none: 'İstasyon yok; siparişler hiçbir mutfak ekranına gitmez.',
  add: 'İstasyon ekle',
  edit: 'İstasyonu düzenle',
  name: 'İstasyon adı',
  hasScreen: 'Mutfak ekranı var',
  hasScreenHint: 'Ekranı olmayan istasyon siparişleri yazıcıdan alır; ürünlerinin “Hazır” denmesi beklenmez.',
  screen: 'Mutfak ekranı',
  printer: (name: string): string => `Yazıcı: ${name}`,
  itemCount: (count: number): string => (count > 0 ? `${count} ürün` : 'Ürün yok'),
  unreachable: 'Ekranı da yazıcısı da yok; siparişlerini kimse görmez.',
  remove: 'İstasyonu kaldır',
  removeWarning: (name: string): string => `${name} kaldırılacak.`,
  heir: (count: number): string => `${count} ürünü bundan sonra nerede hazırlansın?`,
  chooseHeir: 'Bir istasyon seçin',
};

export const branchesText = {
  title: 'Şubeler',
  intro: 'Her şubenin kendi masaları, menüsü, yazıcıları ve ayarları vardır.',
  open: 'Açık şubeler',
  closed: 'Kapalı şubeler',
  add: 'Şube ekle',
  name: 'Şube adı',
  current: 'Panel şu an bu şubede',
  setUp: 'Kurulum',
  copyMenu: 'Menü kopyala',
  archive: 'Şubeyi kapat',
  archiveWarning: (name: string): string =>
    `${name} şubesinde sipariş alınamayacak ve QR kodları çalışmayacak. Satışları raporlarda kalır; şubeyi sonra yeniden açabilirsiniz.`,
  restore: 'Yeniden aç',
};

export const namingText = {
  rename: 'Adını değiştir',
  required: 'Bir ad yazın.',
};
