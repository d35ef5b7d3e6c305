import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CLI, startProgram } from '../../../bench/programs';

/** The built `serve` command on a new data folder, and the set-up link that it printed. */
export async function serveEmptyFolder(...flags: string[]) {
  // Never a database that the developer's shell points to.
  delete process.env.DATABASE_URL;
  const data = mkdtempSync(join(tmpdir(), 'garson-'));
  const server = await startProgram([CLI, 'serve', '--port', '0', '--data', data, ...flags]);
  return {
    url: server.url,
    link: /Kurulum bağlantısı: (\S+)/.exec(server.printed)?.[1] ?? '',
    async stop() {
      await server.stop();
      rmSync(data, { recursive: true });
    },
  };
}
