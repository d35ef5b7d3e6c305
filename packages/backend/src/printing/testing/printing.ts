import type { Input, PrintJob } from '@garson/contract';
import { decodeJob } from '@garson/print-agent/testing';
import { localApi, type Restaurant, withClientIds } from '../../testing';

type Fields = Partial<Omit<Input<'printers.create'>, 'clientId'>>;

/** Adds an agent and a printer that takes everything. No agent runs, so nothing connects to its address. */
export async function addPrinter(r: Restaurant, fields: Fields = {}) {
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
  return { agentId, token, printerId, agent: withClientIds(localApi(r.backend, token)) };
}

/** Oldest first. */
export async function jobsOf(r: Restaurant, kind?: PrintJob['kind']) {
  const { jobs } = await r.mudur.call('printJobs.list', { branchId: r.branchId });
  return jobs.filter((job) => !kind || job.kind === kind).reverse();
}

/** What a printer would make of a job's bytes. */
export async function printoutOf(r: Restaurant, jobId: string | undefined) {
  const { payload, columns } = await r.mudur.call('printJobs.paper', { jobId: jobId ?? '' });
  return decodeJob(Buffer.from(payload, 'base64'), { columns, turkishCodePage: 13 });
}

export async function slipsOf(r: Restaurant, kind: PrintJob['kind']) {
  const printouts = await Promise.all((await jobsOf(r, kind)).map(({ id }) => printoutOf(r, id)));
  return printouts.map(({ text }) => `\n${text.replace(/ +$/gm, '')}\n`);
}
