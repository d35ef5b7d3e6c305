import { type Health, isStorageFault } from '@garson/backend';
import { Refusal } from '@garson/domain';
import type { FastifyError, FastifyInstance } from 'fastify';

export const UNAVAILABLE = {
  code: 'unavailable',
  message: 'Sunucu şu anda kayıt yapamıyor: disk dolu ya da veritabanına ulaşılamıyor. Biraz sonra yeniden deneyin.',
};

const FAULT = { code: 'fault', message: 'Sunucuda beklenmeyen bir hata oldu. Yeniden deneyin.' };

/** Fastify turns some requests away before any handler sees them. They get our codes and words too. */
export function refusalFor(error: Pick<FastifyError, 'statusCode'>): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal('tooLarge', 'Gönderilen veri çok büyük.');
  if (statusCode === 403 || statusCode === 404) return new Refusal('notFound', 'Böyle bir adres yok.');
  return statusCode < 500
    ? new Refusal('invalidInput', 'İstek okunamadı. Adres geçerli, gövde de JSON olmalı.')
    : undefined;
}

export function answerErrors(app: FastifyInstance, health: Health, onFault: (error: unknown) => void): void {
  app.setNotFoundHandler(() => {
    throw new Refusal('notFound', 'Böyle bir adres yok.');
  });
  app.setErrorHandler<FastifyError>((error, _request, reply) => {
    const refusal = refusalFor(error);
    if (refusal) return reply.code(refusal.status).send(refusal.toJSON());
    onFault(error);
    if (!isStorageFault(error)) return reply.code(500).send(FAULT);
    health.doubt();
    return reply.code(503).send(UNAVAILABLE);
  });
}
