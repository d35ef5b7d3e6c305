import type { Migration } from './ddl';

/** Not a foreign key: visits refer to tables, and a copy of the database needs an order to write them in. */
export const paidParties: Migration = () => ['alter table "tables" add column "paidVisitId" text'];
