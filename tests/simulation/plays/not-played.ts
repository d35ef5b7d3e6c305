import type { CommandName } from '@garson/contract';

/** The commands that no night plays, by the reason why. */
export const NOT_PLAYED: Record<string, CommandName[]> = {
  'It only names, groups or orders things, and touches no order, bill or table state': [
    'areas.create',
    'areas.update',
    'areas.reorder',
    'tables.reorder',
    'stations.reorder',
    'categories.create',
    'categories.update',
    'categories.reorder',
    'items.reorder',
  ],
  'It does in bulk what a played command does to one table or item': [
    'areas.remove',
    'categories.remove',
    'menu.addSample',
    'menu.copy',
    'menu.import',
  ],
  'A night has one branch, in one time zone': [
    'branches.create',
    'branches.archive',
    'branches.restore',
    'business.update',
  ],
  'A night has a fixed cast with fixed secrets; users.update signs them out and shuts them out': [
    'users.create',
    'account.changePassword',
    'account.changePin',
    'devices.signOut',
  ],
  'A night has no print agent; tests/printing runs the real one against failing printers': [
    'printAgents.create',
    'printAgents.renewToken',
    'printAgents.remove',
    'printers.create',
    'printers.update',
    'printers.remove',
    'printers.test',
    'printJobs.retry',
    'printJobs.dismiss',
    'printJobs.reprint',
  ],
};
