import { billHandlers } from './bills/handlers';
import { branchHandlers } from './business/handlers';
import type { Handlers } from './core/context';
import type { Core, Listener } from './core/core';
import { forgetOldGuesses } from './core/throttle';
import { correctionHandlers } from './corrections/handlers';
import { floorHandlers } from './floor/handlers';
import { itemHandlers } from './items/handlers';
import { kitchenHandlers } from './kitchen/handlers';
import { menuHandlers } from './menu/handlers';
import { menuFileHandlers } from './menu-file/handlers';
import { orderHandlers } from './orders/handlers';
import { printingHandlers, printOnEvent } from './printing/handlers';
import { forgetOldPrintJobs } from './printing/queue';
import { reportHandlers } from './reports/handlers';
import { sealFinishedDays } from './reports/sealed-days';
import { sessionHandlers } from './session/handlers';
import { shiftHandlers } from './shifts/handlers';

/** One handler for each operation of the contract. */
export const HANDLERS: Handlers = {
  ...sessionHandlers,
  ...branchHandlers,
  ...menuHandlers,
  ...itemHandlers,
  ...floorHandlers,
  ...orderHandlers,
  ...kitchenHandlers,
  ...billHandlers,
  ...correctionHandlers,
  ...shiftHandlers,
  ...printingHandlers,
  ...menuFileHandlers,
  ...reportHandlers,
};

/** Who hears what commands announce. */
export const LISTENERS: readonly Listener[] = [printOnEvent];

/** Work that falls due with time alone. Several processes may run the same sweep at once. */
export const SWEEPS: readonly ((core: Core) => Promise<void>)[] = [
  forgetOldGuesses,
  forgetOldPrintJobs,
  sealFinishedDays,
];
