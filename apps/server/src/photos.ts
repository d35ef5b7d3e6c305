import { type Backend, readPhoto } from '@garson/backend';
import { Refusal } from '@garson/domain';
import type { FastifyInstance } from 'fastify';

/** `GET /photos/<photoId>`, open to anyone who has the id, as guests must be. */
export async function photos(app: FastifyInstance, { backend }: { backend: Backend }): Promise<void> {
  app.get<{ Params: { photoId: string } }>('/photos/:photoId', async (request, reply) => {
    const photo = await readPhoto(backend.core.database.db, request.params.photoId);
    if (!photo) throw new Refusal('notFound', 'Fotoğraf bulunamadı.');
    return reply
      .headers({
        'content-type': photo.mimeType,
        'x-content-type-options': 'nosniff',
        'content-security-policy': "default-src 'none'; sandbox",
        // A new picture gets a new id.
        'cache-control': 'public, max-age=31536000, immutable',
      })
      .send(photo.bytes);
  });
}
