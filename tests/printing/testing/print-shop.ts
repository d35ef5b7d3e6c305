import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openRestaurant } from '@garson/backend/testing';
import { runPrintAgent } from '@garson/print-agent';
import { startFakePrinter } from '@garson/print-agent/testing';
import { onTestFinished } from 'vitest';
import { startNetwork } from './network';

const CLI = join(import.meta.dirname, '../../../apps/cli/src/main.ts');

type Timings = Parameters<typeof runPrintAgent>[0]['timings'];

/** Quick to try again, and slow to give up, so that a busy machine changes no outcome. */
const PATIENT: Timings = { retryPauseMs: 10, idleCheckEveryMs: 50, statusTimeoutMs: 10_000 };

export async function tempFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'garson-agent-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The real backend, a fake printer at the grill, and the means to run real agents between them. */
export async function printShop() {
  const r = await openRestaurant();
  onTestFinished(r.close);
  const { branchId } = r;
  const network = await startNetwork(r.backend);
  const dataDir = await tempFolder();
  const { agentId, token } = await r.mudur.call('printAgents.create', { branchId, name: 'Kasa' });

  async function addPrinter(station: string) {
    const fake = await startFakePrinter();
    onTestFinished(() => fake.switchOff());
    const stationIds = [r.station(station).id];
    await r.mudur.call('printers.create', {
      agentId,
      name: station,
      address: fake.address,
      printsBills: true,
      stationIds,
    });
    return fake;
  }

  function startAgent(timings: Timings = {}, folder = dataDir) {
    const stopping = new AbortController();
    const options = { serverUrl: network.url, token, dataDir: folder, signal: stopping.signal, log: () => {} };
    const running = runPrintAgent({ ...options, timings: { ...PATIENT, ...timings } });
    onTestFinished(() => {
      stopping.abort();
      return running;
    });
  }

  /** The `print-agent` command, in a process of its own. */
  function spawnAgent() {
    const args = ['--import', 'tsx', CLI, 'print-agent', '--server', network.url, '--token', token, '--data', dataDir];
    const child = spawn(process.execPath, args, { stdio: ['ignore', 'ignore', 'pipe'] });
    const exited = once(child, 'close');
    let log = '';
    child.stderr.on('data', (chunk) => {
      log += chunk;
    });
    const kill = (signal: NodeJS.Signals = 'SIGKILL') => {
      child.kill(signal);
      return exited;
    };
    onTestFinished(async () => void (await kill()));
    return { kill, exited, log: () => log };
  }

  const jobs = async () => (await r.mudur.call('printJobs.list', { branchId })).jobs.reverse();
  return {
    r,
    agentId,
    network,
    dataDir,
    printer: await addPrinter('Izgara'),
    addPrinter,
    startAgent,
    spawnAgent,
    /** Each job's cause of failure, or else its status; oldest first. */
    outcomes: async () => (await jobs()).map(({ status, error }) => error ?? status),
    retry: async () => r.garson.call('printJobs.retry', { jobId: (await jobs())[0]?.id ?? '' }),
    states: async () => (await r.garson.call('printers.list', { branchId })).printers.map(({ state }) => state),
  };
}
