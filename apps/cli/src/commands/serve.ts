import { isIP } from 'node:net';
import { type Command, InvalidArgumentError } from 'commander';
import { dataOption } from '../data/data-folder';
import { printTokenOption } from '../printing';
import { type ServeOptions, serve } from '../serving/serve';

function parsePort(typed: string): number {
  if (/^\d{1,5}$/.test(typed) && Number(typed) <= 65_535) return Number(typed);
  throw new InvalidArgumentError('0 ile 65535 arasında bir sayı yazın.');
}

function parsePublicUrl(typed: string): string {
  if (URL.canParse(typed) && /^https?:/i.test(typed)) return new URL(typed).origin;
  throw new InvalidArgumentError('https://pos.example.com gibi tam bir adres yazın.');
}

function parseProxies(typed: string): string {
  const isValid = (entry: string): boolean => {
    const [address = '', bits, ...rest] = entry.trim().split('/');
    const widest = isIP(address) === 4 ? 32 : 128;
    const fits = bits === undefined || (/^[1-9]\d*$/.test(bits) && Number(bits) <= widest);
    return isIP(address) !== 0 && fits && rest.length === 0;
  };
  if (typed.split(',').every(isValid)) return typed;
  throw new InvalidArgumentError('10.0.0.5 ya da 10.0.0.0/24 gibi, virgülle ayrılmış adresler yazın.');
}

function withServerOptions(command: Command): Command {
  return command
    .option('--port <sayı>', 'dinlenecek port', parsePort, 3000)
    .addOption(dataOption())
    .option('--lan', 'yerel ağdaki cihazlara da açar ve adresi QR koduyla gösterir')
    .option('--public-url <adres>', 'cihazların sunucuya ulaştığı adres', parsePublicUrl)
    .option('--trust-proxy <adresler>', 'başka bir makinedeki ters vekil sunucunun adresi', parseProxies)
    .addOption(printTokenOption('--print-agent <anahtar>', 'yazdırma programını da bu süreçte çalıştırır'));
}

export function addServeCommands(program: Command): void {
  withServerOptions(program.command('serve').description('sistemi çalıştırır')).action((options: ServeOptions) =>
    serve('real', options),
  );
  withServerOptions(program.command('demo').description('örnek bir restoranı çalıştırır'))
    .option('--no-sales', 'yeni bir klasörü boş masalarla ve satış geçmişi olmadan kurar')
    .action((options: ServeOptions) => serve('demo', options));
}
