import type { PrinterState } from '@garson/domain';
import type { PrinterLink } from './link';

const PRINTER = 1;
const OFFLINE_CAUSE = 2;
const PAPER_SENSOR = 4;

/** Asks with DLE EOT, one question at a time. Silence or noise means unknown: many clones never answer. */
export async function readState(link: PrinterLink, timeoutMs: number): Promise<PrinterState> {
  const ask = async (question: number) => {
    const answer = await link.ask(Uint8Array.of(0x10, 0x04, question), timeoutMs);
    return answer !== null && (answer & 0x93) === 0x12 ? answer : null;
  };

  const cause = await ask(OFFLINE_CAUSE);
  if (cause === null) return 'unknown';
  if (cause & 0x04) return 'coverOpen';
  if (cause & 0x20) return 'paperOut';
  if (cause & 0x40) return 'printerError';

  const paper = await ask(PAPER_SENSOR);
  if (paper === null) return 'unknown';
  if (paper & 0x60) return 'paperOut';

  const printer = await ask(PRINTER);
  if (printer === null) return 'unknown';
  if (printer & 0x08) return 'printerError';
  return paper & 0x0c ? 'paperLow' : 'ready';
}
