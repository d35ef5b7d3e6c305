import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { restaurant } from '@garson/backend/testing/vitest';
import { isRefusalCode, REFUSAL_STATUS } from '@garson/domain';
import { startServer } from '@garson/server';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

const TURKISH = /[çğıöşüÇĞİÖŞÜ]|olmal|olabilir|olamaz|okunamad|bulunamad|\b(yok|en|bir|beklenen|için)\b/i;
const INTERNALS = /node_modules|\.[jt]s:\d|sqlite|postgres|fastify|FST_|\bENOENT\b|\bselect\b.*\bfrom\b/i;

/** What is wrong with a refusal, if it is not one of our codes with a short Turkish sentence. */
export function flawOfRefusal({ status, code, message }) {
  if (!isRefusalCode(code)) return `is no refusal: ${status} ${code} ${message}`;
  if (status !== undefined && status !== REFUSAL_STATUS[code]) return `has status ${status} for ${code}`;
  if (!TURKISH.test(message) || INTERNALS.test(message) || message.length > 400) return `says: ${message}`;
}

export function clientOf(url) {
  async function request(path, init) {
    const response = await fetch(url + path, init);
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { ...(isJson && text && JSON.parse(text)), status: response.status, headers: response.headers, text };
  }

  const post = (path, body, { token = '', headers = {} } = {}) =>
    request(path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}`, ...headers },
      body: typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body),
    });

  const call = (person, name, input) =>
    post(`/api/${name}`, { clientId: randomUUID(), ...input }, { token: person.signedIn.token });

  /** Sends bytes as they are, which `fetch` would tidy or refuse, and reads until the server hangs up. */
  async function raw(bytes) {
    const connection = connect(Number(new URL(url).port), '127.0.0.1');
    const chunks = [];
    connection.on('data', (chunk) => chunks.push(chunk)).on('error', () => {});
    connection.write(bytes);
    await new Promise((resolve) => connection.on('close', resolve));
    const text = Buffer.concat(chunks).toString();
    return { ...JSON.parse(/\{"code".*\}/.exec(text)?.[0] ?? '{}'), status: Number(text.slice(9, 12)), text };
  }

  async function socket(token, options) {
    const ws = new WebSocket(`${url}/live`, options);
    onTestFinished(() => ws.terminate());
    const messages = [];
    ws.on('message', (data) => messages.push(JSON.parse(String(data)))).on('error', () => {});
    const closed = new Promise((resolve) => ws.on('close', resolve));
    await once(ws, 'open');
    const send = (message) => ws.send(JSON.stringify(message));
    const about = (id) => messages.filter((message) => message.id === id);
    if (token) send({ type: 'auth', token });
    return {
      ws,
      messages,
      closed,
      send,
      about,
      /** Resolves with the first answer: a result or an error. */
      async watch(id, query, input) {
        send({ type: 'subscribe', id, query, input });
        while (about(id).length === 0) await once(ws, 'message');
        return about(id)[0];
      },
    };
  }

  return { url, request, post, call, raw, socket };
}

/** The test restaurant behind a server. Any fault in the server fails the test. */
export async function serveRestaurant(options = {}) {
  const faults = [];
  const r = await restaurant({ env: { onFault: (fault) => faults.push(fault) } });
  const { url, close } = await startServer({ backend: r.backend, ...options });
  onTestFinished(close);
  onTestFinished(() => expect(faults).toEqual([]));
  return { r, ...clientOf(url) };
}
