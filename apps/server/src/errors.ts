import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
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

/** Answers bytes that never became a request: broken HTTP, oversized headers, or a request that stalled. */
export function refuseBrokenHttp({ code }: { code: string }, socket: Socket): void {
  // A timeout must not read as a refusal, which would tell a device that its order is settled for good.
  if (socket.writable && code.startsWith('HPE_')) {
    const refusal =
      code === 'HPE_HEADER_OVERFLOW'
        ? new Refusal('tooLarge', 'İsteğin başlıkları çok büyük.')
        : new Refusal('invalidInput', 'İstek okunamadı.');
    const body = JSON.stringify(refusal);
    socket.write(
      `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}\r\nconnection: close\r\n` +
        `content-type: application/json; charset=utf-8\r\ncontent-length: ${Buffer.byteLength(body)}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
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
