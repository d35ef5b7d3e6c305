import * as z from 'zod';
import { command, query } from '../define';
import { id, nothing } from '../fields';

const qrCard = z.object({ tableId: id, label: z.string(), url: z.string() });

export type QrCard = z.output<typeof qrCard>;

export const tableCodes = {
  'tables.qr': query({
    summary: "A table's token, and the address of its guest menu.",
    access: 'manage',
    branchFrom: ['tableId'],
    input: z.object({ tableId: id }),
    result: z.object({ token: z.string(), url: z.string() }),
  }),
  'tables.qrCards': query({
    summary: "The guest menu's address for every table of a branch, and whether guests can order.",
    access: 'manage',
    branchFrom: ['branchId'],
    input: z.object({ branchId: id }),
    result: z.object({ publicUrl: z.string(), qrOrdering: z.boolean(), cards: z.array(qrCard) }),
  }),
  'tables.renewToken': command({
    summary: 'Give a table a new token. Its printed card, and any page opened from it, stop working at once.',
    access: 'manage',
    branchFrom: ['tableId'],
    setup: true,
    input: z.object({ tableId: id }),
    result: nothing,
  }),
};
