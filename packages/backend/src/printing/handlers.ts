import type { Listener } from '../core/core';
import { agentHandlers } from './agent-handlers';
import { jobHandlers } from './job-handlers';
import { printForKitchen } from './kitchen-jobs';
import { printerSetups } from './printers';
import { setupHandlers } from './setup';
import { openDrawer, printShift, tillJobHandlers } from './till-jobs';

export const printingHandlers = { ...setupHandlers, ...tillJobHandlers, ...jobHandlers, ...agentHandlers };

/** Queues what a command calls for, in that command's transaction: there is no order without its ticket. */
export const printOnEvent: Listener = async (context, event) => {
  const printers = await printerSetups(context);
  switch (event.type) {
    case 'cashTaken':
      return openDrawer(context, printers);
    case 'shiftClosed':
      return printShift(context, printers, event.shiftId);
    case 'orderSent':
    case 'courseFired':
    case 'linesVoided':
    case 'linesMoved':
      return printForKitchen(context, printers, event);
  }
};
