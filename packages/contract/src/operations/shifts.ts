import { z } from 'zod';
import { command } from '../define';
import { amount, id } from '../fields';

export const shifts = {
  'shifts.open': command({
    summary: "Open the caller's cash shift in a branch.",
    access: 'till',
    branchFrom: ['branchId'],
    input: z.object({ branchId: id, openingFloat: amount }),
    result: z.object({ shiftId: id }),
  }),
};
