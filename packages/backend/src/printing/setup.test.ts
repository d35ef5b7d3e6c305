import { expect, test } from 'vitest';
import { addPrinter, localApi, withClientIds } from '../testing';
import { record, restaurant } from '../testing/vitest';
import { jobsOf, printoutOf } from './testing/printing';

const HELLO = { journalId: 'a', states: [] };

test("an agent's token is stored nowhere, yet a retried command gets it again", async () => {
  const r = await restaurant();
  const input = { clientId: crypto.randomUUID(), branchId: r.branchId, name: 'Kasa' };
  const created = await r.mudur.call('printAgents.create', input);
  expect(await r.mudur.call('printAgents.create', input)).toEqual(created);
  const stored = await Promise.all(
    (['commands', 'printAgents', 'audit'] as const).map((table) => r.db.selectFrom(table).selectAll().execute()),
  );
  expect(created.token).toHaveLength(43);
  expect(JSON.stringify(stored)).not.toContain(created.token);
});

test("an agent's token is good for its own printers and nothing else", async () => {
  const r = await restaurant();
  await addPrinter(r);
  const other = await addPrinter(r, { stationIds: [] });
  await r.order('T1', 'Adana');
  const attempt = { journalId: 'a', jobId: (await jobsOf(r))[0]?.id ?? '', attempt: 1 };

  expect((await other.agent.call('agent.poll', HELLO)).printers).toMatchObject([{ id: other.printerId, job: null }]);
  expect(await other.agent.call('agent.claim', attempt)).toEqual({ payload: null });
  await other.agent.call('agent.report', { ...attempt, outcome: 'paperOut' });
  expect(await jobsOf(r)).toMatchObject([{ status: 'queued' }]);
  await expect(other.agent.call('floor.list', { branchId: r.branchId })).rejects.toMatchObject({ status: 401 });
  await expect(r.patron.call('agent.poll', HELLO)).rejects.toMatchObject({ status: 401 });
});

test('renewing a token or removing its agent revokes it', async () => {
  const r = await restaurant();
  const { agent, agentId, printerId } = await addPrinter(r);
  const renewed = withClientIds(localApi(r.backend, (await r.mudur.call('printAgents.renewToken', { agentId })).token));
  await expect(agent.call('agent.poll', HELLO)).rejects.toMatchObject({ code: 'signedOut' });
  expect((await renewed.call('agent.poll', HELLO)).printers).toHaveLength(1);

  await expect(r.mudur.call('printAgents.remove', { agentId })).rejects.toThrow('yazıcıları silin ya da taşıyın: Kasa');
  await r.order('T1', 'Adana');
  await r.mudur.call('printers.remove', { printerId });
  await r.mudur.call('printAgents.remove', { agentId });
  await expect(renewed.call('agent.poll', HELLO)).rejects.toMatchObject({ code: 'signedOut' });
});

test('a poll is a heartbeat, and its printer states reach open screens', async () => {
  const r = await restaurant();
  const { agent, printerId } = await addPrinter(r);
  const seen = record(r.mutfak, 'printers.list', { branchId: r.branchId });
  await expect.poll(() => seen.latest?.printers).toMatchObject([{ lastSeenAt: null }]);
  await agent.call('agent.poll', { journalId: 'a', states: [{ printerId, state: 'coverOpen' }] });
  await expect.poll(() => seen.latest?.printers).toMatchObject([{ state: 'coverOpen', lastSeenAt: r.clock.now }]);
});

test('a waiting job prints with the settings that its printer has now', async () => {
  const r = await restaurant();
  const { printerId } = await addPrinter(r);
  await r.order('T1', 'Çiğ köfte');
  await r.mudur.call('printers.update', { printerId, columns: 42, codePage: null });
  const { text } = await printoutOf(r, (await jobsOf(r))[0]?.id);
  expect(text).toContain(`\n${'-'.repeat(42)}\n1 Cig kofte`);
});

test("a printer takes no file as its address, and nothing of another branch's", async () => {
  const r = await restaurant();
  const { printerId } = await addPrinter(r);
  const { stations } = await r.patron.call('menu.get', { branchId: r.otherBranchId });
  const { agentId } = await r.patron.call('printAgents.create', { branchId: r.otherBranchId, name: 'Sahil' });
  const update = (fields: object) => r.patron.call('printers.update', { printerId, ...fields });

  await expect(update({ address: 'menu.xlsx' })).rejects.toThrow('Bu bir yazıcı adresi değil');
  await expect(update({ stationIds: stations.map(({ id }) => id) })).rejects.toMatchObject({ code: 'notFound' });
  await expect(update({ agentId })).rejects.toMatchObject({ code: 'notFound' });
});
