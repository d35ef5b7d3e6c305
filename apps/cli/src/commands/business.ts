import { randomBytes } from 'node:crypto';
import { Backend, createBusiness, newBusiness, systemEnvironment } from '@garson/backend';
import { businessCodeProblem, LIMITS, usernameProblem } from '@garson/domain';
import { type Command, InvalidArgumentError } from 'commander';
import { dataFolderOf, dataOption } from '../data/data-folder';
import { withDatabase } from '../serving/open-store';

interface Options {
  code: string;
  name: string;
  username: string;
  data?: string;
}

function heldTo(problemOf: (value: string) => string | undefined): (typed: string) => string {
  return (typed) => {
    const value = typed.normalize('NFC').trim();
    const problem = problemOf(value);
    if (problem) throw new InvalidArgumentError(problem);
    return value;
  };
}

function nameProblem(name: string): string | undefined {
  const fits = name !== '' && name.length <= LIMITS.nameLength;
  return fits ? undefined : `1 ile ${LIMITS.nameLength} karakter arasında olmalı.`;
}

async function create({ code, name, username, data }: Options): Promise<void> {
  const password = randomBytes(8).toString('hex');
  const blueprint = newBusiness({
    businessCode: code,
    businessName: name,
    ownerName: 'İşletme sahibi',
    username,
    password,
  });
  await withDatabase(
    dataFolderOf(data),
    (database) => createBusiness(new Backend(database, systemEnvironment()).core, blueprint),
    'real',
  );
  console.error(
    'İşletme kuruldu. Sahibi /panel/ adresinden girip kuruluma devam edebilir. Şifre bir daha gösterilmez.',
  );
  console.log(`İşletme kodu: ${code}\nKullanıcı adı: ${username}\nŞifre: ${password}`);
}

export function addBusinessCommand(program: Command): void {
  program
    .command('business')
    .description('işletmelerle çalışır')
    .command('create')
    .description('yeni bir işletme ve sahibinin hesabını açar')
    .requiredOption('--code <kod>', 'girişte yazılacak işletme kodu', heldTo(businessCodeProblem))
    .requiredOption('--name <ad>', 'işletmenin adı', heldTo(nameProblem))
    .option('--username <ad>', 'işletme sahibinin kullanıcı adı', heldTo(usernameProblem), 'patron')
    .addOption(dataOption())
    .action(create);
}
