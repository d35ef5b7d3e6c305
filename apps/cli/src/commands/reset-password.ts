import { randomInt } from 'node:crypto';
import { existsSync } from 'node:fs';
import { Backend, resetPassword, systemEnvironment } from '@garson/backend';
import type { Command } from 'commander';
import { dataFolderOf, dataOption } from '../data/data-folder';
import { OperatorError } from '../operator-error';
import { sourceOf, withDatabase } from '../serving/open-store';

/** No character that looks like another, since the password is read off one screen and typed into another. */
const CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789';
const PASSWORD_LENGTH = 12;

/** The password is made here, and not taken as an argument, which the shell's history would keep. */
async function reset({ code, username, data }: { code?: string; username?: string; data?: string }): Promise<void> {
  const folder = dataFolderOf(data);
  if ('file' in sourceOf(folder) && !existsSync(folder.database))
    throw new OperatorError(`${folder.path} klasöründe veritabanı yok; klasörü --data ile belirtin.`);

  const password = Array.from({ length: PASSWORD_LENGTH }, () => CHARACTERS[randomInt(CHARACTERS.length)]).join('');
  const account = await withDatabase(folder, (database) =>
    resetPassword(new Backend(database, systemEnvironment()).core, { businessCode: code, username, password }),
  );
  console.error(`İşletme kodu: ${account.businessCode}\nKullanıcı adı: ${account.username}`);
  console.error('Açık oturumları kapatıldı. Giriş yapınca Hesabım’dan değiştirebileceğiniz yeni şifre:');
  console.log(password);
}

export function addResetPasswordCommand(program: Command): void {
  program
    .command('reset-password')
    .description('şifresini unutan birine yeni bir şifre verir; sunucu çalışırken de olur')
    .option('--code <kod>', 'işletme kodu; tek işletme varsa gerekmez')
    .option('--username <ad>', 'kullanıcı adı; yazılmazsa işletme sahibi')
    .addOption(dataOption())
    .action(reset);
}
