import type { Restaurant } from '@garson/backend/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { type App, press, renderApp, type } from '../../testing/renderApp';

/** A cashier at the keypad for T1's bill of ₺120,00, with a float of ₺500,00 unless `shift` is false. */
async function atKeypad({ shift = true, before = async (_: Restaurant, _billId: string) => {} } = {}) {
  let billId = '';
  const app = await renderApp('kasiyer', {
    async before(restaurant) {
      ({ billId } = await restaurant.order('T1', 'Çiğ köfte'));
      const { branchId } = restaurant;
      if (shift) await restaurant.kasiyer.call('shifts.open', { branchId, openingFloat: 500_00 });
      await before(restaurant, billId);
    },
  });
  await openKeypad();
  const payments = async () =>
    (await app.restaurant.patron.call('bills.get', { billId })).payments.map(({ method, amount, change, reference }) =>
      [method, amount, change, reference].filter(Boolean).join(' '),
    );
  return { app, payments };
}

async function openKeypad() {
  await press(/^T1, /);
  await press('Ödeme al');
}

async function pressWhenReady(name: string) {
  await screen.findByRole('button', { name, disabled: false });
  await press(name);
}

const confirm = () => pressWhenReady('Ödemeyi onayla');

async function payByCard(amount: string) {
  await press('Kredi kartı', 'radio');
  await type('Çekilen tutar', amount);
  await confirm();
}

async function loseCardPayment(app: App, network: 'deaf' | 'silent') {
  await screen.findByLabelText('Kalan ₺120,00');
  app.network.state = network;
  await payByCard('50');
}

test('check 9: a card and then cash close the bill, with change', async () => {
  const { payments } = await atKeypad();
  await payByCard('50');
  await screen.findByLabelText('Kalan ₺70,00');
  await press('₺100');
  await confirm();

  await screen.findByText('T1 · Adisyon 1 kapandı');
  expect(screen.getByLabelText('Para üstü ₺30,00')).toBeOnTheScreen();
  await pressWhenReady('Tamam');
  await screen.findByRole('button', { name: /^T1, Boş/ });
  expect(await payments()).toEqual(['card 5000', 'cash 7000 3000']);
});

test('a mistyped amount, too much on a card and a missing brand are each told beside the field', async () => {
  const { payments } = await atKeypad();
  await payByCard('1,234');
  await screen.findByText(/tutar olarak okunamadı/);
  await type('Çekilen tutar', '121');
  await screen.findByText(/kalan tutardan \(₺120,00\) fazlası alınamaz/);
  await press('Yemek kartı', 'radio');
  await type('Çekilen tutar', '20');
  await confirm();
  await screen.findByText('Kartın markasını seçin.');
  expect(await payments()).toEqual([]);

  await press('Multinet', 'radio');
  await confirm();
  await screen.findByLabelText('Kalan ₺100,00');
  expect(await payments()).toEqual(['mealCard 2000 Multinet']);
});

test('cash for one equal part gives change, and leaves the next part whole', async () => {
  const { payments } = await atKeypad({
    before: async ({ kasiyer }, billId) => void (await kasiyer.call('bills.split', { billId, parts: 2 })),
  });
  await press('₺100');
  await confirm();
  await screen.findByText('Nakit ₺60,00 alındı');
  expect(await payments()).toEqual(['cash 6000 4000']);
});

test('cash with no shift opens one on the spot, and is then taken', async () => {
  const { payments } = await atKeypad({ shift: false });
  await confirm();
  await type('Açılış nakdi', '0');
  await press('Vardiyayı aç ve ödemeyi al');
  await screen.findByRole('button', { name: /^T1, Boş/ });
  expect(await payments()).toEqual(['cash 12000']);
});

test('an order that arrives under the cashier’s hand stops the payment until it is seen', async () => {
  const { app } = await atKeypad();
  await screen.findByLabelText('Kalan ₺120,00');
  await act(() => app.restaurant.order('T1', 'Ayran'));

  await screen.findByText('Kalan tutar değişti: ₺120,00 → ₺160,00');
  expect(screen.getByRole('button', { name: 'Ödemeyi onayla' })).toBeDisabled();
  await press('Gördüm');
  expect(screen.getByLabelText('Alınan nakit')).toHaveDisplayValue('160,00');
});

test.each([
  ['reply', 'deaf'],
  ['request', 'silent'],
] as const)('a payment whose %s was lost is recorded once after a restart', async (_, network) => {
  const { app, payments } = await atKeypad();
  await loseCardPayment(app, network);
  await app.restart();

  await screen.findByText('Ödeme kaydedildi');
  expect(await payments()).toEqual(['card 5000']);
});

test('no other payment is taken while one is unsettled, and it is refused if a colleague was quicker', async () => {
  const { app, payments } = await atKeypad();
  await loseCardPayment(app, 'silent');
  await app.pass(20_000);
  await screen.findByText('Ödemenin sonucu bekleniyor');
  expect(screen.queryByRole('button', { name: 'Ödemeyi onayla' })).toBeNull();

  const [billId = ''] = (await app.restaurant.onFloor('T1')).openBillIds;
  await act(() => app.restaurant.kasiyer2.call('bills.pay', { billId, method: 'card', amount: 30_00 }));
  await app.goOnline();
  await waitFor(async () => {
    await app.pass(3_000);
    expect(screen.getByText('Ödeme kaydedilmedi')).toBeOnTheScreen();
  });
  expect(await payments()).toEqual(['card 3000']);
});
