import { InvalidArgumentError, Option } from 'commander';
import { ensureWritable } from './data/data-folder';
import { causeOf, OperatorError } from './operator-error';

export function printTokenOption(flags: string, description: string): Option {
  return new Option(flags, description).env('GARSON_PRINT_TOKEN').argParser((typed) => {
    if (/^[\w-]+$/.test(typed.trim())) return typed.trim();
    throw new InvalidArgumentError('Anahtarı yönetim panelinden olduğu gibi kopyalayın.');
  });
}

/** Runs a print agent until the signal stops it, logging to standard error. */
export async function printUntil(
  signal: AbortSignal,
  agent: { serverUrl: string; token: string; dataDir: string },
): Promise<void> {
  ensureWritable(agent.dataDir);
  const { runPrintAgent } = await import('@garson/print-agent');
  const log = (message: string): void => console.error(`${new Date().toISOString()} Yazdırma: ${message}`);
  await runPrintAgent({ ...agent, signal, log }).catch((error: unknown) => {
    throw new OperatorError(causeOf(error));
  });
}
