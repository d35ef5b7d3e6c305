import { billPrinters, formatDate, printProgress, Refusal } from '@garson/domain';
import { loadBill } from '../bills/bill';
import type { BranchWriting, Handlers } from '../core/context';
import { buildReport, loadBranchDays } from '../reports/report';
import { loadShift } from '../shifts/shift';
import { billSlip } from './paper/bill-slip';
import { daySlip } from './paper/day-slip';
import { saySame } from './paper/document';
import { shiftSlip } from './paper/shift-slip';
import { testSlip } from './paper/test-slip';
import { bestOf, chooseBillPrinter, findPrinter, type PrinterSetup } from './printers';
import { enqueue, letterheadOf } from './queue';

export async function openDrawer(context: BranchWriting, printers: PrinterSetup[]): Promise<void> {
  const printer = await bestOf(
    context,
    printers.filter(({ opensDrawer, agentId }) => opensDrawer && agentId !== null),
  );
  if (printer) await enqueue(context, { printer, kind: 'drawer', title: 'Nakit ödeme', document: [] });
}

export async function printShift(context: BranchWriting, printers: PrinterSetup[], shiftId: string): Promise<void> {
  const printer = await bestOf(context, billPrinters(printers));
  if (!printer) return;
  const shift = await loadShift(context, shiftId);
  const document = shiftSlip(shift, letterheadOf(context));
  await enqueue(context, { printer, kind: 'shift', title: shift.user.name, document, createdBy: shift.user.id });
}

export const tillJobHandlers = {
  async 'printJobs.enqueue'(context, { billId, printerId }) {
    const { db, now, user } = context;
    const bill = await loadBill(context, billId);
    if (bill.status === 'merged') throw new Refusal('billNotOpen', 'Bu adisyon başka bir adisyonla birleştirildi.');
    const printer = await chooseBillPrinter(context, printerId);
    const document = billSlip(bill, letterheadOf(context));
    const earlier = (await db.selectFrom('printJobs').selectAll().where('billId', '=', billId).execute()).map(
      (job) => ({
        ...job,
        ...printProgress(job, now),
      }),
    );
    const same = earlier.filter((job) => saySame(job.document, document));

    // Tapping Print again at a printer that is out of paper must not leave a pile for when the roll is changed.
    const waiting = same.find((job) => job.status === 'queued' && job.printerId === printer.id);
    if (waiting) return { jobId: waiting.id };
    for (const job of earlier.filter(({ status }) => status === 'queued' || status === 'failed')) {
      await db
        .updateTable('printJobs')
        .set({ status: 'dismissed', error: job.error, settledAt: now })
        .where('id', '=', job.id)
        .execute();
    }

    await db.updateTable('bills').set({ printedAt: now }).where('id', '=', billId).execute();
    const isCopy = same.some(
      ({ status, error }) => ['printing', 'printed', 'previewed'].includes(status) || error === 'mayHavePrinted',
    );
    const title = `${bill.tableLabel} · Adisyon ${bill.number}`;
    return enqueue(context, {
      printer,
      kind: 'bill',
      title,
      document,
      billId,
      visitId: bill.visitId,
      createdBy: user.id,
      isCopy,
    });
  },

  async 'printJobs.enqueueDay'(context, { date = context.today, printerId }) {
    const printer = await chooseBillPrinter(context, printerId);
    const scope = { branches: [context.branch], from: date, to: date };
    const document = daySlip(
      await buildReport(context, scope, await loadBranchDays(context, scope)),
      letterheadOf(context),
    );
    return enqueue(context, { printer, kind: 'day', title: formatDate(date), document, createdBy: context.user.id });
  },

  async 'printers.test'(context, { printerId }) {
    const printer = await findPrinter(context, printerId);
    return enqueue(context, {
      printer,
      kind: 'test',
      title: printer.name,
      document: testSlip(printer, letterheadOf(context)),
    });
  },
} satisfies Partial<Handlers>;
