import { type Backend, Health } from '@garson/backend';
import { LIMITS } from '@garson/domain';
import Fastify, { type FastifyReply } from 'fastify';
import { api } from './api';
import { answerErrors, refusalFor, refuseBrokenHttp, UNAVAILABLE } from './errors';
import { HeavyQueries, type WorkerOptions } from './heavy-queries';
import { live } from './live';
import { openApiDocument } from './openapi';
import { pages } from './pages';
import { photos } from './photos';

export interface ServerOptions {
  backend: Backend;
  host?: string;
  /** 0, the default, takes any free port. */
  port?: number;
  /** The folder that holds the `staff`, `panel` and `guest` builds. Without it, only the API is served. */
  webRoot?: string;
  /** Without it, heavy queries run on the main thread. */
  worker?: WorkerOptions;
  /** The addresses of reverse proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string;
  limitStaffRate?: boolean;
}

export interface RunningServer {
  /** By way of loopback. */
  url: string;
  port: number;
  /** Finishes the calls in flight. The database is left for its owner to close. */
  close(): Promise<void>;
}

const CATCH_UP_MS = 2000;
const SWEEP_MS = 10_000;
const REQUEST_TIMEOUT_MS = 60_000;
const SHUTDOWN_GRACE_MS = 10_000;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { backend, host = '127.0.0.1', port = 0, webRoot, worker, trustProxy = false, limitStaffRate = true } = options;
  const { env, database, changes, closing } = backend.core;
  const health = new Health(database);
  const heavy = worker && new HeavyQueries(worker, env);

  const app = Fastify({
    trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    clientErrorHandler: refuseBrokenHttp,
    frameworkErrors: (error, _request, reply: FastifyReply) => reply.code(400).send(refusalFor(error)?.toJSON()),
  });
  answerErrors(app, health, env.onFault);
  app.register(api, { backend, heavy, limitStaffRate });
  app.register(live, { backend, limitStaffRate });
  app.register(photos, { backend });
  if (webRoot) app.register(pages, { webRoot });

  let document: string | undefined;
  app.get('/openapi.json', (_request, reply) => {
    document ??= JSON.stringify(openApiDocument());
    return reply.type('application/json').send(document);
  });
  app.get('/healthz', (_request, reply) =>
    health.check().then(
      () => reply.header('cache-control', 'no-store').send({ status: 'ok' }),
      () => reply.code(503).send(UNAVAILABLE),
    ),
  );

  await app.listen({ host, port }).catch(async (error: unknown) => {
    await app.close();
    throw error;
  });
  database.onRemoteChange((change) => changes.emit('change', change));
  const timers = [
    setInterval(() => backend.catchUp().catch(env.onFault), CATCH_UP_MS),
    setInterval(() => backend.sweep().catch(env.onFault), SWEEP_MS),
  ];

  const address = app.server.address();
  const listening = typeof address === 'object' && address ? address.port : port;
  return {
    url: `http://127.0.0.1:${listening}`,
    port: listening,
    async close() {
      for (const timer of timers) clearInterval(timer);
      closing.abort();
      // A kept-alive connection that was busy when closing began would otherwise stay open once it is answered.
      const reaper = setInterval(() => app.server.closeIdleConnections(), 20);
      const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await app.close();
      clearInterval(reaper);
      clearTimeout(deadline);
      await heavy?.close();
    },
  };
}
