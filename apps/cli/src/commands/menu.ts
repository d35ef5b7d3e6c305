import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { LIMITS, rowLabel } from '@garson/domain';
import type { Command } from 'commander';
import { OperatorError } from '../operator-error';

/** Reads one byte past the limit, which is enough for the reader to refuse a file of any size at once. */
async function readStart(path: string): Promise<Buffer> {
  try {
    return await buffer(createReadStream(path, { end: LIMITS.menuFileBytes }));
  } catch {
    throw new OperatorError(`“${path}” açılamadı. Dosyanın yerini ve okuma iznini denetleyin.`);
  }
}

async function check(path: string): Promise<void> {
  const { checkMenuFile } = await import('@garson/backend/menu-file');
  const { additions, problems, skippedRows, ignoredColumns, ignoredSheets } = await checkMenuFile(
    await readStart(path),
  );
  for (const column of ignoredColumns) console.error(`Kullanılmayan sütun: ${column}`);
  for (const sheet of ignoredSheets) console.error(`Kullanılmayan sayfa: ${sheet}`);
  for (const skipped of skippedRows) console.error(`${rowLabel(skipped)} atlandı: ${skipped.message}`);
  if (problems.length > 0) {
    throw new OperatorError(problems.map((problem) => `${rowLabel(problem)}: ${problem.message}`).join('\n'));
  }
  console.log(JSON.stringify({ items: additions.map(({ category, name, price }) => ({ category, name, price })) }));
}

export function addMenuCommand(program: Command): void {
  program
    .command('menu')
    .description('menü dosyalarıyla çalışır')
    .command('check')
    .description('bir .xlsx ya da .csv menüyü içe aktarmanın okuyacağı gibi okur; hiçbir şeyi değiştirmez')
    .argument('<dosya>', 'menü dosyası')
    .action(check);
}
