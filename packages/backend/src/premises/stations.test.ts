import { expect, test } from 'vitest';
import { addPrinter } from '../testing';
import { record, restaurant } from '../testing/vitest';

const addPrinterAt = (r, station) =>
  addPrinter(r, { name: 'Ocak yazıcısı', printsBills: false, stationIds: [r.station(station).id] });

test('stations are added, renamed, ordered and removed on the menu that a cook has open', async () => {
  const r = await restaurant();
  const { branchId, mudur } = r;
  const menu = record(r.mutfak, 'menu.get', { branchId });
  const { stationId } = await mudur.call('stations.create', { branchId, name: 'Tatlı' });
  await expect(mudur.call('stations.update', { stationId, name: 'ızgara' })).rejects.toThrow('istasyon zaten var');
  await mudur.call('stations.update', { stationId, name: 'Tatlıhane' });
  await mudur.call('stations.reorder', { branchId, stationIds: [stationId, r.station('Bar').id] });
  await mudur.call('stations.remove', { stationId: r.station('Soğuk').id, toStationId: stationId });

  await expect
    .poll(() => menu.latest?.stations.map(({ name }) => name))
    .toEqual(['Tatlıhane', 'Bar', 'Izgara', 'Fırın']);
  await r.order('T1', 'Künefe');
  expect((await r.mutfak.call('kds.tickets', { stationId })).tickets).toMatchObject([{ lines: [{ name: 'Künefe' }] }]);
});

test('a station in use stays, and the refusal says what uses it', async () => {
  const r = await restaurant();
  const remove = (name, to?) =>
    r.mudur.call('stations.remove', { stationId: r.station(name).id, toStationId: to && r.station(to).id });
  await expect(remove('Izgara')).rejects.toThrow('Izgara istasyonunda 4 ürün hazırlanıyor.');
  await expect(remove('Izgara', 'Izgara')).rejects.toThrow('başka bir istasyon seçin');
  await expect(remove('Izgara', 'Fırın')).rejects.toThrow('Fırın istasyonunun yazıcısı yok');

  await r.order('T1', 'Adana');
  await expect(remove('Izgara', 'Bar')).rejects.toThrow('Izgara ekranında 1 açık sipariş var.');
  await r.nobody.call('guest.order', { tableToken: r.table('T2').token, lines: r.lines('Çay') });
  await expect(remove('Bar', 'Izgara')).rejects.toThrow('onay bekleyen bir QR siparişi var');
  await addPrinterAt(r, 'Soğuk');
  await expect(remove('Soğuk', 'Izgara')).rejects.toThrow('Soğuk fişlerini Ocak yazıcısı basıyor.');
});

test('items cannot be handed to another branch’s station', async () => {
  const r = await restaurant();
  const { stations } = await r.patron.call('stations.list', { branchId: r.otherBranchId });
  const input = { stationId: r.station('Bar').id, toStationId: stations[0].id };
  await expect(r.patron.call('stations.remove', input)).rejects.toMatchObject({ code: 'notFound' });
});

test('a screen is given up only for a printer, and once its cards are done', async () => {
  const r = await restaurant();
  const stationId = r.station('Izgara').id;
  const giveUp = () => r.mudur.call('stations.update', { stationId, hasScreen: false });
  await expect(giveUp()).rejects.toThrow('siparişleri kimse görmez');
  await addPrinterAt(r, 'Izgara');
  await r.order('T1', 'Adana');
  await expect(giveUp()).rejects.toThrow('1 açık sipariş var');

  const [{ lines }] = (await r.mutfak.call('kds.tickets', { stationId })).tickets;
  await r.mutfak.call('kds.setStatus', { lineIds: [lines[0].id], status: 'ready' });
  await giveUp();
  expect((await r.mudur.call('stations.list', { branchId: r.branchId })).stations[0]).toEqual({
    id: stationId,
    name: 'Izgara',
    hasScreen: false,
    itemCount: 4,
    printerNames: ['Ocak yazıcısı'],
  });
});
