import type { PrintJob } from '@garson/contract';
import { decodeJob } from '@garson/print-agent/testing';
import type { Restaurant } from '../../testing';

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
