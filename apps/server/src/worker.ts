import { parentPort, workerData } from 'node:worker_threads';
import { Backend, openDatabase, systemEnvironment } from '@garson/backend';
import { Refusal } from '@garson/domain';
import type { Answer, Question } from './heavy-queries';

const database = await openDatabase(workerData, { readonly: true });

async function answer({ id, name, input, credentials, now }: Question): Promise<Answer> {
  try {
    const backend = new Backend(database, systemEnvironment({ now: () => now }));
    return { id, json: JSON.stringify(await backend.call(name, input, credentials)) };
  } catch (error) {
    if (error instanceof Refusal) return { id, refusal: error.toJSON() };
    const fault = error instanceof Error ? error : new Error(String(error));
    return {
      id,
      fault: { message: fault.message, stack: fault.stack, code: 'code' in fault ? fault.code : undefined },
    };
  }
}

parentPort?.on('message', async (question: Question) => parentPort?.postMessage(await answer(question)));
