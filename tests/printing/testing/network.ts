import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Backend } from '@garson/backend';
import { Refusal } from '@garson/domain';
import { onTestFinished } from 'vitest';

/** `hang` and `loseAnswer` let the backend act first; `loseRequest` does not. */
type Fault = 'loseRequest' | 'loseAnswer' | 'hang';

/** Carries an agent's HTTP calls to the backend. A test can break it for one operation, or with `*` for all. */
export async function startNetwork(backend: Backend) {
  const faults = new Map<string, Fault>();
  const struck: string[] = [];

  const server = createServer(async (request, response) => {
    const operation = request.url?.replace('/api/', '') ?? '';
    const fault = () => faults.get(operation) ?? faults.get('*');
    try {
      const input = await json(request);
      if (fault() !== 'loseRequest') {
        const result = await backend.call(operation, input, { token: request.headers.authorization?.split(' ')[1] });
        if (!fault()) return void response.end(JSON.stringify(result));
      }
      struck.push(operation);
      if (fault() !== 'hang') response.destroy();
    } catch (error) {
      response.writeHead(error instanceof Refusal ? error.status : 500).end(JSON.stringify(error));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const bound = server.address();
  const url = `http://127.0.0.1:${typeof bound === 'object' && bound?.port}`;
  return { url, faults, struck, cut: () => server.closeAllConnections() };
}
