import { once } from 'node:events';
import { connect } from 'node:net';
import { finished } from 'node:stream/promises';
import type { PrinterLink } from './link';

export async function openNetworkPrinter(host: string, port: number, timeoutMs: number): Promise<PrinterLink> {
  const socket = connect({ host, port, noDelay: true });
  // Each call below sees a failure for itself; unheard, one between calls would end the process.
  socket.on('error', () => {});
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(timeoutMs) });
  } catch (error) {
    socket.destroy();
    throw error;
  }
  // Unread answers would keep the printer's close from being seen.
  socket.resume();

  return {
    isOpen: () => socket.writable,

    async ask(request, answerTimeoutMs) {
      socket.write(request);
      try {
        const [answer]: Buffer[] = await once(socket, 'data', { signal: AbortSignal.timeout(answerTimeoutMs) });
        return answer?.at(-1) ?? null;
      } catch {
        return null;
      }
    },

    // Port 9100 acknowledges nothing. That the printer closes its side is the only sign that it read everything.
    async send(bytes, sendTimeoutMs) {
      socket.end(bytes);
      await finished(socket, { signal: AbortSignal.timeout(sendTimeoutMs) });
    },

    async close() {
      socket.destroy();
    },
  };
}
