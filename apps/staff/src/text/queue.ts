export const queueText = {
  title: 'Bekleyen siparişler',
  empty: 'Bekleyen sipariş yok',
  emptyDetail: 'Bu cihazda alınan her sipariş mutfağa iletildi.',
  notDelivered: 'Mutfağa iletilmedi',
  refused: 'Reddedildi',
  willSend: 'Bağlantı gelince kendiliğinden gönderilir.',
  stranded: (author: string): string =>
    `${author} giriş yapınca gönderilir. Bir müdür de gönderebilir ya da silebilir.`,
  unproven: (author: string): string =>
    `Alındığı sırada girilen PIN doğrulanmadı. ${author} ya da bir müdür, Bekleyen siparişler’den gönderebilir.`,
  retryAll: 'Şimdi dene',
  send: 'Gönder',
  edit: 'Masada düzenle',
  discard: 'Sil',
  of: (action: string, table: string): string => `${action}: ${table}`,
  discardTitle: 'Sipariş silinsin mi?',
  discardRefused: 'Bu sipariş mutfağa gitmedi ve gitmeyecek.',
  discardUnknown:
    'Bu sipariş bir daha gönderilmeyecek. Daha önce sunucuya ulaşmış olabilir; yeniden girmeden önce masaya bakın.',
  failed: 'Cihaza kaydedilemedi. Tekrar deneyin.',
};
