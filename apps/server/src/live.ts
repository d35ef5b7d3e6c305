import websocket from '@fastify/websocket';
import type { Backend } from '@garson/backend';
import { LIMITS, Refusal } from '@garson/domain';
import type { FastifyInstance } from 'fastify';
import { addressOf } from './callers';
import { HEARTBEAT_MS, LiveSocket } from './live-socket';
import { SocketCensus } from './socket-census';

/** `GET /live` */
export async function live(
  app: FastifyInstance,
  { backend, limitStaffRate }: { backend: Backend; limitStaffRate: boolean },
): Promise<void> {
  const census = new SocketCensus(limitStaffRate);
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
  app.route({
    method: 'GET',
    url: '/live',
    handler() {
      throw new Refusal('invalidInput', 'Bu adrese WebSocket ile bağlanılır.');
    },
    wsHandler(socket, request) {
      census.countStranger(socket, addressOf(request));
      const connection = new LiveSocket(socket, backend, (token) => census.countStaff(socket, token));
      sockets.add(connection);
      socket.on('close', () => {
        sockets.delete(connection);
        census.forget(socket);
      });
    },
  });
}
