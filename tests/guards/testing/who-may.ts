// Written from what each job is for, and not from the contract, which the matrix holds to it.

const EVERYONE = `
  session.get session.today session.colleagues session.switchUser session.signOut
  account.changePassword account.changePin
  menu.get printers.list printJobs.unprinted`;

/** İkram and void start at the table, and take a manager's PIN. */
const WAITER = `
  floor.list visits.get visits.update menu.bestSellers tables.move tables.join tables.moveLines
  orders.create orders.fire orders.markServed
  approvals.pending orders.approve orders.reject requests.open requests.handle
  bills.get bills.complimentary bills.void printJobs.enqueue printJobs.retry printJobs.dismiss`;

const CASHIER = `
  bills.open bills.closed bills.pay bills.discount bills.split bills.cancelSplit bills.merge bills.close
  bills.writeOff bills.reopen payments.reverse payments.refund
  shifts.list shifts.open shifts.moveCash shifts.close`;

const KITCHEN = 'kds.tickets kds.pass kds.finished kds.setStatus kds.acknowledgeVoid items.setSoldOut';

const MANAGER = `
  reports.daily reports.range reports.export audit.list audit.people backups.status setup.progress
  users.list users.create users.update devices.list devices.address devices.signOut branches.list branches.update
  areas.create areas.update areas.reorder areas.remove
  tables.create tables.update tables.reorder tables.remove tables.qr tables.qrCards tables.renewToken
  stations.list stations.create stations.update stations.reorder stations.remove
  categories.create categories.update categories.reorder categories.remove
  items.create items.update items.remove items.reorder items.applyOptionGroup
  menu.addSample menu.changePrices menu.previewCopy menu.copy menu.previewImport menu.import menu.export menu.template
  printAgents.create printAgents.renewToken printAgents.remove
  printers.create printers.createPreview printers.update printers.remove printers.test
  printJobs.list printJobs.paper printJobs.reprint printJobs.enqueueDay`;

const OWNER = 'business.update branches.create branches.archive branches.restore';

const OPEN = 'session.signIn setup.check setup.claim';

const names = (...lists) => [OPEN, ...lists].join(' ').trim().split(/\s+/);

/** The operations that each kind of caller may use. */
export const MAY_CALL = {
  nobody: names(),
  guest: names('guest.menu guest.order guest.request guest.progress'),
  agent: names('agent.poll agent.claim agent.report'),
  kitchen: names(EVERYONE, KITCHEN),
  waiter: names(EVERYONE, WAITER),
  cashier: names(EVERYONE, WAITER, CASHIER),
  manager: names(EVERYONE, WAITER, CASHIER, KITCHEN, MANAGER),
  owner: names(EVERYONE, WAITER, CASHIER, KITCHEN, MANAGER, OWNER),
};

export function whoMayCall(name) {
  return Object.keys(MAY_CALL).filter((caller) => MAY_CALL[caller].includes(name));
}

/** The one secret that a caller has. It is sent wherever a call has room for one. */
export function tokenOf(place, caller) {
  return (
    { nobody: undefined, guest: place.tableToken, agent: place.agent.token }[caller] ?? place.people[caller]?.token
  );
}
