import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { root } from './paths.js';

const retryMs = 200;
// Below the ports that systems hand to outgoing connections.
const ports = { first: 20_000, count: 10_000 };

/**
 * Runs `work` while no other process of this checkout does so under the same name. The lock is a listening socket,
 * which the system releases however its holder ends.
 * @template T
 * @param {string} name
 * @param {() => Promise<T>} work
 * @returns {Promise<T>}
 */
export async function withLock(name, work) {
  const digest = createHash('sha256').update(`${root}\0${name}`).digest();
  const address =
    process.platform === 'linux'
      ? { path: `\0garson-${digest.toString('hex')}` }
      : { host: '127.0.0.1', port: ports.first + (digest.readUInt32BE() % ports.count) };
  let holder = await tryListening(address);
  if (!holder) console.error(`… Waiting for another process to finish: ${name}`);
  while (!holder) {
    await sleep(retryMs);
    holder = await tryListening(address);
  }
  try {
    return await work();
  } finally {
    holder.close();
  }
}

/** @param {import('node:net').ListenOptions} address */
async function tryListening(address) {
  const server = createServer().listen(address);
  try {
    await once(server, 'listening');
    return server;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'EADDRINUSE') return undefined;
    throw error;
  }
}
