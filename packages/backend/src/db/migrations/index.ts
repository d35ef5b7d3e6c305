import { accountTables } from './1-accounts';
import { printingTables } from './1-printing';
import { serviceTables } from './1-service';
import { setupTables } from './1-setup';
import { tillTables } from './1-till';
import { pinSessions } from './2-accounts';
import { paidParties } from './2-floor';
import { guestIndexes } from './2-guest';
import { itemCourses } from './2-menu';
import type { Migration } from './ddl';

/** Entry n makes format n + 1. A released entry never changes. */
export const MIGRATIONS: readonly Migration[] = [
  (dialect) =>
    [accountTables, setupTables, serviceTables, tillTables, printingTables].flatMap((tables) => tables(dialect)),
  (dialect) => [itemCourses, pinSessions, guestIndexes, paidParties].flatMap((change) => change(dialect)),
];
