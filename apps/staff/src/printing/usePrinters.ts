import type { Printer } from '@garson/contract';
import { type PrinterCondition, printerCondition } from '@garson/domain';
import { useLive } from '../data/useLive';
import { useServerNow } from '../data/useServerNow';
import { useSession } from '../session/useSession';

const TICK_MS = 2000;

export type KnownPrinter = Printer & { condition: PrinterCondition };

/** The branch's printers as they are now, which changes with time alone when an agent falls silent. */
export function usePrinters(): { printers: KnownPrinter[] | undefined; error: Error | undefined; now: number } {
  const { data, error } = useLive('printers.list', { branchId: useSession().branch.id });
  const now = useServerNow(TICK_MS);
  const printers = data?.printers.map((printer) => ({ ...printer, condition: printerCondition(printer, now) }));
  return { printers, error, now };
}
