import { existsSync } from 'node:fs';
import type { Command } from 'commander';
import { takeBackup } from '../backups/take-backup';
import { dataOption, sqliteFolderOf } from '../data/data-folder';
import { OperatorError } from '../operator-error';

export function addBackupCommand(program: Command): void {
  program
    .command('backup')
    .description('SQLite veritabanının yedeğini alır; sunucu çalışırken de olur')
    .addOption(dataOption())
    .action(async ({ data }: { data?: string }) => {
      const folder = sqliteFolderOf(data);
      if (!existsSync(folder.database)) throw new OperatorError(`${folder.path} klasöründe veritabanı yok.`);
      console.log(await takeBackup(folder, 'manual'));
    });
}
