import { LIMITS } from '@garson/domain';

export const orderText = {
  title: 'Sipariş',
  search: 'Ürün ara',
  bestSellers: 'Çok satanlar',
  soldOut: 'Tükendi',
  inCart: (count: number): string => `sepette ${count}`,
  details: (name: string): string => `Alerjenler ve seçenekler: ${name}`,
  emptyMenu: 'Menüde ürün yok',
  emptyMenuDetail: 'Ürünleri web panelinden ekleyin.',
  noMatch: 'Ürün bulunamadı',
  noMatchDetail: 'Adının bir kısmını yazmayı deneyin.',
  course: (course: number): string => `${course}. servis`,
  sheet: {
    add: 'Sepete ekle',
    remove: 'Sepetten çıkar',
    qty: 'Adet',
    note: 'Not',
    course: 'Servis sırası',
    hold: 'Marş verilene kadar beklet',
    dropped: 'Yazdığınız not kaydedilmedi.',
    rule: (min: number, max: number): string => {
      if (min === 0) return max === 1 ? 'İsteğe bağlı' : `En çok ${max} seçim`;
      return min === max ? `Zorunlu, ${min} seçim` : `Zorunlu, ${min}–${max} seçim`;
    },
  },
  facts: {
    allergens: (names: string[]): string => `Alerjenler: ${names.join(', ')}`,
    noAllergens: 'Alerjen içermez',
    unknownAllergens: 'Alerjen bilgisi girilmemiş, mutfağa sorun',
    alcohol: 'Alkol içerir',
    pork: 'Domuz ürünü içerir',
    calories: (kcal: number): string => `${kcal} kcal`,
    ingredients: (list: string): string => `İçindekiler: ${list}`,
  },
  partyLeft: {
    title: 'Sipariş hangi masaya?',
    moved: (to: string): string => `Bu siparişe başladığınızda masada olan müşteriler ${to} masasına geçti.`,
    gone: 'Bu siparişe başladığınızda masada olan müşterilerin hesabı kapandı ya da başka bir masayla birleşti.',
    sendTo: (table: string): string => `${table} için gönder`,
  },
  cart: {
    title: 'Sepet',
    open: (count: number): string => `Sepet (${count})`,
    unsent: 'Sepet, henüz gönderilmedi',
    empty: 'Sepet boş',
    edit: (name: string): string => `Düzenle: ${name}`,
    hold: 'Beklet',
    send: 'Gönder',
    offMenu: (name: string): string => `${name} artık menüde yok.`,
    removed: (name: string): string => `${name} sepetten çıkarıldı`,
    mendFirst: (problem: string): string => `${problem} Sepetteki satırı düzeltin.`,
    tooLong: `Bir siparişte en çok ${LIMITS.linesPerOrder} satır olabilir. Birkaç satırı çıkarıp ayrı gönderin.`,
    notSaved: 'Sipariş bu cihaza kaydedilemedi ve gönderilmedi. Sepet duruyor; cihazda yer açıp tekrar deneyin.',
  },
};
