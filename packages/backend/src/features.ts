import { expireUnansweredOrders } from './approvals/expiry';
import { approvalHandlers } from './approvals/handlers';
import { backupHandlers } from './backups/handlers';
import { billHandlers } from './bills/handlers';
import { branchHandlers } from './business/branches';
import { firstRunHandlers } from './business/first-run';
import { settingsHandlers } from './business/settings';
import { categoryHandlers } from './categories/handlers';
import type { Handlers } from './core/context';
import type { Core, Listener } from './core/core';
import { forgetOldGuesses } from './core/throttle';
import { correctionHandlers } from './corrections/handlers';
import { floorHandlers } from './floor/handlers';
import { guestHandlers } from './guest/handlers';
import { itemHandlers } from './items/handlers';
import { kitchenHandlers } from './kitchen/handlers';
import { menuHandlers } from './menu/handlers';
import { menuCopyHandlers } from './menu-copy/handlers';
import { menuFileHandlers } from './menu-file/handlers';
import { orderHandlers } from './orders/handlers';
import { areaHandlers } from './premises/areas';
import { stationHandlers } from './premises/stations';
import { tableHandlers } from './premises/tables';
import { printingHandlers, printOnEvent } from './printing/handlers';
import { forgetOldPrintJobs } from './printing/queue';
import { reportHandlers } from './reports/handlers';
import { sealFinishedDays } from './reports/sealed-days';
import { requestHandlers } from './requests/handlers';
import { sampleMenuHandlers } from './sample-menu/handlers';
import { sessionHandlers } from './session/handlers';
import { shiftHandlers } from './shifts/handlers';
import { tableCodeHandlers } from './table-codes/handlers';
import { deviceHandlers } from './users/devices';
import { userHandlers } from './users/handlers';
import { ownAccountHandlers } from './users/own-account';

/** One handler for each operation of the contract. */
export const HANDLERS: Handlers = {
  ...sessionHandlers,
  ...userHandlers,
  ...ownAccountHandlers,
  ...deviceHandlers,
  ...firstRunHandlers,
  ...branchHandlers,
  ...settingsHandlers,
  ...areaHandlers,
  ...tableHandlers,
  ...stationHandlers,
  ...sampleMenuHandlers,
  ...menuHandlers,
  ...categoryHandlers,
  ...itemHandlers,
  ...menuCopyHandlers,
  ...floorHandlers,
  ...orderHandlers,
  ...guestHandlers,
  ...approvalHandlers,
  ...requestHandlers,
  ...tableCodeHandlers,
  ...kitchenHandlers,
  ...billHandlers,
  ...correctionHandlers,
  ...shiftHandlers,
  ...printingHandlers,
  ...menuFileHandlers,
  ...reportHandlers,
  ...backupHandlers,
};

/** Who hears what commands announce. */
export const LISTENERS: readonly Listener[] = [printOnEvent];

/** Work that falls due with time alone. Several processes may run the same sweep at once. */
export const SWEEPS: readonly ((core: Core) => Promise<void>)[] = [
  expireUnansweredOrders,
  forgetOldGuesses,
  forgetOldPrintJobs,
  sealFinishedDays,
];
