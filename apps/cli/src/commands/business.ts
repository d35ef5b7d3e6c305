import { randomBytes, randomInt } from 'node:crypto';
import { Backend, createBusiness, migrate, openDatabase, systemEnvironment, UnusableDatabase } from '@garson/backend';
import { LIMITS } from '@garson/domain';
import { type Command, InvalidArgumentError } from 'commander';
import { dataFolderOf, dataOption, ensureWritable } from '../data/data-folder';
import { OperatorError } from '../operator-error';
import { sourceOf } from '../serving/open-store';

const MAX_TABLES = 500;

const ACCOUNTS = [
  { username: 'patron', name: 'İşletme sahibi', role: 'owner' },
  { username: 'mudur', name: 'Müdür', role: 'manager' },
  { username: 'kasiyer', name: 'Kasiyer', role: 'cashier', discountLimitPct: 10 },
  { username: 'garson', name: 'Garson', role: 'waiter' },
  { username: 'mutfak', name: 'Mutfak', role: 'kitchen' },
] as const;

function parseName(typed: string): string {
  const name = typed.trim();
  if (name !== '' && name.length <= LIMITS.nameLength) return name;
  throw new InvalidArgumentError(`1 ile ${LIMITS.nameLength} karakter arasında olmalı.`);
}

function parseTableCount(typed: string): number {
  if (/^[1-9]\d*$/.test(typed) && Number(typed) <= MAX_TABLES) return Number(typed);
  throw new InvalidArgumentError(`1 ile ${MAX_TABLES} arasında bir sayı yazın.`);
}

async function create({
  code,
  name,
  tables,
  data,
}: {
  code: string;
  name: string;
  tables: number;
  data?: string;
}): Promise<void> {
  const folder = dataFolderOf(data);
  const source = sourceOf(folder);
  if ('file' in source) ensureWritable(folder.path);
  const users = ACCOUNTS.map((account) => ({
    ...account,
    password: randomBytes(6).toString('hex'),
    pin: String(randomInt(100_000, 1_000_000)),
  }));
  const labels = Array.from({ length: tables }, (_, index) => `Masa ${index + 1}`);
  const branch = {
    name: 'Merkez',
    areas: [{ name: 'Salon', tables: labels }],
    stations: [{ name: 'Mutfak' }, { name: 'Bar' }],
  };

  const database = await openDatabase(source);
  try {
    await migrate(database, 'real');
    await createBusiness(new Backend(database, systemEnvironment()).core, { code, name, users, branches: [branch] });
  } catch (error) {
    throw error instanceof UnusableDatabase ? new OperatorError(error.message) : error;
  } finally {
    await database.close();
  }
  console.error(
    'Şifreler ve PIN’ler bir daha gösterilmez; güvenli bir yere kaydedin. Menüyü /panel/ adresinden aktarın.',
  );
  console.log(
    users.map(({ username, password, pin }) => `${username.padEnd(8)} şifre: ${password}  PIN: ${pin}`).join('\n'),
  );
}

export function addBusinessCommand(program: Command): void {
  program
    .command('business')
    .description('işletmelerle çalışır')
    .command('create')
    .description('masaları ve her rol için bir hesabı olan yeni bir işletme kurar')
    .requiredOption('--code <kod>', 'girişte yazılacak işletme kodu', parseName)
    .requiredOption('--name <ad>', 'işletmenin adı', parseName)
    .option('--tables <sayı>', 'masa sayısı', parseTableCount, 20)
    .addOption(dataOption())
    .action(create);
}
