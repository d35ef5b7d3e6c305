import { bottled, dish, maybeOneOf, oneOf, type Section, someOf } from './dish';

const onTop = someOf('Üstüne', 0, 2, { Kaymak: 80, 'Maraş dondurması': 90 });
const sugar = oneOf('Şeker', { Sade: 0, 'Az şekerli': 0, Orta: 0, Şekerli: 0 });

// biome-ignore format: a dish to a line
export const dessertsAndDrinks: Section[] = [
  {
    name: 'Tatlılar',
    serving: 'dessert',
    station: 'Soğuk',
    dishes: [
      dish('Künefe', 340, 'Hatay peyniriyle, Antep fıstıklı.', ['gluten', 'milk', 'nuts'], 620, onTop),
      dish('Fırın sütlaç', 210, 'Hamsiköy usulü, fındıkla.', ['milk', 'eggs', 'nuts'], 310),
      dish('Fıstıklı baklava', 390, 'Sade yağlı, üç dilim.', ['gluten', 'milk', 'nuts', 'eggs'], 520, onTop),
      dish('Katmer', 420, 'Kaymaklı ve bol fıstıklı; iki kişiye yeter.', ['gluten', 'milk', 'nuts'], 780),
      dish('Kazandibi', 210, 'Manda sütüyle.', ['milk'], 280, onTop),
      dish('Dondurmalı irmik helvası', 240, 'Ilık, çam fıstıklı.', ['gluten', 'milk', 'nuts'], 490),
      dish('Kabak tatlısı', 220, 'Tahin ve cevizle.', ['sesame', 'nuts'], 360),
      dish('Ayva tatlısı', 250, 'Kaymakla, mevsiminde.', ['milk'], 380),
      dish('Meyve tabağı', 320, 'Mevsim meyveleri.', [], 190),
    ],
  },
  {
    name: 'Soğuk içecekler',
    serving: 'drink',
    station: 'Bar',
    dishes: [
      dish('Ayran', 80, 'Yayıktan, bakır maşrapada.', ['milk'], 110),
      bottled(dish('Su', 35, 'Cam şişe, 33 cl.', [], 0)),
      dish('Kola', 110, 'Kutu, 33 cl.', [], 140, maybeOneOf('Çeşit', { Şekersiz: 0 })),
      dish('Şalgam', 85, 'Adana şalgamı, 30 cl.', ['gluten'], 15, oneOf('Acı', { Acılı: 0, Acısız: 0 })),
      bottled(dish('Maden suyu', 60, 'Cam şişe, 20 cl.', [], 0)),
      dish('Ev yapımı limonata', 140, 'Taze naneli.', [], 130),
      dish('Gazoz', 90, 'Cam şişe, 25 cl.', [], 100),
      dish('Taze portakal suyu', 180, 'Siparişle sıkılır.', [], 140),
      dish('Nar suyu', 210, 'Siparişle sıkılır.', [], 160),
      bottled(dish('Su (büyük)', 80, 'Cam şişe, 75 cl.', [], 0)),
    ],
  },
  {
    name: 'Sıcak içecekler',
    serving: 'hotDrink',
    station: 'Bar',
    dishes: [
      dish('Çay', 40, 'Rize çayı, ince belli bardakta.', [], 0, maybeOneOf('Dem', { Açık: 0, Demli: 0 })),
      dish('Türk kahvesi', 130, 'Lokum ve suyla.', [], 10, sugar, maybeOneOf('Boy', { Duble: 60 })),
      dish('Menengiç kahvesi', 150, 'Sütle pişer, kafeinsizdir.', ['milk', 'nuts'], 120),
      dish('Salep', 170, 'Tarçınlı.', ['milk'], 210),
      dish('Ihlamur', 110, 'Bal ve limonla.', [], 25),
      dish('Filtre kahve', 160, 'Günlük çekim.', [], 5),
    ],
  },
  {
    name: 'Alkollü içecekler',
    serving: 'alcohol',
    station: 'Bar',
    dishes: [
      dish('Rakı (kadeh)', 340, 'Yaş üzüm rakısı, 4 cl.', [], 100, maybeOneOf('Ölçü', { Duble: 260 })),
      dish('Fıçı bira', 280, '50 cl.', ['gluten'], 215),
      dish('Rakı 35 cl', 1950, 'Buz ve suyla.', [], 880),
      dish('Kırmızı şarap (kadeh)', 380, 'Öküzgözü ve Boğazkere, 15 cl.', ['sulphites'], 125),
      dish('Beyaz şarap (kadeh)', 380, 'Narince, 15 cl.', ['sulphites'], 120),
      dish('Rakı 70 cl', 3500, 'Buz ve suyla.', [], 1760),
      dish('Kırmızı şarap (şişe)', 1750, 'Kalecik Karası, 75 cl.', ['sulphites'], 620),
    ],
  },
];
