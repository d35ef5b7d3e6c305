import { randomUUID } from 'node:crypto';
import { PASSWORD } from '@garson/backend/testing';
import { INPUTS } from './fields';
import { PIN } from './place';

/** What a field holds, by its path or else its name. Every id field must be here or in `BY_OPERATION`. */
const byField = (p) => ({
  'after.id': p.paymentId,
  'approval.userId': p.people.manager.id,
  'group.id': p.items[0].optionGroups[0].id,
  'group.options.id': p.items[0].optionGroups[0].options[0].id,
  'optionGroups.id': p.items[0].optionGroups[0].id,
  'optionGroups.options.id': p.items[0].optionGroups[0].options[0].id,
  agentId: p.agent.agentId,
  areaId: p.areaIds[0],
  areaIds: p.areaIds[1],
  billId: p.party.billId,
  branchId: p.branchId,
  branchIds: p.branchId,
  categoryId: p.categoryId,
  categoryIds: p.categoryId,
  clientIds: p.guestClientId,
  fromBranchId: p.annexId,
  intoBillId: p.nextParty.billId,
  itemId: p.items[0].id,
  itemIds: p.items[0].id,
  jobId: p.jobs.queued,
  jobIds: p.jobs.queued,
  lineId: p.line.id,
  lineIds: p.line.orderLineId,
  optionIds: p.items[0].optionGroups[0].options[0].id,
  orderId: p.orderId,
  orderLineIds: p.line.orderLineId,
  paymentId: p.paymentId,
  printerId: p.printerId,
  requestId: p.requestId,
  sessionId: p.sessionId,
  shiftId: p.shiftId,
  stationId: p.stations[0].id,
  stationIds: p.stations[0].id,
  tableId: p.tables.seated,
  tableIds: p.tables.neighbour,
  toStationId: p.stations[0].id,
  toTableId: p.tables.neighbour,
  userId: p.people.colleague.id,
  visitId: p.party.visitId,
  waiterId: p.people.colleague.id,
  authorId: p.people.colleague.id,

  address: 'tcp://127.0.0.1:9101',
  businessCode: p.businessCode,
  clientId: randomUUID(),
  content: Buffer.from('Kategori;Ürün adı;Fiyat\nÇorbalar;Mercimek;50\n').toString('base64'),
  currentPassword: PASSWORD,
  date: '2027-01-08',
  from: '2027-01-07',
  journalId: 'journal',
  method: 'card',
  newPassword: 'yepyeni bir şifre',
  newPin: '9753',
  password: PASSWORD,
  pin: PIN,
  shownPrice: 100_00,
  tableToken: p.tableToken,
  timezone: 'Europe/Berlin',
  to: '2027-01-08',
});

/** Where an operation needs other values to succeed. A field that is named here is always sent. */
const BY_OPERATION = {
  'areas.remove': (p) => ({ areaId: p.areaIds[1] }),
  'bills.close': (p) => ({ billId: p.given.billId }),
  'bills.reopen': (p) => ({ billId: p.today.bill.id }),
  'bills.split': (p) => ({ 'lines.lineId': p.line.id }),
  'branches.archive': (p) => ({ branchId: p.annexId }),
  'categories.remove': () => ({ withItems: true }),
  'menu.import': (p) => ({ 'plan.menuVersion': p.menuVersion, 'plan.changed.price': 120_00 }),
  'orders.create': (p) => ({ tableId: p.tables.seated }),
  'payments.refund': (p) => ({ paymentId: p.yesterday.paymentId, shiftId: p.shiftId }),
  'payments.reverse': (p) => ({ shiftId: p.shiftId }),
  'printAgents.remove': (p) => ({ agentId: p.idleAgentId }),
  'printJobs.reprint': (p) => ({ jobId: p.jobs.printed }),
  'printJobs.retry': (p) => ({ jobId: p.jobs.failed }),
  'session.signIn': (p) => ({ username: `waiter.${p.mark}` }),
  'session.switchUser': () => ({ pin: PIN }),
  'stations.remove': (p) => ({ stationId: p.stations[1].id, toStationId: p.stations[0].id }),
  'tables.move': (p) => ({ toTableId: p.tables.free }),
  'tables.remove': (p) => ({ tableId: p.tables.free }),
};

/** What has to happen at a place first, for an operation to succeed there. */
export const BEFORE = {
  'menu.addSample': ({ people, categoryId }) =>
    people.manager.call('categories.remove', { categoryId, withItems: true }),
  'shifts.open': ({ people, shiftId }) => people.cashier.call('shifts.close', { shiftId, countedCash: 0 }),
  async 'menu.import'(place) {
    const { branchId, content } = byField(place);
    place.menuVersion = (await place.people.manager.call('menu.previewImport', { branchId, content })).plan.menuVersion;
  },
};

function plainValue({ schema }) {
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'boolean') return true;
  return schema.type === 'string' ? 'Deneme' : Math.max(schema.minimum ?? 1, 1);
}

/** A good input for an operation at a place: its required fields, a manager's approval, and the field `including`. */
export function sampleOf(name, place, including) {
  const special = BY_OPERATION[name]?.(place) ?? {};
  const values = { ...byField(place), ...special };
  const wanted = [...Object.keys(special), 'approval', including?.key];
  const isSent = ({ required, key }) => required || wanted.some((other) => `${other}.`.startsWith(`${key}.`));

  function fill(field) {
    const { schema, children, key } = field;
    if (schema.type === 'array') return children.map(fill);
    if (schema.type === 'object')
      return Object.fromEntries(children.filter(isSent).map((child) => [child.name, fill(child)]));
    const value = values[key] ?? values[field.name];
    if (value === undefined && field.isId)
      throw new Error(`${name} has an id field, ${key}, that tests/guards/testing/samples.ts does not know`);
    return value ?? plainValue(field);
  }
  return fill(INPUTS[name]);
}
