import { approvals } from './approvals';
import { backups } from './backups';
import { bills } from './bills';
import { branches } from './branches';
import { business } from './business';
import { categories } from './categories';
import { corrections } from './corrections';
import { floor } from './floor';
import { guest } from './guest';
import { items } from './items';
import { kitchen } from './kitchen';
import { layout } from './layout';
import { menu } from './menu';
import { menuChanges } from './menu-changes';
import { menuFile } from './menu-file';
import { orders } from './orders';
import { printAgent } from './print-agent';
import { printing } from './printing';
import { reports } from './reports';
import { session } from './session';
import { shifts } from './shifts';
import { tableCodes } from './table-codes';
import { users } from './users';

/** Every operation of the system. Routes, the OpenAPI document, the `Api` type and the permission tests derive from it. */
export const operations = {
  ...session,
  ...users,
  ...business,
  ...branches,
  ...layout,
  ...menu,
  ...categories,
  ...items,
  ...menuChanges,
  ...floor,
  ...orders,
  ...guest,
  ...approvals,
  ...tableCodes,
  ...kitchen,
  ...bills,
  ...corrections,
  ...shifts,
  ...menuFile,
  ...reports,
  ...printing,
  ...printAgent,
  ...backups,
};
