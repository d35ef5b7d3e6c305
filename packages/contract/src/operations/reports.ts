import { AUDIT_ACTIONS, DAY_MS, LIMITS } from '@garson/domain';
import * as z from 'zod';
import { query } from '../define';
import { businessDate, download, id, money, nothing, person, time } from '../fields';

const totals = z.object({
  /** Every unvoided line of the closed bills, at full price. */
  gross: money,
  complimentary: money,
  discounts: money,
  /** Ödenmez. */
  writeOffs: money,
  refunds: money,
  /** Gross less the four figures above. It always equals the sum of `payments`. */
  net: money,
  payments: z.object({ cash: money, card: money, mealCard: money, voucher: money }),
  /** Bills closed with a payment. */
  billCount: z.int(),
  averageBill: money,
  orderCount: z.int(),
  /** Orders whose every line was voided. */
  cancelledCount: z.int(),
  partlyVoidedCount: z.int(),
  /** QR orders that were turned down. */
  rejectedCount: z.int(),
  /** What the closed bills' voided lines would have cost. */
  voided: z.object({ cancelled: money, wasted: money }),
  /** KDV included in the net, by rate. */
  byVatRate: z.array(z.object({ rate: z.int(), amount: money, base: money, vat: money })),
  /** Meal-card takings by brand; null where none was recorded. */
  mealCards: z.array(z.object({ brand: z.string().nullable(), amount: money })),
});

const shift = z.object({
  id,
  branchName: z.string(),
  userName: z.string(),
  openedAt: time,
  closedAt: time.nullable(),
  openingFloat: money,
  expectedCash: money.nullable(),
  countedCash: money.nullable(),
  difference: money.nullable(),
});

const openBill = z.object({
  id,
  branchName: z.string(),
  number: z.int(),
  tableLabel: z.string(),
  openedAt: time,
  total: money,
  paid: money,
});

const auditEntry = z.object({
  id,
  at: time,
  branchName: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  /** What was acted on, in words. */
  detail: z.string(),
  amount: money.nullable(),
  reason: z.string().nullable(),
  billNumber: z.int().nullable(),
  askedBy: z.string(),
  approvedBy: z.string().nullable(),
  /** Done after the bill had been printed for the guest. */
  afterPrint: z.boolean(),
});

const sales = z.object({ net: money, billCount: z.int() });

const report = totals.extend({
  from: businessDate,
  to: businessDate,
  /** Every day of the range, quiet ones too. */
  byDay: z.array(sales.extend({ date: businessDate })),
  /** By the local hour in which bills closed, in the order of the business day, from the first sale to the last. */
  byHour: z.array(sales.extend({ hour: z.int() })),
  byBranch: z.array(sales.extend({ branchId: id, name: z.string() })),
  /** At full price, best first. `qty` and `gross` include what was given as ikram. */
  byItem: z.array(z.object({ name: z.string(), qty: z.int(), complimentaryQty: z.int(), gross: money })),
  /** At full price, by who sent or approved the order, best first. */
  byWaiter: z.array(z.object({ userId: id, name: z.string(), qty: z.int(), gross: money })),
  /** Shifts that closed in the range, and those opened by its end that are still open. */
  shifts: z.array(shift),
  /** Bills opened by the range's end that are still open. They are in none of the figures above. */
  openBills: z.array(openBill),
  openTotal: money,
  openPaid: money,
});

const dailyReport = report.extend({
  date: businessDate,
  /** Every discount, ikram, void, ödenmez, reversal and refund of the day, newest first. */
  corrections: z.array(auditEntry),
});

/** Without a branch, it covers all of the caller's. */
const period = z
  .object({ branchId: id.optional(), from: businessDate, to: businessDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Bitiş tarihi başlangıçtan önce olamaz.' })
  .refine(({ from, to }) => !(Date.parse(to) - Date.parse(from) >= LIMITS.reportDays * DAY_MS), {
    path: ['to'],
    error: `Bir raporda en çok ${LIMITS.reportDays} gün olabilir.`,
  });

export type ReportTotals = z.output<typeof totals>;
export type Report = z.output<typeof report>;
export type DailyReport = z.output<typeof dailyReport>;
export type AuditEntry = z.output<typeof auditEntry>;

export const reports = {
  'reports.daily': query({
    summary: "One business day of a branch; today's if no date is given.",
    access: 'manage',
    branchFrom: ['branchId'],
    heavy: true,
    input: z.object({ branchId: id, date: businessDate.optional() }),
    result: dailyReport,
  }),
  'reports.range': query({
    summary: "Sales between two business days, both included, for one branch or all of the caller's.",
    access: 'manage',
    branchFrom: ['branchId'],
    orAllBranches: true,
    heavy: true,
    input: period,
    result: report,
  }),
  'reports.export': query({
    summary: 'The same range as an Excel workbook for the accountant.',
    access: 'manage',
    branchFrom: ['branchId'],
    orAllBranches: true,
    heavy: true,
    input: period,
    result: download,
  }),
  'audit.people': query({
    summary: "Whom the audit trail can be filtered by: the staff of the caller's branches, inactive ones too.",
    access: 'manage',
    input: nothing,
    result: z.object({ people: z.array(person) }),
  }),
  'audit.list': query({
    summary: 'The audit trail, newest first, a page at a time.',
    access: 'manage',
    branchFrom: ['branchId'],
    orAllBranches: true,
    heavy: true,
    input: period.safeExtend({
      actions: z.array(z.enum(AUDIT_ACTIONS)).max(AUDIT_ACTIONS.length).optional(),
      /** Who asked or approved. */
      userId: id.optional(),
      afterPrintOnly: z.boolean().optional(),
      /** The `next` of the page before. */
      after: z.object({ at: time, id }).optional(),
    }),
    result: z.object({ entries: z.array(auditEntry), next: z.object({ at: time, id }).nullable() }),
  }),
};
