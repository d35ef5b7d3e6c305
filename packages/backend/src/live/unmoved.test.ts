import { operations } from '@garson/contract';
import { expect, test, vi } from 'vitest';
import { record, restaurant } from '../testing/vitest';

test('no command changes a query that is said to be unmoved by it', async () => {
  const r = await restaurant();
  const { branchId } = r;
  const stationId = r.station('Izgara').id;
  await r.patron.call('printers.createPreview', {
    branchId,
    name: 'Izgara',
    printsBills: true,
    stationIds: [stationId],
  });
  const { billId } = await r.order('T1', 'Adana');
  await r.guestOrder('T1', 'Pilav');
  await r.guestRequest('T1', 'bill');
  const bill = () => r.kasiyer.call('bills.get', { billId });
  const commands = {
    'orders.create': () => r.order('T1', 'Adana'),
    'kds.setStatus': async () =>
      r.mutfak.call('kds.setStatus', { lineIds: [(await bill()).lines[0].id], status: 'ready' }),
    'bills.pay': async () => r.kasiyer.call('bills.pay', { billId, method: 'card', amount: (await bill()).remaining }),
  };
  const claimed = Object.values(operations).flatMap(({ unmovedBy = [] }) => unmovedBy);
  expect(new Set(claimed)).toEqual(new Set(Object.keys(commands)));

  for (const [command, run] of Object.entries(commands)) {
    const queries = Object.keys(operations).filter((name) => operations[name].unmovedBy?.includes(command));
    const ask = () => Promise.all(queries.map((name) => r.patron.call(name, { branchId, stationId })));
    const before = await ask();
    await run();
    expect(await ask(), command).toEqual(before);
  }
});

test('a payment does not have the kitchen’s cards read again, at once or on catching up', async () => {
  const r = await restaurant();
  const cards = record(r.mutfak, 'kds.pass', { branchId: r.branchId });
  const { billId } = await r.order('T1', 'Adana');
  await expect.poll(() => cards.latest?.tickets).toHaveLength(1);

  const reads = vi.spyOn(r.backend.core.database, 'read');
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 1_00 });
  await r.backend.catchUp();
  await r.order('T2', 'Adana');
  await expect.poll(() => cards.latest?.tickets).toHaveLength(2);
  expect(reads).toHaveBeenCalledTimes(1);
});
