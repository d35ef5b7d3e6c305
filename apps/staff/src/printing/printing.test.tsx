import { addPrinter } from '@garson/backend/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../testing/renderApp';

test('with no printer set up, nothing nags', async () => {
  const app = await renderApp('garson', { before: (r) => r.order('T1', 'Adana') });
  await press('Ayarlar', 'tab');
  await screen.findByText('Yazıcı tanımlı değil');
  await press('Masalar', 'tab');
  await press(/^T1, /);
  await app.pass(15_000);
  expect(screen.queryByText(/çıkmadı|çevrimdışı/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Hesabı yazdır' })).toBeNull();
});

test('after 60 s without a heartbeat, printing a bill says that the printer is offline', async () => {
  const app = await renderApp('garson', {
    async before(r) {
      await (await addPrinter(r)).poll('ready');
      await r.order('T1', 'Su');
    },
  });
  await press('Ayarlar', 'tab');
  await screen.findByText('Hazır');
  await app.pass(62_000);
  await screen.findByText('Yazıcı çevrimdışı');

  await press('Masalar', 'tab');
  await press(/^T1, /);
  await press('Hesabı yazdır');
  await screen.findByText('Yazıcı çevrimdışı. Fiş sırada bekliyor.');
});

test('the floor shows every ticket that did not print; its own waiter is alerted, and can retry it', async () => {
  const { restaurant: r, alerts } = await renderApp('garson');
  const printer = await act(() => addPrinter(r));
  await act(async () => {
    await r.garson2.call('orders.create', { tableId: r.table('T2').id, lines: r.lines('Pilav') });
    await printer.runOutOfPaper();
  });
  await screen.findByText('Mutfak fişi çıkmadı');

  await act(async () => {
    await r.order('T1', 'Adana');
    await printer.runOutOfPaper();
  });
  await screen.findByText('2 mutfak fişi çıkmadı');
  expect(alerts).toEqual([{ title: 'Mutfak fişi çıkmadı', body: 'T1 · Izgara · Yazdırılamadı: Kâğıt bitti' }]);

  await press('Göster');
  await press('Tekrar dene: T1 · Izgara');
  await waitFor(() => expect(screen.queryByText('T1 · Izgara')).toBeNull());
  expect(await act(() => printer.poll('paperOut'))).toMatchObject({ attempt: 2 });
});
