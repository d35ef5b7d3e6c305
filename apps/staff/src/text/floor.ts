import type { TableState } from '@garson/domain';

const states: Record<TableState, string> = { free: 'Boş', occupied: 'Dolu', billRequested: 'Hesap istendi' };

export const floorText = {
  title: 'Masalar',
  states,
  occupancy: (occupied: number, all: number): string => `${occupied}/${all} dolu`,
  duration: (minutes: number): string =>
    minutes < 60 ? `${minutes} dk` : `${Math.floor(minutes / 60)} sa ${minutes % 60} dk`,
  all: 'Tümü',
  mine: 'Masalarım',
  paid: 'Ödendi',
  holding: 'Marş bekliyor',
  unsent: { draft: 'Gönderilmedi', queued: 'Mutfağa iletilmedi', refused: 'Sipariş reddedildi' },
  approvals: (count: number): string => `${count} onay bekliyor`,
  requests: (count: number): string => `${count} çağrı`,
  ready: (count: number): string => `${count} ürün hazır`,
  readyAlert: (place: string): string => `${place}: servise hazır`,
  empty: 'Masa tanımlı değil — web panelinden ekleyin',
  emptyDetail: 'Yönetim panelinde Masalar sayfasını açın. Eklenen masalar burada hemen görünür.',
  noneMine: 'Açık masanız yok',
  noneMineDetail: 'İlk siparişini aldığınız ya da size devredilen masalar burada görünür.',
  showAll: 'Tüm masaları göster',
  takeaway: {
    title: 'Gel-al',
    open: 'Yeni gel-al',
    fresh: 'Yeni',
    unpaid: 'Açık',
    name: 'Müşterinin adı',
    start: 'Siparişe geç',
    nameMissing: 'Siparişi kimin alacağını yazın.',
    nameTaken: 'Bu adla açık bir gel-al var. Adın yanına soyadını ya da bir numara ekleyin.',
  },
  connection: {
    offline: 'Bağlantı yok',
    behind: 'İletilmeyen sipariş var',
    queued: (count: number): string => `${count} sipariş sırada`,
    refused: (count: number): string => `${count} sipariş reddedildi`,
    updatedAt: (time: string): string => `son güncelleme ${time}`,
    show: 'Göster',
  },
};
