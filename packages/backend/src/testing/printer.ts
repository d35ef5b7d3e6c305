import type { Input, Result } from '@garson/contract';
import type { PrinterState } from '@garson/domain';
import { localApi } from './local-api';
import { type Restaurant, type TestApi, withClientIds } from './restaurant';

type Fields = Partial<Omit<Input<'printers.create'>, 'clientId'>>;

interface TestPrinter {
  agentId: string;
  token: string;
  printerId: string;
  agent: TestApi;
  /** Reports the printer's state as its agent would, and returns the job that is due. */
  poll(state: PrinterState): Promise<Result<'agent.poll'>['printers'][number]['job'] | undefined>;
  /** Fails the job that is due. */
  runOutOfPaper(): Promise<void>;
}

/** Adds an agent and a printer that takes everything. No agent runs, so nothing connects to its address. */
export async function addPrinter(r: Restaurant, fields: Fields = {}): Promise<TestPrinter> {
  const { branchId } = r;
  const { agentId, token } = await r.mudur.call('printAgents.create', { branchId, name: 'Kasa bilgisayarı' });
  const stationIds = ['Izgara', 'Soğuk', 'Bar', 'Fırın'].map((name) => r.station(name).id);
  const printer = {
    agentId,
    name: 'Kasa',
    address: 'tcp://127.0.0.1:9100',
    printsBills: true,
    stationIds,
    columns: 32 as const,
  };
  const { printerId } = await r.mudur.call('printers.create', { ...printer, ...fields });
  const agent = withClientIds(localApi(r.backend, token));
  const poll: TestPrinter['poll'] = async (state) =>
    (await agent.call('agent.poll', { journalId: 'a', states: [{ printerId, state }] })).printers[0]?.job;

  async function runOutOfPaper(): Promise<void> {
    const job = await poll('paperOut');
    if (!job) throw new Error('The printer has no job to fail');
    await agent.call('agent.report', { journalId: 'a', ...job, outcome: 'paperOut' });
  }
  return { agentId, token, printerId, agent, poll, runOutOfPaper };
}
