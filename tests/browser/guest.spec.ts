import { MINUTE_MS } from '@garson/domain';
import { ApprovalsPage } from './pages/approvals';
import { FloorPage } from './pages/floor';
import { GuestPage } from './pages/guest';
import { KitchenPage } from './pages/kitchen';
import { PanelPage } from './pages/panel';
import { expect, signIn, TABLET, test } from './support/fixtures';
import { faultsOn } from './sweep/inspect';

const SMALL_PHONE = { viewport: { width: 360, height: 740 } };

test("check 5: approving a guest's order clears the bell and puts its lines on the kitchen display", async ({
  guest,
  device,
}) => {
  const [phone, waiter, cook] = await Promise.all([guest('T2'), device('garson'), device('mutfak', TABLET)]);
  const floor = new FloorPage(waiter);
  const kitchen = new KitchenPage(cook);
  await kitchen.choose('Izgara');

  await phone.item('İskender').click();
  await phone.sheet.getByRole('radio', { name: 'Yarım' }).check();
  await phone.sheet.getByLabel('Notunuz').fill('<b>az yağlı</b>');
  await phone.sheet.getByRole('button', { name: 'Ekle' }).click();
  await phone.order('Adana', 'Adana');
  await expect(phone.latest).toContainText('Onay bekliyor');
  await expect(floor.tile('T2')).toHaveAccessibleName('T2, Boş, 1 onay bekliyor');
  await expect(kitchen.card('T2')).toBeHidden();

  const table = await floor.open('T2');
  await new ApprovalsPage(waiter).approve('T2');
  await expect(kitchen.line('T2', 'Adana')).toHaveAccessibleName(/^2× Adana/);
  await expect(kitchen.line('T2', 'İskender')).toContainText('<b>az yağlı</b>');
  await table.back();
  await expect(floor.tile('T2')).toHaveAccessibleName(/^T2, Dolu, ₺650,00, [^,]+, Ali$/);

  await expect(phone.latest).toContainText('Onaylandı');
  await kitchen.line('T2', 'Adana').click();
  await expect(phone.latest).toContainText('Hazırlanıyor');
  await kitchen.ready('T2');
  await expect(phone.latest).toContainText(/Hazır$/);
});

test('check 6: rejecting is blocked until a reason is chosen, which only that guest is shown', async ({
  restaurant,
  guest,
  device,
}) => {
  const [phone, neighbour, waiter] = await Promise.all([guest('T2'), guest('T2'), device('garson', SMALL_PHONE)]);
  const approvals = new ApprovalsPage(waiter);
  await phone.order('Künefe');

  await new FloorPage(waiter).tab('Onaylar, 1 bekleyen').click();
  await expect(approvals.order('T2')).toContainText('Künefe');
  expect(await faultsOn(waiter)).toEqual([]);
  await approvals.order('T2').getByRole('button', { name: 'Reddet' }).click();
  const confirm = approvals.sheet.getByRole('button', { name: 'Siparişi reddet' });
  await expect(confirm).toBeDisabled();
  expect((await restaurant.onFloor('T2')).pendingApprovals).toBe(1);
  await approvals.sheet.getByRole('radio', { name: 'Mutfak kapandı' }).click();
  await confirm.click();
  await expect(waiter.getByText('Onay bekleyen sipariş yok')).toBeVisible();

  await phone.page.reload();
  await phone.latest.click();
  await expect(phone.orders).toHaveText([/Reddedildi.*Mutfak kapandı.*Künefe/]);
  await expect(neighbour.item('Künefe')).toBeVisible();
  await expect(neighbour.latest).toBeHidden();
  await phone.button('Sepete geri koy').click();
  await expect(phone.button('Siparişi gönder')).toContainText('₺150,00');
});

test('a guest who asks for the bill turns the table orange, and sees it handled', async ({
  restaurant,
  guest,
  device,
}) => {
  await restaurant.order('T1', 'Adana');
  const [phone, waiter] = await Promise.all([guest('T1'), device('garson', SMALL_PHONE)]);
  const floor = new FloorPage(waiter);
  await phone.button('Hesap iste').click();
  await expect(phone.button('Hesap istendi')).toBeDisabled();
  await expect(floor.tile('T1')).toHaveAccessibleName(/^T1, Hesap istendi, .*1 çağrı$/);
  await expect(floor.tile('T1')).toHaveCSS('background-color', 'rgb(255, 227, 196)');

  await floor.tab('Çağrılar, 1 bekleyen').click();
  expect(await faultsOn(waiter)).toEqual([]);
  await new ApprovalsPage(waiter).handle('T1', 'Hesap');
  await expect(phone.button('Hesap iste')).toBeEnabled();
});

test('a cart outlives a reload and a changed menu, and an order that expires says so', async ({
  restaurant,
  guest,
}) => {
  const phone = await guest('T2', SMALL_PHONE);
  await phone.add('Adana', 'Künefe', 'Çay');
  await phone.page.reload();
  await phone.openCart();

  await restaurant.mutfak.call('items.setSoldOut', { itemId: restaurant.item('Künefe').id, soldOut: true });
  await restaurant.mudur.call('items.update', { itemId: restaurant.item('Adana').id, price: 220_00 });
  await expect(phone.sheet.getByRole('listitem').getByRole('alert')).toHaveText([
    'Adana için fiyat değişti: şimdi ₺220,00.',
    'Künefe tükendi.',
  ]);
  await expect(phone.button('Siparişi gönder')).toBeDisabled();
  expect(await faultsOn(phone.page)).toEqual([]);
  await phone.button('Yeni fiyatı kabul et').click();
  await phone.button('Sepetten çıkar').click();
  await phone.send();
  await expect(phone.orders).toHaveText([/Onay bekliyor.*Toplam ₺240,00/]);

  restaurant.clock.advance(15 * MINUTE_MS);
  await restaurant.backend.sweep();
  await expect(phone.orders).toHaveText([/Reddedildi.*Zamanında yanıtlanamadı/]);
  expect(await faultsOn(phone.page)).toEqual([]);
});

