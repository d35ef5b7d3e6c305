import websocket from '@fastify/websocket';
import type { Backend } from '@garson/backend';
import { LIMITS, Refusal } from '@garson/domain';
import type { FastifyInstance } from 'fastify';
import { addressOf } from './callers';
import { HEARTBEAT_MS, LiveSocket } from './live-socket';
import { SocketCensus } from './socket-census';

const UPGRADE_MS = 1000;

/** `GET /live` */
export async function live(
  app: FastifyInstance,
  { backend, limitStaffRate }: { backend: Backend; limitStaffRate: boolean },
): Promise<void> {
  const census = new SocketCensus(limitStaffRate);

  // Node gives up a connection that asks for an upgrade, at any address. If it does not become a WebSocket, which
  // clears this timer, nothing else would ever close it, and it would hold up a shutdown.
  app.server.on('upgrade', (request) => request.socket.setTimeout(UPGRADE_MS, () => request.socket.destroy()));
  await app.register(websocket, {
    options: { maxPayload: LIMITS.socketMessageBytes },
    // A closing handshake would wait for phones that have left the Wi-Fi.
    preClose(done) {
      for (const client of this.websocketServer.clients) client.terminate();
      this.websocketServer.close(() => done());
    },
  });
  app.route({
    method: 'GET',
    url: '/live',
    handler() {
      throw new Refusal('invalidInput', 'Bu adrese WebSocket ile bağlanılır.');
    },
    wsHandler(socket, request) {
      census.countStranger(socket, addressOf(request));
      const connection = new LiveSocket(socket, backend, (token) => census.countStaff(socket, token));
      // Each socket keeps its own time, since a thousand beats at once would hold everything else up.
      const heartbeat = setInterval(() => {
        request.socket.cork();
        connection.beat();
        request.socket.uncork();
      }, HEARTBEAT_MS);
      socket.on('close', () => {
        clearInterval(heartbeat);
        census.forget(socket);
      });
    },
  });
}
