import { currentMenu, PICTURES } from '@garson/backend/testing';
import { restaurant } from '@garson/backend/testing/vitest';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from './server';

test('a photo is served to anyone as a picture only, cached for good, until it is removed', async () => {
  const r = await restaurant();
  const { url, close } = await startServer({ backend: r.backend });
  onTestFinished(close);
  const itemId = r.item('Adana').id;
  await r.mudur.call('items.update', { itemId, photo: PICTURES.webp });
  const { photoId } = (await currentMenu(r)).item('Adana');

  const response = await fetch(`${url}/photos/${photoId}`, { headers: { accept: 'text/html' } });
  expect(Buffer.from(await response.arrayBuffer()).toString('base64')).toBe(PICTURES.webp);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/webp',
    'x-content-type-options': 'nosniff',
    'cache-control': 'public, max-age=31536000, immutable',
  });

  await r.mudur.call('items.update', { itemId, photo: null });
  for (const id of [photoId, '%00']) {
    const missing = await fetch(`${url}/photos/${id}`);
    expect([missing.status, missing.headers.get('cache-control') ?? '']).toEqual([
      404,
      expect.not.stringContaining('immutable'),
    ]);
  }
});
