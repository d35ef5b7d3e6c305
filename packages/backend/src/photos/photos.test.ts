import { LIMITS } from '@garson/domain';
import { expect, test } from 'vitest';
import { currentMenu, PICTURES } from '../testing/menu';
import { restaurant } from '../testing/vitest';
import { readPhoto } from './photos';

const base64 = (content) => Buffer.from(content).toString('base64');
const stored = (r) => r.db.selectFrom('photos').select('id').execute();

function pngOfSize(width, height) {
  const bytes = Buffer.from(PICTURES.png, 'base64');
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return base64(bytes);
}

test('a photo is stored with the type of its content, and the one it replaces is deleted', async () => {
  const r = await restaurant();
  for (const [format, photo] of Object.entries(PICTURES)) {
    await r.mudur.call('items.update', { itemId: r.item('Adana').id, photo });
    const { photoId } = (await currentMenu(r)).item('Adana');
    expect(await readPhoto(r.db, photoId)).toEqual({
      mimeType: `image/${format}`,
      bytes: Buffer.from(photo, 'base64'),
    });
    expect(await stored(r)).toEqual([{ id: photoId }]);
  }
});

test('a photo outlasts other edits, and goes when it is taken off or its item or category goes', async () => {
  const r = await restaurant();
  const { categoryId } = r.item('Künefe');
  await r.mudur.call('items.create', { categoryId, name: 'Sütlaç', price: 90_00, photo: PICTURES.png });
  for (const name of ['Adana', 'Pilav'])
    await r.mudur.call('items.update', { itemId: r.item(name).id, photo: PICTURES.png });
  await r.mudur.call('items.update', { itemId: r.item('Adana').id, price: 210_00 });
  expect(await stored(r)).toHaveLength(3);

  await r.mudur.call('items.update', { itemId: r.item('Adana').id, photo: null });
  await r.mudur.call('items.remove', { itemId: r.item('Pilav').id });
  await r.mudur.call('categories.remove', { categoryId, withItems: true });
  expect(await stored(r)).toEqual([]);
});

test('anything but a JPEG, PNG or WebP of a sensible size is refused, and the rest of the edit with it', async () => {
  const r = await restaurant();
  const refusals = [
    ['unreadableFile', base64('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"><script/></svg>')],
    ['unreadableFile', base64('<!doctype html><title>Adana</title>')],
    ['unreadableFile', 'R0lGODlhAQABAAAAACwAAAAAAQABAAACAkQBADs='],
    ['unreadableFile', PICTURES.png.slice(0, 16)],
    ['unreadableFile', pngOfSize(0, 0)],
    ['unreadableFile', ''],
    ['tooLarge', pngOfSize(30_000, 30_000)],
    ['tooLarge', base64(Buffer.concat([Buffer.from(PICTURES.png, 'base64'), Buffer.alloc(LIMITS.photoBytes)]))],
  ];
  for (const [code, photo] of refusals) {
    await expect(r.mudur.call('items.update', { itemId: r.item('Adana').id, price: 1, photo })).rejects.toMatchObject({
      code,
    });
  }
  expect((await currentMenu(r)).item('Adana')).toEqual(r.item('Adana'));
  expect(await stored(r)).toEqual([]);
});
