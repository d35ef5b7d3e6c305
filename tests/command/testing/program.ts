import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

export const LONG = process.env.GARSON_LONG === '1';

/** For a test that starts several processes on a busy machine. */
export const SLOW = { timeout: LONG ? 1_800_000 : 120_000 };

export function scratch() {
  const folder = mkdtempSync(join(tmpdir(), 'garson-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

/** Speaks the wire protocol, and none of our client's code. */
function clientOf(url: string) {
  async function request(path, body, token?) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const response = await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) });
    return { status: response.status, body: await response.json() };
  }
  const post = async (path, body, token?) => (await request(path, body, token)).body;

  return {
    url,
    request,
    post,
    command: (name, input, token) => post(`/api/${name}`, { clientId: randomUUID(), ...input }, token),
    health: async () => (await fetch(`${url}/healthz`)).status,
    /** One socket that never reconnects. Wait on what it has seen with `expect.poll`. */
    watch(query, input, token) {
      const seen = { latest: undefined, closed: false };
      const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
      onTestFinished(() => socket.terminate());
      socket.on('open', () => {
        socket.send(JSON.stringify({ type: 'auth', token }));
        socket.send(JSON.stringify({ type: 'subscribe', id: 1, query, input }));
      });
      socket.on('message', (data) => {
        const message = JSON.parse(String(data));
        if (message.type === 'result') seen.latest = message.data;
      });
      socket.on('error', () => {}).on('close', () => Object.assign(seen, { closed: true }));
      return seen;
    },
  };
}

/** The `garson-pos` command as a process of its own: by default the checkout's build, on SQLite. */
export function program({ command = [process.execPath, resolve('dist/server/main.js')], env = {}, cwd = '.' } = {}) {
  function launch(args) {
    const [file, ...before] = command;
    const child = spawn(file, [...before, ...args], { cwd, env: { ...process.env, DATABASE_URL: '', ...env } });
    const exited = once(child, 'exit').then(([code]) => code);
    const stop = (signal) => {
      child.kill(signal);
      return exited;
    };
    onTestFinished(async () => void (await stop('SIGKILL')));
    return { child, exited, stop, stderr: text(child.stderr) };
  }

  return {
    async run(...args) {
      const { child, exited, stderr } = launch(args);
      return { stdout: await text(child.stdout), stderr: await stderr, code: await exited };
    },

    /** Resolves once the server listens, on a free port unless the arguments name one. */
    async start(name, ...args) {
      const { child, exited, stop, stderr } = launch([name, '--port', '0', ...args]);
      const stdout = [];
      child.stdout.on('data', (chunk) => stdout.push(chunk));
      const printed = await Promise.race([once(child.stdout, 'data'), exited]);
      if (!Array.isArray(printed)) throw new Error(`The server ended with ${printed}: ${await stderr}`);
      const [url] = /https?:\S+/.exec(String(printed));
      return { ...clientOf(url), pid: child.pid, stop, stdout, stderr };
    },
  };
}

export const { run, start } = program();
