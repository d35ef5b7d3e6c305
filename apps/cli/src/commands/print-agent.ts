import { join } from 'node:path';
import { type Command, InvalidArgumentError, Option } from 'commander';
import { dataFolderOf } from '../data/data-folder';
import { printTokenOption, printUntil } from '../printing';

function webAddress(typed: string): string {
  if (/^https?:\/\//i.test(typed) && URL.canParse(typed)) return typed;
  throw new InvalidArgumentError('Örnek: http://192.168.1.10:3000');
}

export function addPrintAgentCommand(program: Command): void {
  program
    .command('print-agent')
    .description('fişleri sunucudan alır ve bu bilgisayarın eriştiği yazıcılara basar')
    .addOption(new Option('--server <adres>', 'sunucunun adresi').argParser(webAddress).makeOptionMandatory())
    .addOption(
      printTokenOption('--token <anahtar>', 'yönetim panelinin verdiği yazdırma anahtarı').makeOptionMandatory(),
    )
    .option('--data <klasör>', 'basılan fişlerin kaydının tutulduğu klasör')
    .action(async (options: { server: string; token: string; data?: string }) => {
      const stop = new AbortController();
      for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop.abort());
      const dataDir = options.data ?? join(dataFolderOf(undefined).path, 'print-agent');
      await printUntil(stop.signal, { serverUrl: options.server, token: options.token, dataDir });
    });
}
