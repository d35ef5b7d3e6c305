import { join } from 'node:path';
import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';

/** Bundlers put a hash of the content in these files' names. */
const FINGERPRINTED = /[\\/](_expo[\\/]static|assets)[\\/]/;

/** The web front ends: the staff app at `/`, the panel at `/panel/` and the guest menu at `/m/<tableToken>`. */
export async function pages(app: FastifyInstance, { webRoot }: { webRoot: string }): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Both of Helmet's defaults would break a tablet that reaches the server by plain http.
        upgradeInsecureRequests: null,
        connectSrc: ["'self'", 'ws:', 'wss:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'data:', 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
      },
    },
    // Whoever ends TLS decides this.
    strictTransportSecurity: false,
  });
  await app.register(files, {
    root: webRoot,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader(
        'cache-control',
        FINGERPRINTED.test(path.slice(webRoot.length)) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('vary', 'accept-encoding');
    },
  });

  for (const [prefix, folder] of [
    ['/', 'staff'],
    ['/panel/', 'panel'],
    ['/m/', 'guest'],
  ] as const) {
    app.get<{ Params: { '*': string } }>(`${prefix}*`, (request, reply): FastifyReply => {
      const path = request.params['*'];
      // An address with no file extension is one of the front end's own screens.
      const isScreen = !path.includes('.') && !/^(api|auth)\//.test(path);
      return reply.sendFile(isScreen ? 'index.html' : path, join(webRoot, folder));
    });
  }
  app.get('/panel', (_request, reply) => reply.redirect('/panel/'));
}
