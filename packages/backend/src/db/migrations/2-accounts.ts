import { BOOLEAN, type Migration } from './ddl';

export const pinSessions: Migration = () => [`alter table "sessions" add column "byPin" ${BOOLEAN} default false`];
