import {
  PAPER_COLUMNS,
  PRINT_FAILURES,
  PRINT_JOB_KINDS,
  PRINT_JOB_STATUSES,
  PRINTER_STATES,
  parsePrinterAddress,
} from '@garson/domain';
import * as z from 'zod';
import { command, query } from '../define';
import { businessDate, id, name, nothing, text, time } from '../fields';

const address = text(200).refine(
  (typed) => parsePrinterAddress(typed) !== null,
  'Bu bir yazıcı adresi değil. Örnekler: tcp://192.168.1.50:9100, /dev/usb/lp0, COM3, \\\\KASA\\Yazici',
);

const duties = {
  name,
  printsBills: z.boolean(),
  stationIds: z.array(id).max(100),
  /** Characters to a line: 32 on 58 mm paper, 42 or 48 (the default) on 80 mm. */
  columns: z.literal(PAPER_COLUMNS, 'Satır genişliği 32, 42 ya da 48 olmalı.').optional(),
  /** The printer's number for CP857, 13 by default; null prints plain letters. */
  codePage: z.int().min(0).max(255).nullable().optional(),
  /** Whether a cash drawer hangs on this printer. By default, whether it prints bills. */
  opensDrawer: z.boolean().optional(),
};

const printAgent = z.object({ id, name: z.string(), lastSeenAt: time.nullable() });

const printer = z.object({
  id,
  /** Null for a preview printer, whose jobs are only shown in the panel. */
  agentId: id.nullable(),
  name: z.string(),
  address: z.string(),
  printsBills: z.boolean(),
  opensDrawer: z.boolean(),
  stationIds: z.array(id),
  columns: z.int(),
  codePage: z.int().nullable(),
  state: z.enum(PRINTER_STATES),
  /** Its agent's last heartbeat. */
  lastSeenAt: time.nullable(),
});

const printJob = z.object({
  id,
  printerId: id,
  printerName: z.string(),
  kind: z.enum(PRINT_JOB_KINDS),
  /** What tells it from others of its kind: the table and station, the cashier, the date. */
  title: z.string(),
  visitId: id.nullable(),
  createdBy: id.nullable(),
  status: z.enum(PRINT_JOB_STATUSES),
  error: z.enum(PRINT_FAILURES).nullable(),
  isCopy: z.boolean(),
  queuedAt: time,
  /** If it is still queued or printing then, it has failed. */
  deadlineAt: time,
});

const paperLine = z.object({
  text: z.string(),
  /** `tall` doubles the height; `large` doubles the width too. */
  size: z.enum(['normal', 'tall', 'large']),
  bold: z.boolean(),
  inverted: z.boolean(),
  /** Set on the test slip, where each row tries another code page. */
  codePage: z.int().optional(),
});

export type PrintAgent = z.output<typeof printAgent>;
export type Printer = z.output<typeof printer>;
export type PrintJob = z.output<typeof printJob>;
export type PaperLine = z.output<typeof paperLine>;

const queued = z.object({ jobId: id });

