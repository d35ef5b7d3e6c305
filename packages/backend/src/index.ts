export { Backend } from './backend';
export type * from './business/blueprint';
export { createBusiness } from './business/create-business';
export { hasBusiness, issueSetupToken, newBusiness } from './business/first-run';
export type { Credentials } from './core/context';
export { type Environment, systemEnvironment } from './core/environment';
export { reviveRefusal } from './core/write-path';
export { copyToPostgres } from './db/copy-to-postgres';
export type { Database } from './db/database';
export { Health, isStorageFault } from './db/health';
export {
  assertUsable,
  type DatabaseKind,
  FORMAT_VERSION,
  type Installation,
  migrate,
  readInstallation,
  UnusableDatabase,
} from './db/migrate';
export { type DatabaseSource, openDatabase } from './db/open';
export { openPostgres } from './db/postgres';
export { openSqlite } from './db/sqlite';
export { readPhoto } from './photos/photos';
export { resetPassword } from './users/reset-password';
