import { z } from 'zod';
import { command } from '../define';
import { id, name, nothing } from '../fields';

const MAX_CHOICES = 30;

const choices = z
  .array(name)
  .max(MAX_CHOICES, `Bir listede en çok ${MAX_CHOICES} seçenek olabilir.`)
  .refine((names) => new Set(names).size === names.length, 'Aynı seçenek iki kez yazılamaz.');

export const branches = {
  'branches.update': command({
    summary: "Change any of a branch's service settings.",
    access: 'manage',
    branchFrom: ['branchId'],
    setup: true,
    input: z.object({
      branchId: id,
      mealCardBrands: choices.optional(),
      quickNotes: choices.optional(),
      holdLaterCourses: z.boolean().optional(),
    }),
    result: nothing,
  }),
};
