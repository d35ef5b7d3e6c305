import { rm } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { printShop, tempFolder } from './testing/print-shop';

test('an agent killed before writing prints the ticket once it is back', async () => {
  const { r, printer, network, spawnAgent, startAgent, outcomes } = await printShop();
  network.faults.set('agent.claim', 'hang');
  const agent = spawnAgent();
  await r.order('T1', 'Adana');
  await expect.poll(() => network.struck).toContain('agent.claim');
  await agent.kill();
  expect(await outcomes()).toEqual(['printing']);

  network.faults.clear();
  startAgent();
  await expect.poll(outcomes).toEqual(['printed']);
  expect(printer.printouts()).toHaveLength(1);
});

test('an agent killed while writing says that the ticket may have printed, and Retry prints a KOPYA', async () => {
  const { r, printer, spawnAgent, startAgent, outcomes, retry } = await printShop();
  printer.condition = 'jammed';
  const agent = spawnAgent();
  await r.order('T1', 'Adana');
  await expect.poll(() => printer.printouts()).toHaveLength(1);
  await agent.kill();

  printer.condition = 'ready';
  startAgent();
  await expect.poll(outcomes).toEqual(['mayHavePrinted']);
  await retry();
  await expect.poll(outcomes).toEqual(['printed']);
  expect(printer.printouts().map(({ text }) => text.includes('KOPYA'))).toEqual([false, true]);
});

test('an agent killed after writing reports from its journal, even once its lease has run out', async () => {
  const { r, printer, network, spawnAgent, startAgent, outcomes } = await printShop();
  network.faults.set('agent.report', 'loseRequest');
  const agent = spawnAgent();
  await r.order('T1', 'Adana');
  await expect.poll(() => network.struck).toContain('agent.report');
  await agent.kill();
  r.clock.advance(60_000);
  expect(await outcomes()).toEqual(['mayHavePrinted']);

  network.faults.clear();
  startAgent();
  await expect.poll(outcomes).toEqual(['printed']);
  expect(printer.printouts()).toHaveLength(1);
});

test.each([
  ['agent.report', 'loseRequest'],
  ['agent.report', 'loseAnswer'],
  ['agent.claim', 'loseAnswer'],
  ['*', 'loseRequest'],
] as const)('each ticket prints once though the network fails (%s: %s)', async (operation, fault) => {
  const { r, printer, network, startAgent, outcomes, states } = await printShop();
  startAgent();
  await expect.poll(states).toEqual(['ready']);
  network.faults.set(operation, fault);
  network.cut();
  await r.order('T1', 'Adana');
  await r.order('T2', 'Pilav');
  await expect.poll(() => network.struck.length).toBeGreaterThan(0);

  network.faults.clear();
  await expect.poll(outcomes).toEqual(['printed', 'printed']);
  expect(printer.printouts().map(({ text }) => text.match(/Adana|Pilav/)?.[0])).toEqual(['Adana', 'Pilav']);
});

test('agents with one token print each ticket once and in order, on one journal or two', async () => {
  const { r, printer, spawnAgent, startAgent, outcomes } = await printShop();
  const sharesJournal = spawnAgent();
  await expect.poll(sharesJournal.log).toContain('Hazır');
  startAgent();
  startAgent({}, await tempFolder());
  const notes = Array.from({ length: 20 }, (_, index) => `no.${index}`);
  for (const note of notes) await r.order('T1', { item: 'Adana', note });

  await expect.poll(outcomes).toEqual(notes.map(() => 'printed'));
  expect(printer.printouts().map(({ text }) => text.match(/no\.\d+/)?.[0])).toEqual(notes);
  expect(await sharesJournal.kill('SIGTERM')).toEqual([0, null]);
});

test('an agent that cannot write its journal prints nothing, and says so', async () => {
  const { r, printer, dataDir, startAgent, outcomes, states } = await printShop();
  startAgent();
  await expect.poll(states).toEqual(['ready']);
  await rm(dataDir, { recursive: true });
  await r.order('T1', 'Adana');
  await expect.poll(outcomes).toEqual(['agentError']);
  expect(printer.printouts()).toEqual([]);
});

test('an agent whose token is renewed stops at once, and says what to do', async () => {
  const { r, agentId, spawnAgent } = await printShop();
  const agent = spawnAgent();
  await expect.poll(agent.log).toContain('Hazır');
  await r.mudur.call('printAgents.renewToken', { agentId });
  expect(await agent.exited).toEqual([1, null]);
  expect(agent.log()).toContain('yeni bir anahtar alın');
});
