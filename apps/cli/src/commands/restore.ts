import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Command } from 'commander';
import { listBackups } from '../backups/backup-files';
import { restore } from '../backups/restore';
import { type DataFolder, dataOption, sqliteFolderOf } from '../data/data-folder';
import { causeOf, OperatorError } from '../operator-error';

const LISTED = 10;

function askWhich(folder: DataFolder): OperatorError {
  const paths = listBackups(folder.backups).map(({ path }) => `  ${path}`);
  return new OperatorError(
    paths.length === 0
      ? `${folder.backups} klasöründe yedek yok. Yedek dosyasının yolunu yazın.`
      : ['Hangi yedeğin yükleneceğini yazın. En yeniler (saatler UTC):', ...paths.slice(0, LISTED)].join('\n'),
  );
}

function restoreNamed(named: string | undefined, { data }: { data?: string }): void {
  const folder = sqliteFolderOf(data);
  if (named === undefined) throw askWhich(folder);
  const amongBackups = resolve(folder.backups, named);
  const backup = !existsSync(named) && existsSync(amongBackups) ? amongBackups : resolve(named);

  let kept: string | undefined;
  try {
    kept = restore(backup, folder);
  } catch (error) {
    throw new OperatorError(`Yedek yüklenmedi. ${causeOf(error)}`);
  }
  console.error(
    'Yedek yüklendi; çalışan bir sunucu varsa kendiliğinden devam eder. Yedekten sonraki satışlar ile personel, şifre ve menü değişiklikleri geri alındı.',
  );
  if (kept === undefined) return;
  console.error('Önceki veritabanı burada saklanıyor:');
  console.log(kept);
}

export function addRestoreCommand(program: Command): void {
  program
    .command('restore')
    .description('bir yedeği geri yükler ve önceki veritabanını saklar; sunucu çalışırken de olur')
    .argument('[dosya]', 'yedek dosyası; yazılmazsa yedekler listelenir')
    .addOption(dataOption())
    .action(restoreNamed);
}
