// The entry of the thread that takes a running server's backups, so that orders never wait for one.
import { argv } from 'node:process';
import { copyDatabase } from './copy-database';

const [source = '', target = ''] = argv.slice(2);
copyDatabase(source, target);
