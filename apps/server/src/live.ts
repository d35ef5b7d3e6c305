import websocket from '@fastify/websocket';
import type { Backend } from '@garson/backend';
import { LIMITS } from '@garson/domain';
import type { FastifyInstance } from 'fastify';
import { HEARTBEAT_MS, LiveSocket } from './live-socket';

/** `GET /live` */
export async function live(app: FastifyInstance, { backend }: { backend: Backend }): Promise<void> {
  const sockets = new Set<LiveSocket>();
  const heartbeat = setInterval(() => {
    for (const socket of sockets) socket.beat();
  }, HEARTBEAT_MS);

  await app.register(websocket, {
    options: { maxPayload: LIMITS.socketMessageBytes },
    // A closing handshake would wait for phones that have left the Wi-Fi.
    preClose(done) {
      clearInterval(heartbeat);
      for (const client of this.websocketServer.clients) client.terminate();
      this.websocketServer.close(() => done());
    },
  });
  app.get('/live', { websocket: true }, (socket) => {
    const connection = new LiveSocket(socket, backend);
    sockets.add(connection);
    socket.on('close', () => sockets.delete(connection));
  });
}
