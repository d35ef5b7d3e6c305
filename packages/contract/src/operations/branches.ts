import { PREMISES_LIMITS } from '@garson/domain';
import * as z from 'zod';
import { command, query } from '../define';
import { id, name, nothing } from '../fields';

const { choices: maxChoices, dayStartMinutes, shortestIdleLockSeconds, longestIdleLockSeconds } = PREMISES_LIMITS;

const choices = z
  .array(name)
  .max(maxChoices, `Bir listede en çok ${maxChoices} seçenek olabilir.`)
  .refine((names) => new Set(names).size === names.length, 'Aynı seçenek iki kez yazılamaz.');

const settings = z.object({
  name,
  /** Minutes after midnight at which the business day begins. */
  dayStartMinutes: z.int().min(0).max(dayStartMinutes, 'İş günü en geç 12:00’de başlayabilir.'),
  /** 0 means never. */
  idleLockSeconds: z
    .int()
    .refine(
      (seconds) => seconds === 0 || (seconds >= shortestIdleLockSeconds && seconds <= longestIdleLockSeconds),
      `Kilit süresi ${shortestIdleLockSeconds} saniye ile ${longestIdleLockSeconds / 60} dakika arasında olmalı.`,
    ),
  holdLaterCourses: z.boolean(),
  qrOrdering: z.boolean(),
  qrAlcohol: z.boolean(),
  mealCardBrands: choices,
  quickNotes: choices,
});

const managedBranch = settings.extend({ id, archived: z.boolean() });

export type ManagedBranch = z.output<typeof managedBranch>;

export const branches = {
  'branches.list': query({
    summary: "The caller's branches, closed ones included, with all their settings.",
    access: 'manage',
    live: 'setup',
    input: nothing,
    result: z.object({ branches: z.array(managedBranch) }),
  }),
  'branches.create': command({
    summary: 'Open a branch, with one station and no tables or menu.',
    access: 'own',
    input: z.object({ name }),
    result: z.object({ branchId: id }),
  }),
  'branches.update': command({
    summary: "Change any of a branch's settings. Only an owner can change its name.",
    access: 'manage',
    branchFrom: ['branchId'],
    setup: true,
    input: settings.partial().extend({ branchId: id }),
    result: nothing,
  }),
  'branches.archive': command({
    summary: 'Close a branch that has nothing in progress. Its sales stay in the reports.',
    access: 'own',
    input: z.object({ branchId: id }),
    result: nothing,
  }),
  'branches.restore': command({
    summary: 'Open a closed branch again, as it was.',
    access: 'own',
    input: z.object({ branchId: id }),
    result: nothing,
  }),
};
