import { dish, maybeOneOf, oneOf, portions, type Section, someOf } from './dish';

const sides = someOf('Yanında', 0, 3, { Yoğurt: 60, 'Bulgur pilavı': 70, 'Köz patlıcan': 80, 'Ekstra lavaş': 20 });
const doneness = oneOf('Pişirme', { 'Az pişmiş': 0, Orta: 0, 'İyi pişmiş': 0 });
const heat = maybeOneOf('Acı', { Acılı: 0, Acısız: 0 });
const toppings = someOf('Ekstra', 0, 2, { Kaşar: 60, Yumurta: 30 });
const wrapping = someOf('İçindekiler', 0, 3, { Soğansız: 0, Domatessiz: 0, Kaşarlı: 60 });

// biome-ignore format: a dish to a line
export const mains: Section[] = [
  {
    name: 'Kebaplar',
    serving: 'main',
    station: 'Izgara',
    dishes: [
      dish('Adana kebap', 640, 'Zırhla çekilmiş acılı kuzu kıyması; köz biber, domates ve lavaşla.', ['gluten'], 720, portions, sides),
      dish('Urfa kebap', 640, 'Acısız kuzu kıyması; sumaklı soğan ve lavaşla.', ['gluten'], 710, portions, sides),
      dish('İskender', 720, 'Pide üstünde yaprak döner, domates sosu, kızgın tereyağı ve yoğurt.', ['gluten', 'milk'], 940, portions),
      dish('Beyti sarma', 760, 'Lavaşa sarılı sarımsaklı kebap, yoğurt ve tereyağıyla.', ['gluten', 'milk'], 910, portions),
      dish('Ali Nazik', 790, 'Yoğurtlu köz patlıcan üstünde kuşbaşı kuzu.', ['milk'], 690, portions),
      dish('Patlıcan kebabı', 740, 'Şişte, bir patlıcan bir köfte.', ['gluten'], 680, portions, sides),
      dish('Fıstıklı kebap', 780, 'Antep fıstıklı kuzu kıyması.', ['gluten', 'nuts'], 820, portions, sides),
      dish('Yoğurtlu kebap', 720, 'Kızarmış pide ve yoğurt üstünde, domates sosuyla.', ['gluten', 'milk'], 880, portions),
      dish('Domatesli kebap', 680, 'Közlenmiş domates yatağında.', ['gluten'], 690, portions, sides),
      dish('Karışık kebap tepsisi (2 kişilik)', 1950, 'Adana, kuzu şiş, pirzola, kanat ve fındık lahmacun.', ['gluten', 'milk'], 2100),
    ],
  },
  {
    name: 'Izgaralar',
    serving: 'main',
    station: 'Izgara',
    dishes: [
      dish('Izgara köfte', 560, 'Altı adet dana köfte, pilav ve köz biberle.', ['gluten', 'eggs'], 680, portions, sides),
      dish('Tavuk şiş', 480, 'Yoğurt ve salçayla terbiye edilmiş but.', ['milk', 'gluten'], 540, portions, sides),
      dish('Kuzu şiş', 820, 'Kuzu but, meşe kömüründe.', ['gluten'], 620, portions, sides),
      dish('Tavuk kanat', 500, 'Acı soslu, sekiz adet.', ['milk'], 690, portions, sides),
      dish('Ciğer şiş', 620, 'Kuzu ciğeri, kimyon ve sumaklı soğanla.', ['gluten'], 560, portions),
      dish('Kuzu pirzola', 1090, 'Dört kalem, kekikli.', [], 740, doneness, sides),
      dish('Çöp şiş', 740, 'Sekiz şiş, lavaş üstünde.', ['gluten'], 600, portions),
      dish('Kaşarlı köfte', 610, 'İçi kaşarlı dana köfte, patatesle.', ['gluten', 'milk', 'eggs'], 790, portions, sides),
      dish('Küşleme', 1150, 'Kuzunun en yumuşak yeri, yalnızca tuzla.', [], 520, doneness),
      dish('Dana antrikot', 1250, '250 gram, ızgara sebzeyle.', ['milk'], 760, doneness, sides),
      dish('Izgara levrek', 780, 'Bütün balık; roka, soğan ve limonla.', ['fish'], 430),
      dish('Sebze ızgara', 380, 'Patlıcan, kabak, mantar ve biber.', [], 210),
    ],
  },
  {
    name: 'Pide ve lahmacun',
    serving: 'main',
    station: 'Izgara',
    dishes: [
      dish('Lahmacun', 210, 'İnce hamur; maydanoz ve limonla.', ['gluten'], 310, heat),
      dish('Kuşbaşılı pide', 540, 'Dana kuşbaşı, domates ve biber.', ['gluten', 'milk'], 780, portions, toppings),
      dish('Kıymalı pide', 460, 'Kenarı tereyağlı, taş fırından.', ['gluten', 'milk'], 760, portions, toppings),
      dish('Kaşarlı pide', 420, 'Bol taze kaşarla.', ['gluten', 'milk'], 810, portions),
      dish('Karışık pide', 580, 'Kuşbaşı, sucuk, kıyma ve kaşar.', ['gluten', 'milk'], 920, portions, toppings),
      dish('Sucuklu pide', 490, 'Afyon sucuğu ve kaşar.', ['gluten', 'milk'], 890, portions, toppings),
      dish('Cevizli lahmacun', 250, 'Antep usulü, nar ekşili.', ['gluten', 'nuts'], 370, heat),
      dish('Ispanaklı pide', 400, 'Ispanak, soğan ve beyaz peynir.', ['gluten', 'milk'], 620, portions, toppings),
    ],
  },
  {
    name: 'Dürümler',
    serving: 'main',
    station: 'Izgara',
    dishes: [
      dish('Adana dürüm', 420, 'Tek şiş; soğan, domates ve maydanozla.', ['gluten'], 610, wrapping),
      dish('Tavuk dürüm', 330, 'Tavuk şiş, marul ve domatesle.', ['gluten', 'milk'], 520, wrapping),
      dish('Et döner dürüm', 460, '100 gram yaprak döner, patates ve turşuyla.', ['gluten', 'milk'], 650, wrapping),
      dish('Urfa dürüm', 420, 'Tek şiş, acısız.', ['gluten'], 600, wrapping),
      dish('Ciğer dürüm', 410, 'Kuzu ciğeri, kimyon ve soğanla.', ['gluten'], 540, wrapping),
    ],
  },
  {
    name: 'Tencere ve tava',
    serving: 'main',
    station: 'Izgara',
    dishes: [
      dish('Kayseri mantısı', 460, 'Sarımsaklı yoğurt ve naneli tereyağıyla.', ['gluten', 'milk', 'eggs'], 690, portions, maybeOneOf('Yoğurt', { Sarımsaksız: 0, Yoğurtsuz: 0 })),
      dish('Sac kavurma', 780, 'Kuzu eti, biber ve domates; sacında gelir.', ['milk'], 730, heat),
      dish('Kuzu tandır', 940, 'Altı saat pişmiş kuzu kol, iç pilavla.', ['milk', 'nuts'], 860, portions),
      dish('Hünkârbeğendi', 790, 'Beğendi üstünde kuzu yahni.', ['gluten', 'milk'], 740),
      dish('Etli kuru fasulye', 360, 'İspir fasulyesi, güveçte.', ['milk'], 470, portions),
      dish('Pirinç pilavı', 140, 'Tereyağlı ve şehriyeli.', ['gluten', 'milk'], 330),
    ],
  },
];
