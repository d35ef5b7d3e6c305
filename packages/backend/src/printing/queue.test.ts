import { DAY_MS, MINUTE_MS } from '@garson/domain';
import { expect, test } from 'vitest';
import { addPrinter } from '../testing';
import { restaurant } from '../testing/vitest';
import { jobsOf, slipsOf } from './testing/printing';

async function ticketWaiting() {
  const r = await restaurant();
  const printer = await addPrinter(r);
  await r.order('T1', 'Adana');
  const jobId = (await jobsOf(r))[0]?.id ?? '';
  const offerTo = async (journalId: string) =>
    (await printer.agent.call('agent.poll', { journalId, states: [] })).printers[0]?.job;
  const unprinted = async () => (await r.garson.call('printJobs.unprinted', { branchId: r.branchId })).jobs;
  return { r, ...printer, jobId, offerTo, unprinted, first: { jobId, attempt: 1, journalId: 'a' } };
}

test('a held poll answers when a job is queued', async () => {
  const r = await restaurant();
  const { agent } = await addPrinter(r);
  const { cursor } = await agent.call('agent.poll', { journalId: 'a', states: [] });
  const held = agent.call('agent.poll', { journalId: 'a', states: [], cursor });
  await r.order('T1', 'Su');
  await r.order('T1', 'Adana');
  expect((await held).printers).toMatchObject([{ job: { attempt: 1, queuedAt: r.clock.now } }]);
});

test('a printer is leased to one agent at a time, and its jobs go in order', async () => {
  const { r, agent, first, offerTo } = await ticketWaiting();
  await r.order('T2', 'Pilav');
  const second = { jobId: (await jobsOf(r))[1]?.id ?? '', attempt: 1, journalId: 'b' };
  expect(await agent.call('agent.claim', second)).toEqual({ payload: null });

  const claims = await Promise.all(['a', 'b'].map((journalId) => agent.call('agent.claim', { ...first, journalId })));
  expect(claims.filter(({ payload }) => payload !== null)).toHaveLength(1);
  const [winner, loser] = claims[0]?.payload ? ['a', 'b'] : ['b', 'a'];
  expect(await offerTo(loser ?? '')).toBeNull();

  await agent.call('agent.report', { ...first, journalId: winner ?? '', outcome: 'printed' });
  expect(await offerTo(loser ?? '')).toMatchObject({ jobId: second.jobId });
});

test('a job whose agent went silent may have printed: it goes to no other agent, and a late report clears it', async () => {
  const { r, agent, first, offerTo, unprinted } = await ticketWaiting();
  await agent.call('agent.claim', first);
  r.clock.advance(30_000);
  expect(await unprinted()).toMatchObject([{ status: 'failed', error: 'mayHavePrinted', createdBy: r.garson.id }]);
  expect(await offerTo('b')).toBeNull();
  expect(await offerTo('a')).toMatchObject({ jobId: first.jobId });

  await agent.call('agent.report', { ...first, outcome: 'printed' });
  expect(await unprinted()).toEqual([]);
});

test('a retry is marked KOPYA only if the first try may have printed, and an old report does not touch it', async () => {
  const { r, agent, first, jobId } = await ticketWaiting();
  await agent.call('agent.report', { ...first, outcome: 'paperOut' });
  await r.garson.call('printJobs.retry', { jobId });
  await agent.call('agent.report', { ...first, outcome: 'paperOut' });
  expect(await jobsOf(r)).toMatchObject([{ status: 'queued', error: null, isCopy: false }]);

  await agent.call('agent.claim', { ...first, attempt: 2 });
  await agent.call('agent.report', { ...first, attempt: 2, outcome: 'mayHavePrinted' });
  await r.garson.call('printJobs.retry', { jobId });
  expect(await slipsOf(r, 'ticket')).toEqual([expect.stringMatching(/^\n +KOPYA\n/)]);
});

test('of two people who tap Retry, the second is told that it is in hand', async () => {
  const { r, agent, first, jobId } = await ticketWaiting();
  await agent.call('agent.report', { ...first, outcome: 'unreachable' });
  const tries = await Promise.allSettled(
    [r.garson, r.garson2].map((waiter) => waiter.call('printJobs.retry', { jobId })),
  );
  expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a ticket that has waited ten minutes is shown to staff, and prints only if they ask', async () => {
  const { r, agent, first, jobId, offerTo, unprinted } = await ticketWaiting();
  r.clock.advance(10 * MINUTE_MS);
  expect(await offerTo('a')).toBeNull();
  expect(await agent.call('agent.claim', first)).toEqual({ payload: null });
  expect(await unprinted()).toMatchObject([{ status: 'failed', error: 'expired' }]);

  await r.garson.call('printJobs.retry', { jobId });
  expect(await offerTo('a')).toMatchObject({ jobId, attempt: 2 });
});

test('an agent that returns after ten minutes does not print what it had claimed', async () => {
  const { r, agent, first, unprinted } = await ticketWaiting();
  await agent.call('agent.claim', first);
  r.clock.advance(10 * MINUTE_MS);
  expect(await agent.call('agent.claim', first)).toEqual({ payload: null });
  expect(await unprinted()).toMatchObject([{ status: 'failed', error: 'expired' }]);
});

test('a waiting ticket can be sent to another printer, or dismissed', async () => {
  const { r, agent, first, jobId, unprinted } = await ticketWaiting();
  const other = await addPrinter(r, { name: 'Yedek', stationIds: [] });
  await r.garson.call('printJobs.retry', { jobId, printerId: other.printerId });
  expect(await agent.call('agent.claim', first)).toEqual({ payload: null });
  expect(await unprinted()).toMatchObject([{ printerName: 'Yedek', status: 'queued' }]);

  await r.garson.call('printJobs.dismiss', { jobIds: [jobId] });
  expect(await other.agent.call('agent.claim', { ...first, attempt: 2 })).toEqual({ payload: null });
  expect(await unprinted()).toEqual([]);
});

test("a waiter cannot print the day's summary by retrying it", async () => {
  const { r } = await ticketWaiting();
  const { jobId } = await r.mudur.call('printJobs.enqueueDay', { branchId: r.branchId });
  r.clock.advance(10 * MINUTE_MS);
  await expect(r.garson.call('printJobs.retry', { jobId })).rejects.toMatchObject({ code: 'forbidden' });
});

test("last night's failures are not shown today, and jobs are deleted after a week", async () => {
  const { r, unprinted } = await ticketWaiting();
  r.clock.advance(DAY_MS / 2);
  await r.backend.sweep();
  expect(await unprinted()).toEqual([]);
  expect(await jobsOf(r)).toHaveLength(1);
  r.clock.advance(7 * DAY_MS);
  await r.backend.sweep();
  expect(await jobsOf(r)).toEqual([]);
});

test('nothing ever waits at a preview printer, and a reprint is a KOPYA', async () => {
  const r = await restaurant();
  const { branchId } = r;
  await r.mudur.call('printers.createPreview', {
    branchId,
    name: 'Önizleme',
    printsBills: true,
    stationIds: [r.station('Izgara').id],
  });
  await r.order('T1', 'Adana');
  r.clock.advance(60 * MINUTE_MS);
  await r.mudur.call('printJobs.reprint', { jobId: (await jobsOf(r))[0]?.id ?? '' });
  expect(await jobsOf(r)).toMatchObject([
    { status: 'previewed', isCopy: false },
    { status: 'previewed', isCopy: true },
  ]);
  expect(await r.garson.call('printJobs.unprinted', { branchId })).toEqual({ jobs: [] });
});
