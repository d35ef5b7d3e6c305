// The entry of every npm script: `node scripts/run.js <task> [arguments]`. It needs nothing installed.
import { requireNode } from '../bin/require-node.js';

requireNode();
import('./tasks.js').then(({ runTask }) => runTask(process.argv.slice(2)));
