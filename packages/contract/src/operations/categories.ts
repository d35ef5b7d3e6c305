import { LIMITS } from '@garson/domain';
import * as z from 'zod';
import { command } from '../define';
import { id, name, nothing } from '../fields';

export const categories = {
  'categories.create': command({
    summary: 'Add a category at the end of the menu.',
    access: 'manage',
    branchFrom: ['branchId'],
    setup: true,
    input: z.object({ branchId: id, name }),
    result: z.object({ categoryId: id }),
  }),
  'categories.update': command({
    summary: 'Rename a category.',
    access: 'manage',
    branchFrom: ['categoryId'],
    setup: true,
    input: z.object({ categoryId: id, name }),
    result: nothing,
  }),
  'categories.reorder': command({
    summary: "Put a branch's categories in this order. Any that are left out follow.",
    access: 'manage',
    branchFrom: ['branchId'],
    setup: true,
    input: z.object({ branchId: id, categoryIds: z.array(id).min(1).max(LIMITS.menuFileItems) }),
    result: nothing,
  }),
  'categories.remove': command({
    summary: 'Take a category off the menu. One that has items is refused unless they are to go with it.',
    access: 'manage',
    branchFrom: ['categoryId'],
    setup: true,
    input: z.object({ categoryId: id, withItems: z.boolean().optional() }),
    result: nothing,
  }),
};
