// The entry of the thread that takes a running server's backups, so that orders never wait for one.
import { argv } from 'node:process';
import { causeOf, codeOf } from '../operator-error';
import { copyDatabase } from './copy-database';

const [source = '', target = '', unfinished] = argv.slice(2);
try {
  copyDatabase(source, target, unfinished);
} catch (error) {
  // SQLite's own error class loses its message on the way to the main thread.
  throw Object.assign(new Error(causeOf(error)), { code: codeOf(error) });
}
