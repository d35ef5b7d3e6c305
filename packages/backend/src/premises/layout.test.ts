import { numberedLabels } from '@garson/domain';
import { expect, test } from 'vitest';
import { record, restaurant } from '../testing/vitest';

const labelsIn = (floor) => floor?.areas.map(({ name, tables }) => `${name}: ${tables.map(({ label }) => label)}`);
const layoutOf = async (r) => labelsIn(await r.garson.call('floor.list', { branchId: r.branchId }));

test('every change of layout reaches a floor that is open', async () => {
  const r = await restaurant();
  const { branchId, mudur } = r;
  const floor = record(r.garson, 'floor.list', { branchId });
  const [salonId, gardenId] = [r.table('T1').areaId, r.table('B1').areaId];

  const { areaId, tableIds } = await mudur.call('areas.create', { branchId, name: 'Üst', labels: ['Ü1', 'Ü2'] });
  await mudur.call('tables.create', { areaId, labels: ['Ü3'] });
  await mudur.call('areas.update', { areaId, name: 'Teras' });
  await mudur.call('tables.reorder', { areaId, tableIds: [tableIds[1]] });
  await mudur.call('tables.update', { tableId: r.table('T1').id, label: 'Köşe', areaId });
  await mudur.call('tables.remove', { tableId: r.table('T3').id });
  await mudur.call('areas.remove', { areaId: gardenId });
  await mudur.call('areas.reorder', { branchId, areaIds: [areaId, salonId] });

  await expect.poll(() => labelsIn(floor.latest)).toEqual(['Teras: Ü2,Ü1,Ü3,Köşe', 'Salon: T2,T4']);
});

test('a range with one taken name adds nothing, and a removed table’s name is free again', async () => {
  const r = await restaurant();
  const before = await layoutOf(r);
  const terrace = { branchId: r.branchId, name: 'Teras', labels: numberedLabels('b', 2, 4) };
  await expect(r.mudur.call('areas.create', terrace)).rejects.toThrow('“b2” adında bir masa zaten var.');
  await expect(r.mudur.call('areas.create', { ...terrace, name: 'BAHCE' })).rejects.toThrow('bölge zaten var');
  await expect(r.mudur.call('areas.create', { ...terrace, labels: ['X', 'x'] })).rejects.toThrow('masa zaten var');
  await expect(r.mudur.call('tables.update', { tableId: r.table('T1').id, label: 't2' })).rejects.toThrow('zaten var');
  const tooMany = { ...terrace, labels: numberedLabels('M', 1, 995) };
  await expect(r.mudur.call('areas.create', tooMany)).rejects.toThrow('En çok 1000 masa olabilir.');
  expect(await layoutOf(r)).toEqual(before);

  await r.mudur.call('tables.remove', { tableId: r.table('B2').id });
  await r.mudur.call('areas.create', terrace);
  expect(await layoutOf(r)).toEqual(['Salon: T1,T2,T3,T4', 'Bahçe: B1', 'Teras: b2,b3,b4']);
});

test('a table in use stays, with its area, and the refusal says why', async () => {
  const r = await restaurant();
  const remove = (label) => r.mudur.call('tables.remove', { tableId: r.table(label).id });
  await r.order('T1', 'Su');
  await r.nobody.call('guest.order', { tableToken: r.table('T2').token, lines: r.lines('Çay') });
  await r.nobody.call('guest.request', { tableToken: r.table('T3').token, type: 'water' });

  await expect(remove('T1')).rejects.toThrow('T1 kaldırılamaz: açık adisyonu var.');
  await expect(remove('T2')).rejects.toThrow('T2 kaldırılamaz: onay bekleyen QR siparişi var.');
  await expect(remove('T3')).rejects.toThrow('T3 kaldırılamaz: bekleyen bir çağrısı var.');
  await expect(r.mudur.call('areas.remove', { areaId: r.table('T1').areaId })).rejects.toThrow('T1 kaldırılamaz');
  expect(await layoutOf(r)).toEqual(['Salon: T1,T2,T3,T4', 'Bahçe: B1,B2']);
});

test('a removed table takes no more orders, and its past bills keep its name', async () => {
  const r = await restaurant();
  const { billId } = await r.order('T1', 'Su');
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 10_00 });
  await r.mudur.call('tables.remove', { tableId: r.table('T1').id });

  await expect(r.order('T1', 'Su')).rejects.toMatchObject({ code: 'notFound' });
  const fromQr = r.nobody.call('guest.order', { tableToken: r.table('T1').token, lines: r.lines('Çay') });
  await expect(fromQr).rejects.toMatchObject({ code: 'notFound' });
  expect(await r.kasiyer.call('bills.get', { billId })).toMatchObject({ tableLabel: 'T1' });
});

test('an order and the removal of its table at once never leave a party without a table', async () => {
  const r = await restaurant();
  const outcomes = await Promise.allSettled([
    r.order('T1', 'Su'),
    r.mudur.call('tables.remove', { tableId: r.table('T1').id }),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('renaming a seated table keeps its bill and renames its kitchen card', async () => {
  const r = await restaurant();
  const { billId } = await r.order('T1', 'Adana');
  await r.mudur.call('tables.update', { tableId: r.table('T1').id, label: 'Köşe', areaId: r.table('B1').areaId });
  expect(await r.onFloor('Köşe')).toMatchObject({ openBillIds: [billId] });
  const { tickets } = await r.mutfak.call('kds.tickets', { stationId: r.station('Izgara').id });
  expect(tickets).toMatchObject([{ tableLabel: 'Köşe', movedFrom: null }]);
});

test('nothing crosses into another branch, nor into a removed area', async () => {
  const r = await restaurant();
  const [other] = (await r.patron.call('floor.list', { branchId: r.otherBranchId })).areas;
  const { id: tableId, areaId } = r.table('T1');
  const missing = { code: 'notFound' };
  await expect(r.mudur.call('areas.remove', { areaId: other.id })).rejects.toMatchObject({ code: 'forbidden' });
  await expect(r.patron.call('tables.update', { tableId, areaId: other.id })).rejects.toMatchObject(missing);
  await expect(r.patron.call('tables.reorder', { areaId, tableIds: [other.tables[0].id] })).rejects.toMatchObject(
    missing,
  );

  await r.mudur.call('areas.remove', { areaId });
  await expect(r.mudur.call('tables.create', { areaId, labels: ['X'] })).rejects.toMatchObject(missing);
  await expect(r.mudur.call('tables.update', { tableId: r.table('B1').id, areaId })).rejects.toMatchObject(missing);
});
