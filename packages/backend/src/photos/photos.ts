import { LIMITS, Refusal } from '@garson/domain';
import { imageDimensionsFromData } from 'image-dimensions';
import type { BranchWriting } from '../core/context';
import { anyOf } from '../db/any-of';
import type { Db, Row } from '../db/schema';

const FORMATS = ['jpeg', 'png', 'webp'];

/** Stores a picture sent as base64. Its type is read from its own bytes, and is all that it is ever served as. */
export async function savePhoto({ db, branch, newToken }: BranchWriting, base64: string): Promise<string> {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > LIMITS.photoBytes) {
    throw new Refusal('tooLarge', `Fotoğraf en çok ${LIMITS.photoBytes / 1024} KB olabilir.`);
  }
  const image = imageDimensionsFromData(bytes);
  if (!image || !FORMATS.includes(image.type) || image.width * image.height === 0) {
    throw new Refusal('unreadableFile', 'Fotoğraf okunamadı. JPEG, PNG ya da WebP biçiminde olmalı.');
  }
  // A small file can unpack to a picture that a guest's phone cannot hold.
  if (Math.max(image.width, image.height) > LIMITS.photoPixels) {
    throw new Refusal('tooLarge', `Fotoğrafın eni ve boyu en çok ${LIMITS.photoPixels} piksel olabilir.`);
  }

  // Guests fetch photos without signing in, so the id must not be guessable.
  const id = newToken();
  await db
    .insertInto('photos')
    .values({ id, branchId: branch.id, mimeType: `image/${image.type}`, bytes })
    .execute();
  return id;
}

/** Deletes those of the photos that no item shows any more. A copied menu shares its photos with the original. */
export async function releasePhotos(db: Db, photoIds: readonly (string | null)[]): Promise<void> {
  await db
    .deleteFrom('photos')
    .where('id', 'in', anyOf(photoIds.filter((id) => id !== null)))
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('items').select('items.id').whereRef('items.photoId', '=', 'photos.id'))),
    )
    .execute();
}

export async function readPhoto(db: Db, id: string): Promise<Pick<Row<'photos'>, 'mimeType' | 'bytes'> | undefined> {
  if (!/^[\w-]+$/.test(id)) return undefined;
  return db.selectFrom('photos').select(['mimeType', 'bytes']).where('id', '=', id).executeTakeFirst();
}
