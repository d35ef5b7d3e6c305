import type { BackupFault, BackupReason, BackupState } from '@garson/domain';

const states: Record<BackupState, string> = {
  ok: 'Yedekler düzenli alınıyor',
  pending: 'Yedek alınıyor',
  stale: 'Yedekler gecikti',
  failed: 'Yedek alınamıyor',
  external: 'Yedekleri sunucu yöneticiniz alır',
};

const faults: Record<BackupFault, string> = {
  diskFull: 'Sunucunun diskinde yer kalmadı. Yer açın; disk tümüyle dolarsa sipariş de alınamaz.',
  unwritable: 'Sunucu yedek klasörüne yazamıyor. Diskin takılı, klasörün de yazılabilir olduğuna bakın.',
  damaged: 'Veritabanı hasarlı görünüyor. Sunucuyu kuran kişiye hemen haber verin.',
  unknown: 'Sunucuyu kuran kişiye haber verin; nedeni sunucunun günlüğünde yazıyor.',
};

const reasons: Record<BackupReason, string> = {
  hourly: 'Saatlik',
  manual: 'Elle alındı',
  'before-upgrade': 'Güncellemeden önce',
  'before-restore': 'Geri yüklemeden önce',
  'before-move': 'Taşımadan önce',
};

export const backupsText = {
  title: 'Yedekler',
  states,
  faults,
  reasons,
  hourly: 'Satışlar, menü, fotoğraflar ve personel her saat kendiliğinden yedeklenir.',
  stale: 'İki saattir yeni yedek yok. Sunucuyu yeniden başlatın; düzelmezse kuran kişiye haber verin.',
  external: 'Bu sunucu verileri PostgreSQL’de tutuyor ve kendisi yedek almıyor. Yedek alındığını yöneticinize sorun.',
  last: (when: string): string => `Son yedek: ${when}`,
  never: 'Henüz hiç yedek alınmadı.',
  show: 'Yedeklere bak',
  copies: 'Saklanan yedekler',
  takenAt: 'Zaman',
  reason: 'Tür',
  size: 'Boyut',
  megabytes: (bytes: number): string =>
    `${Math.max(bytes / 1_000_000, 0.1)
      .toFixed(1)
      .replace('.', ',')}\u00a0MB`,
  advice: 'Bilmeniz gerekenler',
  elsewhere: 'Başka bir yere de kopyalayın',
  elsewhereDetail:
    'Yedekler sunucunun veri klasöründeki “backups” klasöründe durur. Bilgisayar bozulur ya da çalınırsa onlar da gider; bu klasörü düzenli olarak başka bir diske kopyalayın.',
  restore: 'Bir yedeğe dönmek',
  restoreDetail:
    'Sunucu bilgisayarında “garson-pos restore” komutunu çalıştırın. Yedekten sonraki satışlar geri alınır; şimdiki veriler ayrı bir dosyada saklanır.',
};
