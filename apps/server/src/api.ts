import rateLimit from '@fastify/rate-limit';
import type { Backend } from '@garson/backend';
import { type Operation, operations } from '@garson/contract';
import { LIMITS, Refusal } from '@garson/domain';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { credentialsOf, rateKey } from './callers';
import type { HeavyQueries } from './heavy-queries';
import { assertShallow } from './nesting';

export interface ApiOptions {
  backend: Backend;
  heavy: HeavyQueries | undefined;
  limitStaffRate: boolean;
}

/** `POST /api/<operation>` for every operation of the contract. */
export async function api(app: FastifyInstance, { backend, heavy, limitStaffRate }: ApiOptions): Promise<void> {
  const table: Record<string, Operation> = operations;
  const operationOf = new Map(Object.entries(table).map(([name, operation]) => [`/api/${name}`, operation]));

  await app.register(rateLimit, { global: false });
  const limitTo = (max: number): ReturnType<FastifyInstance['createRateLimit']> =>
    app.createRateLimit({
      max,
      timeWindow: 10_000,
      keyGenerator: (request) =>
        rateKey(operationOf.get(request.routeOptions.url ?? '') ?? operations['session.signIn'], request),
    });
  const anyCall = limitTo(LIMITS.requestsPerTenSeconds);
  const guestCommand = limitTo(LIMITS.guestCommandsPerTenSeconds);

  function route(url: string, name: string, operation: Operation): RouteOptions {
    const limited = limitStaffRate || ['guest', 'public'].includes(operation.access);
    const overLimit = operation.access === 'guest' && operation.kind === 'command' ? guestCommand : anyCall;
    return {
      method: 'POST',
      url,
      bodyLimit: operation.bodyLimit ?? LIMITS.bodyBytes,
      // A large body is read, and the worker started, only for someone who may make the call.
      onRequest:
        operation.bodyLimit || operation.heavy ? [(request) => backend.screen(operation, credentialsOf(request))] : [],
      async handler(request, reply) {
        const allowance = limited ? await overLimit(request) : undefined;
        if (allowance && !allowance.isAllowed && allowance.isExceeded) {
          reply.header('retry-after', allowance.ttlInSeconds);
          throw new Refusal('tooManyRequests', 'Çok sık istek gönderildi. Birkaç saniye sonra yeniden deneyin.');
        }
        reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' }).type('application/json');
        assertShallow(request.body);
        const credentials = credentialsOf(request);
        return operation.heavy && heavy
          ? heavy.call(name, request.body, credentials)
          : backend.call(name, request.body, credentials);
      },
    };
  }

  app.route(route('/auth/login', 'session.signIn', operations['session.signIn']));
  for (const [name, operation] of Object.entries(table)) app.route(route(`/api/${name}`, name, operation));
}
