import { rmSync } from 'node:fs';
import { copyToPostgres, migrate, openPostgres } from '@garson/backend';
import type { Command } from 'commander';
import { setAside, settle } from '../backups/set-aside';
import { assertOwnFolder, type DataFolder, type DataKind, dataFolderOf, dataOption } from '../data/data-folder';
import { causeOf, OperatorError } from '../operator-error';
import { claimFolder, kindIn, openMigrated } from '../serving/open-store';

async function copy(folder: DataFolder, kind: DataKind, url: string): Promise<string[]> {
  const target = await openPostgres(url, { heavy: true });
  try {
    await migrate(target, kind);
    return await copyToPostgres(folder.database, target);
  } catch (error) {
    throw new OperatorError(`Taşınamadı; veriler SQLite’ta duruyor. ${causeOf(error)}`);
  } finally {
    await target.close();
  }
}

async function move({ data }: { data?: string }): Promise<void> {
  const url = process.env.DATABASE_URL;
  if (!url) throw new OperatorError('Hedef PostgreSQL veritabanının adresini DATABASE_URL ile verin.');
  const folder = assertOwnFolder(dataFolderOf(data));
  const kind = kindIn(folder);
  if (!kind) throw new OperatorError(`${folder.path} klasöründe veritabanı yok.`);

  // A server must be stopped first: whatever it took after the copy would be left behind.
  const lock = claimFolder(folder);
  try {
    await (await openMigrated(folder, { file: folder.database }, kind)).close();
    settle(folder);
    const codes = await copy(folder, kind, url);
    // Left in place, it would go on taking orders whenever someone forgot DATABASE_URL.
    const kept = setAside(folder, 'before-move');
    rmSync(folder.database);
    console.error(
      `Taşındı: ${codes.join(', ')}. Sunucuyu aynı DATABASE_URL ile başlatın. SQLite dosyası artık burada:`,
    );
    console.log(kept);
  } finally {
    lock.release();
  }
}

export function addMoveCommand(program: Command): void {
  program
    .command('move-to-postgres')
    .description('veri klasöründeki işletmeleri DATABASE_URL ile verilen PostgreSQL veritabanına taşır')
    .addOption(dataOption())
    .action(move);
}
