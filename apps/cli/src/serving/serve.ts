import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Backend, systemEnvironment } from '@garson/backend';
import { startServer } from '@garson/server';
import { backUpHourly } from '../backups/take-backup';
import { type DataFolder, type DataKind, dataFolderOf } from '../data/data-folder';
import { DEMO_ACCOUNTS, fillDemo } from '../demo';
import { causeOf, codeOf, OperatorError } from '../operator-error';
import { printUntil } from '../printing';
import { lanHost, qrCodeOf } from './address';
import { openStore, type Store } from './open-store';

export interface ServeOptions {
  port: number;
  data?: string;
  lan?: boolean;
  publicUrl?: string;
  printAgent?: string;
  sales?: boolean;
}

/** Only the stack: a database driver's error object carries the values of the row. */
function logFault(error: unknown): void {
  console.error(`${new Date().toISOString()} ${(error instanceof Error && error.stack) || causeOf(error)}`);
}

/** Serves until SIGINT or SIGTERM, then finishes what is in flight. */
export async function serve(kind: DataKind, options: ServeOptions): Promise<void> {
  const folder = dataFolderOf(options.data, kind);
  const store = await openStore(folder, kind);
  try {
    const business = await store.database.db.selectFrom('businesses').select('id').limit(1).executeTakeFirst();
    if (!business && kind === 'real')
      console.error('Henüz bir işletme yok. Kurmak için: garson-pos business create --code KOD --name AD');
    if (!business && kind === 'demo') {
      console.error('Örnek restoran hazırlanıyor…');
      await fillDemo(store.database, { sales: options.sales ?? true });
    }
    await listen(kind, folder, store, options);
  } finally {
    await store.close();
  }
}

async function listen(
  kind: DataKind,
  folder: DataFolder,
  { source, database }: Store,
  options: ServeOptions,
): Promise<void> {
  const { port, lan, printAgent } = options;
  let address = '';
  const server = await startServer({
    backend: new Backend(database, systemEnvironment({ publicUrl: () => address, onFault: logFault })),
    host: lan ? '0.0.0.0' : '127.0.0.1',
    port,
    webRoot: fileURLToPath(new URL('../web', import.meta.url)),
    worker: { url: new URL('./worker.js', import.meta.url), source },
    trustProxy: 'loopback',
    limitStaffRate: kind === 'real',
  }).catch((error: unknown) => {
    const trouble =
      codeOf(error) === 'EADDRINUSE' ? 'başka bir program tarafından kullanılıyor' : `açılamadı (${causeOf(error)})`;
    throw new OperatorError(`${port} numaralı port ${trouble}; --port ile başka bir port seçin.`);
  });
  const stopped = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);

  address = options.publicUrl ?? `http://${(lan && lanHost()) || '127.0.0.1'}:${server.port}`;
  console.log(
    [
      `Garson POS: ${address}`,
      ...(kind === 'demo' ? [DEMO_ACCOUNTS] : []),
      ...(lan ? [await qrCodeOf(address)] : []),
    ].join('\n'),
  );

  const stopping = new AbortController();
  if ('file' in source && kind === 'real') backUpHourly(folder, stopping.signal, logFault);
  const agent = { serverUrl: server.url, dataDir: join(folder.path, 'print-agent') };
  const printing = printAgent && printUntil(stopping.signal, { ...agent, token: printAgent }).catch(logFault);

  await stopped;
  stopping.abort();
  await printing;
  await server.close();
}