test('on a poor signal, sending again makes one order, and a lost reply mends itself', async ({
  restaurant,
  guest,
}) => {
  const phone = await guest('T2');
  await phone.add('Adana');
  await phone.openCart();
  await phone.page.route('**/guest.order', (route) => route.abort(), { times: 1 });
  await phone.button('Siparişi gönder').click();
  await expect(phone.sheet.getByRole('alert')).toContainText('Yanıt alınamadı');

  await phone.page.reload();
  await phone.openCart();
  await expect(phone.button('Adana: artır')).toBeDisabled();
  await phone.page.route('**/guest.order', async (route) => {
    await route.fetch();
    await route.fetch();
    await route.abort();
  });
  await phone.button('Yeniden gönder').click();
  await expect(phone.orders).toHaveText([/Onay bekliyor.*Adana/]);
  await phone.page.unrouteAll({ behavior: 'wait' });
  expect((await restaurant.onFloor('T2')).pendingApprovals).toBe(1);
});

test('the menu is searchable, honest about what is not entered, and asks nothing of anyone else', async ({
  restaurant,
  server,
  page,
}) => {
  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  await page.setViewportSize(SMALL_PHONE.viewport);
  // What a page on plain http goes without, and a browser that blocks cookies.
  await page.addInitScript(() => {
    Reflect.deleteProperty(Crypto.prototype, 'randomUUID');
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Denied', 'SecurityError');
      },
    });
  });
  await page.goto(`${server.url}/m/${restaurant.table('T2').token}`);
  const phone = new GuestPage(page);
  await expect(phone.item('Rakı')).toContainText('Garsondan isteyin');
  await expect(phone.button('Ekle: Rakı')).toBeHidden();
  expect(await faultsOn(page)).toEqual([]);

  const lastCategory = page.getByRole('navigation').getByRole('button').last();
  await lastCategory.click();
  await expect(lastCategory).toHaveAttribute('aria-current', 'true');

  await phone.button('Menüde ara').click();
  await page.getByRole('searchbox').fill('cig kofte');
  await expect(page.getByRole('listitem')).toHaveText([/^Çiğ köfte/]);
  await phone.item('Çiğ köfte').click();
  await expect(phone.sheet.getByRole('definition')).toHaveText(Array(4).fill(/^Belirtilmemiş/));
  expect(await faultsOn(page)).toEqual([]);
  await page.keyboard.press('Escape');

  await phone.order('Çiğ köfte');
  await expect(phone.latest).toContainText('Onay bekliyor');
  expect(asked.filter((url) => !url.startsWith(server.url) && !url.startsWith('data:'))).toEqual([]);
});

test("the panel prints cards and prices, pauses orders, and renews a table's code", async ({ server, guest, page }) => {
  const phone = await guest('T2');
  const panel = new PanelPage(page);
  await page.goto(`${server.url}/panel/`);
  await signIn(page, 'mudur');
  await panel.open('QR menü');
  const codes = page.getByRole('img', { name: /için QR kod$/ });
  await expect(codes).toHaveCount(6);
  await expect(page.getByText('Bu kodlar misafirin telefonunda açılmaz')).toBeVisible();

  await phone.page.getByText('Fiyatlara KDV dahildir').scrollIntoViewIfNeeded();
  await panel.button('Siparişleri durdur').click();
  await expect(phone.page.getByText('Şu anda QR ile sipariş alınmıyor')).toBeInViewport();
  await expect(phone.item('Adana')).toBeVisible();
  await expect(phone.button('Ekle: Adana')).toBeHidden();
  await panel.button('Siparişleri aç').click();
  await expect(phone.button('Ekle: Adana')).toBeVisible();

  const drawn = codes.nth(1).locator('path');
  const before = await drawn.getAttribute('d');
  await panel.button('Kodu yenile: T2').click();
  await panel.dialog('Kodu yenile').getByRole('button', { name: 'Kodu yenile' }).click();
  await expect(phone.page.getByText('Bu QR kod artık geçerli değil')).toBeVisible();
  await expect(drawn).not.toHaveAttribute('d', before);

  await page.evaluate(() => Object.assign(window, { print() {} }));
  await panel.button('Kartı yazdır: T2').click();
  await page.emulateMedia({ media: 'print' });
  await expect(codes).toHaveAccessibleName('T2 için QR kod');
  await expect(page.getByRole('button').or(page.getByRole('banner'))).toHaveCount(0);

  await page.emulateMedia({ media: 'screen' });
  await page.getByRole('tab', { name: 'Fiyat listesi' }).click();
  const entry = (name) => page.getByRole('article').getByRole('listitem').filter({ hasText: name });
  await expect(entry('İskender')).toHaveText(/₺400,00.*Yarım .₺150,00.*Bir buçuk \+₺200,00.*Alerjenler: Gluten, Süt/);
  await expect(entry('Rakı')).toContainText('Alerjenleri garsona sorun · Alkol içerir');
});
