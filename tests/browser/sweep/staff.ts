import { TablePage } from '../pages/table';
import { signIn } from '../support/fixtures';
import { LONG_NAME, runOutOfPaper } from './scene';
import type { Tour } from './tour';

const radio = ({ page }: Tour, name: string) => page.getByRole('radio', { name, exact: true });
const tab = ({ page }: Tour, name: string) => page.getByRole('tab', { name });

async function ordering(tour: Tour) {
  const table = new TablePage(tour.page);
  await tour.see('floor', tour.button(/^T1, /));
  await tour.peek('new gel-al', 'Yeni gel-al');
  await tour.tap(/^T3, /);
  await tour.see('free table', 'Henüz sipariş yok');
  const menu = await table.menu();
  await tour.see('menu', menu.search);
  await menu.search.fill('İskender');
  await tour.peek('options', menu.tile('İskender').first());
  await menu.addWith('Künefe', { course: 2, hold: true, note: 'kaymaklı' });
  await menu.add(LONG_NAME);
  if (await tour.button(/^Sepet \(/).isVisible()) {
    await tour.peek('cart', /^Sepet \(/);
    await tour.tap('Geri');
  }
  await tour.see('table with a cart', 'SEPET, HENÜZ GÖNDERİLMEDİ');

  await tour.page.context().setOffline(true);
  await table.send();
  await tour.see('queued order', 'Mutfağa iletilmedi');
  await tour.tap('Geri');
  await tour.see('floor offline', '1 sipariş sırada');
  await tour.tap('Göster');
  await tour.see('queue', tour.button('Şimdi dene'));
}

async function serving(tour: Tour) {
  const more = 'Masa işlemleri';
  await tour.tap(/^T1, /);
  await tour.see('table', '1 ürün hazır');
  await tour.peek('line', new TablePage(tour.page).line('Adana').first());
  await tour.peek('table actions', more);
  await tour.peek('guest count', more, /^Kişi sayısı/);
  await tour.peek('hand over', more, /^Masayı devret/);
  await tour.peek('move table', more, 'Masa taşı');
  await tour.peek('move lines', more, 'Ürün taşı');
  await tour.tap('Geri', /^T2, /);
  await tour.peek('which bill', '2 adisyon');
  await tour.see('table with a QR order', tour.button('Onayla'));
  await tour.tap('Geri', tab(tour, 'Onaylar'));
  await tour.see('approvals', tour.button('Onayla'));
  await tour.peek('rejection', 'Reddet');
  await tour.tap(tab(tour, 'Çağrılar'));
  await tour.see('requests', tour.button(/^İlgilenildi/));
  await tour.tap(tab(tour, 'Masalar'), 'Kullanıcı değiştir');
  await tour.see('lock', tour.button(/Ece/));
  await tour.peek('PIN', /Ece/);
}

async function billing(tour: Tour) {
  await tour.tap(/^T1, /, 'Adisyonu aç');
  await tour.see('bill', tour.button('İndirim'));
  await tour.peek('split', 'Böl');
  await tour.peek('split by item', 'Böl', radio(tour, 'Ürüne göre'));
  await tour.peek('ikram', 'İkram');
  await tour.peek('merge', 'Diğer', 'Adisyon birleştir');
  await tour.peek('void', 'Diğer', 'İptal / zayi');
  await tour.peek('void with a reason', 'Diğer', 'İptal / zayi', 'Tümünü seç: 2× Adana', 'Devam');
  await tour.peek('write-off', 'Diğer', 'Ödenmez');
  await tour.peek('reversal', /^Geri al: /);
  await tour.tap('İndirim', radio(tour, '%20'));
  await tour.see('discount', tour.sheet);
  await tour.tap('İndirimi uygula');
  await tour.see('approval', radio(tour, 'Murat'));
  await tour.tap('Kapat', 'Kapat');
  if (await tour.button('Ödeme al').isVisible()) await tour.tap('Ödeme al');
  await tour.tap(radio(tour, 'Yemek kartı'));
  await tour.see('meal card', radio(tour, 'Multinet'));
  await tour.tap(radio(tour, 'Nakit'));
  await tour.page.getByRole('textbox', { name: 'Alınan nakit' }).fill('99.000');
  await tour.see('cash', 'Para üstü');
  await tour.tap('Ödemeyi onayla');
  await tour.see('change', tour.button('Tamam'));
}

async function managing(tour: Tour) {
  await tour.tap(tab(tour, 'Kasa'));
  await tour.see('till', tour.button(/^T1 /));
  await tour.peek('open shift', 'Vardiya aç');
  await tour.peek('close shift', 'Vardiya kapat: Selin');
  await tour.peek('cash out', /^Kasa çıkışı/);
  await tour.tap('Kapanan adisyonlar');
  await tour.see('closed bills', tour.button(/^T4 /));
  await tour.tap(/^T4 /);
  await tour.see('closed bill', 'Adisyon kapandı');
  await tour.peek('reopening', 'Adisyonu yeniden aç');
  await tour.tap('Geri', 'Önceki gün', /^T3 /);
  await tour.peek('refund', /^İade: /);
  await tour.tap('Geri', 'Geri', 'Raporlar');
  await tour.see('report', 'Net ciro');
  await tour.peek('calendar', /^Gün seç/);
  await tour.tap('Geri', tab(tour, 'Ayarlar'));
  await tour.see('settings', tour.button('Çıkış yap'));
  await tour.peek('new PIN', /^PIN’imi değiştir/);
  await tour.tap('Çıkış yap');
  await tour.see('sign-in', tour.button('Giriş yap'));
  await tour.peek('server address', 'Sunucu adresini değiştir');
  await signIn(tour.page, 'patron', 'yanlış');
  await tour.see('sign-in refused', 'Kullanıcı adı veya şifre hatalı');
}

async function printing(tour: Tour) {
  await tour.see('floor with an unprinted ticket', 'Mutfak fişi çıkmadı');
  await tour.peek('unprinted tickets', 'Göster');
  await tour.tap(/^T3, /);
  await tour.peek('which printer', 'Hesabı yazdır');
  await tour.tap('Geri', tab(tour, 'Ayarlar'));
  await tour.see('printers', tour.button(/^Tekrar dene/));
}

async function cooking(tour: Tour) {
  await tour.see('station picker', radio(tour, 'Izgara'));
  await tour.tap(radio(tour, 'Tüm istasyonlar'));
  await tour.see('kitchen', 'İPTAL');
  await tour.peek('totals', 'Bütün toplamları göster');
  await tour.peek('recall', 'Geri çağır');
  await tour.tap('Tükenenler');
  await tour.see('sold out', 'Tükendi');
  await tour.tap('Geri');
  await tour.page.context().setOffline(true);
  await tour.see('kitchen offline', 'Garsonlara haber verin');
  await tour.tap('Son fişleri göster');
  await tour.see('last cards', 'Bağlantı bekleniyor');
}

/** The screens that a tablet lays out in two panes. */
export async function twoPanes(tour: Tour): Promise<void> {
  await tour.tap(/^T1, /);
  await tour.see('table beside the menu', '1 ürün hazır');
  await tour.tap('Ödeme al');
  await tour.see('bill beside the keypad', tour.page.getByRole('button', { name: 'Ödemeyi onayla', disabled: false }));
  await tour.tap('Geri', 'Geri', tab(tour, 'Kasa'));
  await tour.see('bills beside the shifts', tour.button(/^T1 /));
}

/** Between them, every screen of the staff app and its main sheets, on a phone or a tablet. */
export const STAFF_TOURS = [
  { title: 'ordering', username: 'garson', walk: ordering },
  { title: 'serving', username: 'garson', walk: serving },
  { title: 'billing', username: 'kasiyer', walk: billing },
  { title: 'managing', username: 'patron', walk: managing },
  { title: 'printing', username: 'garson', walk: printing, before: runOutOfPaper },
  { title: 'cooking', username: 'mutfak', walk: cooking },
];
