import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { PASSWORD } from '@garson/backend/testing';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { flawOfRefusal, serveRestaurant } from './testing/loopback';

const PRIVATE = 'not for the web';

/** Front ends of one page each, with a file beside and above them that must stay private. */
function scratchWebRoot() {
  const folder = mkdtempSync(join(tmpdir(), 'garson-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const webRoot = join(folder, 'web');
  for (const part of ['staff', 'panel', 'guest']) {
    mkdirSync(join(webRoot, part, 'assets'), { recursive: true });
    writeFileSync(join(webRoot, part, 'index.html'), `<title>${part}</title>`);
  }
  for (const place of [folder, webRoot]) writeFileSync(join(place, 'private.txt'), PRIVATE);
  return webRoot;
}

const head = (line, ...headers) => [line, 'host: 127.0.0.1', ...headers, '', ''].join('\r\n');
const get = (path, ...headers) => head(`GET ${path} HTTP/1.1`, 'connection: close', ...headers);

test('bodies that are not the JSON that they should be are refused, on signing in and on a command', async () => {
  const { r, post } = await serveRestaurant();
  const good = JSON.stringify({ businessCode: 'lokanta', username: 'garson', password: PASSWORD });
  const bodies = [
    ...['', '{', 'null', '7', '"x"', '[]', '\0', `${good}x`, good.replace('{', '{"__proto__":{"role":"owner"},')],
    good.replace('{', '{"constructor":{"prototype":{"role":"owner"}},'),
    Buffer.from(good, 'utf16le'),
    ...fc.sample(fc.uint8Array(), { seed: 9, numRuns: 10 }),
    ...fc.sample(fc.json({ stringUnit: 'binary' }), { seed: 9, numRuns: 10 }),
  ].map((body) => [body, {}]);
  const types = ['', 'text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data; boundary=x', ';;', 'a/b'];
  bodies.push(...types.map((type) => [good, { 'content-type': type }]), [
    gzipSync(good),
    { 'content-encoding': 'gzip' },
  ]);

  for (const path of ['/auth/login', '/api/orders.create']) {
    for (const [body, headers] of bodies) {
      const answer = await post(path, body, { token: r.garson.signedIn.token, headers });
      expect([answer.code, flawOfRefusal(answer)], `${path} ${body}`).toEqual(['invalidInput', undefined]);
    }
  }
  expect({}.role).toBeUndefined();
});

test('wrong methods, unknown operations and odd tokens get a refusal of ours', async () => {
  const { r, request, post } = await serveRestaurant({ webRoot: scratchWebRoot() });
  const { token } = r.garson.signedIn;
  const answers = await Promise.all([
    ...['GET', 'PUT', 'DELETE', 'OPTIONS'].flatMap((method) =>
      ['/auth/login', '/api/floor.list', '/live'].map((path) => request(path, { method })),
    ),
    ...['constructor', '__proto__', '%00', '%', 'x'.repeat(5000)].map((name) => post(`/api/${name}`, {}, { token })),
    ...['Bearer', `Basic ${token}`, `Bearer ${token} x`, `Bearer ${'x'.repeat(5000)}`, 'Bearer ÿ'].map(
      (authorization) => post('/api/session.get', {}, { headers: { authorization } }),
    ),
    post(`/api/session.get?token=${token}`, {}),
  ]);
  expect(answers.map(flawOfRefusal).filter(Boolean)).toEqual([]);
});

test('broken HTTP is refused in Turkish, and the server goes on', async () => {
  const { raw, request } = await serveRestaurant();
  const json = 'content-type: application/json';
  for (const bytes of [
    'merhaba\r\n\r\n',
    Buffer.from([0x16, 3, 1, 2, 0, 1, 0, 1, 0xfc, 3, 3]),
    get('/healthz', `cookie: ${'x'.repeat(20_000)}`),
    head('POST /auth/login HTTP/1.1', json, 'content-length: -1'),
    head('POST /auth/login HTTP/1.1', json, 'content-length: 2', 'transfer-encoding: chunked'),
    `${head('POST /auth/login HTTP/1.1', json, 'transfer-encoding: chunked')}zz\r\n`,
    // Refused on its word, without waiting for the terabyte.
    head('POST /auth/login HTTP/1.1', json, 'content-length: 1000000000000'),
  ]) {
    expect(flawOfRefusal(await raw(bytes)), String(bytes).slice(0, 80)).toBeUndefined();
  }
  expect(await request('/healthz')).toMatchObject({ status: 200 });
});

test('an upgrade to anything but the live socket is answered and closed', async () => {
  const { raw } = await serveRestaurant({ webRoot: scratchWebRoot() });
  const upgrade = (path) => raw(head(`GET ${path} HTTP/1.1`, 'connection: upgrade', 'upgrade: websocket'));
  const answers = await Promise.all(['/', '/healthz', '/api/floor.list', '/%', '/live'].map(upgrade));
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 404, 400, 400]);
});

test('no path reaches a file outside the front ends, or causes a fault', async () => {
  const { raw } = await serveRestaurant({ webRoot: scratchWebRoot() });
  const ups = ['../', '..%2f', '%2e%2e/', '%252e%252e%252f', '..\\', '..%5c', '....//', '/../', 'assets/../../'];
  const tails = [
    ...ups.flatMap((up) => [`${up}private.txt`, `${up}${up}private.txt`]),
    ...['%00', 'index.html%00.js', '%', '%ff.js', '%ed%a0%80', '.', '..', 'assets/.', 'index.html/x.js', '.env'],
    ...[`${'x'.repeat(5000)}.js`, 'x'.repeat(5000), '/127.0.0.1/%2e%2e', '__proto__'],
  ];
  for (const path of ['/', '/panel/', '/m/', '/m/assets/', '/photos/'].flatMap((at) =>
    tails.map((tail) => at + tail),
  )) {
    const answer = await raw(get(path));
    expect(answer.text, path).not.toContain(PRIVATE);
    if (answer.status !== 200) expect(flawOfRefusal(answer), path).toBeUndefined();
  }
});

test('odd ranges and conditions on a page cause no fault', async () => {
  const { raw } = await serveRestaurant({ webRoot: scratchWebRoot() });
  for (const header of ['range: bytes=999-', 'range: bytes=5-1', 'if-match: "x"', 'accept-encoding: ;q=,,*']) {
    const answer = await raw(get('/', header));
    if (answer.status !== 200) expect(flawOfRefusal(answer), header).toBeUndefined();
  }
});

test('no page hands its address, which may hold a table’s token, to another site', async () => {
  const { r, request } = await serveRestaurant({ webRoot: scratchWebRoot() });
  for (const path of ['/', '/panel/', `/m/${r.table('T1').token}`]) {
    const { status, headers } = await request(path);
    expect([status, headers.get('referrer-policy')], path).toEqual([200, 'no-referrer']);
  }
});
