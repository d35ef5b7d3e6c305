import { UnusableDatabase } from '@garson/backend';
import { Refusal } from '@garson/domain';
import { Command } from 'commander';
import { version } from '../../../package.json';
import { addBackupCommand } from './commands/backup';
import { addBusinessCommand } from './commands/business';
import { addMenuCommand } from './commands/menu';
import { addMoveCommand } from './commands/move';
import { addPrintAgentCommand } from './commands/print-agent';
import { addResetPasswordCommand } from './commands/reset-password';
import { addRestoreCommand } from './commands/restore';
import { addServeCommands } from './commands/serve';
import { inTurkish } from './in-turkish';
import { OperatorError } from './operator-error';

// Every file that this process makes, SQLite's own included, is then private to its owner.
process.umask(0o077);

const program = inTurkish(new Command('garson-pos'))
  .description('Kafe ve restoranlar için sipariş, mutfak ve kasa sistemi.')
  .version(version, '-v, --version', 'sürümü gösterir');

addServeCommands(program);
addBusinessCommand(program);
addResetPasswordCommand(program);
addBackupCommand(program);
addRestoreCommand(program);
addMoveCommand(program);
addMenuCommand(program);
addPrintAgentCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof Refusal || error instanceof UnusableDatabase)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
