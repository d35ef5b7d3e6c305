import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from '../checkout/free-port.js';
import { TaskFailure } from '../checkout/progress.js';

const debianHome = '/usr/lib/postgresql';

/**
 * Gives `work` the database named by GARSON_TEST_DATABASE_URL, or else a throwaway server on loopback.
 * @param {(url: string) => Promise<void>} work
 * @returns {Promise<void>}
 */
export async function withPostgres(work) {
  if (process.env.GARSON_TEST_DATABASE_URL) return work(process.env.GARSON_TEST_DATABASE_URL);

  const cluster = await startCluster();
  await work(cluster.url).finally(cluster.remove);
}

/**
 * A throwaway PostgreSQL server on loopback. `crash` ends it without a checkpoint, and `start` brings it back.
 * @returns {Promise<{url: string, crash(): void, start(): void, remove(): void}>}
 */
export async function startCluster() {
  const programs = programFolder();
  const folder = mkdtempSync(join(tmpdir(), 'garson-postgres-'));
  const data = join(folder, 'data');
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: postgresId('-u'), gid: postgresId('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  /** @type {(program: string, ...args: string[]) => void} */
  const call = (program, ...args) => {
    execFileSync(join(programs, program), ['-D', data, ...args], { cwd: folder, ...owner });
  };

  const port = await freePort();
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300`;
  const start = () => call('pg_ctl', 'start', '--wait', '--log', join(folder, 'log'), '-o', settings);
  const crash = () => call('pg_ctl', 'stop', '--mode=immediate');
  const remove = () => {
    if (existsSync(join(data, 'postmaster.pid'))) crash();
    rmSync(folder, { recursive: true, force: true });
  };
  try {
    call('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-locale', '--no-sync');
    start();
  } catch (error) {
    remove();
    throw error;
  }
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, crash, start, remove };
}

function programFolder() {
  const debian = existsSync(debianHome) ? readdirSync(debianHome).map((major) => join(debianHome, major, 'bin')) : [];
  const folder = [...(process.env.PATH ?? '').split(delimiter), ...debian].find((candidate) =>
    existsSync(join(candidate, 'initdb')),
  );
  if (!folder) throw new TaskFailure('Install PostgreSQL: these tests start a server of their own with initdb.');
  return folder;
}

/** @param {'-u' | '-g'} kind */
function postgresId(kind) {
  return Number(execFileSync('id', [kind, 'postgres'], { encoding: 'utf8' }));
}
