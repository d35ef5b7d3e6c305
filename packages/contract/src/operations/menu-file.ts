import { ALLERGENS, LIMITS } from '@garson/domain';
import * as z from 'zod';
import { command, query } from '../define';
import { download, id, money, name, nothing, price, text } from '../fields';

/** Base64 takes four characters for three bytes; the rest is room for the JSON around it. */
const FILE_BODY_BYTES = Math.ceil(LIMITS.menuFileBytes / 3) * 4 + 1024;

/** A field that is left out stays as it is, or takes its default in a new item. */
const item = z.object({
  category: name,
  name,
  price,
  vatRate: z.int().min(0).max(100).optional(),
  /** A station's name, which is created if the branch lacks it. Null skips the kitchen. */
  station: name.nullable().optional(),
  description: text(LIMITS.descriptionLength).optional(),
  ingredients: text(LIMITS.descriptionLength).optional(),
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length).optional(),
  calories: z.int().min(0).max(LIMITS.calories).optional(),
  alcohol: z.boolean().optional(),
  pork: z.boolean().optional(),
});

const plan = z.object({
  /** The state of the menu that the preview saw. */
  menuVersion: z.int().min(0),
  added: z.array(item).max(LIMITS.menuFileItems),
  changed: z.array(item.partial().extend({ itemId: id })).max(LIMITS.menuFileItems),
});

const rowRemark = z.object({
  /** Named only where a workbook has several lists. */
  sheet: z.string().nullable(),
  row: z.int(),
  message: z.string(),
});

const preview = z.object({
  /** What to hand to `menu.import`. Null while there is a problem. */
  plan: plan.nullable(),
  problems: z.array(rowRemark),
  additions: z.array(
    z.object({ category: z.string(), name: z.string(), price: money, station: z.string().nullable() }),
  ),
  changes: z.array(
    z.object({
      category: z.string(),
      name: z.string(),
      fields: z.array(z.object({ title: z.string(), from: z.string(), to: z.string() })),
    }),
  ),
  unchangedCount: z.int(),
  newCategories: z.array(z.string()),
  newStations: z.array(z.string()),
  skippedRows: z.array(rowRemark),
  ignoredColumns: z.array(z.string()),
  ignoredSheets: z.array(z.string()),
});

export type MenuFileItem = z.output<typeof item>;
export type MenuImportPlan = z.output<typeof plan>;
export type MenuImportPreview = z.output<typeof preview>;
export type RowRemark = z.output<typeof rowRemark>;

export const menuFile = {
  'menu.previewImport': query({
    summary: 'Read an .xlsx or .csv menu, sent as base64, and say what importing it would add and change.',
    access: 'manage',
    branchFrom: ['branchId'],
    heavy: true,
    bodyLimit: FILE_BODY_BYTES,
    input: z.object({ branchId: id, content: z.string().max(FILE_BODY_BYTES) }),
    result: preview,
  }),
  'menu.import': command({
    summary: "Apply a preview's plan, whole or not at all. Refused if the menu has changed since the preview.",
    access: 'manage',
    branchFrom: ['branchId'],
    setup: true,
    bodyLimit: FILE_BODY_BYTES,
    input: z.object({ branchId: id, plan }),
    result: z.object({ addedCount: z.int(), changedCount: z.int() }),
  }),
  'menu.export': query({
    summary: "A branch's menu as a workbook that imports back unchanged.",
    access: 'manage',
    branchFrom: ['branchId'],
    heavy: true,
    input: z.object({ branchId: id }),
    result: download,
  }),
  'menu.template': query({
    summary: 'A workbook to fill in and import, with a few sample rows.',
    access: 'manage',
    heavy: true,
    input: nothing,
    result: download,
  }),
};