export const printing = {
  'printAgents.create': command({
    summary: "Add a print agent. Its token is shown only now, and is good for this branch's printing alone.",
    access: 'manage',
    branchFrom: ['branchId'],
    setup: true,
    input: z.object({ branchId: id, name }),
    result: z.object({ agentId: id, token: z.string() }),
  }),
  'printAgents.renewToken': command({
    summary: 'Give a print agent a new token. The old one stops working at once.',
    access: 'manage',
    branchFrom: ['agentId'],
    setup: true,
    input: z.object({ agentId: id }),
    result: z.object({ agentId: id, token: z.string() }),
  }),
  'printAgents.remove': command({
    summary: 'Remove a print agent that has no printers, and revoke its token.',
    access: 'manage',
    branchFrom: ['agentId'],
    setup: true,
    input: z.object({ agentId: id }),
    result: nothing,
  }),
  'printers.list': query({
    summary: "A branch's print agents and printers, with their last known state.",
    access: 'staff',
    branchFrom: ['branchId'],
    live: 'service',
    unmovedBy: ['orders.create', 'kds.setStatus', 'bills.pay'],
    input: z.object({ branchId: id }),
    result: z.object({ agents: z.array(printAgent), printers: z.array(printer) }),
  }),
  'printers.create': command({
    summary: 'Add a printer that an agent drives.',
    access: 'manage',
    branchFrom: ['agentId'],
    setup: true,
    input: z.object({ agentId: id, address, ...duties }),
    result: z.object({ printerId: id }),
  }),
  'printers.createPreview': command({
    summary: 'Add a printer that needs no agent or hardware: its jobs are only shown in the panel.',
    access: 'manage',
    branchFrom: ['branchId'],
    setup: true,
    input: z.object({ branchId: id, ...duties }),
    result: z.object({ printerId: id }),
  }),
  'printers.update': command({
    summary: "Change any of a printer's fields. Waiting jobs print with the new settings.",
    access: 'manage',
    branchFrom: ['printerId'],
    setup: true,
    input: z
      .object({ agentId: id, address, ...duties })
      .partial()
      .extend({ printerId: id }),
    result: nothing,
  }),
  'printers.remove': command({
    summary: 'Remove a printer and its jobs.',
    access: 'manage',
    branchFrom: ['printerId'],
    setup: true,
    input: z.object({ printerId: id }),
    result: nothing,
  }),
  'printers.test': command({
    summary: 'Print the test slip, which shows the right code page and width.',
    access: 'manage',
    branchFrom: ['printerId'],
    input: z.object({ printerId: id }),
    result: queued,
  }),
  'printJobs.enqueue': command({
    summary: 'Print a bill. Printing it again unchanged is marked KOPYA.',
    access: 'serve',
    branchFrom: ['billId'],
    input: z.object({ billId: id, printerId: id.optional() }),
    result: queued,
  }),
  'printJobs.enqueueDay': command({
    summary: "Print a business day's summary; today's by default.",
    access: 'manage',
    branchFrom: ['branchId'],
    input: z.object({ branchId: id, date: businessDate.optional(), printerId: id.optional() }),
    result: queued,
  }),
  'printJobs.unprinted': query({
    summary: 'Jobs of the last twelve hours that are waiting or have failed, oldest first.',
    access: 'staff',
    branchFrom: ['branchId'],
    live: 'service',
    input: z.object({ branchId: id }),
    result: z.object({ jobs: z.array(printJob) }),
  }),
  'printJobs.retry': command({
    summary:
      'Queue a failed job again, or send a failed or waiting one to another printer. One that may have printed is marked KOPYA.',
    access: 'serve',
    branchFrom: ['jobId'],
    input: z.object({ jobId: id, printerId: id.optional() }),
    result: queued,
  }),
  'printJobs.dismiss': command({
    summary: 'Give up on jobs that are waiting or have failed, so that they are neither printed nor shown to staff.',
    access: 'serve',
    branchFrom: ['jobIds'],
    input: z.object({ jobIds: z.array(id).min(1).max(100) }),
    result: nothing,
  }),
  'printJobs.list': query({
    summary: "A branch's latest hundred jobs, newest first.",
    access: 'manage',
    branchFrom: ['branchId'],
    live: 'service',
    input: z.object({ branchId: id }),
    result: z.object({ jobs: z.array(printJob) }),
  }),
  'printJobs.paper': query({
    summary: 'A job as its printer would print it now: the lines, and the ESC/POS bytes in base64.',
    access: 'manage',
    branchFrom: ['jobId'],
    input: z.object({ jobId: id }),
    result: z.object({ columns: z.int(), lines: z.array(paperLine), payload: z.string() }),
  }),
  'printJobs.reprint': command({
    summary: 'Print a finished job once more, marked KOPYA.',
    access: 'manage',
    branchFrom: ['jobId'],
    input: z.object({ jobId: id }),
    result: queued,
  }),
};
