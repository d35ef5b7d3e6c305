/** An agent that has been silent for this long counts as offline. */
const AGENT_OFFLINE_AFTER_MS = 60_000;
/** The server answers an agent's poll after this long even if there is no news. */
export const PRINT_POLL_HOLD_MS = 20_000;
/** How long an agent has, from its claim, to write a job and report. */
export const PRINT_LEASE_MS = 30_000;
/** A printer that is not ready is tried again for this long: enough to change a roll. */
export const PRINT_RETRY_FOR_MS = 60_000;
/** A job that is still unprinted after this long is shown to staff, while it goes on waiting. */
const PRINT_LATE_AFTER_MS = 10_000;

export const PAPER_COLUMNS = [32, 42, 48] as const;

/** The numbers under which printer makers file CP857, the Turkish code page. */
export const TURKISH_CODE_PAGES = [13, 61, 37, 29, 8] as const;

export const PRINT_JOB_KINDS = ['bill', 'ticket', 'void', 'fire', 'move', 'shift', 'day', 'test', 'drawer'] as const;
export type PrintJobKind = (typeof PRINT_JOB_KINDS)[number];

const PRINTER_FAULTS = ['unreachable', 'paperOut', 'coverOpen', 'printerError', 'badAddress'] as const;
type PrinterFault = (typeof PRINTER_FAULTS)[number];

/** `unknown` is a printer that takes connections but does not answer status requests. It is printed to. */
export const PRINTER_STATES = ['ready', 'paperLow', 'unknown', ...PRINTER_FAULTS] as const;
export type PrinterState = (typeof PRINTER_STATES)[number];

/** Every cause but `mayHavePrinted` means that no byte reached the printer. */
export const PRINT_FAILURES = [...PRINTER_FAULTS, 'agentError', 'expired', 'mayHavePrinted'] as const;
export type PrintFailure = (typeof PRINT_FAILURES)[number];

export const PRINT_JOB_STATUSES = ['queued', 'printing', 'printed', 'failed', 'dismissed', 'previewed'] as const;
export type PrintJobStatus = (typeof PRINT_JOB_STATUSES)[number];

export function isPrinterFault(state: string): state is PrinterFault {
  return PRINTER_FAULTS.some((fault) => fault === state);
}

/** A late ticket is cooked twice and a late pulse opens an unattended drawer, so neither waits for ever. */
export function printJobLifetimeMs(kind: PrintJobKind): number {
  return kind === 'drawer' ? 15_000 : 600_000;
}

export function isKitchenSlip(kind: PrintJobKind): boolean {
  return kind === 'ticket' || kind === 'void' || kind === 'fire' || kind === 'move';
}

export function isAgentOnline(lastSeenAt: number | null, now: number): boolean {
  return lastSeenAt !== null && now - lastSeenAt < AGENT_OFFLINE_AFTER_MS;
}

export type PrinterCondition = PrinterState | 'offline' | 'preview';

/** What staff are told of a printer: its last reported state holds only while its agent is heard from. */
export function printerCondition(
  printer: { agentId: string | null; lastSeenAt: number | null; state: PrinterState },
  now: number,
): PrinterCondition {
  if (printer.agentId === null) return 'preview';
  return isAgentOnline(printer.lastSeenAt, now) ? printer.state : 'offline';
}

export function cannotPrint(condition: PrinterCondition): boolean {
  return condition === 'offline' || isPrinterFault(condition);
}

export interface PrintProgress {
  status: PrintJobStatus;
  error: PrintFailure | null;
}

/** A job's status once its deadline is counted in: the end of its wait when queued, of its lease when printing. */
export function printProgress(job: PrintProgress & { deadlineAt: number }, now: number): PrintProgress {
  if (now >= job.deadlineAt) {
    if (job.status === 'queued') return { status: 'failed', error: 'expired' };
    if (job.status === 'printing') return { status: 'failed', error: 'mayHavePrinted' };
  }
  return { status: job.status, error: job.error };
}

/** Whether staff should be told of a job: it has failed, or is taking longer than printing does. */
export function needsAttention(job: PrintProgress & { deadlineAt: number; queuedAt: number }, now: number): boolean {
  const { status } = printProgress(job, now);
  const isUnderWay = status === 'queued' || status === 'printing';
  return status === 'failed' || (isUnderWay && now - job.queuedAt >= PRINT_LATE_AFTER_MS);
}

export type PrinterAddress =
  { kind: 'network'; host: string; port: number } | { kind: 'usb' | 'serial' | 'windows'; path: string };

const NETWORK = /^tcp:\/\/(?:\[([0-9a-f:]+)\]|([a-z0-9][a-z0-9.-]*))(?::(\d{1,5}))?$/i;
const USB = /^\/dev\/usb\/lp\d{1,3}$/;
const SERIAL = /^\/dev\/(?:lp|ttyS|ttyUSB|ttyACM|rfcomm)\d{1,3}$/;
const WINDOWS_PORT = /^(?:COM[1-9]\d{0,2}|LPT[1-9])$/i;
// Exactly a host and a share: with no further part, the path cannot name a file.
const WINDOWS_SHARE = /^\\\\[a-z0-9][a-z0-9.-]*\\(?!(?:pipe|mailslot)$)[\wçğıöşüÇĞİÖŞÜ][\wçğıöşüÇĞİÖŞÜ ()-]*$/i;

/** Null for anything that does not name a printer, such as a file, or a port kept for system services. */
export function parsePrinterAddress(address: string): PrinterAddress | null {
  const network = NETWORK.exec(address);
  if (network) {
    const host = network[1] ?? network[2];
    const port = Number(network[3] ?? 9100);
    return host && port >= 1024 && port <= 65535 ? { kind: 'network', host, port } : null;
  }
  if (USB.test(address)) return { kind: 'usb', path: address };
  if (SERIAL.test(address)) return { kind: 'serial', path: address };
  if (WINDOWS_PORT.test(address)) return { kind: 'windows', path: `\\\\.\\${address}` };
  if (WINDOWS_SHARE.test(address)) return { kind: 'windows', path: address };
  return null;
}

/** The printers that take bills and summaries. A preview printer stands in only while there is no real one. */
export function billPrinters<Printer extends { printsBills: boolean; agentId: string | null }>(
  printers: readonly Printer[],
): Printer[] {
  const willing = printers.filter(({ printsBills }) => printsBills);
  const real = willing.filter(({ agentId }) => agentId !== null);
  return real.length > 0 ? real : willing;
}
