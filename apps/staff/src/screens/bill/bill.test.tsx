import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../testing/renderApp';

async function atBill(paid?: number) {
  await renderApp('mudur', {
    async before(r) {
      const { billId } = await r.order('T1', { item: 'Adana', qty: 2 }, 'Dürüm', 'Pilav', 'Çay', 'Çay', 'Su');
      if (paid) await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: paid });
    },
  });
  await press(/^T1, /);
  await press('Adisyonu aç');
}

test('a void on a long bill asks for its lines first, and then for the reason', async () => {
  await atBill();
  await press('Diğer');
  await press('İptal / zayi');
  await press('Tümünü seç: 2× Adana');
  expect(screen.queryByLabelText('Neden')).toBeNull();
  await press('Devam');
  await press('Müşteri vazgeçti', 'radio');
  await press('İptal et');
  expect(await screen.findByLabelText('Kalan ₺210,00')).toBeOnTheScreen();
});

test('once something is paid, an equal split divides what remains', async () => {
  await atBill(110_00);
  await press('Böl');
  await press('2 paya böl');
  expect(await screen.findByLabelText('1. pay · Ödendi ₺110,00')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^[23]\. pay ₺250,00$/)).toHaveLength(2);
});

test('a manager sees what an ikram is worth before giving their PIN', async () => {
  await renderApp('kasiyer', { before: async (r) => void (await r.order('T1', { item: 'Pilav', qty: 4 })) });
  await press(/^T1, /);
  await press('Adisyonu aç');
  await press('İkram');
  await press('Pilav: artır');
  await press('İkram et');
  expect(await screen.findByText('₺120,00 · 2× Pilav')).toBeOnTheScreen();
});
