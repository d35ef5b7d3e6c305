import { expect, test } from 'vitest';
import { record, restaurant } from '../testing/vitest';

const inIstanbul = (time) => Date.parse(`2027-01-${time}:00+03:00`);

async function sellAt(r, time) {
  r.clock.now = inIstanbul(time);
  const { billId } = await r.order('T1', 'Su');
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 10_00 });
}

async function netByDay(r) {
  const { byDay } = await r.mudur.call('reports.range', { branchId: r.branchId, from: '2027-01-08', to: '2027-01-10' });
  return byDay.map(({ net }) => net);
}

test('settings reach a waiter’s open app, and the audit trail names only what changed', async () => {
  const r = await restaurant();
  const { branchId } = r;
  const session = record(r.garson, 'session.get', {});
  const changes = { dayStartMinutes: 6 * 60 + 30, idleLockSeconds: 60, quickNotes: ['Tuzsuz'] };
  await r.mudur.call('branches.update', { branchId, ...changes, qrOrdering: true, qrAlcohol: true });
  await r.mudur.call('branches.update', { branchId });
  await r.patron.call('business.update', { name: 'Yeni Lokanta' });

  await expect.poll(() => session.latest).toMatchObject({ business: { name: 'Yeni Lokanta' }, branches: [changes] });
  expect(session.latest.branches[0].mealCardBrands).toContain('Multinet');
  const { entries } = await r.mudur.call('audit.list', { branchId, from: '2027-01-08', to: '2027-01-08' });
  expect(entries.map(({ detail }) => detail)).toEqual([
    'İşletme adı: Deneme Lokantası → Yeni Lokanta',
    'İş günü başlangıcı: 06:30; Ekran kilidi: 60 sn; QR ile alkol: açık; Hazır notlar: Tuzsuz',
  ]);
});

test('a new day start leaves past days as they were reported, and counts from then on', async () => {
  const r = await restaurant();
  await sellAt(r, '09T03:00');
  r.clock.now = inIstanbul('09T14:00');
  await r.mudur.call('branches.update', { branchId: r.branchId, dayStartMinutes: 0 });
  expect(await netByDay(r)).toEqual([10_00, 0, 0]);
  await sellAt(r, '10T03:00');
  expect(await netByDay(r)).toEqual([10_00, 0, 10_00]);
});

test.each([
  ['back into a finished day', '09T05:30', 7 * 60, '07:00'],
  ['on in the middle of a service', '09T02:00', 0, '05:00'],
])('a new day start may not move today %s', async (_, time, dayStartMinutes, allowedAt) => {
  const r = await restaurant();
  const change = (branchId) => r.patron.call('branches.update', { branchId, dayStartMinutes });
  await sellAt(r, time);
  await expect(change(r.branchId)).rejects.toThrow(`Saat ${allowedAt} olduktan sonra yeniden deneyin.`);
  // This branch has never sold anything.
  await change(r.otherBranchId);

  r.clock.now = inIstanbul(`09T${allowedAt}`);
  await change(r.branchId);
  expect(await r.garson.call('session.today', { branchId: r.branchId })).toEqual({ date: '2027-01-09' });
});

test('a new time zone must exist, and waits until it agrees on today’s date', async () => {
  const r = await restaurant();
  const move = (timezone) => r.patron.call('business.update', { timezone });
  await expect(move('Europe/Ankara')).rejects.toThrow('Böyle bir saat dilimi yok.');
  await sellAt(r, '09T05:30');
  await expect(move('Europe/Berlin')).rejects.toThrow('Saat 07:00 olduktan sonra');

  r.clock.now = inIstanbul('09T07:00');
  await move('europe/berlin');
  const { business } = await r.garson.call('session.get', {});
  expect(business).toMatchObject({ timezone: 'Europe/Berlin', utcOffsetMinutes: 60 });
  expect(await netByDay(r)).toEqual([0, 10_00, 0]);
});
