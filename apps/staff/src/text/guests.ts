import { REQUEST_NAMES, type RequestType } from '@garson/domain';

const asks: Record<RequestType, string> = { waiter: 'Garson çağırıyor', water: 'Su istiyor', bill: 'Hesap istiyor' };

export const guestsText = {
  justNow: 'az önce',
  ago: (minutes: string): string => `${minutes} önce`,
  approvals: {
    title: 'Onaylar',
    empty: 'Onay bekleyen sipariş yok',
    emptyDetail: 'Misafirlerin QR kodla verdiği siparişler burada görünür.',
    pending: 'QR siparişi',
    slip: (table: string): string => `${table}, onay bekleyen sipariş`,
    alert: (table: string): string => `${table}: yeni QR siparişi`,
    approve: 'Onayla',
    approved: (table: string): string => `${table}: sipariş onaylandı`,
    unavailable: 'Tükendi',
    cannotApprove: 'Tükenen ürün var. Reddedin ya da siparişi masada alın.',
    reject: 'Reddet',
    rejectTitle: (table: string): string => `${table}: siparişi reddet`,
    chooseReason: 'Bir neden seçin. Misafir bu nedeni görür.',
    reason: 'Ret nedeni',
    confirmReject: 'Siparişi reddet',
    rejected: (table: string): string => `${table}: sipariş reddedildi`,
  },
  requests: {
    title: 'Çağrılar',
    empty: 'Bekleyen çağrı yok',
    emptyDetail: 'Misafirler garson, su ya da hesap isteyince burada görünür.',
    asks,
    atTable: (table: string, type: RequestType): string => `${table}: ${asks[type]}`,
    handled: 'İlgilenildi',
    handledOf: (table: string, type: RequestType): string => `İlgilenildi: ${table}, ${REQUEST_NAMES[type]}`,
  },
};
