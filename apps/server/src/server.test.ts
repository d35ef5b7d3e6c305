import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { PASSWORD } from '@garson/backend/testing';
import { restaurant } from '@garson/backend/testing/vitest';
import { operations } from '@garson/contract';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { startServer } from './server';

async function serving() {
  const r = await restaurant();
  const { url, close } = await startServer({ backend: r.backend });
  onTestFinished(close);
  async function post(path, body, token = '') {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const response = await fetch(url + path, {
      method: 'POST',
      headers,
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, ...(await response.json()) };
  }
  return { r, url, post };
}

test("an order sent over HTTP is pushed to the kitchen's socket", async () => {
  const { r, url, post } = await serving();
  const socket = new WebSocket(`${url}/live`);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token: r.mutfak.signedIn.token }));
  socket.send(
    JSON.stringify({ type: 'subscribe', id: 'k', query: 'kds.tickets', input: { stationId: r.station('Izgara').id } }),
  );
  socket.send('{');

  const { token } = await post('/auth/login', { businessCode: 'lokanta', username: 'garson', password: PASSWORD });
  await post(
    '/api/orders.create',
    { clientId: randomUUID(), tableId: r.table('T1').id, lines: r.lines('Adana') },
    token,
  );

  const latest = () => messages.findLast(({ type }) => type === 'result');
  await expect
    .poll(latest, { timeout: 10_000 })
    .toMatchObject({ id: 'k', data: { tickets: [{ tableLabel: 'T1', lines: [{ name: 'Adana' }] }] } });
  expect(messages).toContainEqual({ type: 'heartbeat', now: r.clock.now });
  expect(messages).toContainEqual(expect.objectContaining({ type: 'error', code: 'invalidInput' }));
});

test('the OpenAPI document describes every operation, and the health check answers', async () => {
  const { url } = await serving();
  const { paths } = await (await fetch(`${url}/openapi.json`)).json();
  expect(Object.keys(paths)).toEqual(['/auth/login', ...Object.keys(operations).map((name) => `/api/${name}`)]);
  expect(paths['/api/bills.pay'].post.requestBody.content['application/json'].schema.required).toEqual(
    expect.arrayContaining(['clientId', 'billId', 'method', 'amount']),
  );
  expect((await fetch(`${url}/healthz`)).status).toBe(200);
});
