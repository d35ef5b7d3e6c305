// Takes the pictures of docs/kilavuz.md by living through its story: npm run screenshots:guide
import { chromium, expect } from '@playwright/test';
import { findChromium } from '../../scripts/test/chromium.js';
import { BillPage } from './pages/bill';
import { FloorPage } from './pages/floor';
import { GuidePage } from './pages/guide';
import { KitchenPage } from './pages/kitchen';
import { TillPage } from './pages/till';
import { serveEmptyFolder } from './support/empty-install';
import { signIn } from './support/fixtures';
import { settled } from './sweep/inspect';

const PASSWORD = 'yeşil-çınar';
const install = await serveEmptyFolder();
const browser = await chromium.launch({ executablePath: findChromium() });

const newPage = (width, height) =>
  browser.newPage({ viewport: { width, height }, locale: 'tr-TR', reducedMotion: 'reduce', serviceWorkers: 'block' });

async function device(username, width, height) {
  const page = await newPage(width, height);
  await page.goto(install.url);
  await signIn(page, username, PASSWORD, 'cinaralti');
  return page;
}

async function picture(name, page, part = page) {
  await page.mouse.move(0, 0);
  await settled(page);
  await part.screenshot({ path: `docs/images/kilavuz/${name}.png` });
}

async function setUp() {
  const page = await newPage(900, 1100);
  const guide = new GuidePage(page);
  await page.goto(install.link);
  await guide.fill({ 'İşletme adı': 'Çınaraltı Lokantası', Adınız: 'Nermin', 'Kullanıcı adı': 'nermin' });
  await guide.fill({ Şifre: PASSWORD, 'Şifre (tekrar)': PASSWORD });
  await picture('isletme', page, page.getByRole('main'));
  await guide.button('İşletmeyi kur').click();

  await guide.addArea('Salon', 6);
  await guide.addArea('Bahçe', 6);
  await guide.button('Bahçe 6').waitFor();
  await picture('masalar', page, page.getByRole('main'));
  await guide.next();

  await page.getByRole('radio', { name: 'Örnek menüyle başla' }).click();
  await guide.button('Örnek menüyü ekle').click();
  await guide.next();
  await guide.addStaff('Emre', 'Garson', PASSWORD);
  await guide.addStaff('Selin', 'Kasiyer', PASSWORD);
  await guide.addStaff('Hasan', 'Mutfak', PASSWORD);
}

async function serveADay() {
  const cashier = await device('selin', 1024, 720);
  const till = new TillPage(cashier);
  await till.open();
  await till.openShift('500');

  const waiter = await device('emre', 360, 640);
  const floor = new FloorPage(waiter);
  await floor.order('Salon 2', 'Mercimek çorbası', 'Çoban salata');
  await floor.order('Bahçe 3', 'Haydari', 'Humus', 'Sigara böreği');
  const table = await floor.open('Salon 5');
  const menu = await table.menu();
  await menu.add('Ezogelin çorbası', 'Ezogelin çorbası', 'Yayla çorbası');
  await menu.search.clear();
  await menu.search.blur();
  await picture('siparis', waiter);
  await table.send();

  const cook = await device('hasan', 1024, 470);
  const kitchen = new KitchenPage(cook);
  await kitchen.choose('Mutfak');
  await kitchen.line('Salon 2', 'Mercimek çorbası').click();
  await picture('mutfak', cook);

  const tables = new FloorPage(cashier);
  await tables.tab('Masalar').click();
  await (await tables.open('Bahçe 3')).button('Ödeme al').click();
  const bill = new BillPage(cashier);
  await bill.amount.fill('700');
  await expect(bill.button('Ödemeyi onayla')).toBeEnabled();
  await picture('odeme', cashier);
}

try {
  await setUp();
  await serveADay();
} finally {
  await browser.close();
  await install.stop();
}
