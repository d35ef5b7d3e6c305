import { dish, halfPortion, maybeOneOf, type Section, someOf } from './dish';

const dressing = maybeOneOf('Sos', { 'Nar ekşili': 0, Limonlu: 0, Sossuz: 0 });
const mezeChoice = someOf('Mezeler', 2, 3, { 'Acılı ezme': 0, Haydari: 0, Humus: 0, Şakşuka: 0, Muhammara: 30 });

// biome-ignore format: a dish to a line
export const starters: Section[] = [
  {
    name: 'Çorbalar',
    serving: 'starter',
    station: 'Izgara',
    dishes: [
      dish('Mercimek çorbası', 190, 'Kırmızı mercimek, tereyağı ve limonla.', ['gluten', 'milk', 'celery'], 210, halfPortion),
      dish('Ezogelin çorbası', 190, 'Mercimek, bulgur ve kuru naneyle.', ['gluten'], 200, halfPortion),
      dish('Beyran', 390, 'Kuzu gerdan, pirinç ve sarımsakla, bakır sahanda.', [], 480, maybeOneOf('Acı', { Acısız: 0, 'Bol acılı': 0 })),
      dish('Yayla çorbası', 190, 'Süzme yoğurt, pirinç ve naneli tereyağı.', ['gluten', 'milk', 'eggs'], 180, halfPortion),
      dish('Tavuk suyu çorbası', 210, 'Didilmiş tavuk ve tel şehriye.', ['gluten', 'celery'], 170, halfPortion),
      dish('Kelle paça', 340, 'Sarımsak ve sirkesi yanında gelir.', ['gluten', 'milk', 'eggs'], 390, halfPortion),
    ],
  },
  {
    name: 'Mezeler',
    serving: 'starter',
    station: 'Soğuk',
    dishes: [
      dish('Acılı ezme', 190, 'Zırhla çekilmiş domates ve biber, nar ekşisiyle.', [], 110),
      dish('Haydari', 190, 'Süzme yoğurt, dereotu ve sarımsak.', ['milk'], 190),
      dish('Humus', 220, 'Nohut ve tahin, üstünde sızma zeytinyağı.', ['sesame'], 280),
      dish('Çiğ köfte', 230, 'Etsiz, isotlu; marul ve limonla.', ['gluten', 'nuts'], 320),
      dish('Cacık', 150, 'Salatalık, yoğurt ve kuru nane.', ['milk'], 110),
      dish('Meze tabağı', 460, 'Seçeceğiniz iki ya da üç meze, sıcak lavaşla.', ['gluten', 'milk', 'sesame', 'nuts'], 560, mezeChoice),
      dish('Şakşuka', 210, 'Kızarmış patlıcan ve biber, domates sosunda.', [], 230),
      dish('Muhammara', 250, 'Ceviz, köz biber ve nar ekşisi.', ['gluten', 'nuts'], 340),
      dish('Atom', 220, 'Süzme yoğurt üstünde tereyağında kavrulmuş acı biber.', ['milk'], 260),
      dish('Babagannuş', 220, 'Köz patlıcan, biber ve sarımsak.', [], 140),
      dish('Zeytinyağlı yaprak sarma', 260, 'Kuş üzümü ve çam fıstığıyla, altı adet.', ['nuts'], 290),
      dish('Girit ezmesi', 270, 'Ezine peyniri, Antep fıstığı ve fesleğen.', ['milk', 'nuts'], 330),
      dish('Fava', 200, 'Kuru bakla ezmesi, kırmızı soğan ve dereotu.', [], 220),
      dish('Ezine peyniri ve kavun', 260, 'Tam yağlı koyun peyniri, Kırkağaç kavunuyla.', ['milk'], 270),
    ],
  },
  {
    name: 'Ara sıcaklar',
    serving: 'starter',
    station: 'Izgara',
    dishes: [
      dish('İçli köfte', 160, 'Cevizli kıyma harcıyla, bir adet.', ['gluten', 'nuts', 'eggs'], 240, maybeOneOf('Pişirme', { Kızartma: 0, Haşlama: 0 })),
      dish('Patates kızartması', 190, 'Elde doğranmış taze patates.', [], 420, someOf('Sos', 0, 2, { Ketçap: 0, 'Acı sos': 0 })),
      dish('Sigara böreği', 230, 'Lor peynirli ve maydanozlu, altı adet.', ['gluten', 'milk', 'eggs'], 410),
      dish('Paçanga böreği', 310, 'Kayseri pastırması, kaşar ve biberle.', ['gluten', 'milk', 'eggs'], 470),
      dish('Fındık lahmacun', 90, 'Taş fırından, bir adet.', ['gluten'], 110),
      dish('Arnavut ciğeri', 420, 'Küp doğranmış dana ciğeri, sumaklı soğanla.', ['gluten'], 450),
      dish('Pastırmalı humus', 360, 'Fırında, kızgın tereyağıyla.', ['sesame', 'milk'], 480),
      dish('Kaşarlı mantar', 280, 'Kiremitte, tereyağıyla.', ['milk'], 260),
      dish('Tereyağında karides', 640, 'Sarımsak ve pul biberle, güveçte.', ['crustaceans', 'milk'], 330),
      dish('Kalamar tava', 620, 'Cevizli tarator sosla.', ['molluscs', 'gluten', 'nuts', 'eggs', 'milk'], 440),
    ],
  },
  {
    name: 'Salatalar',
    serving: 'starter',
    station: 'Soğuk',
    dishes: [
      dish('Çoban salata', 220, 'Domates, salatalık, biber ve soğan.', [], 120, dressing),
      dish('Gavurdağı salatası', 280, 'İnce kıyılmış domates, ceviz ve nar ekşisi.', ['nuts'], 240),
      dish('Mevsim salata', 210, 'Marul, havuç, mor lahana ve mısır.', [], 110, dressing),
      dish('Roka salatası', 260, 'Tulum peyniri, ceviz ve çeri domatesle.', ['milk', 'nuts'], 230, dressing),
      dish('Piyaz', 210, 'Antalya usulü, tahinli ve yumurtalı.', ['sesame', 'eggs'], 360),
      dish('Izgara tavuklu salata', 420, 'Akdeniz yeşillikleri ve hardallı sos.', ['mustard'], 380),
    ],
  },
];
