import { PREMISES_LIMITS } from '@garson/domain';
import * as z from 'zod';
import { command, query } from '../define';
import { id, name, nothing } from '../fields';

const labels = z.array(name).max(PREMISES_LIMITS.tables, `Bir şubede en çok ${PREMISES_LIMITS.tables} masa olabilir.`);

/** Rows that are left out follow these, in their old order. */
const order = z.array(id).min(1).max(PREMISES_LIMITS.tables);

const managedStation = z.object({
  id,
  name: z.string(),
  hasScreen: z.boolean(),
  itemCount: z.int(),
  printerNames: z.array(z.string()),
});

export type ManagedStation = z.output<typeof managedStation>;

const inBranch = { access: 'manage', branchFrom: ['branchId'], setup: true } as const;
const ofArea = { ...inBranch, branchFrom: ['areaId'] } as const;
const ofTable = { ...inBranch, branchFrom: ['tableId'] } as const;
const ofStation = { ...inBranch, branchFrom: ['stationId'] } as const;

export const layout = {
  'areas.create': command({
    summary: 'Add an area, with any tables.',
    ...inBranch,
    input: z.object({ branchId: id, name, labels: labels.optional() }),
    result: z.object({ areaId: id, tableIds: z.array(id) }),
  }),
  'areas.update': command({
    summary: 'Rename an area.',
    ...ofArea,
    input: z.object({ areaId: id, name }),
    result: nothing,
  }),
  'areas.reorder': command({
    summary: "Put a branch's areas in this order.",
    ...inBranch,
    input: z.object({ branchId: id, areaIds: order }),
    result: nothing,
  }),
  'areas.remove': command({
    summary: 'Remove an area with its tables, if none is in use.',
    ...ofArea,
    input: z.object({ areaId: id }),
    result: nothing,
  }),

  'tables.create': command({
    summary: 'Add tables at the end of an area. A label is unique in its branch.',
    ...ofArea,
    input: z.object({ areaId: id, labels: labels.min(1, 'En az bir masa ekleyin.') }),
    result: z.object({ tableIds: z.array(id) }),
  }),
  'tables.update': command({
    summary: 'Rename a table, or put it in another area. Its party and QR code stay with it.',
    ...ofTable,
    input: z.object({ tableId: id, label: name.optional(), areaId: id.optional() }),
    result: nothing,
  }),
  'tables.reorder': command({
    summary: "Put an area's tables in this order.",
    ...ofArea,
    input: z.object({ areaId: id, tableIds: order }),
    result: nothing,
  }),
  'tables.remove': command({
    summary: 'Remove a table that has no party, pending order or open request.',
    ...ofTable,
    input: z.object({ tableId: id }),
    result: nothing,
  }),

  'stations.list': query({
    summary: "A branch's stations, with what depends on each.",
    access: 'manage',
    branchFrom: ['branchId'],
    live: 'setup',
    input: z.object({ branchId: id }),
    result: z.object({ stations: z.array(managedStation) }),
  }),
  'stations.create': command({
    summary: 'Add a station.',
    ...inBranch,
    input: z.object({ branchId: id, name, hasScreen: z.boolean().optional() }),
    result: z.object({ stationId: id }),
  }),
  'stations.update': command({
    summary: 'Rename a station, or say whether it has a screen.',
    ...ofStation,
    input: z.object({ stationId: id, name: name.optional(), hasScreen: z.boolean().optional() }),
    result: nothing,
  }),
  'stations.reorder': command({
    summary: "Put a branch's stations in this order.",
    ...inBranch,
    input: z.object({ branchId: id, stationIds: order }),
    result: nothing,
  }),
  'stations.remove': command({
    summary: 'Remove a station that has no work or printer. If it has items, name the station that takes them over.',
    ...ofStation,
    input: z.object({ stationId: id, toStationId: id.optional() }),
    result: nothing,
  }),
};
